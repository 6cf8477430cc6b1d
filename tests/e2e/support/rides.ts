import type { Page } from '@playwright/test';

import { getButton } from './locators';

/** Goes from Home through the address search to Request ride. */
export async function openRequestForm(page: Page, destination: string): Promise<void> {
  await getButton(page, 'Where to?').click();
  await page.getByLabel('Search for an address').fill(destination);
  await getButton(page, new RegExp(`^${destination}`))
    .first()
    .click();
}
