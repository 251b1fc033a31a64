import type { CheckId, CheckResult } from '../../types/commissioning.types';
import type { Installation } from '../../types/job.types';
import type { Tone } from '../../types/theme.types';
import { isJobCommissioned } from '../jobs/jobStateMachine';
import { CHECK_LABELS } from './checkLabels';

const WAITING_TITLES: Partial<Record<CheckId, string>> = {
  zones: 'Sending the zones',
  ephemeris: 'Ephemeris needed',
  position: 'Finding the position',
  trueNorth: 'Finding true north',
  service: 'Waiting for service',
};

interface RunSummary {
  phase: 'paused' | 'running' | 'needsConfirmation' | 'failed' | 'passed';
  tone: Tone;
  title: string;
  hint: string;
}

/** `check` is the run's current check, if it has one. */
export function summarizeRun(
  job: Installation,
  check: CheckResult | undefined,
  isConnected: boolean,
): RunSummary {
  if (isJobCommissioned(job)) {
    return {
      phase: 'passed',
      tone: 'good',
      title: 'Terminal commissioned',
      hint: 'All checks are done. Close the job with its report.',
    };
  }
  if (job.state === 'failed') {
    const title = `${check ? CHECK_LABELS[check.id] : 'A'} check failed`;
    return {
      phase: 'failed',
      tone: 'fault',
      title,
      hint: check?.detail ?? 'Run the checks again.',
    };
  }
  if (!isConnected) {
    return {
      phase: 'paused',
      tone: 'neutral',
      title: 'Paused',
      hint: 'The checks continue when the terminal is connected. This time is not counted.',
    };
  }
  if (check?.status === 'needsConfirmation') {
    return {
      phase: 'needsConfirmation',
      tone: 'caution',
      title: `Confirm: ${CHECK_LABELS[check.id]}`,
      hint: check.detail,
    };
  }
  return {
    phase: 'running',
    tone: 'action',
    title: (check && WAITING_TITLES[check.id]) ?? 'Starting the checks',
    hint: check?.detail || 'Reading the terminal.',
  };
}
