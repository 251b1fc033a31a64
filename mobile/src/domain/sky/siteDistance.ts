import type { GeoPosition } from '@boresight/shared/equipment';
import { getSignedAngleDifference, RADIANS_PER_DEGREE } from '../angles';

const METRES_PER_DEGREE = 111_195;
const SITE_RADIUS_M = 500;

/** False when either position is unknown. A flat earth is exact enough over one site. */
export function isOtherSite(first: GeoPosition | null, second: GeoPosition | null): boolean {
  if (!first || !second) {
    return false;
  }
  const northDeg = second.latitudeDeg - first.latitudeDeg;
  const eastDeg =
    getSignedAngleDifference(first.longitudeDeg, second.longitudeDeg) *
    Math.cos(first.latitudeDeg * RADIANS_PER_DEGREE);
  return Math.hypot(northDeg, eastDeg) * METRES_PER_DEGREE > SITE_RADIUS_M;
}
