import { createEphemerisSample } from '../../../dev/samples/ephemerisSample';
import { submitWarranty } from '../../e2e/support/cloudFlow';
import {
  createEphemerisFile,
  openEphemerisPage,
  pickEphemeris,
} from '../../e2e/support/commissionFlow';
import { createCsvFile } from '../../e2e/support/csvFile';
import { openWizardPage } from '../../e2e/support/jobFlow';
import { importLogFiles } from '../../e2e/support/logFlow';
import { pickPhotos } from '../../e2e/support/reportFlow';
import { expectScreen, getRow, openDockItem } from '../../e2e/support/screenControls';
import { EAST_WALL } from '../../e2e/support/skyFlow';
import { createPhotoFile } from '../../support/photoFixtures';
import { fillFields, pressButtons } from '../support/actions';
import type { ScreenState } from '../support/scenario';

export const CONFIRMATION_STATES: ScreenState[] = [
  {
    id: 'Ephemeris.fewSatellitesPopup',
    reach: async ({ app, page }) => {
      await app.launchSignedIn();
      await openEphemerisPage(page, { sectors: [EAST_WALL], headingDeg: 90 });
      await pickEphemeris(app, createEphemerisFile(createEphemerisSample(Date.now(), 5)));
      await pressButtons(page, 'Upload and commission');
    },
    expectedText: 'Use this ephemeris?',
  },
  {
    id: 'Commissioning.againPopup',
    reach: ({ page }) => pressButtons(page, 'Upload anyway', 'Commission again'),
    expectedText: 'Commission again?',
  },
  {
    id: 'BlockageSettings.resetPopup',
    reach: async ({ page }) => {
      await pressButtons(page, 'Cancel');
      await openWizardPage(page, 'Blockage settings');
      await pressButtons(page, 'Start again');
    },
    expectedText: 'Start this sky again?',
  },
  {
    id: 'BlockageSettings.deletePopup',
    reach: async ({ page }) => {
      await pressButtons(page, 'Cancel');
      await getRow(page, /East.*a day/).click();
      await pressButtons(page, 'Delete sector');
    },
    expectedText: 'Delete this sector?',
  },
  {
    id: 'LoadData.replacePopup',
    reach: async ({ page }) => {
      await pressButtons(page, 'Cancel', 'Close');
      await openWizardPage(page, 'Blockage pre-setup');
      await pressButtons(page, 'Load Data', 'Terminal');
    },
    expectedText: 'Replace the sectors?',
  },
  {
    id: 'PreSetup.serialChangePopup',
    reach: async ({ page }) => {
      await pressButtons(page, 'Cancel', 'Back', 'Serial number');
      await fillFields(page, { 'Serial number': 'UT87654321' });
      await pressButtons(page, 'Save serial');
    },
    expectedText: 'Commission again?',
  },
  {
    id: 'ReportPhoto.removePopup',
    reach: async ({ app, page }) => {
      await pressButtons(page, 'Cancel', 'Close', 'Discard');
      await openWizardPage(page, 'Installation report');
      await pressButtons(page, 'Photos');
      await pickPhotos(app, await createPhotoFile('roof.jpg'));
      await pressButtons(page, 'Photo 1', 'Remove photo');
    },
    expectedText: 'Remove this photo?',
  },
  {
    id: 'ServiceTest.discardPopup',
    reach: ({ page }) =>
      pressButtons(
        page,
        'Cancel',
        'Back',
        'Back',
        'Service test',
        'Start test',
        'Stop test',
        'Remove from report',
      ),
    expectedText: 'Discard this result?',
  },
  {
    id: 'Logs.deletePopup',
    reach: async ({ app, page }) => {
      await app.launch();
      await importLogFiles(app, createCsvFile('roof.csv', 't,sinr\n1741953600,4\n'));
      await expectScreen(page, 'Log analysis');
      await pressButtons(page, 'Back', 'Delete roof.csv');
    },
    expectedText: 'Delete this log?',
  },
  {
    id: 'Survey.deletePopup',
    reach: async ({ page }) => {
      await pressButtons(page, 'Cancel');
      await openDockItem(page, 'Home');
      await pressButtons(page, 'Sky surveys', 'Survey a spot', 'Delete survey');
    },
    expectedText: 'Delete this survey?',
  },
  {
    id: 'Warranties.discardPopup',
    reach: async ({ app, page }) => {
      await app.setDevice({ internet: 'offline' });
      await pressButtons(page, 'Cancel', 'Back', 'Back');
      await submitWarranty(page);
      await pressButtons(page, 'Discard');
    },
    expectedText: 'Discard this warranty?',
  },
  {
    id: 'DeleteAccount.confirmPopup',
    reach: async ({ page }) => {
      await pressButtons(page, 'Cancel', 'Back', 'Profile', 'Delete account');
      await fillFields(page, { Password: 'roof-ladder-42' });
      await pressButtons(page, 'Delete my account');
    },
    expectedText: 'Delete your account?',
  },
  {
    id: 'Settings.disconnectPopup',
    reach: ({ page }) => pressButtons(page, 'Cancel', 'Back', 'Back', 'Disconnect'),
    expectedText: 'Disconnect this terminal?',
  },
];
