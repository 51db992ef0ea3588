import type { Page } from '@playwright/test';

export function fillField(page: Page, name: string, text: string) {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}
