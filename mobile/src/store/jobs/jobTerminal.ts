import { findSerialMismatch } from '../../domain/commissioning/equipmentChecks';
import { TerminalError } from '../../services/terminal/terminalError';
import type { Installation } from '../../types/job.types';
import type { TerminalDriver } from '../../types/terminal.types';
import { selectLiveDriver, useLinkStore } from '../terminal/linkStore';

/** The driver for a change on behalf of `job`. Throws unless the job's own terminal is connected. */
export function requireJobDriver(job: Installation): TerminalDriver {
  const state = useLinkStore.getState();
  const driver = selectLiveDriver(state);
  if (!driver || !state.identity) {
    throw new TerminalError(
      'unreachable',
      'The terminal is not connected. Join its Wi-Fi, then try again.',
    );
  }
  const mismatch = findSerialMismatch({ job, identity: state.identity });
  if (mismatch) {
    throw new TerminalError('serialMismatch', mismatch);
  }
  return driver;
}
