import { WARRANTY_FIELDS } from '../support/warrantyFixtures';
import { fetchServerWarranties, openSettingsRow, submitWarranty } from './support/cloudFlow';
import { expect, test } from './support/fixtures';
import { getButton, getField, getVisibleText, openRow } from './support/screenControls';

// Local midnight is on the previous day in UTC, so a date handled as an instant would shift.
test.use({ timezoneId: 'Pacific/Kiritimati' });

test('check 11: a warranty submitted offline is pending, survives a restart, and is then sent', async ({
  app,
  page,
}) => {
  const { uid } = await app.launchSignedIn();
  await app.setDevice({ internet: 'offline' });
  await submitWarranty(page, { installDate: '31 March 2026' });
  await expect(getVisibleText(page, /^Pending$/)).toBeVisible();

  await app.launch();
  await expect(page.getByRole('button', { name: /^Uploads/ })).toContainText('1 waiting');
  await openSettingsRow(page, 'Warranties');
  await expect(getVisibleText(page, /^Pending$/)).toBeVisible();
  expect(await fetchServerWarranties(uid)).toEqual([]);

  await app.setDevice({ internet: 'online' });
  await expect(getVisibleText(page, /^Sent$/)).toBeVisible();
  expect(await fetchServerWarranties(uid)).toEqual([WARRANTY_FIELDS]);
});

test('an ambiguous install date is named, and the typed text is kept', async ({ app, page }) => {
  await app.launchSignedIn();

  await submitWarranty(page, { installDate: '03/04/2025' });

  await expect(page.getByRole('alert')).toContainText('3 Apr 2025 or 4 Mar 2025');
  await expect(getField(page, 'Install date')).toHaveValue('03/04/2025');
});

test('a refused warranty fails with the reason, and Retry sends it', async ({ app, page }) => {
  const details = { refusalReason: 'warrantyQuotaExceeded' };
  const error = { status: 'RESOURCE_EXHAUSTED', details };
  await page.route('**/registerWarranty', (route) =>
    route.fulfill({ status: 429, json: { error } }),
  );
  await page.clock.install();
  const { uid } = await app.launchSignedIn();
  await submitWarranty(page);

  await expect(async () => {
    await page.clock.fastForward(5000);
    await expect(getVisibleText(page, 'reached its limit')).toBeVisible({ timeout: 200 });
  }).toPass();
  await page.unroute('**/registerWarranty');
  await getButton(page, 'Back').click();
  await openRow(page, 'Uploads');
  await getButton(page, 'Retry').click();

  await expect(getVisibleText(page, 'Everything is sent')).toBeVisible();
  expect(await fetchServerWarranties(uid)).toEqual([WARRANTY_FIELDS]);
});
