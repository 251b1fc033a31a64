import { bisectRight } from 'd3-array';
import { median } from 'es-toolkit';
import type { Extent, TimeRange, TimeSeries } from '../../types/chart.types';
import { queryExtent } from './extentIndex';
import { getDurationMs } from './timeRange';
import { findIndexRange } from './timeSeries';

const DENSE_BUCKET_SIZE = 4;
const MEDIAN_SAMPLE_COUNT = 9;

export interface Vertex {
  timeMs: number;
  value: number;
  /** False where the line restarts after a gap. */
  isJoined: boolean;
}

/** The samples `[startIndex, endIndex)`, the first of which is at `timeMs`. */
interface Bucket extends Extent {
  timeMs: number;
  startIndex: number;
  endIndex: number;
}

export interface DownsampledSeries {
  vertices: Vertex[];
  spreads: Bucket[];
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

function splitIntoBuckets(series: TimeSeries, range: TimeRange, bucketMs: number): Bucket[] {
  const [firstIndex, lastIndex] = findIndexRange(series.timesMs, range);
  const buckets: Bucket[] = [];
  for (let startIndex = firstIndex; startIndex < lastIndex;) {
    const timeMs = getTime(series, startIndex);
    const endMs = range.startMs + Math.ceil((timeMs - range.startMs) / bucketMs) * bucketMs;
    const endIndex = bisectRight(series.timesMs, endMs, startIndex + 1, lastIndex);
    const { min, max } = queryExtent(series.index, startIndex, endIndex);
    if (min <= max) {
      buckets.push({ timeMs, startIndex, endIndex, min, max });
    }
    startIndex = endIndex;
  }
  return buckets;
}

/** M4 aggregation: the first, lowest, highest and last value of each bucket. */
function traceExtremes(series: TimeSeries, buckets: readonly Bucket[]): Vertex[] {
  return buckets.flatMap(({ timeMs, startIndex, endIndex, min, max }) =>
    [getValue(series, startIndex), min, max, getValue(series, endIndex - 1)]
      .filter((value, index, values) => !Number.isNaN(value) && value !== values[index - 1])
      .map((value, index) => ({
        timeMs,
        value,
        isJoined: index > 0 || isJoinedToPrevious(series, startIndex),
      })),
  );
}

/** Estimates each median from a few samples, so the cost does not grow with the bucket. */
function traceMedians(series: TimeSeries, buckets: readonly Bucket[], bucketMs: number): Vertex[] {
  return buckets.map(({ timeMs, startIndex, endIndex, min }, bucketIndex) => {
    const values: number[] = [];
    const step = Math.ceil((endIndex - startIndex) / MEDIAN_SAMPLE_COUNT);
    for (let index = startIndex; index < endIndex; index += step) {
      values.push(getValue(series, index));
    }
    const finiteValues = values.filter(Number.isFinite);
    const isAdjacent = timeMs - (buckets[bucketIndex - 1]?.timeMs ?? NaN) < 1.5 * bucketMs;
    return {
      timeMs,
      value: finiteValues.length > 0 ? median(finiteValues) : min,
      isJoined: isAdjacent || isJoinedToPrevious(series, startIndex),
    };
  });
}

/** Where the segment that ends at sample `index` crosses an end of the range, if there is one. */
function clipSegment(
  series: TimeSeries,
  index: number,
  timeMs: number,
  isJoined: boolean,
): Vertex[] {
  return isJoinedToPrevious(series, index)
    ? [{ timeMs, value: interpolateValue(series, index, timeMs), isJoined }]
    : [];
}

/**
 * Reduces `range` to `bucketCount` equal parts, and keeps the extremes of each. The line passes
 * through them, unless it would be a solid block: then it follows the medians, over `spreads`.
 */
export function downsampleSeries(
  series: TimeSeries,
  range: TimeRange,
  bucketCount: number,
): DownsampledSeries {
  const [startIndex, endIndex] = findIndexRange(series.timesMs, range);
  const bucketMs = getDurationMs(range) / bucketCount;
  const buckets = splitIntoBuckets(series, range, bucketMs);
  const isDense = !series.isBearing && endIndex - startIndex > DENSE_BUCKET_SIZE * bucketCount;
  return {
    vertices: [
      ...clipSegment(series, startIndex, range.startMs, false),
      ...(isDense ? traceMedians(series, buckets, bucketMs) : traceExtremes(series, buckets)),
      ...clipSegment(series, endIndex, range.endMs, true),
    ],
    spreads: isDense ? buckets : [],
  };
}
