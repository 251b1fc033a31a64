import { getObservedMs } from './observedTime';

test.each([
  ['consecutive polls', 10_000, 11_000, 1000],
  ['a slow response', 10_000, 14_000, 4000],
  ['the first reading after a restart', null, 11_000, 0],
  ['a lost link', 10_000, 600_000, 0],
  ['a clock set back', 10_000, 2000, 0],
])('%s', (_, previousReadingAt, readingAt, expectedMs) => {
  expect(getObservedMs(previousReadingAt, readingAt)).toBe(expectedMs);
});
