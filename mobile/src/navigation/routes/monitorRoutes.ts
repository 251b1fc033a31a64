import { HomeScreen } from '../../screens/monitor/HomeScreen';
import type { RouteGroup } from '../../types/navigation.types';
import type { MonitorParams } from '../../types/routes/monitor.types';

export const monitorRoutes: RouteGroup<MonitorParams> = {
  screens: { Home: HomeScreen },
};
