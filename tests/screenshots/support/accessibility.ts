import type { Page } from '@playwright/test';
import axe from 'axe-core';

const MIN_TARGET_SIZE = 44;
// A map sheet's handle has `aria-expanded`. Its `hitSlop` enlarges it on a phone only.
const CONTROL_SELECTOR = ['button', 'tab', 'radio', 'checkbox', 'link']
  .map((role) => `[role="${role}"]:not([aria-expanded])`)
  .join();

const AXE_OPTIONS = {
  runOnly: ['wcag2a', 'wcag2aa'],
  resultTypes: ['violations'],
  // These concern the browser page that hosts the preview, and have no counterpart on a phone.
  rules: {
    'document-title': { enabled: false },
    'html-has-lang': { enabled: false },
    'meta-viewport': { enabled: false },
    'scrollable-region-focusable': { enabled: false },
    'aria-hidden-focus': { enabled: false },
  },
};

/** Returns one line for each element with a wrong role, a missing label or low contrast. */
export async function listAccessibilityViolations(page: Page): Promise<string[]> {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const violations = await page.evaluate(
    async (options) => (await window.axe.run(options)).violations,
    AXE_OPTIONS,
  );
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) =>
      `${id}: ${failureSummary} ${html.replace(/ (class|style)="[^"]*"/g, '')}`
        .replace(/\s+/g, ' ')
        .slice(0, 400),
    ),
  );
}

/** Returns one line for each visible control that is narrower or shorter than 44 points. */
export function listSmallTargets(page: Page): Promise<string[]> {
  return page.evaluate(
    ([selector, minSize]) =>
      [...document.querySelectorAll(selector)]
        .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'))
        .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
        .map(
          ({ ariaLabel, offsetWidth, offsetHeight }) =>
            `target-size: ${ariaLabel} is ${offsetWidth} × ${offsetHeight}`,
        ),
    [CONTROL_SELECTOR, MIN_TARGET_SIZE],
  );
}
