import { existsSync } from 'node:fs';
import path from 'node:path';
import { createShutdownSignal, runCommand } from '../../dev/processes/childProcesses';
import { reportFailure, SetupError } from '../../dev/processes/prerequisites';
import { runWithEmulators } from '../emulators/runWithEmulators';

const REQUIRED_FILES = [
  'ephemeris/ltef.csv',
  'logs/hl1120w-tracking.csv',
  'north/WMM2025_TEST_VALUES.txt',
  'sky/cases.json',
  'sky/city-skyline.txt',
  'sky/oneweb-2026-03-26.tle',
  ...['1PEF224A4', 'CNK8181G2C', 'FW727'].map((text) => `labels/${text}.png`),
  ...[1, 2, 3, 4, 5, 6, 7, 8].map((orientation) => `photos/Landscape_${orientation}.jpg`),
  ...[1, 3, 6, 8].map((orientation) => `photos/Portrait_${orientation}.jpg`),
];

async function main([directory, ...playwrightArgs]: string[]): Promise<void> {
  if (!directory) {
    throw new SetupError('Usage: npm run test:reference -- DIRECTORY [PLAYWRIGHT_ARGUMENT...]');
  }
  const dataDirectory = path.resolve(process.env.INIT_CWD ?? '.', directory);
  const missingFiles = REQUIRED_FILES.filter((file) => !existsSync(path.join(dataDirectory, file)));
  if (missingFiles.length > 0) {
    throw new SetupError(`Missing from ${dataDirectory}: ${missingFiles.join(', ')}`);
  }

  process.env.REFERENCE_DATA_DIRECTORY = dataDirectory;
  const args = ['test', '--config', 'test/reference/playwright.config.ts', ...playwrightArgs];
  const signal = createShutdownSignal();
  const runTests = (): Promise<number> => runCommand('playwright', args, { signal });
  process.exitCode = await runWithEmulators(runTests, signal);
}

main(process.argv.slice(2)).catch(reportFailure);
