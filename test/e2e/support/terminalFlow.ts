import type { Locator, Page } from '@playwright/test';

/** Home's Online/Offline chip. */
export function getServiceChip(page: Page): Locator {
  return page.getByRole('button', { name: /^(Online|Offline|Not reported)$/ });
}

/** From Home, connects to the test's stand-in, and ends on Home with the first reading shown. */
export async function connectTerminal(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Connect terminal' }).click();
  await page.getByRole('button', { name: 'Connect', exact: true }).click();
  await getServiceChip(page).waitFor();
}
