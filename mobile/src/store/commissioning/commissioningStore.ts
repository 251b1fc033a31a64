import { isEqual, union, without } from 'es-toolkit';
import {
  addObservedTime,
  createRun,
  evaluateRun,
  getCurrentCheck,
} from '../../domain/commissioning/commissioningRun';
import { getJobTitle } from '../../domain/jobs/jobQueries';
import { isStepComplete } from '../../domain/jobs/jobRequirements';
import { isJobCommissioned } from '../../domain/jobs/jobStateMachine';
import {
  commissioningRunSchema,
  type CheckId,
  type CommissioningRun,
} from '../../types/commissioning.types';
import { createCurrentRecordSelectors, hasCurrentSetup } from '../jobs/currentJobRecord';
import { loadJobRecords, requireJob, stageJobUpdate } from '../jobs/jobStore';
import { requireJobDriver } from '../jobs/jobTerminal';
import { createRecordStore, getRecord } from '../records/recordStore';
import { runTransaction } from '../records/transaction';
import { confirmJobTerminal, getTerminalMatch } from '../report/terminalSnapshotStore';
import { blockageStore } from '../sky/blockageStore';
import { requestConfirmation } from '../system/dialogStore';
import { pollNow, selectLiveReading, useLinkStore } from '../terminal/linkStore';
import { getAlignment } from './alignmentStore';
import { getEphemerisUpload } from './ephemerisUploadStore';
import {
  confirmZonesEnteredByHand,
  getZoneConfirmation,
  zoneConfirmationStore,
} from './zoneConfirmationStore';

const commissioningStore = createRecordStore({
  name: 'commissioningRun',
  version: 1,
  schema: commissioningRunSchema,
  scope: 'job',
});

/** Null once the serial, antenna or zones have changed. */
export const [getCommissioningRun, useCommissioningRun] = createCurrentRecordSelectors(
  commissioningStore,
  hasCurrentSetup,
);

/**
 * Saves the next run and the job state that follows from it in one transaction.
 * Resolves to null, and changes nothing, unless a run is in progress.
 */
export function updateRun(
  installationId: string,
  getNextRun: (run: CommissioningRun) => CommissioningRun,
): Promise<CommissioningRun | null> {
  return runTransaction((transaction) => {
    const previousRun = getCommissioningRun(installationId);
    if (!previousRun || requireJob(installationId).state !== 'commissioning') {
      return null;
    }
    const run = getNextRun(previousRun);
    if (!isEqual(run, previousRun)) {
      transaction.putRecord(commissioningStore, installationId, run);
    }
    if (run.finishedAt !== null) {
      const event = getCurrentCheck(run) ? 'commissioningFailed' : 'commissioningPassed';
      stageJobUpdate(transaction, installationId, {}, [event]);
    }
    return run;
  });
}

/** A serial that the installer confirmed holds only for the terminal that was connected then. */
function dropStaleConfirmation(run: CommissioningRun): CommissioningRun {
  return getTerminalMatch(run.installationId) === 'unconfirmed'
    ? { ...run, installerConfirmedIds: without(run.installerConfirmedIds, 'terminal') }
    : run;
}

/** Evaluates the run against the live reading. Without one the run stays as it is. */
export function applyLiveReading(
  installationId: string,
  observedMs = 0,
): Promise<CommissioningRun | null> {
  return updateRun(installationId, (run) => {
    const state = useLinkStore.getState();
    const reading = selectLiveReading(state);
    if (!reading || !state.identity) {
      return run;
    }
    return evaluateRun(addObservedTime(dropStaleConfirmation(run), observedMs), {
      job: requireJob(installationId),
      identity: state.identity,
      reading,
      alignment: getAlignment(installationId),
      blockage: getRecord(blockageStore, installationId),
      canSendZones: state.driver?.zones !== undefined,
      zoneConfirmation: getZoneConfirmation(installationId),
      ephemerisUpload: getEphemerisUpload(installationId),
    });
  });
}

/** Takes effect at the next reading, and only while the terminal does not report the check. */
export async function confirmCheck(installationId: string, checkId: CheckId): Promise<void> {
  if (checkId === 'terminal') {
    await confirmJobTerminal(installationId);
  }
  if (checkId === 'zones') {
    await confirmZonesEnteredByHand(installationId);
  } else {
    await updateRun(installationId, (run) => ({
      ...run,
      installerConfirmedIds: union(run.installerConfirmedIds, [checkId]),
    }));
  }
  pollNow();
}

/** Starts a new run. A retry after a failure keeps what the installer has confirmed. */
export async function restartCommissioning(installationId: string): Promise<void> {
  await loadJobRecords(installationId);
  await runTransaction((transaction) => {
    const isRetry = requireJob(installationId).state === 'failed';
    const job = stageJobUpdate(transaction, installationId, {}, ['commissioningRestarted']);
    const failedRun = isRetry ? getCommissioningRun(installationId) : null;
    transaction.putRecord(commissioningStore, installationId, {
      ...createRun(job, Date.now()),
      installerConfirmedIds: failedRun?.installerConfirmedIds ?? [],
    });
    if (!isRetry || getZoneConfirmation(installationId)?.verifiedBy !== 'installer') {
      transaction.deleteRecord(zoneConfirmationStore, installationId);
    }
  });
}

/**
 * A restart discards results that only the job's own terminal can give again, so it throws unless
 * that terminal is connected. Resolves to false when the user keeps a passed run.
 */
export async function confirmAndRestartCommissioning(installationId: string): Promise<boolean> {
  const job = requireJob(installationId);
  requireJobDriver(job);
  const isConfirmed =
    !isJobCommissioned(job) ||
    (await requestConfirmation({
      title: 'Commission again?',
      message: `${getJobTitle(job)} goes back to commissioning until every check passes again. Reports that you already generated are kept.`,
      confirmLabel: 'Run the checks',
    }));
  // An earlier state has no run to restart.
  if (isConfirmed && isStepComplete(job, 2)) {
    await restartCommissioning(installationId);
  }
  return isConfirmed;
}
