import { isEqual } from 'es-toolkit';
import {
  checkIdSchema,
  type CheckId,
  type CheckResult,
  type CommissioningRun,
} from '../../types/commissioning.types';
import type { Installation } from '../../types/job.types';
import type { CheckInputs, CheckVerdict } from './checkVerdict';
import { evaluateEphemerisCheck, evaluateZonesCheck } from './configurationChecks';
import { evaluateAntennaCheck, evaluateLevelCheck, evaluateTerminalCheck } from './equipmentChecks';
import {
  evaluatePositionCheck,
  evaluateServiceCheck,
  evaluateTrueNorthCheck,
} from './serviceChecks';

export const NORTH_CALIBRATION_TIMEOUT_MS = 900_000;

/** Observed time that a check may spend waiting. A check without an entry has no limit. */
export const CHECK_TIMEOUTS_MS: Partial<Record<CheckId, number>> = {
  zones: 60_000,
  position: 200_000,
  trueNorth: NORTH_CALIBRATION_TIMEOUT_MS,
  service: 900_000,
};

const CHECK_EVALUATORS: Record<CheckId, (inputs: CheckInputs) => CheckVerdict> = {
  terminal: evaluateTerminalCheck,
  antenna: evaluateAntennaCheck,
  level: evaluateLevelCheck,
  zones: evaluateZonesCheck,
  ephemeris: evaluateEphemerisCheck,
  position: evaluatePositionCheck,
  trueNorth: evaluateTrueNorthCheck,
  service: evaluateServiceCheck,
};

const UNREPORTED_DETAIL = 'Not reported by the terminal';

function createPendingCheck(id: CheckId): CheckResult {
  return { id, status: 'pending', verifiedBy: null, detail: '', finishedAt: null };
}

export const PENDING_CHECKS = checkIdSchema.options.map(createPendingCheck);

export function createRun(job: Installation, nowMs: number): CommissioningRun {
  return {
    installationId: job.id,
    setupRevision: job.setupRevision,
    checks: PENDING_CHECKS,
    waitedMs: {},
    installerConfirmedIds: [],
    startedAt: nowMs,
    finishedAt: null,
  };
}

/** The first check that has not passed. Undefined means that the run has passed. */
export function getCurrentCheck({
  checks,
}: Pick<CommissioningRun, 'checks'>): CheckResult | undefined {
  return checks.find(({ status }) => status !== 'passed');
}

/** A partial reading undoes no observation. A serial that disappears means another terminal. */
function shouldKeepPassedResult(run: CommissioningRun, check: CheckResult): boolean {
  const { id, status, verifiedBy } = check;
  const isConfirmed = verifiedBy === 'installer' && run.installerConfirmedIds.includes(id);
  return status === 'passed' && (id !== 'terminal' || isConfirmed);
}

function evaluateCheck(
  run: CommissioningRun,
  previous: CheckResult,
  inputs: CheckInputs,
): CheckResult {
  const { id } = previous;
  const verdict = CHECK_EVALUATORS[id](inputs);
  const result = { ...createPendingCheck(id), detail: verdict.detail };
  const finishedAt = inputs.reading.at;
  switch (verdict.outcome) {
    case 'passed': {
      const { verifiedBy = 'terminal' } = verdict;
      const isUnchanged = previous.status === 'passed' && previous.verifiedBy === verifiedBy;
      return isUnchanged
        ? { ...previous, detail: verdict.detail }
        : { ...result, status: 'passed', verifiedBy, finishedAt };
    }
    case 'failed':
      return { ...result, status: 'failed', finishedAt };
    case 'waiting': {
      const hasTimedOut = (run.waitedMs[id] ?? 0) >= (CHECK_TIMEOUTS_MS[id] ?? Infinity);
      return hasTimedOut
        ? { ...result, status: 'failed', detail: `${verdict.detail} ${verdict.advice}`, finishedAt }
        : { ...result, status: 'running' };
    }
    case 'unobservable':
      if (shouldKeepPassedResult(run, previous)) {
        return previous;
      }
      return run.installerConfirmedIds.includes(id)
        ? { id, status: 'passed', verifiedBy: 'installer', detail: UNREPORTED_DETAIL, finishedAt }
        : { ...result, status: 'needsConfirmation' };
  }
}

/** A passed check quotes a live value, whose drift is no progress. A new ephemeris file is. */
function omitLiveValues(checks: readonly CheckResult[]): CheckResult[] {
  return checks.map((check) =>
    check.status === 'passed' && check.id !== 'ephemeris' ? { ...check, detail: '' } : check,
  );
}

/**
 * Evaluates the checks in order, up to the first that does not pass. Passed checks are evaluated
 * again, so a run passes only when no check is contradicted by its last reading.
 */
export function evaluateRun(run: CommissioningRun, inputs: CheckInputs): CommissioningRun {
  const checks: CheckResult[] = [];
  for (const previous of run.checks) {
    const isBlocked = getCurrentCheck({ checks }) !== undefined;
    checks.push(isBlocked ? createPendingCheck(previous.id) : evaluateCheck(run, previous, inputs));
  }
  if (isEqual(omitLiveValues(checks), omitLiveValues(run.checks))) {
    return run;
  }
  const currentCheck = getCurrentCheck({ checks });
  const isFinished = currentCheck === undefined || currentCheck.status === 'failed';
  return { ...run, checks, finishedAt: isFinished ? inputs.reading.at : null };
}

/** Adds `observedMs` to the `waitedMs` of the running check, if any. */
export function addObservedTime(run: CommissioningRun, observedMs: number): CommissioningRun {
  const check = getCurrentCheck(run);
  if (check?.status !== 'running') {
    return run;
  }
  const waitedMs = (run.waitedMs[check.id] ?? 0) + observedMs;
  return { ...run, waitedMs: { ...run.waitedMs, [check.id]: waitedMs } };
}

export function failCheck(
  run: CommissioningRun,
  id: CheckId,
  detail: string,
  nowMs: number,
): CommissioningRun {
  const failedCheck: CheckResult = {
    id,
    status: 'failed',
    verifiedBy: null,
    detail,
    finishedAt: nowMs,
  };
  const checks = run.checks.map((check) => (check.id === id ? failedCheck : check));
  return { ...run, checks, finishedAt: nowMs };
}
