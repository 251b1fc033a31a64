import { dropRightWhile } from 'es-toolkit';
import { expect, test } from '../e2e/support/fixtures';
import { SCENARIOS } from './scenarios';
import { auditAccessibility, auditLayout } from './support/audits';
import { applyDisplay, DISPLAYS } from './support/displays';
import { runScenario, type ScreenState } from './support/scenario';
import { saveScreenshots, waitForToastToClose } from './support/screenshots';

const NAME_FILTER = new RegExp(process.env.SCREEN_NAME_FILTER ?? '');
/** Colours and roles do not depend on the width or the text size. */
const AXE_DISPLAY_NAMES = ['360-daylight', '360-night'];

function listSelectedDisplays({ id }: ScreenState) {
  return Object.keys(DISPLAYS).filter((displayName) => NAME_FILTER.test(`${id}.${displayName}`));
}

for (const [scenarioName, allStates] of Object.entries(SCENARIOS)) {
  const states = dropRightWhile(allStates, (state) => listSelectedDisplays(state).length === 0);
  if (states.length === 0) {
    continue;
  }

  test(`capture the ${scenarioName} screens`, ({ app, page, terminal }) =>
    runScenario({ app, page, terminal }, states, async (state) => {
      for (const displayName of listSelectedDisplays(state)) {
        const name = `${state.id}.${displayName}`;
        if (!state.isTransient) {
          await waitForToastToClose(page);
        }
        await applyDisplay(app, displayName);
        const problems = await auditLayout(page);
        if (AXE_DISPLAY_NAMES.includes(displayName)) {
          problems.push(...(await auditAccessibility(page)));
        }
        expect.soft(problems, name).toEqual([]);
        await saveScreenshots(page, name);
      }
    }));
}
