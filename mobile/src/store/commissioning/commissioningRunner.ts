import { failCheck, getCurrentCheck } from '../../domain/commissioning/commissioningRun';
import { getObservedMs } from '../../domain/commissioning/observedTime';
import { UserFacingError } from '../../domain/errors';
import { isAwaitingTrueNorth } from '../../domain/sky/zones';
import { hasErrorCode, isLinkError } from '../../services/terminal/terminalError';
import type { CheckId, CommissioningRun } from '../../types/commissioning.types';
import type { Unsubscribe } from '../../types/ports.types';
import type { Reading } from '../../types/reading.types';
import { requireJob } from '../jobs/jobStore';
import { requireJobDriver } from '../jobs/jobTerminal';
import { getRecord } from '../records/recordStore';
import { saveRunSnapshot } from '../report/terminalSnapshotStore';
import { blockageStore, setJobPosition } from '../sky/blockageStore';
import { pollNow, requestFastPolling, subscribeToReadings } from '../terminal/linkStore';
import {
  applyLiveReading,
  getCommissioningRun,
  restartCommissioning,
  updateRun,
} from './commissioningStore';
import { sendZones, verifyZoneConfirmation } from './zoneConfirmationStore';

/** Waiting time is saved in steps, so a 15-minute wait is not a disk write each second. */
const WAIT_SAVE_INTERVAL_MS = 5000;

interface RunnerListeners {
  /** Called after each processed reading. The last call has a run with `finishedAt` set. */
  onProgress(run: CommissioningRun): void;
  /** The run could not be saved. The runner tries again at the next reading. */
  onError(error: unknown): void;
}

/** In-memory state. A restart loses at most `WAIT_SAVE_INTERVAL_MS` of waiting time. */
interface RunnerState {
  installationId: string;
  runningCheckId: CheckId | null;
  previousReadingAt: number | null;
  unsavedObservedMs: number;
  /** The terminal went unobserved, and may have been reset or given other zones meanwhile. */
  wasInterrupted: boolean;
  /** The boot in which this runner started a north calibration. */
  calibrationBootId: string | null;
  isProcessing: boolean;
}

/** The position of the job's own terminal converts a compass survey to true north. */
async function establishTrueNorth(installationId: string, reading: Reading): Promise<void> {
  const config = getRecord(blockageStore, installationId);
  const isJobTerminal = reading.terminalSerial === requireJob(installationId).terminalSerial;
  if (config && isAwaitingTrueNorth(config) && isJobTerminal && reading.position) {
    await setJobPosition(installationId, { ...reading.position, source: 'terminal' });
  }
}

/** Makes the terminal call that the running check waits for, if it has one. */
async function sendCheckRequest(state: RunnerState, reading: Reading): Promise<void> {
  const { installationId, runningCheckId, calibrationBootId } = state;
  if (runningCheckId === 'zones') {
    await sendZones(installationId);
    pollNow();
  }
  const needsCalibration =
    reading.northCalibration === 'notStarted' && reading.bootId !== calibrationBootId;
  if (runningCheckId === 'trueNorth' && needsCalibration) {
    await requireJobDriver(requireJob(installationId)).startNorthCalibration?.();
    state.calibrationBootId = reading.bootId;
  }
}

/** A refusal fails the check. After a transient error the next reading repeats the request. */
async function handleRequestError(
  installationId: string,
  checkId: CheckId,
  error: unknown,
): Promise<void> {
  if (
    isLinkError(error) ||
    hasErrorCode(error, 'serialMismatch', 'malformedResponse', 'serverError')
  ) {
    return;
  }
  if (!(error instanceof UserFacingError)) {
    throw error;
  }
  await updateRun(installationId, (run) => failCheck(run, checkId, error.message, Date.now()));
}

/** Resolves to null when the job has no run in progress. */
async function processReading(
  state: RunnerState,
  reading: Reading,
): Promise<CommissioningRun | null> {
  const { installationId } = state;
  await establishTrueNorth(installationId, reading);
  if (!getCommissioningRun(installationId)) {
    await restartCommissioning(installationId);
  }
  if (state.wasInterrupted) {
    await verifyZoneConfirmation(installationId);
    state.wasInterrupted = false;
  }
  const observedMs = state.unsavedObservedMs - (state.unsavedObservedMs % WAIT_SAVE_INTERVAL_MS);
  const run = await applyLiveReading(installationId, observedMs);
  if (!run) {
    return null;
  }
  const check = getCurrentCheck(run);
  const checkId = check?.status === 'running' ? check.id : null;
  state.unsavedObservedMs =
    checkId === state.runningCheckId ? state.unsavedObservedMs - observedMs : 0;
  state.runningCheckId = checkId;
  if (checkId !== null) {
    await sendCheckRequest(state, reading).catch((error: unknown) =>
      handleRequestError(installationId, checkId, error),
    );
  }
  return getCommissioningRun(installationId);
}

async function handleReading(
  state: RunnerState,
  reading: Reading,
  listeners: RunnerListeners,
): Promise<void> {
  const observedMs = getObservedMs(state.previousReadingAt, reading.at);
  state.unsavedObservedMs += observedMs;
  state.wasInterrupted ||= observedMs === 0;
  state.previousReadingAt = reading.at;
  if (state.isProcessing) {
    return;
  }
  state.isProcessing = true;
  try {
    const run = await processReading(state, reading);
    if (!run) {
      return;
    }
    if (run.finishedAt !== null) {
      await saveRunSnapshot(run);
    }
    listeners.onProgress(run);
  } catch (error) {
    listeners.onError(error);
  } finally {
    state.isProcessing = false;
  }
}

/**
 * Advances the job's run at each reading until unsubscribed. All progress is in the saved run, so
 * after a lost link or a restart a new runner continues where the last one stopped.
 */
export function startCommissioningRunner(
  installationId: string,
  listeners: RunnerListeners,
): Unsubscribe {
  const state: RunnerState = {
    installationId,
    runningCheckId: null,
    previousReadingAt: null,
    unsavedObservedMs: 0,
    wasInterrupted: true,
    calibrationBootId: null,
    isProcessing: false,
  };
  const unsubscribe = subscribeToReadings((reading) => handleReading(state, reading, listeners));
  const releaseFastPolling = requestFastPolling();
  return () => {
    unsubscribe();
    releaseFastPolling();
  };
}
