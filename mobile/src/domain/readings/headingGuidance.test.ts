import { getPhoneMeasurement } from './alignmentMeasurement';
import { getHeadingAppearance } from './headingGuidance';

test.each([
  [350, 10, 'Turn right 20°'],
  [10, 350, 'Turn left 20°'],
  [359, 2, 'On target'],
])('from heading %d to target %d: %s', (headingDeg, targetDeg, expected) => {
  expect(getHeadingAppearance(headingDeg, targetDeg).label).toBe(expected);
});

test.each([
  [null, { headingDeg: 5, northReference: 'magnetic' }],
  [-14, { headingDeg: 351, northReference: 'true' }],
])('with declination %s the phone heading is %j', (declinationDeg, expected) => {
  const phoneLevel = { pitchDeg: 0, rollDeg: 0, magneticHeadingDeg: 5 };

  expect(getPhoneMeasurement(phoneLevel, declinationDeg).heading).toMatchObject(expected);
});
