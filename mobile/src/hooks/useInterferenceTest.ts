import { useState } from 'react';
import { selectLiveDriver, useLinkStore } from '../store/terminal/linkStore';
import type { Reading } from '../types/reading.types';
import { useAsyncAction } from './useAsyncAction';
import { useClockValue } from './useClockValue';

const TEST_TIMEOUT_MS = 60_000;
/** A poll that was in flight at the start still carries the previous verdict. */
const MIN_TEST_DURATION_MS = 1000;

interface InterferenceTest {
  /** Null when the terminal cannot run a test. */
  startTest: (() => void) | null;
  isTesting: boolean;
}

export function useInterferenceTest(reading: Reading | null): InterferenceTest {
  const driver = useLinkStore(selectLiveDriver);
  const [startedAt, setStartedAt] = useState(-Infinity);
  const [startTest, isStarting] = useAsyncAction(async () => {
    await driver?.startInterferenceTest?.();
    setStartedAt(Date.now());
  }, 'Could not start the test');
  const isWithinTimeout = useClockValue((nowMs) => Math.abs(nowMs - startedAt) < TEST_TIMEOUT_MS);

  if (!reading || !driver?.startInterferenceTest) {
    return { startTest: null, isTesting: false };
  }
  const hasNewVerdict =
    reading.lteInterference !== null && reading.at - startedAt >= MIN_TEST_DURATION_MS;
  return { startTest, isTesting: isStarting || (isWithinTimeout && !hasNewVerdict) };
}
