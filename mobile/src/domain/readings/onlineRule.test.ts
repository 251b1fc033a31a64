import { buildReading, buildStatus } from '../../../../test/support/readingFixtures';
import { createReading, getOfflineReason, isServiceUnobserved } from './onlineRule';

test.each([
  ['flatSingle', 0, true],
  ['flatSingle', -0.01, false],
  ['flatDual', -0.01, false],
  ['flatSingle', null, false],
  ['parabolic', -5, true],
  [null, -5, true],
])('a registered %s antenna at SINR %s has online = %s', (antennaType, sinrDb, expected) => {
  expect(createReading(buildStatus({ sinrDb }), antennaType, 0).online).toBe(expected);
});

test.each([10, 30, 60, 300])('a reading is stale at exactly 3 intervals of %i s', (intervalSec) => {
  const reading = buildReading({ at: 0 });

  expect(getOfflineReason(reading, 3000 * intervalSec - 1, intervalSec)).toBeNull();
  expect(getOfflineReason(reading, 3000 * intervalSec, intervalSec)).toBe('readingStale');
});

test('setting the clock back does not keep a reading fresh', () => {
  expect(getOfflineReason(buildReading({ at: 3_600_000 }), 0, 10)).toBe('readingStale');
});

test.each([
  ['antennaFault', { antennaHealthy: false, positionFix: 'none' }],
  ['noPositionFix', { positionFix: '2d', ephemerisLoaded: false }],
  ['noEphemeris', { ephemerisLoaded: false, sinrDb: null, targetSatId: null }],
  ['blocked', { blockageDetected: true }],
  ['noSatellite', { sinrDb: null, targetSatId: null }],
  ['notRegistered', {}],
])('an unregistered terminal is diagnosed by its earliest failure: %s', (expected, status) => {
  expect(buildReading({ ...status, serviceRegistered: false }).offlineReason).toBe(expected);
});

test('an unreported service state is unobserved, even at a low SINR', () => {
  const { offlineReason } = buildReading({ serviceRegistered: null, sinrDb: -4 });

  expect(offlineReason).toBe('serviceNotReported');
  expect(isServiceUnobserved(offlineReason)).toBe(true);
});

test('a sensor error code becomes an unreported value', () => {
  const reading = createReading(buildStatus({ temperatureC: -9999, elevationDeg: 90 }), null, 0);

  expect(reading).toMatchObject({ temperatureC: null, elevationDeg: 90 });
});
