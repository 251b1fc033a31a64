import { ONEWEB_API_PATHS } from '../../shared/oneWebApi';
import { readPdfText } from '../support/pdfReader';
import { openEphemerisPage, startCommissioning } from './support/commissionFlow';
import { expect, test } from './support/fixtures';
import { exportReport, generateReport } from './support/reportFlow';
import {
  expectScreen,
  getAlertDialog,
  getButton,
  getVisibleText,
  openDockItem,
} from './support/screenControls';

const SECTOR = { azStartDeg: 350, azEndDeg: 20, elMaxDeg: 30 };
const SKY = { sectors: [SECTOR], headingDeg: 90, isTransmissionProhibited: true };

test('check 7: a failed check gives a popup and the failed state, and Retry commissions', async ({
  app,
  page,
  terminal,
}) => {
  await app.launchSignedIn();
  await openEphemerisPage(page, SKY);
  terminal.setControls({ failingCheck: 'level' });
  await startCommissioning(app);

  const popup = getAlertDialog(page, 'Level check failed');
  await expect(popup).toContainText('Raise the back 6.4°');
  await expect(getVisibleText(page, 'UT12345678 · Failed')).toBeVisible();

  terminal.setControls({ failingCheck: 'none' });
  await getButton(popup, 'Retry').click();
  await expect(getVisibleText(page, 'UT12345678 · Commissioned')).toBeVisible();
  expect(terminal.getState().zones).toEqual({ sectors: [SECTOR], transmissionProhibited: true });
});

test('a run resumes after a lost link and a restart, with its allowance intact', async ({
  app,
  page,
  terminal,
}) => {
  await page.clock.install();
  await app.launchSignedIn();
  await openEphemerisPage(page);
  terminal.setControls({ serviceFault: 'noFix' });
  await startCommissioning(app);
  await expectScreen(page, 'Finding the position');

  terminal.setControls({ link: 'refused' });
  await expect(async () => {
    await page.clock.fastForward('05:00');
    expect(await getAlertDialog(page, 'Wi-Fi connection lost').isVisible()).toBe(true);
  }).toPass({ intervals: [100] });
  await app.kill();
  terminal.setControls({ link: 'up' });
  await app.launch();
  await openDockItem(page, 'Installations');
  await page
    .getByRole('button', { name: /UT12345678/ })
    .first()
    .click();
  await expectScreen(page, 'Finding the position');
  await expect(getVisibleText(page, /Waited 0:\d\d of up to 3:20/)).toBeVisible();

  terminal.setControls({ serviceFault: 'none' });
  await expectScreen(page, 'Terminal commissioned');
});

const ONEWEB_JOBS = [
  {
    mode: 'intellian',
    confirmationsBeforeZones: ['The tilt is right'],
    confirmationsAfterZones: ['It has a 3D fix', 'North is calibrated'],
    expectedOutcome: 'The terminal confirmed 3.',
  },
  {
    mode: 'hughes',
    confirmationsBeforeZones: ['The serial matches', 'The antenna is healthy', 'The tilt is right'],
    confirmationsAfterZones: ['It has a 3D fix', 'North is calibrated', 'The service is up'],
    expectedOutcome: 'Confirmed by the installer: Terminal, Antenna, Level',
  },
];

for (const {
  mode,
  confirmationsBeforeZones,
  confirmationsAfterZones,
  expectedOutcome,
} of ONEWEB_JOBS) {
  test(`a whole job on a OneWeb terminal in ${mode} mode`, async ({ app, page, terminal }) => {
    terminal.setControls({ mode });
    await app.launchSignedIn();
    await openEphemerisPage(page, SKY);

    const [terminalPage] = await Promise.all([
      page.context().waitForEvent('page'),
      getButton(page, 'Open the terminal’s page').click(),
    ]);
    await expect(terminalPage).toHaveURL(`${terminal.url}/`);
    await terminalPage.close();
    for (const label of ['I have loaded it', ...confirmationsBeforeZones]) {
      await getButton(page, label).click();
    }
    await expect(getVisibleText(page, '350° to 20°')).toBeVisible();
    await expect(getVisibleText(page, '260° to 290°')).toBeVisible();
    for (const label of ['The zones match', ...confirmationsAfterZones, 'Continue to report']) {
      await getButton(page, label).click();
    }
    await generateReport(page, 'Harbour depot');

    expect(readPdfText((await exportReport(app)).bytes)).toContain(expectedOutcome);
    const allowedPaths = [...Object.values(ONEWEB_API_PATHS), '/', '/favicon.ico'];
    const otherRequests = terminal
      .getRequests()
      .filter(({ method, path }) => method !== 'GET' || !allowedPaths.includes(path));
    expect(otherRequests).toEqual([]);
  });
}
