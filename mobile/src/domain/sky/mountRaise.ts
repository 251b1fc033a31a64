import type { Sector } from '@boresight/shared/sector';
import { range } from 'es-toolkit';
import type { SkySurvey } from '../../types/blockage.types';
import { RADIANS_PER_DEGREE } from '../angles';
import { formatNumber } from '../format/units';
import { getRangeWidthDeg } from './azimuthRanges';
import { getSatelliteRegion } from './satelliteRegion';

/** The raise, rounded up to 0.1 m, that lowers a top at horizontal `distanceM` to `toDeg`. */
function calculateMountRaiseM(distanceM: number, fromDeg: number, toDeg: number): number {
  const slopeChange = Math.tan(fromDeg * RADIANS_PER_DEGREE) - Math.tan(toDeg * RADIANS_PER_DEGREE);
  return Math.ceil(Math.max(distanceM * slopeChange, 0) * 10) / 10;
}

function findLowestSatelliteDeg(sector: Sector, latitudeDeg: number): number {
  const { lowestElevationsDeg } = getSatelliteRegion(latitudeDeg);
  const degrees = range(
    Math.floor(sector.azStartDeg),
    sector.azStartDeg + getRangeWidthDeg(sector),
  );
  return Math.min(...degrees.map((degree) => lowestElevationsDeg[degree % 360] as number));
}

/** Text for the user on how much higher the mount must be to clear `sector`. */
export function describeMountRaise(
  sector: Sector,
  distanceM: number,
  { position, minElevationDeg }: Pick<SkySurvey, 'position' | 'minElevationDeg'>,
): string {
  if (sector.elMaxDeg === 90) {
    return 'It reaches overhead, so no height clears it. Move the mount.';
  }
  const formatRaise = (toDeg: number): string =>
    formatNumber(calculateMountRaiseM(distanceM, sector.elMaxDeg, toDeg), 1, ' m');
  const isAboveMinimum = sector.elMaxDeg > minElevationDeg;
  const lowestSatelliteDeg = position ? findLowestSatelliteDeg(sector, position.latitudeDeg) : 90;
  if (sector.elMaxDeg > lowestSatelliteDeg) {
    return `Raise the mount ${formatRaise(lowestSatelliteDeg)} to see the satellites over it.`;
  }
  const minimumAdvice = isAboveMinimum
    ? `A mount ${formatRaise(minElevationDeg)} higher would bring it under ${minElevationDeg}°.`
    : `It stays under the minimum elevation of ${minElevationDeg}°.`;
  return position
    ? `No raise needed: the satellites pass above it. ${minimumAdvice}`
    : minimumAdvice;
}
