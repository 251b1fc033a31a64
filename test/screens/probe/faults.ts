import type { AppPorts } from '@boresight/mobile/src/types/ports.types';

/** Layout and axe use shorter timers than this. Deadlines, polls and toasts use longer ones. */
const MIN_HELD_DELAY_MS = 500;

let pausedCallbacks: Map<number, () => void> | null = null;

export function interceptTimers() {
  const { setTimeout, clearTimeout } = window;
  window.setTimeout = (callback, delayMs = 0, ...args) => {
    const timerId = setTimeout(() => {
      if (pausedCallbacks && delayMs >= MIN_HELD_DELAY_MS) {
        pausedCallbacks.set(timerId, () => callback(...args));
      } else {
        callback(...args);
      }
    }, delayMs);
    return timerId;
  };
  window.clearTimeout = (timerId) => {
    pausedCallbacks?.delete(timerId);
    clearTimeout(timerId);
  };
}

export function pauseTimers() {
  pausedCallbacks ??= new Map();
}

export function resumeTimers() {
  pausedCallbacks?.forEach((callback) => callback());
  pausedCallbacks = null;
}

let pendingRestores: (() => void)[] = [];

/** Until `restorePorts`, calls of a port's method wait or reject. */
export function injectPortFault(
  portName: keyof AppPorts,
  methodName: string,
  fault: 'hang' | 'reject',
) {
  const port = window.appBridge.ports[portName];
  const method = port[methodName];
  const { promise: restoration, resolve } = Promise.withResolvers<void>();
  port[methodName] = (...args) =>
    fault === 'hang'
      ? restoration.then(() => method(...args))
      : Promise.reject(new Error(`Simulated failure of ${portName}.${methodName}`));
  pendingRestores.push(() => {
    port[methodName] = method;
    resolve();
  });
}

export function restorePorts() {
  pendingRestores.forEach((restore) => restore());
  pendingRestores = [];
}
