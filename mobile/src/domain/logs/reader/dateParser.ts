import { uniqBy } from 'es-toolkit';
import { UserFacingError } from '../../errors';

type PartOrder = 'ymd' | 'dmy' | 'mdy';

const PART_ORDERS: readonly PartOrder[] = ['ymd', 'dmy', 'mdy'];
const MONTH_NAMES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const COMPACT_DATE_PATTERN = /^(\d{4})(\d\d)(\d\d)$/;
const WEEKDAY_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*,? /;
const DOTTED_DATE_PATTERN = /^\d+\.\d+\.\d+$/;
const SHORT_NAMED_DATE_PATTERN = /^\d\d\W[a-z]+\W\d\d$/i;

/** Midnight UTC of `parts` read in `order`, or NaN where that is no calendar date. */
function readParts(parts: readonly string[], order: PartOrder): number {
  const [year = '', month = '', day = ''] = [...'ymd'].map((unit) => parts[order.indexOf(unit)]);
  if (parts.length !== 3 || !/^(\d\d){1,2}$/.test(year)) {
    return NaN;
  }
  const monthIndex = /^\d/.test(month) ? Number(month) - 1 : MONTH_NAMES.indexOf(month.slice(0, 3));
  const date = new Date(Date.UTC(Number(year.padStart(4, '20')), monthIndex, Number(day)));
  const isCalendarDate = date.getUTCMonth() === monthIndex && date.getUTCDate() === Number(day);
  return isCalendarDate ? date.getTime() : NaN;
}

/**
 * Returns a parser for the dates of one file, which gives midnight UTC or NaN. An earlier date
 * such as 28/02/2025 settles how 01/03/2025 is read. With none, the parser throws.
 */
export function createDateParser(): (text: string, lineNumber: number) => number {
  const provenOrders = new Set<PartOrder>();
  return (text, lineNumber) => {
    const parts = text
      .toLowerCase()
      .replace(WEEKDAY_PATTERN, '')
      .replace(COMPACT_DATE_PATTERN, '$1-$2-$3')
      .split(/[-/.,\s]+/);
    const candidates = PART_ORDERS
      // No locale writes the month first with dots.
      .filter((order) => order !== 'mdy' || !DOTTED_DATE_PATTERN.test(text))
      // 14-Mar-25 is a spreadsheet's format, and it puts the day first.
      .filter((order) => order !== 'ymd' || !SHORT_NAMED_DATE_PATTERN.test(text))
      .map((order) => ({ order, dateMs: readParts(parts, order) }))
      .filter(({ dateMs }) => !Number.isNaN(dateMs));
    if (candidates.length === 1) {
      candidates.forEach(({ order }) => provenOrders.add(order));
    }
    const provenCandidates = candidates.filter(({ order }) => provenOrders.has(order));
    const dates = uniqBy(
      provenCandidates.length > 0 ? provenCandidates : candidates,
      ({ dateMs }) => dateMs,
    );
    if (dates.length > 1) {
      throw new UserFacingError(
        `The date “${text}” on line ${lineNumber} is ambiguous: it could be read two ways. Save the dates as year-month-day, such as 2025-03-01.`,
      );
    }
    return dates[0]?.dateMs ?? NaN;
  };
}
