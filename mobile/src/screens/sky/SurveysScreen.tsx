import { useMemo, type ReactElement } from 'react';
import { Button } from '../../components/base/Button';
import { CardList } from '../../components/base/CardList';
import { EmptyState } from '../../components/base/EmptyState';
import { Screen } from '../../components/base/Screen';
import { DirectionExample } from '../../components/sky/DirectionExample';
import { SkySummaryCard } from '../../components/sky/SkySummaryCard';
import { sortNewestFirst } from '../../domain/sky/surveys';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useRecordList } from '../../hooks/useRecords';
import { createSurvey, surveyStore } from '../../store/sky/surveyStore';
import type { Survey } from '../../types/blockage.types';
import type { ScreenProps } from '../../types/navigation.types';

export function SurveysScreen({ navigation }: ScreenProps<'Surveys'>): ReactElement {
  const surveys = useRecordList(surveyStore);
  const sortedSurveys = useMemo(() => sortNewestFirst(surveys), [surveys]);

  function openSurvey(survey: Survey): void {
    navigation.navigate('Survey', { surveyId: survey.id });
  }

  const [startSurvey, isStarting] = useAsyncAction(
    () => createSurvey().then(openSurvey),
    'Could not start a survey',
  );

  return (
    <Screen
      title="Sky surveys"
      isScrollable={surveys.length === 0}
      isSingleColumn={surveys.length === 0}
      footer={
        <>
          {surveys.length > 1 && (
            <Button
              label="Compare spots"
              icon="columns"
              variant="secondary"
              onPress={() => navigation.navigate('CompareSurveys')}
            />
          )}
          <Button label="Survey a spot" icon="plus" isBusy={isStarting} onPress={startSurvey} />
        </>
      }
    >
      {surveys.length === 0 ? (
        <>
          <EmptyState
            icon="compass"
            title="No surveys yet"
            hint="See what each spot’s obstructions cost before you drill. It needs no terminal and no internet."
          />
          <DirectionExample />
        </>
      ) : (
        <CardList
          items={sortedSurveys}
          renderCard={(survey) => (
            <SkySummaryCard
              sky={survey}
              title={survey.name}
              recordedAt={survey.createdAt}
              onPress={() => openSurvey(survey)}
            />
          )}
        />
      )}
    </Screen>
  );
}
