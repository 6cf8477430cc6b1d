import type { Page } from '@playwright/test';

const QUIET_PERIOD_MS = 150;
const SETTLE_TIMEOUT_MS = 2_000;

/** Waits until the DOM stops changing. A spinner never stops, hence the timeout. */
export async function waitUntilSettled(page: Page): Promise<void> {
  await page.evaluate(
    async ([quietPeriodMs, timeoutMs]) => {
      await document.fonts.ready;
      await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
      let observer;
      await new Promise((resolve) => {
        let quietTimer = setTimeout(resolve, quietPeriodMs);
        observer = new MutationObserver(() => {
          clearTimeout(quietTimer);
          quietTimer = setTimeout(resolve, quietPeriodMs);
        });
        observer.observe(document.body, { subtree: true, childList: true, attributes: true });
        setTimeout(resolve, timeoutMs);
      });
      observer.disconnect();
    },
    [QUIET_PERIOD_MS, SETTLE_TIMEOUT_MS],
  );
}
