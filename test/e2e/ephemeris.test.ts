import { createEphemerisSample } from '../../dev/samples/ephemerisSample';
import {
  createEphemerisFile,
  openEphemerisPage,
  pickEphemeris,
  startCommissioning,
} from './support/commissionFlow';
import { expect, test } from './support/fixtures';
import {
  expectScreen,
  getAlertDialog,
  getButton,
  getField,
  getVisibleText,
} from './support/screenControls';

test.beforeEach(async ({ app, page }) => {
  await app.launchSignedIn();
  await openEphemerisPage(page);
});

test('a failed upload offers Retry, and the job stays in commissioning', async ({
  app,
  page,
  terminal,
}) => {
  terminal.setControls({ failingCheck: 'ephemeris', ephemerisLoaded: false });
  await startCommissioning(app);
  const popup = getAlertDialog(page, 'Upload failed');
  await expect(popup).toContainText('could not load the file');
  await expect(getVisibleText(page, 'UT12345678 · Commissioning')).toBeVisible();

  terminal.setControls({ failingCheck: 'none' });
  await getButton(popup, 'Retry').click();
  await expectScreen(page, 'Terminal commissioned');
  expect(terminal.getState().ephemerisFileName).toBe('ltef.csv');
});

test('a failed download has its own popup with Retry', async ({ page, terminal }) => {
  const url = `https://${terminal.address}/weekly.csv`;
  await page.route(url, (route) => route.abort());
  await getButton(page, 'Download from an address').click();
  await getField(page, 'File address').fill(url);
  await getButton(page, 'Download').click();
  const popup = getAlertDialog(page, 'Download failed');
  await expect(popup).toContainText('switch to mobile data');

  await page.route(url, (route) => route.fulfill({ body: createEphemerisSample(Date.now(), 577) }));
  await getButton(popup, 'Retry').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(getVisibleText(page, 'weekly.csv')).toBeVisible();
  await expect(getVisibleText(page, /^577$/)).toBeVisible();
});

test('picking wrong files does not lose the right one', async ({ app, page }) => {
  await pickEphemeris(app);
  await expect(getVisibleText(page, /^580$/)).toBeVisible();
  await pickEphemeris(app, createEphemerisFile('<!doctype html><title>Sign in</title>'));
  await getButton(getAlertDialog(page, 'This file cannot be used'), 'Close').click();
  await pickEphemeris(app, createEphemerisFile('Site notes', 'notes.txt'));
  await expect(getVisibleText(page, 'The terminal will check the file')).toBeVisible();

  await page.getByRole('button', { name: 'ltef.csv' }).click();
  await expect(getVisibleText(page, /^580$/)).toBeVisible();
});
