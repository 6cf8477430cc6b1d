import { expect, type Page } from '@playwright/test';

const BACKEND_URL_PATTERN = /^http:\/\/127\.0\.0\.1:/;

/** Waits until the phone has saved `text`: the cache is written at most once a second. */
export async function waitUntilStored(page: Page, text: string): Promise<void> {
  await expect
    .poll(() => page.evaluate(() => Object.values(sessionStorage).join()))
    .toContain(text);
}

/**
 * Restarts the app with no network, and returns the function that reconnects it. `setOffline`
 * would block the app's own files, which a phone has installed, so only the backend is cut off.
 */
export async function restartOffline(page: Page): Promise<() => Promise<void>> {
  const context = page.context();
  await context.route(BACKEND_URL_PATTERN, (route) => route.abort('internetdisconnected'));
  await page.addInitScript(() => {
    Object.defineProperty(navigator, 'onLine', { value: false, configurable: true });
  });
  await context.setOffline(false);
  await page.reload();

  return async () => {
    await context.unroute(BACKEND_URL_PATTERN);
    await page.evaluate(() => {
      Reflect.deleteProperty(navigator, 'onLine');
      dispatchEvent(new Event('online'));
    });
  };
}
