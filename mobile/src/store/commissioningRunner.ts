import { failCheck, getCurrentCheck } from '../domain/commissioning/commissioningRun';
import { getObservedMs } from '../domain/commissioning/observedTime';
import { UserFacingError } from '../domain/errors';
import { isAwaitingTrueNorth } from '../domain/sky/zones';
import { hasErrorCode, isLinkError } from '../services/terminal/terminalError';
import type { CheckId, CommissioningRun } from '../types/commissioning.types';
import type { Unsubscribe } from '../types/ports.types';
import type { Reading } from '../types/reading.types';
import { blockageStore, setJobPosition } from './blockageStore';
import {
  applyLiveReading,
  getCommissioningRun,
  restartCommissioning,
  updateRun,
} from './commissioningStore';
import { requireJob, requireJobDriver } from './jobTerminal';
import { getRecord } from './records/recordStore';
import { pollNow, requestFastPolling, subscribeToReadings } from './terminalStore';
import { sendZones } from './zoneConfirmationStore';

/** Waiting time is saved in steps, so a 15-minute wait is not a disk write each second. */
const WAIT_SAVE_INTERVAL_MS = 5000;

interface RunnerListeners {
  /** Called after each processed reading. The last call has a run with `finishedAt` set. */
  onProgress(run: CommissioningRun): void;
  /** The run could not be saved. The runner tries again at the next reading. */
  onError(error: unknown): void;
}

/** The position of the job's own terminal converts a compass survey to true north. */
async function establishTrueNorth(installationId: string, reading: Reading): Promise<void> {
  const config = getRecord(blockageStore, installationId);
  const isJobTerminal = reading.terminalSerial === requireJob(installationId).terminalSerial;
  if (config && isAwaitingTrueNorth(config) && isJobTerminal && reading.position) {
    await setJobPosition(installationId, { ...reading.position, source: 'terminal' });
  }
}

function isTransientError(error: unknown): boolean {
  return (
    isLinkError(error) || hasErrorCode(error, 'serialMismatch', 'malformedResponse', 'serverError')
  );
}

/**
 * Advances the job's run at each reading until unsubscribed. All progress is in the saved run, so
 * after a lost link or a restart a new runner continues where the last one stopped.
 */
export function startCommissioningRunner(
  installationId: string,
  listeners: RunnerListeners,
): Unsubscribe {
  let previousReadingAt: number | null = null;
  let unsavedObservedMs = 0;
  let calibratedBootId: string | null = null;
  let runningCheckId: CheckId | null = null;
  let isProcessing = false;

  async function startOperation(checkId: CheckId, reading: Reading): Promise<void> {
    if (checkId === 'zones') {
      await sendZones(installationId);
      pollNow();
    }
    const needsCalibration =
      reading.northCalibration === 'notStarted' && reading.bootId !== calibratedBootId;
    if (checkId === 'trueNorth' && needsCalibration) {
      await requireJobDriver(requireJob(installationId)).startNorthCalibration?.();
      calibratedBootId = reading.bootId;
    }
  }

  async function processReading(reading: Reading): Promise<CommissioningRun | null> {
    const observedMs = unsavedObservedMs - (unsavedObservedMs % WAIT_SAVE_INTERVAL_MS);
    unsavedObservedMs -= observedMs;
    await establishTrueNorth(installationId, reading);
    if (!getCommissioningRun(installationId)) {
      await restartCommissioning(installationId);
    }
    const run = await applyLiveReading(installationId, observedMs);
    const check = run && getCurrentCheck(run);
    const checkId = check?.status === 'running' ? check.id : null;
    if (checkId !== runningCheckId) {
      runningCheckId = checkId;
      unsavedObservedMs = 0;
    }
    if (checkId === null) {
      return run;
    }
    try {
      await startOperation(checkId, reading);
    } catch (error) {
      if (!(error instanceof UserFacingError)) {
        throw error;
      }
      if (!isTransientError(error)) {
        return updateRun(installationId, (latest) =>
          failCheck(latest, checkId, error.message, Date.now()),
        );
      }
    }
    return run;
  }

  const unsubscribe = subscribeToReadings((reading) => {
    unsavedObservedMs += getObservedMs(previousReadingAt, reading.at);
    previousReadingAt = reading.at;
    if (isProcessing) {
      return;
    }
    isProcessing = true;
    processReading(reading)
      .then((run) => run && listeners.onProgress(run), listeners.onError)
      .finally(() => {
        isProcessing = false;
      });
  });
  const releaseFastPolling = requestFastPolling();
  return () => {
    unsubscribe();
    releaseFastPolling();
  };
}
