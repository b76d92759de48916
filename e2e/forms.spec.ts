import { expect, test } from './support/test';

const LANDSCAPE = { width: 844, height: 390 };
/** The area that a phone's keyboard leaves free in landscape. */
const ABOVE_KEYBOARD = { width: 844, height: 110 };

for (const [inputTestId, saveTestId, ...taps] of [
  ['half-length-input', 'save-match', 'new-match'],
  ['player-name-input', 'save-player', 'tab-squad', 'add-player'],
] as const) {
  test(`${inputTestId} stays visible above the keyboard in landscape`, async ({ app, page }) => {
    await page.setViewportSize(LANDSCAPE);
    await app.launchApp({ data: {} });
    await app.tap(...taps, inputTestId);
    await page.setViewportSize(ABOVE_KEYBOARD);
    await expect(app.getElement(inputTestId)).toBeInViewport({ ratio: 1 });
    await expect(app.getElement(inputTestId)).toBeFocused();

    await page.setViewportSize(LANDSCAPE);
    await expect(app.getElement(saveTestId)).toBeInViewport({ ratio: 1 });
  });
}

test('an error below the visible area scrolls into view', async ({ app, page }) => {
  await app.launchApp({ data: {} });
  await app.tap('tab-squad', 'add-player');
  await page.setViewportSize(ABOVE_KEYBOARD);
  await expect(app.getElement('close-sheet')).toHaveCount(0);
  await app.fillPlayer(7, 'Ingrid');
  await page.keyboard.press('Enter');
  await expect(app.getElement('form-error')).toBeInViewport({ ratio: 1 });
});
