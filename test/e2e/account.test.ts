import { createEmulatorAccount, createUniqueEmail } from '../emulators/emulatorAccounts';
import { expect, test } from './support/fixtures';
import { prepareJob } from './support/jobFlow';
import {
  expectScreen,
  getButton,
  getField,
  getVisibleText,
  openDockItem,
} from './support/screenControls';

async function submitCredentials(page, { email, password }, buttonName = 'Sign in') {
  await getField(page, 'E-mail').fill(email);
  await getField(page, 'Password').fill(password);
  await getButton(page, buttonName).click();
}

async function signOut(page) {
  await openDockItem(page, 'Home');
  await getButton(page, 'Settings').click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();
  await expectScreen(page, 'Boresight');
}

test('check 1: a new account starts with no terminal and no installations', async ({
  app,
  page,
}) => {
  const credentials = { email: createUniqueEmail(), password: 'roof-ladder-42' };
  await app.launch();
  await getButton(page, 'Create an account').click();
  await submitCredentials(page, credentials, 'Create account');
  await signOut(page);
  await submitCredentials(page, credentials);

  await expect(getVisibleText(page, 'No terminal connected')).toBeVisible();
  await openDockItem(page, 'Installations');
  await expect(getVisibleText(page, 'No installations yet')).toBeVisible();
});

test('a wrong password keeps the user on the form', async ({ app, page }) => {
  const { email } = await createEmulatorAccount({ role: 'installer' });
  await app.launch();
  await submitCredentials(page, { email, password: 'wrong-password' });

  await expect(page.getByRole('alert')).toContainText('The e-mail or the password is wrong');
  await expect(getField(page, 'E-mail')).toHaveValue(email);
});

test('sign-in without internet names the cause', async ({ app, page }) => {
  await app.setDevice({ internet: 'offline' });
  await app.launch();
  await submitCredentials(page, { email: createUniqueEmail(), password: 'roof-ladder-42' });

  await expect(page.getByRole('alert')).toContainText('Sign-in needs the internet');
});

test('a password reset is requested for the typed address', async ({ app, page }) => {
  const { email } = await createEmulatorAccount({ role: 'installer' });
  await app.launch();
  await getField(page, 'E-mail').fill(email);
  await getButton(page, 'Forgot password?').click();
  const resetResponse = page.waitForResponse(/sendOobCode/);
  await getButton(page, 'Send reset link').click();

  expect(await (await resetResponse).json()).toMatchObject({ email });
  await expectScreen(page, 'Check your e-mail');
});

for (const internet of ['offline', 'unresponsive'] as const) {
  test(`a signed-in user reaches saved work when the internet is ${internet}`, async ({
    app,
    page,
  }) => {
    await app.launchSignedIn();
    await prepareJob(page);
    await app.setDevice({ internet });
    await app.launch();

    await openDockItem(page, 'Installations');
    await expect(page.getByRole('button', { name: /^UT12345678/ })).toBeVisible();
  });
}

test('two accounts on one phone each see only their own jobs', async ({ app, page }) => {
  const owner = await app.launchSignedIn();
  await prepareJob(page);
  await getButton(page, 'Back').click();
  await signOut(page);

  await submitCredentials(page, await createEmulatorAccount({ role: 'advanced' }));
  await openDockItem(page, 'Installations');
  await expect(getVisibleText(page, 'No installations yet')).toBeVisible();
  await signOut(page);

  await submitCredentials(page, owner);
  await openDockItem(page, 'Installations');
  await expect(page.getByRole('button', { name: /^UT12345678/ })).toBeVisible();
});
