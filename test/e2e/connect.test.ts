import { expect, test } from './support/fixtures';
import { connectTerminal, getServiceChip, submitConnectForm } from './support/terminalFlow';

test('check 2: a Wi-Fi without a terminal shows the IP and SSID, with Retry', async ({
  app,
  page,
  terminal,
}) => {
  await app.setDevice({ wifi: 'other' });
  await app.launchSignedIn();
  await submitConnectForm(page);

  await expect(page.getByRole('alert')).toContainText('No terminal answered at this address');
  await expect(page.getByText('10.20.0.57')).toBeVisible();
  await expect(page.getByText('Site-Office')).toBeVisible();
  await expect(page.getByText(terminal.address)).toBeVisible();

  await app.setDevice({ wifi: 'terminal' });
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(getServiceChip(page)).toHaveAccessibleName('Online');
  await expect(page.getByText('UT12345678')).toBeVisible();
});

test('asks for location, with its reason, to show the SSID', async ({ app, page }) => {
  await app.setDevice({ wifi: 'other', locationPermission: 'prompt' });
  await app.launchSignedIn();
  await submitConnectForm(page);

  await expect(page.getByText('only to apps with precise location access')).toBeVisible();
  await page.getByRole('button', { name: 'Show the Wi-Fi name' }).click();
  await expect(page.getByText('Site-Office')).toBeVisible();
});

test('reconnects after a restart with the saved password', async ({ app, page, terminal }) => {
  terminal.setControls({ password: 'roof-key' });
  await app.launchSignedIn();
  await submitConnectForm(page);
  await expect(page.getByRole('alert')).toContainText('asks for a password');
  await page.getByLabel('Terminal password').fill('roof-key');
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(getServiceChip(page)).toHaveAccessibleName('Online');

  await app.launch();

  await expect(getServiceChip(page)).toHaveAccessibleName('Online');
});

test('says so when a OneWeb terminal reports no serial and no service state', async ({
  app,
  page,
  terminal,
}) => {
  terminal.setControls({ mode: 'hughes' });
  await app.launchSignedIn();
  await connectTerminal(page);

  await expect(page.getByText('Serial not reported')).toBeVisible();
  await expect(getServiceChip(page)).toHaveAccessibleName('Not reported');
  await getServiceChip(page).click();
  await expect(page.getByText('That is not an outage')).toBeVisible();
});
