import type { RouteName } from '@boresight/mobile/src/types/navigation.types';
import { expect, test, type Page } from '@playwright/test';
import { buildSync } from 'esbuild';
import { resolveProjectPath } from '../../../dev/processes/projectPaths';
import type { AppSession } from '../../e2e/support/appSession';
import { getVisibleText } from '../../e2e/support/screenControls';

type ScenarioContext = Omit<AppSession, 'browser'>;

export interface ScreenState {
  id: `${RouteName}.${string}`;
  /** Continues from the previous state of the scenario. */
  reach: (context: ScenarioContext) => Promise<unknown>;
  /** Visible once the state is reached. */
  expectedText: string | RegExp;
  /** A timer would end this state, so the app's timers are held while it is inspected. */
  isTransient?: boolean;
}

export function getRouteName({ id }: ScreenState): string {
  return id.split('.')[0];
}

export async function installProbe(page: Page) {
  const entryPoints = [resolveProjectPath('test/screens/probe/index.ts')];
  const { outputFiles } = buildSync({ entryPoints, bundle: true, write: false });
  await page.addInitScript(outputFiles[0].text);
}

/** Reaches each state in order, and calls `inspectState` while it is on screen. */
export async function runScenario(
  context: ScenarioContext,
  states: ScreenState[],
  inspectState: (state: ScreenState) => Promise<void>,
) {
  const { page } = context;
  await installProbe(page);
  for (const state of states) {
    await test.step(state.id, async () => {
      if (state.isTransient) {
        await page.evaluate(() => window.screenProbe.pauseTimers());
      }
      await state.reach(context);
      await expect(getVisibleText(page, state.expectedText).first(), state.id).toBeVisible();
      await inspectState(state);
      await page.evaluate(() => window.screenProbe.resumeTimers());
    });
  }
}
