import { GuideScreen } from '../../screens/support/GuideScreen';
import type { RouteGroup } from '../../types/navigation.types';
import type { SupportParams } from '../../types/routes/support.types';

export const supportRoutes: RouteGroup<SupportParams> = {
  screens: { Guide: GuideScreen },
};
