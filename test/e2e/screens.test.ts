import { difference } from 'es-toolkit';
import { SCENARIOS } from '../screens/scenarios';
import { auditAccessibility, auditLayout } from '../screens/support/audits';
import { applyDisplay } from '../screens/support/displays';
import { getRouteName, runScenario } from '../screens/support/scenario';
import { expect, test } from './support/fixtures';

// The short form of `npm run screens`: the tightest display only, and no pictures.

const ALL_STATES = Object.values(SCENARIOS).flat();

test('every route has a screen state', async ({ app, page }) => {
  await app.launch();

  const routeNames = await page.evaluate(() => window.appBridge.routeNames);

  expect(routeNames).toContain('Home');
  expect(difference(routeNames, ALL_STATES.map(getRouteName))).toEqual([]);
});

for (const [scenarioName, states] of Object.entries(SCENARIOS)) {
  test(`the ${scenarioName} screens pass the audit at 360 wide with 200% text`, ({
    app,
    page,
    terminal,
  }) =>
    runScenario({ app, page, terminal }, states, async (state) => {
      await applyDisplay(app, '360-large');
      expect.soft(await auditLayout(page), state.id).toEqual([]);
      expect.soft(await auditAccessibility(page), state.id).toEqual([]);
    }));
}
