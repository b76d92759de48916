import type { Page } from '@playwright/test';

/** Returns each visible text that is truncated, broken inside a word, or outside its container. */
export function findClippedTexts(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    // Names typed by the coach may be shortened with an ellipsis in these elements.
    const NAME_SELECTOR =
      '[role=img], [data-testid^=lineup-card], [data-testid^=setup-slot], [data-testid^=select-player], [data-testid^=formation-]';
    const CONTAINER_SELECTOR =
      'button, [role=tab], [role=radio], [data-testid=clock-notice], [data-testid=bench]';
    const problems: string[] = [];
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    const range = document.createRange();
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      const element = node.parentElement!;
      const text = node.textContent ?? '';
      if (
        !text.trim() ||
        !element.checkVisibility({ visibilityProperty: true }) ||
        element.closest(`select, svg, textarea, ${NAME_SELECTOR}`)
      )
        continue;
      if (
        element.scrollWidth > element.clientWidth + 1 ||
        element.scrollHeight > element.clientHeight + 8
      ) {
        problems.push(`truncated: ${text}`);
      }
      range.selectNodeContents(node);
      const box = range.getBoundingClientRect();
      const bounds = (element.closest(CONTAINER_SELECTOR) ?? document.body).getBoundingClientRect();
      const isTooTall =
        !!element.closest(CONTAINER_SELECTOR) && element.offsetHeight > bounds.height;
      if (box.left < bounds.left - 1 || box.right > bounds.right + 1 || isTooTall)
        problems.push(`overflows: ${text}`);
      // Hangul may break between any two syllables.
      for (const word of text.matchAll(/[\p{Script=Latin}\p{Script=Greek}\d]+/gu)) {
        range.setStart(node, word.index);
        range.setEnd(node, word.index + word[0].length);
        if (
          new Set(
            [...range.getClientRects()].filter(({ width }) => width > 0).map(({ top }) => top),
          ).size > 1
        ) {
          problems.push(`broken word: ${word[0]}`);
        }
      }
    }
    return problems;
  });
}
