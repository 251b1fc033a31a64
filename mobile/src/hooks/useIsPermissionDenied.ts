import type { PermissionName } from '../types/permission.types';
import { usePermission } from './usePermission';

export function useIsPermissionDenied(name: PermissionName): boolean {
  const { state } = usePermission(name);
  return state === 'denied' || state === 'blocked';
}
