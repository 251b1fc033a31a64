import { DEV_API_PATHS, SAMPLE_ORIGIN } from '../devApi';
import { useDeviceStore } from './deviceStore';

export function hasLoopbackHost({ hostname }: URL): boolean {
  return hostname === '127.0.0.1' || hostname === 'localhost';
}

function waitForAbort(signal?: AbortSignal | null): Promise<never> {
  return new Promise((_, reject) => {
    signal?.throwIfAborted();
    signal?.addEventListener('abort', () => reject(signal.reason));
  });
}

function simulateConnectivityEvents(): void {
  Object.defineProperty(navigator, 'onLine', {
    get: () => useDeviceStore.getState().internet !== 'offline',
  });
  useDeviceStore.subscribe(({ internet }, previous) => {
    if (internet !== previous.internet) {
      // NetInfo listens to `navigator.connection` where the browser has it, and to `window` elsewhere.
      window.dispatchEvent(new Event(internet === 'offline' ? 'offline' : 'online'));
      Reflect.get(navigator, 'connection')?.dispatchEvent(new Event('change'));
    }
  });
}

/** Applies the `internet` setting to `cloudHosts` and to every host that is not loopback. */
export function simulateNetwork(cloudHosts: string[]): void {
  const browserFetch = window.fetch.bind(window);

  window.fetch = async (input: RequestInfo | URL, init?: RequestInit) => {
    const url = new URL(input instanceof Request ? input.url : input, location.href);
    const needsInternet =
      url.protocol.startsWith('http') && (cloudHosts.includes(url.host) || !hasLoopbackHost(url));
    const { internet } = useDeviceStore.getState();
    if (needsInternet && internet === 'offline') {
      throw new TypeError('Network request failed');
    }
    if (needsInternet && internet === 'unresponsive') {
      return waitForAbort(init?.signal);
    }
    const isSample = url.origin === SAMPLE_ORIGIN;
    return browserFetch(isSample ? DEV_API_PATHS.samples + url.pathname : input, init);
  };

  simulateConnectivityEvents();
}
