import type { Page } from '@playwright/test';

import type { Fix } from '@/utils/trackPoint';

import type { SavedSessionOptions } from '../../dev/preview/controls';
import type { PreviewSettings } from '../../dev/preview/settings';

/** One simulated phone. Each method calls its namesake in dev/preview/controls.ts. */
export class PreviewApp {
  constructor(readonly page: Page) {}

  /** Kills the app and launches it at `path`. Its database, files and storage remain. */
  async relaunch(path = '/') {
    await this.page.goto('about:blank');
    await this.page.goto(process.env.PREVIEW_URL + path);
    await this.page.waitForFunction(() => window.preview && document.querySelector('#root [role]'));
  }

  navigateTo(path: string) {
    return this.page.evaluate((value) => window.preview.navigateTo(value), path);
  }

  updateSettings(changes: Partial<PreviewSettings>) {
    return this.page.evaluate((value) => window.preview.updateSettings(value), changes);
  }

  loadTrack(fixes: Fix[]) {
    return this.page.evaluate((value) => window.preview.loadTrack(value), fixes);
  }

  advanceTime(durationS: number) {
    return this.page.evaluate((value) => window.preview.advanceTime(value), durationS);
  }

  saveSession(options: SavedSessionOptions = {}) {
    return this.page.evaluate((value) => window.preview.saveSession(value), options);
  }

  getEvents() {
    return this.page.evaluate(() => window.preview.getEvents());
  }
}
