import { readFileSync } from 'node:fs';

import {
  applyCommands,
  BASE_MS,
  createLogCommand,
  createMatchFixture,
  createMatchInState,
  createPlayerFixtures,
  createStartedMatch,
  OPP_GOAL_COMMAND,
  type TimedCommand,
  toEpochMs,
} from '@test/matchFixtures';
import { createBackupFixture } from '@test/memoryStorage';
import {
  createOtherDevice,
  createSentFile,
  mergeFile,
  parseValidBackup,
} from '@test/mergeFixtures';

import { getDefaultFormation } from '../formations/presets';
import type { Match } from '../match/match';
import { createRange } from '../math';
import { syncDayDepartures } from '../schedule/dayDepartures';
import { DEFAULT_SETTINGS } from '../settings';
import { formatPlayer, type Player } from '../squad/player';
import { createTeam } from '../teams/team';
import { getReminderMatchCount } from './backupReminder';
import { findDroppedMatches, findReplacedMatches } from './matchCopies';
import { getReplacementData } from './mergeBackup';

const GOAL: TimedCommand = [60, createLogCommand('goal', 'p7')];
const END: TimedCommand = [600, { type: 'endMatch' }];
const PREPARED = createMatchFixture();
const RUNNING = createStartedMatch([GOAL]);
const PAUSED = applyCommands(RUNNING, [[300, { type: 'stop' }]]);
const FINISHED = applyCommands(RUNNING, [[400, OPP_GOAL_COMMAND], END]);
const OTHER_FINISHED = createStartedMatch([[90, OPP_GOAL_COMMAND], END]);
const CORRECTED = applyCommands(FINISHED, [[700, { type: 'deleteEvent', eventId: 'e2' }]]);
const EMPTY_DEVICE = createOtherDevice([]);

const toTimestamp = (offsetSec: number) => new Date(toEpochMs(offsetSec)).toISOString();
const createDevice = (...matches: Match[]) => createBackupFixture({ matches });
const editPlayers = (changes: Record<string, Partial<Player>>, playerCount?: number) =>
  createPlayerFixtures(playerCount).map((player) => ({ ...player, ...changes[player.id] }));

describe('two copies of a match', () => {
  const mergeCopies = (deviceCopy: Match, fileCopy: Match, copySources = {}) =>
    mergeFile(
      createDevice(deviceCopy),
      { matches: [fileCopy], createdAt: toTimestamp(700) },
      { nowMs: toEpochMs(900), copySources },
    );

  it.each([
    ['prepared', 'finished', PREPARED, FINISHED, FINISHED, 0],
    ['finished', 'prepared', FINISHED, PREPARED, FINISHED, 0],
    ['running', 'equal', RUNNING, RUNNING, RUNNING, 0],
    ['running', 'stopped', RUNNING, PAUSED, RUNNING, 1],
    ['running', 'continued', RUNNING, FINISHED, FINISHED, 1],
    ['paused', 'continued', PAUSED, FINISHED, FINISHED, 1],
    ['paused', 'earlier', PAUSED, RUNNING, PAUSED, 1],
    ['finished', 'earlier', FINISHED, PAUSED, FINISHED, 1],
    ['finished', 'separately played', FINISHED, OTHER_FINISHED, FINISHED, 1],
    ['corrected', 'uncorrected', CORRECTED, FINISHED, CORRECTED, 1],
  ])(
    'selects between a %s device copy and a %s file copy',
    (_device, _file, deviceCopy, fileCopy, expectedCopy, expectedConflictCount) => {
      const { data, conflicts } = mergeCopies(deviceCopy, fileCopy);
      expect([data.matches, conflicts.length]).toEqual([[expectedCopy], expectedConflictCount]);
    },
  );

  it('follows the choice of the coach', () => {
    expect(mergeCopies(FINISHED, OTHER_FINISHED, { m1: 'file' }).data.matches).toEqual([
      OTHER_FINISHED,
    ]);
    expect(mergeCopies(PAUSED, FINISHED, { m1: 'device' }).hasChanges).toBe(false);
  });

  it('keeps a clock that was started after the file was made', () => {
    const resumed = applyCommands(PAUSED, [[800, { type: 'resume' }]]);
    expect(mergeCopies(resumed, FINISHED).data.matches).toEqual([resumed]);
  });

  it('updates a prepared match from a sent match, but not from a backup', () => {
    const [device, edited] = [createDevice(PREPARED), createMatchFixture({ playerCount: 8 })];
    expect(mergeFile(device, createSentFile(device, edited)).data.matches).toEqual([edited]);
    expect(mergeFile(device, { matches: [edited] }).hasChanges).toBe(false);
  });

  it.each([
    [1199, { state: 'running', clockStartedAt: BASE_MS }],
    [1200, { state: 'paused', clockSec: 420 }],
  ])('restores a running match at offsetSec %d', (offsetSec, expectedFields) => {
    const file = createBackupFixture({ matches: [RUNNING], createdAt: toTimestamp(420) });
    const nowMs = toEpochMs(offsetSec);
    expect(mergeFile(EMPTY_DEVICE, file, { nowMs }).data.matches).toMatchObject([expectedFields]);
    expect(getReplacementData(file, nowMs).matches).toMatchObject([expectedFields]);
    expect(mergeFile(createDevice(RUNNING), file, { nowMs })).toMatchObject({
      hasChanges: false,
      conflicts: [],
    });
  });

  it('names the played matches that a replacement or dropping the kept data loses', () => {
    const remapped = mergeFile(createOtherDevice(), { matches: [FINISHED] }).data.matches;
    const countLost = (match: Match, copies: Match[]) => [
      findReplacedMatches([match], copies, toEpochMs(700)).length,
      findDroppedMatches([match], copies).length,
    ];
    for (const copies of [[], [PREPARED], [PAUSED]])
      expect(countLost(FINISHED, copies)).toEqual([1, 1]);
    expect(countLost(FINISHED, remapped)).toEqual([0, 0]);
    expect(countLost(PAUSED, remapped)).toEqual([0, 0]);
    expect(countLost(PREPARED, [])).toEqual([0, 0]);
    expect(countLost(FINISHED, [CORRECTED])).toEqual([1, 0]);
    expect(countLost(OTHER_FINISHED, [FINISHED])).toEqual([1, 1]);
  });
});

describe('players', () => {
  it('keeps a player who left an earlier match absent from a sent match', () => {
    const departure = {
      type: 'playerDeparture',
      id: 'e3',
      sequence: 3,
      half: 1,
      clockSec: 500,
      playerId: 'p7',
    } as const;
    const earlier = { ...FINISHED, id: 'm0', events: [...FINISHED.events, departure] };
    const sent = syncDayDepartures(PREPARED, [earlier, PREPARED], BASE_MS);
    const { matches } = mergeFile(EMPTY_DEVICE, createSentFile(createDevice(), sent)).data;
    expect(syncDayDepartures(matches[0]!, matches, BASE_MS).roster[6]).toMatchObject({
      playerId: 'p7',
      isLateArrival: true,
    });
  });

  it('keeps the names, numbers and status of the device, and replaces a taken number', () => {
    const players = editPlayers({
      p1: { name: 'Ada Lund', shirtNumber: 11 },
      p2: { deleted: true },
    });
    const file = { players: editPlayers({ p1: { shirtNumber: 30 }, p12: { shirtNumber: 1 } }, 12) };
    const { data } = mergeFile(createBackupFixture({ players }), file);
    expect(data.players.slice(0, 10)).toEqual(players);
    expect(data.players.slice(10).map(formatPlayer)).toEqual(['12 Player 11', '1 Player 12']);
  });

  it('adds a former player when no number is free', () => {
    const device = createBackupFixture({ players: createPlayerFixtures(99) });
    const { addedPlayers } = mergeFile(device, {
      players: editPlayers({ p1: { id: 'new', name: 'Lea' } }),
    });
    expect(addedPlayers).toMatchObject([{ player: { name: 'Lea', deleted: true } }]);
  });

  it('pairs names in another case, and a first name with the same number', () => {
    const device = createOtherDevice(
      editPlayers({ p9: { name: 'ZOË', shirtNumber: 40 }, p7: { name: 'Sam Holm' } }),
    );
    expect(mergeFile(device, {}).hasChanges).toBe(false);
  });

  it('returns the goal to the right one of two children with one name', () => {
    const players = editPlayers({ p6: { name: 'Sam' } });
    const sender = createBackupFixture({ players, matches: [createMatchFixture({ players })] });
    const renumbered = players.map((player) => ({
      ...player,
      shirtNumber: player.shirtNumber + 20,
    }));
    const receiver = mergeFile(
      createOtherDevice(renumbered.reverse()),
      createSentFile(sender, sender.matches[0]!),
    ).data;
    const received = receiver.matches[0]!;
    const played = applyCommands(received, [
      [0, { type: 'start' }],
      [60, createLogCommand('goal', received.roster[6]!.playerId)],
      END,
    ]);
    const { data } = mergeFile(sender, createSentFile(receiver, played));
    expect([receiver.players.length, data.players]).toEqual([10, players]);
    expect(data.matches).toEqual([createStartedMatch([GOAL, END], { players })]);
  });

  it('keeps apart two children with one name who arrive in separate matches', () => {
    const players = editPlayers({ p10: { name: 'Ada' } });
    const sender = createBackupFixture({ players });
    const first = createSentFile(sender, createMatchFixture({ players: players.slice(0, 8) }));
    const second = createSentFile(
      sender,
      createMatchFixture({ id: 'm2', players: players.slice(2) }),
    );
    expect(first.players.map(({ id }) => id)).not.toContain('p9');
    const { data } = mergeFile(mergeFile(EMPTY_DEVICE, first).data, second);
    expect(data.matches).toEqual([...first.matches, ...second.matches]);
  });
});

describe('teams', () => {
  const unrelatedPlayers = createPlayerFixtures().map((player, index) =>
    index ? { ...player, name: `Boy ${index}` } : player,
  );

  it.each([1, 2])('shows the whole of a version %d backup on an empty device', (version) => {
    const file = parseValidBackup(
      readFileSync(`test/fixtures/schema-${version}/backup.json`, 'utf8'),
    );
    const { data } = mergeFile(EMPTY_DEVICE, file, { nowMs: Date.parse(file.createdAt) });
    for (const name of ['players', 'matches', 'formations'] as const)
      expect(new Set<object>(data[name])).toEqual(new Set<object>(file[name]));
    expect(data.teams.map(({ id }) => id)).toEqual(file.teams.map(({ id }) => id));
    expect(data.settings).toEqual({
      ...DEFAULT_SETTINGS,
      currentTeamId: file.settings.currentTeamId ?? file.teams[0]!.id,
      lastBackupAt: file.createdAt,
    });
  });

  it('adds a team that shares one first name as a new team with a distinct label', () => {
    const { data } = mergeFile(createOtherDevice(unrelatedPlayers), { matches: [FINISHED] });
    expect(data.teams).toEqual([createTeam('other'), createTeam('t1', 'My team 2')]);
    expect([data.matches, data.settings]).toEqual([[FINISHED], DEFAULT_SETTINGS]);
  });

  it('follows the chosen team, and makes the team of a sent match current', () => {
    const file = createSentFile(createDevice(), FINISHED);
    const joined = mergeFile(createOtherDevice(unrelatedPlayers), file, {
      teamIds: { t1: 'other' },
    }).data;
    expect([joined.teams.length, joined.players.length]).toEqual([1, 19]);
    const separate = mergeFile(createOtherDevice(), file, { teamIds: { t1: 't1' } }).data;
    expect([separate.players.length, separate.settings]).toEqual([
      20,
      { ...DEFAULT_SETTINGS, currentTeamId: 't1' },
    ]);
  });

  it('leaves a known match in its team, with the players of that team', () => {
    const file = mergeFile(createOtherDevice(), { matches: [FINISHED] }).data;
    const { data } = mergeFile(createDevice(PREPARED), file, { teamIds: { other: 'other' } });
    expect([data.teams.length, data.matches]).toEqual([2, [FINISHED]]);
  });
});

it('adds a formation once, under a free name', () => {
  const formation = { ...getDefaultFormation(6), id: 'f1', name: 'Wide', preset: false };
  const moved = {
    ...formation,
    id: 'f3',
    slots: formation.slots.map((slot) => ({ ...slot, y: 0.5 })),
  };
  const { data } = mergeFile(createBackupFixture({ formations: [formation] }), {
    formations: [{ ...formation, id: 'f2' }, moved],
  });
  expect(data.formations).toEqual([formation, { ...moved, name: 'Wide 2' }]);
});

it.each([
  ['damaged', 'match:m1~', [FINISHED]],
  ['newerVersion', 'match:m1', []],
] as const)(
  'keeps the text of a %s match that the file has too',
  (reason, expectedKey, expectedMatches) => {
    const record = { key: 'match:m1', reason, rawText: '{"schemaVersion":' };
    const { data } = mergeFile(createBackupFixture({ unreadableRecords: [record] }), {
      matches: [FINISHED],
    });
    expect([data.unreadableRecords, data.matches]).toEqual([
      [{ ...record, key: expectedKey }],
      expectedMatches,
    ]);
  },
);

it('reminds of a backup after five played matches, and five more after a dismissal', () => {
  const matches = createRange(10).map((index) =>
    createStartedMatch([[index * 100, { type: 'endMatch' }]]),
  );
  const getCount = (matchCount: number, settings = {}) =>
    getReminderMatchCount([...matches.slice(0, matchCount), createMatchInState('paused')], {
      ...DEFAULT_SETTINGS,
      ...settings,
    });
  const [dismissed, backedUp] = [
    { backupReminderDismissedAt: toTimestamp(500) },
    { lastBackupAt: toTimestamp(500) },
  ];
  expect([getCount(4), getCount(5)]).toEqual([0, 5]);
  expect([getCount(9, dismissed), getCount(10, dismissed)]).toEqual([0, 10]);
  expect([getCount(9, backedUp), getCount(10, backedUp)]).toEqual([0, 5]);
});
