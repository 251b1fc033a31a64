import { getButton } from '../../e2e/support/screenControls';
import {
  injectPortFault,
  fillFields,
  pressButtons,
  restorePorts,
  selectOption,
} from '../support/actions';
import type { ScreenState } from '../support/scenario';

export const SETTINGS_STATES: ScreenState[] = [
  {
    id: 'Settings.noTerminal',
    reach: async ({ app, page, terminal }) => {
      terminal.setControls({ antennaType: 'parabolic', ppType: true });
      await app.launchSignedIn('advanced');
      await pressButtons(page, 'Settings');
    },
    expectedText: 'Connect a terminal to see',
  },
  {
    id: 'Uploads.empty',
    reach: ({ page }) => pressButtons(page, 'Uploads'),
    expectedText: 'Everything is sent',
  },
  {
    id: 'Warranties.empty',
    reach: ({ page }) => pressButtons(page, 'Back', 'Warranties'),
    expectedText: 'No warranties yet',
  },
  {
    id: 'WarrantyForm.empty',
    reach: ({ page }) => pressButtons(page, 'Register warranty'),
    expectedText: 'Customer company',
  },
  {
    id: 'WarrantyForm.invalid',
    reach: ({ page }) => pressButtons(page, 'Submit warranty'),
    expectedText: /^Enter /,
  },
  {
    id: 'Warranties.pending',
    reach: async ({ app, page }) => {
      await app.setDevice({ internet: 'offline' });
      await fillFields(page, {
        'Serial number': 'UT12345678',
        Site: 'Harbour office, north pier',
        'Customer company': 'Northern Ferries',
      });
      await pressButtons(page, 'Submit warranty');
    },
    expectedText: /^Pending$/,
  },
  {
    id: 'Profile.empty',
    reach: ({ page }) => pressButtons(page, 'Back', 'Profile'),
    expectedText: 'Your company',
  },
  {
    id: 'Profile.discardPopup',
    reach: async ({ page }) => {
      await fillFields(page, {
        'Your name': 'Test Installer',
        'Your company': 'Example Installations',
      });
      await pressButtons(page, 'Back');
    },
    expectedText: 'Discard your changes?',
  },
  {
    id: 'Profile.error',
    reach: async ({ app, page }) => {
      await app.setDevice({ isDiskFull: true });
      await pressButtons(page, 'Keep editing', 'Save profile');
    },
    expectedText: 'Could not save your profile',
  },
  {
    id: 'Settings.toast',
    reach: async ({ app, page }) => {
      await app.setDevice({ isDiskFull: false });
      await pressButtons(page, 'Close', 'Save profile');
    },
    expectedText: 'Profile saved',
    isTransient: true,
  },
  {
    id: 'Uploads.pending',
    reach: ({ page }) => pressButtons(page, 'Uploads'),
    expectedText: 'Your name and company',
  },
  {
    id: 'DeleteAccount.unsentWork',
    reach: ({ page }) => pressButtons(page, 'Back', 'Profile', 'Delete account'),
    expectedText: 'will be lost',
  },
  {
    id: 'Roles.empty',
    reach: ({ page }) => pressButtons(page, 'Back', 'Back', 'Roles'),
    expectedText: 'Set role',
  },
  {
    id: 'Roles.error',
    reach: async ({ page }) => {
      await fillFields(page, { 'Colleague’s e-mail': 'colleague@example.com' });
      await pressButtons(page, 'Set role');
    },
    expectedText: 'internet',
  },
  {
    id: 'Warranties.sent',
    reach: async ({ app, page }) => {
      await app.setDevice({ internet: 'online' });
      await pressButtons(page, 'Back', 'Discard', 'Warranties');
    },
    expectedText: /^Sent$/,
  },
  {
    id: 'Storage.loading',
    reach: async ({ page }) => {
      await injectPortFault(page, 'files', 'measureStorage', 'hang');
      await pressButtons(page, 'Back', 'Storage');
    },
    expectedText: 'Empty caches',
  },
  { id: 'Storage.full', reach: ({ page }) => restorePorts(page), expectedText: 'Space used' },
  {
    id: 'Settings.signOutPopup',
    reach: ({ page }) => pressButtons(page, 'Back', 'Sign out'),
    expectedText: 'Sign out?',
  },
  {
    id: 'Settings.rebootPopup',
    reach: async ({ page }) => {
      await pressButtons(page, 'Cancel', 'Connect terminal');
      await getButton(page, 'Connect').click();
      await pressButtons(page, 'Reboot');
    },
    expectedText: 'Reboot now',
  },
  {
    id: 'Settings.ppType',
    reach: async ({ page }) => {
      await pressButtons(page, 'Cancel');
      await selectOption(page, 'PP type');
    },
    expectedText: 'UT12345679',
  },
  {
    id: 'Settings.full',
    reach: ({ page }) => selectOption(page, 'General'),
    expectedText: 'Subnet mask',
  },
  {
    id: 'WifiSettings.form',
    reach: ({ page }) => pressButtons(page, 'Connection box Wi-Fi'),
    expectedText: 'New Wi-Fi password',
  },
  {
    id: 'WifiSettings.confirmPopup',
    reach: async ({ page }) => {
      await fillFields(page, {
        'Network name (SSID)': 'Harbour-Office',
        'New Wi-Fi password': 'long enough',
      });
      await pressButtons(page, 'Change Wi-Fi');
    },
    expectedText: 'Change the Wi-Fi?',
  },
  {
    id: 'WifiSettings.changed',
    reach: ({ page }) => pressButtons(page, 'Change now'),
    expectedText: 'Tap the password below',
  },
];
