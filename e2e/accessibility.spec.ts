import AxeBuilder from '@axe-core/playwright';

import { findClippedTexts } from './support/clipping';
import { saveScreenshot } from './support/screenshots';
import { expect, test } from './support/test';
import { VIEW_TRAVERSALS } from './support/views';

const FONT_SCALE = 1.3;

/**
 * Runs in the page. A browser has no system text size, so this scales each text as React Native
 * would: by fontScale, limited by the allowFontScaling and maxFontSizeMultiplier props.
 */
function applyFontScale(fontScale: number): void {
  for (const element of document.querySelectorAll<HTMLElement>('[dir=auto], input, textarea')) {
    // A table sizes its columns from the window's fontScale, which stays 1 in a browser.
    if (
      element.dataset.scaledSize === element.style.fontSize ||
      element.closest('[data-testid=stat-table]')
    )
      continue;
    let fiber = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))![1];
    while (!('maxFontSizeMultiplier' in fiber.memoizedProps)) fiber = fiber.return;
    const { allowFontScaling = true, maxFontSizeMultiplier } = fiber.memoizedProps;
    const scale = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier) : 1;
    const { fontSize, lineHeight } = getComputedStyle(element);
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    element.dataset.scaledSize = element.style.fontSize;
    element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
  }
}

test.use({ viewport: { width: 360, height: 640 } });

for (const visitViews of VIEW_TRAVERSALS) {
  test(`axe finds no serious violation in ${visitViews.name}`, async ({ app, page }) => {
    test.slow();
    await visitViews(app, 'en', async (viewName) => {
      const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
      const seriousViolations = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .map(({ id, nodes }) => `${id}: ${nodes[0]?.html}`);
      expect.soft(seriousViolations, viewName).toEqual([]);
    });
  });

  test(`130% text size clips no label in ${visitViews.name}`, async ({ app, page }) => {
    await visitViews(app, 'en', async (viewName) => {
      await page.evaluate(applyFontScale, FONT_SCALE);
      expect.soft(await findClippedTexts(page), viewName).toEqual([]);
      await saveScreenshot(page, `large-text-${viewName}`);
    });
  });
}
