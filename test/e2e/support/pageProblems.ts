import type { ConsoleMessage, Page } from '@playwright/test';

const EXTERNAL_URL_PATTERN = /^https?:\/\/(?!(127\.0\.0\.1|localhost)[:/])/;

/** Chromium logs every failed request. Those to a terminal or to Firebase are the app's to handle. */
function isHandledRequestFailure(message: ConsoleMessage, page: Page): boolean {
  const isOwnAsset = message.location().url.startsWith(`${new URL(page.url()).origin}/`);
  return message.text().startsWith('Failed to load resource') && !isOwnAsset;
}

/**
 * Returns a live list of console errors, uncaught errors and requests that tried to leave
 * loopback. Those requests are blocked, unless the test answers them with `page.route`.
 */
export async function collectPageProblems(page: Page): Promise<string[]> {
  const problems: string[] = [];
  page.on('pageerror', (error) => problems.push(`Page error: ${error.stack ?? error.message}`));
  page.on('console', (message) => {
    if (message.type() === 'error' && !isHandledRequestFailure(message, page)) {
      problems.push(`Console error: ${message.text()} (${message.location().url})`);
    }
  });
  await page.context().route(EXTERNAL_URL_PATTERN, (route) => {
    problems.push(`Request left loopback: ${route.request().url()}`);
    return route.abort();
  });
  return problems;
}
