import { create } from 'zustand';
import {
  queryPermission,
  type PermissionOperation,
} from '../../services/system/permissions.service';
import type { PermissionName, PermissionState } from '../../types/permission.types';

export const usePermissionStore = create<Record<PermissionName, PermissionState>>(() => ({
  camera: 'checking',
  location: 'checking',
}));

async function updatePermission(
  name: PermissionName,
  operation: PermissionOperation,
): Promise<PermissionState> {
  const state = await queryPermission(name, operation);
  usePermissionStore.setState({ [name]: state });
  return state;
}

export function refreshPermission(name: PermissionName): Promise<PermissionState> {
  return updatePermission(name, 'read');
}

export function requestPermission(name: PermissionName): Promise<PermissionState> {
  return updatePermission(name, 'request');
}
