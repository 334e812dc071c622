import { defineConfig } from '@playwright/test';
import { launchOptions, PHONE } from './scripts/local/chromium';
import { inBuild } from './scripts/local/paths';
import { reportFile } from './scripts/suite/runners';

// The first event of each trigger starts a process for it, which is slow on a small machine.
const PATIENCE_MS = process.env.CI ? 30_000 : 15_000;

// `npm run test:e2e` starts the app and the emulators, and sets APP_URL.
export default defineConfig({
  testDir: 'e2e',
  outputDir: inBuild('e2e'),
  workers: 2,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 10 * PATIENCE_MS,
  expect: { timeout: PATIENCE_MS },
  reporter: [['list'], ['json', { outputFile: reportFile('playwright') }]],
  use: {
    ...PHONE,
    baseURL: process.env.APP_URL,
    launchOptions: launchOptions(),
    actionTimeout: PATIENCE_MS,
    screenshot: 'only-on-failure',
  },
});
