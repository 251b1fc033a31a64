import { openWizardPage, prepareJob } from '../../e2e/support/jobFlow';
import { getButton, openDockItem } from '../../e2e/support/screenControls';
import { raiseRecordVersion } from '../../e2e/support/storedRecords';
import { injectPortFault, pressButtons } from '../support/actions';
import type { ScreenState } from '../support/scenario';

/** AsyncStorage awaits what localStorage returns. The fault lasts until the next launch. */
function injectRecordReadFault(page, fault: 'hang' | 'reject') {
  return page.evaluate((isHanging) => {
    const { getItem } = Storage.prototype;
    Storage.prototype.getItem = function (key) {
      if (!key.startsWith('record.')) {
        return getItem.call(this, key);
      }
      return isHanging ? new Promise(() => {}) : Promise.reject(new Error(`Cannot read ${key}`));
    };
  }, fault === 'hang');
}

export const FAULT_STATES: ScreenState[] = [
  {
    id: 'PreSetup.loading',
    reach: async ({ app, page }) => {
      await app.launchSignedIn();
      await prepareJob(page);
      await app.launch();
      await openDockItem(page, 'Installations');
      await injectRecordReadFault(page, 'hang');
      await pressButtons(page, 'UT12345678');
      await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
    },
    expectedText: /^Installation$/,
  },
  {
    id: 'PreSetup.error',
    reach: async ({ app, page }) => {
      await app.launch();
      await openDockItem(page, 'Installations');
      await injectPortFault(page, 'recordFiles', 'readText', 'reject');
      await injectRecordReadFault(page, 'reject');
      await pressButtons(page, 'UT12345678');
    },
    expectedText: 'could not be read',
  },
  {
    id: 'Sweep.cameraDenied',
    reach: async ({ app, page }) => {
      await app.launch();
      await pressButtons(page, 'Job in progress', 'Continue', 'Sweep the sky');
      await getButton(page, 'Hold to trace').waitFor();
      await app.setDevice({ cameraPermission: 'denied', hasSensors: false });
    },
    expectedText: 'Type the sectors instead',
  },
  {
    id: 'ObstructionScan.cameraDenied',
    reach: ({ page }) => pressButtons(page, 'Type the sectors instead'),
    expectedText: 'Camera access is off',
  },
  {
    id: 'Alignment.noSensors',
    reach: ({ page }) => openWizardPage(page, 'Tilt and heading'),
    expectedText: 'No tilt reading',
  },
  {
    id: 'Home.unreadableRecord',
    reach: async ({ app, page }) => {
      await app.kill();
      await raiseRecordVersion(page, 'installation');
      await app.launch();
    },
    expectedText: 'could not be opened',
  },
  {
    id: 'Storage.setAside',
    reach: ({ page }) => pressButtons(page, 'See why'),
    expectedText: 'Saved by a newer Boresight',
  },
  {
    id: 'PdfViewer.error',
    reach: async ({ page }) => {
      await page.route('**/*.pdf', (route) => route.fulfill({ body: 'Not a PDF' }));
      await pressButtons(page, 'Back');
      await openDockItem(page, 'Support');
      await pressButtons(page, 'Installer’s manual');
    },
    expectedText: 'could not be shown',
  },
  {
    id: 'VideoGuide.error',
    reach: async ({ page }) => {
      await page.route('**/*.mp4', (route) => route.fulfill({ body: 'Not a video' }));
      await pressButtons(page, 'Back', 'Step 1');
    },
    expectedText: 'could not play the video',
  },
];
