import { extent } from 'd3-array';
import { scaleLinear, type ScaleLinear } from 'd3-scale';
import type { ChartLine, Extent, PlotBounds, TimeRange } from '../../types/chart.types';
import type { Shape } from '../../types/drawing.types';
import { normalizeDegrees } from '../angles';
import { joinPaths } from '../drawing/shapes';
import { formatNumber } from '../format/units';
import { wrapBearings } from './bearingWrap';
import { createChartLabel, LABEL_FONT_SIZE } from './chartLabels';
import { downsampleSeries, type DownsampledSeries } from './downsampling';
import type { TimeScale } from './timeAxis';

const TICK_SPACING = 34;
const LINE_WIDTH = 1.6;
const DOT_DIAMETER = 5;
const TICK_LABEL_GAP = 6;
const AXIS_PADDING_FACTOR = 1.1;
const FULL_TURN_TICKS = [0, 90, 180, 270, 360];

/** The visible part of a line, with the value axis that fits it. */
export interface LinePlot extends DownsampledSeries {
  line: ChartLine;
  /** Null when no value is visible. */
  valueExtent: Extent | null;
  scale: ScaleLinear<number, number>;
  ticks: { value: number; text: string }[];
}

function formatValue({ series }: ChartLine, value: number, fractionDigits: number): string {
  return formatNumber(series.isBearing ? normalizeDegrees(value) : value, fractionDigits);
}

export function createLinePlot(line: ChartLine, range: TimeRange, bounds: PlotBounds): LinePlot {
  const { vertices, spreads } = downsampleSeries(line.series, range, bounds.right - bounds.left);
  const scale = scaleLinear().range([bounds.bottom, bounds.top]);
  const [min, max] = extent([
    ...vertices.map((vertex) => vertex.value),
    ...spreads.flatMap((spread) => [spread.min, spread.max]),
  ]);
  if (min === undefined) {
    return { line, vertices, spreads, valueExtent: null, scale, ticks: [] };
  }
  const plot = { line, vertices, spreads, valueExtent: { min, max }, scale };
  if (line.series.isBearing && max - min > 180) {
    scale.domain([0, 360]);
    const ticks = FULL_TURN_TICKS.map((value) => ({ value, text: String(value) }));
    return { ...plot, vertices: wrapBearings(vertices), ticks };
  }
  const span = Math.max((max - min) * AXIS_PADDING_FACTOR, line.minSpan ?? 1);
  const centeredMin = (min + max - span) / 2;
  const axisMin = min >= 0 && !line.series.isBearing ? Math.max(centeredMin, 0) : centeredMin;
  const tickCount = Math.max((bounds.bottom - bounds.top) / TICK_SPACING, 2);
  const values = scale.domain([axisMin, axisMin + span]).ticks(tickCount);
  const fractionDigits = values.every(Number.isInteger) ? 0 : 1;
  const ticks = values.map((value) => ({ value, text: formatValue(line, value, fractionDigits) }));
  return { ...plot, ticks };
}

export function drawSpreads({ line, spreads, scale }: LinePlot, timeScale: TimeScale): Shape[] {
  const bars = spreads.map(({ timeMs, min, max }) => {
    const [left, bottom, top] = [timeScale(timeMs) - LINE_WIDTH / 2, scale(min), scale(max)];
    return `M${left.toFixed(1)} ${bottom.toFixed(1)}h${LINE_WIDTH}V${top.toFixed(1)}h-${LINE_WIDTH}Z`;
  });
  return joinPaths(bars, { fill: line.color, fillOpacity: 0.35 });
}

/** The line, and a dot for each sample that has a gap on both sides. */
export function drawLine({ line, vertices, scale }: LinePlot, timeScale: TimeScale): Shape[] {
  const segments: string[] = [];
  const dots: string[] = [];
  vertices.forEach(({ timeMs, value, isJoined }, index) => {
    const point = `${timeScale(timeMs).toFixed(1)} ${scale(value).toFixed(1)}`;
    if (isJoined || vertices[index + 1]?.isJoined) {
      segments.push(`${isJoined ? 'L' : 'M'}${point}`);
    } else {
      dots.push(`M${point}h0.1`);
    }
  });
  return [
    ...joinPaths(segments, { stroke: line.color, strokeWidth: LINE_WIDTH }),
    ...joinPaths(dots, { stroke: line.color, strokeWidth: DOT_DIAMETER }),
  ];
}

/** The axis title at `titleX`, and tick labels beside `axisX`, in the line's colour. */
export function drawValueAxis(
  { line, scale, ticks }: LinePlot,
  axisX: number,
  titleX: number,
): Shape[] {
  const isLeft = titleX < axisX;
  const title = createChartLabel(
    {
      x: titleX,
      y: LABEL_FONT_SIZE,
      text: `${line.label} (${line.unit})`,
      fontWeight: '700',
      textAnchor: isLeft ? 'start' : 'end',
    },
    line.color,
  );
  const x = axisX + (isLeft ? -TICK_LABEL_GAP : TICK_LABEL_GAP);
  const textAnchor = isLeft ? 'end' : 'start';
  const labels = ticks.map(({ value, text }) =>
    createChartLabel({ x, y: scale(value) + LABEL_FONT_SIZE / 3, text, textAnchor }, line.color),
  );
  return [title, ...labels];
}

export function describeLine({ line, valueExtent }: LinePlot): string {
  if (!valueExtent) {
    return `${line.label} has no values`;
  }
  const { min, max } = valueExtent;
  return line.series.isBearing && max - min >= 360
    ? `${line.label} turns full circle`
    : `${line.label} from ${formatValue(line, min, 1)} to ${formatValue(line, max, 1)} ${line.unit}`;
}
