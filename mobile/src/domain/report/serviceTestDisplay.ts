import type { TimeChartSpec } from '../../types/chart.types';
import type { KeyFigure } from '../../types/reportContent.types';
import type { ServiceTest, ServiceTestSummary } from '../../types/serviceTest.types';
import { createTimeSeries } from '../charts/timeSeries';
import { formatMinutesAndSeconds } from '../format/durations';
import { formatDecibels, formatNumber, formatPercent } from '../format/units';
import { MAX_READING_GAP_MS } from '../readings/pollSchedule';

export const SERVICE_CHART_LEGEND =
  'Red: offline. Grey: service not observed. Ticks along the top: handovers.';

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
    maxGapMs: MAX_READING_GAP_MS,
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
