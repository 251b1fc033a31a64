import { type Page } from '@playwright/test';
import { expectScreen, getButton, getField, openDockItem } from './screenControls';

/** From any wizard page. */
export async function openWizardPage(page: Page, title: string) {
  await getButton(page, 'All pages').click();
  await page.getByRole('dialog').getByRole('button', { name: title }).click();
  await expectScreen(page, title);
}

async function continueTo(page: Page, title: string) {
  await getButton(page, 'Continue').click();
  await expectScreen(page, title);
}

/** From a dock screen to the Serial number page of a new job. */
export async function startJob(page: Page, { antenna = 'Flat panel, single' } = {}) {
  await openDockItem(page, 'Installations');
  await getButton(page, 'New installation').click();
  await getButton(page, 'I have checked these hazards').click();
  await page.getByRole('radio', { name: antenna }).click();
  await continueTo(page, 'Mount type');
  await page.getByRole('radio').first().click();
  await continueTo(page, 'Serial number');
}

/** From the Serial number page, with its fields filled, to Blockage pre-setup. */
export async function finishPreparation(page: Page) {
  await continueTo(page, 'Connection box');
  await page.getByRole('radio').first().click();
  await continueTo(page, 'Blockage pre-setup');
}

/** From a dock screen to Blockage pre-setup of a new job. */
export async function prepareJob(page: Page, { serial = 'UT12345678' } = {}) {
  await startJob(page);
  await getField(page, 'Serial number').fill(serial);
  await finishPreparation(page);
}
