import { isOtherSerial } from '../domain/readings/terminalMatching';
import { selectLiveReading, useTerminalStore } from '../store/terminalStore';
import type { Installation } from '../types/job.types';
import type { Reading } from '../types/reading.types';

/** The live reading, or null while the link is down or the terminal is not this job's. */
export function useJobReading(job: Installation): Reading | null {
  return useTerminalStore((state) =>
    isOtherSerial(state.identity?.serial ?? null, job.terminalSerial)
      ? null
      : selectLiveReading(state),
  );
}
