import { range, sumBy } from 'es-toolkit';
import fc from 'fast-check';
import {
  buildSector,
  createSectorArbitrary,
  getTopAtAzimuth,
} from '../../../../test/support/skyFixtures';
import { sectorSchema } from '@boresight/shared/sector';
import { getRangeWidthDeg } from './azimuthRanges';
import { getAreaPctPerDegree } from './blockedArea';
import { fitSectorsToSkyline, reduceSectors } from './sectorCover';
import { formatSector } from './skyLabels';

const MIN_ELEVATION_DEG = 10;
const BLOCK_COUNT = 8;
const BLOCK_WIDTH_DEG = 360 / BLOCK_COUNT;

/** Tries every way to cut the circle between blocks. A run below the minimum needs no sector. */
function findLeastAreaPct(blockTops, maxCount) {
  const areas = range(1, 2 ** BLOCK_COUNT).map((cutMask) => {
    const cuts = range(BLOCK_COUNT).filter((index) => cutMask & (1 << index));
    const runAreas = cuts
      .map((cut, index) =>
        [...blockTops, ...blockTops].slice(cut, cuts[index + 1] ?? cuts[0] + BLOCK_COUNT),
      )
      .map(
        (run) =>
          run.length * BLOCK_WIDTH_DEG * getAreaPctPerDegree(Math.max(...run), MIN_ELEVATION_DEG),
      )
      .filter((area) => area > 0);
    return runAreas.length <= maxCount ? sumBy(runAreas, Number) : Infinity;
  });
  return Math.min(...areas);
}

test('the fitted sectors have the least area of any disjoint cover with their count', () => {
  const topsArbitrary = fc.array(fc.oneof(fc.constant(0), fc.nat(90)), {
    minLength: BLOCK_COUNT,
    maxLength: BLOCK_COUNT,
  });
  fc.assert(
    fc.property(topsArbitrary, fc.integer({ min: 1, max: 5 }), (blockTops, maxCount) => {
      const skyline = blockTops.flatMap((top) => Array(BLOCK_WIDTH_DEG).fill(top));
      const sectors = fitSectorsToSkyline(skyline, {
        maxCount,
        minElevationDeg: MIN_ELEVATION_DEG,
      });
      const areaPct = sumBy(
        sectors,
        (sector) =>
          getRangeWidthDeg(sector) * getAreaPctPerDegree(sector.elMaxDeg, MIN_ELEVATION_DEG),
      );
      expect(sectors.length).toBeLessThanOrEqual(maxCount);
      expect(areaPct).toBeCloseTo(findLeastAreaPct(blockTops, maxCount), 6);
    }),
  );
});

test('the fitted sectors cover every swept degree above the minimum elevation', () => {
  const elevationArbitrary = fc.integer({ min: -2000, max: 9000 }).map((value) => value / 100);
  const skylineArbitrary = fc.array(fc.option(elevationArbitrary), {
    minLength: 360,
    maxLength: 360,
  });
  fc.assert(
    fc.property(skylineArbitrary, fc.integer({ min: 1, max: 8 }), (skyline, maxCount) => {
      const sectors = fitSectorsToSkyline(skyline, {
        maxCount,
        minElevationDeg: MIN_ELEVATION_DEG,
      });
      const uncoveredDegrees = range(360).filter(
        (degree) =>
          skyline[degree] > Math.max(getTopAtAzimuth(sectors, degree + 0.5), MIN_ELEVATION_DEG),
      );
      expect(uncoveredDegrees).toEqual([]);
    }),
    { numRuns: 20 },
  );
});

test('a noisy wall across north becomes one sector', () => {
  const skyline = range(360).map((degree) =>
    degree >= 350 || degree < 20 ? 30 - (degree % 3) / 2 : 0,
  );
  const sectors = fitSectorsToSkyline(skyline, {
    maxCount: 8,
    minElevationDeg: 10,
    minSavingPct: 0.05,
  });
  expect(sectors.map(formatSector)).toEqual(['350°–20°, up to 30°']);
});

test('zones that are cut to a maximum count are valid and only grow', () => {
  const sectorsArbitrary = fc.array(createSectorArbitrary(2), { minLength: 2, maxLength: 12 });
  fc.assert(
    fc.property(sectorsArbitrary, fc.integer({ min: 1, max: 4 }), (sectors, maxCount) => {
      const zones = reduceSectors(sectors, maxCount).map((zone) => sectorSchema.parse(zone));
      const loweredAzimuths = range(720)
        .map((step) => (step + 0.5) / 2)
        .filter(
          (azimuthDeg) => getTopAtAzimuth(zones, azimuthDeg) < getTopAtAzimuth(sectors, azimuthDeg),
        );
      expect(zones.length).toBeLessThanOrEqual(maxCount);
      expect(loweredAzimuths).toEqual([]);
    }),
  );
});

test.each([
  [1, ['10°–200°, up to 45°']],
  [2, ['10°–50°, up to 45°', '180°–200°, up to 20°']],
])('open sky between sectors takes none of %i zones', (maxCount, expected) => {
  const sectors = [buildSector(10, 20, 30), buildSector(40, 50, 45), buildSector(180, 200, 20)];
  expect(reduceSectors(sectors, maxCount).map(formatSector)).toEqual(expected);
});

test('one zone over sectors that close the circle is a full ring', () => {
  const sectors = [buildSector(0, 360, 20), buildSector(40, 50, 45)];
  expect(reduceSectors(sectors, 1).map(formatSector)).toEqual(['0°–360°, up to 45°']);
});
