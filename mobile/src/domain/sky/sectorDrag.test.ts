import { sectorSchema } from '@boresight/shared/sector';
import fc from 'fast-check';
import { buildSector, createSectorArbitrary } from '../../../../test/support/skyFixtures';
import {
  dragHandle,
  findTappedSector,
  getHandleDirection,
  listSectorHandles,
  shiftHandle,
} from './sectorDrag';

const WALL = buildSector(350, 20, 30);

test('any drag leaves a valid sector', () => {
  const pointerArbitrary = fc.record({
    azimuthDeg: fc.nat(359),
    elevationDeg: fc.integer({ min: -60, max: 90 }),
  });
  fc.assert(
    fc.property(createSectorArbitrary(10), pointerArbitrary, (sector, pointer) => {
      for (const handle of listSectorHandles(sector)) {
        expect(sectorSchema.safeParse(dragHandle(sector, handle, pointer)).error).toBeUndefined();
      }
    }),
  );
});

test('a handle that is held still changes nothing', () => {
  fc.assert(
    fc.property(createSectorArbitrary(), (sector) => {
      for (const handle of listSectorHandles(sector)) {
        expect(dragHandle(sector, handle, getHandleDirection(sector, handle))).toEqual(sector);
      }
    }),
  );
});

test('an edge moves across north', () => {
  expect(shiftHandle(WALL, 'azStartDeg', 15).azStartDeg).toBe(5);
});

test('an edge stops short of the other edge', () => {
  expect(shiftHandle(WALL, 'azStartDeg', 80).azStartDeg).toBe(19);
  expect(shiftHandle(WALL, 'azEndDeg', -80).azEndDeg).toBe(351);
});

test('a top that is dragged past the zenith stays at 90°', () => {
  expect(dragHandle(WALL, 'elMaxDeg', { azimuthDeg: 185, elevationDeg: 50 }).elMaxDeg).toBe(90);
});

test('a tap on nested sectors selects the narrowest', () => {
  expect(
    findTappedSector([buildSector(0, 360, 40), WALL], { azimuthDeg: 5, elevationDeg: 20 }),
  ).toBe(WALL);
});

test('a tap on open sky selects nothing', () => {
  expect(findTappedSector([WALL], { azimuthDeg: 180, elevationDeg: 20 })).toBeUndefined();
});
