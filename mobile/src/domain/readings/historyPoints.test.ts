import { range, uniq } from 'es-toolkit';
import fc from 'fast-check';
import { buildReading } from '../../../../test/support/readingFixtures';
import {
  appendRecentPoint,
  calculateOnlinePct,
  MAX_RECENT_POINT_COUNT,
  toHistoryPoint,
} from './historyPoints';

function appendAll(timesMs) {
  return timesMs.reduce((points, at) => appendRecentPoint(points, { at }), []).map(({ at }) => at);
}

test('keeps only the newest points', () => {
  expect(appendAll(range(500))).toEqual(range(500 - MAX_RECENT_POINT_COUNT, 500));
});

test('stays in time order through any clock change', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(1000)), (timesMs) => {
      const keptTimesMs = appendAll(timesMs);
      expect(keptTimesMs).toEqual(uniq(keptTimesMs).sort((first, second) => first - second));
    }),
  );
});

test.each([
  [[true, null, null], 100],
  [[true, true, false], 66],
  [[null], null],
])('service states %j are online for %s percent', (states, expected) => {
  const points = states.map((serviceRegistered) =>
    toHistoryPoint(buildReading({ serviceRegistered })),
  );

  expect(calculateOnlinePct(points)).toBe(expected);
});
