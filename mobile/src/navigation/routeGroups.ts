import type { RouteGroup, RouteParams } from '../types/navigation.types';
import { sessionRoutes, signedOutRoutes } from './routes/accountRoutes';
import { cloudRoutes } from './routes/cloudRoutes';
import { commissionRoutes } from './routes/commissionRoutes';
import { jobsRoutes } from './routes/jobsRoutes';
import { logsRoutes } from './routes/logsRoutes';
import { monitorRoutes } from './routes/monitorRoutes';
import { reportRoutes } from './routes/reportRoutes';
import { skyRoutes } from './routes/skyRoutes';
import { supportRoutes } from './routes/supportRoutes';
import { sweepRoutes } from './routes/sweepRoutes';

export type AnyRouteGroup = Omit<RouteGroup<RouteParams>, 'screens'> & {
  screens: Partial<RouteGroup<RouteParams>['screens']>;
};

// The first screen of the first group is the initial route.

export const SIGNED_OUT_GROUPS: readonly AnyRouteGroup[] = [signedOutRoutes];

export const SIGNED_IN_GROUPS: readonly AnyRouteGroup[] = [
  monitorRoutes,
  jobsRoutes,
  skyRoutes,
  sweepRoutes,
  commissionRoutes,
  reportRoutes,
  cloudRoutes,
  logsRoutes,
  supportRoutes,
  sessionRoutes,
];
