import { existsSync } from 'node:fs';
import path from 'node:path';

import { defineConfig } from '@playwright/test';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const chromiumPath =
    process.env.CHROMIUM_PATH ||
    CHROMIUM_NAMES.flatMap((name) =>
      directories.map((directory) => path.join(directory, name)),
    ).find(existsSync);
  if (!chromiumPath) throw new Error('Chromium is not on PATH; install it or set CHROMIUM_PATH');
  return chromiumPath;
}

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
