import { sumBy } from 'es-toolkit';
import type { ReadIssue } from '../../../types/log.types';
import { UserFacingError } from '../../errors';
import { formatCount } from '../../format/units';

const ISSUE_CAUSES: Record<ReadIssue['kind'], string> = {
  missingCells: 'cut off, or fewer cells than headings',
  extraCells: 'more cells than headings',
  unreadableTime: 'no readable date and time',
  unsetClock: 'dated before the terminal’s clock was set',
  duplicateRow: 'exact copy of another row',
  unreadableValue: 'not a possible number',
  unreadColumn: 'rename it to SINR, Heading, Tilt or Temperature to chart it',
};

const OMITTED_PARTS: Partial<Record<ReadIssue['kind'], string>> = {
  unreadableValue: 'value',
  unreadColumn: 'column',
};

const EXPORT_AS_CSV = 'Save it as CSV UTF-8, then import that file.';

/** How files that users mistake for a log begin, when decoded as UTF-8. */
const FILE_SIGNATURES: readonly (readonly [RegExp, string])[] = [
  [/^\s*$/, 'This file is empty. Get the log again.'],
  [/^PK\x03\x04/, 'This is a ZIP archive or an Excel workbook. Unpack it, or save it as CSV.'],
  [/^\x1f\ufffd/, 'This file is compressed. Unpack it, then import the CSV file inside.'],
  [/^%PDF/, 'This is a PDF, not a log. Choose a CSV file.'],
  [/^\s*</, 'This is a web page or an XML file, not a log. Choose a CSV file.'],
  [/^[\s[]*\{/, 'This is a JSON file, not a CSV log. Choose a CSV file.'],
  [/^\ufffd{0,2}\0?([ -~]\0){3}/, `This file is saved as UTF-16 text. ${EXPORT_AS_CSV}`],
  [/\0/, 'This is not a text file, so it is no log. Choose a CSV file.'],
];

export function countSkippedRows(issues: readonly ReadIssue[]): number {
  return sumBy(issues, ({ kind, count }) => (kind in OMITTED_PARTS ? 0 : count));
}

export function describeIssue({ kind, count, firstExample }: ReadIssue): string {
  const part = OMITTED_PARTS[kind];
  const outcome = part
    ? `${formatCount(count, part)} left out`
    : `${formatCount(count, 'row')} skipped`;
  if (!firstExample) {
    return `${outcome}: ${ISSUE_CAUSES[kind]}.`;
  }
  const quotation = firstExample.text === '' ? '' : `: “${firstExample.text}”`;
  const location = `${count > 1 ? 'first on line' : 'line'} ${firstExample.lineNumber}`;
  return `${outcome}: ${ISSUE_CAUSES[kind]} (${location}${quotation}).`;
}

export function createNoHeaderError(leadingText: string): UserFacingError {
  return new UserFacingError(
    FILE_SIGNATURES.find(([pattern]) => pattern.test(leadingText))?.[1] ??
      'This file is not a terminal log. A log has a header row that names a time column, and SINR, heading, tilt or temperature.',
  );
}

export function createNoDataError(issues: readonly ReadIssue[]): UserFacingError {
  const advice = issues.some(({ kind }) => kind === 'unreadableTime')
    ? 'Times must look like 2025-03-01T14:30:00Z, or be Unix seconds or milliseconds.'
    : 'Get the log again.';
  return new UserFacingError(
    ['This log has no rows with values to chart.', ...issues.map(describeIssue), advice].join(' '),
  );
}
