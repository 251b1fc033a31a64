import { UserFacingError } from '../domain/errors';
import { analyzeLog } from '../domain/logs/analysis/logAnalysis';
import { createReadingsTable } from '../domain/logs/readingsTable';
import { concatenateTables, getTimeRange, sliceTable } from '../domain/logs/table/logTable';
import { decodeTable, encodeTable } from '../domain/logs/table/tableCodec';
import { createId } from '../services/crypto.service';
import { readHistoryPoints } from '../services/historyFiles.service';
import type { TaskRunner } from '../services/taskRunner.service';
import { logFileSchema, type LogFile, type LogSource, type LogTable } from '../types/log.types';
import type { LogAnalysis } from '../types/logAnalysis.types';
import { createMediaKey, deleteMedia, readMedia, saveMedia } from './mediaQueueStore';
import { createRecordStore, getRecord } from './records/recordStore';
import { deleteRecord, saveRecord } from './records/transaction';
import { terminalRecordStore } from './terminalRecordStore';

/** About 1 MB, so that no single write or read blocks the screen. */
const ROWS_PER_PART = 32_768;
const PART_MIME = 'application/octet-stream';

export const logStore = createRecordStore({
  name: 'log',
  version: 1,
  schema: logFileSchema,
  scope: 'account',
  listMediaKeys: ({ partKeys }) => partKeys,
});

type LogDetails = Pick<
  LogFile,
  'name' | 'terminalSerial' | 'headings' | 'sourceFiles' | 'overlapRowCount' | 'sinrRanges'
>;

/** Writes the record last, so a log is listed only once all of its rows are stored. */
export async function saveLog(
  table: LogTable,
  details: LogDetails,
  runner: TaskRunner,
): Promise<LogFile> {
  const rowCount = table.timesMs.length;
  const partKeys: string[] = [];
  try {
    for (let startIndex = 0; startIndex < rowCount; startIndex += ROWS_PER_PART) {
      const key = createMediaKey('logs', 'bin');
      partKeys.push(key);
      const bytes = encodeTable(sliceTable(table, startIndex, startIndex + ROWS_PER_PART));
      await saveMedia({ key, bytes, mime: PART_MIME });
      await runner.yieldIfDue();
    }
    const id = createId();
    const log = {
      ...details,
      ...getTimeRange(table),
      id,
      importedAt: Date.now(),
      rowCount,
      partKeys,
    };
    await saveRecord(logStore, id, log);
    return log;
  } catch (error) {
    await Promise.allSettled(partKeys.map(deleteMedia));
    throw error;
  }
}

export async function deleteLog({ id, partKeys }: LogFile): Promise<void> {
  await deleteRecord(logStore, id);
  await Promise.allSettled(partKeys.map(deleteMedia));
}

async function loadImportedTable(log: LogFile, runner: TaskRunner): Promise<LogTable> {
  const parts: LogTable[] = [];
  for (const key of log.partKeys) {
    const bytes = await readMedia(key);
    const part = bytes && decodeTable(bytes, log.headings);
    parts.push(...(part ? [part] : []));
    await runner.yieldIfDue();
  }
  const table = await runner.runTask(concatenateTables(parts));
  if (table.timesMs.length !== log.rowCount) {
    throw new UserFacingError('The copy on this phone is damaged. Delete it and import it again.');
  }
  return table;
}

async function loadReadingsTable(terminalId: string): Promise<LogTable> {
  const terminal = getRecord(terminalRecordStore, terminalId);
  const points = terminal ? await readHistoryPoints(terminal) : [];
  if (points.length === 0) {
    throw new UserFacingError(
      'No readings are saved yet. Connect to the terminal to collect some.',
    );
  }
  return createReadingsTable(points);
}

export async function loadLogTable({ kind, id }: LogSource, runner: TaskRunner): Promise<LogTable> {
  if (kind === 'readings') {
    return loadReadingsTable(id);
  }
  const log = getRecord(logStore, id);
  if (!log) {
    throw new UserFacingError('This log was deleted. Go back to choose another.');
  }
  return loadImportedTable(log, runner);
}

export async function loadLogAnalysis(source: LogSource, runner: TaskRunner): Promise<LogAnalysis> {
  const table = await loadLogTable(source, runner);
  return runner.runTask(analyzeLog(table, getRecord(logStore, source.id)?.sinrRanges));
}
