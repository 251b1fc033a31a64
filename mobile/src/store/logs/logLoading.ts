import { UserFacingError } from '../../domain/errors';
import { analyzeLog } from '../../domain/logs/analysis/logAnalysis';
import { createReadingsTable } from '../../domain/logs/readingsTable';
import { concatenateTables } from '../../domain/logs/table/logTable';
import { decodeTable } from '../../domain/logs/table/tableCodec';
import type { TaskRunner } from '../../services/scheduling/taskRunner.service';
import { readHistoryPoints } from '../../services/storage/historyFiles.service';
import type { LogFile, LogSource, LogTable } from '../../types/log.types';
import type { LogAnalysis } from '../../types/logAnalysis.types';
import { readMedia } from '../media/mediaQueueStore';
import { getRecord } from '../records/recordStore';
import { terminalRecordStore } from '../terminal/terminalRecordStore';
import { logStore } from './logStore';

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
