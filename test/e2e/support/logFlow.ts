import type { Page } from '@playwright/test';
import type { AppDriver } from './appDriver';
import { getButton, openDockItem } from './screenControls';

export function getTimeChart(page: Page, description: string) {
  return page.getByRole('img', { name: `Chart: ${description}` });
}

export function getCursorValues(page: Page) {
  return page.getByRole('group', { name: 'Values at the cursor' });
}

export async function openLogTab(page: Page, name: 'Charts' | 'Findings' | 'Sky') {
  await page.getByRole('radio', { name }).click();
}

/** From any dock screen. */
export async function importLogFiles(app: AppDriver, files: Parameters<AppDriver['pickFiles']>[0]) {
  await openDockItem(app.page, 'Logs');
  await app.pickFiles(files, () => getButton(app.page, 'Import log files').click());
}

/** From any dock screen, with the terminal connected. */
export async function downloadTerminalLog(page: Page, name: string) {
  await openDockItem(page, 'Logs');
  await page.getByRole('button', { name: 'Logs on the terminal' }).click();
  await page.getByRole('checkbox', { name }).click();
  await getButton(page, 'Download log').click();
}
