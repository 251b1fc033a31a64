import { ConnectScreen } from '../../screens/monitor/ConnectScreen';
import { HomeScreen } from '../../screens/monitor/HomeScreen';
import { LinkStrip } from '../../screens/monitor/LinkStrip';
import { MonitorLifecycle } from '../../screens/monitor/MonitorLifecycle';
import { AlignmentScreen } from '../../screens/position/AlignmentScreen';
import { LteCheckScreen } from '../../screens/position/LteCheckScreen';
import type { RouteGroup } from '../../types/navigation.types';
import type { MonitorParams } from '../../types/routes/monitor.types';

export const monitorRoutes: RouteGroup<MonitorParams> = {
  screens: {
    Home: HomeScreen,
    Connect: ConnectScreen,
    Alignment: AlignmentScreen,
    LteCheck: LteCheckScreen,
  },
  Lifecycle: MonitorLifecycle,
  StatusStrip: LinkStrip,
};
