import fc from 'fast-check';
import { BOSTON, buildSector, createSectorArbitrary } from '../../../../test/support/skyFixtures';
import { forecastService } from './forecast';
import { describeMountRaise } from './mountRaise';

const SITE = { position: BOSTON, minElevationDeg: 10 };

test('after the advised raise, the obstruction costs nothing', () => {
  const sectorArbitrary = createSectorArbitrary(10).filter(({ elMaxDeg }) => elMaxDeg < 90);
  fc.assert(
    fc.property(sectorArbitrary, fc.integer({ min: 1, max: 100 }), (sector, distanceM) => {
      const advice = describeMountRaise(sector, distanceM, SITE);
      const raiseM = Number(/^Raise the mount ([\d.]+) m/.exec(advice)?.[1] ?? 0);
      const heightM = distanceM * Math.tan((sector.elMaxDeg * Math.PI) / 180) - raiseM;
      const elMaxDeg = (Math.atan2(heightM, distanceM) * 180) / Math.PI;
      expect(forecastService(BOSTON.latitudeDeg, [{ ...sector, elMaxDeg }]).timeBlockedPct).toBe(0);
    }),
  );
});

test('without a position, the raise brings the top under the minimum elevation', () => {
  expect(describeMountRaise(buildSector(0, 30, 45), 10, { ...SITE, position: null })).toBe(
    'A mount 8.3 m higher would bring it under 10°.',
  );
});

test('an obstruction below the satellites needs no raise', () => {
  expect(describeMountRaise(buildSector(0, 30, 45), 10, SITE)).toMatch(/^No raise needed/);
});

test('no raise clears an obstruction that reaches the zenith', () => {
  expect(describeMountRaise(buildSector(0, 30, 90), 10, SITE)).toContain('no height clears it');
});
