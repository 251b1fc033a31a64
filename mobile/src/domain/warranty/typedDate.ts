import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { parseISO } from 'date-fns/parseISO';
import { subDays } from 'date-fns/subDays';
import { uniq } from 'es-toolkit';
import { formatDate } from '../format/dates';

// A calendar date is `YYYY-MM-DD`. It has no time, so no time zone can move it.

const DATE_FORMATS = [
  'yyyy M d',
  'd M yyyy',
  'M d yyyy',
  'yyyy MMMM d',
  'd MMMM yyyy',
  'MMMM d yyyy',
  'yyyyMMdd',
  'ddMMyyyy',
  'MMddyyyy',
];
const DAYS_AGO_BY_WORD = new Map([
  ['today', 0],
  ['yesterday', 1],
]);
const STOP_WORD_PATTERN = /^(st|nd|rd|th|of|the|(mon|tue|wed|thu|fri|sat|sun)[a-z]*)$/;
// date-fns would guess at a one-letter month, and at the fields of 5 to 7 undivided digits.
const AMBIGUOUS_TOKEN_PATTERN = /\b([a-z]|\d{5,7})\b/;

/** The day of `time` in the phone's time zone. */
export function toCalendarDate(time: number | Date): string {
  return format(time, 'yyyy-MM-dd');
}

export function formatCalendarDate(calendarDate: string): string {
  return formatDate(parseISO(calendarDate).getTime());
}

export function formatLongCalendarDate(calendarDate: string): string {
  return format(parseISO(calendarDate), 'EEEE d MMMM yyyy');
}

/** Reduces any spelling to numbers and a month name, separated by single spaces. */
function normalizeDateText(text: string): string {
  const tokens = text.toLowerCase().match(/\d+|[a-z]+/g) ?? [];
  const dateText = tokens
    .filter((token) => !STOP_WORD_PATTERN.test(token))
    .map((token) => (token === 'sept' ? 'sep' : token))
    .join(' ');
  const hasFullYear = /\d{4}/.test(dateText);
  return hasFullYear ? dateText : dateText.replace(/ (\d\d)$/, ' 20$1');
}

/** Every calendar date of this century that `text` can mean: none, one, or two when ambiguous. */
export function parseTypedDate(text: string, nowMs: number): string[] {
  const dateText = normalizeDateText(text);
  const daysAgo = DAYS_AGO_BY_WORD.get(dateText);
  if (daysAgo !== undefined) {
    return [toCalendarDate(subDays(nowMs, daysAgo))];
  }
  if (AMBIGUOUS_TOKEN_PATTERN.test(dateText)) {
    return [];
  }
  const dates = DATE_FORMATS.map((dateFormat) => parse(dateText, dateFormat, nowMs));
  const isInCentury = (date: Date): boolean =>
    date.getFullYear() >= 2000 && date.getFullYear() < 2100;
  return uniq(dates.filter(isInCentury).map(toCalendarDate));
}
