import { runToCompletion } from '@boresight/mobile/src/domain/incrementalTask';
import { analyzeLog } from '@boresight/mobile/src/domain/logs/analysis/logAnalysis';
import {
  countSkippedRows,
  describeIssue,
} from '@boresight/mobile/src/domain/logs/reader/readIssues';
import { restoreDecimal } from '@boresight/mobile/src/domain/logs/table/logTable';
import { readLog } from '@boresight/mobile/src/services/logs/logReader.service';
import { CHARTED_CHANNELS, type ParsedLog } from '@boresight/mobile/src/types/log.types';
import { count, extent } from 'd3-array';
import { closeSync, fstatSync, openSync, readSync } from 'node:fs';

export async function readLogFile(filePath: string, onProgress?: () => void): Promise<ParsedLog> {
  const descriptor = openSync(filePath, 'r');
  try {
    const source = {
      sizeBytes: fstatSync(descriptor).size,
      async readRange(offset: number, length: number) {
        const bytes = new Uint8Array(length);
        return bytes.subarray(0, readSync(descriptor, bytes, 0, length, offset));
      },
    };
    return await readLog(source, { onProgress });
  } finally {
    closeSync(descriptor);
  }
}

function summarizeValues(values: Iterable<number> = []): object {
  const [min, max] = extent(values).map((value) =>
    value === undefined ? null : restoreDecimal(value),
  );
  return { count: count(values), min, max };
}

export async function inspectLog(filePath: string): Promise<object> {
  const { table, issues } = await readLogFile(filePath);
  const { range, handoverTimesMs, suspectedSectors } = runToCompletion(analyzeLog(table));
  return {
    rows: table.timesMs.length,
    skippedRows: countSkippedRows(issues),
    start: new Date(range.startMs).toISOString(),
    end: new Date(range.endMs).toISOString(),
    handovers: handoverTimesMs.length,
    suspectedSectors: suspectedSectors.map(({ sector }) => sector),
    series: Object.fromEntries(
      CHARTED_CHANNELS.map((channel) => [channel, summarizeValues(table.channels[channel])]),
    ),
    ...(issues.length > 0 && { notes: issues.map(describeIssue) }),
  };
}
