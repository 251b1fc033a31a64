import { UserFacingError } from '../../domain/errors';
import type { IncrementalTask } from '../../domain/incrementalTask';
import { countRowLines, trimToWholeLines } from '../../domain/logs/reader/lineBytes';
import { assertLogSize, assertRowCount, MAX_LOG_ROWS } from '../../domain/logs/reader/logLimits';
import { LogParser } from '../../domain/logs/reader/logParser';
import type { ParsedLog } from '../../types/log.types';
import type { ByteSource } from '../../types/ports.types';
import { createTaskRunner, type TaskRunner } from '../scheduling/taskRunner.service';

const CHUNK_BYTES = 256 * 1024;
const BATCH_BYTES = 16 * 1024;

type ReadableSource = Omit<ByteSource, 'close'>;

export interface ReadOptions {
  runner?: TaskRunner;
  onProgress?: (fraction: number) => void;
}

/** Reads whole lines from `offset`. The next read starts at the partial line that this one drops. */
async function readChunk(source: ReadableSource, offset: number): Promise<Uint8Array> {
  const length = Math.min(CHUNK_BYTES, source.sizeBytes - offset);
  const bytes = await source.readRange(offset, length);
  if (bytes.length < length) {
    throw new UserFacingError('This log changed while it was being read. Import it again.');
  }
  return offset + length < source.sizeBytes ? trimToWholeLines(bytes) : bytes;
}

// Whole lines need no `stream` option, with which Expo's TextDecoder builds text by the character.
function* parseChunk(parser: LogParser, chunk: Uint8Array): IncrementalTask<void> {
  const decoder = new TextDecoder();
  for (let rest = chunk; rest.length > 0;) {
    const batch =
      rest.length > BATCH_BYTES ? trimToWholeLines(rest.subarray(0, BATCH_BYTES)) : rest;
    parser.parseText(decoder.decode(batch));
    rest = rest.subarray(batch.length);
    yield;
  }
}

/** Counting lines is far quicker than parsing them, so a file with too many is refused early. */
async function assertRemainingRowCount(
  source: ReadableSource,
  startOffset: number,
  parsedRowCount: number,
  runner: TaskRunner,
): Promise<void> {
  let rowCount = parsedRowCount;
  for (let offset = startOffset; offset < source.sizeBytes;) {
    const chunk = await readChunk(source, offset);
    rowCount += countRowLines(chunk);
    assertRowCount(rowCount);
    offset += chunk.length;
    await runner.yieldIfDue();
  }
}

/** Streams `source` into typed arrays. */
export async function readLog(
  source: ReadableSource,
  { runner = createTaskRunner(), onProgress }: ReadOptions = {},
): Promise<ParsedLog> {
  const { sizeBytes } = source;
  assertLogSize(sizeBytes);
  const parser = new LogParser();
  for (let offset = 0; offset < sizeBytes;) {
    const chunk = await readChunk(source, offset);
    await runner.runTask(parseChunk(parser, chunk));
    if (offset === 0 && (countRowLines(chunk) * sizeBytes) / chunk.length > 0.9 * MAX_LOG_ROWS) {
      await assertRemainingRowCount(source, chunk.length, parser.rowCount, runner);
    }
    offset += chunk.length;
    onProgress?.(offset / sizeBytes);
  }
  return runner.runTask(parser.finishLog());
}
