import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './dev/preview/chromium';

export default defineConfig({
  testDir: '__tests__/acceptance',
  outputDir: 'out/acceptance',
  globalSetup: './__tests__/acceptance/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 20_000, toPass: { timeout: 20_000 } },
  reporter: 'list',
  use: {
    launchOptions: chromiumOptions(),
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    screenshot: 'only-on-failure',
  },
});
