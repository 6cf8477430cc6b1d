import type { Page } from '@playwright/test';

import { getButton } from './locators';
import { pressButton } from './user-actions';

/** Goes from Home through the address search to Request ride. */
export async function openRequestForm(page: Page, destination: string): Promise<void> {
  await pressButton(page, 'Where to?');
  await page.getByLabel('Search for an address').fill(destination);
  await getButton(page, new RegExp(`^${destination}`))
    .first()
    .click();
}
