import { createShutdownSignal, runCommand } from '../../dev/processes/childProcesses';
import { reportFailure, SetupError } from '../../dev/processes/prerequisites';
import { runWithEmulators } from './runWithEmulators';

async function main([command, ...args]: string[]): Promise<void> {
  if (!command) {
    throw new SetupError('Usage: withEmulators.ts COMMAND [ARGUMENT...]');
  }
  const signal = createShutdownSignal();
  process.exitCode = await runWithEmulators(() => runCommand(command, args, { signal }), signal);
}

main(process.argv.slice(2)).catch(reportFailure);
