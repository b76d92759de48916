import type { Page } from '@playwright/test';

import type { Point } from '@/domain/board/geometry';

export interface Control extends Point {
  testId: string;
}

/** Returns a linear congruential generator of numbers in [0, 1). */
export function createRandom(seed: number): () => number {
  let state = seed;
  return () => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return state / 2 ** 32;
  };
}

/** Returns the centre of each enabled control that is on screen and not covered. */
export function findControls(page: Page): Promise<Control[]> {
  return page.evaluate(() =>
    [
      ...document.querySelectorAll<HTMLElement>(
        'button:enabled, [role=radio], [role=checkbox], [role=tab]',
      ),
    ].flatMap((element) => {
      const { left, top, width, height } = element.getBoundingClientRect();
      const [x, y] = [left + width / 2, top + height / 2];
      const isTouchable = width > 0 && element.contains(document.elementFromPoint(x, y));
      return isTouchable ? { x, y, testId: element.dataset.testid ?? '' } : [];
    }),
  );
}

/** The first matching pattern applies. The weights keep most input in a running match. */
const WEIGHTS: [testIdPattern: RegExp, weight: number][] = [
  [/^delete-match$/, 0],
  [/^(reopen-match|match-row|save-match|fill-slots|select-all-players|end-shootout)$/, 20],
  [
    /^(sort-|summary-row|export-csv|open-share|share-|send-match|next-match|tab-(?!matches)|restore-backup|open-file)/,
    0.05,
  ],
  [/^(end-half|end-match|edit-match|event-red|close-sheet|open-timeline|lineup-card)/, 0.4],
  [/^(timeline-|edit-half)/, 0.2],
];

/** fraction is in [0, 1). */
export function selectControl(controls: Control[], fraction: number): Control | undefined {
  const weights = controls.map(
    ({ testId }) => WEIGHTS.find(([pattern]) => pattern.test(testId))?.[1] ?? 1,
  );
  let remainder = fraction * weights.reduce((sum, weight) => sum + weight, 0);
  return controls.find((_control, index) => (remainder -= weights[index]!) < 0);
}
