import { useState, type ReactElement } from 'react';
import { AppText } from '../../components/base/AppText';
import { findLatestJob } from '../../domain/jobs/jobQueries';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useJob } from '../../hooks/useJob';
import { useSaveAndContinue } from '../../hooks/useSaveAndContinue';
import { jobStore, updateJob } from '../../store/jobs/jobStore';
import { listRecords } from '../../store/records/recordStore';
import type { Installation, WizardPage } from '../../types/job.types';
import { WizardScreen } from '../jobs/WizardScreen';
import { CatalogueChoices, type CatalogueProps } from './CatalogueChoices';

type EquipmentField = 'mountType' | 'cnxType';

interface EquipmentChoicePageProps<Field extends EquipmentField> extends CatalogueProps<
  NonNullable<Installation[Field]>
> {
  installationId: string;
  page: WizardPage;
  field: Field;
  prompt: string;
}

/** Saves a choice as soon as it is made, and suggests the previous job's until then. */
export function EquipmentChoicePage<Field extends EquipmentField>({
  installationId,
  page,
  field,
  prompt,
  ...catalogueProps
}: EquipmentChoicePageProps<Field>): ReactElement {
  const job = useJob(installationId);
  const [previousJob] = useState(() =>
    findLatestJob(listRecords(jobStore), (other) => other[field] !== null),
  );
  const selectedKey = job[field] ?? previousJob?.[field] ?? null;
  const isSuggestion = selectedKey !== job[field];

  const [saveChoice, isSavingChoice] = useAsyncAction(
    (key: string) => updateJob(job.id, { [field]: key }),
    'Could not save',
  );
  const continueAction = useSaveAndContinue(job.id, page, async () => {
    if (isSuggestion) {
      await updateJob(job.id, { [field]: selectedKey });
    }
    return true;
  });

  return (
    <WizardScreen
      installationId={job.id}
      page={page}
      action={{ ...continueAction, isDisabled: selectedKey === null || isSavingChoice }}
    >
      <AppText color="textSecondary">
        {isSuggestion ? 'Same as your last job. Change it if this site differs.' : prompt}
      </AppText>
      <CatalogueChoices {...catalogueProps} selectedKey={selectedKey} onSelect={saveChoice} />
    </WizardScreen>
  );
}
