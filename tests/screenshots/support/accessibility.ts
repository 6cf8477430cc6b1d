import type { Page } from '@playwright/test';
import axe from 'axe-core';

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
