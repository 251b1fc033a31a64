import { expect, test } from './support/fixtures';
import { startJob } from './support/jobFlow';
import { getAlertDialog, getButton, getField } from './support/screenControls';
import {
  connectTerminal,
  getServiceChip,
  pollUntilVisible,
  STATS_INTERVAL_MS,
} from './support/terminalFlow';

function getLinkLossDialog(page) {
  return getAlertDialog(page, 'Wi-Fi connection lost');
}

/** Stops the app's clock just after a successful poll, which is the worst moment for a loss. */
async function pauseAfterPoll(page, terminal) {
  terminal.setControls({ temperatureC: 41 });
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 2 * STATS_INTERVAL_MS);
  await expect(getButton(page, 'Temperature: 41.0 °C, Normal')).toBeVisible();
}

/** In steps, so that the real network can respond between timers. */
async function runForIntervals(page, intervalCount) {
  for (let elapsedMs = 0; elapsedMs < intervalCount * STATS_INTERVAL_MS; elapsedMs += 1000) {
    await page.clock.runFor(1000);
  }
}

test.beforeEach(async ({ app, page }) => {
  await page.clock.install();
  await app.launchSignedIn();
  await connectTerminal(page);
});

for (const link of ['refused', 'hanging'] as const) {
  test(`check 10: a ${link} connection raises the popup within 3 intervals`, async ({
    page,
    terminal,
  }) => {
    await pauseAfterPoll(page, terminal);
    terminal.setControls({ link });

    await runForIntervals(page, 3);

    await expect(getLinkLossDialog(page)).toBeVisible();
  });
}

test('a loss raises one popup, ages the reading, and ends by itself', async ({
  page,
  terminal,
}) => {
  terminal.setControls({ link: 'refused' });
  await runForIntervals(page, 3);
  await getButton(page, 'Keep working').click();

  await runForIntervals(page, 3);
  await expect(getServiceChip(page)).toHaveAccessibleName('Offline');
  await expect(page.getByRole('button', { name: /^SINR: .* ago$/ })).toBeVisible();
  await expect(getLinkLossDialog(page)).toBeHidden();

  terminal.setControls({ link: 'up' });
  await pollUntilVisible(page, getButton(page, 'Online'));
});

test('a loss on another screen keeps typed text', async ({ page, terminal }) => {
  await startJob(page);
  await getField(page, 'Serial number').fill('HALFTYPED');
  terminal.setControls({ link: 'refused' });

  await runForIntervals(page, 3);
  await getLinkLossDialog(page).getByRole('button').click();

  await expect(getField(page, 'Serial number')).toHaveValue('HALFTYPED');
});

test('another terminal at the same address is not read until the user switches', async ({
  page,
  terminal,
}) => {
  const popup = getAlertDialog(page, 'A different terminal answered');
  terminal.setControls({ serial: 'UT55550000', temperatureC: 61 });

  await pollUntilVisible(page, popup);
  await expect(popup).toContainText('UT55550000');
  await expect(page.getByText('38.0 °C')).toBeAttached();

  await getButton(page, 'Switch to it').click();
  await getButton(page, 'Temperature: 61.0 °C, Warning').click();
  await expect(page.getByRole('img', { name: /^Chart: Temperature from 61/ })).toBeVisible();
});
