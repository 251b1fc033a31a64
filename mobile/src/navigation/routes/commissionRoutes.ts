import { CommissioningScreen } from '../../screens/commission/CommissioningScreen';
import { EphemerisFilesScreen } from '../../screens/commission/EphemerisFilesScreen';
import { EphemerisScreen } from '../../screens/commission/EphemerisScreen';
import type { RouteGroup } from '../../types/navigation.types';
import type { CommissionParams } from '../../types/routes/commission.types';

export const commissionRoutes: RouteGroup<CommissionParams> = {
  screens: {
    Ephemeris: EphemerisScreen,
    Commissioning: CommissioningScreen,
    EphemerisFiles: EphemerisFilesScreen,
  },
};
