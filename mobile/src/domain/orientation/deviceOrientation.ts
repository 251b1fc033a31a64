import type { RotationConvention, RotationSample } from '../../types/ports.types';
import type { SkyDirection } from '../../types/sweep.types';
import { normalizeDegrees, RADIANS_PER_DEGREE } from '../angles';

// Alpha and gamma are undefined at a beta of ±90° (gimbal lock).
const MAX_BETA_RAD = 89.9 * RADIANS_PER_DEGREE;
const SMOOTHING_TIME_CONSTANT_MS = 140;

export const ALPHA_OFFSETS_RAD: Record<RotationConvention, number> = {
  android: 0,
  ios: Math.PI / 2,
};

export interface WorldVector {
  east: number;
  north: number;
  up: number;
}

/** The phone's axes in the world frame, against magnetic north. */
export interface DeviceAxes {
  rightEdge: WorldVector;
  topEdge: WorldVector;
  rearCamera: WorldVector;
}

/** Of a phone that lies screen up on the antenna, with its top edge towards the antenna's front. */
export interface PhoneLevel {
  /** Positive when the top edge is raised. */
  pitchDeg: number;
  /** Positive when the right edge is lowered. */
  rollDeg: number;
  magneticHeadingDeg: number;
}

/** The columns of Rz(alpha) · Rx(beta) · Ry(gamma). Null for a sample that cannot be used. */
export function getDeviceAxes(
  { alpha, beta, gamma }: RotationSample,
  convention: RotationConvention,
): DeviceAxes | null {
  if (![alpha, beta, gamma].every(Number.isFinite) || Math.abs(beta) > MAX_BETA_RAD) {
    return null;
  }
  const yaw = alpha + ALPHA_OFFSETS_RAD[convention];
  const rotateByYaw = (x: number, y: number, up: number): WorldVector => ({
    east: x * Math.cos(yaw) - y * Math.sin(yaw),
    north: x * Math.sin(yaw) + y * Math.cos(yaw),
    up,
  });
  const [sinBeta, cosBeta] = [Math.sin(beta), Math.cos(beta)];
  const [sinGamma, cosGamma] = [Math.sin(gamma), Math.cos(gamma)];
  return {
    rightEdge: rotateByYaw(cosGamma, sinBeta * sinGamma, -cosBeta * sinGamma),
    topEdge: rotateByYaw(0, cosBeta, sinBeta),
    rearCamera: rotateByYaw(-sinGamma, sinBeta * cosGamma, -cosBeta * cosGamma),
  };
}

function interpolateVector(from: WorldVector, to: WorldVector, weight: number): WorldVector {
  return {
    east: from.east + (to.east - from.east) * weight,
    north: from.north + (to.north - from.north) * weight,
    up: from.up + (to.up - from.up) * weight,
  };
}

/** A low-pass filter on vectors, since angles jump at north and at the zenith. */
export function smoothDeviceAxes(
  previous: DeviceAxes,
  next: DeviceAxes,
  elapsedMs: number,
): DeviceAxes {
  const weight = 1 - Math.exp(-elapsedMs / SMOOTHING_TIME_CONSTANT_MS);
  return {
    rightEdge: interpolateVector(previous.rightEdge, next.rightEdge, weight),
    topEdge: interpolateVector(previous.topEdge, next.topEdge, weight),
    rearCamera: interpolateVector(previous.rearCamera, next.rearCamera, weight),
  };
}

export function getSkyDirection({ east, north, up }: WorldVector): SkyDirection {
  return {
    azimuthDeg: normalizeDegrees(Math.atan2(east, north) / RADIANS_PER_DEGREE),
    elevationDeg: Math.atan2(up, Math.hypot(east, north)) / RADIANS_PER_DEGREE,
  };
}

export function getPhoneLevel({ topEdge, rightEdge }: DeviceAxes): PhoneLevel {
  const { azimuthDeg, elevationDeg } = getSkyDirection(topEdge);
  return {
    pitchDeg: elevationDeg,
    rollDeg: -getSkyDirection(rightEdge).elevationDeg,
    magneticHeadingDeg: azimuthDeg,
  };
}
