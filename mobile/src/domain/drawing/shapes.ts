import type { Point, Shape, ShapeStyle } from '../../types/drawing.types';

/** One shape for all of `paths`, so overlapping parts are painted once. */
export function joinPaths(paths: readonly string[], style: ShapeStyle): Shape[] {
  return paths.length === 0 ? [] : [{ kind: 'path', d: paths.join(''), ...style }];
}

export function drawDisc(center: Point, radius: number, style: ShapeStyle): Shape {
  return { kind: 'circle', cx: center.x, cy: center.y, r: radius, ...style };
}
