import { defineConfig } from '@playwright/test';
import browserTestConfig from '../e2e/playwright.config';

export default defineConfig(browserTestConfig, { testDir: __dirname, timeout: 20 * 60_000 });
