import { clamp, xor } from 'es-toolkit';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/base/AppText';
import { Banner } from '../../components/base/Banner';
import { Card } from '../../components/base/Card';
import { Column, Grid } from '../../components/base/Layout';
import { SectionTitle } from '../../components/base/ListGroup';
import { SwitchRow } from '../../components/base/ListRow';
import { RecyclingList } from '../../components/base/RecyclingList';
import { Screen } from '../../components/base/Screen';
import { ComparisonCard } from '../../components/sky/ComparisonCard';
import { formatDateTime } from '../../domain/format/dates';
import { rankSurveys } from '../../domain/sky/surveyRanking';
import { listLatestSiteSurveys, sortNewestFirst } from '../../domain/sky/surveys';
import { useRecordList } from '../../hooks/useRecords';
import { surveyStore } from '../../store/sky/surveyStore';
import { RADIUS, SPACE, useWidthBand } from '../../theme';
import type { Survey } from '../../types/blockage.types';
import type { ScreenProps } from '../../types/navigation.types';

function explainMissingBest(surveys: readonly Survey[]): string {
  if (surveys.length < 2) {
    return 'Switch on two or more spots below.';
  }
  if (surveys.some((survey) => survey.position === null)) {
    return 'Set the site position of each spot to learn which is best.';
  }
  return surveys.some((survey) => survey.uncheckedRanges.length > 0)
    ? 'Some sky is unchecked. Sweep it, or mark it as clear, to learn which spot is best.'
    : 'The leading spots are equally good. Choose the one that is easier to build.';
}

interface ComparisonProps {
  surveys: readonly Survey[];
  onOpen: (surveyId: string) => void;
}

function Comparison({ surveys, onOpen }: ComparisonProps): ReactElement {
  const isWide = useWidthBand() === 'wide';
  const ranking = useMemo(() => rankSurveys(surveys), [surveys]);
  const bestSurvey = ranking.find(({ isBest }) => isBest)?.survey;
  return (
    <Column gap="x4" style={styles.comparison}>
      {bestSurvey ? (
        <Banner
          icon="award"
          title={`Best: ${bestSurvey.name}`}
          message="To use it in a job, choose Load Data in Blockage pre-setup."
        />
      ) : (
        <Banner tone="neutral" message={explainMissingBest(surveys)} />
      )}
      <Grid columnCount={isWide ? clamp(surveys.length, 2, 4) : 2}>
        {ranking.map((entry) => (
          <ComparisonCard
            key={entry.survey.id}
            {...entry}
            onPress={() => onOpen(entry.survey.id)}
          />
        ))}
      </Grid>
      <AppText variant="caption" color="textSecondary">
        Estimates, with the least loss first.
      </AppText>
      <SectionTitle title="Spots to compare" />
    </Column>
  );
}

export function CompareSurveysScreen({ navigation }: ScreenProps<'CompareSurveys'>): ReactElement {
  const surveys = useRecordList(surveyStore);
  const [chosenIds, setChosenIds] = useState(() =>
    listLatestSiteSurveys(surveys).map(({ id }) => id),
  );
  return (
    <Screen title="Compare spots" isScrollable={false}>
      <RecyclingList
        data={sortNewestFirst(surveys)}
        keyExtractor={(survey) => survey.id}
        ListHeaderComponent={
          <Comparison
            surveys={surveys.filter(({ id }) => chosenIds.includes(id))}
            onOpen={(surveyId) => navigation.navigate('Survey', { surveyId })}
          />
        }
        renderItem={({ item: survey }) => (
          <Card style={styles.choice}>
            <SwitchRow
              label={survey.name}
              hint={formatDateTime(survey.createdAt)}
              isOn={chosenIds.includes(survey.id)}
              onChange={() => setChosenIds(xor(chosenIds, [survey.id]))}
            />
          </Card>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  comparison: { paddingVertical: SPACE.x2 },
  choice: { marginBottom: SPACE.x2, padding: 0, borderRadius: RADIUS.group },
});
