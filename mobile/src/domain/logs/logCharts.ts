import type { ChartBand, ChartLine, TimeChartSpec, TimeRange } from '../../types/chart.types';
import type { ChartedChannel, LogChannel } from '../../types/log.types';
import type { LogAnalysis } from '../../types/logAnalysis.types';
import { formatBearing } from '../format/coordinates';
import { formatCelsius, formatDecibels, formatDegrees, formatNumber } from '../format/units';
import { SINR_THRESHOLDS, TEMPERATURE_THRESHOLDS } from '../readings/chartThresholds';

export const CHANNEL_FORMATS: Record<
  LogChannel,
  { label: string; formatValue: (value: number) => string }
> = {
  sinrDb: { label: 'SINR', formatValue: formatDecibels },
  yawDeg: { label: 'Heading', formatValue: formatBearing },
  tiltDeg: { label: 'Tilt', formatValue: formatDegrees },
  temperatureC: { label: 'Temperature', formatValue: formatCelsius },
  azimuthDeg: { label: 'Azimuth', formatValue: formatBearing },
  elevationDeg: { label: 'Elevation', formatValue: formatDegrees },
  satelliteId: { label: 'Satellite', formatValue: (id) => formatNumber(id, 0) },
};

type LineStyle = Pick<ChartLine, 'unit' | 'color' | 'minSpan'> & Pick<TimeChartSpec, 'thresholds'>;

const LINE_STYLES: Record<ChartedChannel, LineStyle> = {
  sinrDb: {
    unit: 'dB',
    color: 'action',
    minSpan: 2,
    thresholds: SINR_THRESHOLDS,
  },
  yawDeg: { unit: '°', color: 'caution', minSpan: 20 },
  tiltDeg: { unit: '°', color: 'good', minSpan: 3 },
  temperatureC: {
    unit: '°C',
    color: 'text',
    minSpan: 10,
    thresholds: TEMPERATURE_THRESHOLDS,
  },
};

const CHART_CHANNELS: readonly (readonly ChartedChannel[])[] = [
  ['sinrDb', 'yawDeg'],
  ['tiltDeg'],
  ['temperatureC'],
];

/** The charts of the channels that the log has, from top to bottom. */
export function createLogChartSpecs(
  analysis: LogAnalysis,
  range: TimeRange,
  bands: readonly ChartBand[] = [],
): TimeChartSpec[] {
  return CHART_CHANNELS.flatMap((channels) => {
    const [primary, secondary] = channels.flatMap((channel) => {
      const series = analysis.series[channel];
      return series
        ? { ...LINE_STYLES[channel], label: CHANNEL_FORMATS[channel].label, series }
        : [];
    });
    if (!primary) {
      return [];
    }
    const markersMs = channels.includes('sinrDb') ? analysis.handoverTimesMs : [];
    const { thresholds } = primary;
    return { range, primary, secondary, thresholds, markersMs, bands, isStacked: true };
  });
}
