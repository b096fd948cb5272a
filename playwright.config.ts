import { defineConfig } from '@playwright/test';

import { getChromiumOptions } from './dev/scripts/chromium';

/** Run through `npm run test:e2e`, which starts the emulators and serves the web build. */
export default defineConfig({
  testDir: 'test/e2e',
  timeout: 90_000,
  expect: { timeout: 10_000 },
  // The feed cache is shared by all accounts, so one test's published feed would reach another.
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: process.env.WEB_BUILD_ORIGIN,
    launchOptions: getChromiumOptions(),
    actionTimeout: 20_000,
    locale: 'en-US',
    timezoneId: 'America/New_York',
    screenshot: 'only-on-failure',
  },
});
