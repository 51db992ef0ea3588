import { type BrowserContextOptions, expect, type Page, test as baseTest } from '@playwright/test';

import type { Sport } from '@/api/generated';

import { LAUNCH_STATE_STORAGE_KEY } from '../../dev/preview/launchState';
import { type PreviewSettings, SETTINGS_STORAGE_KEY } from '../../dev/preview/settings';
import { startTestBackend, type TestBackend } from '../../dev/scripts/testBackend';
import { ApiUser } from '../../dev/seed/apiUser';
import { SimulatedRider, type SimulatedRiderOptions } from '../../dev/seed/simulatedRider';
import { PreviewApp } from './previewApp';

export { expect };

interface LaunchOptions {
  /** Omit it for a fresh install, which opens the sign-in screen. */
  account?: ApiUser | 'guest';
  path?: string;
  sport?: Sport;
  /** Every permission is granted unless these say otherwise. */
  settings?: Partial<PreviewSettings>;
  /** Runs before the app loads, for example to call `page.route`. */
  preparePage?(page: Page): Promise<unknown>;
}

export interface Fixtures {
  backend: TestBackend;
  createUser(displayName: string): Promise<ApiUser>;
  createLiveRider(displayName: string, options?: SimulatedRiderOptions): Promise<SimulatedRider>;
  /** A page in a new browser context. An uncaught or logged error in it fails the test. */
  openPage(options?: BrowserContextOptions): Promise<Page>;
  /** A new phone with the app running. */
  launchApp(options?: LaunchOptions): Promise<PreviewApp>;
}

const GRANTED_PERMISSIONS: Partial<PreviewSettings> = {
  locationPermission: 'always',
  cameraPermission: 'granted',
  photoLibraryPermission: 'granted',
  notificationPermission: 'granted',
};

// The browser logs every refused request, also those that the app expects and handles.
const REFUSED_REQUEST_PATTERN = /^Failed to load resource/;

export const test = baseTest.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads the dependencies from it.
  backend: async ({}, provide) => {
    const backend = await startTestBackend(process.env.SERVER_BINARY, {
      CORS_ORIGINS: process.env.PREVIEW_URL,
    });
    await provide(backend);
    await backend.stop();
  },

  createUser: async ({ backend }, provide) => {
    let userCount = 0;
    await provide((displayName) =>
      ApiUser.signUp(backend.apiUrl, displayName, `rider${++userCount}@gustline.test`),
    );
  },

  createLiveRider: async ({ createUser }, provide) => {
    let seed = 1;
    await provide(async (displayName, options) =>
      SimulatedRider.goLive(await createUser(displayName), { seed: ++seed, ...options }),
    );
  },

  // It depends on `backend` so that the pages close before the server stops.
  openPage: async ({ browser, backend: _backend }, provide) => {
    const pages: Page[] = [];
    const errors: string[] = [];
    await provide(async (options) => {
      const page = await (await browser.newContext(options)).newPage();
      // A development bundle connects to Metro, which does not run here.
      await page.routeWebSocket(/./, () => undefined);
      page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
      page.on('console', (message) => {
        if (message.type() !== 'error' || REFUSED_REQUEST_PATTERN.test(message.text())) return;
        errors.push(message.text());
      });
      pages.push(page);
      return page;
    });
    const errorsDuringTest = [...new Set(errors)];
    for (const page of pages) await page.context().close();
    expect(errorsDuringTest, 'page errors').toEqual([]);
  },

  launchApp: async ({ backend, openPage }, provide) => {
    await provide(async ({ account, path, sport, settings, preparePage } = {}) => {
      const storedValues = {
        [SETTINGS_STORAGE_KEY]: { apiUrl: backend.apiUrl, ...GRANTED_PERMISSIONS, ...settings },
        [LAUNCH_STATE_STORAGE_KEY]: {
          account: account === 'guest' ? account : account?.auth,
          sport,
        },
      };
      const localStorage = Object.entries(storedValues).map(([name, value]) => ({
        name,
        value: JSON.stringify(value),
      }));
      const origins = [{ origin: process.env.PREVIEW_URL, localStorage }];
      const app = new PreviewApp(await openPage({ storageState: { cookies: [], origins } }));
      await preparePage?.(app.page);
      await app.relaunch(path);
      return app;
    });
  },
});
