import { median, range } from 'es-toolkit';
import type { LogTable } from '../../../types/log.types';
import type { LogTiming } from '../../../types/logAnalysis.types';
import { processInBatches, type IncrementalTask } from '../../incrementalTask';

const SAMPLE_COUNT = 1000;
const DEFAULT_INTERVAL_MS = 1000;
const MAX_GAP_INTERVALS = 3.5;
const MIN_LOGGING_BREAK_MS = 15_000;

/** Evenly spaced indices below `length`, few enough for a statistic that needs sorting. */
export function listSampleIndices(length: number): number[] {
  return range(0, length, Math.ceil(length / SAMPLE_COUNT) || 1);
}

export function measureTiming(timesMs: Float64Array): LogTiming {
  const intervalsMs = listSampleIndices(timesMs.length)
    .map((index) => (timesMs[index + 1] ?? NaN) - (timesMs[index] ?? NaN))
    .filter((intervalMs) => intervalMs > 0);
  const intervalMs = median(intervalsMs) || DEFAULT_INTERVAL_MS;
  return { intervalMs, maxGapMs: Math.max(MAX_GAP_INTERVALS * intervalMs, MIN_LOGGING_BREAK_MS) };
}

/** The time of each row whose satellite differs from the last one named. */
export function* findHandoverTimes({ timesMs, channels }: LogTable): IncrementalTask<number[]> {
  const { satelliteId: satelliteIds = [] } = channels;
  const handoverTimesMs: number[] = [];
  let previousId = NaN;
  yield* processInBatches(satelliteIds.length, (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index++) {
      const id = satelliteIds[index] ?? NaN;
      if (id !== previousId && !Number.isNaN(id)) {
        if (!Number.isNaN(previousId)) {
          handoverTimesMs.push(timesMs[index] ?? NaN);
        }
        previousId = id;
      }
    }
  });
  return handoverTimesMs;
}
