import { quantile } from 'd3-array';
import { sumBy } from 'es-toolkit';
import type {
  ServiceSample,
  ServiceSpan,
  ServiceTest,
  ServiceTestSummary,
} from '../../types/serviceTest.types';
import { getDurationMs } from '../charts/timeRange';
import { MAX_READING_GAP_MS } from '../readings/pollSchedule';

const LOW_END_QUANTILE = 0.05;

function getSampleState(sample: ServiceSample | undefined): ServiceSpan['state'] {
  if (!sample || sample.online === null) {
    return 'unobserved';
  }
  return sample.online ? 'online' : 'offline';
}

/** A sample's state holds until the next sample. The first also covers the wait for it. */
function listSpans({ samples, startedAt, recordedUntil }: ServiceTest): ServiceSpan[] {
  const spans: ServiceSpan[] = [];
  const endTimesMs = [...samples.map(({ at }) => at), recordedUntil];
  endTimesMs.forEach((endMs, index) => {
    const previousSample = samples[index - 1];
    const startMs = previousSample?.at ?? startedAt;
    const isGap = endMs - startMs > MAX_READING_GAP_MS;
    const state = isGap ? 'unobserved' : getSampleState(previousSample ?? samples[0]);
    const lastSpan = spans.at(-1);
    if (lastSpan?.state === state) {
      lastSpan.endMs = endMs;
    } else if (endMs > startMs) {
      spans.push({ startMs, endMs, state });
    }
  });
  return spans;
}

/** A change of satellite across a gap is not counted: its time and number are unknown. */
function listHandoverTimes(samples: readonly ServiceSample[]): number[] | null {
  const trackingSamples = samples.filter(({ targetSatId }) => targetSatId !== null);
  if (trackingSamples.length === 0) {
    return null;
  }
  return trackingSamples
    .filter(({ at, targetSatId }, index) => {
      const previous = trackingSamples[index - 1];
      return (
        previous && previous.targetSatId !== targetSatId && at - previous.at <= MAX_READING_GAP_MS
      );
    })
    .map(({ at }) => at);
}

export function summarizeServiceTest(test: ServiceTest): ServiceTestSummary {
  const spans = listSpans(test);
  const sumDuration = (state: ServiceSpan['state']): number =>
    sumBy(spans, (span) => (span.state === state ? getDurationMs(span) : 0));
  const onlineMs = sumDuration('online');
  const offlineMs = sumDuration('offline');
  const observedMs = onlineMs + offlineMs;
  const sinrValuesDb = test.samples.map(({ sinrDb }) => sinrDb);
  return {
    durationMs: test.recordedUntil - test.startedAt,
    offlineMs,
    unobservedMs: sumDuration('unobserved'),
    isServiceStateReported: test.samples.some(({ online }) => online !== null),
    // Rounded down, so that 100.0 means that no outage was seen.
    onlinePct: observedMs > 0 ? Math.floor((1000 * onlineMs) / observedMs) / 10 : null,
    medianSinrDb: quantile(sinrValuesDb, 0.5) ?? null,
    lowSinrDb: quantile(sinrValuesDb, LOW_END_QUANTILE) ?? null,
    handoverTimesMs: listHandoverTimes(test.samples),
    spans,
  };
}
