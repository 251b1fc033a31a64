import type { PermissionResponse } from 'expo';
import { Camera } from 'expo-camera';
import { getForegroundPermissionsAsync, requestForegroundPermissionsAsync } from 'expo-location';
import type { PermissionName, PermissionState } from '../types/permission.types';

export type PermissionOperation = 'read' | 'request';

const PERMISSION_CALLS: Record<
  PermissionName,
  Record<PermissionOperation, () => Promise<PermissionResponse>>
> = {
  camera: { read: Camera.getCameraPermissionsAsync, request: Camera.requestCameraPermissionsAsync },
  location: { read: getForegroundPermissionsAsync, request: requestForegroundPermissionsAsync },
};

function getPermissionState({ granted, status, canAskAgain }: PermissionResponse): PermissionState {
  if (granted) {
    return 'granted';
  }
  if (status === 'undetermined') {
    return 'notAsked';
  }
  return canAskAgain ? 'denied' : 'blocked';
}

/** Never rejects: a permission that cannot be queried is treated as denied. */
export function queryPermission(
  name: PermissionName,
  operation: PermissionOperation,
): Promise<PermissionState> {
  return PERMISSION_CALLS[name][operation]()
    .then(getPermissionState)
    .catch(() => 'denied');
}
