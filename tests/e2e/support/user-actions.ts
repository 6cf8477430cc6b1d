import type { Page } from '@playwright/test';

import { getButton } from './locators';

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return getButton(page, name).click();
}
