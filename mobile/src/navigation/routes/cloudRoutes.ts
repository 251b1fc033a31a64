import { useEffect } from 'react';
import { DeleteAccountScreen } from '../../screens/cloud/DeleteAccountScreen';
import { ProfileScreen } from '../../screens/cloud/ProfileScreen';
import { RolesScreen } from '../../screens/cloud/RolesScreen';
import { ShareReportScreen } from '../../screens/cloud/ShareReportScreen';
import { UploadsScreen } from '../../screens/cloud/UploadsScreen';
import { WarrantiesScreen } from '../../screens/warranty/WarrantiesScreen';
import { WarrantyFormScreen } from '../../screens/warranty/WarrantyFormScreen';
import { startOutbox } from '../../store/outbox/outbox';
import type { RouteGroup } from '../../types/navigation.types';
import type { CloudParams } from '../../types/routes/cloud.types';

function OutboxLifecycle(): null {
  useEffect(() => startOutbox(), []);
  return null;
}

export const cloudRoutes: RouteGroup<CloudParams> = {
  screens: {
    Profile: ProfileScreen,
    DeleteAccount: DeleteAccountScreen,
    Roles: RolesScreen,
    Uploads: UploadsScreen,
    Warranties: WarrantiesScreen,
    WarrantyForm: WarrantyFormScreen,
    ShareReport: ShareReportScreen,
  },
  Lifecycle: OutboxLifecycle,
};
