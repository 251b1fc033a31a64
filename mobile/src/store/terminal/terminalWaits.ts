import type { Reading } from '../../types/reading.types';
import { requestFastPolling, useLinkStore, type LinkStoreState } from './linkStore';

/** Longer than the timeout of a status request. */
const POLL_TIMEOUT_MS = 4000;

/** Polls each second until `predicate` holds. Resolves to false on timeout or disconnection. */
export function pollUntil(
  predicate: (state: LinkStoreState) => boolean,
  timeoutMs: number,
): Promise<boolean> {
  return new Promise((resolve) => {
    const releaseFastPolling = requestFastPolling();
    const timer = setTimeout(() => settleWait(false), timeoutMs);
    const unsubscribe = useLinkStore.subscribe((state) => {
      if (!state.driver || predicate(state)) {
        settleWait(state.driver !== null);
      }
    });

    function settleWait(isSatisfied: boolean): void {
      clearTimeout(timer);
      unsubscribe();
      releaseFastPolling();
      resolve(isSatisfied);
    }
  });
}

/** The result of the next poll, or null when it fails or no terminal is monitored. */
export async function pollReading(): Promise<Reading | null> {
  const previousState = useLinkStore.getState();
  if (previousState.driver) {
    await pollUntil(
      ({ reading, linkErrors, linkState }) =>
        reading !== previousState.reading ||
        linkErrors !== previousState.linkErrors ||
        linkState === 'otherTerminal',
      POLL_TIMEOUT_MS,
    );
  }
  const { reading } = useLinkStore.getState();
  return reading === previousState.reading ? null : reading;
}
