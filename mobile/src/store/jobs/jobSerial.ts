import { haveSerialsChanged, type JobSerials } from '../../domain/jobs/serials';
import type { Installation } from '../../types/job.types';
import type { ValueSource } from '../../types/reading.types';
import { stageTerminalMeasurementRemoval } from '../commissioning/alignmentStore';
import { runTransaction } from '../records/transaction';
import { stageWarrantySerialChange } from '../warranty/warrantyStore';
import { confirmSetupChange, stageJobUpdate } from './jobStore';

/**
 * Changes the job and its linked records in one transaction. Resolves to false when the user
 * declines to commission again.
 */
export async function changeJobSerials(
  job: Installation,
  serials: JobSerials,
  serialSource: ValueSource,
): Promise<boolean> {
  if (!haveSerialsChanged(job, serials)) {
    return true;
  }
  if (!(await confirmSetupChange(job, 'the serial number'))) {
    return false;
  }
  await runTransaction((transaction) => {
    stageJobUpdate(transaction, job.id, { ...serials, serialSource }, [
      'setupChanged',
      'preparationEdited',
    ]);
    if (serials.terminalSerial !== job.terminalSerial) {
      stageTerminalMeasurementRemoval(transaction, job.id);
    }
    for (const field of ['terminalSerial', 'secondSerial'] as const) {
      const [previousSerial, serial] = [job[field], serials[field]];
      if (previousSerial !== null && serial !== null && serial !== previousSerial) {
        stageWarrantySerialChange(transaction, job.id, previousSerial, serial);
      }
    }
  });
  return true;
}
