import { sumBy } from 'es-toolkit';
import { readFileSync, statSync } from 'node:fs';
import { resolveProjectPath } from '../../dev/processes/projectPaths';
import { listCaptions, VIDEO_GUIDES } from '../../mobile/src/constants/guides/videoGuides';
import { expect, test } from './support/fixtures';
import {
  expectScreen,
  getButton,
  getRow,
  getVisibleText,
  openDockItem,
} from './support/screenControls';

function getAssetPath(fileName) {
  return resolveProjectPath('mobile/assets/guides', fileName);
}

test('the videos total at most 6 MB', () => {
  const totalBytes = sumBy(
    Object.keys(VIDEO_GUIDES),
    (videoId) => statSync(getAssetPath(`${videoId}.mp4`)).size,
  );
  expect(totalBytes).toBeLessThanOrEqual(6_000_000);
});

test.describe('with no internet', () => {
  test.beforeEach(async ({ app, page }) => {
    await app.launchSignedIn();
    await app.setDevice({ internet: 'offline' });
    await openDockItem(page, 'Support');
  });

  test('each video plays, lasts 20 to 60 s, and seeks to a tapped caption', async ({ page }) => {
    const video = page.locator('video');
    const getPosition = () => video.evaluate(({ currentTime }) => currentTime);
    for (const [videoId, { title }] of Object.entries(VIDEO_GUIDES)) {
      await getRow(page, title).click();
      await getButton(page, 'Play').click();
      await expect.poll(getPosition).toBeGreaterThan(0);
      const durationS = await video.evaluate(({ duration }) => duration);
      expect(durationS).toBeGreaterThanOrEqual(20);
      expect(durationS).toBeLessThanOrEqual(60);

      await getButton(page, listCaptions(videoId).at(-1)).click();
      await expect.poll(getPosition).toBeGreaterThan(durationS - 5);
      await getButton(page, 'Back').click();
    }
  });

  test('the manual opens, and goes to another app unchanged', async ({ app, page }) => {
    await getRow(page, 'Installer’s manual').click();
    await expect(page.getByRole('img', { name: 'Page 1 of' })).toBeVisible();

    const file = await app.captureSharedFile(() =>
      getButton(page, 'Send or open in another app').click(),
    );

    expect(file.name).toBe('Boresight-manual.pdf');
    expect(file.bytes.equals(readFileSync(getAssetPath('manual.pdf')))).toBe(true);
  });

  test('search opens a guide with its drawings, and a remedy with its action', async ({ page }) => {
    const searchField = page.getByLabel('Search support');
    await searchField.fill('balast');
    await getRow(page, 'Non-penetrating mount').click();
    await expectScreen(page, 'Add the ballast');
    await expect(page.getByRole('img', { name: 'held on a flat roof' })).toBeVisible();

    await getButton(page, 'Back').click();
    await searchField.fill('vpn');
    await getRow(page, 'Pause the VPN').click();
    await getButton(page, 'Reconnect').click();
    await expect(getVisibleText(page, 'Connected to UT12345678.')).toBeVisible();
  });

  test('the wizard opens the guide of the selected antenna', async ({ page }) => {
    await openDockItem(page, 'Installations');
    await getButton(page, 'New installation').click();
    await getButton(page, 'I have checked these hazards').click();
    await page.getByRole('radio', { name: 'Parabolic' }).click();

    await getButton(page, 'Assembly guide').click();

    await expectScreen(page, 'Parabolic antenna');
  });
});
