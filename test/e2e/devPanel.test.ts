import { expect, test } from './support/fixtures';
import { finishPreparation, openWizardPage, startJob } from './support/jobFlow';
import { generateReport, returnToReport } from './support/reportFlow';
import { expectScreen, getButton, getField, openRow } from './support/screenControls';
import { completeBlockage } from './support/skyFlow';
import { connectTerminal } from './support/terminalFlow';

test.use({ viewport: { width: 1280, height: 900 } });

test('a newcomer finishes a job with no files of their own', async ({ app, page }) => {
  await app.launchSignedIn();
  await page.goto(app.serverUrl);
  const phone = page.frameLocator('iframe');
  const pickSample = (name) =>
    page.getByRole('dialog', { name: 'System picker' }).getByRole('button', { name }).click();

  await connectTerminal(phone);
  await startJob(phone);
  await finishPreparation(phone);
  await completeBlockage(phone);
  await openWizardPage(phone, 'Ephemeris');
  await getButton(phone, 'Choose a file').click();
  await pickSample('Ephemeris, issued today');
  await getButton(phone, 'Upload and commission').click();
  await getButton(phone, 'Continue to report').click();
  await openRow(phone, 'Photos');
  await getButton(phone, 'From library').click();
  await pickSample('All sample photos');
  await expect(phone.getByText('4 of 12').filter({ visible: true })).toBeVisible();
  await returnToReport(phone);
  await generateReport(phone, 'Harbour roof');
  await getButton(phone, 'View PDF').click();

  await expect(phone.getByRole('img', { name: /^Page 1 of/ })).toBeVisible();
});

test('the panel changes the terminal stand-in', async ({ app, page, terminal }) => {
  await page.goto(app.serverUrl);
  await page.getByRole('radio', { name: 'Terminal' }).click();
  await page.getByLabel('Temperature').selectOption('Critical, 72 °C');
  await expect.poll(() => terminal.getControls().temperatureC).toBe(72);
});

test('airplane mode cuts the framed app off from Firebase', async ({ app, page }) => {
  await page.goto(app.serverUrl);
  await getField(page.frameLocator('iframe'), 'E-mail').waitFor();
  await page.getByRole('radio', { name: 'Phone' }).click();
  await page.getByLabel('Internet').selectOption('Airplane mode');
  await page.getByRole('radio', { name: 'Start' }).click();
  await page.getByRole('button', { name: 'Sign in as an installer' }).click();
  await expect(page.getByRole('alert')).toContainText('Sign-in needs the internet');
});

test('the panel folds away in a narrow window', async ({ app, page }) => {
  await page.setViewportSize({ width: 412, height: 900 });
  await page.goto(app.serverUrl);
  await getButton(page, 'Open the dev panel').click();
  await expectScreen(page, 'Dev panel');
  await getButton(page, 'Close the dev panel').click();
  await expect(page.getByRole('complementary')).toBeHidden();
});
