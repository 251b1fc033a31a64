import { createEmulatorAccount } from '../emulators/emulatorAccounts';
import { openSettingsRow, submitWarranty } from './support/cloudFlow';
import { expect, test } from './support/fixtures';
import {
  expectScreen,
  getButton,
  getField,
  getVisibleText,
  openRow,
} from './support/screenControls';
import { connectTerminal } from './support/terminalFlow';

async function confirmAccountDeletion(page, password) {
  await getField(page, 'Password').fill(password);
  await getButton(page, 'Delete my account').click();
  await getButton(page, 'Delete for good').click();
}

function returnFromBackground(page) {
  return page.evaluate(() => {
    for (const value of ['hidden', 'visible']) {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }
  });
}

test('a senior installer promotes a colleague', async ({ app, page }) => {
  const [colleague] = await Promise.all([createEmulatorAccount(), app.launchSignedIn('advanced')]);
  await openSettingsRow(page, 'Roles');

  await getField(page, 'Colleague’s e-mail').fill(colleague.email);
  await getButton(page, 'Set role').click();
  await expect(getVisibleText(page, 'Role changed')).toBeVisible();

  await app.signIn(colleague);
  await openSettingsRow(page, 'Roles');
  await expect(getButton(page, 'Set role')).toBeVisible();
});

test('a demotion applies at the next foreground', async ({ app, page }) => {
  const account = await app.launchSignedIn('advanced');
  await openSettingsRow(page, 'Roles');

  await createEmulatorAccount({ ...account, role: 'installer' });
  await returnFromBackground(page);

  await expectScreen(page, 'Your role is Installer');
});

test('a profile saved offline reaches the server later', async ({ app, page }) => {
  await app.launchSignedIn();
  await app.setDevice({ internet: 'offline' });
  await openSettingsRow(page, 'Profile');
  await getField(page, 'Your name').fill('Test Installer');
  await getButton(page, 'Save profile').click();
  await openRow(page, 'Uploads');
  await expect(getVisibleText(page, 'Your name and company')).toBeVisible();

  await app.setDevice({ internet: 'online' });

  await expect(getVisibleText(page, 'Everything is sent')).toBeVisible();
});

test('deleting the account names unsent work, checks the password and empties the phone', async ({
  app,
  page,
}) => {
  const account = await app.launchSignedIn();
  await connectTerminal(page);
  await page.route('**/registerWarranty', (route) => route.abort());
  await submitWarranty(page);
  await expectScreen(page, 'Warranties');
  await getButton(page, 'Back').click();
  await openRow(page, 'Profile');
  await openRow(page, 'Delete account');
  await expect(getVisibleText(page, 'Warranty for UT12345678, Harbour office')).toBeVisible();

  await confirmAccountDeletion(page, 'wrong-password');
  await expect(page.getByRole('alertdialog')).toContainText('password is wrong');
  await page.getByRole('alertdialog').getByRole('button').click();
  await confirmAccountDeletion(page, account.password);

  await expect(getVisibleText(page, 'Account deleted')).toBeVisible();
  expect(await page.evaluate(() => window.appBridge.ports.files.measureStorage())).toEqual({
    recordBytes: 0,
    mediaBytes: 0,
    cacheBytes: 0,
  });
  await expect(app.signIn(account)).rejects.toThrow('The e-mail or the password is wrong');
});

test('after a deletion whose reply was lost, the phone can still be erased', async ({
  app,
  page,
}) => {
  const { password } = await app.launchSignedIn();
  await page.route('**/deleteAccount', (route) => route.fetch().then(() => route.abort()));
  await openSettingsRow(page, 'Profile');
  await openRow(page, 'Delete account');
  await confirmAccountDeletion(page, password);
  await getButton(page, 'Close').click();

  await getButton(page, 'Erase from this phone only').click();
  await getButton(page, 'Erase').click();

  await expect(getButton(page, 'Sign in')).toBeVisible();
});
