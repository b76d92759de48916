import {
  applyCommands,
  createEditCommand,
  createLogCommand,
  createMoveCommand,
  createStartedMatch,
  getPlayerState,
  getPlayerTimes,
  type TimedCommand,
  toEpochMs,
} from '@test/matchFixtures';

import type { Command } from './commands';
import type { EventDetails } from './events';
import { replayMatch } from './replay';

test('no time is counted during a pause, a timeout or half-time, or after full-time', () => {
  const match = createStartedMatch([
    [100, { type: 'stop' }],
    [200, { type: 'resume' }],
    [300, { type: 'callTimeout' }],
    [400, { type: 'resume' }],
    [500, { type: 'endHalf' }],
    [900, { type: 'start' }],
    [950, { type: 'endHalf' }],
  ]);
  expect(getPlayerTimes(match, ['p2', 'p8'], 5000)).toEqual([
    [350, 0],
    [0, 350],
  ]);
});

describe('suspensions', () => {
  const SUSPENSION: TimedCommand = [600, createLogCommand('twoMin', 'p2')];
  const scenarios = {
    'given at 10:00': [SUSPENSION],
    'paused for 30 s': [SUSPENSION, [610, { type: 'stop' }], [640, { type: 'resume' }]],
    'repeated at 11:00': [SUSPENSION, [660, createLogCommand('twoMin', 'p2')]],
    'given at 24:30 of a 25:10 half': [
      [1470, createLogCommand('twoMin', 'p2')],
      [1510, { type: 'endHalf' }],
      [2000, { type: 'start' }],
    ],
  } satisfies Record<string, TimedCommand[]>;

  it.each([
    ['given at 10:00', 600, 120],
    ['given at 10:00', 719, 1],
    ['given at 10:00', 720, 0],
    ['paused for 30 s', 640, 110],
    ['paused for 30 s', 750, 0],
    ['repeated at 11:00', 660, 120],
    ['repeated at 11:00', 780, 0],
    ['given at 24:30 of a 25:10 half', 2000, 80],
    ['given at 24:30 of a 25:10 half', 2079, 1],
    ['given at 24:30 of a 25:10 half', 2080, 0],
  ] as const)('%s: at offsetSec %i, %i s remain', (scenario, offsetSec, suspensionRemainingSec) => {
    const player = getPlayerState(createStartedMatch(scenarios[scenario]), 'p2', offsetSec);
    expect(player).toMatchObject({ slotId: 'field1', suspensionRemainingSec });
  });

  it.each([
    [120, 780],
    [60, 840],
  ] as const)('counts %i s in a slot as bench time', (suspensionSec, courtSec) => {
    const match = createStartedMatch([SUSPENSION], { suspensionSec });
    expect(getPlayerTimes(match, ['p2'], 900)).toEqual([[courtSec, suspensionSec]]);
  });

  it("counts down each of the opposition's", () => {
    const command: Command = { type: 'logEvent', details: { type: 'oppTwoMin' } };
    const match = createStartedMatch([
      [100, command],
      [150, command],
    ]);
    expect(
      [160, 220].map((offsetSec) => replayMatch(match, toEpochMs(offsetSec)).oppSuspensionsSec),
    ).toEqual([[60, 110], [50]]);
  });

  const BENCH_COMMAND = createMoveCommand('p2', null);

  it.each<[string, Command[], object]>([
    ['the player stays on court', [], {}],
    ['the player moves to the bench', [BENCH_COMMAND], { field1: 90 }],
    ['another player fills the slot', [BENCH_COMMAND, createMoveCommand('p8', 'field1')], {}],
    ['the vacancy moves', [BENCH_COMMAND, createMoveCommand('p3', 'field1')], { field2: 90 }],
    ['another player moves to the bench', [createMoveCommand('p3', null)], {}],
  ])('slot countdowns when %s', (_, commands, expectedPenalties) => {
    const match = createStartedMatch([
      SUSPENSION,
      ...commands.map((command) => [610, command] as const),
    ]);
    expect(replayMatch(match, toEpochMs(630)).slotPenaltiesSec).toEqual(expectedPenalties);
    expect(replayMatch(match, toEpochMs(720)).slotPenaltiesSec).toEqual({});
  });

  it('allows re-entry at 120 s and shows a later countdown only in the slot left last', () => {
    const match = createStartedMatch([
      SUSPENSION,
      [600, BENCH_COMMAND],
      [720, createMoveCommand('p2', 'field3')],
      [800, createLogCommand('twoMin', 'p2')],
      [800, BENCH_COMMAND],
    ]);
    expect(replayMatch(match, toEpochMs(810)).slotPenaltiesSec).toEqual({ field3: 110 });
  });
});

describe('red cards', () => {
  const match = createStartedMatch([[600, createLogCommand('red', 'p2')]]);
  const SENT_OFF = { isSentOff: true, slotId: null };
  const ON_COURT = { isSentOff: false, slotId: 'field1', courtSec: 630, benchSec: 0 };

  it.each<[string, TimedCommand[], object, object]>([
    ['as logged', [], { ...SENT_OFF, courtSec: 600, benchSec: 30 }, { field1: 90 }],
    [
      'moved a minute back',
      [[630, createEditCommand(match, 'e1', { clockSec: 540 })]],
      { ...SENT_OFF, courtSec: 540, benchSec: 90 },
      { field1: 30 },
    ],
    [
      'assigned to another field player',
      [[630, createEditCommand(match, 'e1', { playerId: 'p3' })]],
      ON_COURT,
      { field2: 90 },
    ],
    [
      'assigned to a bench player',
      [[630, createEditCommand(match, 'e1', { playerId: 'p8' })]],
      ON_COURT,
      {},
    ],
    ['deleted', [[630, { type: 'deleteEvent', eventId: 'e1' }]], ON_COURT, {}],
  ])('%s', (_, commands, expectedPlayer, expectedPenalties) => {
    const editedMatch = applyCommands(match, commands);
    expect(getPlayerState(editedMatch, 'p2', 630)).toMatchObject(expectedPlayer);
    expect(replayMatch(editedMatch, toEpochMs(630)).slotPenaltiesSec).toEqual(expectedPenalties);
  });

  it('allows re-entry once deleted, after another player filled the slot', () => {
    const editedMatch = applyCommands(match, [
      [610, createMoveCommand('p8', 'field1')],
      [620, { type: 'deleteEvent', eventId: 'e1' }],
      [630, createMoveCommand('p2', 'field2')],
    ]);
    expect(getPlayerTimes(editedMatch, ['p2'], 700)).toEqual([[680, 20]]);
  });
});

describe('editing history', () => {
  const match = createStartedMatch([
    [300, createMoveCommand('p8', 'field1')],
    [400, createLogCommand('save', 'p1')],
    [500, createLogCommand('goal', 'p7')],
    [1200, { type: 'endMatch' }],
  ]);

  function addEarlierEvent(details: EventDetails) {
    const draft = { ...details, half: 1, clockSec: 250 };
    return applyCommands(match, [[2000, { type: 'addEvent', draft }]]);
  }

  it('moves 60 s when a substitution moves by a minute after full-time', () => {
    const editedMatch = applyCommands(match, [
      [2000, createEditCommand(match, 'e1', { clockSec: 360 })],
    ]);
    expect(getPlayerTimes(match, ['p2', 'p8'], 2000).flat()).toEqual([300, 900, 900, 300]);
    expect(getPlayerTimes(editedMatch, ['p2', 'p8'], 2000).flat()).toEqual([360, 840, 840, 360]);
  });

  it.each<[string, EventDetails, (string | undefined)[]]>([
    ['playerSuspended', { type: 'twoMin', playerId: 'p8' }, ['p8', 'p3']],
    ['playerSentOff', { type: 'red', playerId: 'p8' }, [undefined, 'p3']],
    ['playerAbsent', { type: 'playerDeparture', playerId: 'p8' }, [undefined, 'p3']],
    [
      'playerAlreadyOnCourt',
      { type: 'sub', slotId: 'field2', inId: 'p8', outId: 'p3' },
      ['p2', 'p8'],
    ],
  ])('flags a sub with %s and rewrites no event', (conflict, details, expectedOccupants) => {
    const editedMatch = addEarlierEvent(details);
    const { entries, lineup } = replayMatch(editedMatch, toEpochMs(2000));
    expect(entries.map((entry) => entry.conflict)).toEqual([null, conflict, null, null]);
    expect([lineup.field1, lineup.field2]).toEqual(expectedOccupants);
    expect(editedMatch.events.slice(1)).toEqual(match.events);
  });

  it.each([
    [
      'save',
      'saveByFieldPlayer',
      'p1',
      { type: 'slotSwap', slotId: 'goalkeeper', otherSlotId: 'field3' },
    ],
    ['goal', 'playerSentOff', 'p7', { type: 'red', playerId: 'p7' }],
    ['goal', 'playerAbsent', 'p7', { type: 'playerDeparture', playerId: 'p7' }],
  ] as const)('still counts a %s flagged with %s', (type, conflict, playerId, details) => {
    const editedMatch = addEarlierEvent(details);
    const { entries } = replayMatch(editedMatch, toEpochMs(2000));
    expect(entries.filter((entry) => entry.conflict)).toMatchObject([
      { event: { type }, conflict },
    ]);
    expect(getPlayerState(editedMatch, playerId, 2000).counts[type]).toBe(1);
  });
});

describe('a substitution follows the players that it names', () => {
  // A is p2 and C is p8; B is p3 on court or p9 on the bench. The half lasts 20:00.
  // prettier-ignore
  it.each<[string, TimedCommand[], number | null, Record<string, number>, (string | null)[]]>([
    ['moved before a swap',
      [[360, createMoveCommand('p2', 'field2')], [420, createMoveCommand('p8', 'field2')]],
      300, { p2: 300, p3: 1200, p8: 900 }, [null, null]],
    ['moved into an occupied slot',
      [[600, createMoveCommand('p2', null)], [605, createMoveCommand('p8', 'field1')]],
      480, { p2: 480, p8: 720 }, ['slotOccupied p2', 'playerNotOnCourt p2']],
    ['after the one before it is deleted',
      [[300, createMoveCommand('p9', 'field1')], [600, createMoveCommand('p8', 'field1')]],
      null, { p2: 600, p8: 600, p9: 0 }, ['playerNotOnCourt p9']],
  ])('%s', (_, commands, clockSec, expectedCourtSec, expectedFlags) => {
    const match = createStartedMatch([...commands, [1200, { type: 'endMatch' }]]);
    const edit: Command = clockSec ? createEditCommand(match, 'e2', { clockSec }) : { type: 'deleteEvent', eventId: 'e1' };
    const { players, entries } = replayMatch(applyCommands(match, [[1300, edit]]), toEpochMs(1300));
    expect(Object.fromEntries(players.map((player) => [player.playerId, player.courtSec]))).toMatchObject(expectedCourtSec);
    expect(entries.map((entry) => entry.conflict && `${entry.conflict} ${entry.conflictPlayerId}`)).toEqual(expectedFlags);
  });
});
