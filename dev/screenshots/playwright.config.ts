import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

export default defineConfig(baseConfig, {
  testDir: '.',
  testMatch: 'capture-flows.ts',
  outputDir: '../../.local/screenshot-failures',
  timeout: 240_000,
  use: {
    actionTimeout: 20_000,
    // Without a GPU, software compositing is faster than Chromium's GPU emulation.
    launchOptions: { ...baseConfig.use?.launchOptions, args: ['--disable-gpu'] },
  },
  projects: [
    { name: 'en-390' },
    { name: 'vi-320', use: { locale: 'vi-VN', viewport: { width: 320, height: 700 } } },
  ],
});
