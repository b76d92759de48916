import type { Page } from '@playwright/test';
import { createMatchInState, createStartedMatch } from '@test/matchFixtures';
import { createBackupFixture, createStorageEntries } from '@test/memoryStorage';

import { serializeBackup } from '@/domain/backup/backup';
import { createRange } from '@/domain/math';

import { expect, test } from './support/test';

/** Reads of the keys that contain keyPart hang, or reject, until this is called without one. */
async function setReadFault(page: Page, keyPart = '', mode: 'hang' | 'reject' = 'hang') {
  await page.evaluate((fault) => void Object.assign(sessionStorage, fault), { keyPart, mode });
}

test.beforeEach(({ page }) =>
  page.addInitScript(() => {
    // The app logs every fault that these tests inject.
    console.error = () => {};
    const { getItem } = Storage.prototype;
    Storage.prototype.getItem = function (key) {
      const { keyPart, mode } = sessionStorage;
      if (!keyPart || !key.includes(keyPart)) return getItem.call(this, key);
      if (mode === 'reject') throw new Error('getItem is disabled by the test');
      // AsyncStorage resolves its promise with this value.
      return new Promise(() => {}) as never;
    };
  }),
);

test('a failed write is shown, and stored within 10 s of recovery without a tap', async ({
  app,
  page,
}) => {
  await app.launchMatch(createStartedMatch());
  const originalSetItem = await page.evaluateHandle(() => {
    const { setItem } = Storage.prototype;
    Storage.prototype.setItem = () => {
      throw new DOMException('setItem is disabled by the test', 'QuotaExceededError');
    };
    return setItem;
  });
  await app.logEvent(7, 'goal');
  await app.expectToast('Could not save');
  await app.tap('log-opponent-goal');
  await page.clock.fastForward(60_000);
  await app.expectTexts({ 'not-saved': 'Not saved', 'own-score': '1', 'opponent-score': '1' });
  await app.tap('header-back');
  await app.expectTexts({ 'match-row': /1–1/, 'not-saved': 'Not saved' });
  await app.expectStoredMatch({ events: [] });
  await app.runWithPausedTimers(async () => {
    await originalSetItem.evaluate((setItem) => void (Storage.prototype.setItem = setItem));
    await page.clock.fastForward(10_000);
    await app.expectStoredMatch({ events: [{ type: 'goal' }, { type: 'oppGoal' }] });
  });
  await expect(app.getElement('not-saved')).toBeHidden();
});

test('truncated and newer matches are reported, kept and backed up', async ({ app }) => {
  const entries = await createStorageEntries({
    matches: ['m1', 'm2', 'm3'].map((id) => createStartedMatch([], { id })),
  });
  const unreadableEntries = {
    'sevenline:0:match:m2': entries['sevenline:0:match:m2']!.slice(0, 300),
    'sevenline:0:match:m3': entries['sevenline:0:match:m3']!.replace(
      /"schemaVersion":\d+/,
      '"schemaVersion":999',
    ),
  };
  await app.launchApp({ entries: { ...entries, ...unreadableEntries } });
  for (const text of ['2 saved items could not be read', 'damaged', 'needs a newer version'])
    await expect(app.getElement('unreadable-notice')).toContainText(text);
  await app.tap('dismiss-notice', 'match-row', 'log-opponent-goal', 'header-back');
  await app.expectTexts({ 'match-row': [/0–1/], 'unreadable-notice': [] });
  const { text } = await app.downloadFile('tab-settings', 'export-backup');
  expect(await app.readStorage()).toMatchObject(unreadableEntries);
  for (const rawText of Object.values(unreadableEntries))
    expect(JSON.parse(text).unreadableRecords).toContainEqual(expect.objectContaining({ rawText }));
  await app.pickBackup(text);
  await app.tap('dialog-confirm');
  await app.expectToast('Backup restored');
});

test('a truncated squad is rebuilt from the matches and its text is kept', async ({
  app,
  page,
}) => {
  const entries = await createStorageEntries({ matches: [createMatchInState('finished')] });
  const damagedText = '{"schemaVersion":1,"pla';
  await app.launchApp({ entries: { ...entries, 'sevenline:0:players:1': damagedText } });
  await app.tap('rebuild-squad');
  await app.expectToast('Added: 10 players');
  await page.reload();
  await app.tap('tab-squad');
  await app.expectTexts({ 'player-row-7': /7Sam/, 'unreadable-notice': [] });
  expect(Object.values(await app.readStorage())).toContain(damagedText);
});

test('a squad whose read failed is not rebuilt, and comes back on Try again', async ({
  app,
  page,
}) => {
  await app.launchApp({ data: { matches: [createMatchInState('finished')] } });
  await setReadFault(page, 'players', 'reject');
  await page.reload();
  await app.expectTexts({ 'unreadable-notice': /Squad: could not be read/, 'rebuild-squad': [] });
  await setReadFault(page);
  await app.tap('retry-load', 'tab-squad');
  await app.expectTexts({ 'player-row-7': /7Sam/, 'unreadable-notice': [] });
});

test('launch, Stats and Back up now each offer Try again when a read hangs', async ({
  app,
  page,
}) => {
  const matches = createRange(9).map((matchNumber) =>
    createMatchInState('finished', { id: `m${matchNumber}` }),
  );
  async function expectTimeoutMessage(message: string): Promise<void> {
    await expect(async () => {
      await page.clock.fastForward(10_000);
      await expect(app.getText(message).last()).toBeVisible({ timeout: 300 });
    }).toPass({ timeout: 20_000 });
  }
  await app.launchApp({ data: { matches } });
  await setReadFault(page, 'sevenline');
  await page.reload();
  await expectTimeoutMessage('Your data could not be opened');
  await setReadFault(page, 'match:m1');
  await app.tap('retry-load', 'tab-stats');
  await expectTimeoutMessage('Earlier matches could not be loaded');
  await app.tap('tab-settings', 'export-backup');
  await expectTimeoutMessage('No backup was made');
  await setReadFault(page);
  const { text } = await app.downloadFile('dialog-confirm');
  expect(JSON.parse(text).matches).toHaveLength(9);
});

test('a restore that cannot be saved changes nothing, and works on Try again', async ({
  app,
  page,
}) => {
  await app.launchApp();
  await app.tap('tab-settings');
  await app.pickBackup(serializeBackup(createBackupFixture()));
  await page.evaluate(() => {
    const { setItem } = Storage.prototype;
    Storage.prototype.setItem = () => {
      Storage.prototype.setItem = setItem;
      throw new Error('setItem is disabled by the test');
    };
  });
  await app.tap('dialog-confirm');
  await expect(page.getByRole('dialog')).toContainText('nothing was changed');
  expect(await app.readStorage()).toEqual({});
  await app.tap('dialog-confirm', 'tab-squad');
  await app.expectTexts({ 'player-row-7': /7Sam/ });
});
