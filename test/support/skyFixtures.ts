import fc from 'fast-check';
import { createBlockageDraft, pickBlockageValues } from '../../mobile/src/domain/sky/blockageDraft';
import { calculateBlockedPct } from '../../mobile/src/domain/sky/blockedArea';
import { createSurveySector } from '../../mobile/src/domain/sky/skySurvey';

export function buildSector(azStartDeg, azEndDeg, elMaxDeg, overrides = {}) {
  const id = `sector-${azStartDeg}-${azEndDeg}`;
  return { ...createSurveySector(id, { azStartDeg, azEndDeg, elMaxDeg }), ...overrides };
}

/** A saved, clear sky with no position and no measured heading. */
export function buildBlockageConfig(overrides = {}) {
  const values = {
    ...pickBlockageValues(createBlockageDraft(undefined)),
    uncheckedRanges: [],
    ...overrides,
  };
  return {
    id: 'blockage-1',
    installationId: 'job-1',
    blockedPct: calculateBlockedPct(values.sectors, values.minElevationDeg),
    savedAt: Date.UTC(2026, 6, 13),
    ...values,
  };
}

/** Angles are multiples of 1 / `stepsPerDegree`. It includes wrapped sectors and full rings. */
export function createSectorArbitrary(stepsPerDegree = 1) {
  const circleSteps = 360 * stepsPerDegree;
  return fc
    .tuple(
      fc.nat(circleSteps - 1),
      fc.integer({ min: 1, max: circleSteps }),
      fc.nat(90 * stepsPerDegree),
    )
    .map(([start, width, top]) => ({
      azStartDeg: width === circleSteps ? 0 : start / stepsPerDegree,
      azEndDeg: width === circleSteps ? 360 : ((start + width) % circleSteps) / stepsPerDegree,
      elMaxDeg: top / stepsPerDegree,
    }));
}

/** The top of the tallest sector at `azimuthDeg`, computed without the code under test. */
export function getTopAtAzimuth(sectors, azimuthDeg) {
  const tops = sectors
    .filter(({ azStartDeg, azEndDeg }) =>
      azStartDeg < azEndDeg
        ? azimuthDeg >= azStartDeg && azimuthDeg < azEndDeg
        : azimuthDeg >= azStartDeg || azimuthDeg < azEndDeg,
    )
    .map(({ elMaxDeg }) => elMaxDeg);
  return Math.max(0, ...tops);
}

/** The declination there is 13.9° west at `SURVEY_TIME_MS`. */
export const BOSTON = { latitudeDeg: 42.36, longitudeDeg: -71.06, source: 'phone' };
/** The declination there is 12.8° east at `SURVEY_TIME_MS`. */
export const SYDNEY = { latitudeDeg: -33.87, longitudeDeg: 151.21, source: 'phone' };
export const SURVEY_TIME_MS = Date.UTC(2027, 0, 1);
