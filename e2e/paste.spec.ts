import { createPlayerFixtures } from '@test/matchFixtures';

import { expect, test } from './support/test';

test.describe('Paste a list', () => {
  test.beforeEach(async ({ app }) => {
    await app.launchApp({ data: { players: createPlayerFixtures(2) } });
    await app.tap('tab-squad', 'import-squad');
  });

  test('the preview shows every line, and saves nothing before it is confirmed', async ({
    app,
    page,
  }) => {
    const entries = await app.readStorage();
    await app.fillFields({ 'import-text-input': 'Saturday:\n7 Sam\n2 Zoë\nIda\n120 Lea' });
    await app.expectTexts({
      'import-row-1': /does not look like a player/,
      'import-row-3': /Number 2 is already taken by Ben/,
      'import-row-4': /Left out: no number/,
      'import-row-5': /Enter a number from 1 to 99/,
    });
    await expect(app.getElement('confirm-import')).toBeDisabled();
    await app.tap('import-include-4');
    await app.expectTexts({ 'import-row-4': /Free number proposed/ });
    await page.getByLabel('Line 3 · Number').fill('12');
    await page.getByLabel('Line 5 · Include').tap();
    await app.expectTexts({ 'confirm-import': 'Add 3 players' });
    expect(await app.readStorage()).toEqual(entries);
    await app.tap('confirm-import');
    await expect(page.getByTestId(/^player-row-/)).toHaveText([
      '1Ada',
      '2Ben',
      '3Ida',
      '7Sam',
      '12Zoë',
    ]);
  });

  test('the same list adds nobody the second time', async ({ app }) => {
    const fields = { 'import-text-input': 'Number\tName\n7\tSam\n\tIda' };
    await app.fillFields(fields);
    await app.expectTexts({ 'confirm-import': 'Add 2 players' });
    await app.tap('confirm-import', 'import-squad');
    await app.fillFields(fields);
    await expect(app.getText('Already in the squad')).toHaveCount(2);
    await expect(app.getElement('confirm-import')).toBeDisabled();
  });

  test('an unclear table asks, keeps corrections after Back, and can be undone', async ({
    app,
    page,
  }) => {
    await app.fillFields({
      'import-text-input': '7\tSam\tLee\t11\n2\tZoë\tBerg\t10\n9\tAda\tVik\t11',
    });
    await app.expectTexts({ 'form-error': 'Choose the columns first.' });
    await app.fillFields({ 'last-name-column-picker': 2, 'number-column-picker': 0 });
    await app.expectTexts({
      'import-suggestion-2': 'Use 1',
      'import-row-3': /In the squad as 1 Ada/,
    });
    await app.tap('import-suggestion-2', 'header-back', 'import-squad');
    await app.expectTexts({ 'confirm-import': 'Add 2 players, change 1' });
    await app.tap('confirm-import');
    await expect(page.getByTestId(/^player-row-/)).toHaveText([
      '1Zoë Berg',
      '2Ben',
      '7Sam Lee',
      '9Ada Vik',
    ]);
    await app.tap('toast-undo');
    await expect(page.getByTestId(/^player-row-/)).toHaveText(['1Ada', '2Ben']);
  });

  test('more than 500 lines are refused', async ({ app }) => {
    await app.fillFields({ 'import-text-input': '7 Sam\n'.repeat(501) });
    await app.expectTexts({ 'form-error': /more than 500 lines/ });
    await expect(app.getElement('confirm-import')).toBeDisabled();
  });
});
