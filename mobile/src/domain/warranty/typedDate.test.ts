import { format } from 'date-fns/format';
import fc from 'fast-check';
import { formatCalendarDate, parseTypedDate, toCalendarDate } from './typedDate';

const NOW_MS = new Date(2027, 0, 8, 12).getTime();

const dateArbitrary = fc.date({
  min: new Date(2015, 0, 1),
  max: new Date(2060, 0, 1),
  noInvalidDate: true,
});

test.each([
  '2026-09-23',
  '2026/9/23',
  '20260923',
  '2026年9月23日',
  '23/09/2026',
  '9/23/2026',
  '23.9.26',
  '23092026',
  '23 Sep 2026',
  '23-SEP-26',
  '23sept2026',
  ' September 23rd, 2026 ',
  'Wednesday the 23rd of September 2026',
])('reads "%s"', (text) => {
  expect(parseTypedDate(text, NOW_MS)).toEqual(['2026-09-23']);
});

test('reads today and yesterday', () => {
  expect(parseTypedDate('Today', NOW_MS)).toEqual(['2027-01-08']);
  expect(parseTypedDate('yesterday', NOW_MS)).toEqual(['2027-01-07']);
});

test('returns both readings of an ambiguous date', () => {
  expect(parseTypedDate('03/04/2026', NOW_MS)).toEqual(['2026-04-03', '2026-03-04']);
});

test('an equal day and month are not ambiguous', () => {
  expect(parseTypedDate('4/4/2026', NOW_MS)).toEqual(['2026-04-04']);
});

test.each([
  '',
  'soon',
  '23 Sep',
  'Sep 2026',
  '2026',
  '30 Feb 2026',
  '13/13/2026',
  '23 J 2026',
  '23 Sep 202',
  '23 Sep 1926',
  '2026111',
  '230926',
])('rejects "%s"', (text) => {
  expect(parseTypedDate(text, NOW_MS)).toEqual([]);
});

test('a date is always among the readings of its own spelling', () => {
  const formats = fc.constantFrom(
    'd/M/yyyy',
    'MM-dd-yy',
    'ddMMyyyy',
    'yyyyMMdd',
    'PPPP',
    'do MMM yy',
  );
  fc.assert(
    fc.property(dateArbitrary, formats, (date, dateFormat) => {
      expect(parseTypedDate(format(date, dateFormat), NOW_MS)).toContain(toCalendarDate(date));
    }),
  );
});

test('the app’s own spelling reads back as exactly that date', () => {
  fc.assert(
    fc.property(dateArbitrary.map(toCalendarDate), (calendarDate) => {
      expect(parseTypedDate(formatCalendarDate(calendarDate), NOW_MS)).toEqual([calendarDate]);
    }),
  );
});
