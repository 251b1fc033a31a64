import { mapValues } from 'es-toolkit';
import { simulateLogRows, type LogScenario } from '../../dev/samples/logSimulation';
import { restoreDecimal } from '../../mobile/src/domain/logs/table/logTable';
import { readLog } from '../../mobile/src/services/logs/logReader.service';
import type { LogChannel, LogTable } from '../../mobile/src/types/log.types';

export const LOG_START_MS = Date.UTC(2025, 2, 14, 13);

export function createByteSource(content: string | Uint8Array) {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return {
    sizeBytes: bytes.length,
    readRange: async (offset: number, length: number) => bytes.subarray(offset, offset + length),
    close() {},
  };
}

export function readLogLines(...lines: string[]) {
  return readLog(createByteSource(`${lines.join('\n')}\n`));
}

/** Plain arrays, with times in seconds from `LOG_START_MS`. */
export function listColumns({ timesMs, channels }: LogTable) {
  return {
    timeS: Array.from(timesMs, (timeMs) => (timeMs - LOG_START_MS) / 1000),
    ...mapValues(channels, (values) => Array.from(values, restoreDecimal)),
  };
}

/** Evenly spaced rows from `LOG_START_MS`. */
export function buildTable(
  columns: Partial<Record<LogChannel, number[]>>,
  intervalS = 1,
): LogTable {
  const [firstColumn] = Object.values(columns);
  return {
    timesMs: Float64Array.from(firstColumn, (_, index) => LOG_START_MS + index * intervalS * 1000),
    channels: mapValues(columns, (values) => Float32Array.from(values)),
  };
}

export function simulateTable(scenario: Omit<LogScenario, 'startMs'>): LogTable {
  const rows = [...simulateLogRows({ startMs: LOG_START_MS, ...scenario })];
  const channels = ['sinrDb', 'azimuthDeg', 'elevationDeg', 'satelliteId'].map((channel) => [
    channel,
    rows.map((row) => row[channel] ?? NaN),
  ]);
  return buildTable(Object.fromEntries(channels), 1 / scenario.rowsPerSecond);
}
