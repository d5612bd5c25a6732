import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './support/chromium.ts';

const screenshotWidths = process.env.SCREENSHOT_WIDTH
  ? [Number(process.env.SCREENSHOT_WIDTH)]
  : [390, 360];

export default defineConfig({
  globalSetup: './support/globalSetup.ts',
  outputDir: '../test-results',
  reporter: 'list',
  retries: 0,
  workers: process.env.CI ? 2 : 1,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions: getLaunchOptions(),
    viewport: { width: 390, height: 844 },
    colorScheme: 'dark',
    locale: 'en-US',
    timezoneId: 'America/Chicago',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    ...screenshotWidths.map((width) => ({
      name: `screenshots-${width}`,
      testDir: 'screenshots',
      testMatch: '*.ts',
      timeout: 240_000,
      use: {
        viewport: { width, height: 844 },
        deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1),
      },
    })),
  ],
});
