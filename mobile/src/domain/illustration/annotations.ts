import { clamp } from 'es-toolkit';
import type { Point, Shape, ShapeStyle } from '../../types/drawing.types';
import type { Part, ScenePoint } from '../../types/illustration.types';
import type { ColorRole } from '../../types/theme.types';
import { calculateCircle, calculateExtent, formatPoint, formatPolyline } from './paths';
import { SCENE_FRAME } from './sceneRenderer';

const ARROWHEAD = { length: 8, halfAngle: 0.45 };
const LABEL = { fontSize: 13, characterWidth: 7, height: 22, padding: 8, margin: 6 };

/** A line through `points`, or a flat face when `style` has a fill. */
export function createMarking(style: ShapeStyle, ...points: ScenePoint[]): Part {
  return ({ projectPoint }) => {
    const extent = points.map(projectPoint);
    const d = `${formatPolyline(extent)}${style.fill ? 'Z' : ''}`;
    return { extent, createShapes: () => [{ kind: 'path', d, ...style }] };
  };
}

export function createDashedLine(color: ColorRole, ...points: ScenePoint[]): Part {
  return createMarking({ stroke: color, strokeWidth: 1.4, strokeDasharray: '4 4' }, ...points);
}

/** A translucent area with a dashed edge. */
export function createZone(color: ColorRole, ...points: ScenePoint[]): Part {
  return createMarking(
    { fill: color, fillOpacity: 0.17, stroke: color, strokeWidth: 1.1, strokeDasharray: '4 4' },
    ...points,
  );
}

export function createCircularZone(color: ColorRole, center: ScenePoint, radius: number): Part {
  return createZone(color, ...calculateCircle(center, radius));
}

function movePoint({ x, y }: Point, angle: number, distance: number): Point {
  return { x: x + distance * Math.cos(angle), y: y + distance * Math.sin(angle) };
}

function calculateDirection(start: Point, end: Point): number {
  return Math.atan2(end.y - start.y, end.x - start.x);
}

/** A translucent wedge that widens from `source` to `radius` at `target`. */
export function createBeam(
  color: ColorRole,
  source: ScenePoint,
  target: ScenePoint,
  radius: number,
): Part {
  return ({ projectPoint, scale }) => {
    const start = projectPoint(source);
    const end = projectPoint(target);
    const normal = calculateDirection(start, end) + Math.PI / 2;
    const extent = [
      start,
      ...[radius, -radius].map((offset) => movePoint(end, normal, offset * scale)),
    ];
    return {
      extent,
      createShapes: () => [
        { kind: 'path', d: `${formatPolyline(extent)}Z`, fill: color, fillOpacity: 0.2 },
      ],
    };
  };
}

export function createArrow(
  source: ScenePoint,
  target: ScenePoint,
  color: ColorRole = 'action',
): Part {
  return ({ projectPoint }) => {
    const start = projectPoint(source);
    const tip = projectPoint(target);
    const direction = calculateDirection(tip, start);
    const barbs = [ARROWHEAD.halfAngle, -ARROWHEAD.halfAngle].map((angle) =>
      movePoint(tip, direction + angle, ARROWHEAD.length),
    );
    const d = `${formatPolyline([start, tip])}${formatPolyline([tip, ...barbs])}Z`;
    return {
      extent: [start, tip],
      createShapes: () => [
        { kind: 'path', d, stroke: 'sky', strokeWidth: 4 },
        { kind: 'path', d, fill: color, stroke: color, strokeWidth: 2 },
      ],
    };
  };
}

/** Flat `shapes`, centred on `anchor`. They keep their size at any camera scale. */
export function createSymbol(shapes: readonly Shape[], anchor: ScenePoint, scale = 1): Part {
  return ({ projectPoint }) => {
    const center = projectPoint(anchor);
    const transform = `translate(${formatPoint(center)}) scale(${scale})`;
    return {
      extent: calculateExtent(center, 12 * scale),
      createShapes: () => shapes.map((shape) => ({ ...shape, transform })),
    };
  };
}

/** A label with a leader line to `target`. The offset is in drawing units. */
export function createCallout(
  text: string,
  target: ScenePoint,
  [offsetX, offsetY]: readonly [number, number],
): Part {
  return ({ projectPoint }) => {
    const { fontSize, characterWidth, height, padding, margin } = LABEL;
    const anchor = projectPoint(target);
    const width = text.length * characterWidth + 2 * padding;
    const x = clamp(anchor.x + offsetX, margin + width / 2, SCENE_FRAME.width - margin - width / 2);
    const y = clamp(
      anchor.y + offsetY,
      margin + height / 2,
      SCENE_FRAME.height - margin - height / 2,
    );
    const style: ShapeStyle = { fill: 'card', stroke: 'textSecondary', strokeWidth: 1 };
    return {
      extent: [],
      createShapes: () => [
        { kind: 'path', d: formatPolyline([anchor, { x, y }]), ...style },
        { kind: 'circle', cx: anchor.x, cy: anchor.y, r: 2.4, ...style },
        { kind: 'rect', x: x - width / 2, y: y - height / 2, width, height, rx: 6, ...style },
        {
          kind: 'text',
          x,
          y: y + 0.35 * fontSize,
          text,
          fontSize,
          fontWeight: '600',
          textAnchor: 'middle',
        },
      ],
    };
  };
}
