import { updateDeviceSettings, useDeviceStore } from './deviceStore';

type PermissionSetting = 'cameraPermission' | 'locationPermission';

const SETTING_BY_PERMISSION_NAME: Partial<Record<PermissionName, PermissionSetting>> = {
  camera: 'cameraPermission',
  geolocation: 'locationPermission',
};

/** Returns whether the permission is granted. */
export function requestPermission(setting: PermissionSetting): boolean {
  if (useDeviceStore.getState()[setting] === 'prompt') {
    updateDeviceSettings({ [setting]: 'granted' });
  }
  return useDeviceStore.getState()[setting] === 'granted';
}

export function simulatePermissions(): void {
  const queryBrowser = navigator.permissions.query.bind(navigator.permissions);
  navigator.permissions.query = async ({ name }) => {
    const setting = SETTING_BY_PERMISSION_NAME[name];
    if (!setting) {
      return queryBrowser({ name });
    }
    const state = useDeviceStore.getState()[setting];
    return Object.assign(new EventTarget(), { name, state, onchange: null });
  };
}
