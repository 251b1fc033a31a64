import { createEphemerisSample } from '../../../dev/samples/ephemerisSample';
import {
  createEphemerisFile,
  openEphemerisPage,
  pickEphemeris,
} from '../../e2e/support/commissionFlow';
import { getButton, getVisibleText, openDockItem } from '../../e2e/support/screenControls';
import { EAST_WALL } from '../../e2e/support/skyFlow';
import { fillFields, pressButtons } from '../support/actions';
import type { ScreenState } from '../support/scenario';

const SKY = { sectors: [EAST_WALL], headingDeg: 90, isTransmissionProhibited: true };
const OLD_EPHEMERIS_AGE_MS = 45 * 24 * 60 * 60 * 1000;

export const COMMISSION_STATES: ScreenState[] = [
  {
    id: 'EphemerisFiles.empty',
    reach: async ({ app, page }) => {
      await app.launchSignedIn();
      await pressButtons(page, 'Ephemeris file');
    },
    expectedText: 'No ephemeris yet',
  },
  {
    id: 'Ephemeris.empty',
    reach: async ({ page }) => {
      await pressButtons(page, 'Back');
      await openEphemerisPage(page, SKY);
    },
    expectedText: 'No ephemeris yet',
  },
  {
    id: 'Ephemeris.downloadSheet',
    reach: ({ page }) => pressButtons(page, 'Download from an address'),
    expectedText: 'File address',
  },
  {
    id: 'Ephemeris.downloadFailed',
    reach: async ({ page, terminal }) => {
      const url = `https://${terminal.address}/ltef.csv`;
      await page.route(url, (route) => route.abort());
      await fillFields(page, { 'File address': url });
      await pressButtons(page, 'Download');
    },
    expectedText: 'Download failed',
  },
  {
    id: 'Ephemeris.refusedFile',
    reach: async ({ app, page }) => {
      await pressButtons(page, 'Close', 'Close', 'Discard');
      await pickEphemeris(app, createEphemerisFile('<!doctype html><title>Sign in</title>'));
    },
    expectedText: 'This file cannot be used',
  },
  {
    id: 'Ephemeris.oldFile',
    reach: async ({ app, page }) => {
      const text = createEphemerisSample(Date.now() - OLD_EPHEMERIS_AGE_MS);
      await pressButtons(page, 'Close');
      await pickEphemeris(app, createEphemerisFile(text, 'ltef-november.csv'));
    },
    expectedText: /^4\d days$/,
  },
  {
    id: 'Ephemeris.uploadFailed',
    reach: async ({ app, page, terminal }) => {
      terminal.setControls({ failingCheck: 'ephemeris', ephemerisLoaded: false });
      await pickEphemeris(app);
      await getVisibleText(page, 'Use an earlier file').waitFor();
      await pressButtons(page, 'Upload and commission');
    },
    expectedText: 'Upload failed',
  },
  {
    id: 'Ephemeris.full',
    reach: ({ page }) => pressButtons(page, 'Close'),
    expectedText: 'Not uploaded',
  },
  {
    id: 'Commissioning.failedPopup',
    reach: async ({ page, terminal }) => {
      terminal.setControls({ failingCheck: 'level' });
      await pressButtons(page, 'Upload and commission');
      await page.getByRole('alertdialog').waitFor();
    },
    expectedText: 'Troubleshoot',
  },
  {
    id: 'Commissioning.failed',
    reach: ({ page }) => pressButtons(page, 'Close'),
    expectedText: 'Level check failed',
  },
  {
    id: 'Report.failedVisit',
    reach: ({ page }) => pressButtons(page, 'Report a failed visit'),
    expectedText: 'The PDF will say',
  },
  {
    id: 'Commissioning.loading',
    reach: async ({ page, terminal }) => {
      terminal.setControls({ failingCheck: 'none', serviceFault: 'noFix' });
      await pressButtons(page, 'Back to commissioning', 'Retry');
    },
    expectedText: 'Finding the position',
  },
  {
    id: 'Commissioning.passed',
    reach: async ({ page, terminal }) => {
      terminal.setControls({ serviceFault: 'none' });
      await getButton(page, 'Continue to report').waitFor();
    },
    expectedText: 'Terminal commissioned',
  },
  {
    id: 'EphemerisFiles.full',
    reach: async ({ page }) => {
      await pressButtons(page, 'Back');
      await openDockItem(page, 'Home');
      await pressButtons(page, 'Ephemeris file');
    },
    expectedText: 'Use an earlier file',
  },
  {
    id: 'Home.full',
    reach: ({ page }) => pressButtons(page, 'Back'),
    expectedText: 'Job in progress',
  },
  {
    id: 'Ephemeris.oneWeb',
    reach: async ({ page, terminal }) => {
      await pressButtons(page, 'Settings', 'Disconnect', 'Disconnect now', 'Back');
      terminal.setControls({ mode: 'intellian' });
      await openEphemerisPage(page, SKY);
    },
    expectedText: 'Boresight cannot upload',
  },
  {
    id: 'Commissioning.confirmZones',
    reach: ({ page }) => pressButtons(page, 'I have loaded it', 'The tilt is right'),
    expectedText: 'Zone 1 of 1',
  },
];
