import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { getUserMessage } from '../domain/errors';
import type { NetworkSettings, TerminalDriver } from '../types/terminal.types';

interface NetworkResult {
  driver: TerminalDriver;
  settings?: NetworkSettings;
  errorMessage?: string;
}

/** Reads again each time the screen gains focus. The result is null while it loads. */
export function useNetworkSettings(
  driver: TerminalDriver | null,
): [result: NetworkResult | null, loadSettings: () => void] {
  const [result, setResult] = useState<NetworkResult | null>(null);
  const loadSettings = useCallback(() => {
    driver?.getNetworkSettings?.().then(
      (settings) => setResult({ driver, settings }),
      (error: unknown) => setResult({ driver, errorMessage: getUserMessage(error) }),
    );
  }, [driver]);
  useFocusEffect(loadSettings);
  return [result?.driver === driver ? result : null, loadSettings];
}
