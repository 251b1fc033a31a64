import type { LogSource } from '../log.types';

export type LogsParams = {
  Logs: undefined;
  TerminalLogs: undefined;
  LogAnalysis: LogSource;
};
