import { expect, type Page } from '@playwright/test';

import { resolveFromRoot } from '../../../dev/scripts/paths';
import { getShownText } from '../../e2e/support/locators';
import { listAccessibilityViolations, listSmallTargets } from './accessibility';
import { enlargeText } from './large-text';
import { waitUntilSettled } from './settle';

const SMALL_VIEWPORT = { width: 320, height: 568 };
/** Taller than a phone, to show what the larger text pushes below the fold. */
const LARGE_TEXT_VIEWPORT = { width: 390, height: 1200 };

async function saveScreenshot(page: Page, fileName: string): Promise<void> {
  await waitUntilSettled(page);
  await page.screenshot({ path: resolveFromRoot('screenshots', `${fileName}.png`) });
}

async function saveVariants(page: Page, name: string): Promise<void> {
  const viewport = page.viewportSize();
  await page.setViewportSize(SMALL_VIEWPORT);
  await saveScreenshot(page, `${name}-small`);

  await page.setViewportSize(LARGE_TEXT_VIEWPORT);
  const restoreText = await enlargeText(page);
  await saveScreenshot(page, `${name}-large-text`);
  await restoreText();
  await page.setViewportSize(viewport);
  // A render that reads the media query during a switch makes Chromium drop its change event.
  await waitUntilSettled(page);
}

async function checkAccessibility(page: Page, name: string): Promise<void> {
  const violations = [
    ...(await listAccessibilityViolations(page)),
    ...(await listSmallTargets(page)),
  ];
  expect.soft(violations, `accessibility of ${name}`).toEqual([]);
}

/**
 * Saves `screenshots/<name>-dark.png` and `-light.png`, and checks accessibility. With `small`,
 * also saves `-small.png` at 320 × 568 and `-large-text.png` at 200% text. A violation fails the
 * test without stopping it.
 */
export async function capture(page: Page, name: string, { small = false } = {}): Promise<void> {
  // A switch renders the whole app, so each capture starts in the scheme that the last one left.
  const isDark = await page.evaluate(() => matchMedia('(prefers-color-scheme: dark)').matches);
  const colorSchemes = isDark ? (['dark', 'light'] as const) : (['light', 'dark'] as const);

  for (const colorScheme of colorSchemes) {
    await page.emulateMedia({ colorScheme });
    await saveScreenshot(page, `${name}-${colorScheme}`);
    // Only colours differ in dark mode, and the theme's unit test checks their contrast.
    if (colorScheme === 'dark') continue;
    await checkAccessibility(page, name);
    if (small) await saveVariants(page, name);
  }
}

export async function captureWhenShown(
  page: Page,
  text: string | RegExp,
  name: string,
  options?,
): Promise<void> {
  await expect(getShownText(page, text)).toBeVisible();
  await capture(page, name, options);
}

export async function captureScrolledTo(
  page: Page,
  text: string | RegExp,
  name: string,
  options?,
): Promise<void> {
  await expect(getShownText(page, text)).toBeVisible();
  await getShownText(page, text).scrollIntoViewIfNeeded();
  await capture(page, name, options);
}
