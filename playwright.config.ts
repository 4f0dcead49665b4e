import { defineConfig, devices } from '@playwright/test';
import { launchOptions } from './scripts/find-browser.js';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  globalSetup: './scripts/before-tests.js',
  fullyParallel: true,
  forbidOnly: true,
  workers: '75%',
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    launchOptions: launchOptions(),
    // Ionic handles fields and the keyboard only under a phone's user agent.
    userAgent: devices['Pixel 7'].userAgent,
    viewport: { width: 375, height: 667 },
    isMobile: true,
    hasTouch: true,
    locale: 'en-GB',
    actionTimeout: 15_000,
  },
});
