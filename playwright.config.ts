import { defineConfig } from '@playwright/test';

import { getChromiumOptions } from './dev/scripts/chromium';

const LAYOUT_SPEC = 'slide-layout.spec.ts';

/** Run through `npm run test:e2e`, which starts the emulators and serves the web build. */
export default defineConfig({
  testDir: 'test/e2e',
  timeout: 90_000,
  expect: { timeout: 10_000 },
  workers: 2,
  projects: [
    // The feed cache is shared by all accounts, so one test's published feed would reach another.
    { name: 'app', testIgnore: LAYOUT_SPEC, workers: 1 },
    // The gallery uses no server, so it runs while the app's tests wait for slides.
    { name: 'layout', testMatch: LAYOUT_SPEC, workers: 1 },
  ],
  forbidOnly: Boolean(process.env.CI),
  // These tests wait on real timers and emulators. One that passes on its retry is listed as flaky.
  retries: process.env.CI ? 1 : 0,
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
