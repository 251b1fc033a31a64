import { useCallback, useEffect } from 'react';
import { watchForeground } from '../services/system/appEvents.service';
import {
  refreshPermission,
  requestPermission,
  usePermissionStore,
} from '../store/system/permissionStore';
import type { PermissionName, PermissionState } from '../types/permission.types';

interface Permission {
  state: PermissionState;
  request(): Promise<PermissionState>;
}

/** Reads the state again on each return to the app, since Settings may have changed it. */
export function usePermission(
  name: PermissionName,
  { shouldRequestOnMount = false } = {},
): Permission {
  const state = usePermissionStore((states) => states[name]);
  useEffect(() => {
    void (shouldRequestOnMount ? requestPermission(name) : refreshPermission(name));
    return watchForeground((isInForeground) => {
      // Android's prompt puts the app in the background, where the permission reads as denied.
      if (isInForeground) {
        void refreshPermission(name);
      }
    });
  }, [name, shouldRequestOnMount]);
  return { state, request: useCallback(() => requestPermission(name), [name]) };
}
