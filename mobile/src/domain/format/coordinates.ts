import type { GeoPosition } from '@boresight/shared/equipment';
import { round } from 'es-toolkit';
import { normalizeDegrees } from '../angles';
import { formatDegrees } from './units';

/** Rounds before it wraps, so 359.96 prints as 0.0 and never as 360.0. */
export function formatBearing(bearingDeg: number | null, fractionDigits = 1): string {
  const wrappedDeg =
    bearingDeg === null ? null : normalizeDegrees(round(bearingDeg, fractionDigits));
  return formatDegrees(wrappedDeg, fractionDigits);
}

export function formatPosition({ latitudeDeg, longitudeDeg }: GeoPosition): string {
  const latitude = `${formatDegrees(Math.abs(latitudeDeg), 4)} ${latitudeDeg < 0 ? 'S' : 'N'}`;
  const longitude = `${formatDegrees(Math.abs(longitudeDeg), 4)} ${longitudeDeg < 0 ? 'W' : 'E'}`;
  return `${latitude}, ${longitude}`;
}
