import { dropRightWhile, dropWhile } from 'es-toolkit';
import Papa from 'papaparse';
import { UserFacingError } from '../errors';
import { CSV_DELIMITERS } from '../format/csvDelimiters';
import { normalizeNumberText } from '../format/numberText';
import { LTEF_COLUMN_COUNT, LTEF_ROW_PATTERN } from './ltefFormat';

const DETECTION_LINE_COUNT = 50;
const MAX_QUOTED_LENGTH = 24;

const NUMERIC_PATTERN = /^[-−+(]?\d/;
/** Plain or grouped digits, and an optional fraction of one or two zeros. */
const INTEGER_PATTERN = /^(?:(-)|\+)?(\d+|\d{1,3}(?:[,.'’\s]\d{3})+)(?:[.,]00?)?$/;

interface Line {
  lineNumber: number;
  cells: string[];
}

function isEmptyCell(cell: string): boolean {
  return cell === '';
}

function splitCells(line: string, delimiter: string): string[] {
  const [cells = []] = Papa.parse<string[]>(line, { delimiter, newline: '\n' }).data;
  const trimmedCells = cells.map((cell) => cell.trim());
  return dropRightWhile(dropWhile(trimmedCells, isEmptyCell), isEmptyCell);
}

function countNumericCells(cells: string[]): number {
  return cells.filter((cell) => NUMERIC_PATTERN.test(cell)).length;
}

/** Ten digits, or what a spreadsheet makes of them: `1,467,979,199` or `1.47E+09`. */
function hasGpsTime(cells: string[]): boolean {
  return /^(\D?\d){10}([.,]0+)?$|E\+0?9$/i.test(cells[2] ?? '');
}

/** A row that has lost a value still counts, so that the file is refused and not uploaded. */
function isLtefRow(cells: string[]): boolean {
  return (
    [LTEF_COLUMN_COUNT - 1, LTEF_COLUMN_COUNT].includes(countNumericCells(cells)) &&
    hasGpsTime(cells)
  );
}

/** Undefined when `lines` do not start like an ltef.csv. */
export function findLtefDelimiter(lines: readonly string[]): string | undefined {
  const firstLines = lines.slice(0, DETECTION_LINE_COUNT);
  return CSV_DELIMITERS.find((delimiter) =>
    firstLines.some((line) => isLtefRow(splitCells(line, delimiter))),
  );
}

/** A title, a header or a footer, as opposed to a damaged row. */
function isLabelLine({ cells }: Line): boolean {
  const startsWithInteger = INTEGER_PATTERN.test(cells[0] ?? '');
  return !startsWithInteger && countNumericCells(cells) < LTEF_COLUMN_COUNT / 2;
}

function normalizeInteger(cell: string, lineNumber: number): string {
  const [, minusSign, digits] = INTEGER_PATTERN.exec(normalizeNumberText(cell)) ?? [];
  if (digits === undefined) {
    throw new UserFacingError(
      `Line ${lineNumber} has “${cell.slice(0, MAX_QUOTED_LENGTH)}” where a whole number belongs. A spreadsheet may have changed it. Use the original file.`,
    );
  }
  return (minusSign ? '-' : '') + digits.replace(/\D/g, '');
}

export function createTruncationError(lineNumber: number): UserFacingError {
  return new UserFacingError(
    `This file is cut off: line ${lineNumber} is incomplete. Get the file again.`,
  );
}

function normalizeRow({ lineNumber, cells }: Line): string {
  if (cells.length < LTEF_COLUMN_COUNT) {
    throw createTruncationError(lineNumber);
  }
  const row = cells.map((cell) => normalizeInteger(cell, lineNumber)).join(',');
  if (!LTEF_ROW_PATTERN.test(row)) {
    throw new UserFacingError(`Line ${lineNumber} of this file is damaged. Get the file again.`);
  }
  return row;
}

/** Restores the rows of an ltef.csv that a spreadsheet has saved. Throws for a damaged row. */
export function normalizeLtefLines(lines: readonly string[], delimiter: string): string[] {
  const nonEmptyLines = lines
    .map((line, index) => ({ lineNumber: index + 1, cells: splitCells(line, delimiter) }))
    .filter(({ cells }) => cells.length > 0);
  return dropRightWhile(dropWhile(nonEmptyLines, isLabelLine), isLabelLine).map(normalizeRow);
}
