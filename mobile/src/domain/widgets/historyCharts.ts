import { millisecondsInSecond } from 'date-fns/constants';
import { median, windowed } from 'es-toolkit';
import type { ChartBand, ChartLine, TimeChartSpec } from '../../types/chart.types';
import type { HistoryPoint } from '../../types/history.types';
import type { ColorRole } from '../../types/theme.types';
import type { WidgetId } from '../../types/widget.types';
import { createTimeSeries } from '../charts/timeSeries';
import { SINR_THRESHOLDS, TEMPERATURE_THRESHOLDS } from '../readings/chartThresholds';

const MIN_RANGE_MS = 60_000;
const MAX_GAP_INTERVAL_COUNT = 3;

interface LineOptions extends Pick<ChartLine, 'label' | 'unit' | 'minSpan'> {
  isBearing?: boolean;
}

const LINES = {
  sinrDb: { label: 'SINR', unit: 'dB', minSpan: 6 },
  tiltDeg: { label: 'Tilt', unit: '°' },
  yawDeg: { label: 'Heading', unit: '°', minSpan: 10, isBearing: true },
  northOffsetDeg: { label: 'North offset', unit: '°', minSpan: 10 },
  azimuthDeg: { label: 'Azimuth', unit: '°', minSpan: 10, isBearing: true },
  elevationDeg: { label: 'Elevation', unit: '°', minSpan: 10 },
  temperatureC: { label: 'Temperature', unit: '°C', minSpan: 10 },
} satisfies Partial<Record<keyof HistoryPoint, LineOptions>>;

type ChartField = keyof typeof LINES;

interface ChartDefinition extends Pick<TimeChartSpec, 'thresholds'> {
  primary: ChartField;
  secondary?: ChartField;
  isShaded?: (point: HistoryPoint) => boolean;
}

const SINR_CHART: ChartDefinition = {
  primary: 'sinrDb',
  thresholds: SINR_THRESHOLDS,
};

const CHARTS: Record<WidgetId, ChartDefinition> = {
  sinr: SINR_CHART,
  tilt: { primary: 'tiltDeg' },
  obstructions: { ...SINR_CHART, isShaded: (point) => point.blockageDetected === true },
  trueNorth: { primary: 'northOffsetDeg' },
  angle: { primary: 'elevationDeg', secondary: 'azimuthDeg' },
  heading: { primary: 'yawDeg' },
  temperature: {
    primary: 'temperatureC',
    thresholds: TEMPERATURE_THRESHOLDS,
  },
  service: { ...SINR_CHART, isShaded: (point) => point.online === false },
};

/** Older points may have been collected at a longer interval than the present one. */
function getMaxGapMs(points: readonly HistoryPoint[], statsIntervalSec: number): number {
  const timesMs = points.map(({ at }) => at);
  const gapsMs = windowed(timesMs, 2).map(([startMs = 0, endMs = 0]) => endMs - startMs);
  return (
    MAX_GAP_INTERVAL_COUNT *
    Math.max(statsIntervalSec * millisecondsInSecond, median([0, ...gapsMs]))
  );
}

/** A shaded point lasts until the next one, but a gap in the history stays unshaded. */
function listBands(
  points: readonly HistoryPoint[],
  isShaded: (point: HistoryPoint) => boolean,
  maxGapMs: number,
): ChartBand[] {
  const bands: ChartBand[] = [];
  points.forEach((point, index) => {
    if (!isShaded(point)) {
      return;
    }
    const nextMs = points[index + 1]?.at ?? Infinity;
    const endMs = nextMs - point.at <= maxGapMs ? nextMs : point.at;
    const lastBand = bands.at(-1);
    if (lastBand?.endMs === point.at) {
      lastBand.endMs = endMs;
    } else {
      bands.push({ startMs: point.at, endMs, color: 'fault' });
    }
  });
  return bands;
}

/** Null while no point holds the widget's value. */
export function createHistoryChart(
  widgetId: WidgetId,
  points: readonly HistoryPoint[],
  statsIntervalSec: number,
): TimeChartSpec | null {
  const { primary, secondary, thresholds, isShaded } = CHARTS[widgetId];
  const firstPoint = points[0];
  const lastPoint = points.at(-1);
  if (!firstPoint || !lastPoint || points.every((point) => point[primary] === null)) {
    return null;
  }
  const maxGapMs = getMaxGapMs(points, statsIntervalSec);

  function createLine(field: ChartField, color: ColorRole): ChartLine {
    const { isBearing, ...line }: LineOptions = LINES[field];
    const series = createTimeSeries(points, (point) => point[field], { maxGapMs, isBearing });
    return { ...line, color, series };
  }

  return {
    range: { startMs: Math.min(firstPoint.at, lastPoint.at - MIN_RANGE_MS), endMs: lastPoint.at },
    primary: createLine(primary, 'action'),
    secondary: secondary && createLine(secondary, 'caution'),
    thresholds,
    bands: isShaded && listBands(points, isShaded, maxGapMs),
  };
}
