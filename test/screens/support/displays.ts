import type { Page } from '@playwright/test';
import type { AppDriver } from '../../e2e/support/appDriver';

const VIEWPORTS = [
  { width: 360, height: 700 },
  { width: 412, height: 860 },
  { width: 820, height: 1130 },
];

const APPEARANCES = {
  daylight: { colorScheme: 'light', fontScale: 1 },
  large: { colorScheme: 'light', fontScale: 2 },
  night: { colorScheme: 'dark', fontScale: 1 },
} as const;

/** Keyed by width and appearance, such as `360-large`. */
export const DISPLAYS = Object.fromEntries(
  Object.entries(APPEARANCES).flatMap(([name, appearance]) =>
    VIEWPORTS.map((viewport) => [`${viewport.width}-${name}`, { viewport, ...appearance }]),
  ),
);

export async function resizeWindow(page: Page, viewport: { width: number; height: number }) {
  await page.setViewportSize(viewport);
  await page.evaluate(() => window.screenProbe.waitForLayout());
}

export async function applyDisplay(app: AppDriver, displayName: string) {
  const { viewport, colorScheme, fontScale } = DISPLAYS[displayName];
  await Promise.all([app.page.emulateMedia({ colorScheme }), app.setDevice({ fontScale })]);
  await resizeWindow(app.page, viewport);
}
