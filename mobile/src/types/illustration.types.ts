import type { Point, Shape } from './drawing.types';

/** x runs to the right, y towards the viewer and z upwards. */
export type ScenePoint = readonly [x: number, y: number, z: number];

export interface Camera {
  projectPoint(point: ScenePoint): Point;
  /** Drawing units for each scene unit. */
  scale: number;
}

interface ProjectedPart {
  createShapes(): Shape[];
  /** Points that must lie inside the drawing. */
  extent: Point[];
}

/** A 3D model. Parts are painted in list order, so list them from back to front. */
export type Part = (camera: Camera) => ProjectedPart;

/** An illustration before projection. `renderScene` converts it to a `Drawing` when it is shown. */
export interface Scene {
  description: string;
  parts: Part[];
}
