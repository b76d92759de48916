import { createPlayerFixtures, createStartedMatch } from '@test/matchFixtures';

import { FORMATS } from '@/domain/formations/formation';
import { getFormations } from '@/domain/formations/presets';

import { saveScreenshot } from './support/screenshots';
import { expect, test } from './support/test';

const VIEWPORTS = [
  { width: 360, height: 640 },
  { width: 390, height: 844 },
  { width: 768, height: 1024 },
  { width: 1024, height: 768 },
];

const players = createPlayerFixtures(16).map((player) => ({
  ...player,
  name: 'Wilhelmina-Maximiliane Schwarzenberger',
}));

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

for (const viewport of VIEWPORTS) {
  const size = `${viewport.width}x${viewport.height}`;
  test(`all 17 presets fit ${size} with 16 long names`, async ({ app, page }) => {
    await page.setViewportSize(viewport);
    for (const format of FORMATS) {
      await app.launchMatch(createStartedMatch([], { format, players }), { data: { players } });
      for (const { name } of getFormations(format)) {
        await app.tap('change-formation', `formation-${name}`);
        await app.getCenter('lineup-card-2');
        await expect(page.getByTestId(/^lineup-card-/)).toHaveCount(16);
        expect(await page.evaluate(findLayoutProblems), name).toEqual([]);
        await saveScreenshot(page, `${size}-${format}-${name}`);
      }
    }
  });
}
