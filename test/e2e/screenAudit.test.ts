import { auditAccessibility, auditLayout } from '../screens/support/audits';
import { installProbe } from '../screens/support/scenario';
import { expect, test } from './support/fixtures';

const FAULTY_MARKUP = {
  'Control without a name': '<div role="button" style="width: 48px; height: 48px"></div>',
  'Target of 47 × 48': '<div role="button" style="width: 47px; height: 48px">Go</div>',
  'Clipped text': '<p style="width: 40px; overflow: hidden">Commissioning</p>',
  'Clipped text in a field':
    '<input aria-label="Serial" value="UT12345678" style="width: 48px; height: 48px">',
  'Overflowing text': '<div style="height: 4px"><div>Online</div></div>',
  'Overlapping text': '<div>Online</div><div style="margin-top: -1em">Offline</div>',
  'Word broken across lines': '<p style="width: 40px; overflow-wrap: break-word">Commissioning</p>',
  'Raw value or error': '<p>NaN dB</p>',
  'Scroll view only 30 high':
    '<div style="height: 30px; overflow: auto"><p>One</p><p>Two</p></div>',
};

for (const [expectedProblem, markup] of Object.entries(FAULTY_MARKUP)) {
  test(`the layout audit reports "${expectedProblem}"`, async ({ page }) => {
    await installProbe(page);
    await page.goto(`data:text/html,<!doctype html>${markup}`);

    expect(await auditLayout(page)).toEqual([expect.stringContaining(expectedProblem)]);
  });
}

test('a repeated accessibility audit reports a new violation', async ({ page }) => {
  await page.setContent('<html lang="en"><title>Home</title><p>Online</p>');
  expect(await auditAccessibility(page)).toEqual([]);

  await page.addStyleTag({ content: 'p { color: silver }' });

  expect(await auditAccessibility(page)).toEqual([expect.stringContaining('color-contrast')]);
});

test('the simulated text size doubles text and leaves icons alone', async ({ app, page }) => {
  await app.setDevice({ fontScale: 2 });
  await app.launch();

  await expect(page.getByText('Forgot password?')).toHaveCSS('font-size', '32px');
  await expect(page.getByText('Forgot password?')).toHaveCSS('line-height', '44px');
  await expect(page.getByLabel('Show characters').locator('div')).toHaveCSS('font-size', '22px');
});
