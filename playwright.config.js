import { defineConfig } from '@playwright/test';
import { findChromium } from './scripts/programs.js';

export default defineConfig({
  testDir: 'browser-tests',
  // Runs that overlap must not empty each other's folder.
  outputDir: `test-results/${process.env.TEST_WORKER_INDEX ? process.ppid : process.pid}`,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  projects: [
    { name: 'sqlite' },
    // A page's layout does not depend on the database, so one width is enough here.
    process.env.TEST_DATABASE_URL && {
      name: 'postgres',
      testMatch: 'back-office-*',
      grepInvert: /narrow screen/,
      use: { engine: 'postgres' },
    },
  ].filter(Boolean),
  use: {
    launchOptions: { executablePath: findChromium() },
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    isMobile: true,
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'UTC',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
