import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { uniq } from 'es-toolkit';

export async function auditLayout(page: Page): Promise<string[]> {
  return uniq(await page.evaluate(() => window.screenProbe.auditLayout()));
}

export async function auditAccessibility(page: Page): Promise<string[]> {
  // Injecting axe takes longer than running it, so a page receives its source only once.
  const isInjected = await page.evaluate(() => 'axe' in window);
  const builder = new AxeBuilder({ page, axeSource: isInjected ? ';' : undefined });
  // The page has no frames, and the legacy mode saves opening a second page for each run.
  const { violations } = await builder
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `axe ${id}: ${html}`));
}
