import {
  applyAcceptedCommand,
  applyCommands,
  createEditCommand,
  createLogCommand,
  createMatchInState,
  createMoveCommand,
  createStartedMatch,
  getEventTimes,
  getPlayerState,
  OPP_GOAL_COMMAND,
  type TimedCommand,
  toEpochMs,
} from '@test/matchFixtures';

import { applyCommand, type Command } from './commands';
import { getRedCardCandidateId } from './eventCommands';
import {
  COUNTED_EVENT_TYPES,
  type CountedEventType,
  createEventCounts,
  type EventDraft,
} from './events';
import type { Match } from './match';
import { formatScore, replayMatch } from './replay';

function getRefusalReason(match: Match, [offsetSec, command]: TimedCommand): string | null {
  const result = applyCommand(match, command, toEpochMs(offsetSec));
  return result.ok ? null : result.reason;
}

describe('logEvent', () => {
  it('refuses a second red card', () => {
    const command = createLogCommand('red', 'p2');
    const match = createStartedMatch([[10, command]]);
    expect(applyCommand(match, command, toEpochMs(20))).toEqual({
      ok: false,
      reason: 'playerSentOff',
      playerId: 'p2',
    });
  });

  it.each(COUNTED_EVENT_TYPES.filter((type) => type !== 'red'))(
    'stamps and counts a %s in play and at half-time',
    (type) => {
      const match = createStartedMatch([
        [192.9, createLogCommand(type, 'p1')],
        [1210, { type: 'endHalf' }],
        [1300, createLogCommand(type, 'p1')],
      ]);
      expect(getEventTimes(match)).toEqual([
        [type, 1, 192],
        [type, 1, 1210],
      ]);
      expect(getPlayerState(match, 'p1', 1300).counts).toEqual({
        ...createEventCounts(),
        [type]: 2,
      });
    },
  );

  it('puts goals logged at half-time in the half-time score', () => {
    const match = applyCommands(createMatchInState('halftime'), [
      [305, createLogCommand('goal', 'p7')],
      [306, OPP_GOAL_COMMAND],
      [600, { type: 'start' }],
      [600, createLogCommand('sevenGoal', 'p7')],
    ]);
    expect(replayMatch(match, toEpochMs(700)).halfScores.map(formatScore)).toEqual(['1–1', '2–1']);
  });

  it('accepts a goal by a bench player without a conflict', () => {
    const match = createStartedMatch([[10, createLogCommand('goal', 'p8')]]);
    expect(replayMatch(match, toEpochMs(10)).entries).toMatchObject([
      { playerId: 'p8', conflict: null, ownScore: 1 },
    ]);
  });

  it('counts a goal without a scorer, who can be assigned later', () => {
    const match = createStartedMatch([
      [10, { type: 'logEvent', details: { type: 'goal', playerId: null } }],
    ]);
    expect(replayMatch(match, toEpochMs(20)).ownScore).toBe(1);
    const editedMatch = applyCommands(match, [
      [20, createEditCommand(match, 'e1', { playerId: 'p7' })],
    ]);
    expect(replayMatch(editedMatch, toEpochMs(20)).ownScore).toBe(1);
    expect(getPlayerState(editedMatch, 'p7', 20).counts.goal).toBe(1);
  });
});

describe('saves', () => {
  // The goalkeeper is p1 until 1:40, p8 until half-time and p9 from then.
  const match = createStartedMatch([
    [50, createLogCommand('save', 'p1')],
    [100, createMoveCommand('p8', 'goalkeeper')],
    [300, { type: 'endHalf' }],
    [310, createMoveCommand('p9', 'goalkeeper')],
  ]);
  const createAddCommand = (playerId: string, clockSec: number): Command => ({
    type: 'addEvent',
    draft: { type: 'save', playerId, half: 1, clockSec },
  });

  it.each([
    ['logged for the goalkeeper of the half just played', true, createLogCommand('save', 'p8')],
    ['logged for the goalkeeper of the next half', false, createLogCommand('save', 'p9')],
    ['logged for a field player', false, createLogCommand('save', 'p2')],
    ['added before the goalkeeper went off', true, createAddCommand('p1', 99)],
    ['added at the second the goalkeeper went off', false, createAddCommand('p1', 100)],
    ['moved to the second of a later sub', true, createEditCommand(match, 'e1', { clockSec: 100 })],
    ['moved past the sub', false, createEditCommand(match, 'e1', { clockSec: 101 })],
    ['assigned to a field player', false, createEditCommand(match, 'e1', { playerId: 'p2' })],
  ])('%s: accepted %s', (_, isAccepted, command) => {
    expect(getRefusalReason(match, [320, command])).toBe(isAccepted ? null : 'saveByFieldPlayer');
  });
});

describe('editing', () => {
  const match = createStartedMatch([
    [50, createLogCommand('goal', 'p7')],
    [50, OPP_GOAL_COMMAND],
    [300, { type: 'endHalf' }],
    [600, { type: 'start' }],
  ]);
  const deleteCommand: Command = { type: 'deleteEvent', eventId: 'e1' };
  const restoreCommand: Command = { type: 'restoreEvent', event: match.events[0]! };

  it.each([
    [1, 0, null],
    [1, 300, null],
    [2, 100, null],
    [1, 301, 'timeOutsideHalf'],
    [2, 101, 'timeOutsideHalf'],
    [1, -1, 'timeOutsideHalf'],
    [1, 0.5, 'timeOutsideHalf'],
    [0, 0, 'timeOutsideHalf'],
    [1.5, 0, 'timeOutsideHalf'],
    [3, 0, 'timeOutsideHalf'],
  ])('half %d, clockSec %d has refusal reason %s', (half, clockSec, expectedReason) => {
    const draft = { type: 'oppGoal', half, clockSec } as const;
    expect(getRefusalReason(match, [700, { type: 'addEvent', draft }])).toBe(expectedReason);
    expect(getRefusalReason(match, [700, { type: 'editEvent', eventId: 'e1', draft }])).toBe(
      expectedReason,
    );
  });

  it('deletes a goal after full-time and restores it at its index', () => {
    const editedMatch = applyCommands(match, [
      [900, { type: 'endHalf' }],
      [910, deleteCommand],
    ]);
    expect(formatScore(replayMatch(editedMatch, toEpochMs(910)))).toBe('0–1');
    expect(getPlayerState(editedMatch, 'p7', 910).counts.goal).toBe(0);
    expect(applyCommands(editedMatch, [[912, restoreCommand]]).events).toEqual(match.events);
  });

  it('gives a restored event a new sequence if its own is taken', () => {
    const event = { ...match.events[0]!, sequence: 2 };
    const { events } = applyCommands(match, [
      [700, deleteCommand],
      [700, { type: 'restoreEvent', event }],
    ]);
    expect(events).toMatchObject([
      { id: 'e2', sequence: 2 },
      { id: 'e1', sequence: 3 },
    ]);
  });

  it('drops the fields of the previous type when the type changes', () => {
    const { event } = applyAcceptedCommand(match, [
      700,
      createEditCommand(match, 'e1', { type: 'oppGoal' }),
    ]);
    expect(event).toEqual({ id: 'e1', sequence: 1, type: 'oppGoal', half: 1, clockSec: 50 });
  });

  it.each<[string, Command[], Command, string]>([
    ['a second deletion', [deleteCommand], deleteCommand, 'notApplicable'],
    [
      'editing a deleted event',
      [deleteCommand],
      createEditCommand(match, 'e1', {}),
      'notApplicable',
    ],
    ['a second restoration', [deleteCommand, restoreCommand], restoreCommand, 'notApplicable'],
    [
      'restoring past the end of a shortened half',
      [deleteCommand, { type: 'setHalfDuration', half: 1, durationSec: 40 }],
      restoreCommand,
      'timeOutsideHalf',
    ],
  ])('refuses %s', (_, earlierCommands, command, expectedReason) => {
    const editedMatch = applyCommands(
      match,
      earlierCommands.map((earlierCommand) => [700, earlierCommand]),
    );
    expect(getRefusalReason(editedMatch, [700, command])).toBe(expectedReason);
  });
});

describe('getRedCardCandidateId', () => {
  const getCandidateId = (match: Match, command: Command) =>
    getRedCardCandidateId(match, applyAcceptedCommand(match, [900, command]));

  it.each<[CountedEventType[], CountedEventType, string | null]>([
    [['twoMin'], 'twoMin', null],
    [['twoMin', 'twoMin'], 'twoMin', 'p7'],
    [['twoMin', 'twoMin', 'twoMin'], 'twoMin', 'p7'],
    [['twoMin', 'twoMin', 'twoMin'], 'yellow', null],
    [['twoMin', 'twoMin', 'red'], 'twoMin', null],
  ])('after %j a live %s gives %s', (earlierTypes, type, expectedId) => {
    const match = createStartedMatch(
      earlierTypes.map((earlierType) => [10, createLogCommand(earlierType, 'p7')]),
    );
    expect(getCandidateId(match, createLogCommand(type, 'p7'))).toBe(expectedId);
  });

  const match = createStartedMatch([
    [100, createLogCommand('yellow', 'p7')],
    [200, createLogCommand('twoMin', 'p7')],
    [400, createLogCommand('twoMin', 'p7')],
    [410, createLogCommand('twoMin', 'p6')],
    [600, createLogCommand('twoMin', 'p6')],
    [850, createLogCommand('twoMin', 'p6')],
  ]);

  it.each<[string, Partial<EventDraft>, string | null]>([
    ['e1', { type: 'twoMin' }, 'p7'],
    ['e4', { playerId: 'p7' }, 'p7'],
    ['e6', { clockSec: 800 }, null],
  ])('editing %s with %j gives %s', (eventId, changes, expectedId) => {
    expect(getCandidateId(match, createEditCommand(match, eventId, changes))).toBe(expectedId);
  });

  it('names the player when an earlier suspension is added', () => {
    const draft = { type: 'twoMin', playerId: 'p7', half: 1, clockSec: 5 } as const;
    expect(getCandidateId(match, { type: 'addEvent', draft })).toBe('p7');
  });

  it('leaves a plain suspension when the red card is declined', () => {
    expect(getPlayerState(match, 'p6', 900)).toMatchObject({
      isSentOff: false,
      suspensionRemainingSec: 70,
      counts: { twoMin: 3, red: 0 },
    });
  });
});
