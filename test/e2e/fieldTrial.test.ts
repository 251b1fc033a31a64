import { completeCommissioning, openEphemerisPage, pickEphemeris } from './support/commissionFlow';
import { expect, test } from './support/fixtures';
import { openWizardPage, prepareJob } from './support/jobFlow';
import { generateReport } from './support/reportFlow';
import {
  expectScreen,
  getButton,
  getField,
  getVisibleText,
  openDockItem,
  openRow,
} from './support/screenControls';
import { completeBlockage } from './support/skyFlow';
import { raiseRecordVersion, readStoredRecords } from './support/storedRecords';

const MAX_TAP_COUNT = 20;
const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

async function continueFromPages(page, titles: string[]) {
  for (const title of titles) {
    await expectScreen(page, title);
    await getButton(page, 'Continue').click();
  }
}

test.beforeEach(({ app }) => app.launchSignedIn());

test('a repeat job takes at most 20 taps from New to the PDF', async ({ app, page }) => {
  await openEphemerisPage(page);
  await completeCommissioning(app);
  await getButton(page, 'Back').click();
  const counter = await page.evaluateHandle(() => {
    const counter = { tapCount: 0 };
    window.addEventListener('pointerdown', () => (counter.tapCount += 1), true);
    return counter;
  });

  await getButton(page, 'New installation').click();
  await getButton(page, 'I have checked these hazards').click();
  await continueFromPages(page, [
    'Select antenna',
    'Mount type',
    'Serial number',
    'Connection box',
  ]);
  await expectScreen(page, 'Blockage pre-setup');
  await completeBlockage(page);
  await continueFromPages(page, ['Tilt and heading', 'LTE interference']);
  await getButton(page, 'Upload and commission').click();
  await getButton(page, 'Continue to report').click();
  await getField(page, 'Site name').click();
  await generateReport(page, 'Second site');

  const tapCount = await counter.evaluate(({ tapCount }) => tapCount);
  test.info().annotations.push({ type: 'tap count', description: String(tapCount) });
  expect(tapCount).toBeLessThanOrEqual(MAX_TAP_COUNT);
  await expect(getVisibleText(page, 'UT12345678 · Reported')).toBeVisible();
});

test('a double tap on New starts one job', async ({ page }) => {
  await openDockItem(page, 'Installations');
  await getButton(page, 'New installation').evaluate((button) => [button.click(), button.click()]);
  await expectScreen(page, 'Safety measures');

  expect(await readStoredRecords(page, 'installation')).toHaveLength(1);
});

test('after the clock is set back, the latest job is still listed first', async ({ app, page }) => {
  await prepareJob(page, { serial: 'UT11111111' });
  await page.clock.setSystemTime(Date.now() - YEAR_MS);
  await app.launch();
  await prepareJob(page, { serial: 'UT22222222' });
  await app.launch();
  await openDockItem(page, 'Installations');

  await expect(page.getByRole('button', { name: /Resume:/ })).toHaveText([
    /UT22222222/,
    /UT11111111/,
  ]);
});

test('a wiped key-value store loses neither the sign-in nor the job, even offline', async ({
  app,
  page,
}) => {
  await prepareJob(page);
  await app.kill();
  await page.evaluate(() => localStorage.clear());
  await app.setDevice({ internet: 'offline' });
  await app.launch();
  await openDockItem(page, 'Installations');

  await expect(page.getByRole('button', { name: /^UT12345678/ })).toBeVisible();
});

test('a job from a newer version is set aside and explained', async ({ app, page }) => {
  await prepareJob(page);
  await app.kill();
  await raiseRecordVersion(page, 'installation');
  await app.launch();
  await getButton(page, 'See why').click();

  await expect(getVisibleText(page, 'Saved by a newer Boresight')).toBeVisible();
  expect(await readStoredRecords(page, 'installation')).toMatchObject([
    { terminalSerial: 'UT12345678' },
  ]);
});

test('emptying the caches keeps the PDF', async ({ app, page }) => {
  await openEphemerisPage(page);
  await completeCommissioning(app);
  await generateReport(page, 'Harbour office');
  await app.launch();
  await getButton(page, 'Settings').click();
  await page.getByRole('button', { name: 'Storage' }).click();
  await getButton(page, 'Empty caches').click();
  await expect(getVisibleText(page, /^0 KB$/)).toBeVisible();

  await app.launch();
  await openDockItem(page, 'Installations');
  await page.getByRole('button', { name: /^Harbour office/ }).click();
  await getButton(page, 'View PDF').click();
  await expect(page.getByRole('img', { name: 'Page 1 of' })).toBeVisible();
});

test('a double tap on Continue advances one page', async ({ page }) => {
  await page.clock.install();
  await prepareJob(page);
  await openWizardPage(page, 'Safety measures');
  await getButton(page, 'Continue').hover();
  // No time passes for the app between the two taps.
  await page.clock.pauseAt(Date.now() + 60_000);

  await getButton(page, 'Continue').click();
  await expectScreen(page, 'Select antenna');
  await getButton(page, 'Continue').click({ force: true });
  await page.clock.resume();

  await getButton(page, 'Previous page').click();
  await expectScreen(page, 'Safety measures');
});

test('an ephemeris kept before the job is uploaded on site with no internet', async ({
  app,
  page,
  terminal,
}) => {
  await openRow(page, 'Ephemeris file');
  await pickEphemeris(app);
  await getButton(page, 'Done').click();
  await app.setDevice({ internet: 'offline' });

  await openEphemerisPage(page);
  await getButton(page, 'Upload and commission').click();

  await expectScreen(page, 'Terminal commissioned');
  expect(terminal.getState().ephemerisFileName).toBe('ltef.csv');
});
