import { useIsFocused } from '@react-navigation/native';
import { noop } from 'es-toolkit';
import { useSyncExternalStore } from 'react';
import { formatAge } from '../domain/format/dates';
import { getOfflineReason } from '../domain/readings/onlineRule';
import { useLinkStore } from '../store/terminal/linkStore';
import type { Unsubscribe } from '../types/ports.types';
import type { OfflineReason, Reading } from '../types/reading.types';
import { useClockValue } from './useClockValue';
import { useIsTerminalConnected } from './useIsTerminalConnected';
import { useSettings } from './useSettings';

interface LatestReading {
  reading: Reading | null;
  /** Changes as the reading ages, with no further poll. */
  offlineReason: OfflineReason | null;
  /** The reading's age in words once it is no longer live, otherwise null. */
  staleAge: string | null;
}

function skipSubscription(): Unsubscribe {
  return noop;
}

/** A covered screen does not subscribe, so fast polling redraws only the screen in view. */
export function useLatestReading(): LatestReading {
  const subscribe = useIsFocused() ? useLinkStore.subscribe : skipSubscription;
  const reading = useSyncExternalStore(subscribe, () => useLinkStore.getState().reading);
  const isLinkUp = useIsTerminalConnected();
  const { statsIntervalSec } = useSettings();
  const offlineReason = useClockValue(
    (nowMs) => reading && getOfflineReason(reading, nowMs, statsIntervalSec),
  );
  const isLive = isLinkUp && offlineReason !== 'readingStale';
  const staleAge = useClockValue((nowMs) =>
    reading && !isLive ? formatAge(reading.at, nowMs) : null,
  );
  return { reading, offlineReason, staleAge };
}
