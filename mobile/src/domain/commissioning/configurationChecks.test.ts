import { buildSector } from '../../../../test/support/skyFixtures';
import { areZonesEqual } from './configurationChecks';

const EAST = buildSector(80, 100, 45);
const SENT = { sectors: [buildSector(350.1, 360, 30), EAST], transmissionProhibited: true };

test.each([
  ['another order', { sectors: [...SENT.sectors].reverse() }, true],
  [
    'float rounding, and 0 for 360',
    { sectors: [buildSector(Math.fround(350.1), 0, 30), EAST] },
    true,
  ],
  ['another flag', { transmissionProhibited: false }, false],
  ['a missing sector', { sectors: [EAST] }, false],
  ['an extra sector', { sectors: [...SENT.sectors, buildSector(1, 2, 30)] }, false],
  ['a lower top', { sectors: [buildSector(350.1, 360, 29.9), EAST] }, false],
  ['swapped ends', { sectors: [SENT.sectors[0], buildSector(100, 80, 45)] }, false],
])('zones that read back with %s', (_, changes, isEqual) => {
  expect(areZonesEqual(SENT, { ...SENT, ...changes })).toBe(isEqual);
});
