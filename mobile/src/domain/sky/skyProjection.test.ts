import fc from 'fast-check';
import { getSignedAngleDifference } from '../angles';
import { createSkyProjection } from './skyProjection';

const CENTER = { x: 100, y: 100 };

test.each([
  ['north on the horizon at the top', 0, [0, 0], { x: 100, y: 10 }],
  ['east on the right', 0, [90, 30], { x: 160, y: 100 }],
  ['the zenith at the centre', 0, [200, 90], CENTER],
  ['the heading at the top of a yaw view', 135, [135, 0], { x: 100, y: 10 }],
])('the projection puts %s', (_name, upAzimuthDeg, direction, expected) => {
  expect(createSkyProjection(CENTER, 90, upAzimuthDeg).getPoint(...direction)).toEqual({
    x: expect.closeTo(expected.x),
    y: expect.closeTo(expected.y),
  });
});

test('getDirection inverts getPoint', () => {
  fc.assert(
    fc.property(fc.nat(359), fc.nat(89), fc.nat(359), (azimuthDeg, elevationDeg, upAzimuthDeg) => {
      const { getPoint, getDirection } = createSkyProjection(CENTER, 90, upAzimuthDeg);
      const direction = getDirection(getPoint(azimuthDeg, elevationDeg));
      expect(getSignedAngleDifference(direction.azimuthDeg, azimuthDeg)).toBeCloseTo(0);
      expect(direction.elevationDeg).toBeCloseTo(elevationDeg);
    }),
  );
});
