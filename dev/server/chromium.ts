import type { PageLayout } from '@boresight/mobile/src/types/ports.types';
import { chromium, type Browser, type LaunchOptions } from '@playwright/test';
import which from 'which';
import { SetupError } from '../processes/prerequisites';

const POINTS_PER_INCH = 72;

const CHROMIUM_COMMANDS = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

export function findChromium(): string {
  const commands = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : CHROMIUM_COMMANDS;
  const executablePath = commands
    .map((command) => which.sync(command, { nothrow: true }))
    .find(Boolean);
  if (!executablePath) {
    throw new SetupError('Chromium was not found. Install it, or set CHROMIUM_PATH to its binary.');
  }
  return executablePath;
}

export function createLaunchOptions(): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-gpu',
      '--disable-quic',
      '--disable-sync',
      '--no-proxy-server',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
    ],
  };
}

/** The caller handles signals, and closes the browser. */
export function launchChromium(): Promise<Browser> {
  return chromium.launch({ ...createLaunchOptions(), handleSIGINT: false });
}

/** Loads nothing that is not inline, as expo-print on iOS does. Backgrounds are off there too. */
export async function printHtmlToPdf(
  browser: Browser,
  html: string,
  { widthPt, heightPt }: PageLayout,
): Promise<Buffer> {
  const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
  try {
    await page.setContent(html);
    return await page.pdf({
      width: `${widthPt / POINTS_PER_INCH}in`,
      height: `${heightPt / POINTS_PER_INCH}in`,
      preferCSSPageSize: true,
    });
  } finally {
    await page.close();
  }
}
