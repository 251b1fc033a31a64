import fc from 'fast-check';
import { createTrackingLogText } from '../../../../dev/samples/logSamples';
import {
  createByteSource,
  listColumns,
  LOG_START_MS,
  readLogLines,
} from '../../../../test/support/logFixtures';
import { UserFacingError } from '../../domain/errors';
import { runToCompletion } from '../../domain/incrementalTask';
import { analyzeLog } from '../../domain/logs/analysis/logAnalysis';
import { createTaskRunner } from '../scheduling/taskRunner.service';
import { readLog } from './logReader.service';

const LONG_LOG = createTrackingLogText({ startMs: LOG_START_MS, durationS: 500 });
const SHORT_LOG = createTrackingLogText({ startMs: LOG_START_MS, durationS: 1 });

describe('streaming', () => {
  test.each([['\n'], ['\r\n'], ['\r']])(
    'reads every row across chunks, with %j',
    async (lineEnd) => {
      const { table, issues } = await readLog(createByteSource(LONG_LOG.replaceAll('\n', lineEnd)));
      const rows = LONG_LOG.trim().split('\n').slice(1);
      expect(listColumns(table).sinrDb).toEqual(rows.map((row) => Number(row.split(',')[1])));
      expect(issues).toEqual([]);
    },
  );

  test('reports progress up to 1', async () => {
    const fractions = [];
    await readLog(createByteSource(LONG_LOG), {
      onProgress: (fraction) => fractions.push(fraction),
    });
    expect(fractions).toEqual([expect.closeTo(0.4, 1), expect.closeTo(0.8, 1), 1]);
  });

  test('stops when its runner is aborted', async () => {
    const controller = new AbortController();
    const onProgress = jest.fn(() => controller.abort());
    const runner = createTaskRunner(controller.signal);
    await expect(readLog(createByteSource(LONG_LOG), { runner, onProgress })).rejects.toThrow(
      'abort',
    );
    expect(onProgress).toHaveBeenCalledTimes(1);
  });

  test('reads past the run of NUL bytes that a power cut leaves', async () => {
    const { table } = await readLogLines(
      't,sinr',
      '1741957200,1',
      '\0'.repeat(40_000),
      '1741957201,2',
    );
    expect(listColumns(table).sinrDb).toEqual([1, 2]);
  });

  test('refuses a source that is shorter than its stated size', async () => {
    const source = { ...createByteSource(SHORT_LOG), sizeBytes: SHORT_LOG.length + 1 };
    await expect(readLog(source)).rejects.toThrow('changed while it was being read');
  });
});

describe('refusals', () => {
  test.each([
    ['', 'is empty'],
    ['<!DOCTYPE html><title>Login</title>', 'web page'],
    ['PK\x03\x04rest', 'ZIP archive'],
    ['%PDF-1.7', 'PDF'],
    ['[{"t":1741957200,"sinrDb":4}]', 'JSON'],
    [Uint8Array.of(0x1f, 0x8b, 8, 0), 'compressed'],
    [Buffer.from('\ufefftime,sinr\n', 'utf16le'), 'UTF-16'],
    ['Date,Price\n2025-03-14 13:00,120\n', 'not a terminal log'],
    ['time,sinr\n', 'no rows'],
    ['time,sinr\n1741957200,\n', 'no rows with values'],
    ['time,sinr\n58:37.5,4\n', 'no readable date and time (line 2: “58:37.5”)'],
  ])('%j is refused with "%s"', async (content, reason) => {
    await expect(readLog(createByteSource(content))).rejects.toThrow(reason);
  });

  test('a file over 256 MB is refused before any read', async () => {
    const source = { sizeBytes: 256 * 1024 * 1024 + 1, readRange: jest.fn() };
    await expect(readLog(source)).rejects.toThrow('256 MB');
    expect(source.readRange).not.toHaveBeenCalled();
  });

  test('a file over 2 million rows is refused before its second chunk is parsed', async () => {
    const source = createByteSource(`t,sinr\n${'1741957200,4\n'.repeat(2_000_001)}`);
    const onProgress = jest.fn();
    await expect(readLog(source, { onProgress })).rejects.toThrow('2 million rows');
    expect(onProgress).not.toHaveBeenCalled();
  });

  test('a large file that is no log is refused after one read', async () => {
    const readRange = jest.fn(async (_offset, length) => new Uint8Array(length).fill(0x78));
    await expect(readLog({ sizeBytes: 200e6, readRange })).rejects.toThrow('not a terminal log');
    expect(readRange).toHaveBeenCalledTimes(1);
  });
});

describe('fuzzing', () => {
  async function expectLogOrRefusal(content) {
    const result = await readLog(createByteSource(content)).catch((error) => error);
    if (!result.table) {
      expect(result).toBeInstanceOf(UserFacingError);
      return;
    }
    const { range, table } = runToCompletion(analyzeLog(result.table));
    expect(range.startMs).toBeLessThanOrEqual(range.endMs);
    expect(table.timesMs).toEqual(table.timesMs.slice().sort());
  }

  const fragment = fc.oneof(
    fc.constantFrom(
      ...',;\t|"{}\n\r\0-.:eTZ9 \ufeff',
      '","',
      '""',
      'NaN',
      '1e999',
      '01/02/2025 1:00',
    ),
    fc.constant('\ntime;sinr\n'),
    fc.string({ unit: 'binary', maxLength: 4 }),
  );
  const edits = fc.array(fc.tuple(fc.nat(SHORT_LOG.length), fc.nat(30), fragment), {
    maxLength: 20,
  });

  test('a damaged log gives an ordered table or a refusal', () =>
    fc.assert(
      fc.asyncProperty(edits, (splices) =>
        expectLogOrRefusal(
          splices.reduce(
            (text, [index, length, insertion]) =>
              text.slice(0, index) + insertion + text.slice(index + length),
            SHORT_LOG,
          ),
        ),
      ),
      { numRuns: 300 },
    ));

  test('random bytes below a header give a table or a refusal', () =>
    fc.assert(
      fc.asyncProperty(fc.uint8Array({ maxLength: 2000, size: 'max' }), (bytes) =>
        expectLogOrRefusal(Buffer.concat([Buffer.from('time,sinr\n'), bytes])),
      ),
    ));

  test('a tracking log that is cut at any byte of its last row gives no wrong value', async () => {
    const expected = listColumns((await readLog(createByteSource(SHORT_LOG))).table);
    for (let length = SHORT_LOG.trim().lastIndexOf('\n'); length < SHORT_LOG.length; length++) {
      const { table } = await readLog(createByteSource(SHORT_LOG.slice(0, length)));
      const prefixes = Object.values(expected).map((values) =>
        values.slice(0, table.timesMs.length),
      );
      expect(Object.values(listColumns(table))).toEqual(prefixes);
    }
  });
});
