import { openDockItem } from '../../e2e/support/screenControls';
import { connectTerminal } from '../../e2e/support/terminalFlow';
import { pressButtons } from '../support/actions';
import type { ScreenState } from '../support/scenario';

export const SUPPORT_STATES: ScreenState[] = [
  {
    id: 'Support.noMatch',
    reach: async ({ app, page, terminal }) => {
      terminal.setControls({ serviceFault: 'notActivated' });
      await app.launchSignedIn('advanced');
      await connectTerminal(page);
      await openDockItem(page, 'Support');
      await page.getByLabel('Search support').fill('xylophone');
    },
    expectedText: 'No match',
  },
  {
    id: 'Support.results',
    reach: ({ page }) => page.getByLabel('Search support').fill('power'),
    expectedText: 'Results',
  },
  {
    id: 'Remedy.full',
    reach: ({ page }) => pressButtons(page, 'Restore the power'),
    expectedText: 'What to do',
  },
  {
    id: 'Support.full',
    reach: ({ page }) => pressButtons(page, 'Back', 'Clear search'),
    expectedText: 'Fix a problem',
  },
  {
    id: 'Symptoms.full',
    reach: ({ page }) => pressButtons(page, 'Troubleshooting'),
    expectedText: 'Seen now',
  },
  {
    id: 'Troubleshooting.question',
    reach: ({ page }) => page.getByRole('button').nth(1).click(),
    expectedText: 'Has the operator confirmed',
  },
  {
    id: 'Troubleshooting.remedy',
    reach: ({ page }) => pressButtons(page, 'No'),
    expectedText: 'Ask the operator to activate it',
  },
  {
    id: 'RecoveryActions.full',
    reach: ({ page }) => pressButtons(page, 'Back', 'Back', 'Recovery actions', 'Reconnect'),
    expectedText: 'Connected to UT12345678.',
  },
  {
    id: 'Guide.overview',
    reach: ({ page }) => pressButtons(page, 'Back', 'Installation'),
    expectedText: 'maker',
  },
  {
    id: 'GuideGroup.mounts',
    reach: ({ page }) => pressButtons(page, 'Back', 'Mounts'),
    expectedText: /^Mounts$/,
  },
  {
    id: 'Guide.mount',
    reach: ({ page }) => page.getByRole('button').nth(1).click(),
    expectedText: 'maker',
  },
  {
    id: 'PdfViewer.manual',
    reach: async ({ page }) => {
      await pressButtons(page, 'Back', 'Back', 'Installer’s manual');
      await page.getByRole('img', { name: 'Page 1 of' }).waitFor();
    },
    expectedText: 'Send or open in another app',
  },
  {
    id: 'VideoGuide.full',
    reach: async ({ page }) => {
      await pressButtons(page, 'Back');
      await page.getByRole('button', { name: 'seconds' }).first().click();
    },
    expectedText: 'Captions',
  },
];
