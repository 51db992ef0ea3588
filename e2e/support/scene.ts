import path from 'node:path';

import type { Page } from '@playwright/test';

import { enlargeText } from './enlargeText';
import { type Fixtures, test } from './fixtures';

export { expect } from './fixtures';

const COLOR_SCHEMES = { dark: 'dark', daylight: 'light' } as const;
const SMALL_VIEWPORT = { width: 320, height: 568 };
const ANIMATION_DURATION_MS = 600;

const SCREENSHOT_DIRECTORY = process.env.SCREENSHOT_DIRECTORY ?? 'test-results';
const IS_SMALL = Boolean(process.env.SCREENSHOT_SMALL);
const HAS_LARGE_TEXT = Boolean(process.env.SCREENSHOT_LARGE_TEXT);

async function captureThemes(page: Page, name: string) {
  const suffix = (IS_SMALL ? '-small' : '') + (HAS_LARGE_TEXT ? '-large-text' : '');
  if (IS_SMALL) await page.setViewportSize(SMALL_VIEWPORT);
  if (HAS_LARGE_TEXT) {
    // The scale limits depend on the window, so the app must first render at the new size.
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await page.evaluate(enlargeText);
  }
  for (const [theme, colorScheme] of Object.entries(COLOR_SCHEMES)) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await page.screenshot({
      path: path.join(SCREENSHOT_DIRECTORY, `${name}-${theme}${suffix}.png`),
    });
  }
}

interface SceneFixtures extends Fixtures {
  /** Captures a further state on the way, which saves a launch. */
  captureState(page: Page, name: string): Promise<void>;
}

/** `arrange` brings a page into one state and returns it; it is then captured in both themes. */
export function defineScene(name: string, arrange: (fixtures: SceneFixtures) => Promise<Page>) {
  test(`scene ${name}`, async ({ backend, createUser, createLiveRider, openPage, launchApp }) => {
    const fixtures = { backend, createUser, createLiveRider, openPage, launchApp };
    await captureThemes(await arrange({ ...fixtures, captureState: captureThemes }), name);
  });
}
