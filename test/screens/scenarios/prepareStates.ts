import { openWizardPage, prepareJob } from '../../e2e/support/jobFlow';
import { expectScreen, openDockItem } from '../../e2e/support/screenControls';
import { fillFields, pressButtons, selectOption } from '../support/actions';
import type { ScreenState } from '../support/scenario';

export const PREPARE_STATES: ScreenState[] = [
  {
    id: 'Installations.empty',
    reach: async ({ app, page }) => {
      await app.launchSignedIn();
      await openDockItem(page, 'Installations');
    },
    expectedText: 'No installations yet',
  },
  {
    id: 'Safety.pagesSheet',
    reach: ({ page }) => pressButtons(page, 'New installation', 'All pages'),
    expectedText: 'Go to a page',
  },
  {
    id: 'Ephemeris.notReady',
    reach: ({ page }) => pressButtons(page, 'Ephemeris'),
    expectedText: 'This step is not ready yet',
  },
  {
    id: 'Safety.full',
    reach: ({ page }) => openWizardPage(page, 'Safety measures'),
    expectedText: 'Before you climb',
  },
  {
    id: 'Antenna.empty',
    reach: ({ page }) => pressButtons(page, 'I have checked these hazards'),
    expectedText: 'Which antenna',
  },
  {
    id: 'Antenna.selected',
    reach: ({ page }) => selectOption(page, 'Flat panel, dual'),
    expectedText: 'Assembly guide',
  },
  {
    id: 'Mount.selected',
    reach: async ({ page }) => {
      await pressButtons(page, 'Continue');
      await expectScreen(page, 'Mount type');
      await page.getByRole('radio').first().click();
    },
    expectedText: 'Mount guide',
  },
  {
    id: 'Serial.empty',
    reach: ({ page }) => pressButtons(page, 'Continue'),
    expectedText: 'Scan second barcode',
  },
  {
    id: 'Serial.scanSheet',
    reach: ({ page }) => pressButtons(page, 'Scan barcode'),
    expectedText: 'Aim at the barcode',
  },
  {
    id: 'Serial.scanned',
    reach: ({ app }) => app.showLabelToCamera(),
    expectedText: 'Use UT12345678',
  },
  {
    id: 'Serial.cameraDenied',
    reach: async ({ app, page }) => {
      await pressButtons(page, 'Use UT12345678');
      await app.setDevice({ cameraPermission: 'denied' });
      await pressButtons(page, 'Scan second barcode');
    },
    expectedText: 'Camera access is off',
  },
  {
    id: 'Serial.invalid',
    reach: async ({ page }) => {
      await pressButtons(page, 'Type it instead');
      await fillFields(page, { 'Second antenna’s serial': 'ab12' });
      await pressButtons(page, 'Continue');
      await page.getByRole('alert').waitFor();
    },
    expectedText: 'Scan second barcode',
  },
  {
    id: 'ConnectionBox.selected',
    reach: async ({ page }) => {
      await fillFields(page, { 'Second antenna’s serial': 'UT12345679' });
      await pressButtons(page, 'Continue');
      await expectScreen(page, 'Connection box');
      await page.getByRole('radio').first().click();
    },
    expectedText: 'Wiring guide',
  },
  {
    id: 'Home.jobInProgress',
    reach: async ({ page }) => {
      await pressButtons(page, 'Back');
      await prepareJob(page, { serial: 'UT123456789012345678' });
      await pressButtons(page, 'Back');
      await openDockItem(page, 'Home');
    },
    expectedText: 'Resume',
  },
  {
    id: 'Installations.deletePopup',
    reach: async ({ page }) => {
      await openDockItem(page, 'Installations');
      await pressButtons(page, 'Delete UT12345678');
    },
    expectedText: 'Delete this installation?',
  },
  {
    id: 'Installations.noMatch',
    reach: async ({ page }) => {
      await pressButtons(page, 'Cancel');
      await page.getByLabel('Search installations').fill('lighthouse');
    },
    expectedText: 'No match',
  },
  {
    id: 'Installations.full',
    reach: ({ page }) => pressButtons(page, 'Clear search'),
    expectedText: 'Resume',
  },
];
