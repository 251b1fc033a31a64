import { createDateParser } from './dateParser';

/** A terminal counts from 1970 or 1980 until it has a position fix. */
export const MIN_LOG_TIME_MS = Date.UTC(2000, 0);
const MAX_LOG_TIME_MS = Date.UTC(2100, 0);
const MAX_TIME_LENGTH = 60;

/** Captures all before the seconds, then the date, hours, minutes, seconds and suffix. */
const DATE_TIME_PATTERN =
  /^((.{6,}?)[T_,\s]+([01]?\d|2[0-3]):?([0-5]\d):?)((?:[0-5]\d|60)(?:[.,]\d+)?)?(\s*[^\d:.,\s].*)?$/i;
const SUFFIX_PATTERN = /^\s*([AP]M)?\s*(?:Z|UTC|GMT)?(?:([-+−])(0?\d|1[0-4])(?::?([0-5]\d))?)?$/;

/** Exponent notation counts only with ten digits or more: spreadsheets round it to six. */
const UNIX_TIME_PATTERN = /^(\d+([.,]\d+)?|\d[.,]\d{9,}e\+?\d+)$/i;
const GROUPED_DIGITS_PATTERN = /^\d([,.'\s])\d{3}(\1\d{3}){2,3}/;

/** The time since midnight UTC, or NaN for a suffix that is no known zone. */
function parseClockTimeMs(hours: number, minutes: number, suffix: string): number {
  const match = SUFFIX_PATTERN.exec(suffix.toUpperCase());
  if (!match) {
    return NaN;
  }
  const [, meridiem, sign = '+', zoneHours = 0, zoneMinutes = 0] = match;
  const offsetMinutes = (sign === '+' ? 1 : -1) * (Number(zoneHours) * 60 + Number(zoneMinutes));
  const hourOfDay = meridiem ? (hours % 12) + (meridiem === 'PM' ? 12 : 0) : hours;
  return (hourOfDay * 60 + minutes - offsetMinutes) * 60_000;
}

function parseUnixTime(text: string): number {
  const digits = text.replace(GROUPED_DIGITS_PATTERN, (groups) => groups.replace(/\D/g, ''));
  const value = UNIX_TIME_PATTERN.test(digits) ? Number(digits.replace(',', '.')) : NaN;
  const timeMs = value < MIN_LOG_TIME_MS ? value * 1000 : value;
  return timeMs >= MIN_LOG_TIME_MS ? timeMs : NaN;
}

/** Returns a parser for the times of one file, which gives epoch milliseconds or NaN. */
export function createTimeParser(): (cell: string, lineNumber: number) => number {
  const parseDate = createDateParser();
  // Consecutive rows nearly always share their date, and most differ only in their seconds.
  let lastDate = { text: '', midnightMs: NaN };
  let lastMinute = { textLength: NaN, prefix: '', suffix: '', startMs: NaN };

  function parseWithinLastMinute(text: string): number {
    const { textLength, prefix, suffix, startMs } = lastMinute;
    if (text.length !== textLength || !text.startsWith(prefix) || !text.endsWith(suffix)) {
      return NaN;
    }
    const seconds = Number(text.slice(prefix.length, textLength - suffix.length));
    return seconds > 0 && seconds < 60 ? startMs + seconds * 1000 : NaN;
  }

  function parseDateTime(text: string, lineNumber: number): number {
    const match = DATE_TIME_PATTERN.exec(text);
    if (!match) {
      return NaN;
    }
    const [, prefix = '', dateText = '', hours, minutes, seconds = '', suffix = ''] = match;
    if (dateText !== lastDate.text) {
      lastDate = { text: dateText, midnightMs: parseDate(dateText, lineNumber) };
    }
    const startMs = lastDate.midnightMs + parseClockTimeMs(Number(hours), Number(minutes), suffix);
    lastMinute = { textLength: text.length, prefix, suffix, startMs };
    return startMs + Number(seconds.replace(',', '.')) * 1000;
  }

  return (cell, lineNumber) => {
    const text = cell.trim();
    if (text.length > MAX_TIME_LENGTH) {
      return NaN;
    }
    const timeMs =
      parseWithinLastMinute(text) || parseUnixTime(text) || parseDateTime(text, lineNumber);
    return timeMs < MAX_LOG_TIME_MS ? Math.round(timeMs) : NaN;
  };
}
