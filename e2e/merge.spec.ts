import {
  createLogCommand,
  createMatchFixture,
  createPlayerFixtures,
  createStartedMatch,
  OPP_GOAL_COMMAND,
  toEpochMs,
} from '@test/matchFixtures';
import { createBackupFixture } from '@test/memoryStorage';
import { createOtherDevice } from '@test/mergeFixtures';

import { serializeBackup } from '@/domain/backup/backup';
import { createRange } from '@/domain/math';

import { AppDriver } from './support/AppDriver';
import { expect, test } from './support/test';

const SEASON = createRange(6).map((index) =>
  createStartedMatch(
    [
      [60, createLogCommand('goal', 'p7')],
      [600, { type: 'endMatch' }],
    ],
    { id: `m${index}`, opponent: `Club ${index}` },
  ),
);

for (const [description, data] of [
  ['an empty phone', undefined],
  ['a phone with its own copy of the squad', createOtherDevice(createPlayerFixtures(9))],
] as const) {
  test(`a match is played on ${description} and comes back into Stats`, async ({
    app,
    page,
    browser,
  }) => {
    await app.launchMatch(createMatchFixture());
    const sentFile = await app.downloadFile('match-menu', 'send-match');
    expect(sentFile.name).toBe('sevenline-match-2025-03-15-Fjellhammer.json');

    const context = await browser.newContext();
    const otherPage = await context.newPage();
    const otherApp = new AppDriver(otherPage, await context.newCDPSession(otherPage));
    await otherApp.launchApp({ data });
    await otherApp.tap('tab-settings');
    await otherApp.pickBackup(sentFile.text);
    await otherApp.expectTexts({ 'added-matches': /Fjellhammer/, 'replace-everything': [] });
    await otherApp.tap('dialog-confirm', 'tab-squad');
    await expect(otherPage.getByTestId(/^player-row-/)).toHaveCount(10);
    await otherApp.tap('tab-matches', 'match-row', 'toggle-clock');
    await otherApp.advanceTime(300);
    await otherApp.logEvent(7, 'goal');
    await otherApp.tap('match-menu', 'end-match', 'dialog-confirm');
    await expect(otherApp.getElement('export-csv')).toBeVisible();
    const { name, text } = await otherApp.downloadFile('match-menu', 'send-match');
    await context.close();

    await app.advanceTime(3600);
    const [chooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      app.tap('header-back', 'open-file'),
    ]);
    await chooser.setFiles({ name, mimeType: 'application/json', buffer: Buffer.from(text) });
    await app.expectTexts({ 'updated-matches': /Fjellhammer.*1–0/, 'added-players': [] });
    await app.tap('dialog-confirm', 'tab-stats');
    await app.expectCells('stats-row-7', { matches: '1', goals: '1' });
    await expect(page.getByTestId(/^stats-row-\d/)).toHaveCount(10);
    await app.expectTexts({ 'team-picker': [] });
  });
}

test('a restore offers both copies, and names the played matches that it would lose', async ({
  app,
}) => {
  const otherCopy = createStartedMatch(
    [
      [90, OPP_GOAL_COMMAND],
      [420, { type: 'endMatch' }],
    ],
    { opponent: 'Club 1' },
  );
  const text = serializeBackup(createBackupFixture({ matches: [otherCopy] }));
  await app.launchApp({ data: { matches: SEASON.slice(0, 3) } });
  await app.tap('tab-settings');
  await app.pickBackup(text);
  await app.expectTexts({ 'keep-device-copy': /1–0.*10:00/, 'keep-file-copy': /0–1.*7:00/ });
  await expect(app.getElement('keep-device-copy')).toBeChecked();
  await app.tap('keep-file-copy', 'replace-everything', 'dialog-cancel');
  await expect(app.getElement('keep-file-copy')).toBeChecked();
  await app.tap('replace-everything');
  await app.expectTexts({ 'lost-matches': /Club 3.*Club 2.*Club 1/ });
  await app.tap('dialog-confirm');
  await app.expectToast('Backup restored');

  await app.pickBackup(serializeBackup(createBackupFixture({ matches: [SEASON[1]!] })));
  await app.expectTexts({ 'dropped-matches': /Deleted for good2(?=.*Club 1)(?=.*Club 3)/ });
  await app.tap('dialog-cancel', 'undo-restore', 'dialog-confirm', 'tab-matches');
  await expect(app.getElement('match-row')).toHaveCount(3);
});

test('the backup reminder ends with a backup or a dismissal', async ({ app, page }) => {
  for (const testId of ['reminder-export-backup', 'dismiss-backup-reminder']) {
    await app.launchApp({ data: { matches: SEASON }, nowMs: toEpochMs(3600) });
    await app.expectTexts({ 'backup-reminder': /6 played matches are not backed up/ });
    await app.tap(testId);
    await app.expectTexts({ 'backup-reminder': [] });
    await page.reload();
    await expect(app.getElement('match-row')).toHaveCount(6);
    await app.expectTexts({ 'backup-reminder': [] });
  }
});
