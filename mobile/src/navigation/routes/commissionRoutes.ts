import type { RouteGroup } from '../../types/navigation.types';
import type { CommissionParams } from '../../types/routes/commission.types';

export const commissionRoutes: RouteGroup<CommissionParams> = {
  screens: {},
};
