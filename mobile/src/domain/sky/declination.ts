import type { GeoPosition } from '@boresight/shared/equipment';
import { magvar } from 'magvar';

/** Positive east: true azimuth = magnetic azimuth + declination. */
export function calculateDeclinationDeg(
  { latitudeDeg, longitudeDeg }: GeoPosition,
  timeMs: number,
  altitudeKm = 0,
): number {
  return magvar(latitudeDeg, longitudeDeg, altitudeKm, new Date(timeMs));
}
