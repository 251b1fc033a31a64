import { RADIANS_PER_DEGREE } from '@boresight/mobile/src/domain/angles';
import {
  ALPHA_OFFSETS_RAD,
  type WorldVector,
} from '@boresight/mobile/src/domain/orientation/deviceOrientation';
import type { RotationConvention, RotationSample } from '@boresight/mobile/src/types/ports.types';
import type { SkyDirection } from '@boresight/mobile/src/types/sweep.types';

/** `flat` lies screen up with its top edge towards the aim's azimuth. */
export type PhonePosture = 'upright' | 'sideways' | 'flat';

function getUnitVector(azimuthDeg: number, elevationDeg: number): WorldVector {
  const azimuth = azimuthDeg * RADIANS_PER_DEGREE;
  const elevation = elevationDeg * RADIANS_PER_DEGREE;
  return {
    east: Math.cos(elevation) * Math.sin(azimuth),
    north: Math.cos(elevation) * Math.cos(azimuth),
    up: Math.sin(elevation),
  };
}

function getPhoneEdges(
  { azimuthDeg, elevationDeg }: SkyDirection,
  posture: PhonePosture,
): { topEdge: WorldVector; rightEdge: WorldVector } {
  const viewUp = getUnitVector(azimuthDeg, elevationDeg + 90);
  const viewRight = getUnitVector(azimuthDeg + 90, 0);
  switch (posture) {
    case 'upright':
      return { topEdge: viewUp, rightEdge: viewRight };
    case 'sideways':
      return { topEdge: getUnitVector(azimuthDeg - 90, 0), rightEdge: viewUp };
    case 'flat':
      return { topEdge: getUnitVector(azimuthDeg, 0), rightEdge: viewRight };
  }
}

/** The raw DeviceMotion rotation of a phone whose rear camera points at `aim`. */
export function createRotationSample(
  aim: SkyDirection,
  posture: PhonePosture,
  convention: RotationConvention,
): RotationSample {
  const { topEdge, rightEdge } = getPhoneEdges(aim, posture);
  const screenNormalUp = rightEdge.east * topEdge.north - rightEdge.north * topEdge.east;
  return {
    alpha: Math.atan2(-topEdge.east, topEdge.north) - ALPHA_OFFSETS_RAD[convention],
    beta: Math.asin(topEdge.up),
    gamma: Math.atan2(-rightEdge.up, screenNormalUp),
  };
}
