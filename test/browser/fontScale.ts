import type { Page } from '@playwright/test';

/**
 * A browser has no system font scale. This applies one as a phone does, limited by the
 * `maxFontSizeMultiplier` and `allowFontScaling` props that it finds on each text's React fiber.
 */
export async function applyFontScale(page: Page, fontScale: number) {
  await page.evaluate((scale) => {
    function getMultiplier(element: Element) {
      const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'))!;
      for (let fiber = (element as any)[fiberKey]; fiber; fiber = fiber.return) {
        const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
        if (allowFontScaling === false) return 1;
        if (maxFontSizeMultiplier) return Math.min(scale, maxFontSizeMultiplier);
      }
      return scale;
    }

    const elements = [...document.querySelectorAll<HTMLElement>('#root [style*="font-size"]')];
    for (const element of elements) {
      const multiplier = getMultiplier(element);
      for (const property of ['fontSize', 'lineHeight'] as const) {
        const size = parseFloat(element.style[property]);
        if (size) element.style[property] = `${size * multiplier}px`;
      }
    }
  }, fontScale);
}
