import { defineConfig } from '@playwright/test';

import { CHROMIUM_ARGUMENTS, findChromium } from './test/e2e/support/chromium.mjs';

// Playwright empties its output directory, so concurrent runs need one each. Workers inherit it.
process.env.E2E_OUTPUT_DIR ??= `test-results/${process.pid}`;

export default defineConfig({
  testDir: 'test/e2e',
  outputDir: process.env.E2E_OUTPUT_DIR,
  globalSetup: './test/e2e/support/globalSetup.mjs',
  forbidOnly: Boolean(process.env.CI),
  // Each worker seeds a server of its own, which costs more than a second worker saves.
  workers: 1,
  reporter: 'list',
  timeout: 90_000,
  // Longer than the app's 10 s request timeout.
  expect: { timeout: 20_000 },
  use: {
    launchOptions: { executablePath: findChromium(), args: CHROMIUM_ARGUMENTS },
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    // The app must show Singapore time in any time zone.
    timezoneId: 'America/Los_Angeles',
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.mjs' },
    {
      name: 'screenshots',
      testMatch: '*.scene.mjs',
      use: {
        deviceScaleFactor: 2,
        contextOptions: { reducedMotion: 'reduce' },
        // Only scenes use recorded data. Tests always run on the simulated network.
        snapshotDirectory: process.env.LTA_SNAPSHOT_DIR ?? '',
      },
    },
  ],
});
