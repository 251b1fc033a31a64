import { ConnectScreen } from '../../screens/monitor/ConnectScreen';
import { EditWidgetsScreen } from '../../screens/monitor/EditWidgetsScreen';
import { HomeScreen } from '../../screens/monitor/HomeScreen';
import { LinkStrip } from '../../screens/monitor/LinkStrip';
import { MonitorLifecycle } from '../../screens/monitor/MonitorLifecycle';
import {
  AntennaDetailScreen,
  EquipmentInformationScreen,
  PositioningDetailScreen,
} from '../../screens/monitor/TerminalDetailScreens';
import { WidgetDetailScreen } from '../../screens/monitor/WidgetDetailScreen';
import { AlignmentScreen } from '../../screens/position/AlignmentScreen';
import { LteCheckScreen } from '../../screens/position/LteCheckScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import { WifiSettingsScreen } from '../../screens/settings/WifiSettingsScreen';
import type { RouteGroup } from '../../types/navigation.types';
import type { MonitorParams } from '../../types/routes/monitor.types';

export const monitorRoutes: RouteGroup<MonitorParams> = {
  screens: {
    Home: HomeScreen,
    Connect: ConnectScreen,
    EditWidgets: EditWidgetsScreen,
    WidgetDetail: WidgetDetailScreen,
    PositioningDetail: PositioningDetailScreen,
    AntennaDetail: AntennaDetailScreen,
    EquipmentInformation: EquipmentInformationScreen,
    Settings: SettingsScreen,
    WifiSettings: WifiSettingsScreen,
    Alignment: AlignmentScreen,
    LteCheck: LteCheckScreen,
  },
  Lifecycle: MonitorLifecycle,
  StatusStrip: LinkStrip,
};
