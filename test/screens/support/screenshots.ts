import { expect, type Page } from '@playwright/test';
import path from 'node:path';
import { resolveProjectPath } from '../../../dev/processes/projectPaths';
import { TOAST_SELECTOR } from '../probe/elements';
import { resizeWindow } from './displays';

export const SCREENSHOT_DIRECTORY = resolveProjectPath('.cache/screens');

const MAX_SCREENSHOT_HEIGHT_PX = 6000;

export function waitForToastToClose(page: Page) {
  return expect(page.locator(TOAST_SELECTOR)).toBeHidden();
}

/** Saves the window as `name.png` and, if it scrolls, all of its content as `name.full.png`. */
export async function saveScreenshots(page: Page, name: string) {
  await page.screenshot({ path: path.join(SCREENSHOT_DIRECTORY, `${name}.png`) });
  const hiddenHeight = await page.evaluate(() => window.screenProbe.measureHiddenHeight());
  if (hiddenHeight > 0) {
    const viewport = page.viewportSize();
    const height = Math.min(viewport.height + hiddenHeight, MAX_SCREENSHOT_HEIGHT_PX);
    await resizeWindow(page, { ...viewport, height });
    await page.screenshot({ path: path.join(SCREENSHOT_DIRECTORY, `${name}.full.png`) });
    await page.setViewportSize(viewport);
  }
}
