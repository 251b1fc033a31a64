import { millisecondsInSecond } from 'date-fns/constants';
import { pick } from 'es-toolkit';
import { historyPointSchema, type HistoryPoint } from '../../types/history.types';
import type { Reading } from '../../types/reading.types';
import { isServiceUnobserved } from './onlineRule';

/** One hour at the shortest statistics interval. */
export const MAX_RECENT_POINT_COUNT = 360;

/** A timer can fire slightly early, which must not skip a whole interval. */
const TIMER_TOLERANCE_MS = 250;

const POINT_FIELDS = historyPointSchema.keyof().options;

export function toHistoryPoint(reading: Reading): HistoryPoint {
  const online = isServiceUnobserved(reading.offlineReason) ? null : reading.online;
  return { ...pick(reading, POINT_FIELDS), online };
}

/** History keeps one point for each statistics interval, however fast the polls run. */
export function isPointDue(
  points: readonly HistoryPoint[],
  nowMs: number,
  statsIntervalSec: number,
): boolean {
  const lastPoint = points.at(-1);
  return (
    !lastPoint ||
    Math.abs(nowMs - lastPoint.at) >= statsIntervalSec * millisecondsInSecond - TIMER_TOLERANCE_MS
  );
}

/** Stays in time order: after the clock is set back, points from its future are dropped. */
export function appendRecentPoint(
  points: readonly HistoryPoint[],
  point: HistoryPoint,
): HistoryPoint[] {
  const endIndex = points.findLastIndex(({ at }) => at < point.at) + 1;
  return points.slice(Math.max(endIndex + 1 - MAX_RECENT_POINT_COUNT, 0), endIndex).concat(point);
}

/** Over the observed points only, and rounded down so that an outage never prints as 100. */
export function calculateOnlinePct(points: readonly HistoryPoint[]): number | null {
  const observedCount = points.filter(({ online }) => online !== null).length;
  const onlineCount = points.filter(({ online }) => online).length;
  return observedCount === 0 ? null : Math.floor((100 * onlineCount) / observedCount);
}
