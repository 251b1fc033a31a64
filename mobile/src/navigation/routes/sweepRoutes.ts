import { SweepScreen } from '../../screens/sweep/SweepScreen';
import type { RouteGroup } from '../../types/navigation.types';
import type { SweepParams } from '../../types/routes/sweep.types';

export const sweepRoutes: RouteGroup<SweepParams> = {
  screens: { Sweep: SweepScreen },
};
