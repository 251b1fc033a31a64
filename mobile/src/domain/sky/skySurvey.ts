import type { Sector } from '@boresight/shared/sector';
import { range, round, sumBy } from 'es-toolkit';
import type {
  SitePosition,
  SkySurvey,
  SurveySector,
  SweepResult,
} from '../../types/blockage.types';
import { normalizeDegrees } from '../angles';
import { UserFacingError } from '../errors';
import {
  collectRanges,
  coversDegree,
  FULL_CIRCLE,
  getRangeWidthDeg,
  isFullCircle,
  rotateRange,
} from './azimuthRanges';
import { calculateDeclinationDeg } from './declination';
import { fitSectorsToSkyline } from './sectorCover';
import { pickSectorGeometry } from './zones';

export const DEFAULT_MIN_ELEVATION_DEG = 10;
export const MAX_SECTOR_COUNT = 360;

/** Few enough to edit by hand. `minSavingPct` keeps sensor noise from splitting one wall. */
const SWEEP_FIT = { maxCount: 12, minSavingPct: 0.15 };

export const UNSURVEYED_SKY: SkySurvey = {
  sectors: [],
  minElevationDeg: DEFAULT_MIN_ELEVATION_DEG,
  northReference: 'true',
  declinationDeg: null,
  uncheckedRanges: [FULL_CIRCLE],
  position: null,
};

export function isSkyUnsurveyed(sky: SkySurvey): boolean {
  return sky.sectors.length === 0 && sky.uncheckedRanges.some(isFullCircle);
}

export function getUncheckedWidthDeg(sky: SkySurvey): number {
  return sumBy(sky.uncheckedRanges, getRangeWidthDeg);
}

/** A sector against true north, with no photo or distance. */
export function createSurveySector(id: string, sector: Sector): SurveySector {
  return {
    ...pickSectorGeometry(sector),
    id,
    photoKey: null,
    distanceM: null,
    isFromCompass: false,
    isGenerated: false,
  };
}

/** Every change of sectors goes through here, because `northReference` depends on them. */
export function replaceSectors(sky: SkySurvey, sectors: SurveySector[]): SkySurvey {
  if (sectors.length > MAX_SECTOR_COUNT) {
    throw new UserFacingError(`A sky holds up to ${MAX_SECTOR_COUNT} sectors. Delete some first.`);
  }
  const isMagnetic = sky.position === null && sectors.some((sector) => sector.isFromCompass);
  return { ...sky, sectors, northReference: isMagnetic ? 'magnetic' : 'true' };
}

/** Adds a sector that was typed against the sky's current north. Only its azimuths become checked. */
export function addTypedSector(sky: SkySurvey, sector: SurveySector): SkySurvey {
  const typedSector = { ...sector, isFromCompass: sky.northReference === 'magnetic' };
  const uncheckedRanges = collectRanges(
    (degree) => coversDegree(sky.uncheckedRanges, degree) && !coversDegree([sector], degree),
  );
  return replaceSectors({ ...sky, uncheckedRanges }, [...sky.sectors, typedSector]);
}

export function changeSector(
  sky: SkySurvey,
  sectorId: string,
  changes: Partial<SurveySector>,
): SkySurvey {
  return replaceSectors(
    sky,
    sky.sectors.map((sector) =>
      sector.id === sectorId ? { ...sector, isGenerated: false, ...changes } : sector,
    ),
  );
}

export function removeSector(sky: SkySurvey, sectorId: string): SkySurvey {
  return replaceSectors(
    sky,
    sky.sectors.filter((sector) => sector.id !== sectorId),
  );
}

/** Keeps the position and the minimum elevation. */
export function resetSky(sky: SkySurvey): SkySurvey {
  return replaceSectors({ ...sky, uncheckedRanges: [FULL_CIRCLE] }, []);
}

/** Turns compass azimuths to true north. A corrected position replaces the earlier declination. */
export function applyPosition(sky: SkySurvey, position: SitePosition, nowMs: number): SkySurvey {
  const declinationDeg = round(calculateDeclinationDeg(position, nowMs), 1);
  const turnDeg = declinationDeg - (sky.declinationDeg ?? 0);
  const hasCompassAzimuths =
    sky.northReference === 'magnetic' || sky.sectors.some((sector) => sector.isFromCompass);
  return {
    ...sky,
    position,
    declinationDeg,
    northReference: 'true',
    sectors: sky.sectors.map((sector) => rotateRange(sector, sector.isFromCompass ? turnDeg : 0)),
    uncheckedRanges: sky.uncheckedRanges.map((unchecked) =>
      rotateRange(unchecked, hasCompassAzimuths ? turnDeg : 0),
    ),
  };
}

function isWithinSector(inner: SurveySector, outer: SurveySector): boolean {
  const endOffsetDeg =
    normalizeDegrees(inner.azStartDeg - outer.azStartDeg) + getRangeWidthDeg(inner);
  return (
    inner.isFromCompass === outer.isFromCompass &&
    inner.elMaxDeg <= outer.elMaxDeg &&
    endOffsetDeg <= getRangeWidthDeg(outer)
  );
}

/**
 * Adds a sweep's sectors. It replaces only unedited sectors of earlier sweeps that it passed over
 * entirely: a typed sector may mark a walkway, which no skyline shows.
 */
export function mergeSweep(sky: SkySurvey, sweep: SweepResult, createId: () => string): SkySurvey {
  const isMagnetic = sweep.northReference === 'magnetic';
  const turnDeg = isMagnetic ? (sky.declinationDeg ?? 0) : 0;

  const missedRanges = collectRanges((degree) => sweep.skyline[degree] === null).map((missed) =>
    rotateRange(missed, turnDeg),
  );
  const missedDegrees = range(360).filter((degree) => coversDegree(missedRanges, degree));
  const keptSectors = sky.sectors.filter(
    (sector) =>
      !sector.isGenerated || missedDegrees.some((degree) => coversDegree([sector], degree)),
  );
  const sweptSectors = fitSectorsToSkyline(sweep.skyline, {
    ...SWEEP_FIT,
    // The forecast, and a minimum that is lowered later, need what lies under a raised minimum.
    minElevationDeg: Math.min(sky.minElevationDeg, DEFAULT_MIN_ELEVATION_DEG),
  }).map((sector) => ({
    ...createSurveySector(createId(), rotateRange(sector, turnDeg)),
    isFromCompass: isMagnetic,
    isGenerated: true,
  }));
  const newSectors = sweptSectors.filter(
    (sector) => !keptSectors.some((kept) => isWithinSector(sector, kept)),
  );
  const uncheckedRanges = collectRanges(
    (degree) => coversDegree(sky.uncheckedRanges, degree) && coversDegree(missedRanges, degree),
  );
  const mergedSky = replaceSectors({ ...sky, uncheckedRanges }, [...keptSectors, ...newSectors]);
  // A sweep that found no sector still leaves magnetic unchecked ranges.
  return isMagnetic && sky.position === null
    ? { ...mergedSky, northReference: 'magnetic' }
    : mergedSky;
}

export function listPhotoKeys(sky: SkySurvey | undefined): string[] {
  return sky?.sectors.flatMap((sector) => sector.photoKey ?? []) ?? [];
}
