import type { Part, ScenePoint } from '../../types/illustration.types';
import type { ColorRole } from '../../types/theme.types';
import {
  calculateExtent,
  formatPoint,
  formatRoundedPolyline,
  OUTLINE_STYLE,
  OUTLINE_WIDTH,
  SHADE_STYLE,
} from './paths';
import { ELLIPSE_RATIO } from './sceneRenderer';

const TUBE_BEND_RADIUS = 10;

/** A strut, cable or limb through `points`. */
export function createTube(material: ColorRole, diameter: number, ...points: ScenePoint[]): Part {
  return ({ projectPoint, scale }) => {
    const extent = points.map(projectPoint);
    const d = formatRoundedPolyline(extent, TUBE_BEND_RADIUS * scale);
    const strokeWidth = diameter * scale;
    return {
      extent,
      createShapes: () => [
        { kind: 'path', d, stroke: 'lineArt', strokeWidth: strokeWidth + 1.6 * OUTLINE_WIDTH },
        { kind: 'path', d, stroke: material, strokeWidth },
      ],
    };
  };
}

/** A hemisphere on an upright wall. Its bottom edge is an ellipse with the axis ratio `baseRatio`. */
function createRoundedSolid(
  material: ColorRole,
  [x, y, z]: ScenePoint,
  sceneRadius: number,
  wallHeight: number,
  baseRatio: number,
): Part {
  return ({ projectPoint, scale }) => {
    const base = projectPoint([x, y, z]);
    const center = projectPoint([x, y, z + wallHeight]);
    const radius = sceneRadius * scale;
    const baseDepth = radius * baseRatio;
    const formatAt = (radiusFraction: number, pointY: number): string =>
      formatPoint({ x: center.x + radiusFraction * radius, y: pointY });
    const formatArc = (radiusX: number, radiusY: number, sweep: 0 | 1): string =>
      `A${formatPoint({ x: radiusX, y: radiusY })} 0 0 ${sweep} `;
    const apex = formatAt(0, center.y - radius);
    const rightSide =
      `M${apex}${formatArc(radius, radius, 1)}${formatAt(1, center.y)}` +
      `L${formatAt(1, base.y)}${formatArc(radius, baseDepth, 1)}`;
    const silhouette =
      `${rightSide}${formatAt(-1, base.y)}L${formatAt(-1, center.y)}` +
      `${formatArc(radius, radius, 1)}${apex}Z`;
    // (0.6, 0.8) lies on the unit circle, so the shade starts exactly on the bottom edge.
    const shade =
      `${rightSide}${formatAt(0.6, base.y + 0.8 * baseDepth)}L${formatAt(0.6, center.y)}` +
      `${formatArc(0.6 * radius, radius, 0)}${apex}Z`;
    return {
      extent: [...calculateExtent(center, radius), ...calculateExtent(base, baseDepth)],
      createShapes: () => [
        { kind: 'path', d: silhouette, fill: material, ...OUTLINE_STYLE },
        { kind: 'path', d: shade, ...SHADE_STYLE },
      ],
    };
  };
}

export function createDome(
  material: ColorRole,
  baseCenter: ScenePoint,
  radius: number,
  wallHeight: number,
): Part {
  return createRoundedSolid(material, baseCenter, radius, wallHeight, ELLIPSE_RATIO);
}

export function createSphere(material: ColorRole, center: ScenePoint, radius: number): Part {
  return createRoundedSolid(material, center, radius, 0, 1);
}
