import { createEphemerisSample } from '../../../dev/samples/ephemerisSample';
import type { AppDriver } from './appDriver';
import { expectScreen, getButton } from './jobFlow';

export function createEphemerisFile(text = createEphemerisSample(Date.now()), name = 'ltef.csv') {
  return { name, mimeType: 'text/csv', buffer: Buffer.from(text) };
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
