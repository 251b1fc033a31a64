import { test as baseTest, expect } from '@playwright/test';
import { startTerminalStandIn, type TerminalStandIn } from '../../../dev/terminal/standIn';
import type { AppDriver } from './appDriver';
import { runWithAppDriver } from './appSession';
import { collectPageProblems } from './pageProblems';

interface Fixtures {
  terminal: TerminalStandIn;
  /** Must be empty when the test ends. A test that provokes a problem asserts and removes it. */
  pageProblems: string[];
  app: AppDriver;
}

export const test = baseTest.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  async terminal({}, provide) {
    const terminal = await startTerminalStandIn({ port: 0 });
    await provide(terminal);
    await terminal.stop();
  },

  async pageProblems({ page }, provide) {
    const problems = await collectPageProblems(page);
    await provide(problems);
    expect(problems).toEqual([]);
  },

  app: ({ browser, page, terminal, pageProblems: _pageProblems }, provide) =>
    runWithAppDriver({ browser, page, terminal }, provide),
});

export { expect };
