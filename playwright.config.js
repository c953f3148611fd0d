import { defineConfig } from '@playwright/test';
import { launchOptions } from './scripts/lib/browser.js';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '**/*.{spec,test}.js',
  globalSetup: './e2e/support/globalSetup.js',
  // Each worker runs a server, a database and a browser.
  workers: process.env.E2E_WORKERS ? Number(process.env.E2E_WORKERS) : '50%',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'UTC',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: launchOptions(),
  },
});
