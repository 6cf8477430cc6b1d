import type { Page } from '@playwright/test';

import { waitUntilSettled } from './settle';

const FONT_SCALE = 2;

/**
 * Approximates a phone's 200% text size, and returns the function that undoes it. The preview
 * ignores `maxFontSizeMultiplier` and `allowFontScaling`, so they are read from React's tree.
 */
export async function enlargeText(page: Page): Promise<() => Promise<void>> {
  await page.evaluate((fontScale) => setFontScale(fontScale), FONT_SCALE);
  await waitUntilSettled(page);
  const animations = await page.evaluateHandle(
    (fontScale) =>
      // An icon is a hidden text element, and keeps its size.
      [...document.querySelectorAll(':is([dir="auto"], span):not([aria-hidden]), input, textarea')]
        .map((element) => {
          let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))];
          while (fiber && !fiber.memoizedProps?.maxFontSizeMultiplier) fiber = fiber.return;
          const { allowFontScaling = true, maxFontSizeMultiplier = 1 } = fiber?.memoizedProps ?? {};
          const scale = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier) : 1;
          const { fontSize, lineHeight } = getComputedStyle(element);
          const keyframe = {
            fontSize: `${parseFloat(fontSize) * scale}px`,
            lineHeight:
              lineHeight === 'normal' ? lineHeight : `${parseFloat(lineHeight) * scale}px`,
          };
          return { element, keyframe };
        })
        // An animation overrides the styles without touching the attributes that React owns.
        .map(({ element, keyframe }) => element.animate(keyframe, { fill: 'forwards' })),
    FONT_SCALE,
  );
  return () =>
    animations.evaluate((list) => {
      list.forEach((animation) => animation.cancel());
      setFontScale(1);
    });
}
