import { expect, test } from './support/fixtures';
import { openWizardPage, prepareJob } from './support/jobFlow';
import { expectScreen, getButton, getRow, getVisibleText } from './support/screenControls';

test.beforeEach(async ({ app, page }) => {
  await app.launchSignedIn();
  await prepareJob(page);
});

test('a screen that throws while rendering leaves the job open', async ({ page, pageProblems }) => {
  await page.evaluate(() => {
    window.appBridge.ports.views.SkyCameraView = () => {
      throw new Error('Simulated render failure');
    };
  });
  await openWizardPage(page, 'Obstruction scan');
  await getButton(page, 'Sweep the sky').click();
  await expectScreen(page, 'This screen stopped working');
  await getButton(page, 'Back').click();

  await expect(getVisibleText(page, 'UT12345678 · Positioning')).toBeVisible();
  expect(pageProblems.splice(0)).toEqual([expect.stringContaining('Simulated render failure')]);
});

test('a failed read at start-up offers Retry and loses no job', async ({ app, page }) => {
  await page.addInitScript(() => {
    const { getItem } = Storage.prototype;
    window.restoreStorage = () => void (Storage.prototype.getItem = getItem);
    Storage.prototype.getItem = function (key) {
      if (key.includes('.installation.')) {
        throw new Error('Simulated read failure');
      }
      return getItem.call(this, key);
    };
  });
  await app.launch();
  await expectScreen(page, 'Your saved work could not be read');
  await page.evaluate(() => window.restoreStorage());
  await getButton(page, 'Retry').click();

  await expect(getRow(page, 'UT12345678')).toBeVisible();
});
