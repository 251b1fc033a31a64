import { once } from 'es-toolkit';
import type { Drawing, Point, Shape } from '../../types/drawing.types';
import type { Camera, Part, Scene, ScenePoint } from '../../types/illustration.types';
import { RADIANS_PER_DEGREE } from '../angles';
import { groupParts } from './groups';

interface Frame {
  width: number;
  height: number;
  padding: number;
}

export const SCENE_FRAME: Frame = { width: 330, height: 210, padding: 13 };
const THUMBNAIL_FRAME: Frame = { width: 120, height: 120, padding: 10 };

// Every illustration uses the same orthographic view, from above and to the right.
const VIEW_YAW = 30 * RADIANS_PER_DEGREE;
const VIEW_PITCH = 23 * RADIANS_PER_DEGREE;

/** Height over width of a projected horizontal circle. */
export const ELLIPSE_RATIO = Math.sin(VIEW_PITCH);

function projectToView([x, y, z]: ScenePoint): Point {
  return {
    x: x * Math.cos(VIEW_YAW) - y * Math.sin(VIEW_YAW),
    y: (x * Math.sin(VIEW_YAW) + y * Math.cos(VIEW_YAW)) * ELLIPSE_RATIO - z * Math.cos(VIEW_PITCH),
  };
}

function measureSpan(values: number[]): { center: number; size: number } {
  const min = Math.min(...values);
  const max = Math.max(...values);
  return { center: (min + max) / 2, size: max - min };
}

/** The camera that centres `part` in `frame` at the largest scale that fits. */
function fitCamera(part: Part, { width, height, padding }: Frame): Camera {
  const { extent } = part({ projectPoint: projectToView, scale: 1 });
  const spanX = measureSpan(extent.map(({ x }) => x));
  const spanY = measureSpan(extent.map(({ y }) => y));
  const scale = Math.min((width - 2 * padding) / spanX.size, (height - 2 * padding) / spanY.size);
  return {
    scale,
    projectPoint: (point) => {
      const { x, y } = projectToView(point);
      return {
        x: width / 2 + (x - spanX.center) * scale,
        y: height / 2 + (y - spanY.center) * scale,
      };
    },
  };
}

function createSceneShapes(parts: Part[], frame: Frame): Shape[] {
  const { width, height } = frame;
  const content = groupParts(...parts);
  const background: Shape = { kind: 'rect', x: 0, y: 0, width, height, fill: 'sky' };
  return [background, ...content(fitCamera(content, frame)).createShapes()];
}

/** The shapes are computed on first access, so a drawing in a constant does not slow start-up. */
export function renderScene({ description, parts }: Scene, frame = SCENE_FRAME): Drawing {
  const getShapes = once(() => createSceneShapes(parts, frame));
  return {
    width: frame.width,
    height: frame.height,
    description,
    get shapes() {
      return getShapes();
    },
  };
}

export function renderThumbnail(description: string, part: Part): Drawing {
  return renderScene({ description, parts: [part] }, THUMBNAIL_FRAME);
}
