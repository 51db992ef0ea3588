import type { Page } from '@playwright/test';

import { expect } from './fixtures';

export function waitForText(page: Page, text: string | RegExp) {
  return expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
}
