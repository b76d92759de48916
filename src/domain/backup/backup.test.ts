import {
  createMatchInState,
  createPlayerFixtures,
  createStartedMatch,
  OPP_GOAL_COMMAND,
  TEAM_ID,
} from '@test/matchFixtures';

import { getDefaultFormation } from '../formations/presets';
import { MATCH_STATES } from '../match/match';
import { createRange } from '../math';
import { DEFAULT_SETTINGS } from '../settings';
import { createTeam } from '../teams/team';
import { type Backup, getBackupFileName, parseBackup, serializeBackup } from './backup';
import { isBackupTooLarge } from './limits';
import { SCHEMA_VERSION } from './schemaVersion';

const BACKUP: Backup = {
  kind: 'backup',
  teams: [createTeam(TEAM_ID)],
  createdAt: '2025-03-15T10:00:00.000Z',
  players: createPlayerFixtures(),
  formations: [{ ...getDefaultFormation(6), id: 'f1', name: 'Wide', preset: false }],
  settings: { ...DEFAULT_SETTINGS, language: 'ko' },
  matches: MATCH_STATES.map((state) => createMatchInState(state, { id: state })),
  unreadableRecords: [{ key: 'match:m9', reason: 'damaged', rawText: '{"id":' }],
};

const logError = jest.spyOn(console, 'warn').mockImplementation();
beforeEach(() => logError.mockClear());

describe('parseBackup', () => {
  const text = serializeBackup(BACKUP);
  const changeFields = (changes: object) => JSON.stringify({ ...JSON.parse(text), ...changes });

  it.each([
    ['as written', text],
    ['with a BOM and a final newline', `\uFEFF${text}\r\n`],
    ['reformatted', JSON.stringify(JSON.parse(text), null, 2)],
  ])('reads a backup %s', (_, fileText) => {
    expect(parseBackup(fileText)).toEqual({ ok: true, value: BACKUP, sourceVersion: 2 });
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

  const match = createStartedMatch([[5, OPP_GOAL_COMMAND]]);
  const event = match.events[0]!;
  const changeMatch = (changes: object) => ({ matches: [{ ...match, ...changes }] });
  const repeatItem = (itemCount: number, item: unknown = {}) => Array(itemCount).fill(item);

  it.each([
    [
      'a duplicate event id',
      changeMatch({ events: [event, { ...event, sequence: 2 }], nextSequence: 3 }),
    ],
    ['an event id that a later event would get', changeMatch({ events: [{ ...event, id: 'e7' }] })],
    ['a line break in an id', changeMatch({ id: 'm\n1' })],
    ['the id "__proto__"', changeMatch({ id: '__proto__' })],
    ['an id of 65 characters', changeMatch({ id: 'm'.repeat(65) })],
    ['a nextSequence of 1e9', changeMatch({ nextSequence: 1e9 })],
    ['a clockSec of 1e10', changeMatch({ clockSec: 1e10 })],
    ['a createdAt of 1e18', changeMatch({ createdAt: 1e18 })],
    ['a negative clockStartedAt', changeMatch({ clockStartedAt: -1e15 })],
    ['1e9 halves in version 1', { ...changeMatch({ halves: 1e9 }), schemaVersion: 1 }],
    ['a createdAt in 9999', { createdAt: '9999-01-01T00:00:00.000Z' }],
    [
      'a formation name too long for a match',
      { formations: [{ ...BACKUP.formations[0], name: 'x'.repeat(41) }] },
    ],
  ])('reports and logs %s as damaged', (_, changes) => {
    expect(parseBackup(changeFields(changes))).toEqual({ ok: false, reason: 'damaged' });
    expect(logError).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['5,001 matches', { matches: repeatItem(5001) }],
    ['5,001 players', { players: repeatItem(5001) }],
    ['201 teams', { teams: repeatItem(201) }],
    [
      '5,001 events in version 1',
      { ...changeMatch({ events: repeatItem(5001) }), schemaVersion: 1 },
    ],
    ['201 roster entries', changeMatch({ roster: repeatItem(201) })],
    ['5,001 items in a nested array', changeMatch({ rotation: { excludedIds: repeatItem(5001) } })],
  ])('refuses %s before validating any', (_, changes) => {
    expect(parseBackup(changeFields(changes))).toEqual({ ok: false, reason: 'tooManyItems' });
  });

  it.each(['{},', '[],', '0,'])('refuses a million of %s without parsing the text', (item) => {
    // The text is truncated, so parsing it would give "damaged".
    const fileText = `{"fileType":"sevenline-backup","matches":[${item.repeat(1e6)}`;
    expect(parseBackup(fileText)).toEqual({ ok: false, reason: 'tooManyItems' });
  });

  it('adds the team of a match whose team the file lacks', () => {
    expect(parseBackup(changeFields(changeMatch({ teamId: 't2' })))).toMatchObject({
      value: { teams: [createTeam(TEAM_ID), createTeam('t2')] },
    });
  });
});

test.each<[string, Partial<Backup>, RegExp]>([
  [
    '201 teams',
    { teams: createRange(201).map((teamNumber) => createTeam(`t${teamNumber}`)) },
    /limit/,
  ],
  [
    '54 MB in 18 million characters',
    { unreadableRecords: [{ key: 'match:m9', reason: 'damaged', rawText: '가'.repeat(18e6) }] },
    /limit/,
  ],
  ['a duplicate player', { players: [...BACKUP.players, ...BACKUP.players] }, /duplicated/],
])('serializeBackup refuses %s, as a restore would', (_, changes, expectedMessage) => {
  expect(() => serializeBackup({ ...BACKUP, ...changes })).toThrow(expectedMessage);
});

test('isBackupTooLarge is true above 50 MiB', () => {
  expect([52_428_800, 52_428_801].map(isBackupTooLarge)).toEqual([false, true]);
});

test('getBackupFileName uses the local date', () => {
  const nowMs = new Date(2025, 2, 15, 23, 59).getTime();
  expect(getBackupFileName(nowMs)).toBe('sevenline-backup-2025-03-15.json');
});
