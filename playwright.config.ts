import { defineConfig } from '@playwright/test';
import { chromiumOptions, PHONE_SCREEN } from './dev/chromium';

export default defineConfig({
  testDir: 'tests/browser',
  tsconfig: 'tsconfig.json',
  globalSetup: ['./tests/support/templateDatabase.ts', './tests/support/builds.ts'],
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: PHONE_SCREEN,
    locale: 'en-GB',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: chromiumOptions(),
  },
});
