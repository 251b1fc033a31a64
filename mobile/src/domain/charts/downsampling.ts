import { bisectRight } from 'd3-array';
import type { TimeRange, TimeSeries } from '../../types/chart.types';
import { queryExtent } from './extentIndex';
import { findIndexRange } from './timeSeries';

export interface Vertex {
  timeMs: number;
  value: number;
  /** False where the line restarts after a gap. */
  isJoined: boolean;
}

function getValue(series: TimeSeries, index: number): number {
  return series.index.values[index] ?? NaN;
}

function getTime(series: TimeSeries, index: number): number {
  return series.timesMs[index] ?? NaN;
}

function isJoinedToPrevious(series: TimeSeries, index: number): boolean {
  return (
    getTime(series, index) - getTime(series, index - 1) <= series.maxGapMs &&
    !Number.isNaN(getValue(series, index) + getValue(series, index - 1))
  );
}

/** The value at `timeMs` on the segment that ends at sample `index`. */
function interpolateValue(series: TimeSeries, index: number, timeMs: number): number {
  const startMs = getTime(series, index - 1);
  const startValue = getValue(series, index - 1);
  const fraction = (timeMs - startMs) / (getTime(series, index) - startMs);
  return startValue + fraction * (getValue(series, index) - startValue);
}

/** Appends the first, lowest, highest and last value of the samples `[startIndex, endIndex)`. */
function appendBucket(
  vertices: Vertex[],
  series: TimeSeries,
  startIndex: number,
  endIndex: number,
): void {
  const { min, max } = queryExtent(series.index, startIndex, endIndex);
  const timeMs = getTime(series, startIndex);
  let isJoined = isJoinedToPrevious(series, startIndex);
  let previousValue = NaN;
  for (const value of [getValue(series, startIndex), min, max, getValue(series, endIndex - 1)]) {
    if (Number.isFinite(value) && value !== previousValue) {
      vertices.push({ timeMs, value, isJoined });
      isJoined = true;
      previousValue = value;
    }
  }
}

/**
 * M4 aggregation: at most four vertices for each of `bucketCount` equal parts of `range`, which
 * keeps every extreme. A segment that crosses an end of `range` is clipped there.
 */
export function downsampleSeries(
  series: TimeSeries,
  range: TimeRange,
  bucketCount: number,
): Vertex[] {
  const { startMs, endMs } = range;
  const [startIndex, endIndex] = findIndexRange(series.timesMs, range);
  const bucketMs = (endMs - startMs) / bucketCount;
  const vertices: Vertex[] = [];
  if (isJoinedToPrevious(series, startIndex)) {
    const value = interpolateValue(series, startIndex, startMs);
    vertices.push({ timeMs: startMs, value, isJoined: false });
  }
  for (let index = startIndex; index < endIndex;) {
    const bucketNumber = Math.ceil((getTime(series, index) - startMs) / bucketMs);
    const bucketEndMs = startMs + bucketNumber * bucketMs;
    const nextIndex = bisectRight(series.timesMs, bucketEndMs, index + 1, endIndex);
    appendBucket(vertices, series, index, nextIndex);
    index = nextIndex;
  }
  if (isJoinedToPrevious(series, endIndex)) {
    const value = interpolateValue(series, endIndex, endMs);
    vertices.push({ timeMs: endMs, value, isJoined: true });
  }
  return vertices;
}
