import { expect, type Page } from '@playwright/test';
import type { AppDriver } from './appDriver';
import { expectScreen, getButton, getField } from './jobFlow';

const GENERATION_TIMEOUT_MS = 30_000;

/** On the Installation report page. Afterwards it offers Share and Register warranty. */
export async function generateReport(page: Page, siteName?: string) {
  if (siteName !== undefined) {
    await getField(page, 'Site name').fill(siteName);
  }
  await getButton(page, 'Generate PDF').click();
  await expect(getButton(page, 'Done')).toBeVisible({ timeout: GENERATION_TIMEOUT_MS });
}

/** From the Installation report page and back to it. Returns the file that another app receives. */
export async function exportReport(app: AppDriver) {
  const { page } = app;
  await getButton(page, 'View PDF').click();
  const file = await app.catchSharedFile(() =>
    getButton(page, 'Send or open in another app').click(),
  );
  await returnToReport(page);
  return file;
}

/** Opens a row of the Installation report page, such as "Photos". */
export async function openReportPart(page: Page, title: string) {
  await page.getByRole('button', { name: title }).click();
  await expectScreen(page, title);
}

export async function returnToReport(page: Page) {
  await getButton(page, 'Back').click();
  await expectScreen(page, 'Installation report');
}

/** On the Photos screen. */
export async function pickPhotos(app: AppDriver, files: Parameters<AppDriver['pickFiles']>[0]) {
  await app.pickFiles(files, () => getButton(app.page, 'From library').click());
}
