import { range, sumBy } from 'es-toolkit';
import fc from 'fast-check';
import {
  buildSector,
  createSectorArbitrary,
  getTopAtAzimuth,
} from '../../../../test/support/skyFixtures';
import { getRangeCenterDeg, rotateRange } from './azimuthRanges';
import { calculateBlockedPct } from './blockedArea';

const sectorsArbitrary = fc.array(createSectorArbitrary(10), { minLength: 1, maxLength: 8 });
const floorArbitrary = fc.nat(90);

function expectInvariant(transformSectors, parameterArbitrary = fc.constant(null)) {
  fc.assert(
    fc.property(
      sectorsArbitrary,
      floorArbitrary,
      parameterArbitrary,
      (sectors, floorDeg, parameter) => {
        expect(calculateBlockedPct(transformSectors(sectors, parameter), floorDeg)).toBe(
          calculateBlockedPct(sectors, floorDeg),
        );
      },
    ),
  );
}

test.each([
  ['an open sky', [], 10, 0],
  ['a sector across north', [buildSector(350, 20, 30)], 10, 2.7],
  ['the whole dome', [buildSector(0, 360, 90)], 0, 100],
  ['a sector below the minimum elevation', [buildSector(0, 180, 8)], 10, 0],
  ['a sector that starts at 360', [buildSector(360, 90, 30)], 0, 12.5],
  ['a tie, rounded up', [buildSector(0, 9, 30)], 0, 1.3],
])('blockedPct of %s', (_name, sectors, minElevationDeg, expected) => {
  expect(calculateBlockedPct(sectors, minElevationDeg)).toBe(expected);
});

test('blockedPct equals the solid angle summed degree by degree', () => {
  const getSine = (angleDeg) => Math.sin((angleDeg * Math.PI) / 180);
  fc.assert(
    fc.property(fc.array(createSectorArbitrary()), floorArbitrary, (sectors, floorDeg) => {
      const expected = sumBy(
        range(0.5, 360),
        (azimuthDeg) =>
          Math.max(getSine(getTopAtAzimuth(sectors, azimuthDeg)) - getSine(floorDeg), 0) / 3.6,
      );
      expect(Math.abs(calculateBlockedPct(sectors, floorDeg) - expected)).toBeLessThan(0.0501);
    }),
  );
});

test('blockedPct ignores sectors that lie inside others', () => {
  expectInvariant((sectors) => [
    ...sectors,
    ...sectors.map((sector) => ({ ...sector, azEndDeg: getRangeCenterDeg(sector) })),
    ...sectors.map((sector) => ({ ...sector, elMaxDeg: sector.elMaxDeg / 2 })),
  ]);
});

test('blockedPct ignores the order of the sectors', () => {
  expectInvariant(
    (sectors, index) => [...sectors.slice(index).reverse(), ...sectors.slice(0, index)],
    fc.nat(8),
  );
});

test('blockedPct is unchanged when sectors are split', () => {
  expectInvariant((sectors) =>
    sectors.flatMap((sector) => [
      { ...sector, azEndDeg: getRangeCenterDeg(sector) },
      { ...sector, azStartDeg: getRangeCenterDeg(sector) },
    ]),
  );
});

test('blockedPct is unchanged by a rotation', () => {
  expectInvariant(
    (sectors, angleDeg) => sectors.map((sector) => rotateRange(sector, angleDeg)),
    fc.integer({ min: -720_000, max: 720_000 }).map((thousandths) => thousandths / 1000),
  );
});
