import type { Page } from '@playwright/test';

import { createSamplePdf } from '../../../dev/seed/builders/sample-pdf';
import { pressButton } from './user-actions';

export const SAMPLE_PDF = {
  name: 'passport.pdf',
  mimeType: 'application/pdf',
  buffer: createSamplePdf(['SPECIMEN PASSPORT']),
};

export function getField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

export async function fillResidentFields(page: Page, { name, unit, phone }): Promise<void> {
  await getField(page, 'Full name').fill(name);
  await getField(page, 'Unit or house number').fill(unit);
  await getField(page, 'Phone number').fill(phone);
}

export async function chooseFile(page: Page, buttonName: string, file): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (await fileChooser).setFiles(file);
}

export async function chooseGate(page: Page): Promise<void> {
  await pressButton(page, /^Main gate/);
  await getField(page, 'Search for an address').fill('Walter-Karbe-Weg 1');
  await pressButton(page, /^Walter-Karbe-Weg 1,/);
}

export async function sendApplication(page: Page): Promise<void> {
  await page.getByRole('checkbox', { name: 'I accept the community rules' }).click();
  await pressButton(page, 'Send application');
}
