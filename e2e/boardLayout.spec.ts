import { createPlayerFixtures, createStartedMatch } from '@test/matchFixtures';

import { getFormations } from '@/domain/formations/presets';

import { saveScreenshot } from './support/screenshots';
import { expect, test } from './support/test';

const VIEWPORTS = [
  // 360x640 less its system bars.
  { width: 360, height: 568 },
  { width: 844, height: 390 },
  { width: 820, height: 1180 },
  { width: 390, height: 844 },
];

// prettier-ignore
const NAMES = [
  'Ida Berg', 'Nora Hansen', 'Emma Johansen', 'Emma Haugen', 'Alexandra Nilsen', 'Olivia Nygaard',
  'Mathilde Olsen', 'Lea Holm', 'Δήμητρα Παππά', 'Ingeborg Dahl', 'Anne-Sophie Moe', 'Tuva Strand',
  'Maximiliane Schwarz', 'Aurora Vik', 'Olivia Berg', 'Zoë Lund',
];

const players = createPlayerFixtures(16).map((player, index) => ({
  ...player,
  name: NAMES[index]!,
}));

/** Runs in the page. */
function measureNames(elements: Element[]) {
  return elements.map((element) => {
    const range = document.createRange();
    range.selectNodeContents(element);
    return {
      text: element.textContent,
      fontSize: parseFloat(getComputedStyle(element).fontSize),
      isTruncated: range.getBoundingClientRect().width > element.getBoundingClientRect().width,
    };
  });
}

/** Runs in the page. Cards are buttons too, so this covers cards and controls alike. */
function findLayoutProblems(): string[] {
  const boxes = [...document.querySelectorAll('button')]
    .filter((button) => button.checkVisibility({ visibilityProperty: true }))
    .map((button) => ({ name: button.ariaLabel, box: button.getBoundingClientRect() }));
  return boxes.flatMap(({ name, box }, index) => {
    const overlapped = boxes
      .slice(index + 1)
      .find(
        (other) =>
          box.left < other.box.right &&
          other.box.left < box.right &&
          box.top < other.box.bottom &&
          other.box.top < box.bottom,
      );
    if (overlapped) return `${name} overlaps ${overlapped.name}`;
    if (Math.min(box.width, box.height) < 44) return `${name} is smaller than 44 px`;
    const isOffScreen =
      Math.min(box.left, box.top, innerWidth - box.right, innerHeight - box.bottom) < 0;
    return isOffScreen ? `${name} is off screen` : [];
  });
}

// With reduced motion, cards take their positions at once instead of gliding.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

// board.test.ts covers every preset; this checks that what is drawn matches those rectangles.
for (const format of [6, 3] as const) {
  test(`16 players in ${format}+1 fit every screen, with whole names on a phone`, async ({
    app,
    page,
  }) => {
    const formation = getFormations(format)[1];
    await app.launchMatch(createStartedMatch([], { formation, players }), { data: { players } });
    const readNames = () => page.getByTestId(/^card-name-/).evaluateAll(measureNames);
    for (const viewport of VIEWPORTS) {
      await page.setViewportSize(viewport);
      await app.finishTransitions();
      await app.getCenter('lineup-card-2');
      await expect.poll(() => page.evaluate(findLayoutProblems)).toEqual([]);
      expect(await readNames()).toHaveLength(16);
      await saveScreenshot(page, `${viewport.width}x${viewport.height}-${format}`);
    }
    await app.expectTexts({ 'card-name-2': 'Nora', 'card-name-3': 'Emma J' });
    const unreadableNames = (await readNames()).filter(
      ({ text, fontSize, isTruncated }) => isTruncated || (fontSize < 13 && text!.length < 10),
    );
    expect(unreadableNames).toEqual([]);
  });
}
