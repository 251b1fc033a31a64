import { deburr, maxBy } from 'es-toolkit';
import { JOB_STATE_APPEARANCES } from '../../constants/jobStates';
import type { Installation } from '../../types/job.types';

export function getJobTitle(job: Installation): string {
  return job.siteName.trim() || (job.terminalSerial ?? 'Untitled installation');
}

/** The most recently edited job that matches. */
export function findLatestJob(
  jobs: readonly Installation[],
  isMatch: (job: Installation) => boolean = () => true,
): Installation | undefined {
  return maxBy(jobs.filter(isMatch), (job) => job.editSequence);
}

export function findJobInProgress(jobs: readonly Installation[]): Installation | undefined {
  return findLatestJob(jobs, (job) => job.state !== 'reported');
}

function normalizeSearchText(text: string): string {
  return deburr(text).toLowerCase();
}

function matchesAllTerms(job: Installation, terms: readonly string[]): boolean {
  const stateLabel = JOB_STATE_APPEARANCES[job.state].label;
  const fields = [
    job.siteName,
    job.ticketNo,
    job.terminalSerial,
    job.secondSerial,
    job.antenna?.model,
    stateLabel,
  ];
  const searchText = normalizeSearchText(fields.join(' '));
  return terms.every((term) => searchText.includes(term));
}

/** Jobs that contain every word of `query`, most recently edited first. */
export function searchJobs(jobs: readonly Installation[], query: string): Installation[] {
  const terms = normalizeSearchText(query).match(/\S+/g);
  return jobs
    .filter((job) => terms === null || matchesAllTerms(job, terms))
    .sort((first, second) => second.editSequence - first.editSequence);
}
