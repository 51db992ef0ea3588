import type { BrowserContextOptions } from '@playwright/test';

import type { ApiUser } from '../../dev/seed/apiUser';
import type { Fixtures } from './fixtures';

/** Switches the user's follow link on, and opens it in a browser that is not signed in. */
export async function openFollowPage(
  openPage: Fixtures['openPage'],
  user: ApiUser,
  options?: BrowserContextOptions,
) {
  const { followUrl } = await user.updateSettings({ publicFollow: true });
  const page = await openPage(options);
  await page.goto(followUrl);
  return page;
}
