import { createDraftJob } from '../../mobile/src/domain/jobs/draftJob';
import type { Installation } from '../../mobile/src/types/job.types';

/** A job whose Step 1 is complete. */
export function buildJob(overrides: Partial<Installation> = {}): Installation {
  return {
    ...createDraftJob({ id: 'job-1', userId: 'user-1', nowMs: Date.UTC(2027, 0, 8) }),
    state: 'positioning',
    safetyAcknowledged: true,
    antenna: { model: 'FP-1', antennaType: 'flatSingle', ppType: false, source: 'keyboard' },
    mountType: 'pole',
    cnxType: 'desktopWifi',
    terminalSerial: 'UT12345678',
    serialSource: 'keyboard',
    ...overrides,
  };
}
