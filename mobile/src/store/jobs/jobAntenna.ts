import { getSecondSerialRule } from '../../domain/jobs/serials';
import type { Installation } from '../../types/job.types';
import { confirmSetupChange, updateJob } from './jobStore';

/** Resolves to false when the user declines to commission again. */
export async function changeJobAntenna(
  job: Installation,
  antenna: NonNullable<Installation['antenna']>,
): Promise<boolean> {
  // Correcting the model's name alone does not void a commissioning result.
  if (antenna.antennaType === job.antenna?.antennaType && antenna.ppType === job.antenna.ppType) {
    await updateJob(job.id, { antenna });
    return true;
  }
  const isConfirmed = await confirmSetupChange(job, 'the antenna');
  if (isConfirmed) {
    const secondSerial = getSecondSerialRule({ antenna }) === 'none' ? null : job.secondSerial;
    await updateJob(job.id, { antenna, secondSerial }, ['setupChanged', 'preparationEdited']);
  }
  return isConfirmed;
}
