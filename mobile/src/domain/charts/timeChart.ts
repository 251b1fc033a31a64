import { bisectRight } from 'd3-array';
import { scaleTime } from 'd3-scale';
import type { ChartSize, PlotBounds, TimeChartSpec } from '../../types/chart.types';
import type { Drawing, Shape } from '../../types/drawing.types';
import {
  createLinePlot,
  describeLine,
  drawLine,
  drawSpreads,
  drawValueAxis,
  type LinePlot,
} from './linePlot';
import { drawTimeAxis, formatAxisCaption, type TimeScale } from './timeAxis';
import { ensureMinDuration, getDurationMs } from './timeRange';
import { findIndexRange } from './timeSeries';

const MARGINS = { axis: 42, bare: 8, top: 30, bottom: 42 };
const MIN_BAND_WIDTH = 2;
const MARKER_LENGTH = 6;

export function getPlotBounds({ width, height }: ChartSize, hasSecondAxis: boolean): PlotBounds {
  return {
    left: MARGINS.axis,
    right: width - (hasSecondAxis ? MARGINS.axis : MARGINS.bare),
    top: MARGINS.top,
    bottom: height - MARGINS.bottom,
  };
}

function drawBands({ bands = [] }: TimeChartSpec, scale: TimeScale, bounds: PlotBounds): Shape[] {
  return bands.flatMap(({ startMs, endMs, color }): Shape[] => {
    const x = Math.max(scale(startMs), bounds.left);
    const visibleWidth = Math.min(scale(endMs), bounds.right) - x;
    const width = Math.max(visibleWidth, MIN_BAND_WIDTH);
    const height = bounds.bottom - bounds.top;
    return visibleWidth < 0
      ? []
      : [{ kind: 'rect', x, y: bounds.top, width, height, fill: color, fillOpacity: 0.2 }];
  });
}

/** At most one marker for each pixel, so the cost does not grow with the series. */
function drawMarkers(
  { markersMs = [], range }: TimeChartSpec,
  scale: TimeScale,
  bounds: PlotBounds,
): Shape[] {
  const [startIndex, endIndex] = findIndexRange(markersMs, range);
  const pixelMs = getDurationMs(range) / (bounds.right - bounds.left);
  let d = '';
  for (let index = startIndex; index < endIndex;) {
    const timeMs = markersMs[index] ?? NaN;
    d += `M${scale(timeMs).toFixed(1)} ${bounds.top}v${-MARKER_LENGTH}`;
    index = bisectRight(markersMs, timeMs + pixelMs, index + 1, endIndex);
  }
  return d === '' ? [] : [{ kind: 'path', d, stroke: 'outline' }];
}

function drawLevels(
  { thresholds = [] }: TimeChartSpec,
  { scale, ticks }: LinePlot,
  { left, right, top, bottom }: PlotBounds,
): Shape[] {
  const createLevel = (value: number): Shape => {
    const y = scale(value);
    return { kind: 'line', x1: left, y1: y, x2: right, y2: y, stroke: 'divider' };
  };
  const thresholdLines = thresholds
    .filter(({ value }) => ticks.length > 0 && scale(value) >= top && scale(value) <= bottom)
    .map(({ value, color }) => ({ ...createLevel(value), stroke: color, strokeDasharray: '4 4' }));
  return [...ticks.map(({ value }) => createLevel(value)), ...thresholdLines];
}

/** Labels are 13 units high, so pass the size at which the chart is shown. */
export function createTimeChartDrawing(spec: TimeChartSpec, size: ChartSize): Drawing {
  const range = ensureMinDuration(spec.range);
  const bounds = getPlotBounds(size, spec.secondary !== undefined || spec.isStacked === true);
  const timeScale = scaleTime([range.startMs, range.endMs], [bounds.left, bounds.right]);
  const primary = createLinePlot(spec.primary, range, bounds);
  const secondary = spec.secondary && createLinePlot(spec.secondary, range, bounds);
  const plots = secondary ? [primary, secondary] : [primary];
  return {
    ...size,
    description: `Chart: ${plots.map(describeLine).join(', ')}. ${formatAxisCaption(range)}`,
    shapes: [
      ...drawBands(spec, timeScale, bounds),
      ...drawLevels(spec, primary, bounds),
      ...drawTimeAxis(range, timeScale, bounds, size.width),
      ...drawMarkers(spec, timeScale, bounds),
      ...plots.flatMap((plot) => drawSpreads(plot, timeScale)),
      ...plots.flatMap((plot) => drawLine(plot, timeScale)),
      ...drawValueAxis(primary, bounds.left, 0),
      ...(secondary ? drawValueAxis(secondary, bounds.right, size.width) : []),
    ],
  };
}
