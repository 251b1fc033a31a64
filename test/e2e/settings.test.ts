import { expect, test } from './support/fixtures';
import { getButton, getField, getVisibleText } from './support/screenControls';
import { connectTerminal } from './support/terminalFlow';

async function openSettings(app, role = 'installer') {
  await app.launchSignedIn(role);
  await connectTerminal(app.page);
  await getButton(app.page, 'Settings').click();
}

test('check 9: an installer has no Wi-Fi or Reboot, and cannot edit the network', async ({
  app,
  page,
}) => {
  await openSettings(app);

  await expect(page.getByRole('button', { name: 'Subnet mask 255.255.255.0' })).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveCount(0);
  await expect(page.getByText('Connection box Wi-Fi')).toHaveCount(0);
  await expect(page.getByText('Reboot')).toHaveCount(0);
});

test('the interval and the theme are kept after a restart', async ({ app, page }) => {
  await openSettings(app);
  await page.getByRole('radio', { name: '5 min' }).click();
  await page.getByRole('radio', { name: 'Night' }).click();
  await expect(page.getByRole('radio', { checked: true })).toHaveText(['5 min', 'Night']);

  await app.launch();
  await getButton(page, 'Settings').click();

  await expect(page.getByRole('radio', { checked: true })).toHaveText(['5 min', 'Night']);
});

test('the PP tab appears only for a PP antenna', async ({ app, page, terminal }) => {
  const ppTab = page.getByRole('radio', { name: 'PP type' });
  await openSettings(app);
  await expect(getButton(page, 'Sign out')).toBeVisible();
  await expect(ppTab).toBeHidden();

  terminal.setControls({ antennaType: 'parabolic', ppType: true });
  await app.launch();
  await getButton(page, 'Settings').click();
  await ppTab.click();

  await expect(getVisibleText(page, 'UT12345679')).toBeVisible();
});

test('a senior installer reboots after a confirmation, once for a double tap', async ({
  app,
  page,
  terminal,
}) => {
  terminal.setControls({ rebootDurationMs: 600_000 });
  await openSettings(app, 'advanced');

  await getButton(page, 'Reboot').click();
  await getButton(page, 'Reboot now').dblclick();

  await expect(getVisibleText(page, 'The terminal is restarting')).toBeVisible();
  const requests = terminal.getRequests().filter(({ method }) => method === 'POST');
  expect(requests.map(({ path }) => path)).toEqual(['/boresight/v1/reboot']);
});

test('a senior installer changes the Wi-Fi, with validation and help to rejoin', async ({
  app,
  page,
  terminal,
}) => {
  await openSettings(app, 'advanced');
  await getButton(page, 'Connection box Wi-Fi').click();
  await expect(getField(page, 'Network name (SSID)')).toHaveValue(terminal.getState().wifiSsid);
  await getField(page, 'Network name (SSID)').fill('Harbour-Office');
  await page.getByLabel('New Wi-Fi password').fill('short');
  await getButton(page, 'Change Wi-Fi').click();
  await expect(page.getByRole('alert')).toContainText('Use 8 to 63');

  await page.getByLabel('New Wi-Fi password').fill('long enough');
  await getButton(page, 'Change Wi-Fi').click();
  await getButton(page, 'Change now').click();

  await expect(getVisibleText(page, 'Wi-Fi settings, join Harbour-Office')).toBeVisible();
  expect(terminal.getState().wifiSsid).toBe('Harbour-Office');
});
