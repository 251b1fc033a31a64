import { dropRightWhile, maxBy, uniqBy } from 'es-toolkit';
import { CHARTED_CHANNELS, type LogField } from '../../../types/log.types';
import { CSV_DELIMITERS } from '../../format/csvDelimiters';
import {
  CHANNEL_KEYWORDS,
  DATE_PATTERN,
  FIELD_PATTERNS,
  SECONDARY_TIME_PATTERN,
  TIME_PATTERN,
  TIME_ZONE_PATTERN,
  UNIT_CONVERSIONS,
} from './headingPatterns';
import { splitCells } from './rowSplitter';

export interface ValueColumn {
  field: LogField;
  cellIndex: number;
  heading: string;
  /** Converts from the unit that the heading names to the field's own. */
  convertUnit?: (value: number) => number;
}

export interface LogHeader {
  delimiter: string;
  headings: string[];
  timeIndex: number;
  /** The index of a date column beside the time column, or -1. */
  dateIndex: number;
  /** The zone that the time's heading names, such as `UTC+2`. */
  timeZone: string | undefined;
  columns: ValueColumn[];
}

const MAX_HEADING_LENGTH = 60;
const UNCHARTED_FIELDS: readonly LogField[] = ['azimuthDeg', 'elevationDeg', 'satelliteId'];

function normalizeHeading(heading: string): string {
  const text = heading.slice(0, MAX_HEADING_LENGTH).replace(TIME_ZONE_PATTERN, '');
  // The ordinal sign is often typed for a degree sign, and would normalize to the letter o.
  return text
    .replaceAll('º', '')
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^a-z0-9]/g, '');
}

function findValueColumns(headings: string[], names: string[]): ValueColumn[] {
  const matches = FIELD_PATTERNS.flatMap(([field, pattern]) => {
    const name = names.find((candidate) => pattern.test(candidate));
    if (name === undefined) {
      return [];
    }
    const cellIndex = names.indexOf(name);
    const heading = (headings[cellIndex] ?? '').slice(0, MAX_HEADING_LENGTH).trim();
    const unit = pattern.exec(name)?.at(-1) ?? '';
    const convertUnit = UNIT_CONVERSIONS.find(([unitPattern]) => unitPattern.test(unit))?.[1];
    return [{ field, cellIndex, heading, convertUnit }];
  });
  return uniqBy(matches, ({ field }) => field);
}

function findTimeIndex(names: string[]): number {
  const timeNames = names.filter((name) => TIME_PATTERN.test(name) && !DATE_PATTERN.test(name));
  const timeName = timeNames.find((name) => !SECONDARY_TIME_PATTERN.test(name)) ?? timeNames[0];
  return timeName === undefined ? -1 : names.indexOf(timeName);
}

/** Returns null unless `cells` name a time and at least one charted value. */
export function matchHeadings(cells: string[], delimiter: string): LogHeader | null {
  const headings = dropRightWhile(cells, (cell) => cell.trim() === '');
  const names = headings.map(normalizeHeading);
  const dateIndex = names.findIndex((name) => DATE_PATTERN.test(name));
  const timeIndex = findTimeIndex(names);
  const columns = timeIndex >= 0 || dateIndex >= 0 ? findValueColumns(headings, names) : [];
  if (columns.every(({ field }) => UNCHARTED_FIELDS.includes(field))) {
    return null;
  }
  const indices =
    timeIndex >= 0 ? { timeIndex, dateIndex } : { timeIndex: dateIndex, dateIndex: -1 };
  const timeZone = TIME_ZONE_PATTERN.exec(headings[indices.timeIndex] ?? '')?.[0].replace(' ', '');
  return { delimiter, headings, columns, ...indices, timeZone };
}

/** For each charted value that has no column, a heading that mentions it but was not understood. */
export function listUnreadHeadings({ headings, columns }: LogHeader): string[] {
  return CHARTED_CHANNELS.filter(
    (channel) => !columns.some(({ field }) => field === channel),
  ).flatMap((channel) => headings.find((heading) => CHANNEL_KEYWORDS[channel].test(heading)) ?? []);
}

export function parseHeader(line: string): LogHeader | undefined {
  const headers = CSV_DELIMITERS.filter((delimiter) => line.includes(delimiter)).flatMap(
    (delimiter) => matchHeadings(splitCells(line, delimiter), delimiter) ?? [],
  );
  return maxBy(headers, ({ columns }) => columns.length);
}
