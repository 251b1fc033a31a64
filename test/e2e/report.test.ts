import sharp from 'sharp';
import { readPdfImages, readPdfPages, readPdfText } from '../support/pdfReader';
import { createPhotoFile, measureImageDifference, orientImage } from '../support/photoFixtures';
import { startCommissioning } from './support/commissionFlow';
import { expect, test } from './support/fixtures';
import { openWizardPage } from './support/jobFlow';
import {
  drawSignature,
  exportReport,
  generateReport,
  launchToEphemeris,
  launchToReport,
  pickPhotos,
  relaunchToReport,
  returnToReport,
} from './support/reportFlow';
import {
  expectScreen,
  getButton,
  getField,
  getVisibleText,
  openRow,
} from './support/screenControls';

test('check 8: a site name enables Generate PDF, which creates a PDF with the photos, offline', async ({
  app,
  page,
}) => {
  const sidewaysPhoto = await createPhotoFile('large.jpg', {
    width: 2000,
    height: 1000,
    orientation: 6,
  });
  await launchToReport(app);
  await app.setDevice({ internet: 'offline' });
  await openRow(page, 'Photos');
  await pickPhotos(app, [sidewaysPhoto, await createPhotoFile('small.jpg')]);
  await expect(getVisibleText(page, '2 of 12 photos')).toBeVisible();
  await returnToReport(page);

  await expect(getButton(page, 'Generate PDF')).toBeDisabled();
  await getField(page, 'Site name').fill('   ');
  await expect(getVisibleText(page, 'Enter the site name.')).toBeVisible();
  await expect(getButton(page, 'Generate PDF')).toBeDisabled();
  await generateReport(page, 'Depot 4 / Roof');
  await expect(getVisibleText(page, 'UT12345678 · Reported')).toBeVisible();

  const { name, bytes } = await exportReport(app);
  expect(name).toBe('Installation-report-Depot-4-Roof-rev1.pdf');
  expect(readPdfText(bytes)).toContain('Depot 4 / Roof');
  const images = readPdfImages(bytes);
  const metadata = await Promise.all(images.map((image) => sharp(image).metadata()));
  expect(metadata).toMatchObject([
    { format: 'jpeg', width: 800, height: 1600 },
    { format: 'jpeg', width: 400, height: 300 },
  ]);
  expect(metadata.filter(({ exif, xmp }) => exif ?? xmp)).toEqual([]);
  expect(
    await measureImageDifference(images[0], await orientImage(sidewaysPhoto.buffer)),
  ).toBeLessThan(5);
});

test('a failed visit is reported with its cause and its own readings, and stays failed', async ({
  app,
  page,
  terminal,
}) => {
  terminal.setControls({ temperatureC: 75 });
  await launchToEphemeris(app);
  await startCommissioning(app);
  await page.getByRole('alertdialog').getByRole('button').last().click();
  await openWizardPage(page, 'Installation report');
  await expect(page.getByRole('button', { name: /Readings and sky.*SINR/ })).toBeVisible();
  await app.kill();
  terminal.setControls({ serial: 'UT99999999', temperatureC: 21 });
  await relaunchToReport(app, 'UT12345678');
  await openRow(page, 'Readings and sky');
  await expect(getVisibleText(page, 'UT99999999 is connected')).toBeVisible();
  await returnToReport(page);

  await generateReport(page, 'Harbour depot');

  await expect(getVisibleText(page, 'UT12345678 · Failed')).toBeVisible();
  const { bytes } = await exportReport(app);
  expect(readPdfPages(bytes)[0]).toContain(
    'Not commissioned Antenna check failed: The antenna is too hot',
  );
  expect(readPdfText(bytes)).toContain('Temperature 75.0 °C Terminal');
});

test('a serial change flags the issued PDF, and voids the signature and readings in the next', async ({
  app,
  page,
}) => {
  await launchToReport(app);
  await openRow(page, 'Customer signature');
  await getField(page, 'Name').fill('Site manager');
  await drawSignature(page);
  await getButton(page, 'Save signature').click();
  await generateReport(page, 'Harbour depot');

  await openWizardPage(page, 'Serial number');
  await getField(page, 'Serial number').fill('UT87654321');
  await getButton(page, 'Continue').click();
  await getButton(page, 'Change and commission again').click();
  await expectScreen(page, 'Connection box');
  await openWizardPage(page, 'Installation report');

  await expect(
    getVisibleText(page, 'Issued for UT12345678. This job is now for UT87654321.'),
  ).toBeVisible();
  expect(readPdfText((await exportReport(app)).bytes)).toContain('Site manager');
  await generateReport(page);
  const secondText = readPdfText((await exportReport(app)).bytes);
  expect(secondText).toContain('UT87654321 · Revision 2 · Not commissioned');
  expect(secondText).toContain('No reading was received from this terminal.');
  expect(secondText).not.toContain('Site manager');
});

test('typed text survives a full disk and a restart', async ({ app, page }) => {
  await launchToReport(app);
  await app.setDevice({ isDiskFull: true });
  await getField(page, 'Site name').fill('Harbour depot');
  await getField(page, 'Notes').fill('Key returned to reception.');
  await expect(getVisibleText(page, 'Your text is not saved yet')).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();

  await app.setDevice({ isDiskFull: false });
  await getField(page, 'Ticket number').fill('INC-2049');
  await expect(getVisibleText(page, 'Your text is not saved yet')).toBeHidden();
  await relaunchToReport(app, 'Harbour depot');

  await expect(getField(page, 'Notes')).toHaveValue('Key returned to reception.');
  await expect(getField(page, 'Ticket number')).toHaveValue('INC-2049');
});

test('the service test runs behind the camera, and missed time is unobserved', async ({
  app,
  page,
}) => {
  await page.clock.install();
  await launchToReport(app);
  await openRow(page, 'Service test');
  await getButton(page, 'Start test').click();
  await getButton(page, 'Take photos meanwhile').click();
  await getButton(page, 'Take photos').click();
  await getButton(page, 'Take photo').click();
  await expect(getVisibleText(page, '1 of 12 taken')).toBeVisible();
  await page.waitForResponse(/status/);
  await page.waitForResponse(/status/);

  await page.clock.fastForward('10:00');

  await expect(getVisibleText(page, 'Service test finished')).toBeVisible();
  await getButton(page, 'Back').click();
  await returnToReport(page);
  await generateReport(page, 'Harbour depot');
  const text = readPdfText((await exportReport(app)).bytes);
  expect(text).toMatch(/NOT OBSERVED 100\.0% [\d.]+ dB [\d.]+ dB 0 9 min/);
  expect(text).toContain('1. Site Taken');
});
