import type { Browser, BrowserContextOptions, Page } from '@playwright/test';
import { launchChromium } from '../../../dev/server/chromium';
import { startDevServer } from '../../../dev/server/devServer';
import { startTerminalStandIn, type TerminalStandIn } from '../../../dev/terminal/standIn';
import { runWithEmulators } from '../../emulators/runWithEmulators';
import { AppDriver } from './appDriver';
import { createExportRouter, exportWebApp } from './webExport';

export const PHONE_CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  locale: 'en-GB',
  timezoneId: 'UTC',
  permissions: ['clipboard-read', 'clipboard-write'],
} satisfies BrowserContextOptions;

export interface AppSession {
  browser: Browser;
  page: Page;
  terminal: TerminalStandIn;
  app: AppDriver;
}

/** Serves the web export to `page` while `task` runs. The app is not launched yet. */
export async function runWithAppDriver<Result>(
  { browser, page, terminal }: Omit<AppSession, 'app'>,
  task: (app: AppDriver) => Promise<Result>,
): Promise<Result> {
  const server = await startDevServer({
    port: 0,
    serveWebApp: createExportRouter(),
    terminal,
    getPrintBrowser: async () => browser,
  });
  try {
    const app = new AppDriver(page, server.url);
    await app.kill();
    await app.setDevice({ cameraImageUrl: null });
    return await task(app);
  } finally {
    await server.stop();
  }
}

/** What the test fixtures provide, for benchmarks and scripts outside the test runner. */
export function runAppSession<Result>(
  task: (session: AppSession) => Promise<Result>,
  contextOptions: BrowserContextOptions = {},
): Promise<Result> {
  exportWebApp();
  return runWithEmulators(async () => {
    const browser = await launchChromium();
    const terminal = await startTerminalStandIn({ port: 0 });
    try {
      const page = await browser.newPage({ ...PHONE_CONTEXT_OPTIONS, ...contextOptions });
      const session = { browser, page, terminal };
      return await runWithAppDriver(session, (app) => task({ ...session, app }));
    } finally {
      await browser.close();
      await terminal.stop();
    }
  });
}
