import {
  createLogCommand,
  createMatchInState,
  createPlayerFixtures,
  createStartedMatch,
} from '@test/matchFixtures';
import { createBackupFixture } from '@test/memoryStorage';

import { serializeBackup } from '@/domain/backup/backup';

import { expect, test } from './support/test';

test('the player form keeps its input after each error', async ({ app }) => {
  await app.launchApp({ data: {} });
  await app.tap('tab-squad', 'add-player');
  for (const [shirtNumber, name, message] of [
    ['0', 'Ida', 'Enter a number from 1 to 99.'],
    ['7', 'Ida', 'Number 7 is already taken by Sam.'],
    ['100', 'Ida', 'Enter a number from 1 to 99.'],
    ['11', '  ', 'Enter a name.'],
    ['11', 'a'.repeat(41), 'Use at most 40 characters.'],
  ] as const) {
    await app.fillPlayer(shirtNumber, name);
    await app.tap('save-player');
    await app.expectTexts({ 'form-error': [message] });
    await app.tapPoint(await app.getPoint('backdrop', 0.5, 0.1));
    await expect(app.getElement('player-number-input')).toHaveValue(shirtNumber);
    await expect(app.getElement('player-name-input')).toHaveValue(name);
  }
});

test('the match form keeps its input after errors and a visit to Squad', async ({ app }) => {
  await app.launchApp();
  await app.tap('new-match');
  await app.fillFields({ 'opponent-input': 'Oppsal', 'format-picker': 3, 'half-length-input': 41 });
  await app.tap('go-to-squad');
  await app.importSquad('1 Ada\n2 Ben\n3 Cleo');
  await app.tap('new-match', 'select-all-players', 'save-match');
  await expect(app.getText(/^Enter 1 to 40 minutes/)).toBeInViewport();
  await app.fillFields({ 'half-length-input': 40 });
  await app.tap('save-match');
  await app.expectTexts({ 'form-error': ['Select at least 4 players.'] });
  await app.tap('add-match-player');
  await app.fillPlayer(4, 'Dina');
  await app.tap('save-player');
  await app.expectTexts({ 'form-error': /Choose a goalkeeper/ });
  await app.tap('setup-slot-goalkeeper', 'pick-player-4');
  await app.expectTexts({ 'form-error': /Put a player in every slot/ });
  await app.tap('fill-slots', 'save-match');
  await app.expectStoredMatch({ opponent: 'Oppsal', halfLengthSec: 2400 });
  await app.expectLineup([4, 1, 2, 3]);
});

test('Save and add another keeps the focus in the form', async ({ app, page }) => {
  await app.launchApp();
  await app.tap('tab-squad', 'add-player');
  for (const [shirtNumber, name] of [
    [12, 'Zoë'],
    [7, 'Sam'],
  ] as const) {
    await expect(app.getElement('player-number-input')).toBeFocused();
    await page.keyboard.type(`${shirtNumber}\n`);
    await expect(app.getElement('player-name-input')).toBeFocused();
    await page.keyboard.type(name);
    await app.tap('save-and-add-player');
    await expect(app.getElement('player-name-input')).toHaveValue('');
  }
  await app.expectTexts({ 'form-error': [] });
  await app.tap('save-player');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByTestId(/^player-row-/)).toHaveText(['7Sam', '12Zoë']);
});

test('Reuse last squad skips a deleted player', async ({ app }) => {
  await app.launchApp({ data: { matches: [createMatchInState('finished', { playerCount: 8 })] } });
  await app.tap('tab-squad', 'edit-player-3', 'delete-player', 'dialog-confirm');
  await app.tap('tab-matches', 'new-match', 'reuse-last-squad');
  await expect(app.getText('7 of 9')).toBeVisible();
  await expect(app.getElement('select-player-9')).not.toBeChecked();
});

test('a backup restores on another device, and the restore can be undone', async ({
  app,
  page,
}) => {
  await app.launchMatch(
    createStartedMatch([
      [60, createLogCommand('goal', 'p7')],
      [300, { type: 'endMatch' }],
    ]),
  );
  const report = await app.downloadFile('export-csv');
  const backup = await app.downloadFile('header-back', 'tab-settings', 'export-backup');
  expect(backup.name).toBe('sevenline-backup-2025-03-15.json');
  await app.expectTexts({ 'export-backup': /Last backup: Today/ });

  await app.launchApp({ data: { players: createPlayerFixtures(2) } });
  await app.tap('tab-settings');
  await app.pickBackup(backup.text);
  await expect(page.getByRole('dialog')).toContainText(
    /1 match, 10 players.*0 matches, 2 players/s,
  );
  expect(await app.readStoredMatches()).toEqual([]);
  await app.tap('dialog-confirm');
  await app.expectToast('Backup restored');
  expect(await app.downloadFile('tab-matches', 'match-row', 'export-csv')).toEqual(report);

  await page.reload();
  await app.tap('tab-settings', 'undo-restore', 'dialog-confirm');
  await expect(app.getElement('redo-restore')).toBeVisible();
  await app.tap('tab-matches');
  await expect(app.getText('No matches yet')).toBeVisible();
  await app.tap('tab-squad');
  await expect(page.getByTestId(/^player-row-/)).toHaveCount(2);
});

test('a damaged, unknown or newer backup file changes nothing', async ({ app, page }) => {
  // The app logs the parse error of each damaged file.
  await page.addInitScript(() => void (console.error = () => {}));
  const text = serializeBackup(createBackupFixture());
  await app.launchApp({ data: {} });
  await app.tap('tab-settings');
  const entries = await app.readStorage();
  for (const [fileText, message] of [
    [text.slice(0, 200), 'This backup is damaged'],
    ['{"players":[]}', 'not a Sevenline backup'],
    [text.replace('"shirtNumber":7', '"shirtNumber":700'), 'This backup is damaged'],
    ['', 'not a Sevenline backup'],
    [text.replace(/"schemaVersion":\d+/, '"schemaVersion":999'), 'from a newer version'],
  ] as const) {
    await app.pickBackup(fileText);
    await app.expectToast(message);
  }
  expect(await app.readStorage()).toEqual(entries);
});
