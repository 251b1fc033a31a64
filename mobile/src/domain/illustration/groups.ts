import type { Part, ScenePoint } from '../../types/illustration.types';
import { RADIANS_PER_DEGREE } from '../angles';

export function groupParts(...parts: Part[]): Part {
  return (camera) => {
    const projectedParts = parts.map((part) => part(camera));
    return {
      createShapes: () => projectedParts.flatMap((part) => part.createShapes()),
      extent: projectedParts.flatMap(({ extent }) => extent),
    };
  };
}

/** Moves the origin of `part` to the given point, and scales it about that point. */
export function placePart(part: Part, [originX, originY, originZ]: ScenePoint, scale = 1): Part {
  return (camera) =>
    part({
      scale: camera.scale * scale,
      projectPoint: ([x, y, z]) =>
        camera.projectPoint([originX + x * scale, originY + y * scale, originZ + z * scale]),
    });
}

/** Rotates `part` about its y axis. A positive angle raises its right side. */
export function tiltPart(part: Part, angleDeg: number): Part {
  const cosine = Math.cos(angleDeg * RADIANS_PER_DEGREE);
  const sine = Math.sin(angleDeg * RADIANS_PER_DEGREE);
  return (camera) =>
    part({
      scale: camera.scale,
      projectPoint: ([x, y, z]) =>
        camera.projectPoint([x * cosine - z * sine, y, x * sine + z * cosine]),
    });
}
