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

/** A permission changes in the phone's Settings, so the app goes to the background and returns. */
function simulateSettingsVisit(): void {
  Object.defineProperty(document, 'visibilityState', { value: 'hidden', configurable: true });
  document.dispatchEvent(new Event('visibilitychange'));
  Reflect.deleteProperty(document, 'visibilityState');
  document.dispatchEvent(new Event('visibilitychange'));
}

export function simulatePermissions(): void {
  useDeviceStore.subscribe((current, previous) => {
    const settings = Object.values(SETTING_BY_PERMISSION_NAME);
    if (settings.some((name) => previous[name] !== 'prompt' && previous[name] !== current[name])) {
      simulateSettingsVisit();
    }
  });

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
