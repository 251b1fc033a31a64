import { buildSector } from '../../../../test/support/skyFixtures';
import { drawSectorNumbers } from './sectorNumbers';
import { NORTH_UP_PROJECTION } from './skyChart';

test('the badges of narrow neighbouring sectors do not overlap', () => {
  const sectors = [buildSector(185, 186, 30), buildSector(186, 190, 48)];
  const [first, second] = drawSectorNumbers(NORTH_UP_PROJECTION, sectors).filter(
    ({ kind }) => kind === 'circle',
  );
  expect(Math.hypot(first.cx - second.cx, first.cy - second.cy)).toBeGreaterThan(
    first.r + second.r,
  );
});
