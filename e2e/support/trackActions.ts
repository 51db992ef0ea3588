import { expect, type Page } from '@playwright/test';

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

export async function startRecording(page: Page) {
  await pressButton(page, 'Start');
  await expect(page.getByRole('button', { name: 'Stop' })).toBeVisible();
}

/** For a user's first time, which shows the notice of who sees the position. */
export async function goLive(page: Page) {
  await page.getByRole('switch', { name: 'Live' }).click();
  await pressButton(page, 'Go live');
  await expect(page.getByRole('switch', { name: 'Live' })).toBeChecked();
}

export async function setRiderStatus(page: Page, name: string) {
  await pressButton(page, /^Your status/);
  await page.getByRole('radio', { name }).click();
}

export function closeSheet(page: Page) {
  return page.getByRole('button', { name: 'Close' }).click({ position: { x: 8, y: 8 } });
}
