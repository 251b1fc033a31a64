import type { RouteGroup } from '../../types/navigation.types';
import type { SkyParams } from '../../types/routes/sky.types';

export const skyRoutes: RouteGroup<SkyParams> = {
  screens: {},
};
