import { compareSchedule } from '@/domain/schedule/schedule';
import { createRange } from '@/domain/math';
import {
  createMatchFixture,
  createMoveCommand,
  createPlayerFixtures,
  createStartedMatch,
  toEpochMs,
} from '@test/matchFixtures';

import { expect, test } from './support/test';

const FIXTURES = [
  ['Oppsal', '900'],
  ['Kjelsås', '10.20'],
  ['Fjellhamar', '12'],
  ['Ullern', '13:40'],
] as const;

for (const [playerCount, maxTapCount] of [
  [11, 24],
  [22, 42],
] as const) {
  test(`four cup matches for ${playerCount} players take at most ${maxTapCount} taps`, async ({
    app,
    page,
  }) => {
    await app.launchApp({ data: { players: createPlayerFixtures(playerCount) } });
    const isSplit = playerCount > 11;
    let tapCount = 0;
    async function tapElements(...testIds: string[]): Promise<void> {
      tapCount += testIds.length;
      await app.tap(...testIds);
    }
    await tapElements('new-match', 'date-field');
    await app.fillFields({ 'date-input': '2025-03-22' });
    await tapElements('confirm-picker');
    await app.fillFields({ 'format-picker': 5, 'halves-picker': 1 });
    // One tap on the calendar's day, and two for each picker.
    tapCount += 5;
    await tapElements('half-length-input');
    await app.fillFields({ 'half-length-input': '12,5' });
    await tapElements(
      ...(isSplit
        ? createRange(11).map((number) => `select-player-${number}`)
        : ['select-all-players']),
      'fill-slots',
      'opponent-input',
    );
    for (const [index, [opponent, startTime]] of FIXTURES.entries()) {
      await expect(app.getElement('opponent-input')).toBeFocused();
      await page.keyboard.insertText(opponent);
      await tapElements('start-time-input');
      await page.keyboard.insertText(startTime);
      if (isSplit && index > 0) await tapElements('select-other-players', 'fill-slots');
      if (index === FIXTURES.length - 1) break;
      await tapElements('save-and-add-match');
      await app.expectToast(`Saved: vs ${opponent} · Sat 22 Mar`);
      await expect(app.getText(/^Opponent$/)).toBeInViewport({ ratio: 1 });
    }
    await tapElements('save-match');
    expect(tapCount).toBeLessThanOrEqual(maxTapCount);
    await expect(app.getText(/^vs Oppsal$/)).toBeVisible();
    await app.expectToast('Saved: vs Ullern');
    await app.tap('header-back');
    await app.expectRows(
      'match-row',
      ['09:00Oppsal', '10:20Kjelsås', '12:00Fjellhamar', '13:40Ullern'].map(
        (text) => `${text}5+1 · 1 × 12.5 min · 11 players`,
      ),
    );
    const matches = (await app.readStoredMatches()).sort(compareSchedule);
    expect(matches.map(({ roster }) => roster[0]!.shirtNumber)).toEqual(
      isSplit ? [1, 12, 1, 12] : [1, 1, 1, 1],
    );
  });
}

test("the form hides an earlier import's Undo, and follows the Undo of its own", async ({
  app,
}) => {
  const squadText = '1 Ada\n2 Ben\n3 Cleo\n4 Dina';
  await app.launchApp();
  await app.tap('new-match');
  await app.fillFields({ 'format-picker': 3 });
  await app.getText('Paste a list').tap();
  await app.fillFields({ 'import-text-input': squadText });
  await app.tap('confirm-import', 'select-all-players', 'fill-slots', 'toast-undo', 'save-match');
  await expect(app.getElement('form-error')).toBeVisible();
  await expect(app.getText('Cleo')).toHaveCount(0);
  expect(await app.readStoredMatches()).toEqual([]);

  await app.tap('header-back');
  await app.importSquad(squadText);
  await app.tap('new-match', 'select-all-players');
  expect(await app.getElement('toast-undo').count()).toBe(0);
});

test('a form left open over midnight saves once, for the new day, with its rules', async ({
  app,
}) => {
  await app.launchApp({ data: {} });
  await app.tap('new-match', 'match-rules', 'keep-score');
  await app.fillFields({ 'suspension-picker': 60 });
  await app.tap('select-all-players', 'fill-slots');
  await app.advanceTime(86_400);
  await app.doubleTapElement('save-and-add-match');
  await app.expectStoredMatch({
    date: '2025-03-16',
    isDateAutomatic: true,
    suspensionSec: 60,
    isScoreKept: false,
  });
});

test('Edit match clears a solved error, asks before discarding, and saves with Undo', async ({
  app,
}) => {
  await app.launchMatch(createMatchFixture());
  await app.tap('match-menu', 'edit-match', 'header-back', 'match-menu', 'edit-match');
  await app.fillFields({ 'start-time-input': '975' });
  await app.tap('save-match');
  await app.expectTexts({ 'form-error': /Enter a time of day/ });
  await app.fillFields({ 'start-time-input': '' });
  await app.expectTexts({ 'form-error': [] });
  await app.tap('select-player-10', 'header-back', 'dialog-cancel', 'save-match');
  await expect(app.getElement('lineup-card-9')).toBeVisible();
  await app.expectTexts({ 'lineup-card-10': [] });
  await app.tap('toast-undo');
  await expect(app.getElement('lineup-card-10')).toBeVisible();
});

test('Next match opens the prepared match, without the keeper who went home', async ({ app }) => {
  const playedMatch = createStartedMatch([
    [500, { type: 'logDeparture', playerId: 'p1' }],
    [500, createMoveCommand('p9', 'goalkeeper')],
    [600, { type: 'endMatch' }],
  ]);
  const matches = [playedMatch, createMatchFixture({ id: 'm2' })];
  await app.launchApp({ data: { matches }, nowMs: toEpochMs(900) });
  await app.expectTexts({ 'played-least': 'Played least today: Hugo, Jon, Zoë' });
  await app.getElement('match-row').filter({ hasText: 'No score' }).tap();
  await app.tap('next-match');
  await app.expectPosition(9, 'Goalkeeper');
  await app.expectTexts({ 'lineup-card-1': [] });
});
