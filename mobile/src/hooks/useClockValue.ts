import { useSyncExternalStore } from 'react';
import type { Unsubscribe } from '../types/ports.types';

const TICK_INTERVAL_MS = 1000;

function subscribeToClock(onTick: () => void): Unsubscribe {
  const timer = setInterval(onTick, TICK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Evaluates `getValue` each second, and renders again only when its result changes. */
export function useClockValue<Value extends string | boolean | null>(
  getValue: (nowMs: number) => Value,
): Value {
  return useSyncExternalStore(subscribeToClock, () => getValue(Date.now()));
}
