import { getTimeRange, sliceTable } from '../../domain/logs/table/logTable';
import { encodeTable } from '../../domain/logs/table/tableCodec';
import { createId } from '../../services/crypto.service';
import type { TaskRunner } from '../../services/scheduling/taskRunner.service';
import { logFileSchema, type LogFile, type LogTable } from '../../types/log.types';
import {
  BINARY_MIME,
  createMediaKey,
  deleteUnreferencedMedia,
  saveMedia,
} from '../media/mediaQueueStore';
import { createRecordStore } from '../records/recordStore';
import { deleteRecord, saveRecord } from '../records/transaction';

/** About 1 MB, so that no single write or read blocks the screen. */
const ROWS_PER_PART = 32_768;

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
      await saveMedia({ key, bytes, mime: BINARY_MIME });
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
    await deleteUnreferencedMedia(partKeys);
    throw error;
  }
}

export async function deleteLog({ id, partKeys }: LogFile): Promise<void> {
  await deleteRecord(logStore, id);
  await deleteUnreferencedMedia(partKeys);
}
