import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { AccountParams } from './routes/account.types';
import type { CloudParams } from './routes/cloud.types';
import type { CommissionParams } from './routes/commission.types';
import type { JobsParams } from './routes/jobs.types';
import type { LogsParams } from './routes/logs.types';
import type { MonitorParams } from './routes/monitor.types';
import type { ReportParams } from './routes/report.types';
import type { SkyParams } from './routes/sky.types';
import type { SupportParams } from './routes/support.types';
import type { SweepParams } from './routes/sweep.types';

export type RouteParams = AccountParams &
  CloudParams &
  CommissionParams &
  JobsParams &
  LogsParams &
  MonitorParams &
  ReportParams &
  SkyParams &
  SupportParams &
  SweepParams;

export type RouteName = keyof RouteParams;

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<RouteParams, Name>;

export type AppNavigation = NativeStackNavigationProp<RouteParams>;

/** One subject's part of the signed-in app. */
export interface RouteGroup<Params> {
  screens: { [Name in keyof Params & RouteName]: ComponentType<ScreenProps<Name>> };
  /** Mounted once for each signed-in user. It starts and stops the subject's background work. */
  Lifecycle?: ComponentType;
  /** Rendered under the header of every screen. */
  StatusStrip?: ComponentType;
}
