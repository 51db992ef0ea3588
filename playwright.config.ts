import { defineConfig } from '@playwright/test';

import { findChromium } from './dev/scripts/chromium';

export default defineConfig({
  globalSetup: './e2e/support/globalSetup.ts',
  reporter: 'list',
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    viewport: { width: 390, height: 844 },
    colorScheme: 'dark',
    locale: 'en-GB',
    timezoneId: 'Europe/Madrid',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-gpu',
        '--disable-quic',
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-sync',
      ],
    },
  },
  projects: [
    { name: 'benchmarks', testDir: 'dev/bench', testMatch: '*.spec.ts', workers: 1 },
    { name: 'journeys', testDir: 'e2e', testMatch: '*.spec.ts' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      testMatch: '*.ts',
      use: { deviceScaleFactor: 2 },
    },
  ],
});
