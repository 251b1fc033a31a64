import type { ReactElement } from 'react';
import { Banner } from '../../components/base/Banner';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { getPorts } from '../../services/ports.service';
import { usePermissionStore } from '../../store/system/permissionStore';
import type { PermissionName } from '../../types/permission.types';
import type { IconName } from '../../types/theme.types';

const DENIAL_APPEARANCES: Record<PermissionName, { title: string; icon: IconName }> = {
  camera: { title: 'Camera access is off', icon: 'camera-off' },
  location: { title: 'Location access is off', icon: 'map-pin' },
};

interface PermissionBannerProps {
  name: PermissionName;
  /** Why the app needs the permission, and how to go on without it. */
  message: string;
}

/** Renders only after a denial. The screen reads or requests the permission. */
export function PermissionBanner({ name, message }: PermissionBannerProps): ReactElement | null {
  const state = usePermissionStore((states) => states[name]);
  const [openSettings] = useAsyncAction(
    () => getPorts().system.openAppSettings(),
    'Could not open Settings',
  );
  if (state !== 'denied' && state !== 'blocked') {
    return null;
  }
  return (
    <Banner
      {...DENIAL_APPEARANCES[name]}
      tone="caution"
      message={message}
      action={{ label: 'Open phone settings', onPress: openSettings }}
    />
  );
}
