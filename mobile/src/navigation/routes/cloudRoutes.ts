import type { RouteGroup } from '../../types/navigation.types';
import type { CloudParams } from '../../types/routes/cloud.types';

export const cloudRoutes: RouteGroup<CloudParams> = {
  screens: {},
};
