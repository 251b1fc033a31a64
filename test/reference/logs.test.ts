import path from 'node:path';
import { inspectLog } from '../../dev/inspect/inspectLog';
import { expect, test } from '../e2e/support/fixtures';
import { getTimeChart, importLogFiles } from '../e2e/support/logFlow';
import { getVisibleText } from '../e2e/support/screenControls';

const FILE_PATH = path.join(process.env.REFERENCE_DATA_DIRECTORY, 'logs/hl1120w-tracking.csv');

test('the real tracking log has its known values', async () => {
  const tiltDeg = expect.closeTo(9.599, 3);
  expect(await inspectLog(FILE_PATH)).toMatchObject({
    rows: 9,
    skippedRows: 0,
    handovers: 0,
    suspectedSectors: [],
    series: {
      sinrDb: { count: 9, min: 3.69, max: 4.09 },
      yawDeg: { count: 9, min: 181.139, max: 181.139 },
      tiltDeg: { count: 9, min: tiltDeg, max: tiltDeg },
      temperatureC: { count: 0 },
    },
  });
});

test('the app charts the real tracking log', async ({ app, page }) => {
  await app.launchSignedIn();
  await importLogFiles(app, FILE_PATH);
  await expect(getTimeChart(page, 'SINR from 3.7 to 4.1 dB, Heading from 181.1')).toBeVisible();
  await expect(getTimeChart(page, 'Tilt from 9.6 to 9.6')).toBeVisible();
  await expect(getVisibleText(page, 'Heading is the column “A0_TRUE_NORTH”')).toBeVisible();
});
