import { clamp } from 'es-toolkit';
import type { TimeRange } from '../../types/chart.types';

/** The shortest range that a chart shows. */
export const MIN_RANGE_MS = 1000;

export function getDurationMs({ startMs, endMs }: TimeRange): number {
  return endMs - startMs;
}

export function getTimeAtFraction(range: TimeRange, fraction: number): number {
  return range.startMs + fraction * getDurationMs(range);
}

/** Widens `range` about its centre, if it is shorter than `minDurationMs`. */
export function ensureMinDuration(range: TimeRange, minDurationMs = MIN_RANGE_MS): TimeRange {
  const paddingMs = Math.max(minDurationMs - getDurationMs(range), 0) / 2;
  return { startMs: range.startMs - paddingMs, endMs: range.endMs + paddingMs };
}

/** Moves `range` inside `bounds`, and shortens it only where it cannot fit. */
export function constrainRange(range: TimeRange, bounds: TimeRange): TimeRange {
  const durationMs = getDurationMs(range);
  if (durationMs >= getDurationMs(bounds)) {
    return bounds;
  }
  return {
    startMs: clamp(range.startMs, bounds.startMs, bounds.endMs - durationMs),
    endMs: clamp(range.endMs, bounds.startMs + durationMs, bounds.endMs),
  };
}

/** Moves `range` later by `fraction` of its duration. */
export function panRange(range: TimeRange, fraction: number): TimeRange {
  return {
    startMs: getTimeAtFraction(range, fraction),
    endMs: getTimeAtFraction(range, fraction + 1),
  };
}

/** A `factor` above 1 zooms in. The time at `anchorFraction` of `range` stays where it is. */
export function zoomRange(range: TimeRange, factor: number, anchorFraction: number): TimeRange {
  const durationMs = Math.max(getDurationMs(range) / factor, MIN_RANGE_MS);
  const startMs = getTimeAtFraction(range, anchorFraction) - anchorFraction * durationMs;
  return { startMs, endMs: startMs + durationMs };
}
