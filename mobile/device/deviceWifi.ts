import NetInfo, { type NetInfoWifiState } from '@react-native-community/netinfo';
import { Platform } from 'react-native';
import type { TerminalFetch, WifiInfo, WifiLink } from '../src/types/ports.types';
import { fetchOverWifi } from './wifiBoundFetch';

// What iOS reports for an interface with no address. Android omits the field.
const UNASSIGNED_IP_ADDRESS = '0.0.0.0';

async function getWifiInfo(): Promise<WifiInfo> {
  const { details } = (await NetInfo.fetch('wifi')) as Partial<NetInfoWifiState>;
  // NetInfo's `isConnected` describes the default route, which may be mobile data.
  if (!details?.ipAddress || details.ipAddress === UNASSIGNED_IP_ADDRESS) {
    return { isConnected: false, ssid: null, ipAddress: null };
  }
  return { isConnected: true, ssid: details.ssid ?? null, ipAddress: details.ipAddress };
}

/** iOS keeps addresses of the Wi-Fi's own subnet on the Wi-Fi. */
const fetchOverDefaultRoute: TerminalFetch = (url, request) =>
  fetch(url, {
    ...request,
    // Expo's fetch ignores the `cache` option, and a cached reading would pass for a live one.
    headers: { ...request.headers, 'Cache-Control': 'no-cache, no-store' },
    credentials: 'omit',
    redirect: 'manual',
  });

export const deviceWifi: WifiLink = {
  getInfo: getWifiInfo,
  fetch: Platform.OS === 'android' ? fetchOverWifi : fetchOverDefaultRoute,
};
