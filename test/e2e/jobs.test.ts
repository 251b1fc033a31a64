import { expect, test } from './support/fixtures';
import { prepareJob, startJob } from './support/jobFlow';
import {
  expectScreen,
  getButton,
  getField,
  getVisibleText,
  openDockItem,
} from './support/screenControls';
import { copyStoredJob, readStoredRecords } from './support/storedRecords';

const getJobCards = (page) => page.getByRole('button', { name: /Resume:/ });

test.beforeEach(({ app }) => app.launchSignedIn());

test('check 5: with scanning denied, a typed serial is validated', async ({ app, page }) => {
  await app.setDevice({ cameraPermission: 'denied' });
  await startJob(page);
  await getButton(page, 'Scan barcode').click();
  await expect(getVisibleText(page, 'Camera access is off')).toBeVisible();
  await getButton(page, 'Type it instead').click();

  await getField(page, 'Serial number').fill('ab12');
  await getButton(page, 'Continue').click();
  await expect(page.getByRole('alert')).toContainText('8 to 20 letters and digits');

  await getField(page, 'Serial number').fill('UT12345678');
  await getButton(page, 'Continue').click();
  await expectScreen(page, 'Connection box');
  await expect(getVisibleText(page, 'UT12345678 · Positioning')).toBeVisible();
});

test('a scanned serial fills the field once it is confirmed', async ({ app, page }) => {
  await startJob(page);
  await app.showLabelToCamera();
  await getButton(page, 'Scan barcode').click();
  await getButton(page, 'Use UT12345678').click();

  await expect(getField(page, 'Serial number')).toHaveValue('UT12345678');
});

test('a step that is not ready opens and lists what it lacks', async ({ page }) => {
  await startJob(page);
  await page.getByRole('tab', { name: 'Step 3' }).click();

  await expect(getButton(page, 'Save the blockage settings')).toBeVisible();
  await getButton(page, 'Enter the serial number').click();
  await expectScreen(page, 'Serial number');
});

test('leaving a page with typed text asks first', async ({ page }) => {
  await startJob(page);
  await getField(page, 'Serial number').fill('UT1234');
  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();

  await expect(getField(page, 'Serial number')).toHaveValue('UT1234');
});

test('a job resumes on its last page after a restart', async ({ app, page }) => {
  await prepareJob(page);
  await getButton(page, 'Back').click();
  await expect(getJobCards(page)).toContainText('Blockage pre-setup');
  await app.launch();
  await openDockItem(page, 'Installations');
  await getJobCards(page).click();

  await expectScreen(page, 'Blockage pre-setup');
});

test('search narrows the list', async ({ page }) => {
  for (const serial of ['UT11111111', 'UT22222222']) {
    await prepareJob(page, { serial });
    await getButton(page, 'Back').click();
  }
  await page.getByLabel('Search installations').fill('ut1111');

  await expect(getJobCards(page)).toHaveText([/UT11111111/]);
});

test('scrolling a long list reaches the oldest job', async ({ app, page }) => {
  for (const serial of ['UT11111111', 'UT22222222']) {
    await prepareJob(page, { serial });
    await getButton(page, 'Back').click();
  }
  const jobs = await readStoredRecords(page, 'installation');
  await copyStoredJob(page, jobs.find((job) => job.terminalSerial === 'UT22222222').id, 60);
  await app.launch();
  await openDockItem(page, 'Installations');
  await getJobCards(page).first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 10_000);
    await expect(getVisibleText(page, 'UT11111111')).toBeVisible({ timeout: 200 });
  }).toPass();
});

test('a deleted job stays deleted after a restart', async ({ app, page }) => {
  await prepareJob(page);
  await getButton(page, 'Back').click();
  await getButton(page, 'Delete UT12345678').click();
  await getButton(page, 'Delete installation').click();
  await expect(getVisibleText(page, 'Installation deleted')).toBeVisible();
  await app.launch();
  await openDockItem(page, 'Installations');

  await expect(getVisibleText(page, 'No installations yet')).toBeVisible();
});

test('a full disk is named, and the typed serial saves once there is space', async ({
  app,
  page,
}) => {
  await startJob(page);
  await getField(page, 'Serial number').fill('UT12345678');
  await app.setDevice({ isDiskFull: true });
  await getButton(page, 'Continue').click();
  await expect(page.getByRole('alertdialog')).toContainText('out of storage');
  await getButton(page, 'Close').click();

  await app.setDevice({ isDiskFull: false });
  await getButton(page, 'Continue').click();
  await expect(getVisibleText(page, 'UT12345678 · Positioning')).toBeVisible();
});
