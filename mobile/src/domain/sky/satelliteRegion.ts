import { mean, sortBy, uniqBy } from 'es-toolkit';
import type { SkyDirection } from '../../types/sweep.types';
import { RADIANS_PER_DEGREE } from '../angles';
import {
  AZIMUTH_UNITS_PER_DEGREE,
  ELEVATION_UNITS_PER_DEGREE,
  getDayTrack,
  type DayTrack,
} from './dayTrack';

/** The part of the sky in which the serving satellites travel. */
export interface SatelliteRegion {
  /** The lowest elevation in use, for each degree of azimuth. */
  lowestElevationsDeg: number[];
  /** Typical passes from handover to handover, evenly spaced from west to east. */
  passes: [start: SkyDirection, end: SkyDirection][];
}

/** One day leaves gaps between its passes, which later days fill. */
const GAP_RADIUS_DEG = 3;
const PASS_SPACING_DEG = 5;

const cachedRegions = new WeakMap<DayTrack, SatelliteRegion>();

function getDirection({ azimuths, elevations }: DayTrack, index: number): SkyDirection {
  return {
    azimuthDeg: (azimuths[index] as number) / AZIMUTH_UNITS_PER_DEGREE,
    elevationDeg: (elevations[index] as number) / ELEVATION_UNITS_PER_DEGREE,
  };
}

function mapCircularWindows(values: number[], reduce: (window: number[]) => number): number[] {
  const padded = [...values.slice(-GAP_RADIUS_DEG), ...values, ...values.slice(0, GAP_RADIUS_DEG)];
  return values.map((_, index) => reduce(padded.slice(index, index + 2 * GAP_RADIUS_DEG + 1)));
}

function findLowestElevationsDeg({ azimuths, elevations }: DayTrack): number[] {
  const lowestElevations = new Uint16Array(360).fill(90 * ELEVATION_UNITS_PER_DEGREE);
  elevations.forEach((elevation, index) => {
    const degree = Math.floor((azimuths[index] as number) / AZIMUTH_UNITS_PER_DEGREE);
    if (elevation < (lowestElevations[degree] as number)) {
      lowestElevations[degree] = elevation;
    }
  });
  const withoutGaps = mapCircularWindows([...lowestElevations], (window) => Math.min(...window));
  return mapCircularWindows(withoutGaps, (window) => mean(window) / ELEVATION_UNITS_PER_DEGREE);
}

function getEastOffsetDeg({ azimuthDeg, elevationDeg }: SkyDirection): number {
  return (90 - elevationDeg) * Math.sin(azimuthDeg * RADIANS_PER_DEGREE);
}

function selectPasses(track: DayTrack): SatelliteRegion['passes'] {
  const passes = track.handoverIndexes.slice(1).map((nextIndex, passIndex) => {
    const start = getDirection(track, track.handoverIndexes[passIndex] as number);
    const end = getDirection(track, nextIndex - 1);
    const offsetSteps = (getEastOffsetDeg(start) + getEastOffsetDeg(end)) / 2 / PASS_SPACING_DEG;
    return { start, end, offsetSteps };
  });
  const centeredFirst = sortBy(passes, [
    ({ offsetSteps }) => Math.abs(offsetSteps - Math.round(offsetSteps)),
  ]);
  return uniqBy(centeredFirst, ({ offsetSteps }) => Math.round(offsetSteps)).map(
    ({ start, end }) => [start, end],
  );
}

export function getSatelliteRegion(latitudeDeg: number): SatelliteRegion {
  const track = getDayTrack(latitudeDeg);
  const region = cachedRegions.get(track) ?? {
    lowestElevationsDeg: findLowestElevationsDeg(track),
    passes: selectPasses(track),
  };
  cachedRegions.set(track, region);
  return region;
}
