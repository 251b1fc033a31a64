import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { pickEphemeris } from '../e2e/support/commissionFlow';
import { expect, test } from '../e2e/support/fixtures';
import { finishPreparation, startJob } from '../e2e/support/jobFlow';
import {
  exportReport,
  generateReport,
  pickPhotos,
  returnToReport,
} from '../e2e/support/reportFlow';
import {
  expectScreen,
  getButton,
  getField,
  getVisibleText,
  openRow,
} from '../e2e/support/screenControls';
import { completeBlockage } from '../e2e/support/skyFlow';
import { connectTerminal } from '../e2e/support/terminalFlow';
import { createUniqueEmail } from '../emulators/emulatorAccounts';
import { readPdfImages, readPdfText } from '../support/pdfReader';
import { measureImageDifference, orientImage } from '../support/photoFixtures';

const SERIAL = 'CNK8181G2C';
const PHOTO_IMPORT_TIMEOUT_MS = 90_000;
/** A mirrored or turned copy of any of these photos differs by more than 10. */
const MAX_UPRIGHT_DIFFERENCE = 3;

function resolveDataPath(...segments: string[]) {
  return path.join(process.env.REFERENCE_DATA_DIRECTORY, ...segments);
}

test('a new user finishes a job with a real label, a real ephemeris and 12 real photos', async ({
  app,
  page,
  terminal,
}, testInfo) => {
  const photoPaths = readdirSync(resolveDataPath('photos'))
    .filter((name) => name.endsWith('.jpg'))
    .map((name) => resolveDataPath('photos', name));
  terminal.setControls({ serial: SERIAL, ephemerisLoaded: false, northCalibrated: false });

  await test.step('create an account and connect', async () => {
    await app.launch();
    await getButton(page, 'Create an account').click();
    await getField(page, 'E-mail').fill(createUniqueEmail());
    await getField(page, 'Password').fill(randomUUID());
    await getButton(page, 'Create account').click();
    await connectTerminal(page);
  });

  await test.step('prepare, scanning the label', async () => {
    await startJob(page);
    await getField(page, 'Serial number').clear();
    await app.showLabelToCamera(resolveDataPath('labels', `${SERIAL}.png`));
    await getButton(page, 'Scan barcode').click();
    await getButton(page, `Use ${SERIAL}`).click();
    await finishPreparation(page);
  });

  await test.step('position', async () => {
    const sectors = [{ azStartDeg: 350, azEndDeg: 20, elMaxDeg: 30 }];
    await completeBlockage(page, { sectors, isTransmissionProhibited: true });
    await getButton(page, 'Continue').click();
    await expectScreen(page, 'LTE interference');
    await getButton(page, 'Continue').click();
  });

  await test.step('upload the ephemeris and commission', async () => {
    await pickEphemeris(app, resolveDataPath('ephemeris', 'ltef.csv'));
    await getButton(page, 'Upload and commission').click();
    await getButton(page, 'Upload anyway').click();
    await getButton(page, 'Continue to report').click();
  });

  await test.step('add the photos and generate the PDF', async () => {
    await openRow(page, 'Photos');
    await pickPhotos(app, photoPaths);
    await expect(getVisibleText(page, '12 of 12 photos')).toBeVisible({
      timeout: PHOTO_IMPORT_TIMEOUT_MS,
    });
    await returnToReport(page);
    await generateReport(page, 'Harbour depot');
  });

  const { name, bytes } = await exportReport(app);
  await writeFile(testInfo.outputPath(name), bytes);
  const text = readPdfText(bytes);
  expect(text).toContain('Commissioned All 8 checks passed');
  expect(text).toContain(`Serial number ${SERIAL} Phone`);
  expect(text).toContain('File date 13 Jul 2026, 11:59');
  expect(text).toContain('Satellites 5 Phone');
  expect(text).toContain('Sky blocked 2.7%');

  const images = readPdfImages(bytes);
  expect(images).toHaveLength(12);
  for (const [index, photoPath] of photoPaths.entries()) {
    const { width, height } = await sharp(images[index]).metadata();
    const difference = await measureImageDifference(images[index], await orientImage(photoPath));
    expect(Math.max(width, height), photoPath).toBe(1600);
    expect(difference, photoPath).toBeLessThan(MAX_UPRIGHT_DIFFERENCE);
  }
});
