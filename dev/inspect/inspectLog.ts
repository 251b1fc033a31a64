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
import { open } from 'node:fs/promises';

export async function readLogFile(filePath: string, onProgress?: () => void): Promise<ParsedLog> {
  const file = await open(filePath);
  try {
    const source = {
      sizeBytes: (await file.stat()).size,
      async readRange(offset: number, length: number) {
        const { buffer, bytesRead } = await file.read(new Uint8Array(length), 0, length, offset);
        return buffer.subarray(0, bytesRead);
      },
    };
    return await readLog(source, { onProgress });
  } finally {
    await file.close();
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
