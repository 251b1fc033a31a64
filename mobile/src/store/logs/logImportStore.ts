import { create } from 'zustand';
import { getUserMessage, UserFacingError } from '../../domain/errors';
import { countRows, joinLogs } from '../../domain/logs/logJoining';
import { createLogName } from '../../domain/logs/logLabels';
import { assertRowCount } from '../../domain/logs/reader/logLimits';
import { readLog, type ReadOptions } from '../../services/logs/logReader.service';
import { createTaskRunner, type TaskRunner } from '../../services/scheduling/taskRunner.service';
import type { LogFile, LogInput, ParsedLog, SourceFile } from '../../types/log.types';
import { saveLog } from './logStore';

const MAX_LISTED_REFUSALS = 3;

interface LogImportState {
  /** Null while no import runs. */
  controller: AbortController | null;
  fileName: string;
  /** Whole percent, so that the screen redraws at most a hundred times. */
  progressPct: number;
}

export const useLogImportStore = create<LogImportState>(() => ({
  controller: null,
  fileName: '',
  progressPct: 0,
}));

async function readInput(input: LogInput, options: ReadOptions): Promise<ParsedLog> {
  const source = await input.openSource();
  try {
    return await readLog(source, options);
  } finally {
    source.close();
  }
}

/** A file that cannot be read is recorded with its reason, and the others go on. */
async function readInputs(
  inputs: readonly LogInput[],
  runner: TaskRunner,
): Promise<{ logs: ParsedLog[]; sourceFiles: SourceFile[] }> {
  const logs: ParsedLog[] = [];
  const sourceFiles: SourceFile[] = [];
  for (const [index, input] of inputs.entries()) {
    const { name } = input;
    const onProgress = (fraction: number): void => {
      const progressPct = Math.floor((100 * (index + fraction)) / inputs.length);
      useLogImportStore.setState({ fileName: name, progressPct });
    };
    onProgress(0);
    try {
      const log = await readInput(input, { runner, onProgress });
      logs.push(log);
      sourceFiles.push({ name, issues: log.issues, refusal: null });
    } catch (error) {
      const refusal = getUserMessage(error, 'This file could not be opened. Choose it again.');
      sourceFiles.push({ name, issues: [], refusal });
    }
    assertRowCount(countRows(logs));
    await runner.yieldIfDue();
  }
  return { logs, sourceFiles };
}

async function runImport(
  inputs: readonly LogInput[],
  terminalSerial: string | null,
  runner: TaskRunner,
): Promise<LogFile> {
  const { logs, sourceFiles } = await readInputs(inputs, runner);
  if (logs.length === 0) {
    const refusals = sourceFiles.map(({ name, refusal }) => `${name}: ${refusal}`);
    throw new UserFacingError(refusals.slice(0, MAX_LISTED_REFUSALS).join('\n\n'));
  }
  const { table, ...joinDetails } = await runner.runTask(joinLogs(logs));
  const name = createLogName(sourceFiles.filter((file) => !file.refusal).map((file) => file.name));
  return saveLog(table, { ...joinDetails, name, terminalSerial, sourceFiles }, runner);
}

/** The screen returns to idle at once, even while a request to the terminal is still open. */
export function cancelLogImport(): void {
  useLogImportStore.getState().controller?.abort();
  useLogImportStore.setState({ controller: null });
}

/** Joins `inputs` into one saved log. Resolves to null when cancelled. */
export async function importLog(
  inputs: readonly LogInput[],
  terminalSerial: string | null,
): Promise<LogFile | null> {
  cancelLogImport();
  const controller = new AbortController();
  useLogImportStore.setState({ controller });
  try {
    return await runImport(inputs, terminalSerial, createTaskRunner(controller.signal));
  } catch (error) {
    if (controller.signal.aborted) {
      return null;
    }
    throw error;
  } finally {
    if (!controller.signal.aborted) {
      useLogImportStore.setState({ controller: null });
    }
  }
}
