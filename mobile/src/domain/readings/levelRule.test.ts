import fc from 'fast-check';
import { drawBubbleLevel } from '../gauges/bubbleLevel';
import { LARGE_DIAL } from '../gauges/dial';
import { describeLevelCorrections, listLevelCorrections } from './levelGuidance';
import { DEFAULT_LEVEL_TARGET, evaluateLevel, getAttitude } from './levelRule';

const LEVEL = { pitchDeg: 0, rollDeg: 0 };
const UNREPORTED = { pitchDeg: null, rollDeg: null };

test.each([
  ['withinTolerance', [{ pitchDeg: 2, rollDeg: 0 }]],
  ['outOfTolerance', [{ pitchDeg: 2.01, rollDeg: 0 }]],
  ['outOfTolerance', [{ pitchDeg: 1.5, rollDeg: 1.5 }]],
  ['outOfTolerance', [LEVEL, { pitchDeg: 0, rollDeg: -3 }]],
  ['outOfTolerance', [UNREPORTED, { pitchDeg: 5, rollDeg: 0 }]],
  ['notReported', [LEVEL, UNREPORTED]],
  ['notReported', []],
])('evaluates to %s for %j', (expected, antennas) => {
  expect(evaluateLevel(antennas, DEFAULT_LEVEL_TARGET)).toBe(expected);
});

test.each([
  [5, 0, 'Raise the back 5.0°'],
  [-5, 0.4, 'Raise the front 5.0°'],
  [2, 5, 'Raise the right 5.0° and the back 2.0°'],
  [0, -5, 'Raise the left 5.0°'],
  [1, 1, null],
])('pitch %d and roll %d give: %s', (pitchDeg, rollDeg, expected) => {
  expect(describeLevelCorrections(getAttitude({ pitchDeg, rollDeg }), DEFAULT_LEVEL_TARGET)).toBe(
    expected,
  );
});

test('applying the corrections brings any antenna within tolerance', () => {
  const tenths = (min, max) =>
    fc.integer({ min: min * 10, max: max * 10 }).map((value) => value / 10);
  const angles = fc.record({ pitchDeg: tenths(-20, 20), rollDeg: tenths(-20, 20) });
  const targets = fc.record({ tiltDeg: tenths(0, 20), toleranceDeg: tenths(0.5, 5) });
  fc.assert(
    fc.property(angles, targets, ({ pitchDeg, rollDeg }, target) => {
      const raisedDeg = { front: 0, back: 0, left: 0, right: 0 };
      for (const correction of listLevelCorrections(getAttitude({ pitchDeg, rollDeg }), target)) {
        raisedDeg[correction.sideToRaise] = correction.angleDeg;
      }
      const corrected = {
        pitchDeg: pitchDeg + raisedDeg.front - raisedDeg.back,
        rollDeg: rollDeg + raisedDeg.left - raisedDeg.right,
      };
      expect(evaluateLevel([corrected], target)).toBe('withinTolerance');
    }),
  );
});

test('the bubble moves to the high side', () => {
  const frontAndLeftHigh = getAttitude({ pitchDeg: 4, rollDeg: 4 });

  const bubble = drawBubbleLevel(frontAndLeftHigh, DEFAULT_LEVEL_TARGET, LARGE_DIAL).shapes.at(-1);

  expect(bubble.cx).toBeLessThan(LARGE_DIAL.center.x);
  expect(bubble.cy).toBeLessThan(LARGE_DIAL.center.y);
});
