import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/base/Card';
import { Grid } from '../../components/base/Layout';
import { Section } from '../../components/base/ListGroup';
import { ListRow } from '../../components/base/ListRow';
import { SAFETY_MEASURES } from '../../constants/catalogues/safetyMeasures';
import { useJob } from '../../hooks/useJob';
import { useSaveAndContinue } from '../../hooks/useSaveAndContinue';
import { updateJob } from '../../store/jobs/jobStore';
import { RADIUS, useListColumnCount } from '../../theme';
import type { ScreenProps } from '../../types/navigation.types';
import { WizardScreen } from '../jobs/WizardScreen';
import { GuideButton } from './GuideButton';

export function SafetyScreen({ route }: ScreenProps<'Safety'>): ReactElement {
  const job = useJob(route.params.installationId);
  const columnCount = useListColumnCount();
  const acknowledgeAction = useSaveAndContinue(job.id, 'Safety', async () => {
    await updateJob(job.id, { safetyAcknowledged: true }, ['preparationEdited']);
    return true;
  });
  return (
    <WizardScreen
      installationId={job.id}
      page="Safety"
      action={
        job.safetyAcknowledged
          ? undefined
          : { ...acknowledgeAction, label: 'I have checked these hazards', icon: 'check' }
      }
    >
      <Section title="Before you climb">
        <Grid columnCount={columnCount} gap="x2">
          {SAFETY_MEASURES.map(({ label, summary, icon }) => (
            <Card key={label} style={styles.hazard}>
              <ListRow icon={icon} tone="caution" label={label} hint={summary} />
            </Card>
          ))}
        </Grid>
      </Section>
      <Grid columnCount={columnCount} gap="x2">
        <GuideButton guideId="safety" label="Safety guide" />
        <GuideButton guideId="overview" label="Installation overview" />
      </Grid>
    </WizardScreen>
  );
}

const styles = StyleSheet.create({
  hazard: { flexGrow: 1, padding: 0, borderRadius: RADIUS.group },
});
