import { useEffect } from 'react';
import { requestFastPolling } from '../store/terminal/linkStore';

/** Polls each second while the caller is mounted and `isEnabled`. */
export function useFastPolling(isEnabled = true): void {
  useEffect(() => (isEnabled ? requestFastPolling() : undefined), [isEnabled]);
}
