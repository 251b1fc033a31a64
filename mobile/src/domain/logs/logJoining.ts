import { sortBy, sumBy } from 'es-toolkit';
import type { LogFile, LogTable, ParsedLog } from '../../types/log.types';
import type { IncrementalTask } from '../incrementalTask';
import { concatenateTables, getTimeRange } from './table/logTable';
import { sortAndDeduplicate } from './table/tableSorting';

interface JoinedLog extends Pick<LogFile, 'headings' | 'overlapRowCount' | 'sinrRanges'> {
  table: LogTable;
}

export function countRows(logs: readonly ParsedLog[]): number {
  return sumBy(logs, ({ table }) => table.timesMs.length);
}

/** One timeline from logs in any order, which may overlap and may have different columns. */
export function* joinLogs(logs: readonly ParsedLog[]): IncrementalTask<JoinedLog> {
  const tables = sortBy(
    logs.map(({ table }) => table),
    [(table) => getTimeRange(table).startMs],
  );
  const table = yield* sortAndDeduplicate(yield* concatenateTables(tables));
  return {
    table,
    headings: Object.assign({}, ...logs.map(({ headings }) => headings)),
    overlapRowCount: countRows(logs) - table.timesMs.length,
    sinrRanges: tables.filter(({ channels }) => channels.sinrDb).map(getTimeRange),
  };
}
