import { range } from 'es-toolkit';
import type { Drawing, Shape } from '../../types/drawing.types';
import type { Tone } from '../../types/theme.types';
import { getPointAtBearing } from '../angles';
import { formatBearing } from '../format/coordinates';
import {
  createDialDrawing,
  drawDialFace,
  drawDialLabel,
  drawRadialLine,
  drawRimLabel,
  type Dial,
} from './dial';

const COMPASS_POINTS = ['N', 'E', 'S', 'W'];

interface CompassValues {
  headingDeg: number | null;
  targetDeg?: number | null;
  tone?: Tone;
}

function drawTick({ center, radius }: Dial, bearingDeg: number, length: number): Shape {
  const style = { stroke: 'outline', strokeWidth: 1.25 } as const;
  return drawRadialLine(center, [radius - length, radius], bearingDeg, style);
}

function drawScale(dial: Dial): Shape[] {
  if (!dial.isLarge) {
    const northPosition = getPointAtBearing(dial.center, dial.radius - 8, 0);
    return [
      ...range(45, 360, 45).map((bearingDeg) => drawTick(dial, bearingDeg, 5)),
      drawDialLabel(northPosition, 'N', { fill: 'textSecondary' }),
    ];
  }
  return [
    ...range(0, 360, 10).map((bearingDeg) => drawTick(dial, bearingDeg, bearingDeg % 30 ? 5 : 11)),
    ...COMPASS_POINTS.map((text, index) => drawRimLabel(dial, index * 90, text, 'textSecondary')),
  ];
}

function drawArrow({ center, radius, isLarge }: Dial, headingDeg: number, fill: Tone): Shape {
  const { x, y } = center;
  const tipLength = radius * (isLarge ? 0.82 : 0.54);
  const halfWidth = radius * (isLarge ? 0.22 : 0.32);
  const tailY = y + radius * 0.36;
  return {
    kind: 'path',
    d: `M${x} ${y - tipLength}L${x + halfWidth} ${tailY}L${x} ${(y + tailY) / 2}L${x - halfWidth} ${tailY}Z`,
    transform: `rotate(${headingDeg} ${x} ${y})`,
    fill,
  };
}

/** North is up. A dashed line marks the target. */
export function drawCompassDial(
  { headingDeg, targetDeg = null, tone = 'action' }: CompassValues,
  dial: Dial,
): Drawing {
  const shapes = [drawDialFace(dial), ...drawScale(dial)];
  if (targetDeg !== null) {
    const style = { stroke: 'good', strokeWidth: 4, strokeDasharray: '5 8' } as const;
    shapes.push(drawRadialLine(dial.center, [dial.radius + 3, 0], targetDeg, style));
  }
  if (headingDeg !== null) {
    shapes.push(drawArrow(dial, headingDeg, tone));
  }
  return createDialDrawing(dial, `Compass. Heading: ${formatBearing(headingDeg)}`, shapes);
}
