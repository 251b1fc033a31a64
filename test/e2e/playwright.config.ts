import { defineConfig } from '@playwright/test';
import { resolveProjectPath } from '../../dev/processes/projectPaths';
import { createLaunchOptions } from '../../dev/server/chromium';
import { PHONE_CONTEXT_OPTIONS } from './support/appSession';

export default defineConfig({
  testDir: resolveProjectPath('test/e2e'),
  outputDir: resolveProjectPath('test-results'),
  globalSetup: resolveProjectPath('test/e2e/support/globalSetup.ts'),
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    ...PHONE_CONTEXT_OPTIONS,
    actionTimeout: 20_000,
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: createLaunchOptions(),
    screenshot: 'only-on-failure',
  },
});
