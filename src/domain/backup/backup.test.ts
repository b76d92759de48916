import { createMatchInState, createPlayerFixtures } from '@test/matchFixtures';

import { getDefaultFormation } from '../formations/presets';
import { MATCH_STATES } from '../match/match';
import { DEFAULT_SETTINGS } from '../settings';
import {
  type Backup,
  getBackupFileName,
  isBackupTooLarge,
  parseBackup,
  serializeBackup,
} from './backup';
import { SCHEMA_VERSION } from './schemaVersion';

const BACKUP: Backup = {
  createdAt: '2025-03-15T10:00:00.000Z',
  players: createPlayerFixtures(),
  formations: [{ ...getDefaultFormation(6), id: 'f1', name: 'Wide', preset: false }],
  settings: { ...DEFAULT_SETTINGS, language: 'ko' },
  matches: MATCH_STATES.map((state) => createMatchInState(state, { id: state })),
  unreadableRecords: [{ key: 'match/m9', reason: 'damaged', rawText: '{"id":' }],
};

describe('parseBackup', () => {
  const text = serializeBackup(BACKUP);
  const changeFields = (changes: object) => JSON.stringify({ ...JSON.parse(text), ...changes });

  it.each([
    ['as written', text],
    ['with a BOM and a final newline', `\uFEFF${text}\r\n`],
    ['reformatted', JSON.stringify(JSON.parse(text), null, 2)],
  ])('reads a backup %s', (_, fileText) => {
    expect(parseBackup(fileText)).toEqual({ ok: true, value: BACKUP });
  });

  it.each([
    ['an empty file', 'unknownFormat', ''],
    ['a CSV file', 'unknownFormat', 'number,name\r\n7,Sam'],
    ['the JSON of another app', 'unknownFormat', changeFields({ fileType: 'other-backup' })],
    ['a truncated file', 'damaged', text.slice(0, -20)],
    ['a missing schemaVersion', 'damaged', changeFields({ schemaVersion: undefined })],
    ['a missing collection', 'damaged', changeFields({ players: undefined })],
    [
      'a duplicate id',
      'damaged',
      changeFields({ matches: [BACKUP.matches[0], BACKUP.matches[0]] }),
    ],
    [
      'an inconsistent match',
      'damaged',
      changeFields({ matches: [{ ...BACKUP.matches[0], roster: [] }] }),
    ],
    [
      'a newer version with another shape',
      'newerVersion',
      changeFields({ schemaVersion: SCHEMA_VERSION + 1, players: {} }),
    ],
  ])('reports %s as %s', (_, reason, fileText) => {
    expect(parseBackup(fileText)).toEqual({ ok: false, reason });
  });
});

test('isBackupTooLarge is true above 50 MiB', () => {
  expect([52_428_800, 52_428_801].map(isBackupTooLarge)).toEqual([false, true]);
});

test('getBackupFileName uses the local date', () => {
  const nowMs = new Date(2025, 2, 15, 23, 59).getTime();
  expect(getBackupFileName(nowMs)).toBe('sevenline-backup-2025-03-15.json');
});
