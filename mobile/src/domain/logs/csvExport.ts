import { sumBy } from 'es-toolkit';
import type { TimeRange } from '../../types/chart.types';
import type { LogTable } from '../../types/log.types';
import { findIndexRange } from '../charts/timeSeries';
import { UserFacingError } from '../errors';
import type { IncrementalTask } from '../incrementalTask';
import { listChannels, restoreDecimal, sliceTable } from './table/logTable';

/** Spreadsheets open little more than this. */
const MAX_EXPORT_ROWS = 1_000_000;
const ROWS_PER_BATCH = 250;

function formatRows(table: LogTable): string {
  const columns = listChannels(table).map(([, values]) => values);
  const lines = Array.from(table.timesMs, (timeMs, index) => {
    const cells = columns.map(({ [index]: value = NaN }) =>
      Number.isNaN(value) ? '' : restoreDecimal(value),
    );
    return `${new Date(timeMs).toISOString()},${cells.join()}\r\n`;
  });
  return lines.join('');
}

/** The rows within `range`, with UTC times and an empty cell for each gap. */
export function* encodeCsv(table: LogTable, range: TimeRange): IncrementalTask<Uint8Array> {
  const [startIndex, endIndex] = findIndexRange(table.timesMs, range);
  if (startIndex === endIndex) {
    throw new UserFacingError('The visible range has no rows. Zoom out, then export again.');
  }
  if (endIndex - startIndex > MAX_EXPORT_ROWS) {
    throw new UserFacingError('An export holds up to 1 million rows. Zoom in, then export again.');
  }
  const encoder = new TextEncoder();
  const headings = ['time', ...listChannels(table).map(([channel]) => channel)];
  const parts = [encoder.encode(`${headings.join()}\r\n`)];
  for (let index = startIndex; index < endIndex; index += ROWS_PER_BATCH) {
    const batch = sliceTable(table, index, Math.min(index + ROWS_PER_BATCH, endIndex));
    parts.push(encoder.encode(formatRows(batch)));
    yield;
  }
  const bytes = new Uint8Array(sumBy(parts, (part) => part.length));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
    yield;
  }
  return bytes;
}

/** For example `boresight-log-20250301T005837Z.csv`. */
export function createCsvFileName({ startMs }: TimeRange): string {
  return `boresight-log-${new Date(startMs).toISOString().replace(/[-:]|\.\d+/g, '')}.csv`;
}
