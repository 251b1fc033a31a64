import type { RouteGroup } from '../../types/navigation.types';
import type { LogsParams } from '../../types/routes/logs.types';

export const logsRoutes: RouteGroup<LogsParams> = {
  screens: {},
};
