import { createShutdownSignal, runCommand } from '../../dev/processes/childProcesses';
import { reportFailure } from '../../dev/processes/prerequisites';
import { runWithEmulators } from '../emulators/runWithEmulators';
import { SCREENSHOT_DIRECTORY } from './support/screenshots';

/** `nameFilter` is a regular expression over names such as `Home.online.360-night`. */
async function main([nameFilter = '', ...playwrightArgs]: string[]): Promise<void> {
  process.env.SCREEN_NAME_FILTER = nameFilter;
  const args = ['test', '--config', 'test/screens/playwright.config.ts', ...playwrightArgs];
  const signal = createShutdownSignal();
  const runTests = (): Promise<number> => runCommand('playwright', args, { signal });
  process.exitCode = await runWithEmulators(runTests, signal);
  console.log(`The screenshots are in ${SCREENSHOT_DIRECTORY}`);
}

main(process.argv.slice(2)).catch(reportFailure);
