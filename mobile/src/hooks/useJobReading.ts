import { useLinkStore } from '../store/terminal/linkStore';
import type { Installation } from '../types/job.types';
import type { Reading } from '../types/reading.types';
import { useJobTerminalIdentity } from './useJobTerminalIdentity';

/** The live reading, or null while the link is down or the terminal is not this job's. */
export function useJobReading(job: Installation): Reading | null {
  const identity = useJobTerminalIdentity(job);
  return useLinkStore(({ reading }) => identity && reading);
}
