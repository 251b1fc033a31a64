import { mapValues, sumBy } from 'es-toolkit';
import type { TimeRange } from '../../../types/chart.types';
import { LOG_CHANNELS, type LogChannel, type LogTable } from '../../../types/log.types';
import { findIndexRange } from '../../charts/timeSeries';
import { forEachIndex, processInBatches, type IncrementalTask } from '../../incrementalTask';

const FLOAT32_DECIMAL_DIGITS = 6;

/** Undoes single-precision rounding, so that a stored 3.69 prints as 3.69. */
export function restoreDecimal(value: number): number {
  return Number.isInteger(value) ? value : Number(value.toPrecision(FLOAT32_DECIMAL_DIGITS));
}

/** The present channels, in the order of `LOG_CHANNELS`. */
export function listChannels({ channels }: LogTable): [LogChannel, Float32Array][] {
  return LOG_CHANNELS.flatMap((channel): [LogChannel, Float32Array][] =>
    channels[channel] ? [[channel, channels[channel]]] : [],
  );
}

export function getTimeRange({ timesMs }: LogTable): TimeRange {
  return { startMs: timesMs[0] ?? NaN, endMs: timesMs[timesMs.length - 1] ?? NaN };
}

/** A view of the rows `[startIndex, endIndex)`. It copies nothing. */
export function sliceTable(table: LogTable, startIndex: number, endIndex: number): LogTable {
  return {
    timesMs: table.timesMs.subarray(startIndex, endIndex),
    channels: mapValues(table.channels, (values) => values?.subarray(startIndex, endIndex)),
  };
}

function* gatherValues<Column extends Float32Array | Float64Array>(
  source: Column,
  target: Column,
  rowIndices: Uint32Array,
): IncrementalTask<Column> {
  yield* processInBatches(rowIndices.length, (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index++) {
      target[index] = source[rowIndices[index] ?? 0] ?? NaN;
    }
  });
  return target;
}

export function* selectRows(table: LogTable, rowIndices: Uint32Array): IncrementalTask<LogTable> {
  const rowCount = rowIndices.length;
  const timesMs = yield* gatherValues(table.timesMs, new Float64Array(rowCount), rowIndices);
  const channels: LogTable['channels'] = {};
  for (const [channel, values] of listChannels(table)) {
    channels[channel] = yield* gatherValues(values, new Float32Array(rowCount), rowIndices);
  }
  return { timesMs, channels };
}

/** The rows that lie in any of `ranges`. It copies nothing when that is every row. */
export function* selectTimeRanges(
  table: LogTable,
  ranges: readonly TimeRange[],
): IncrementalTask<LogTable> {
  const rowFlags = new Uint8Array(table.timesMs.length);
  ranges.forEach((range) => rowFlags.fill(1, ...findIndexRange(table.timesMs, range)));
  if (!rowFlags.includes(0)) {
    return table;
  }
  const rowIndices = new Uint32Array(rowFlags.length);
  let rowCount = 0;
  yield* forEachIndex(rowFlags.length, (index) => {
    if (rowFlags[index]) {
      rowIndices[rowCount++] = index;
    }
  });
  return yield* selectRows(table, rowIndices.subarray(0, rowCount));
}

/** A channel that one of `tables` lacks is a gap in that table's rows. */
export function* concatenateTables(tables: readonly LogTable[]): IncrementalTask<LogTable> {
  if (tables.length === 1 && tables[0]) {
    return tables[0];
  }
  const rowCount = sumBy(tables, (table) => table.timesMs.length);
  const { timesMs, channels }: LogTable = { timesMs: new Float64Array(rowCount), channels: {} };
  let offset = 0;
  for (const table of tables) {
    timesMs.set(table.timesMs, offset);
    for (const [channel, values] of listChannels(table)) {
      channels[channel] ??= new Float32Array(rowCount).fill(NaN);
      channels[channel].set(values, offset);
      yield;
    }
    offset += table.timesMs.length;
  }
  return { timesMs, channels };
}
