import { expect, type Locator, type Page } from '@playwright/test';
import { getButton } from './screenControls';

export const STATS_INTERVAL_MS = 10_000;

/** Home's Online/Offline chip. */
export function getServiceChip(page: Page): Locator {
  return page.getByRole('button', { name: /^(Online|Offline|Not reported)$/ });
}

/** From Home, opens Connect and submits it unchanged. */
export async function submitConnectForm(page: Page): Promise<void> {
  await getButton(page, 'Connect terminal').click();
  await getButton(page, 'Connect').click();
}

/** From Home, connects to the test's stand-in, and ends on Home with the first reading shown. */
export async function connectTerminal(page: Page): Promise<void> {
  await submitConnectForm(page);
  await getServiceChip(page).waitFor();
}

/** Skips statistics intervals until `locator` is visible. Needs `page.clock.install()`. */
export async function pollUntilVisible(page: Page, locator: Locator): Promise<void> {
  await expect(async () => {
    await page.clock.fastForward(STATS_INTERVAL_MS);
    await expect(locator).toBeVisible({ timeout: 1000 });
  }).toPass({ timeout: 30_000 });
}
