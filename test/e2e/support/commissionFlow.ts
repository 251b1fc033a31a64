import type { Page } from '@playwright/test';
import { createEphemerisSample } from '../../../dev/samples/ephemerisSample';
import type { AppDriver } from './appDriver';
import { createCsvFile } from './csvFile';
import { openWizardPage, prepareJob } from './jobFlow';
import { expectScreen, getButton } from './screenControls';
import { completeBlockage } from './skyFlow';
import { connectTerminal } from './terminalFlow';

export function createEphemerisFile(text = createEphemerisSample(Date.now()), name = 'ltef.csv') {
  return createCsvFile(name, text);
}

/** On the Ephemeris page. `file` is a path or the result of `createEphemerisFile`. */
export async function pickEphemeris(app: AppDriver, file = createEphemerisFile()) {
  await app.pickFiles(file, () => getButton(app.page, 'Choose a file').click());
}

/** From the Ephemeris page, with the terminal connected, to the running checks. */
export async function startCommissioning(app: AppDriver) {
  await pickEphemeris(app);
  await getButton(app.page, 'Upload and commission').click();
}

/** From the Ephemeris page, with the terminal connected, to the Installation report. */
export async function completeCommissioning(app: AppDriver) {
  await startCommissioning(app);
  await getButton(app.page, 'Continue to report').click();
  await expectScreen(app.page, 'Installation report');
}

/** From Home, connects the terminal and takes a new job to the Ephemeris page. */
export async function openEphemerisPage(page: Page, { serial, ...sky } = {}) {
  await connectTerminal(page);
  await prepareJob(page, { serial });
  await completeBlockage(page, sky);
  await openWizardPage(page, 'Ephemeris');
}
