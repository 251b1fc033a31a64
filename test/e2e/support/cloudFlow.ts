import type { Page } from '@playwright/test';
import { mapValues } from 'es-toolkit';
import { PROJECT_ID } from '../../emulators/emulatorHosts';
import { WARRANTY_FIELDS } from '../../support/warrantyFixtures';
import { getButton, getField, openRow } from './screenControls';

/** From Home. */
export async function openSettingsRow(page: Page, title: string) {
  await getButton(page, 'Settings').click();
  await openRow(page, title);
}

/** From Home. */
export async function submitWarranty(page: Page, overrides = {}) {
  const { serial, installDate, site, company } = { ...WARRANTY_FIELDS, ...overrides };
  await openSettingsRow(page, 'Warranties');
  await getButton(page, 'Register warranty').click();
  await getField(page, 'Serial number').fill(serial);
  await getField(page, 'Install date').fill(installDate);
  await getField(page, 'Site').fill(site);
  await getField(page, 'Customer company').fill(company);
  await getButton(page, 'Submit warranty').click();
}

/** The text fields of a user's warranties, read from the Firestore emulator as its owner. */
export async function fetchServerWarranties(uid: string) {
  const url = `http://${process.env.FIRESTORE_EMULATOR_HOST}/v1/projects/${PROJECT_ID}/databases/(default)/documents/users/${uid}/warranties`;
  const response = await fetch(url, { headers: { Authorization: 'Bearer owner' } });
  const { documents = [] } = await response.json();
  return documents.map(({ fields }) => mapValues(fields, ({ stringValue }) => stringValue));
}
