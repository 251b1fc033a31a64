import { range } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { BOSTON, buildSector, SURVEY_TIME_MS, SYDNEY } from '../../../../test/support/skyFixtures';
import { formatRange } from './skyLabels';
import {
  addTypedSector,
  applyPosition,
  changeSector,
  MAX_SECTOR_COUNT,
  mergeSweep,
  replaceSectors,
  UNSURVEYED_SKY,
} from './skySurvey';

/** A wall from 100° to 120°, in a sweep that covers the azimuths for which `isSwept` holds. */
function sweepWall(sky, { isSwept = () => true, ...sweep } = {}) {
  const tops = range(360).map((degree) => (degree >= 100 && degree < 120 ? 40 : 0));
  const skyline = tops.map((top, degree) => (isSwept(degree) ? top : null));
  return mergeSweep(sky, { skyline, northReference: 'magnetic', ...sweep }, randomUUID);
}

const locateSky = (sky, position) => applyPosition(sky, position, SURVEY_TIME_MS);
const listRanges = (sky) => sky.sectors.map(formatRange);

describe('north', () => {
  test('a compass sweep without a position is labelled magnetic', () => {
    expect(sweepWall(UNSURVEYED_SKY).northReference).toBe('magnetic');
  });

  test('a later position turns the sweep to true north', () => {
    const sky = locateSky(sweepWall(UNSURVEYED_SKY), BOSTON);
    expect(sky.northReference).toBe('true');
    expect(listRanges(sky)).toEqual(['86.1°–106.1°']);
  });

  test('a later position also turns the unchecked ranges of a sweep without sectors', () => {
    const sky = locateSky(sweepWall(UNSURVEYED_SKY, { isSwept: (degree) => degree < 90 }), BOSTON);
    expect(sky.uncheckedRanges.map(formatRange)).toEqual(['76.1°–346.1°']);
  });

  test('an earlier position turns the sweep by the same angle', () => {
    expect(listRanges(sweepWall(locateSky(UNSURVEYED_SKY, BOSTON)))).toEqual(['86.1°–106.1°']);
  });

  test('a corrected position replaces the earlier declination', () => {
    const sky = locateSky(locateSky(sweepWall(UNSURVEYED_SKY), BOSTON), SYDNEY);
    expect(listRanges(sky)).toEqual(['112.8°–132.8°']);
  });

  test('a sweep that was corrected by a known bearing is never turned', () => {
    const sky = sweepWall(UNSURVEYED_SKY, { northReference: 'true' });
    expect(listRanges(locateSky(sky, BOSTON))).toEqual(['100°–120°']);
  });

  test('a true-north sector in a magnetic sky is not turned with it', () => {
    const magneticSky = sweepWall(UNSURVEYED_SKY);
    const sky = replaceSectors(magneticSky, [...magneticSky.sectors, buildSector(200, 210, 60)]);
    expect(listRanges(locateSky(sky, BOSTON))).toEqual(['86.1°–106.1°', '200°–210°']);
  });

  test('a sector that is typed into a magnetic sky is turned with it', () => {
    const sky = addTypedSector(sweepWall(UNSURVEYED_SKY), buildSector(5, 30, 60));
    expect(listRanges(locateSky(sky, BOSTON))).toContain('351.1°–16.1°');
  });
});

describe('sweeps', () => {
  test('azimuths that no sweep passed stay unchecked', () => {
    const firstSky = sweepWall(UNSURVEYED_SKY, {
      isSwept: (degree) => degree >= 30 && degree < 180,
    });
    const sky = sweepWall(firstSky, { isSwept: (degree) => degree >= 170 && degree < 340 });
    expect(sky.uncheckedRanges.map(formatRange)).toEqual(['340°–30°']);
  });

  test('a second sweep replaces the sectors of the first', () => {
    expect(listRanges(sweepWall(sweepWall(UNSURVEYED_SKY)))).toEqual(['100°–120°']);
  });

  test('a sweep keeps a sector that it passed only in part', () => {
    const sky = sweepWall(sweepWall(UNSURVEYED_SKY), { isSwept: (degree) => degree >= 110 });
    expect(listRanges(sky)).toContain('100°–120°');
  });

  test('a raised minimum elevation does not drop a swept obstruction', () => {
    expect(listRanges(sweepWall({ ...UNSURVEYED_SKY, minElevationDeg: 50 }))).toEqual([
      '100°–120°',
    ]);
  });

  test('a sweep keeps typed sectors', () => {
    const sky = sweepWall(addTypedSector(UNSURVEYED_SKY, buildSector(200, 210, 60)));
    expect(listRanges(sky)).toContain('200°–210°');
  });

  test('a sweep keeps a swept sector that was given a photo', () => {
    const firstSky = sweepWall(UNSURVEYED_SKY);
    const sky = sweepWall(changeSector(firstSky, firstSky.sectors[0].id, { photoKey: 'wall.jpg' }));
    expect(sky.sectors.map(({ photoKey }) => photoKey)).toEqual(['wall.jpg']);
  });
});

test('a typed sector leaves the rest of the sky unchecked', () => {
  const sky = addTypedSector(UNSURVEYED_SKY, buildSector(350, 20, 30));
  expect(sky.uncheckedRanges.map(formatRange)).toEqual(['20°–350°']);
});

test('a sector past the maximum count is refused', () => {
  const sky = { ...UNSURVEYED_SKY, sectors: Array(MAX_SECTOR_COUNT).fill(buildSector(0, 1, 20)) };
  expect(() => addTypedSector(sky, buildSector(5, 6, 20))).toThrow('up to 360 sectors');
});
