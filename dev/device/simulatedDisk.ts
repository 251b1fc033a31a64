import { DEVICE_SETTINGS_KEY } from './deviceSettings';
import { useDeviceStore } from './deviceStore';

export function assertDiskHasSpace(): void {
  if (useDeviceStore.getState().isDiskFull) {
    throw new Error('write failed: ENOSPC (No space left on device)');
  }
}

/** AsyncStorage writes to localStorage in a browser, so a full disk fails those writes too. */
export function simulateDisk(): void {
  const { setItem } = Storage.prototype;
  Storage.prototype.setItem = function (key, value) {
    if (key !== DEVICE_SETTINGS_KEY) {
      assertDiskHasSpace();
    }
    setItem.call(this, key, value);
  };
}
