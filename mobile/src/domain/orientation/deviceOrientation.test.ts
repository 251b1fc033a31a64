import fc from 'fast-check';
import { createRotationSample } from '../../../../dev/sky/rotationSamples';
import { getSignedAngleDifference, RADIANS_PER_DEGREE } from '../angles';
import {
  getDeviceAxes,
  getPhoneLevel,
  getSkyDirection,
  smoothDeviceAxes,
} from './deviceOrientation';

function getAxesFromDegrees(convention, anglesDeg) {
  const [alpha, beta, gamma] = anglesDeg.map((angleDeg) => angleDeg * RADIANS_PER_DEGREE);
  return getDeviceAxes({ alpha, beta, gamma }, convention);
}

function expectCameraAim(axes, azimuthDeg, elevationDeg) {
  const aim = getSkyDirection(axes.rearCamera);
  expect(getSignedAngleDifference(aim.azimuthDeg, azimuthDeg)).toBeCloseTo(0);
  expect(aim.elevationDeg).toBeCloseTo(elevationDeg);
}

test.each([
  ['android', [0, 60, 0], 0, -30],
  ['android', [180, 60, -180], 0, 30],
  ['android', [90, 60, -180], 90, 30],
  ['android', [-45, 30, -180], 225, 60],
  ['android', [0, 0, -120], 90, 30],
  ['ios', [-90, 60, 0], 0, -30],
  ['ios', [90, 60, -180], 0, 30],
  ['ios', [0, 60, -180], 90, 30],
  ['ios', [-135, 30, -180], 225, 60],
  ['ios', [-90, 0, -120], 90, 30],
])(
  '%s rotation %j aims at azimuth %d and elevation %d',
  (convention, anglesDeg, azimuthDeg, elevationDeg) => {
    expectCameraAim(getAxesFromDegrees(convention, anglesDeg), azimuthDeg, elevationDeg);
  },
);

test('recovers any aim, upright or sideways, in both conventions', () => {
  fc.assert(
    fc.property(
      fc.record({ azimuthDeg: fc.nat(359), elevationDeg: fc.integer({ min: 1, max: 89 }) }),
      fc.constantFrom('upright', 'sideways'),
      fc.constantFrom('android', 'ios'),
      (aim, posture, convention) => {
        const axes = getDeviceAxes(createRotationSample(aim, posture, convention), convention);
        expectCameraAim(axes, aim.azimuthDeg, aim.elevationDeg);
      },
    ),
  );
});

test.each([[[NaN, 0, 0]], [[0, 0, Infinity]], [[0, 89.95, 0]], [[0, -90, 0]]])(
  'drops the sample %j',
  (anglesDeg) => {
    expect(getAxesFromDegrees('android', anglesDeg)).toBeNull();
  },
);

test('smoothing across north stays near north', () => {
  const west = getAxesFromDegrees('android', [182, 60, -180]);
  const east = getAxesFromDegrees('android', [178, 60, -180]);
  const { azimuthDeg } = getSkyDirection(smoothDeviceAxes(west, east, 100).rearCamera);
  expect(Math.abs(getSignedAngleDifference(0, azimuthDeg))).toBeLessThan(1);
});

test('reads pitch, roll and heading from a phone that lies flat', () => {
  expect(getPhoneLevel(getAxesFromDegrees('android', [-90, 3, 2]))).toEqual({
    pitchDeg: expect.closeTo(3),
    rollDeg: expect.closeTo(2),
    magneticHeadingDeg: expect.closeTo(90),
  });
});
