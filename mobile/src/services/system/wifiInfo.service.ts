import type { WifiInfo } from '../../types/ports.types';
import { getPorts } from '../ports.service';

const UNKNOWN_WIFI: WifiInfo = { isConnected: false, ssid: null, ipAddress: null };

/** Never rejects: the details only explain a connection, and must not prevent one. */
export function readWifiInfo(): Promise<WifiInfo> {
  return getPorts()
    .wifi.getInfo()
    .catch(() => UNKNOWN_WIFI);
}
