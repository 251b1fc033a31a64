import { expect, type Page } from '@playwright/test';
import type { AppDriver } from './appDriver';
import { completeCommissioning, openEphemerisPage } from './commissionFlow';
import { expectScreen, getButton, getField, openDockItem } from './screenControls';

/** Signs in, connects the terminal, and takes a new job to its Ephemeris page. */
export async function launchToEphemeris(app: AppDriver) {
  await app.launchSignedIn();
  await openEphemerisPage(app.page);
}

export async function launchToReport(app: AppDriver) {
  await launchToEphemeris(app);
  await completeCommissioning(app);
}

/** Kills the app, and resumes the job from the list. */
export async function relaunchToReport(app: AppDriver, jobName: string) {
  await app.launch();
  await openDockItem(app.page, 'Installations');
  await app.page.getByRole('button', { name: jobName }).first().click();
  await expectScreen(app.page, 'Installation report');
}

/** On the Installation report page. Afterwards it offers Share and Register warranty. */
export async function generateReport(page: Page, siteName?: string) {
  if (siteName !== undefined) {
    await getField(page, 'Site name').fill(siteName);
  }
  await getButton(page, 'Generate PDF').click();
  await expect(getButton(page, 'Done')).toBeVisible();
}

/** From the Installation report page and back to it. Returns the file that another app receives. */
export async function exportReport(app: AppDriver) {
  const { page } = app;
  await getButton(page, 'View PDF').click();
  const file = await app.captureSharedFile(() =>
    getButton(page, 'Send or open in another app').click(),
  );
  await returnToReport(page);
  return file;
}

export async function returnToReport(page: Page) {
  await getButton(page, 'Back').click();
  await expectScreen(page, 'Installation report');
}

/** On the Photos screen. */
export async function pickPhotos(app: AppDriver, files: Parameters<AppDriver['pickFiles']>[0]) {
  await app.pickFiles(files, () => getButton(app.page, 'From library').click());
}

/** On a signature screen. */
export async function drawSignature(page: Page) {
  const { x, y } = await page.getByRole('img', { name: 'Signature pad' }).boundingBox();
  await page.mouse.move(x + 40, y + 130);
  await page.mouse.down();
  await page.mouse.move(x + 120, y + 40, { steps: 4 });
  await page.mouse.move(x + 260, y + 120, { steps: 4 });
  await page.mouse.up();
}
