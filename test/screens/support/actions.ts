import type { Page } from '@playwright/test';
import { escapeRegExp } from 'es-toolkit';
import { getField } from '../../e2e/support/screenControls';

/** Presses buttons in order. A row is selected by its label, without its hint. */
export async function pressButtons(page: Page, ...labels: string[]) {
  for (const label of labels) {
    const name = new RegExp(`^${escapeRegExp(label)}([ :.]|$)`);
    await page.getByRole('button', { name }).first().click();
  }
}

export async function fillFields(page: Page, textsByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await getField(page, label).fill(text);
  }
}

export function selectOption(page: Page, name: string) {
  return page.getByRole('radio', { name }).click();
}

export function injectPortFault(
  page: Page,
  ...args: Parameters<Window['screenProbe']['injectPortFault']>
) {
  return page.evaluate((portArgs) => window.screenProbe.injectPortFault(...portArgs), args);
}

export function restorePorts(page: Page) {
  return page.evaluate(() => window.screenProbe.restorePorts());
}
