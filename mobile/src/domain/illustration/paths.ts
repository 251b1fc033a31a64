import { range, round } from 'es-toolkit';
import type { Point, ShapeStyle } from '../../types/drawing.types';
import type { ScenePoint } from '../../types/illustration.types';

export const OUTLINE_WIDTH = 1.1;
export const OUTLINE_STYLE: ShapeStyle = { stroke: 'lineArt', strokeWidth: OUTLINE_WIDTH };
export const SHADE_STYLE: ShapeStyle = { fill: 'lineArt', fillOpacity: 0.15 };

const CORNER_SEGMENT_COUNT = 7;
const CORNER_SIGNS = [
  { x: 1, y: 1 },
  { x: -1, y: 1 },
  { x: -1, y: -1 },
  { x: 1, y: -1 },
];

export function formatPoint({ x, y }: Point): string {
  return `${round(x, 1)} ${round(y, 1)}`;
}

export function formatPolyline(points: Point[]): string {
  return `M${points.map(formatPoint).join('L')}`;
}

/** Moves `origin` towards `target` by `distance`, but no further than halfway. */
function moveTowards(origin: Point, target: Point, distance: number): Point {
  const fraction = Math.min(0.5, distance / Math.hypot(target.x - origin.x, target.y - origin.y));
  return {
    x: origin.x + (target.x - origin.x) * fraction,
    y: origin.y + (target.y - origin.y) * fraction,
  };
}

export function formatRoundedPolyline(points: Point[], bendRadius: number): string {
  const commands = points.map((point, index) => {
    const previous = points[index - 1];
    const next = points[index + 1];
    if (!previous || !next) {
      return `${previous ? 'L' : 'M'}${formatPoint(point)}`;
    }
    const bendStart = formatPoint(moveTowards(point, previous, bendRadius));
    const bendEnd = formatPoint(moveTowards(point, next, bendRadius));
    return `L${bendStart}Q${formatPoint(point)} ${bendEnd}`;
  });
  return commands.join('');
}

/** A horizontal rectangle. It is a circle when `cornerRadius` is half of both sides. */
export function calculateOutline(
  [x, y, z]: ScenePoint,
  width: number,
  depth: number,
  cornerRadius: number,
): ScenePoint[] {
  const segmentIndexes = range(cornerRadius > 0 ? CORNER_SEGMENT_COUNT + 1 : 1);
  return CORNER_SIGNS.flatMap((sign, cornerIndex) =>
    segmentIndexes.map((segmentIndex): ScenePoint => {
      const angle = ((cornerIndex + segmentIndex / CORNER_SEGMENT_COUNT) * Math.PI) / 2;
      return [
        x + sign.x * (width / 2 - cornerRadius) + cornerRadius * Math.cos(angle),
        y + sign.y * (depth / 2 - cornerRadius) + cornerRadius * Math.sin(angle),
        z,
      ];
    }),
  );
}

export function calculateCircle(center: ScenePoint, radius: number): ScenePoint[] {
  return calculateOutline(center, 2 * radius, 2 * radius, radius);
}

export function calculateExtent({ x, y }: Point, radius: number): Point[] {
  return [
    { x: x - radius, y: y - radius },
    { x: x + radius, y: y + radius },
  ];
}
