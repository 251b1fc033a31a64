import { useCallback, useState } from 'react';
import { findTerminalJob } from '../domain/readings/terminalMatching';
import { jobStore, loadJobRecords } from '../store/jobs/jobStore';
import type { SkySurvey } from '../types/blockage.types';
import type { Installation } from '../types/job.types';
import { useLoadedValue } from './useLoadedValue';
import { useRecordList } from './useRecords';
import { useJobBlockage } from './useSky';

export interface LogJob {
  jobs: Installation[];
  /** The user's choice, or else the terminal's latest job, or else the job in progress. */
  job: Installation | undefined;
  sky: SkySurvey;
  selectJob: (installationId: string) => void;
}

/** The installation that a log is compared with. */
export function useLogJob(terminalSerial: string | null): LogJob {
  const jobs = useRecordList(jobStore);
  const [selectedId, selectJob] = useState<string>();
  const job = jobs.find(({ id }) => id === selectedId) ?? findTerminalJob(jobs, terminalSerial);
  const installationId = job?.id ?? '';
  useLoadedValue(
    useCallback(async () => installationId && loadJobRecords(installationId), [installationId]),
  );
  return { jobs, job, sky: useJobBlockage(installationId).draft, selectJob };
}
