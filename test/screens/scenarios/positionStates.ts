import { openWizardPage, prepareJob } from '../../e2e/support/jobFlow';
import { getButton, getRow } from '../../e2e/support/screenControls';
import { EAST_WALL, fillSector, saveBlockage, typeSector } from '../../e2e/support/skyFlow';
import { fillFields, pressButtons, selectOption } from '../support/actions';
import type { ScreenState } from '../support/scenario';

const NORTH_TREE = { azStartDeg: 350, azEndDeg: 20, elMaxDeg: 30 };

export const POSITION_STATES: ScreenState[] = [
  {
    id: 'PreSetup.empty',
    reach: async ({ app, page }) => {
      await app.setDevice({ position: null });
      await app.launchSignedIn();
      await prepareJob(page);
    },
    expectedText: 'Not measured',
  },
  {
    id: 'LoadData.empty',
    reach: ({ page }) => pressButtons(page, 'Load Data'),
    expectedText: 'Nothing to load yet',
  },
  {
    id: 'PreSetup.serialSheet',
    reach: ({ page }) => pressButtons(page, 'Back', 'Serial number'),
    expectedText: 'Change the serial',
  },
  {
    id: 'PreSetup.positionSheet',
    reach: ({ page }) => pressButtons(page, 'Close', 'Site position'),
    expectedText: 'South is negative',
  },
  {
    id: 'ObstructionScan.empty',
    reach: ({ page }) => pressButtons(page, 'Close', 'Continue'),
    expectedText: 'The sky is clear',
  },
  {
    id: 'ObstructionScan.sectorSheet',
    reach: ({ page }) => pressButtons(page, 'Type a sector'),
    expectedText: 'Face the obstruction',
  },
  {
    id: 'ObstructionScan.sectorInvalid',
    reach: ({ page }) => pressButtons(page, 'Add sector'),
    expectedText: /^Enter /,
  },
  {
    id: 'ObstructionScan.noPosition',
    reach: async ({ page }) => {
      await fillSector(page, { ...EAST_WALL, distanceM: 6 });
      await pressButtons(page, 'Add sector');
    },
    expectedText: 'Set position',
  },
  {
    id: 'ObstructionScan.sectorFilled',
    reach: async ({ page }) => {
      await pressButtons(page, 'Set position');
      await fillFields(page, { Latitude: '42.36', Longitude: '-71.06' });
      await pressButtons(page, 'Save position');
      await getRow(page, /East.*a day/).click();
    },
    expectedText: 'Apply changes',
  },
  {
    id: 'ObstructionScan.elevationSheet',
    reach: ({ page }) => pressButtons(page, 'Close', 'Minimum elevation'),
    expectedText: 'Boresight’s default',
  },
  {
    id: 'ObstructionScan.full',
    reach: async ({ page }) => {
      await pressButtons(page, 'Close');
      await typeSector(page, NORTH_TREE);
    },
    expectedText: 'costliest first',
  },
  {
    id: 'BlockageSettings.draft',
    reach: ({ page }) => pressButtons(page, 'Continue'),
    expectedText: 'Draft, not saved',
  },
  {
    id: 'BlockageSettings.saved',
    reach: async ({ page }) => {
      await page.getByRole('switch', { name: 'Transmission prohibited' }).click();
      await saveBlockage(page);
    },
    expectedText: 'Saved on this phone',
  },
  {
    id: 'ObstructionAnalysis.north',
    reach: ({ page }) => pressButtons(page, 'Obstruction analysis'),
    expectedText: 'Transmission in sectors',
  },
  {
    id: 'ObstructionAnalysis.yaw',
    reach: ({ page }) => selectOption(page, 'Yaw view'),
    expectedText: 'The heading is not measured',
  },
  {
    id: 'Alignment.phone',
    reach: ({ page }) => pressButtons(page, 'Back', 'Continue'),
    expectedText: 'From this phone',
  },
  {
    id: 'Alignment.targetSheet',
    reach: ({ page }) => pressButtons(page, 'Target tilt'),
    expectedText: 'Save target',
  },
  {
    id: 'LteCheck.notMeasured',
    reach: ({ page }) => pressButtons(page, 'Close', 'Continue'),
    expectedText: 'Only the terminal can measure',
  },
  {
    id: 'LteCheck.clear',
    reach: async ({ page }) => {
      await pressButtons(page, 'Connect terminal');
      await getButton(page, 'Connect').click();
    },
    expectedText: 'picks up no interference',
  },
  {
    id: 'LteCheck.detected',
    reach: async ({ page, terminal }) => {
      terminal.setControls({ interference: 'detected', pitchDeg: 4.2, rollDeg: -2.6 });
      await pressButtons(page, 'Test again');
    },
    expectedText: 'is disturbing the signal',
  },
  {
    id: 'Alignment.terminal',
    reach: ({ page }) => openWizardPage(page, 'Tilt and heading'),
    expectedText: 'Raise the',
  },
  {
    id: 'PreSetup.headingSheet',
    reach: async ({ page }) => {
      await openWizardPage(page, 'Blockage pre-setup');
      await pressButtons(page, 'Measure with the phone');
    },
    expectedText: 'Use this heading',
  },
  {
    id: 'PreSetup.full',
    reach: ({ page }) => pressButtons(page, 'Use this heading'),
    expectedText: 'From the phone',
  },
  {
    id: 'LoadData.full',
    reach: ({ page }) => pressButtons(page, 'Load Data'),
    expectedText: 'as saved',
  },
];
