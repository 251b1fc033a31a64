import fc from 'fast-check';
import { createTimeParser } from './timeParser';

const parseTime = (text: string) => createTimeParser()(text, 2);

test.each([
  '2025-03-14T13:05:00Z',
  '2025-03-14T13:05:00',
  '2025-03-14 13:05',
  '2025-03-14 13:05:00,000 UTC',
  '2025-03-14T18:35:00+05:30',
  '2025-03-14T09:05:00-0400',
  '20250314T130500Z',
  '2025/03/14 13:05:00',
  '14.03.2025 13:05',
  '14/03/2025, 13:05:00',
  '3/14/2025 1:05:00 PM',
  '14-Mar-25 13:05',
  'Mar 14, 2025 1:05 pm',
  'Fri, 14 Mar 2025 13:05:00 GMT',
  '1741957500',
  '1741957500000',
  '1741957500,0',
  '1,741,957,500',
  '1.741957500E+09',
])('reads %j', (text) => {
  expect(parseTime(text)).toBe(Date.UTC(2025, 2, 14, 13, 5));
});

test('reads 12 AM as midnight', () => {
  expect(parseTime('2025-03-14 12:05 AM')).toBe(Date.UTC(2025, 2, 14, 0, 5));
});

test('reads any ISO time to the millisecond', () => {
  const time = fc.integer({ min: Date.UTC(2000, 0), max: Date.UTC(2099, 0) });
  fc.assert(fc.property(time, (timeMs) => parseTime(new Date(timeMs).toISOString()) === timeMs));
});

test('a time in the previous row’s minute keeps its own seconds and zone', () => {
  const parseFileTime = createTimeParser();
  const texts = ['01.500+01:00', '02.750+01:00', '02.750+02:00'].map(
    (end) => `2025-03-14T13:05:${end}`,
  );
  expect(texts.map(parseFileTime)).toEqual(texts.map(Date.parse));
});

test.each([
  '2025-02-30T13:05:00Z',
  '2025-03-14T25:05:00Z',
  '2025-03-14 13:05 CET',
  '2025-03-14',
  '13:05:00',
  '1.74196E+12',
  '45730.545',
  '12',
])('does not guess at %j', (text) => {
  expect(parseTime(text)).toBeNaN();
});

test('a date that could be read two ways names itself and its line', () => {
  expect(() => parseTime('01/03/2025 13:05')).toThrow(/“01\/03\/2025” on line 2.*two ways/);
});

test.each([
  ['28/02/2025', Date.UTC(2025, 2, 1)],
  ['12/31/2024', Date.UTC(2025, 0, 3)],
])('an earlier %s settles the order of 01/03/2025', (earlierDate, expected) => {
  const parseFileTime = createTimeParser();
  parseFileTime(`${earlierDate} 23:59`, 2);
  expect(parseFileTime('01/03/2025 00:00', 3)).toBe(expected);
});

test.each([
  ['03/03/2025', Date.UTC(2025, 2, 3)],
  ['01.03.2025', Date.UTC(2025, 2, 1)],
])('%s is not ambiguous', (date, expected) => {
  expect(parseTime(`${date} 00:00`)).toBe(expected);
});
