import { haveZonesChanged } from '../../domain/sky/zones';
import type { Installation } from '../../types/job.types';
import { confirmSetupChange } from '../jobs/jobStore';
import { getRecord } from '../records/recordStore';
import { requestConfirmation } from '../system/dialogStore';
import { blockageStore, getBlockageDraft, saveBlockageDraft } from './blockageStore';

function confirmLoadedValues(origin: string): Promise<boolean> {
  return requestConfirmation({
    title: 'Right for this site?',
    message: `The heading and the sectors were loaded from “${origin}”. Save them only if they match what you see here.`,
    confirmLabel: 'Confirm and save',
  });
}

/** Leaves the draft as it is when the installer declines a confirmation. */
export async function confirmAndSaveBlockage(job: Installation): Promise<void> {
  const draft = getBlockageDraft(job.id);
  const config = getRecord(blockageStore, job.id);
  if (draft.unconfirmedOrigin !== null && !(await confirmLoadedValues(draft.unconfirmedOrigin))) {
    return;
  }
  if (config && haveZonesChanged(config, draft) && !(await confirmSetupChange(job, 'the zones'))) {
    return;
  }
  await saveBlockageDraft(job.id);
}
