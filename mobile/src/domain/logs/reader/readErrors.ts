import type { ReadIssue } from '../../../types/log.types';
import { UserFacingError } from '../../errors';
import { describeIssue } from './readIssues';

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
