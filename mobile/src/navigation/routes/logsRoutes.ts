import { LogAnalysisScreen } from '../../screens/logs/LogAnalysisScreen';
import { LogsLifecycle } from '../../screens/logs/LogsLifecycle';
import { LogsScreen } from '../../screens/logs/LogsScreen';
import { TerminalLogsScreen } from '../../screens/logs/TerminalLogsScreen';
import type { RouteGroup } from '../../types/navigation.types';
import type { LogsParams } from '../../types/routes/logs.types';

export const logsRoutes: RouteGroup<LogsParams> = {
  screens: { Logs: LogsScreen, TerminalLogs: TerminalLogsScreen, LogAnalysis: LogAnalysisScreen },
  Lifecycle: LogsLifecycle,
};
