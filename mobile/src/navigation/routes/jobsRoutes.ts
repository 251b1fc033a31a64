import { InstallationsScreen } from '../../screens/jobs/InstallationsScreen';
import { AntennaScreen } from '../../screens/prepare/AntennaScreen';
import { ConnectionBoxScreen } from '../../screens/prepare/ConnectionBoxScreen';
import { MountScreen } from '../../screens/prepare/MountScreen';
import { SafetyScreen } from '../../screens/prepare/SafetyScreen';
import { SerialScreen } from '../../screens/prepare/SerialScreen';
import { StorageScreen } from '../../screens/settings/StorageScreen';
import type { RouteGroup } from '../../types/navigation.types';
import type { JobsParams } from '../../types/routes/jobs.types';

export const jobsRoutes: RouteGroup<JobsParams> = {
  screens: {
    Installations: InstallationsScreen,
    Safety: SafetyScreen,
    Antenna: AntennaScreen,
    Mount: MountScreen,
    Serial: SerialScreen,
    ConnectionBox: ConnectionBoxScreen,
    Storage: StorageScreen,
  },
};
