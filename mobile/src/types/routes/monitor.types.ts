import type { WidgetId } from '../widget.types';
import type { JobParam } from './jobs.types';

export type MonitorParams = {
  Home: undefined;
  Connect: undefined;
  EditWidgets: undefined;
  WidgetDetail: { widgetId: WidgetId };
  PositioningDetail: undefined;
  AntennaDetail: undefined;
  EquipmentInformation: undefined;
  Settings: undefined;
  WifiSettings: undefined;
  Alignment: JobParam;
  LteCheck: JobParam;
};
