import { bisectCenter } from 'd3-array';
import { clamp } from 'es-toolkit';
import type { TimeRange } from '../../types/chart.types';
import type { LogFinding, LogAnalysis } from '../../types/logAnalysis.types';
import {
  constrainRange,
  ensureMinDuration,
  getDurationMs,
  getTimeAtFraction,
  panRange,
  zoomRange,
} from '../charts/timeRange';
import { findIndexRange } from '../charts/timeSeries';

/** An occurrence fills a third of the charts, with at least this much time around it. */
const MIN_CONTEXT = { durationMs: 120_000, intervalCount: 20 };

export interface LogViewport {
  range: TimeRange;
  /** Always within `range`. */
  cursorMs: number;
  focus: { finding: LogFinding; occurrenceIndex: number } | null;
}

/** Each fraction is a share of the visible range. */
export type ViewportAction =
  | { type: 'pan'; fraction: number }
  | { type: 'zoomAt'; factor: number; fraction: number }
  | { type: 'zoomToCursor'; factor: number }
  | { type: 'placeCursor'; fraction: number }
  | { type: 'stepCursor'; direction: -1 | 1 }
  | { type: 'showOccurrence'; finding: LogFinding; occurrenceIndex: number }
  | { type: 'reset' };

type ViewedLog = Pick<LogAnalysis, 'table' | 'range' | 'intervalMs'>;

export function createViewport(log: ViewedLog): LogViewport {
  const range = ensureMinDuration(log.range);
  return { range, cursorMs: getTimeAtFraction(range, 0.5), focus: null };
}

/** The visible row nearest to the cursor, or null when no row is visible. */
export function findCursorRow({ table }: ViewedLog, viewport: LogViewport): number | null {
  const [startIndex, endIndex] = findIndexRange(table.timesMs, viewport.range);
  return startIndex < endIndex
    ? bisectCenter(table.timesMs, viewport.cursorMs, startIndex, endIndex)
    : null;
}

function centerRange(timeMs: number, durationMs: number): TimeRange {
  return ensureMinDuration({ startMs: timeMs, endMs: timeMs }, durationMs);
}

function containsTime({ startMs, endMs }: TimeRange, timeMs: number): boolean {
  return timeMs >= startMs && timeMs <= endMs;
}

/** Moves to the next distinct time, and brings it into view. */
function stepCursor(log: ViewedLog, viewport: LogViewport, direction: -1 | 1): LogViewport {
  const { timesMs } = log.table;
  const timeMs = timesMs[findCursorRow(log, viewport) ?? -1] ?? viewport.cursorMs;
  const [startIndex, endIndex] = findIndexRange(timesMs, { startMs: timeMs, endMs: timeMs });
  const cursorMs = timesMs[direction > 0 ? endIndex : startIndex - 1] ?? timeMs;
  const range = containsTime(viewport.range, cursorMs)
    ? viewport.range
    : centerRange(cursorMs, getDurationMs(viewport.range));
  return { ...viewport, range, cursorMs };
}

function showOccurrence(log: ViewedLog, finding: LogFinding, occurrenceIndex: number): LogViewport {
  const occurrence = finding.occurrences[occurrenceIndex] ?? log.range;
  const durationMs = Math.max(
    3 * getDurationMs(occurrence),
    MIN_CONTEXT.durationMs,
    MIN_CONTEXT.intervalCount * log.intervalMs,
  );
  const cursorMs = getTimeAtFraction(occurrence, 0.5);
  return {
    range: centerRange(cursorMs, durationMs),
    cursorMs,
    focus: { finding, occurrenceIndex },
  };
}

function applyAction(log: ViewedLog, viewport: LogViewport, action: ViewportAction): LogViewport {
  const { range, cursorMs } = viewport;
  switch (action.type) {
    case 'pan':
      return { ...viewport, range: panRange(range, action.fraction) };
    case 'zoomAt':
      return { ...viewport, range: zoomRange(range, action.factor, action.fraction) };
    case 'zoomToCursor': {
      const centeredRange = centerRange(cursorMs, getDurationMs(range));
      return { ...viewport, range: zoomRange(centeredRange, action.factor, 0.5) };
    }
    case 'placeCursor':
      return { ...viewport, cursorMs: getTimeAtFraction(range, clamp(action.fraction, 0, 1)) };
    case 'stepCursor':
      return stepCursor(log, viewport, action.direction);
    case 'showOccurrence':
      return showOccurrence(log, action.finding, action.occurrenceIndex);
    case 'reset':
      return createViewport(log);
  }
}

/** Keeps the range inside the log. A cursor that leaves the range returns to its centre. */
export function reduceViewport(
  log: ViewedLog,
  viewport: LogViewport,
  action: ViewportAction,
): LogViewport {
  const next = applyAction(log, viewport, action);
  const range = constrainRange(next.range, ensureMinDuration(log.range));
  const cursorMs = containsTime(range, next.cursorMs)
    ? next.cursorMs
    : getTimeAtFraction(range, 0.5);
  return { ...next, range, cursorMs };
}
