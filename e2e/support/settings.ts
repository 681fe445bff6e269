import type { Page } from '@playwright/test';

import { openTab } from './fixtures';

export async function openSettings(page: Page): Promise<void> {
  await openTab(page, 'OwnProfile');
  await page.getByRole('button', { name: 'Settings', exact: true }).click();
}
