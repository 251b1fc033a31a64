import type { Installation, JobState } from '../../types/job.types';
import { listMissingPreparation } from './jobRequirements';

export type JobEvent =
  | 'preparationEdited'
  | 'blockageSaved'
  /** The serial, the antenna or the zones changed, which voids any commissioning result. */
  | 'setupChanged'
  | 'commissioningPassed'
  | 'commissioningFailed'
  | 'commissioningRestarted'
  | 'reportGenerated';

type Transitions = Partial<Record<JobState, JobState>>;

const RESTART_TRANSITIONS: Transitions = {
  commissioned: 'commissioning',
  failed: 'commissioning',
  reported: 'commissioning',
};

const TRANSITIONS: Record<JobEvent, Transitions> = {
  preparationEdited: { draft: 'positioning' },
  blockageSaved: { positioning: 'commissioning' },
  setupChanged: RESTART_TRANSITIONS,
  commissioningPassed: { commissioning: 'commissioned' },
  commissioningFailed: { commissioning: 'failed' },
  commissioningRestarted: RESTART_TRANSITIONS,
  reportGenerated: { commissioned: 'reported' },
};

/** An event that does not apply in the job's state leaves the state unchanged. */
export function applyJobEvent(job: Installation, event: JobEvent): Installation {
  if (event === 'preparationEdited' && listMissingPreparation(job).length > 0) {
    return job;
  }
  return {
    ...job,
    state: TRANSITIONS[event][job.state] ?? job.state,
    setupRevision: event === 'setupChanged' ? job.setupRevision + 1 : job.setupRevision,
  };
}

export function isJobCommissioned({ state }: Installation): boolean {
  return state === 'commissioned' || state === 'reported';
}
