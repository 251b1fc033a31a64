import { sumBy, zip } from 'es-toolkit';
import type { Point, Shape } from '../../types/drawing.types';
import type { Part, ScenePoint } from '../../types/illustration.types';
import type { ColorRole } from '../../types/theme.types';
import {
  calculateCircle,
  calculateOutline,
  formatPolyline,
  OUTLINE_STYLE,
  SHADE_STYLE,
} from './paths';

/** An outline with more points is a curve, so no edge is drawn where its shade begins. */
const MAX_POLYGON_POINT_COUNT = 8;
/** Light comes from the left: a side is shaded when its unit normal's x exceeds this. */
const MIN_SHADED_NORMAL_X = 0.3;

type Edge = [start: Point, end: Point];
type Side = [baseEdge: Edge, capEdge: Edge];

function rotateList<Item>(items: Item[], startIndex: number): Item[] {
  return [...items.slice(startIndex), ...items.slice(0, startIndex)];
}

function listEdges(points: Point[]): Edge[] {
  return zip(points, rotateList(points, 1));
}

/** The outline of the adjacent `sides` that satisfy `predicate`. Empty when none does. */
function formatSideBand(sides: Side[], predicate: (side: Side) => boolean): string {
  const gapIndex = sides.findIndex((side) => !predicate(side));
  const band = rotateList(sides, gapIndex).filter(predicate);
  const listPoints = (edges: Edge[]): Point[] => [...new Set(edges.flat())];
  const basePoints = listPoints(band.map(([baseEdge]) => baseEdge));
  const capPoints = listPoints(band.map(([, capEdge]) => capEdge));
  return band.length > 0 ? `${formatPolyline([...basePoints, ...capPoints.reverse()])}Z` : '';
}

function renderPrism(material: ColorRole, base: Point[], cap: Point[]): Shape[] {
  const sides: Side[] = zip(listEdges(base), listEdges(cap));
  const winding = Math.sign(sumBy(sides, ([[start, end]]) => start.x * end.y - end.x * start.y));
  const getNormal = ([start, end]: Edge): Point => {
    const factor = winding / Math.hypot(end.x - start.x, end.y - start.y);
    return { x: (end.y - start.y) * factor, y: (start.x - end.x) * factor };
  };
  const isVisible = ([baseEdge, [capStart]]: Side): boolean => {
    const normal = getNormal(baseEdge);
    return normal.x * (capStart.x - baseEdge[0].x) + normal.y * (capStart.y - baseEdge[0].y) < 0;
  };
  const isShaded = (side: Side): boolean =>
    isVisible(side) && getNormal(side[0]).x > MIN_SHADED_NORMAL_X;
  // The corner arcs of a circle share their end points, which gives sides of zero width.
  const solidSides = sides.filter(
    ([[start, end]]) => Math.hypot(end.x - start.x, end.y - start.y) > 1e-6,
  );
  const visiblePath = formatSideBand(solidSides, isVisible);
  const shadeOutline = base.length <= MAX_POLYGON_POINT_COUNT ? OUTLINE_STYLE : {};
  return [
    { kind: 'path', d: visiblePath, fill: material },
    { kind: 'path', d: visiblePath, ...SHADE_STYLE, fillOpacity: 0.08, ...OUTLINE_STYLE },
    { kind: 'path', d: formatSideBand(solidSides, isShaded), ...SHADE_STYLE, ...shadeOutline },
    { kind: 'path', d: `${formatPolyline(cap)}Z`, fill: material, ...OUTLINE_STYLE },
  ];
}

/** A convex solid between two outlines, of which `cap` faces the viewer. */
function createPrism(
  material: ColorRole,
  getOutlines: () => { base: ScenePoint[]; cap: ScenePoint[] },
): Part {
  return (camera) => {
    const outlines = getOutlines();
    const base = outlines.base.map(camera.projectPoint);
    const cap = outlines.cap.map(camera.projectPoint);
    return { createShapes: () => renderPrism(material, base, cap), extent: [...base, ...cap] };
  };
}

/** The first point is the centre of the box's underside. */
export function createBox(
  material: ColorRole,
  [x, y, z]: ScenePoint,
  [width, depth, height]: ScenePoint,
  cornerRadius = 0,
): Part {
  return createPrism(material, () => ({
    base: calculateOutline([x, y, z], width, depth, cornerRadius),
    cap: calculateOutline([x, y, z + height], width, depth, cornerRadius),
  }));
}

export function createCylinder(
  material: ColorRole,
  [x, y, z]: ScenePoint,
  radius: number,
  height: number,
  topRadius = radius,
): Part {
  return createPrism(material, () => ({
    base: calculateCircle([x, y, z], radius),
    cap: calculateCircle([x, y, z + height], topRadius),
  }));
}

/** Extrudes a convex front `profile` away from the viewer by `depth`. */
export function createExtrusion(
  material: ColorRole,
  depth: number,
  ...profile: ScenePoint[]
): Part {
  return createPrism(material, () => ({
    base: profile.map(([x, y, z]) => [x, y - depth, z]),
    cap: profile,
  }));
}

/** An upright plate. The first point is the centre of its front face. */
export function createPlate(
  material: ColorRole,
  [x, y, z]: ScenePoint,
  [width, depth, height]: ScenePoint,
  cornerRadius = 0,
): Part {
  const calculateFace = (faceY: number): ScenePoint[] =>
    calculateOutline([x, z, 0], width, height, cornerRadius).map(([faceX, faceZ]) => [
      faceX,
      faceY,
      faceZ,
    ]);
  return createPrism(material, () => ({ base: calculateFace(y - depth), cap: calculateFace(y) }));
}
