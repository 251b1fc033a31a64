import { getReducedSize } from './photoSize';

test.each([
  [4032, 3024, { width: 1600, height: 1200 }],
  [1200, 1800, { width: 1067, height: 1600 }],
  [20_000, 2, { width: 1600, height: 1 }],
  [1600, 1600, null],
  [320, 240, null],
])('%i by %i px is reduced to %j', (width, height, expectedSize) => {
  expect(getReducedSize({ width, height })).toEqual(expectedSize);
});
