import type { Drawing, Point, Shape, ShapeStyle } from '../../types/drawing.types';
import type { ColorRole } from '../../types/theme.types';
import { getPointAtBearing } from '../angles';
import { drawDisc } from '../drawing/shapes';

export interface Dial {
  size: number;
  center: Point;
  radius: number;
  /** A large dial leaves a margin for labels around its face. */
  isLarge: boolean;
}

export const SMALL_DIAL: Dial = { size: 64, center: { x: 32, y: 32 }, radius: 31, isLarge: false };
export const LARGE_DIAL: Dial = { size: 188, center: { x: 94, y: 94 }, radius: 71, isLarge: true };

const LABEL_FONT_SIZE = 14;
const LABEL_MARGIN = 14;

export function drawDialFace({ center, radius }: Dial): Shape {
  return drawDisc(center, radius, { fill: 'inset', stroke: 'divider', strokeWidth: 1 });
}

/** Clockwise from `startDeg` to `endDeg`, which are bearings less than a full turn apart. */
export function drawArc(
  center: Point,
  radius: number,
  [startDeg, endDeg]: readonly [number, number],
  style: ShapeStyle,
): Shape {
  const start = getPointAtBearing(center, radius, startDeg);
  const end = getPointAtBearing(center, radius, endDeg);
  const largeArcFlag = endDeg - startDeg > 180 ? 1 : 0;
  const d = `M${start.x} ${start.y}A${radius} ${radius} 0 ${largeArcFlag} 1 ${end.x} ${end.y}`;
  return { kind: 'path', d, ...style };
}

export function drawRadialLine(
  center: Point,
  [innerRadius, outerRadius]: readonly [number, number],
  bearingDeg: number,
  style: ShapeStyle,
): Shape {
  const start = getPointAtBearing(center, innerRadius, bearingDeg);
  const end = getPointAtBearing(center, outerRadius, bearingDeg);
  return { kind: 'line', x1: start.x, y1: start.y, x2: end.x, y2: end.y, ...style };
}

/** Centred on `position` both ways. */
export function drawDialLabel(position: Point, text: string, style: ShapeStyle): Shape {
  return {
    kind: 'text',
    x: position.x,
    y: position.y + LABEL_FONT_SIZE * 0.36,
    text,
    fontSize: LABEL_FONT_SIZE,
    fontWeight: '700',
    textAnchor: 'middle',
    ...style,
  };
}

/** A label outside a large dial. A word at either side is turned to fit the margin. */
export function drawRimLabel(dial: Dial, bearingDeg: number, text: string, fill: ColorRole): Shape {
  const position = getPointAtBearing(dial.center, dial.radius + LABEL_MARGIN, bearingDeg);
  const rotationDeg = text.length > 1 && bearingDeg % 180 !== 0 ? bearingDeg : 0;
  const transform = `rotate(${rotationDeg} ${position.x} ${position.y})`;
  return drawDialLabel(position, text, { fill, transform });
}

export function createDialDrawing({ size }: Dial, description: string, shapes: Shape[]): Drawing {
  return { width: size, height: size, description, shapes };
}
