import { createDateParser } from './dateParser';

/** A terminal counts from 1970 or 1980 until it has a position fix. */
export const MIN_LOG_TIME_MS = Date.UTC(2000, 0);
const MAX_LOG_TIME_MS = Date.UTC(2100, 0);
const MAX_TIME_LENGTH = 60;

/** Captures the date, hours, minutes, seconds, fraction and suffix. */
const DATE_TIME_PATTERN =
  /^(.{6,}?)[T_,\s]+([01]?\d|2[0-3]):?([0-5]\d)(?::?([0-5]\d|60)(?:[.,](\d+))?)?(\s*[^\d:.,\s].*)?$/i;
const SUFFIX_PATTERN = /^\s*([AP]M)?\s*(?:Z|UTC|GMT)?(?:([-+−])(0?\d|1[0-4])(?::?([0-5]\d))?)?$/i;

/** Exponent notation counts only with ten digits or more: spreadsheets round it to six. */
const UNIX_TIME_PATTERN = /^(\d+([.,]\d+)?|\d[.,]\d{9,}e\+?\d+)$/i;
const GROUPED_DIGITS_PATTERN = /^\d([,.'\s])\d{3}(\1\d{3}){2,3}/;

interface TimeSuffix {
  meridiem: string | undefined;
  /** NaN for a suffix that is no known zone. */
  offsetMs: number;
}

function parseSuffix(text: string): TimeSuffix {
  const [match, meridiem, sign = '+', hours = 0, minutes = 0] = SUFFIX_PATTERN.exec(text) ?? [];
  const offsetMs = (sign === '+' ? 1 : -1) * (Number(hours) * 60 + Number(minutes)) * 60_000;
  return { meridiem: meridiem?.toUpperCase(), offsetMs: match === undefined ? NaN : offsetMs };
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
  // Consecutive rows nearly always share their date and their zone.
  let date = { text: '', midnightMs: NaN };
  let suffix = { text: '', ...parseSuffix('') };

  function parseDateTime(match: RegExpExecArray, lineNumber: number): number {
    const { 1: dateText = '', 2: hours, 3: minutes, 4: seconds = 0, 5: fraction = '' } = match;
    const suffixText = match[6] ?? '';
    if (dateText !== date.text) {
      date = { text: dateText, midnightMs: parseDate(dateText, lineNumber) };
    }
    if (suffixText !== suffix.text) {
      suffix = { text: suffixText, ...parseSuffix(suffixText) };
    }
    const { meridiem, offsetMs } = suffix;
    const hour = meridiem ? (Number(hours) % 12) + (meridiem === 'PM' ? 12 : 0) : Number(hours);
    const secondOfDay = hour * 3600 + Number(minutes) * 60 + Number(seconds);
    const fractionS = Number(fraction) / 10 ** fraction.length;
    return date.midnightMs + (secondOfDay + fractionS) * 1000 - offsetMs;
  }

  return (cell, lineNumber) => {
    const text = cell.trim();
    if (text.length > MAX_TIME_LENGTH) {
      return NaN;
    }
    const match = DATE_TIME_PATTERN.exec(text);
    const timeMs = (match && parseDateTime(match, lineNumber)) ?? NaN;
    const roundedMs = Math.round(Number.isNaN(timeMs) ? parseUnixTime(text) : timeMs);
    return roundedMs < MAX_LOG_TIME_MS ? roundedMs : NaN;
  };
}
