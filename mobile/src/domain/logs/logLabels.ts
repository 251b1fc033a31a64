import { millisecondsInMinute } from 'date-fns/constants';
import { compact, sumBy } from 'es-toolkit';
import type { TimeRange } from '../../types/chart.types';
import type { LogFile, ReadIssue } from '../../types/log.types';
import type { TerminalIdentity } from '../../types/terminal.types';
import { getDurationMs } from '../charts/timeRange';
import { formatDuration, formatMinutes } from '../format/durations';
import { formatCount } from '../format/units';
import { countSkippedRows, describeIssue } from './reader/readIssues';

export function formatLogDuration(durationMs: number): string {
  return durationMs < millisecondsInMinute
    ? formatDuration(durationMs)
    : formatMinutes(durationMs / millisecondsInMinute);
}

export function formatTotalDuration(ranges: readonly TimeRange[]): string {
  return formatLogDuration(sumBy(ranges, getDurationMs));
}

export function createLogName([firstName = '', ...otherNames]: readonly string[]): string {
  return otherNames.length > 0 ? `${firstName} and ${otherNames.length} more` : firstName;
}

export function getReadingsTitle({ serial, model }: TerminalIdentity): string {
  return `Readings of ${serial ?? model ?? 'a terminal'}`;
}

/** What the import left out, in a few words. Empty when it read everything. */
export function summarizeOmissions({ sourceFiles, overlapRowCount }: LogFile): string {
  const issues = sourceFiles.flatMap((file) => file.issues);
  const fileCount = sourceFiles.filter(({ refusal }) => refusal !== null).length;
  const rowCount = countSkippedRows(issues) + overlapRowCount;
  const countIssues = (kind: ReadIssue['kind']): number =>
    sumBy(issues, (issue) => (issue.kind === kind ? issue.count : 0));
  const columnCount = countIssues('unreadColumn');
  const valueCount = countIssues('unreadableValue');
  return compact([
    fileCount > 0 && `${formatCount(fileCount, 'file')} left out`,
    columnCount > 0 && `${formatCount(columnCount, 'column')} left out`,
    rowCount > 0 && `${formatCount(rowCount, 'row')} skipped`,
    valueCount > 0 && `${formatCount(valueCount, 'value')} left out`,
  ]).join(', ');
}

/** Each omission with its cause. */
export function listOmissions({ sourceFiles, overlapRowCount }: LogFile): string[] {
  const fileOmissions = sourceFiles.flatMap(({ name, issues, refusal }) => {
    const prefix = sourceFiles.length > 1 ? `${name}: ` : '';
    return compact([refusal, ...issues.map(describeIssue)]).map((text) => prefix + text);
  });
  const overlap = `${formatCount(overlapRowCount, 'row')} skipped: held by more than one file.`;
  return overlapRowCount > 0 ? [...fileOmissions, overlap] : fileOmissions;
}
