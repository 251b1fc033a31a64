import { createCsvFile } from '../../e2e/support/csvFile';
import { importLogFiles, openLogTab } from '../../e2e/support/logFlow';
import { getButton, openDockItem } from '../../e2e/support/screenControls';
import { injectPortFault, pressButtons, restorePorts } from '../support/actions';
import type { ScreenState } from '../support/scenario';

const INVOICE = createCsvFile('invoice.csv', 'Item,Price\nMast,120\n');
const TRUNCATED_LOG = createCsvFile('cut.csv', 't,sinr\n1741953600,4\n1741953660,5\n17419537');

export const LOG_STATES: ScreenState[] = [
  {
    id: 'Logs.empty',
    reach: async ({ app, page }) => {
      await app.launchSignedIn();
      await openDockItem(page, 'Logs');
    },
    expectedText: 'No logs yet',
  },
  {
    id: 'Logs.error',
    reach: ({ app }) => importLogFiles(app, INVOICE),
    expectedText: 'not a terminal log',
  },
  {
    id: 'LogAnalysis.detailsSheet',
    reach: async ({ app, page }) => {
      await pressButtons(page, 'Close');
      await importLogFiles(app, [INVOICE, TRUNCATED_LOG]);
      await pressButtons(page, 'About this log');
    },
    expectedText: 'Not everything was read',
  },
  {
    id: 'LogAnalysis.noFindings',
    reach: async ({ page }) => {
      await pressButtons(page, 'Close');
      await openLogTab(page, 'Findings');
    },
    expectedText: 'No findings',
  },
  {
    id: 'LogAnalysis.noSky',
    reach: ({ page }) => openLogTab(page, 'Sky'),
    expectedText: 'No sky view',
  },
  {
    id: 'TerminalLogs.noTerminal',
    reach: ({ page }) => pressButtons(page, 'Back', 'Logs on the terminal'),
    expectedText: 'to see its logs',
  },
  {
    id: 'TerminalLogs.full',
    reach: async ({ page }) => {
      await pressButtons(page, 'Connect terminal');
      await getButton(page, 'Connect').click();
      await page.getByRole('checkbox', { name: 'tracking-dropouts.csv' }).click();
    },
    expectedText: 'Select all',
  },
  {
    id: 'TerminalLogs.loading',
    reach: async ({ page }) => {
      await injectPortFault(page, 'mediaStore', 'put', 'hang');
      await pressButtons(page, 'Download log');
    },
    expectedText: 'Cancel import',
    isTransient: true,
  },
  {
    id: 'LogAnalysis.charts',
    reach: ({ page }) => restorePorts(page),
    expectedText: 'Tap for values',
  },
  {
    id: 'LogAnalysis.findings',
    reach: ({ page }) => openLogTab(page, 'Findings'),
    expectedText: 'Show on sky',
  },
  {
    id: 'LogAnalysis.occurrence',
    reach: ({ page }) => pressButtons(page, 'Show on charts'),
    expectedText: /^1 of \d+$/,
  },
  {
    id: 'LogAnalysis.jobSheet',
    reach: async ({ page }) => {
      await openLogTab(page, 'Sky');
      await pressButtons(page, 'Choose an installation');
    },
    expectedText: 'No installation found',
  },
  {
    id: 'LogAnalysis.sky',
    reach: ({ page }) => pressButtons(page, 'Close'),
    expectedText: 'Likely obstruction',
  },
  {
    id: 'LogAnalysis.loading',
    reach: async ({ app, page }) => {
      await app.launch();
      await injectPortFault(page, 'mediaStore', 'get', 'hang');
      await openDockItem(page, 'Logs');
      await pressButtons(page, 'tracking-dropouts.csv');
      await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
    },
    expectedText: 'Log analysis',
  },
  {
    id: 'LogAnalysis.error',
    reach: async ({ page }) => {
      await injectPortFault(page, 'mediaStore', 'get', 'reject');
      await pressButtons(page, 'Back', 'tracking-dropouts.csv');
    },
    expectedText: 'Could not open this log',
  },
  {
    id: 'TerminalLogs.error',
    reach: async ({ page }) => {
      await page.route('**/logs', (route) => route.abort());
      await pressButtons(page, 'Back', 'Logs on the terminal');
    },
    expectedText: 'Could not list the logs',
  },
  {
    id: 'Logs.full',
    reach: ({ page }) => pressButtons(page, 'Back'),
    expectedText: 'On this phone',
  },
];
