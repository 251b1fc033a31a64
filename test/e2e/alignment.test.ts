import { expect, test } from './support/fixtures';
import { openWizardPage, prepareJob } from './support/jobFlow';
import { expectScreen, getButton, getField, getVisibleText } from './support/screenControls';
import { connectTerminal } from './support/terminalFlow';

async function openPageWithTerminal(page, title) {
  await connectTerminal(page);
  await prepareJob(page);
  await openWizardPage(page, title);
}

test.beforeEach(({ app }) => app.launchSignedIn());

test('the level says which side to raise, and follows the terminal live', async ({
  page,
  terminal,
}) => {
  terminal.setControls({ pitchDeg: 5, rollDeg: 3 });
  await openPageWithTerminal(page, 'Tilt and heading');
  await expect(getVisibleText(page, 'Raise the back 5.0° Raise the right 3.0°')).toBeVisible();

  terminal.setControls({ pitchDeg: 0.5, rollDeg: 0 });

  await expect(getVisibleText(page, /^Level$/)).toBeVisible();
});

test('a panel that is pitched on purpose is on target once the target is edited', async ({
  page,
  terminal,
}) => {
  terminal.setControls({ pitchDeg: 9.6, rollDeg: 0 });
  await openPageWithTerminal(page, 'Tilt and heading');

  await page.getByRole('button', { name: 'Target tilt' }).click();
  await getField(page, 'Tilt').fill('9,5');
  await getButton(page, 'Save target').click();

  await expect(page.getByRole('group', { name: 'Antenna tilt' })).toContainText('On target');
});

test('detected interference shows remedies, and a re-test clears it', async ({
  page,
  terminal,
}) => {
  terminal.setControls({ interference: 'detected' });
  await openPageWithTerminal(page, 'LTE interference');
  await expect(getVisibleText(page, 'Tighten and seal every connector')).toBeVisible();

  terminal.setControls({ interference: 'notMeasured' });
  await getButton(page, 'Test again').click();

  await expectScreen(page, 'Clear');
});

test('neither page blocks a job that has no terminal', async ({ page }) => {
  await prepareJob(page);
  await openWizardPage(page, 'Tilt and heading');
  await expect(page.getByRole('group', { name: 'Antenna tilt' })).toContainText('From this phone');

  await getButton(page, 'Continue').click();
  await expectScreen(page, 'Not measured');
  await getButton(page, 'Continue').click();

  await expectScreen(page, 'Ephemeris');
});
