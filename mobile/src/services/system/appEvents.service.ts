import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { Unsubscribe } from '../../types/ports.types';

/** Must run before the first subscription, because `NetInfo.configure` drops all listeners. */
export function configureNetworkInfo(): void {
  // The default reachability probe calls a third-party address.
  NetInfo.configure({ reachabilityShouldRun: () => false, shouldFetchWiFiSSID: true });
}

/** iOS reports `inactive` behind a permission prompt, which still counts as the foreground. */
export function isAppInForeground(): boolean {
  return AppState.currentState !== 'background';
}

export function watchForeground(listener: (isInForeground: boolean) => void): Unsubscribe {
  let wasInForeground = isAppInForeground();
  const subscription = AppState.addEventListener('change', (appState) => {
    const isInForeground = appState !== 'background';
    if (isInForeground !== wasInForeground) {
      wasInForeground = isInForeground;
      listener(isInForeground);
    }
  });
  return () => subscription.remove();
}

/** Fires when a failed request may now succeed: on foreground, and on joining a network. */
export function watchRetryTriggers(listener: () => void): Unsubscribe {
  const unsubscribeFromForeground = watchForeground((isInForeground) => {
    if (isInForeground) {
      listener();
    }
  });
  let previousNetwork = '';
  const unsubscribeFromNetwork = NetInfo.addEventListener(
    ({ type, isConnected, isInternetReachable }) => {
      // Android also emits an event for each change of signal strength.
      const network = [type, isConnected, isInternetReachable].join();
      if (isConnected && network !== previousNetwork) {
        listener();
      }
      previousNetwork = network;
    },
  );
  return () => {
    unsubscribeFromForeground();
    unsubscribeFromNetwork();
  };
}
