import { noop } from 'es-toolkit';
import { useEffect, useMemo } from 'react';
import { findTerminalJob } from '../domain/readings/terminalMatching';
import { jobStore, loadJobRecords } from '../store/jobs/jobStore';
import { blockageStore } from '../store/sky/blockageStore';
import { useReadingHistoryStore } from '../store/terminal/readingHistoryStore';
import { useLinkStore } from '../store/terminal/linkStore';
import type { WidgetInputs } from '../types/widget.types';
import { useAlignment } from './useAlignment';
import { useLatestReading } from './useLatestReading';
import { useFocusedRecordList, useRecord } from './useRecords';

const NO_JOB_ID = '';

/** The id of the connected terminal's job, whose records it loads. */
function useTerminalJobId(): string {
  const serial = useLinkStore(({ identity }) => identity?.serial ?? null);
  const jobs = useFocusedRecordList(jobStore);
  const installationId = useMemo(() => findTerminalJob(jobs, serial)?.id, [jobs, serial]);
  useEffect(() => {
    if (installationId !== undefined) {
      // On failure the widgets use their defaults. Opening the job reports the error.
      loadJobRecords(installationId).catch(noop);
    }
  }, [installationId]);
  return installationId ?? NO_JOB_ID;
}

/** `inputs` is null until the first reading. */
export function useWidgetInputs(): { inputs: WidgetInputs | null; staleAge: string | null } {
  const { reading, offlineReason, staleAge } = useLatestReading();
  const recentPoints = useReadingHistoryStore((state) => state.recentPoints);
  const installationId = useTerminalJobId();
  const levelTarget = useAlignment(installationId).target;
  const blockage = useRecord(blockageStore, installationId);
  const inputs = useMemo(
    () => reading && { reading, offlineReason, recentPoints, levelTarget, blockage },
    [reading, offlineReason, recentPoints, levelTarget, blockage],
  );
  return { inputs, staleAge };
}
