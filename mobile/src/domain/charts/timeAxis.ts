import type { ScaleTime } from 'd3-scale';
import { format } from 'date-fns/format';
import { uniq } from 'es-toolkit';
import type { PlotBounds, TimeRange } from '../../types/chart.types';
import type { Shape } from '../../types/drawing.types';
import { formatDate, formatUtcOffset } from '../format/dates';
import { createChartLabel, LABEL_LINE_HEIGHT } from './chartLabels';

export type TimeScale = ScaleTime<number, number>;

const TICK_SPACING = 64;
const CHARACTER_WIDTH = 7.5;
const LABEL_GAP = 12;

/** The coarsest date-fns pattern that tells `ticks` apart. Midnight is labelled with its date. */
function selectTickPattern(tick: Date, ticks: readonly Date[]): string {
  if (ticks.some((time) => time.getMilliseconds() > 0)) {
    return 'HH:mm:ss.S';
  }
  if (ticks.some((time) => time.getSeconds() > 0)) {
    return 'HH:mm:ss';
  }
  if (tick.getHours() + tick.getMinutes() > 0) {
    return 'HH:mm';
  }
  return tick.getMonth() === 0 && tick.getDate() === 1 ? 'yyyy' : 'd MMM';
}

/** The dates and the time zone of `range`. */
export function formatAxisCaption({ startMs, endMs }: TimeRange): string {
  const dates = uniq([startMs, endMs].map(formatDate)).join(' – ');
  const offsets = uniq([startMs, endMs].map(formatUtcOffset)).join('/');
  return `${dates} · ${offsets.replace('/UTC', '/')}`;
}

/** Grid lines, tick labels and the caption, in the phone's time zone. */
export function drawTimeAxis(
  range: TimeRange,
  scale: TimeScale,
  { left, right, top, bottom }: PlotBounds,
  chartWidth: number,
): Shape[] {
  const ticks = scale.ticks((right - left) / TICK_SPACING);
  const labelY = bottom + LABEL_LINE_HEIGHT;
  const shapes: Shape[] = [];
  let minLabelLeft = 0;
  for (const tick of ticks) {
    const x = scale(tick);
    const text = format(tick, selectTickPattern(tick, ticks));
    const halfWidth = (text.length * CHARACTER_WIDTH) / 2;
    shapes.push({ kind: 'line', x1: x, y1: top, x2: x, y2: bottom, stroke: 'divider' });
    if (x - halfWidth >= minLabelLeft && x + halfWidth <= chartWidth) {
      shapes.push(createChartLabel({ x, y: labelY, text, textAnchor: 'middle' }));
      minLabelLeft = x + halfWidth + LABEL_GAP;
    }
  }
  return [
    ...shapes,
    { kind: 'line', x1: left, y1: bottom, x2: right, y2: bottom, stroke: 'outline' },
    createChartLabel({
      x: chartWidth / 2,
      y: labelY + LABEL_LINE_HEIGHT,
      text: formatAxisCaption(range),
      textAnchor: 'middle',
    }),
  ];
}
