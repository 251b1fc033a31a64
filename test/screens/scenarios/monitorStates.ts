import { getVisibleText } from '../../e2e/support/screenControls';
import { connectTerminal, pollUntilVisible } from '../../e2e/support/terminalFlow';
import { pressButtons } from '../support/actions';
import type { ScreenState } from '../support/scenario';

export const MONITOR_STATES: ScreenState[] = [
  {
    id: 'Home.empty',
    reach: async ({ app, page }) => {
      await page.clock.install();
      await app.launchSignedIn();
    },
    expectedText: 'No terminal connected',
  },
  {
    id: 'Connect.empty',
    reach: ({ page }) => pressButtons(page, 'Connect terminal'),
    expectedText: 'This phone is on',
  },
  {
    id: 'Connect.error',
    reach: async ({ app, page }) => {
      await app.setDevice({ wifi: 'other' });
      await pressButtons(page, 'Connect');
    },
    expectedText: 'Address tried',
  },
  {
    id: 'Connect.password',
    reach: async ({ app, page, terminal }) => {
      await app.setDevice({ wifi: 'terminal' });
      terminal.setControls({ password: 'terminal-secret' });
      await pressButtons(page, 'Retry');
    },
    expectedText: 'User name',
  },
  {
    id: 'Home.online',
    reach: async ({ page, terminal }) => {
      terminal.setControls({ password: null });
      await pressButtons(page, 'Retry');
    },
    expectedText: '38.0 °C',
  },
  {
    id: 'Home.serviceSheet',
    reach: ({ page }) => pressButtons(page, 'Online'),
    expectedText: 'Service is up',
  },
  {
    id: 'EditWidgets.full',
    reach: ({ page }) => pressButtons(page, 'Close', 'Edit widgets'),
    expectedText: 'drag to reorder',
  },
  {
    id: 'PositioningDetail.full',
    reach: ({ page }) => pressButtons(page, 'Done', 'Positioning detail'),
    expectedText: 'Tap a value',
  },
  {
    id: 'AntennaDetail.full',
    reach: ({ page }) => pressButtons(page, 'Back', 'Antenna detail'),
    expectedText: 'Tap a value',
  },
  {
    id: 'EquipmentInformation.full',
    reach: ({ page }) => pressButtons(page, 'Back', 'Equipment information'),
    expectedText: 'Tap a value',
  },
  {
    id: 'Home.offline',
    reach: async ({ page, terminal }) => {
      await pressButtons(page, 'Back');
      terminal.setControls({ temperatureC: 72, serviceFault: 'notActivated' });
      await pollUntilVisible(page, getVisibleText(page, '72.0 °C').first());
    },
    expectedText: '72.0 °C',
  },
  {
    id: 'Home.offlineSheet',
    reach: ({ page }) => pressButtons(page, 'Offline'),
    expectedText: 'Try this next',
  },
  {
    id: 'WidgetDetail.sinr',
    reach: ({ page }) => pressButtons(page, 'Close', 'SINR'),
    expectedText: 'What it means',
  },
  {
    id: 'WidgetDetail.tilt',
    reach: ({ page }) => pressButtons(page, 'Back', 'Tilt'),
    expectedText: 'What it means',
  },
  {
    id: 'WidgetDetail.obstructions',
    reach: ({ page }) => pressButtons(page, 'Back', 'Obstructions'),
    expectedText: 'What it means',
  },
  {
    id: 'WidgetDetail.trueNorth',
    reach: ({ page }) => pressButtons(page, 'Back', 'True North'),
    expectedText: 'What it means',
  },
  {
    id: 'WidgetDetail.angle',
    reach: ({ page }) => pressButtons(page, 'Back', 'Angle'),
    expectedText: 'What it means',
  },
  {
    id: 'WidgetDetail.heading',
    reach: ({ page }) => pressButtons(page, 'Back', 'Heading'),
    expectedText: 'What it means',
  },
  {
    id: 'WidgetDetail.temperature',
    reach: ({ page }) => pressButtons(page, 'Back', 'Temperature'),
    expectedText: 'What it means',
  },
  {
    id: 'WidgetDetail.service',
    reach: ({ page }) => pressButtons(page, 'Back', 'Service status'),
    expectedText: 'What it means',
  },
  {
    id: 'Home.linkLostPopup',
    reach: async ({ page, terminal }) => {
      await pressButtons(page, 'Back');
      terminal.setControls({ link: 'refused' });
      await pollUntilVisible(page, getVisibleText(page, 'Wi-Fi connection lost').first());
    },
    expectedText: 'Wi-Fi connection lost',
  },
  {
    id: 'Home.linkLost',
    reach: ({ page }) => pressButtons(page, 'Keep working'),
    expectedText: 'No link to the terminal',
  },
  {
    id: 'Home.otherTerminalPopup',
    reach: async ({ page, terminal }) => {
      terminal.setControls({ link: 'up', serial: 'UT55550000' });
      await pollUntilVisible(page, getVisibleText(page, 'Switch to it').first());
    },
    expectedText: 'Switch to it',
  },
  {
    id: 'Home.oneWeb',
    reach: async ({ page, terminal }) => {
      await pressButtons(page, 'Switch to it');
      await getVisibleText(page, /^UT55550000$/).waitFor();
      await pressButtons(page, 'Settings', 'Disconnect', 'Disconnect now', 'Back');
      terminal.setControls({ mode: 'hughes', serviceFault: 'none' });
      await connectTerminal(page);
    },
    expectedText: 'Not reported',
  },
];
