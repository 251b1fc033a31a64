import type { TimeChartSpec } from '../../types/chart.types';
import type { KeyFigure } from '../../types/reportContent.types';
import type { ServiceTest, ServiceTestSummary } from '../../types/serviceTest.types';
import { createTimeSeries } from '../charts/timeSeries';
import { formatDecibels, formatNumber, formatPercent } from '../format/units';
import { MAX_SAMPLE_GAP_MS } from './serviceTestSummary';

export const SERVICE_CHART_LEGEND =
  'Red: offline. Grey: service not observed. Ticks along the top: handovers.';

/** For example `9 min 5 s`. A duration that is not zero never prints as zero. */
export function formatMinutesAndSeconds(durationMs: number): string {
  const totalSeconds = durationMs > 0 ? Math.max(Math.round(durationMs / 1000), 1) : 0;
  const minutes = Math.floor(totalSeconds / 60);
  const seconds = totalSeconds % 60;
  if (minutes === 0) {
    return `${seconds} s`;
  }
  return seconds === 0 ? `${minutes} min` : `${minutes} min ${seconds} s`;
}

export function createTimeOnlineFigure({
  onlinePct,
  durationMs,
  unobservedMs,
  isServiceStateReported,
}: ServiceTestSummary): KeyFigure {
  const observedTime = formatMinutesAndSeconds(durationMs - unobservedMs);
  return {
    label: 'Time online',
    value: formatPercent(onlinePct),
    note: isServiceStateReported ? `of ${observedTime} observed` : 'Service not reported',
  };
}

export function listServiceFigures(summary: ServiceTestSummary): KeyFigure[] {
  const { medianSinrDb, lowSinrDb, handoverTimesMs, unobservedMs } = summary;
  return [
    createTimeOnlineFigure(summary),
    { label: 'Median SINR', value: formatDecibels(medianSinrDb), note: 'Typical signal' },
    { label: 'Low SINR', value: formatDecibels(lowSinrDb), note: '5th percentile' },
    {
      label: 'Handovers',
      value: formatNumber(handoverTimesMs?.length ?? null, 0),
      note: handoverTimesMs ? 'Satellite changes seen' : 'Satellite not reported',
    },
    {
      label: 'Not observed',
      value: formatMinutesAndSeconds(unobservedMs),
      note: 'Not counted as offline',
    },
  ];
}

export function createServiceChartSpec(
  test: ServiceTest,
  summary: ServiceTestSummary,
): TimeChartSpec {
  const series = createTimeSeries(test.samples, ({ sinrDb }) => sinrDb, {
    maxGapMs: MAX_SAMPLE_GAP_MS,
  });
  return {
    range: { startMs: test.startedAt, endMs: test.recordedUntil },
    primary: { label: 'SINR', unit: 'dB', color: 'action', series, minSpan: 6 },
    markersMs: summary.handoverTimesMs ?? [],
    bands: summary.spans
      .filter(({ state }) => state !== 'online')
      .map((span) => ({ ...span, color: span.state === 'offline' ? 'fault' : 'neutral' })),
  };
}
