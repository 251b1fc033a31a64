const FIRST_DELAY_MS = 2000;
// A terminal's Wi-Fi gains the internet without a network event, so the cap stays low.
const MAX_DELAY_MS = 120_000;

/** Exponential backoff. `jitter`, from 0 to 1, selects a delay in the upper half of the step. */
export function getRetryDelayMs(failureCount: number, jitter: number): number {
  const stepMs = Math.min(FIRST_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  return (stepMs * (1 + jitter)) / 2;
}
