import { defineConfig } from '@playwright/test';

import { launchOptions, PHONE } from './test/e2e/support/browser';

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '*.spec.ts',
  outputDir: 'test-results/browser',
  globalSetup: './test/e2e/support/build-app.ts',
  // Live captions run in real time, so a second browser would starve the first.
  workers: 1,
  // Only guards against hangs, sized for a busy two-core machine.
  timeout: 180_000,
  expect: { timeout: 30_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    ...PHONE,
    launchOptions: launchOptions(),
    actionTimeout: 60_000,
    // Each test would download the whole app again. Tests of offline use allow them.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
  },
});
