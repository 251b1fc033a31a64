import { createTrackingLogText } from '../../dev/samples/logSamples';
import { createCsvFile } from './support/csvFile';
import { expect, test } from './support/fixtures';
import { prepareJob } from './support/jobFlow';
import {
  downloadTerminalLog,
  getCursorValues,
  getTimeChart,
  importLogFiles,
  openLogTab,
} from './support/logFlow';
import { expectScreen, getButton, getVisibleText, openDockItem } from './support/screenControls';
import { connectTerminal } from './support/terminalFlow';

/** One row a minute from 12:00, whose SINR is its minute. */
function createMinuteLog(name: string, minutes: number[]) {
  const rows = minutes.map((minute) => `2025-03-14T12:0${minute}:00Z,${minute}\n`);
  return createCsvFile(name, `Time,SINR (dB)\n${rows.join('')}`);
}

const NINE_MINUTE_LOG = createMinuteLog('roof.csv', [0, 1, 2, 3, 4, 5, 6, 7, 8]);

test('charts a log from the terminal, and jumps to a finding', async ({ app, page }) => {
  await app.launchSignedIn();
  await connectTerminal(page);
  await downloadTerminalLog(page, 'status-hot-day.csv');
  await expect(getTimeChart(page, 'Temperature from 38.0 to 73.0 °C')).toBeVisible();
  await expect(getTimeChart(page, 'SINR')).toHaveAccessibleName(/Heading from 359\.\d to 5\.\d/);

  await openLogTab(page, 'Findings');
  await expect(page.getByRole('heading', { name: 'Overheated, up to 73.0 °C' })).toBeVisible();
  await page.getByRole('group', { name: 'The mount moved' }).getByRole('button').click();

  await expect(getTimeChart(page, 'Tilt')).toHaveAccessibleName(/from 0\.\d to 3\.\d/);
  await expect(getTimeChart(page, 'Temperature from 38.0 to 38.0 °C')).toBeVisible();
});

test('joins picked files, and keeps the log until it is deleted', async ({ app, page }) => {
  await app.launchSignedIn();
  await importLogFiles(app, [
    createMinuteLog('b.csv', [3, 4]),
    createMinuteLog('a.csv', [0, 1, 2]),
  ]);
  await expect(getTimeChart(page, 'SINR from 0.0 to 4.0 dB')).toBeVisible();

  await app.launch();
  await openDockItem(page, 'Logs');
  await page.getByRole('button', { name: /^b\.csv and 1 more/ }).click();
  await expect(getTimeChart(page, 'SINR from 0.0 to 4.0 dB')).toBeVisible();

  await getButton(page, 'Back').click();
  await getButton(page, 'Delete b.csv and 1 more').click();
  await getButton(page, 'Delete log').click();
  await expectScreen(page, 'No logs yet');
});

test('zooms and pans by button, and exports the visible rows', async ({ app, page }) => {
  await app.launchSignedIn();
  await importLogFiles(app, NINE_MINUTE_LOG);
  await getButton(page, 'Next row').click();
  await expect(getCursorValues(page)).toContainText(/12:05:00.*5\.0 dB/);

  await getButton(page, 'Zoom in').click();
  await getButton(page, 'Earlier').click();
  const file = await app.captureSharedFile(() =>
    getButton(page, 'Export visible range as CSV').click(),
  );

  expect(file.bytes.toString().split('\r\n')).toEqual([
    'time,sinrDb',
    '2025-03-14T12:03:00.000Z,3',
    '2025-03-14T12:04:00.000Z,4',
    '2025-03-14T12:05:00.000Z,5',
    '',
  ]);
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('a tap places the cursor, a pinch zooms and a drag pans', async ({ app, page }) => {
    await app.launchSignedIn();
    await importLogFiles(app, NINE_MINUTE_LOG);
    const chart = getTimeChart(page, 'SINR');
    const box = await chart.boundingBox();
    const session = await page.context().newCDPSession(page);
    async function dispatchTouchGesture(getOffsets: (step: number) => number[]) {
      for (let step = 0; step <= 10; step++) {
        const touchPoints = getOffsets(step).map((offset, id) => ({
          id,
          x: box.x + box.width / 2 + offset,
          y: box.y + 80,
        }));
        const type = step === 0 ? 'touchStart' : 'touchMove';
        await session.send('Input.dispatchTouchEvent', { type, touchPoints });
      }
      await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    }

    await chart.tap({ position: { x: 45, y: 80 } });
    await expect(getCursorValues(page)).toContainText(/12:00:00.*0\.0 dB/);

    await dispatchTouchGesture((step) => [-20 - 7 * step, 20 + 7 * step]);
    await expect(chart).toHaveAccessibleName(/SINR from [12]\.\d to [56]\.\d/);

    await dispatchTouchGesture((step) => [110 - 25 * step]);
    await expect(chart).toHaveAccessibleName(/SINR from [2-5]\.\d to 8\.0/);
  });
});

test('adds a proposed sector to the job with one tap', async ({ app, page }) => {
  const text = createTrackingLogText({
    startMs: Date.UTC(2025, 2, 14),
    durationS: 4 * 3600,
    rowsPerSecond: 0.2,
    obstructions: [{ azStartDeg: 240, azEndDeg: 300, elMaxDeg: 70, lossDb: 15 }],
  });
  await app.launchSignedIn();
  await prepareJob(page);
  await app.launch();
  await importLogFiles(app, createCsvFile('tracking.csv', text));
  await openLogTab(page, 'Sky');

  await getButton(page, 'Add to UT12345678').click();

  await expectScreen(page, 'Blockage settings');
  await expect(page.getByRole('img', { name: 'Blocked: 240°–300°, up to 70°' })).toBeVisible();
});

test('says why a file was refused, and what a log lost', async ({ app, page }) => {
  const invoice = createCsvFile('invoice.csv', 'Item,Price\nMast,120\n');
  await app.launchSignedIn();
  await importLogFiles(app, invoice);
  await expect(getVisibleText(page, 'invoice.csv: This file is not a terminal log')).toBeVisible();
  await page.getByRole('button', { name: /^(OK|Close)$/ }).click();

  await importLogFiles(app, [invoice, createCsvFile('cut.csv', 't,sinr\n1741953600,4\n17419536')]);
  await getButton(page, '1 file left out, 1 row skipped').click();

  await expect(getVisibleText(page, /cut\.csv: 1 row skipped: cut off.*line 3/)).toBeVisible();
});

test('a cancelled download saves nothing', async ({ app, page }) => {
  await app.launchSignedIn();
  await connectTerminal(page);
  const heldRequest = new Promise<() => Promise<void>>((resolve) => {
    void page.route('**/logs/range?*', (route) => resolve(() => route.continue()), { times: 1 });
  });
  await downloadTerminalLog(page, 'status-hot-day.csv');
  const releaseRequest = await heldRequest;
  await expect(page.getByRole('progressbar', { name: 'Importing the log' })).toBeVisible();

  await getButton(page, 'Cancel import').click();
  await releaseRequest();
  await getButton(page, 'Download log').click();
  await expect(getTimeChart(page, 'SINR')).toBeVisible();

  await app.launch();
  await openDockItem(page, 'Logs');
  await expect(getButton(page, 'Delete status-hot-day.csv')).toHaveCount(1);
});

test('charts the readings that the app collected', async ({ app, page, terminal }) => {
  terminal.setControls({ temperatureC: 55 });
  await app.launchSignedIn();
  await connectTerminal(page);
  await openDockItem(page, 'Logs');

  await page.getByRole('button', { name: 'Readings of UT12345678' }).click();

  await expect(getTimeChart(page, 'Temperature from 55.0 to 55.0 °C')).toBeVisible();
});
