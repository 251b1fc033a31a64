import { useCallback, useEffect, useState } from 'react';
import { watchRetryTriggers } from '../services/system/appEvents.service';
import { readWifiInfo } from '../services/system/wifiInfo.service';
import type { WifiInfo } from '../types/ports.types';
import { usePermission } from './usePermission';

/** Null until the first read. Reads again when the network or the location permission changes. */
export function useWifiInfo(): [wifiInfo: WifiInfo | null, refreshWifiInfo: () => void] {
  const [wifiInfo, setWifiInfo] = useState<WifiInfo | null>(null);
  const { state: locationState } = usePermission('location');
  const refreshWifiInfo = useCallback(() => void readWifiInfo().then(setWifiInfo), []);
  useEffect(() => {
    refreshWifiInfo();
    return watchRetryTriggers(refreshWifiInfo);
  }, [locationState, refreshWifiInfo]);
  return [wifiInfo, refreshWifiInfo];
}
