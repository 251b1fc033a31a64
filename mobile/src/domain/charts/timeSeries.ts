import { bisectLeft, bisectRight } from 'd3-array';
import { sortBy } from 'es-toolkit';
import type { SeriesOptions, TimeRange, TimeSeries } from '../../types/chart.types';
import { processInBatches, runToCompletion, type IncrementalTask } from '../incrementalTask';
import { buildExtentIndex } from './extentIndex';

/** Adds whole turns so that neighbours differ by at most 180: 359 then 1 becomes 359 then 361. */
function* unwrapBearings(bearingsDeg: ArrayLike<number>): IncrementalTask<Float32Array> {
  const unwrappedDeg = new Float32Array(bearingsDeg.length);
  let previousDeg = NaN;
  yield* processInBatches(bearingsDeg.length, (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index++) {
      let bearingDeg = bearingsDeg[index] ?? NaN;
      const differenceDeg = previousDeg - bearingDeg;
      if (differenceDeg > 180 || differenceDeg < -180) {
        bearingDeg += 360 * Math.round(differenceDeg / 360);
      }
      unwrappedDeg[index] = bearingDeg;
      previousDeg = Number.isNaN(bearingDeg) ? previousDeg : bearingDeg;
    }
  });
  return unwrappedDeg;
}

/** `timesMs` must ascend. NaN in `values` is a gap. */
export function* indexTimeSeries(
  timesMs: ArrayLike<number>,
  values: ArrayLike<number>,
  options: SeriesOptions,
): IncrementalTask<TimeSeries> {
  const plottedValues = options.isBearing ? yield* unwrapBearings(values) : values;
  return { ...options, timesMs, index: yield* buildExtentIndex(plottedValues) };
}

/** A series from samples in any order. A null value is a gap. */
export function createTimeSeries<Sample extends { at: number }>(
  samples: readonly Sample[],
  getValue: (sample: Sample) => number | null,
  options: SeriesOptions,
): TimeSeries {
  const sortedSamples = sortBy(samples, ['at']);
  const timesMs = sortedSamples.map((sample) => sample.at);
  const values = sortedSamples.map((sample) => getValue(sample) ?? NaN);
  return runToCompletion(indexTimeSeries(timesMs, values, options));
}

/** The indices `[startIndex, endIndex)` of the ascending `timesMs` that lie within `range`. */
export function findIndexRange(timesMs: ArrayLike<number>, range: TimeRange): [number, number] {
  return [bisectLeft(timesMs, range.startMs), bisectRight(timesMs, range.endMs)];
}
