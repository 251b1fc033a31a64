import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { listRecordStores } from '../store/records/recordStore';
import { getReportRecords } from '../store/report/reportRecords';
import { getReport, reportStore } from '../store/report/reportStore';
import { getTerminalMatch } from '../store/report/terminalSnapshotStore';
import { useLinkStore } from '../store/terminal/linkStore';
import type { Unsubscribe } from '../types/ports.types';
import type { ReportDraft, TerminalMatch } from '../types/report.types';
import type { ReportRecords } from '../types/reportContent.types';
import { useJob } from './useJob';

function subscribeToReportSources(listener: () => void): Unsubscribe {
  const unsubscribers = [...listRecordStores(), useLinkStore].map((store) =>
    store.subscribe(listener),
  );
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}

export function useReport(installationId: string): ReportDraft {
  return useStore(reportStore, () => getReport(installationId));
}

export function useReportRecords(installationId: string): ReportRecords {
  const job = useJob(installationId);
  const selectRecords = useShallow(getReportRecords);
  return useSyncExternalStore(subscribeToReportSources, () => selectRecords(job));
}

export function useTerminalMatch(installationId: string): TerminalMatch {
  return useSyncExternalStore(subscribeToReportSources, () => getTerminalMatch(installationId));
}
