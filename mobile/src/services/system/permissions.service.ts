import type { PermissionResponse } from 'expo';
import { Camera } from 'expo-camera';
import { getForegroundPermissionsAsync, requestForegroundPermissionsAsync } from 'expo-location';
import type { PermissionName, PermissionState } from '../../types/permission.types';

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

/** On Android a request pauses the app, and with it polling, even when nothing is left to ask. */
async function runOperation(
  name: PermissionName,
  operation: PermissionOperation,
): Promise<PermissionResponse> {
  const { read, request } = PERMISSION_CALLS[name];
  const response = await read();
  return operation === 'request' && !response.granted ? request() : response;
}

/** Never rejects: a permission that cannot be queried is treated as denied. */
export function queryPermission(
  name: PermissionName,
  operation: PermissionOperation,
): Promise<PermissionState> {
  return runOperation(name, operation)
    .then(getPermissionState)
    .catch(() => 'denied');
}
