import { range } from 'es-toolkit';
import sharp from 'sharp';
import { readPdfImages, readPdfText } from '../support/pdfReader';
import { createPhotoFile } from '../support/photoFixtures';
import { expect, test } from './support/fixtures';
import {
  exportReport,
  generateReport,
  launchToReport,
  pickPhotos,
  relaunchToReport,
} from './support/reportFlow';
import {
  expectScreen,
  getAlertDialog,
  getButton,
  getField,
  getVisibleText,
  openRow,
} from './support/screenControls';

const BROKEN_FILE = {
  name: 'broken.jpg',
  mimeType: 'image/jpeg',
  buffer: Buffer.from('not a JPEG'),
};

/** Each photo is 100 px wide plus its index, which identifies it in the PDF. */
function createPhotoFiles(count: number) {
  return Promise.all(
    range(count).map((index) => createPhotoFile(`${index}.jpg`, { width: 100 + index })),
  );
}

test.beforeEach(async ({ app, page }) => {
  await launchToReport(app);
  await openRow(page, 'Photos');
});

test('a full disk, a broken image and a 13th photo each get a message, and 12 photos are kept', async ({
  app,
  page,
}) => {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'From library').click();
  await fileChooser;
  await app.setDevice({ isDiskFull: true });
  await (await fileChooser).setFiles([BROKEN_FILE, ...(await createPhotoFiles(13))]);
  await expect(page.getByRole('alertdialog')).toContainText('This phone is out of storage.');

  await app.setDevice({ isDiskFull: false });
  await getButton(page, 'Retry').click();

  const dialog = getAlertDialog(page, '2 photos were not added');
  await expect(dialog).toContainText('Damaged or not a photo: broken.jpg.');
  await expect(dialog).toContainText('A report holds 12 photos.');
  await getButton(page, 'Close').click();
  await expect(getVisibleText(page, '12 of 12 photos')).toBeVisible();
});

test('a caption, a move, a retake and a removal survive a kill with the camera open', async ({
  app,
  page,
}) => {
  await pickPhotos(app, await createPhotoFiles(3));
  await getButton(page, 'Photo 3').click();
  await getField(page, 'Caption').fill('North corner');
  await getButton(page, 'Move earlier').click();
  await getButton(page, 'Retake').click();
  await getButton(page, 'Take photo').click();
  await expectScreen(page, 'Photo 2 of 3');
  await getButton(page, 'Done').click();
  await getButton(page, 'Photo 1').click();
  await getButton(page, 'Remove photo').click();
  await getButton(page, 'Remove').click();
  await getButton(page, 'Take photos').click();

  await relaunchToReport(app, 'UT12345678');

  await generateReport(page, 'Harbour depot');
  const { bytes } = await exportReport(app);
  const metadata = await Promise.all(readPdfImages(bytes).map((image) => sharp(image).metadata()));
  expect(metadata.map(({ width }) => width)).toEqual([1080, 101]);
  expect(readPdfText(bytes)).toContain('North corner');
});
