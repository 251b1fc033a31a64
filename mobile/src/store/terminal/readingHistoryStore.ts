import { asyncNoop, noop } from 'es-toolkit';
import { create } from 'zustand';
import {
  appendRecentPoint,
  isPointDue,
  MAX_RECENT_POINT_COUNT,
  toHistoryPoint,
} from '../../domain/readings/historyPoints';
import { createTaskQueue } from '../../services/scheduling/taskQueue.service';
import { appendHistoryPoint, readHistoryPoints } from '../../services/storage/historyFiles.service';
import type { HistoryPoint } from '../../types/history.types';
import type { TerminalRecord } from '../../types/link.types';
import type { Reading } from '../../types/reading.types';
import { assertSessionIsCurrent, getRecordSession } from '../records/recordSession';
import { getRecord } from '../records/recordStore';
import { getSettings } from '../settings/preferencesStore';
import { saveTerminalRecord, terminalRecordStore } from './terminalRecordStore';

interface ReadingHistoryState {
  /** The connected terminal, as of the time of connection. */
  terminal: TerminalRecord | null;
  /** Oldest first. Older points are on disk only. */
  recentPoints: readonly HistoryPoint[];
}

export const useReadingHistoryStore = create<ReadingHistoryState>(() => ({
  terminal: null,
  recentPoints: [],
}));

const enqueueTask = createTaskQueue();

function isHistoryOpen(terminal: TerminalRecord): boolean {
  return useReadingHistoryStore.getState().terminal === terminal;
}

/** Never rejects: monitoring goes on with a full disk. Skipped once the history is closed. */
function enqueueHistoryTask(terminal: TerminalRecord, task: () => Promise<void>): Promise<void> {
  return enqueueTask(async () => (isHistoryOpen(terminal) ? task() : undefined)).catch(noop);
}

export function openReadingHistory(terminal: TerminalRecord): Promise<void> {
  useReadingHistoryStore.setState({ terminal, recentPoints: [] });
  return enqueueHistoryTask(terminal, async () => {
    const recentPoints = await readHistoryPoints(terminal, MAX_RECENT_POINT_COUNT);
    if (isHistoryOpen(terminal)) {
      useReadingHistoryStore.setState({ recentPoints });
    }
  });
}

/** Closes at once. Resolves when a write that was in flight has ended. */
export function closeReadingHistory(): Promise<void> {
  useReadingHistoryStore.setState(useReadingHistoryStore.getInitialState());
  return enqueueTask(asyncNoop);
}

/** Counts the point even if the history closes meanwhile: only counted files are ever deleted. */
async function savePoint(terminal: TerminalRecord, point: HistoryPoint): Promise<void> {
  const session = getRecordSession();
  const getLatestRecord = (): TerminalRecord =>
    getRecord(terminalRecordStore, terminal.id) ?? terminal;
  await appendHistoryPoint(getLatestRecord(), point);
  assertSessionIsCurrent(session);
  const record = getLatestRecord();
  const savedPointCount = record.savedPointCount + 1;
  await saveTerminalRecord({ ...record, lastSeen: point.at, savedPointCount });
}

export async function recordReading(reading: Reading): Promise<void> {
  const { terminal } = useReadingHistoryStore.getState();
  if (!terminal) {
    return;
  }
  await enqueueHistoryTask(terminal, async () => {
    const { recentPoints } = useReadingHistoryStore.getState();
    if (isPointDue(recentPoints, reading.at, getSettings().statsIntervalSec)) {
      const point = toHistoryPoint(reading);
      useReadingHistoryStore.setState({ recentPoints: appendRecentPoint(recentPoints, point) });
      await savePoint(terminal, point);
    }
  });
}
