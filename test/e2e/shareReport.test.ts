import { range } from 'es-toolkit';
import { createPhotoFile } from '../support/photoFixtures';
import { fetchServerWarranties } from './support/cloudFlow';
import { completeCommissioning, openEphemerisPage } from './support/commissionFlow';
import { expect, test } from './support/fixtures';
import { openWizardPage } from './support/jobFlow';
import { generateReport, pickPhotos, returnToReport } from './support/reportFlow';
import {
  expectScreen,
  getButton,
  getField,
  getVisibleText,
  openRow,
} from './support/screenControls';

let account;

test.beforeEach(async ({ app, page }) => {
  account = await app.launchSignedIn();
  await openEphemerisPage(page);
  await completeCommissioning(app);
  await app.setDevice({ internet: 'offline' });
});

test('a 12-photo report shared offline gets a link to the same bytes, until it is revoked', async ({
  app,
  page,
}) => {
  const photos = range(12).map((index) => createPhotoFile(`${index}.jpg`, { hue: index * 30 }));
  await openRow(page, 'Photos');
  await pickPhotos(app, await Promise.all(photos));
  await expect(getVisibleText(page, '12 of 12 photos')).toBeVisible();
  await returnToReport(page);
  await generateReport(page, 'Harbour office');

  await getButton(page, 'Share').click();
  await expect(getVisibleText(page, /^Pending$/)).toBeVisible();
  const file = await app.captureSharedFile(() =>
    page.getByRole('button', { name: 'Send the PDF file' }).click(),
  );

  await app.setDevice({ internet: 'online' });
  const { text: url } = await app.captureSystemRequest(() => getButton(page, 'Share link').click());
  expect(new URL(url).host).toBe(process.env.FUNCTIONS_EMULATOR_HOST);
  expect(Buffer.from(await (await fetch(url)).arrayBuffer()).equals(file.bytes)).toBe(true);
  await getButton(page, 'Copy link').click();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(url);

  await getButton(page, 'Revoke').click();
  await getButton(page, 'Revoke link').click();
  await expect(page.getByRole('heading', { name: 'No link' })).toBeVisible();
  expect((await fetch(url)).status).toBe(404);
});

test('a job fills its warranty, and its serial change reaches the pending warranty', async ({
  app,
  page,
}) => {
  await generateReport(page, 'Harbour office');
  await getButton(page, 'Register warranty').click();
  await expect(getField(page, 'Serial number')).toHaveValue('UT12345678');
  await getField(page, 'Customer company').fill('Northern Ferries');
  await getButton(page, 'Submit warranty').click();
  await expect(getVisibleText(page, /^Pending$/)).toBeVisible();

  await getButton(page, 'Back').click();
  await openWizardPage(page, 'Serial number');
  await getField(page, 'Serial number').fill('UT87654321');
  await getButton(page, 'Continue').click();
  await getButton(page, 'Change and commission again').click();
  await expectScreen(page, 'Connection box');
  await app.setDevice({ internet: 'online' });

  await expect
    .poll(() => fetchServerWarranties(account.uid))
    .toMatchObject([{ serial: 'UT87654321', site: 'Harbour office' }]);
});
