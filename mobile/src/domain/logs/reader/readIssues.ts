import { sumBy } from 'es-toolkit';
import type { ReadIssue } from '../../../types/log.types';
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
