import { OVERVIEW_SCENES } from '@boresight/mobile/src/constants/drawings/scenes/overviewScenes';
import { createCsvFile } from '../../test/e2e/support/csvFile';
import { getButton, getField, getVisibleText } from '../../test/e2e/support/screenControls';
import { createEphemerisSample } from '../samples/ephemerisSample';
import type { Storyboard } from './shotRecorder';

/** Starts on Ephemeris. */
export const COMMISSION_STORYBOARD: Storyboard<'commission'> = {
  ephemeris: (recorder) => recorder.addScene(OVERVIEW_SCENES.ephemerisUpload),
  upload: async (recorder, { app, page, terminal }) => {
    const file = createCsvFile('ltef.csv', createEphemerisSample(Date.now()));
    await app.pickFiles(file, () => recorder.captureTap(getButton(page, 'Choose a file')));
    terminal.setControls({ failingCheck: 'level' });
    await recorder.captureTap(getButton(page, 'Upload and commission'));
  },
  failure: async (recorder, { page, terminal }) => {
    const dialog = page.getByRole('alertdialog');
    await dialog.waitFor();
    await recorder.captureApp();
    // This check stays running, so the next shot shows a run in progress.
    terminal.setControls({ failingCheck: 'trueNorth' });
    await recorder.captureTap(dialog.getByRole('button', { name: 'Retry' }));
  },
  checks: async (recorder, { page, terminal }) => {
    await getVisibleText(page, 'Finding true north').waitFor();
    await recorder.captureApp();
    terminal.setControls({ failingCheck: 'none' });
  },
  online: async (recorder, { page }) => {
    recorder.addScene(OVERVIEW_SCENES.satelliteLink);
    await recorder.captureTap(getButton(page, 'Continue to report'));
  },
  report: async (recorder, { page }) => {
    await recorder.captureTap(getField(page, 'Site name'));
    await getField(page, 'Site name').fill('Harbour depot');
    await recorder.captureTap(getButton(page, 'Generate PDF'));
  },
  pdf: async (recorder, { page }) => {
    await recorder.captureTap(getButton(page, 'View PDF'));
    await page.getByRole('img', { name: 'Page 2 of' }).waitFor({ state: 'attached' });
    await recorder.captureApp();
  },
};
