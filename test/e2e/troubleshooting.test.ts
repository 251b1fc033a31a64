import { openEphemerisPage, startCommissioning } from './support/commissionFlow';
import { expect, test } from './support/fixtures';
import {
  expectScreen,
  getAlertDialog,
  getButton,
  getRow,
  getVisibleText,
  openDockItem,
} from './support/screenControls';
import { EAST_WALL } from './support/skyFlow';
import { connectTerminal, getServiceChip } from './support/terminalFlow';

function getLiveStatus(page) {
  return page.getByRole('status', { name: 'Terminal now' });
}

async function openSupportRow(page, label) {
  await openDockItem(page, 'Support');
  await getRow(page, label).click();
}

async function openSymptom(page, title) {
  await openSupportRow(page, 'Troubleshooting');
  await getRow(page, title).first().click();
}

async function answerQuestion(page, question, answer) {
  await expectScreen(page, question);
  await getButton(page, answer).click();
}

async function launchOffline(app, role = 'installer') {
  await app.launchSignedIn(role);
  await app.setDevice({ internet: 'offline' });
}

test('an uncalibrated terminal is diagnosed with no question, and recalibrated', async ({
  app,
  page,
  terminal,
}) => {
  terminal.setControls({ northCalibrated: false });
  await launchOffline(app);
  await connectTerminal(page);
  await openSymptom(page, 'True north is not calibrated');

  await expectScreen(page, 'Calibrate true north');
  await expect(getVisibleText(page, 'It has a 3D position fix')).toBeVisible();
  await getButton(page, 'Recalibrate north').click();

  await expect(getVisibleText(page, 'True north is calibrated. Offset: −179.0°.')).toBeVisible();
  expect(terminal.getControls().northCalibrated).toBe(true);
  await getButton(page, 'Check again').click();
  await expectScreen(page, 'This is working now');
});

test('a terminal without power is traced by questions, and reconnected', async ({
  app,
  page,
  terminal,
}) => {
  terminal.setControls({ link: 'refused' });
  await app.launchSignedIn();
  await app.setDevice({ internet: 'offline', wifi: 'off' });
  await openSymptom(page, 'No Wi-Fi');

  await answerQuestion(page, 'Is the terminal’s Wi-Fi in the phone’s list?', 'No');
  await answerQuestion(page, 'Does the connection box show any light?', 'No');
  await expectScreen(page, 'Restore the power');
  await getButton(page, 'Reconnect').click();
  await expect(page.getByRole('alert')).toContainText('Wi-Fi');

  terminal.setControls({ link: 'up' });
  await app.setDevice({ wifi: 'terminal' });
  await getButton(page, 'Reconnect').click();
  await expect(getVisibleText(page, 'Connected to UT12345678.')).toBeVisible();
  await expect(getLiveStatus(page)).toContainText('Online');
});

test('an offline reason opens its branch, where an answer can be changed', async ({
  app,
  page,
  terminal,
}) => {
  terminal.setControls({ serviceFault: 'notActivated' });
  await launchOffline(app);
  await connectTerminal(page);
  await getServiceChip(page).click();
  await getRow(page, 'Troubleshoot').click();
  const question = 'Has the operator confirmed that this terminal is activated?';

  await answerQuestion(page, question, 'Yes');
  await expectScreen(page, 'Let it register again');
  await expect(getRow(page, 'Reboot the terminal')).toHaveCount(0);
  await page.getByRole('button', { name: 'Change' }).click();
  await answerQuestion(page, question, 'No');

  await expectScreen(page, 'Ask the operator to activate it');
});

test('a double tap answers one question', async ({ app, page }) => {
  await launchOffline(app);
  await openSymptom(page, 'Regular drops');

  await getButton(page, 'No').dblclick();

  await expectScreen(page, 'Do the box’s lights or its Wi-Fi go off at each drop?');
});

test('a lost ephemeris is uploaded again, and the service returns', async ({
  app,
  page,
  terminal,
}) => {
  await launchOffline(app);
  await openEphemerisPage(page);
  await startCommissioning(app);
  await getButton(page, 'Continue to report').waitFor();
  terminal.setControls({ ephemerisLoaded: false });
  await getButton(page, 'Back').click();
  await openSymptom(page, 'No satellite');

  await expectScreen(page, 'Send the ephemeris to the terminal');
  await expect(getLiveStatus(page)).toContainText('Offline');
  await getButton(page, 'Upload the ephemeris again').click();

  await expect(getVisibleText(page, 'The terminal accepted ltef.csv.')).toBeVisible();
  await expect(getLiveStatus(page)).toContainText('Online');
});

test('a failed zones check opens its branch, which resends and commissions', async ({
  app,
  page,
  terminal,
}) => {
  terminal.setControls({ failingCheck: 'zones' });
  await launchOffline(app);
  await openEphemerisPage(page, { sectors: [EAST_WALL] });
  await startCommissioning(app);
  await getAlertDialog(page, 'Zones check failed')
    .getByRole('button', { name: 'Troubleshoot' })
    .click();

  await expectScreen(page, 'Get the zones confirmed');
  await getButton(page, 'Send the zones again').click();
  await expect(page.getByRole('alert')).toContainText('holds different zones');
  terminal.setControls({ failingCheck: 'none' });
  await getButton(page, 'Send the zones again').click();
  await expect(getVisibleText(page, 'The terminal confirmed 1 zone')).toBeVisible();

  await getRow(page, 'Commission again').click();
  await expect(getButton(page, 'Continue to report')).toBeVisible();
});

test('the advanced role reboots the terminal and is told when it is back', async ({
  app,
  page,
  terminal,
}) => {
  await launchOffline(app, 'advanced');
  await connectTerminal(page);
  await openSupportRow(page, 'Recovery actions');

  await getRow(page, 'Reboot the terminal').click();
  await getButton(page, 'Reboot now').click();

  await expect(getVisibleText(page, 'The terminal restarted')).toBeVisible();
  expect(terminal.getState().rebootCount).toBe(1);
});

test('the diagnostics file has readings and link errors, and no credentials', async ({
  app,
  page,
  terminal,
}) => {
  terminal.setControls({ password: 'terminal-secret' });
  const account = await app.launchSignedIn();
  await getButton(page, 'Connect terminal').click();
  await getButton(page, 'Connect').click();
  await page.getByLabel('Terminal password').fill('terminal-secret');
  await getButton(page, 'Retry').click();
  await getServiceChip(page).waitFor();

  const file = await app.captureSharedFile(() => openSupportRow(page, 'Share diagnostics'));

  const text = file.bytes.toString();
  expect(JSON.parse(text)).toMatchObject({
    app: { version: expect.stringMatching(/^\d+\.\d+\.\d+$/) },
    terminal: { serial: 'UT12345678', swVersion: '4.2.1' },
    link: { errors: [{ message: expect.stringContaining('asks for a password') }] },
    recentReadings: expect.arrayContaining([expect.objectContaining({ sinrDb: 7.2 })]),
  });
  const jwtPrefix = 'eyJ';
  for (const secret of [
    'terminal-secret',
    btoa('admin:terminal-secret'),
    account.password,
    account.email,
    jwtPrefix,
    'latitudeDeg',
  ]) {
    expect(text).not.toContain(secret);
  }
});
