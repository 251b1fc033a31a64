import { dropRightWhile, maxBy, uniqBy } from 'es-toolkit';
import type { LogChannel } from '../../../types/log.types';
import { RADIANS_PER_DEGREE } from '../../angles';
import { splitCells } from './rowSplitter';

export type LogField = LogChannel | 'pitchDeg' | 'rollDeg';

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
  columns: ValueColumn[];
}

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADING_LENGTH = 60;
const UNCHARTED_FIELDS: readonly LogField[] = ['azimuthDeg', 'elevationDeg', 'satelliteId'];

// The patterns match a heading in lower case, without its spaces and punctuation.
const TIME_WORDS = 'date|time|stamp|epoch|unix|utc|gmt|iso|8601';
const TIME_PATTERN = new RegExp(
  `^(log|logged|sample|reading|recorded|created|local)?(t|ts|at|${TIME_WORDS})` +
    `(and|${TIME_WORDS})*(local|z|s|secs?|seconds|ms|millis|milliseconds)?$`,
);
const DATE_PATTERN = /^(utc|log|local)?(date|day)(utc|gmt|local)?$/;

const QUALIFIERS = 'average|avg|mean|current|antenna|terminal|panel|modem|signal|true|a0';
const ANGLE_UNITS = '(angle)?(in)?(deg|degs|degrees?|rad|radians)?';
const TEMPERATURE_UNITS = '(in)?(deg|degrees)?(c|celsius|f|fahrenheit|k|kelvin)?';

function createHeadingPattern(names: string, units: string): RegExp {
  return new RegExp(`^(${QUALIFIERS})*(${names})(${QUALIFIERS}|value)?${units}$`);
}

/** Where several headings name one field, the earlier pattern wins. */
const FIELD_PATTERNS: readonly (readonly [LogField, RegExp])[] = [
  ['sinrDb', createHeadingPattern('sinr', '((in)?db)?')],
  ['sinrDb', createHeadingPattern('snr|cinr|snir', '((in)?db)?')],
  ['yawDeg', createHeadingPattern('(yaw|heading|hdg){1,2}|a0truenorth', ANGLE_UNITS)],
  ['tiltDeg', createHeadingPattern('tilt', ANGLE_UNITS)],
  ['pitchDeg', createHeadingPattern('pitch', ANGLE_UNITS)],
  ['rollDeg', createHeadingPattern('roll', ANGLE_UNITS)],
  ['temperatureC', createHeadingPattern('temperature|temp', TEMPERATURE_UNITS)],
  [
    'azimuthDeg',
    createHeadingPattern('a0targetcoord0|(target|sat|satellite)?(azimuth|az)', ANGLE_UNITS),
  ],
  [
    'elevationDeg',
    createHeadingPattern('a0targetcoord1|(target|sat|satellite)?(elevation|elev|el)', ANGLE_UNITS),
  ],
  ['satelliteId', createHeadingPattern('(target)?(satellite|sat)', '(id|no|number)?')],
];

const UNIT_CONVERSIONS: readonly (readonly [RegExp, (value: number) => number])[] = [
  [/(rad|radians)$/, (radians) => radians / RADIANS_PER_DEGREE],
  [/(f|fahrenheit)$/, (fahrenheit) => (fahrenheit - 32) / 1.8],
  [/(k|kelvin)$/, (kelvin) => kelvin - 273.15],
];

function normalizeHeading(heading: string): string {
  const lowerCaseHeading = heading.slice(0, MAX_HEADING_LENGTH).normalize('NFKC').toLowerCase();
  return lowerCaseHeading.replace(/[^a-z0-9]/g, '');
}

function findValueColumns(headings: string[], names: string[]): ValueColumn[] {
  const matches = FIELD_PATTERNS.flatMap(([field, pattern]) => {
    const name = names.find((candidate) => pattern.test(candidate));
    if (name === undefined) {
      return [];
    }
    const cellIndex = names.indexOf(name);
    const heading = (headings[cellIndex] ?? '').slice(0, MAX_HEADING_LENGTH).trim();
    const convertUnit = UNIT_CONVERSIONS.find(([unitPattern]) => unitPattern.test(name))?.[1];
    return [{ field, cellIndex, heading, convertUnit }];
  });
  return uniqBy(matches, ({ field }) => field);
}

/** Returns null unless `cells` name a time and at least one charted value. */
export function matchHeadings(cells: string[], delimiter: string): LogHeader | null {
  const headings = dropRightWhile(cells, (cell) => cell.trim() === '');
  const names = headings.map(normalizeHeading);
  const dateIndex = names.findIndex((name) => DATE_PATTERN.test(name));
  const timeIndex = names.findIndex((name) => TIME_PATTERN.test(name) && !DATE_PATTERN.test(name));
  const columns = timeIndex >= 0 || dateIndex >= 0 ? findValueColumns(headings, names) : [];
  if (columns.every(({ field }) => UNCHARTED_FIELDS.includes(field))) {
    return null;
  }
  return timeIndex >= 0
    ? { delimiter, headings, columns, timeIndex, dateIndex }
    : { delimiter, headings, columns, timeIndex: dateIndex, dateIndex: -1 };
}

export function parseHeader(line: string): LogHeader | undefined {
  const headers = DELIMITERS.filter((delimiter) => line.includes(delimiter)).flatMap(
    (delimiter) => matchHeadings(splitCells(line, delimiter), delimiter) ?? [],
  );
  return maxBy(headers, ({ columns }) => columns.length);
}
