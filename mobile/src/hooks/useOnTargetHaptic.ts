import { useEffect, useRef } from 'react';
import { playSuccessHaptic } from '../services/system/haptics.service';

/** A value that flickers across the tolerance must not vibrate at every crossing. */
const DEBOUNCE_MS = 400;

/** Vibrates each time `onTargetCount` rises. Null means that nothing is being measured. */
export function useOnTargetHaptic(onTargetCount: number | null): void {
  const settledCountRef = useRef(onTargetCount);
  useEffect(() => {
    const timer = setTimeout(() => {
      const settledCount = settledCountRef.current;
      if (onTargetCount !== null && settledCount !== null && onTargetCount > settledCount) {
        playSuccessHaptic();
      }
      settledCountRef.current = onTargetCount;
    }, DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [onTargetCount]);
}
