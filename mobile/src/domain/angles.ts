import type { Point } from '../types/drawing.types';

export const RADIANS_PER_DEGREE = Math.PI / 180;

/** Wraps into [0, 360). An angle already in range is returned without rounding error. */
export function normalizeDegrees(angleDeg: number): number {
  return angleDeg > 0 && angleDeg < 360 ? angleDeg : ((angleDeg % 360) + 360) % 360;
}

/** The shortest turn from `fromDeg` to `toDeg`, in [-180, 180). Positive is clockwise. */
export function getSignedAngleDifference(fromDeg: number, toDeg: number): number {
  return normalizeDegrees(toDeg - fromDeg + 180) - 180;
}

/** The angle between the antenna's normal and the vertical. */
export function calculateTiltDeg(pitchDeg: number, rollDeg: number): number {
  const cosTilt = Math.cos(pitchDeg * RADIANS_PER_DEGREE) * Math.cos(rollDeg * RADIANS_PER_DEGREE);
  return Math.acos(cosTilt) / RADIANS_PER_DEGREE;
}

/** Screen coordinates at `bearingDeg` clockwise from up. */
export function getPointAtBearing(center: Point, radius: number, bearingDeg: number): Point {
  const bearingRad = bearingDeg * RADIANS_PER_DEGREE;
  return {
    x: center.x + radius * Math.sin(bearingRad),
    y: center.y - radius * Math.cos(bearingRad),
  };
}

/** The smaller angle between two bearings, in [0, 180]. */
export function getSeparationDeg(firstDeg: number, secondDeg: number): number {
  return Math.abs(getSignedAngleDifference(firstDeg, secondDeg));
}
