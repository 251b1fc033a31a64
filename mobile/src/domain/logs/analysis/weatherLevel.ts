import { forEachIndex, type IncrementalTask } from '../../incrementalTask';
import { SIGNIFICANT_DROP_DB, type SignalSamples } from './signalSamples';

const TIME_CONSTANT_MS = 30_000;

/** The level follows no drop larger than this. */
export const MAX_WEATHER_STEP_DB = 3;

/**
 * The SINR that each sample would have with nothing in the way. It follows gradual changes, as rain
 * causes, and holds through sudden drops, as obstructions cause. It is tracked in both directions
 * of time, because rain can begin while the satellite is hidden.
 */
export function* trackWeatherLevel(samples: SignalSamples): IncrementalTask<Float32Array> {
  const { smoothedDb, intervalMs, weakThresholdDb } = samples;
  const { length } = smoothedDb;
  const gain = 1 - Math.exp(-intervalMs / TIME_CONSTANT_MS);
  const levelsDb = new Float32Array(length).fill(Infinity);
  for (const isReversed of [false, true]) {
    let levelDb = weakThresholdDb + SIGNIFICANT_DROP_DB;
    yield* forEachIndex(length, (step) => {
      const index = isReversed ? length - 1 - step : step;
      const changeDb = (smoothedDb[index] ?? NaN) - levelDb;
      levelDb += changeDb > -MAX_WEATHER_STEP_DB ? gain * changeDb : 0;
      levelsDb[index] = Math.min(levelsDb[index] ?? NaN, levelDb);
    });
  }
  return levelsDb;
}
