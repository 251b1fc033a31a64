import { WIZARD_PAGES } from '../../constants/wizard';
import { UserFacingError } from '../../domain/errors';
import { createDraftJob } from '../../domain/jobs/draftJob';
import { findLatestJob } from '../../domain/jobs/jobQueries';
import { applyJobEvent, isJobCommissioned, type JobEvent } from '../../domain/jobs/jobStateMachine';
import { createId } from '../../services/crypto.service';
import { installationSchema, type Installation, type WizardPage } from '../../types/job.types';
import { getRecordSession, loadRecords } from '../records/recordSession';
import {
  createRecordStore,
  getRecord,
  listRecords,
  listRecordStores,
} from '../records/recordStore';
import { runTransaction, type Transaction } from '../records/transaction';
import { requestConfirmation } from '../system/dialogStore';

/** `state` and `setupRevision` change only through events. */
export type JobChanges = Partial<Omit<Installation, 'id' | 'userId' | 'state' | 'setupRevision'>>;

export class JobDeletedError extends UserFacingError {
  constructor() {
    super('This job was deleted. Choose another in Installations.');
  }
}

export const jobStore = createRecordStore({
  name: 'installation',
  version: 1,
  schema: installationSchema,
  scope: 'account',
});

export function createJob(): Promise<Installation> {
  const job = createDraftJob({
    id: createId(),
    userId: getRecordSession().userId,
    nowMs: Date.now(),
  });
  return runTransaction((transaction) => {
    transaction.putRecord(jobStore, job.id, job);
    return stageJobUpdate(transaction, job.id, {});
  });
}

/** Loads the job's record from every `job` store. The navigator calls it for each job screen. */
export async function loadJobRecords(installationId: string): Promise<void> {
  const { loadedJobIds } = getRecordSession();
  await Promise.all(listRecordStores('job').map((store) => loadRecords(store, [installationId])));
  loadedJobIds.add(installationId);
}

export function isJobLoaded(installationId: string): boolean {
  return getRecordSession().loadedJobIds.has(installationId);
}

/** Applies `changes`, then `events`, in the same transaction as the caller's own records. */
export function stageJobUpdate(
  transaction: Transaction,
  installationId: string,
  changes: JobChanges,
  events: readonly JobEvent[] = [],
): Installation {
  const job = transaction.getRecord(jobStore, installationId);
  if (!job) {
    throw new JobDeletedError();
  }
  const editSequence = (findLatestJob(listRecords(jobStore))?.editSequence ?? 0) + 1;
  const editedJob = { ...job, ...changes, editSequence, updatedAt: Date.now() };
  const updatedJob = events.reduce(applyJobEvent, editedJob);
  transaction.putRecord(jobStore, installationId, updatedJob);
  return updatedJob;
}

export function updateJob(
  installationId: string,
  changes: JobChanges,
  events: readonly JobEvent[] = [],
): Promise<Installation> {
  return runTransaction((transaction) =>
    stageJobUpdate(transaction, installationId, changes, events),
  );
}

/** Viewing a page is not an edit, so `updatedAt` is kept. */
export function saveCurrentPage(installationId: string, currentPage: WizardPage): Promise<void> {
  return runTransaction((transaction) => {
    const job = transaction.getRecord(jobStore, installationId);
    if (job && job.currentPage !== currentPage) {
      const currentStep = WIZARD_PAGES[currentPage].step;
      transaction.putRecord(jobStore, installationId, { ...job, currentPage, currentStep });
    }
  });
}

/** Call before an edit that dispatches `setupChanged`. `subject` is, for example, "the zones". */
export async function confirmSetupChange(job: Installation, subject: string): Promise<boolean> {
  return (
    !isJobCommissioned(job) ||
    requestConfirmation({
      title: 'Commission again?',
      message: `Changing ${subject} returns this job to commissioning. Reports that you already generated are kept.`,
      confirmLabel: 'Change and commission again',
    })
  );
}

export function requireJob(installationId: string): Installation {
  const job = getRecord(jobStore, installationId);
  if (!job) {
    throw new JobDeletedError();
  }
  return job;
}
