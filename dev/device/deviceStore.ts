import { create } from 'zustand';
import { DEVICE_SETTINGS_KEY, deviceSettingsSchema, type DeviceSettings } from './deviceSettings';

function readDeviceSettings(): DeviceSettings {
  return deviceSettingsSchema.parse(JSON.parse(localStorage.getItem(DEVICE_SETTINGS_KEY) ?? '{}'));
}

/** The simulated phone's state. The panel and the app's frame share it through localStorage. */
export const useDeviceStore = create(readDeviceSettings);

export function updateDeviceSettings(changes: Partial<DeviceSettings>): void {
  useDeviceStore.setState(changes);
  localStorage.setItem(DEVICE_SETTINGS_KEY, JSON.stringify(useDeviceStore.getState()));
}

window.addEventListener('storage', ({ key }) => {
  if (key === DEVICE_SETTINGS_KEY) {
    useDeviceStore.setState(readDeviceSettings());
  }
});
