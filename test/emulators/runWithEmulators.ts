import { createEmulatorEnvironment, fetchEmulatorHosts } from './emulatorHosts';
import { startEmulators } from './startEmulators';

/**
 * Runs `task` with the emulators' addresses in `process.env`. Emulators that FIREBASE_EMULATOR_HUB
 * already names are reused and left running.
 */
export async function runWithEmulators<Result>(
  task: () => Promise<Result>,
  signal?: AbortSignal,
): Promise<Result> {
  const emulators = process.env.FIREBASE_EMULATOR_HUB ? null : await startEmulators({ signal });
  try {
    const hosts = emulators?.hosts ?? (await fetchEmulatorHosts());
    Object.assign(process.env, createEmulatorEnvironment(hosts));
    return await task();
  } finally {
    if (emulators) {
      delete process.env.FIREBASE_EMULATOR_HUB;
      await emulators.stop();
    }
  }
}
