import { isEqual, pick } from 'es-toolkit';
import type { CommissioningRun } from '../../types/commissioning.types';
import type { EphemerisFile, EphemerisUpload } from '../../types/ephemeris.types';
import type { Installation } from '../../types/job.types';
import { isJobCommissioned } from '../jobs/jobStateMachine';

const FILE_FIELDS = ['fileName', 'sizeBytes', 'summary'] as const;

/** Null once `run` has found that the terminal lost the ephemeris. */
export function getValidUpload(
  upload: EphemerisUpload | null,
  run: CommissioningRun | null,
): EphemerisUpload | null {
  const isLost = run?.checks.some(({ id, status }) => id === 'ephemeris' && status === 'failed');
  return isLost ? null : upload;
}

/** Until the job is commissioned, selecting another file calls for another upload. */
export function isEphemerisStepDone(
  job: Installation,
  upload: EphemerisUpload | null,
  selectedFile: EphemerisFile | undefined,
): boolean {
  if (upload?.status !== 'done') {
    return false;
  }
  if (isJobCommissioned(job) || upload.verifiedBy === 'installer' || !selectedFile) {
    return true;
  }
  return isEqual(pick(upload, FILE_FIELDS), pick(selectedFile, FILE_FIELDS));
}
