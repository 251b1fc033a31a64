import type { WifiInfo, WifiLink } from '@boresight/mobile/src/types/ports.types';
import type { DeviceSettings } from '../device/deviceSettings';
import { useDeviceStore } from '../device/deviceStore';
import { hasLoopbackHost } from '../device/simulatedNetwork';

const WIFI_NETWORKS: Record<DeviceSettings['wifi'], WifiInfo> = {
  terminal: { isConnected: true, ssid: 'Terminal-Setup', ipAddress: '192.168.100.23' },
  other: { isConnected: true, ssid: 'Site-Office', ipAddress: '10.20.0.57' },
  off: { isConnected: false, ssid: null, ipAddress: null },
};

export const browserWifi: WifiLink = {
  async getInfo() {
    const { wifi, locationPermission } = useDeviceStore.getState();
    // Both phone platforms hide the SSID without the location permission.
    return { ...WIFI_NETWORKS[wifi], ...(locationPermission !== 'granted' && { ssid: null }) };
  },

  async fetch(url, request) {
    // Only loopback is on the simulated Wi-Fi: the developer's own network is never called.
    if (useDeviceStore.getState().wifi !== 'terminal' || !hasLoopbackHost(new URL(url))) {
      throw new TypeError('Network request failed');
    }
    return fetch(url, { ...request, cache: 'no-store', credentials: 'omit', redirect: 'manual' });
  },
};
