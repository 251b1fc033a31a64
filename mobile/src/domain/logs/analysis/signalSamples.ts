import { quantile } from 'd3-array';
import { pick } from 'es-toolkit';
import type { LogTable } from '../../../types/log.types';
import type { LogTiming } from '../../../types/logAnalysis.types';
import { forEachIndex, type IncrementalTask } from '../../incrementalTask';
import { selectRows } from '../table/logTable';
import { listSampleIndices, measureTiming } from './logTiming';

const MIN_SAMPLE_INTERVAL_MS = 950;
const HANDOVER_MARGIN_MS = 3000;
/** In a sparser log, the row after a handover is seldom inside its dip. */
const MAX_INTERVAL_WITH_DIPS_MS = 10_000;
/** One beam period, which averages out the scallop. */
const SMOOTHING_WINDOW_MS = 10_000;
const USUAL_LEVEL_QUANTILE = 0.75;

/** Stands for a missing SINR in means. */
const NO_SIGNAL_DB = -12;
export const SIGNIFICANT_DROP_DB = 4;

/** At most one row a second, without handover dips. */
export interface SignalSamples extends LogTiming {
  timesMs: Float64Array;
  sinrDb: Float32Array;
  smoothedDb: Float32Array;
  /** Empty for a log without the satellite's direction. */
  azimuthDeg: ArrayLike<number>;
  elevationDeg: ArrayLike<number>;
  /** SINR below this is well under the log's usual level. */
  weakThresholdDb: number;
}

/** How long SINR may be empty before that means no signal. Some logs fill it only every few rows. */
export function* measureMaxEmptyDurationMs(
  sinrDb: Float32Array,
  intervalMs: number,
): IncrementalTask<number> {
  let valueCount = 0;
  let runCount = 0;
  let hadValue = false;
  yield* forEachIndex(sinrDb.length, (index) => {
    const hasValue = !Number.isNaN(sinrDb[index]);
    valueCount += hasValue ? 1 : 0;
    runCount += hasValue && !hadValue ? 1 : 0;
    hadValue = hasValue;
  });
  const isSparse = runCount > valueCount / 2;
  return isSparse ? (2.5 * intervalMs * sinrDb.length) / valueCount : 0;
}

interface SamplingContext {
  intervalMs: number;
  maxEmptyDurationMs: number;
  handoverTimesMs: readonly number[];
}

function* selectSampleRows(
  timesMs: Float64Array,
  sinrDb: Float32Array,
  { intervalMs, maxEmptyDurationMs, handoverTimesMs }: SamplingContext,
): IncrementalTask<Uint32Array> {
  const dipTimesMs = intervalMs <= MAX_INTERVAL_WITH_DIPS_MS ? handoverTimesMs : [];
  const rowIndices = new Uint32Array(timesMs.length);
  let [sampleCount, dipIndex] = [0, 0];
  let [lastSampleMs, lastValueMs] = [-Infinity, -Infinity];
  yield* forEachIndex(timesMs.length, (index) => {
    const timeMs = timesMs[index] ?? NaN;
    const hasValue = !Number.isNaN(sinrDb[index]);
    lastValueMs = hasValue ? timeMs : lastValueMs;
    if (timeMs - lastSampleMs < MIN_SAMPLE_INTERVAL_MS) {
      return;
    }
    while ((dipTimesMs[dipIndex] ?? Infinity) < timeMs - HANDOVER_MARGIN_MS) {
      dipIndex++;
    }
    const isInDip = (dipTimesMs[dipIndex] ?? Infinity) <= timeMs + HANDOVER_MARGIN_MS;
    if (!isInDip && (hasValue || timeMs - lastValueMs > maxEmptyDurationMs)) {
      rowIndices[sampleCount++] = index;
      lastSampleMs = timeMs;
    }
  });
  return rowIndices.subarray(0, sampleCount);
}

/** A centred moving average over `radius` values on each side. */
function* smoothValues(values: Float32Array, radius: number): IncrementalTask<Float32Array> {
  const { length } = values;
  const means = new Float32Array(length);
  let sum = values.subarray(0, radius).reduce((total, value) => total + value, 0);
  yield* forEachIndex(length, (index) => {
    sum += (values[index + radius] ?? 0) - (values[index - radius - 1] ?? 0);
    means[index] = sum / (Math.min(index + radius + 1, length) - Math.max(index - radius, 0));
  });
  return means;
}

export function* collectSignalSamples(
  table: LogTable,
  context: SamplingContext,
): IncrementalTask<SignalSamples> {
  const noValues = new Float32Array(0);
  const channels = pick(table.channels, ['sinrDb', 'azimuthDeg', 'elevationDeg']);
  const rowIndices = yield* selectSampleRows(table.timesMs, channels.sinrDb ?? noValues, context);
  const samples = yield* selectRows({ ...table, channels }, rowIndices);
  const { sinrDb = noValues, azimuthDeg = noValues, elevationDeg = noValues } = samples.channels;
  yield* forEachIndex(sinrDb.length, (index) => {
    const valueDb = sinrDb[index] ?? NaN;
    sinrDb[index] = valueDb > NO_SIGNAL_DB ? valueDb : NO_SIGNAL_DB;
  });
  const timing = measureTiming(samples.timesMs);
  const radius = Math.floor(SMOOTHING_WINDOW_MS / 2 / timing.intervalMs);
  const smoothedDb = yield* smoothValues(sinrDb, radius);
  const levelsDb = listSampleIndices(sinrDb.length)
    .map((index) => smoothedDb[index] ?? NaN)
    .filter((levelDb) => levelDb > NO_SIGNAL_DB);
  const weakThresholdDb = (quantile(levelsDb, USUAL_LEVEL_QUANTILE) ?? NaN) - SIGNIFICANT_DROP_DB;
  const { timesMs } = samples;
  return { ...timing, timesMs, sinrDb, smoothedDb, azimuthDeg, elevationDeg, weakThresholdDb };
}
