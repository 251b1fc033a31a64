import { sectorSchema } from '@boresight/shared/sector';
import fc from 'fast-check';
import { buildBlockageConfig, buildSector } from '../../../../test/support/skyFixtures';
import { containsAzimuth } from '../sky/azimuthRanges';
import { listManualZones } from './manualZones';

function listZonesFor(sector, overrides) {
  const frame = { northReference: 'true', headingDeg: 90, headingSource: 'keyboard' };
  return listManualZones(buildBlockageConfig({ sectors: [sector], ...frame, ...overrides }));
}

test('gives whole degrees against true north and against the heading', () => {
  expect(listZonesFor(buildSector(350.6, 19.2, 29.1))).toEqual([
    {
      fromTrueNorth: { azStartDeg: 350, azEndDeg: 20, elMaxDeg: 30 },
      fromHeading: { azStartDeg: 260, azEndDeg: 290, elMaxDeg: 30 },
    },
  ]);
});

test.each([{ northReference: 'magnetic' }, { headingSource: null }])(
  'gives nothing with %j',
  (overrides) => {
    expect(listZonesFor(buildSector(350, 20, 30), overrides)).toEqual([]);
  },
);

test('a rounded zone is valid and contains its sector', () => {
  const widthsInTenths = fc.oneof(
    fc.integer({ min: 1, max: 3599 }),
    fc.integer({ min: 3580, max: 3599 }),
  );
  fc.assert(
    fc.property(fc.nat(3599), widthsInTenths, (start, width) => {
      const [{ fromTrueNorth }] = listZonesFor(
        buildSector(start / 10, ((start + width) % 3600) / 10, 30),
      );
      expect(sectorSchema.safeParse(fromTrueNorth).success).toBe(true);
      for (const offset of [0.5, width / 2, width - 0.5]) {
        expect(containsAzimuth(fromTrueNorth, (start + offset) / 10)).toBe(true);
      }
    }),
  );
});
