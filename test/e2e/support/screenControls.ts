import { expect, type Page } from '@playwright/test';

export function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

export function getField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

/** Screens lower in the stack stay mounted, so their text must not match. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true });
}

/** A row or card, whose name also holds its hint. */
export function getRow(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name });
}

export function getAlertDialog(page: Page, title: string) {
  return page.getByRole('alertdialog', { name: title });
}

export async function expectScreen(page: Page, title: string) {
  await expect(page.getByRole('heading', { name: title, exact: true }).first()).toBeVisible();
}

export async function openDockItem(page: Page, name: string) {
  await page.getByRole('tab', { name, exact: true }).click();
}

/** Opens a row whose screen has the same title. */
export async function openRow(page: Page, title: string) {
  await getRow(page, new RegExp(`^${title}`)).click();
  await expectScreen(page, title);
}
