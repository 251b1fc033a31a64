import { registerPorts } from '@boresight/mobile/src/services/ports.service';
import { startOutbox } from '@boresight/mobile/src/store/outbox/outbox';
import { openRecordSession } from '@boresight/mobile/src/store/records/recordSession';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createMemoryStoragePorts } from './memoryStoragePorts';

const LONGEST_BACKOFF_MS = 120_000;

/** Starts the outbox of the user `owner`, with empty storage and fake timers. */
export async function startOutboxHarness() {
  jest.useFakeTimers();
  await AsyncStorage.clear();
  const firebase = { auth: { currentUser: { uid: 'owner' } } };
  const ports = { ...createMemoryStoragePorts(), firebase };
  registerPorts(ports);
  await openRecordSession('owner');
  return { ports, stop: startOutbox() };
}

/** Completes the work that waits for no timer. */
export function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

/** Lets each pending item retry at least `retryCount` times. */
export function advanceRetries(retryCount = 1) {
  return jest.advanceTimersByTimeAsync(retryCount * LONGEST_BACKOFF_MS);
}
