import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { SetupError } from './prerequisites';
import { resolveProjectPath } from './projectPaths';

const RETAINED_OUTPUT_LENGTH = 8000;

export interface BackgroundProcess {
  /** Resolves with the last of the output when the process ends, for any reason. */
  exited: Promise<string>;
  stop(): Promise<void>;
}

interface BackgroundProcessOptions extends Pick<SpawnOptions, 'cwd' | 'env'> {
  readyPattern: RegExp;
  /** Cancels the start-up. It has no effect once the process is ready. */
  signal?: AbortSignal;
}

/**
 * Aborts on Ctrl-C, `kill` or a closed terminal, and leaves the exit to the caller's clean-up. Run
 * the caller with `node --import tsx`: the tsx command kills a script that is slow to react.
 */
export function createShutdownSignal(): AbortSignal {
  const controller = new AbortController();
  for (const signalName of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signalName, () => controller.abort());
  }
  return controller.signal;
}

/** Runs `command` in the foreground and resolves with its exit code. */
export async function runCommand(
  command: string,
  args: string[],
  { signal, ...options }: SpawnOptions = {},
): Promise<number> {
  const child = spawn(command, args, { cwd: resolveProjectPath(), stdio: 'inherit', ...options });
  signal?.addEventListener('abort', () => child.kill('SIGINT'));
  const [exitCode] = await once(child, 'exit');
  return exitCode ?? 1;
}

/** Resolves once the output matches `readyPattern`, and rejects with the output on an early exit. */
export function startBackgroundProcess(
  command: string,
  args: string[],
  { readyPattern, signal, ...options }: BackgroundProcessOptions,
): Promise<BackgroundProcess> {
  signal?.throwIfAborted();
  // Detached, so that Ctrl-C reaches it once, through stop(). A second SIGINT skips its clean-up.
  const child = spawn(command, args, { ...options, detached: true, stdio: 'pipe' });
  let output = '';
  const exited = once(child, 'exit').then(() => output);

  async function stop(): Promise<void> {
    if (!child.killed) {
      child.kill('SIGINT');
    }
    await exited;
  }

  signal?.addEventListener('abort', stop);
  process.once('exit', stop);
  return new Promise((resolve, reject) => {
    function handleOutput(text: string): void {
      output = (output + text).slice(-RETAINED_OUTPUT_LENGTH);
      if (readyPattern.test(output)) {
        signal?.removeEventListener('abort', stop);
        resolve({ exited, stop });
      }
    }
    child.stdout.setEncoding('utf8').on('data', handleOutput);
    child.stderr.setEncoding('utf8').on('data', handleOutput);
    exited.then(() => reject(new SetupError(`"${command}" failed to start:\n${output}`)), reject);
  });
}
