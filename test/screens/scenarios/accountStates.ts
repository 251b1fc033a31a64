import { createEmulatorAccount } from '../../emulators/emulatorAccounts';
import { fillFields, pressButtons } from '../support/actions';
import type { ScreenState } from '../support/scenario';

/** The app keeps its user when Firebase has lost the session. */
async function expireSession(app) {
  await app.kill();
  await app.page.evaluate(
    () =>
      new Promise(
        (resolve) =>
          (indexedDB.deleteDatabase('firebaseLocalStorageDb').onsuccess = () => resolve()),
      ),
  );
  await app.launch();
}

export const ACCOUNT_STATES: ScreenState[] = [
  { id: 'SignIn.empty', reach: ({ app }) => app.launch(), expectedText: 'Forgot password?' },
  {
    id: 'SignIn.invalid',
    reach: ({ page }) => pressButtons(page, 'Sign in'),
    expectedText: /^Enter /,
  },
  {
    id: 'SignIn.error',
    reach: async ({ app, page }) => {
      await app.setDevice({ internet: 'offline' });
      await fillFields(page, { 'E-mail': 'installer@example.com', Password: 'roof-ladder-42' });
      await pressButtons(page, 'Sign in');
    },
    expectedText: 'needs the internet',
  },
  {
    id: 'ResetPassword.filled',
    reach: ({ page }) => pressButtons(page, 'Forgot password?'),
    expectedText: 'Send reset link',
  },
  {
    id: 'ResetPassword.error',
    reach: ({ page }) => pressButtons(page, 'Send reset link'),
    expectedText: 'Could not send the link',
  },
  {
    id: 'ResetPassword.sent',
    reach: async ({ app, page }) => {
      const { email } = await createEmulatorAccount();
      await app.setDevice({ internet: 'online' });
      await pressButtons(page, 'Close');
      await fillFields(page, { 'E-mail': email });
      await pressButtons(page, 'Send reset link');
    },
    expectedText: 'Check your e-mail',
  },
  {
    id: 'CreateAccount.empty',
    reach: ({ page }) => pressButtons(page, 'Back', 'Create an account'),
    expectedText: 'You start as an installer',
  },
  {
    id: 'CreateAccount.invalid',
    reach: ({ page }) => pressButtons(page, 'Create account'),
    expectedText: /^Enter /,
  },
  {
    id: 'CreateAccount.loading',
    reach: async ({ app, page }) => {
      await app.setDevice({ internet: 'unresponsive' });
      await fillFields(page, { 'E-mail': 'installer@example.com', Password: 'roof-ladder-42' });
      await pressButtons(page, 'Create account');
    },
    expectedText: 'You start as an installer',
    isTransient: true,
  },
  {
    id: 'Home.notices',
    reach: async ({ app }) => {
      await app.kill();
      await app.setDevice({ internet: 'online', hasMigrationNotice: true });
      await app.launchSignedIn();
      await expireSession(app);
    },
    expectedText: 'Sign in to upload',
  },
  {
    id: 'RenewSession.empty',
    reach: ({ page }) => pressButtons(page, 'Sign in again'),
    expectedText: 'Your work is safe',
  },
];
