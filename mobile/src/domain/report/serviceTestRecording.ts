import { clamp } from 'es-toolkit';
import type { Reading } from '../../types/reading.types';
import type { ServiceSample, ServiceTest } from '../../types/serviceTest.types';

export function createServiceSample(reading: Reading): ServiceSample {
  const { at, sinrDb, targetSatId, serviceRegistered, online } = reading;
  return { at, sinrDb, targetSatId, online: serviceRegistered === null ? null : online };
}

export function getPlannedEnd({ startedAt, plannedDurationMs }: ServiceTest): number {
  return startedAt + plannedDurationMs;
}

/** Extends `test` to `nowMs`. A sample out of time order, as after a clock change, is dropped. */
export function extendServiceTest(
  test: ServiceTest,
  newSamples: readonly ServiceSample[],
  nowMs: number,
): ServiceTest {
  const recordedUntil = clamp(nowMs, test.recordedUntil, getPlannedEnd(test));
  const samples = [...test.samples];
  for (const sample of newSamples) {
    if (sample.at >= (samples.at(-1)?.at ?? test.startedAt) && sample.at <= recordedUntil) {
      samples.push(sample);
    }
  }
  const isRunning = nowMs >= test.startedAt && nowMs < getPlannedEnd(test);
  return { ...test, samples, recordedUntil, isRunning };
}
