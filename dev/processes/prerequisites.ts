import { spawnSync } from 'node:child_process';

/** A set-up problem that the developer can fix. It is printed as one line, with no stack trace. */
export class SetupError extends Error {}

export function requireCommand(command: string, versionFlag: string, advice: string): void {
  // macOS has a `java` stub on PATH even with no runtime installed, so the command has to run.
  if (spawnSync(command, [versionFlag], { stdio: 'ignore' }).status !== 0) {
    throw new SetupError(`"${command}" was not found on PATH. ${advice}`);
  }
}

export function reportFailure(error: unknown): void {
  console.error(error instanceof SetupError ? error.message : error);
  process.exitCode = 1;
}
