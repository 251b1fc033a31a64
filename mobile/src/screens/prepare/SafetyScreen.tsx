import type { ReactElement } from 'react';
import { ListGroup } from '../../components/base/ListGroup';
import { ListRow } from '../../components/base/ListRow';
import { SAFETY_MEASURES } from '../../constants/catalogues/safetyMeasures';
import { useJob } from '../../hooks/useJob';
import { useSaveAndContinue } from '../../hooks/useSaveAndContinue';
import { updateJob } from '../../store/jobStore';
import type { ScreenProps } from '../../types/navigation.types';
import { WizardScreen } from '../jobs/WizardScreen';
import { GuideButton } from './GuideButton';

export function SafetyScreen({ route }: ScreenProps<'Safety'>): ReactElement {
  const job = useJob(route.params.installationId);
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
      <ListGroup title="Before you climb">
        {SAFETY_MEASURES.map(({ label, summary, icon }) => (
          <ListRow key={label} icon={icon} tone="caution" label={label} hint={summary} />
        ))}
      </ListGroup>
      <GuideButton guideId="safety" label="Safety guide" />
      <GuideButton guideId="overview" label="Installation overview" />
    </WizardScreen>
  );
}
