import type { LogTable } from '../../../types/log.types';
import { processInBatches, type IncrementalTask } from '../../incrementalTask';
import { listChannels, selectRows } from './logTable';

/** The indices at which a strictly ascending run of times starts. */
function* findRunStarts(timesMs: Float64Array): IncrementalTask<number[]> {
  const runStarts = [0];
  yield* processInBatches(timesMs.length - 1, (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index++) {
      if ((timesMs[index + 1] ?? NaN) <= (timesMs[index] ?? NaN)) {
        runStarts.push(index + 1);
      }
    }
  });
  return runStarts;
}

/** A stable natural merge sort. The built-in sort cannot yield, and would freeze the screen. */
function* sortRowIndices(timesMs: Float64Array, runStarts: number[]): IncrementalTask<Uint32Array> {
  const rowCount = timesMs.length;
  let source = new Uint32Array(rowCount);
  let target = new Uint32Array(rowCount);
  const getTime = (index: number): number => timesMs[source[index] ?? 0] ?? NaN;
  yield* processInBatches(rowCount, (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index++) {
      source[index] = index;
    }
  });
  for (let stride = 1; stride < runStarts.length; stride *= 2) {
    let [runIndex, left, leftEnd, right, rightEnd] = [0, 0, 0, 0, 0];
    yield* processInBatches(rowCount, (startIndex, endIndex) => {
      for (let index = startIndex; index < endIndex; index++) {
        if (index === rightEnd) {
          left = index;
          leftEnd = right = runStarts[runIndex + stride] ?? rowCount;
          runIndex += 2 * stride;
          rightEnd = runStarts[runIndex] ?? rowCount;
        }
        const takesLeft = right === rightEnd || (left < leftEnd && getTime(left) <= getTime(right));
        target[index] = source[takesLeft ? left++ : right++] ?? 0;
      }
    });
    [source, target] = [target, source];
  }
  return source;
}

/** Orders the rows by time, and drops each row that repeats the one before it in every column. */
export function* sortAndDeduplicate(table: LogTable): IncrementalTask<LogTable> {
  const runStarts = yield* findRunStarts(table.timesMs);
  if (runStarts.length === 1) {
    return table;
  }
  const rowIndices = yield* sortRowIndices(table.timesMs, runStarts);
  const columns = [table.timesMs, ...listChannels(table).map(([, values]) => values)];
  let uniqueCount = 0;
  let previousRow = -1;
  yield* processInBatches(rowIndices.length, (startIndex, endIndex) => {
    for (const row of rowIndices.subarray(startIndex, endIndex)) {
      if (columns.some((column) => !Object.is(column[row], column[previousRow]))) {
        rowIndices[uniqueCount++] = row;
      }
      previousRow = row;
    }
  });
  return yield* selectRows(table, rowIndices.subarray(0, uniqueCount));
}
