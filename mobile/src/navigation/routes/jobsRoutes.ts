import { InstallationsScreen } from '../../screens/jobs/InstallationsScreen';
import type { RouteGroup } from '../../types/navigation.types';
import type { JobsParams } from '../../types/routes/jobs.types';

export const jobsRoutes: RouteGroup<JobsParams> = {
  screens: {
    Installations: InstallationsScreen,
  },
};
