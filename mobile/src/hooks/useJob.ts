import { jobStore } from '../store/jobs/jobStore';
import type { Installation } from '../types/job.types';
import { useRecord } from './useRecords';

/** For screens with an `installationId` parameter, which mount only while that job exists. */
export function useJob(installationId: string): Installation {
  const job = useRecord(jobStore, installationId);
  if (!job) {
    throw new Error(`useJob: no job has installationId ${installationId}`);
  }
  return job;
}
