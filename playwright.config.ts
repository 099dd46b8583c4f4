import { defineConfig } from '@playwright/test';
import which from 'which';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Asia/Singapore',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      // Without either, Playwright uses the browser from `npx playwright install chromium`.
      executablePath:
        process.env.CHROMIUM_PATH ?? which.sync('chromium', { nothrow: true }) ?? undefined,
    },
  },
});
