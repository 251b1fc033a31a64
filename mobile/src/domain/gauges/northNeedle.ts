import type { Drawing, Shape } from '../../types/drawing.types';
import { getPointAtBearing } from '../angles';
import { drawDisc } from '../drawing/shapes';
import { formatDegrees } from '../format/units';
import {
  createDialDrawing,
  drawDialFace,
  drawDialLabel,
  drawRadialLine,
  drawRimLabel,
  type Dial,
} from './dial';

function drawNeedle({ center, radius }: Dial, bearingDeg: number): Shape[] {
  const { x, y } = center;
  const length = radius - 15;
  const halfWidth = radius * 0.18;
  const d = `M${x - halfWidth} ${y}L${x} ${y - length}L${x + halfWidth} ${y}Z`;
  return [
    { kind: 'path', d, fill: 'action', transform: `rotate(${bearingDeg} ${x} ${y})` },
    { kind: 'path', d, fill: 'outline', transform: `rotate(${bearingDeg + 180} ${x} ${y})` },
    drawDialLabel(getPointAtBearing(center, radius - 8, bearingDeg), 'N', { fill: 'action' }),
  ];
}

/** The antenna's front is up, and the needle points to true north. */
export function drawNorthNeedle(northOffsetDeg: number | null, dial: Dial): Drawing {
  const { center, radius } = dial;
  return createDialDrawing(dial, `North offset: ${formatDegrees(northOffsetDeg)}`, [
    drawDialFace(dial),
    drawRadialLine(center, [radius - 5, radius], 0, { stroke: 'outline', strokeWidth: 2 }),
    ...(dial.isLarge ? [drawRimLabel(dial, 0, 'Front', 'textSecondary')] : []),
    ...(northOffsetDeg === null ? [] : drawNeedle(dial, -northOffsetDeg)),
    drawDisc(center, radius * 0.07, { fill: 'card', stroke: 'outline' }),
  ]);
}
