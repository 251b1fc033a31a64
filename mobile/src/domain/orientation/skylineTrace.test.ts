import fc from 'fast-check';
import {
  EMPTY_SKYLINE,
  extendTrace,
  getSweepResult,
  mergeStrokes,
  traceObstruction,
} from './skylineTrace';

const createAim = (azimuthDeg, elevationDeg) => ({ azimuthDeg, elevationDeg });

function getSweptEntries(skyline) {
  return Object.fromEntries(
    [...skyline.entries()].filter(([, elevationDeg]) => elevationDeg !== null),
  );
}

test('a trace across north fills only the degrees that it passed', () => {
  const skyline = extendTrace(EMPTY_SKYLINE, createAim(358.5, 20), createAim(1.5, 20));
  expect(getSweptEntries(skyline)).toEqual({ 358: 20, 359: 20, 0: 20, 1: 20 });
});

test('a trace is the same in both directions', () => {
  fc.assert(
    fc.property(
      fc.nat(359),
      fc.nat(30),
      fc.nat(90),
      fc.nat(90),
      (azimuthDeg, widthDeg, startDeg, endDeg) => {
        const start = createAim(azimuthDeg, startDeg);
        const end = createAim((azimuthDeg + widthDeg) % 360, endDeg);
        expect(extendTrace(EMPTY_SKYLINE, start, end)).toEqual(
          extendTrace(EMPTY_SKYLINE, end, start),
        );
      },
    ),
  );
});

test('a compass jump leaves the skipped sky unchecked', () => {
  const skyline = extendTrace(EMPTY_SKYLINE, createAim(10, 5), createAim(100, 5));
  expect(getSweptEntries(skyline)).toEqual({ 100: 5 });
});

test('an aim below the horizon counts as the horizon', () => {
  expect(extendTrace(EMPTY_SKYLINE, createAim(10, -8), createAim(10, -8))[10]).toBe(0);
});

test.each([
  [359, 1],
  [1, 359],
])('edges marked at %d and %d enclose the same obstruction', (firstDeg, secondDeg) => {
  const skyline = traceObstruction(
    createAim(firstDeg, 10),
    createAim(0, 40),
    createAim(secondDeg, 10),
  );
  expect(getSweptEntries(skyline)).toEqual({ 359: 40, 0: 40, 1: 40 });
});

test.each([
  ['a wide wall marked from right to left', [150, 100, 50], 101],
  ['a courtyard', [30, 180, 330], 301],
])('%s lies on the side of its top', (_name, azimuthsDeg, expectedWidthDeg) => {
  const skyline = traceObstruction(...azimuthsDeg.map((azimuthDeg) => createAim(azimuthDeg, 40)));
  expect(skyline[azimuthsDeg[1]]).toBe(40);
  expect(Object.keys(getSweptEntries(skyline))).toHaveLength(expectedWidthDeg);
});

test('overlapping strokes keep the higher elevation', () => {
  const high = extendTrace(EMPTY_SKYLINE, createAim(1, 50), createAim(1, 50));
  const low = extendTrace(EMPTY_SKYLINE, createAim(0, 5), createAim(2, 5));
  expect(getSweptEntries(mergeStrokes([high, low]))).toEqual({ 0: 5, 1: 50, 2: 5 });
});

test('a sighted bearing rotates the sweep to true north', () => {
  const strokes = [extendTrace(EMPTY_SKYLINE, createAim(5, 30), createAim(5, 30))];
  const { skyline, northReference } = getSweepResult({ strokes, sightedOffsetDeg: -12.2 });
  expect([getSweptEntries(skyline), northReference]).toEqual([{ 353: 30 }, 'true']);
});
