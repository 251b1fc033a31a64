import { millisecondsInDay } from 'date-fns/constants';
import { getEphemerisWarnings } from './ephemerisWarnings';

const SUMMARY = { format: 'ltef', satelliteCount: 580, issuedAt: Date.UTC(2026, 6, 13) };
const EXPIRES_AT = SUMMARY.issuedAt + 30 * millisecondsInDay;

test('a full file of exactly 30 days needs no confirmation', () => {
  expect(getEphemerisWarnings(SUMMARY, EXPIRES_AT)).toEqual([]);
});

test.each([
  ['over 30 days old', SUMMARY, EXPIRES_AT + 1],
  ['in the future', SUMMARY, SUMMARY.issuedAt - 2 * millisecondsInDay],
  ['only 5 satellites', { ...SUMMARY, satelliteCount: 5 }, SUMMARY.issuedAt],
])('warns: %s', (expectedText, summary, nowMs) => {
  expect(getEphemerisWarnings(summary, nowMs)).toEqual([expect.stringContaining(expectedText)]);
});

test('leaves an unknown format to the terminal', () => {
  expect(getEphemerisWarnings({ format: 'unknown' }, 0)).toEqual([]);
});
