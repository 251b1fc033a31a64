import { useState, type ReactElement } from 'react';
import { AppText } from '../../components/base/AppText';
import { ListGroup } from '../../components/base/ListGroup';
import { SwitchRow } from '../../components/base/ListRow';
import { Panes } from '../../components/base/Panes';
import { TextField } from '../../components/base/TextField';
import { ANTENNA_TYPES } from '../../constants/catalogues/antennaTypes';
import { suggestAntenna, type AntennaInput } from '../../domain/jobs/antennaSuggestion';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useJob } from '../../hooks/useJob';
import { useJobTerminalIdentity } from '../../hooks/useJobTerminalIdentity';
import { useRecordList } from '../../hooks/useRecords';
import { useSaveAndContinue } from '../../hooks/useSaveAndContinue';
import { changeJobAntenna } from '../../store/jobs/jobAntenna';
import { jobStore } from '../../store/jobs/jobStore';
import type { ScreenProps } from '../../types/navigation.types';
import { WizardScreen } from '../jobs/WizardScreen';
import { CatalogueChoices } from './CatalogueChoices';

const MAX_MODEL_LENGTH = 60;

export function AntennaScreen({ route }: ScreenProps<'Antenna'>): ReactElement {
  const job = useJob(route.params.installationId);
  const jobs = useRecordList(jobStore);
  const identity = useJobTerminalIdentity(job);
  const [editedInput, setEditedInput] = useState<AntennaInput | null>(null);
  const input = editedInput ?? job.antenna ?? suggestAntenna(identity, jobs);
  const { antennaType, ppType } = input;
  const releaseGuard = useDiscardGuard(editedInput !== null);

  const continueAction = useSaveAndContinue(job.id, 'Antenna', async () => {
    if (antennaType === null) {
      return false;
    }
    const model = input.model.trim();
    const isAsReported =
      model === identity?.model &&
      antennaType === identity.antennaType &&
      ppType === identity.ppType;
    const source = isAsReported ? 'terminal' : 'keyboard';
    const isSaved =
      input === job.antenna ||
      (await changeJobAntenna(job, { model, antennaType, ppType, source }));
    if (isSaved) {
      releaseGuard();
    }
    return isSaved;
  });

  return (
    <WizardScreen
      installationId={job.id}
      page="Antenna"
      action={{ ...continueAction, isDisabled: antennaType === null }}
    >
      <AppText color="textSecondary">
        {identity?.antennaType && !job.antenna
          ? 'Filled in from the connected terminal.'
          : 'Which antenna are you installing?'}
      </AppText>
      <CatalogueChoices
        catalogue={ANTENNA_TYPES}
        guideLabel="Assembly guide"
        getGuideId={(type) => `antenna.${type}`}
        selectedKey={antennaType}
        onSelect={(type) => setEditedInput({ ...input, antennaType: type })}
      />
      <Panes>
        <TextField
          label="Model"
          hint="As printed on the label. Optional."
          autoCorrect={false}
          maxLength={MAX_MODEL_LENGTH}
          value={input.model}
          onChangeText={(model) => setEditedInput({ ...input, model })}
        />
        <ListGroup>
          <SwitchRow
            label="PP type"
            hint="Switch on if the label or the work order says PP."
            isOn={ppType}
            onChange={(isOn) => setEditedInput({ ...input, ppType: isOn })}
          />
        </ListGroup>
      </Panes>
    </WizardScreen>
  );
}
