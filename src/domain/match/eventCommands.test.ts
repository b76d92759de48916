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
  getRefusalReason,
  OPP_GOAL_COMMAND,
  toEpochMs,
} from '@test/matchFixtures';

import { applyCommand, type Command } from './commands';
import {
  COUNTED_EVENT_TYPES,
  type CountedEventType,
  createEventCounts,
  type EventDetails,
  type EventDraft,
} from './events';
import type { Match } from './match';
import { formatScore, replayMatch } from './replay';
import { proposeRedCard } from './sanctions';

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
        [1270, createLogCommand(type, 'p1')],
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

  it('asks for the half more than 60 s into a break, and logs in the one that is confirmed', () => {
    const match = createMatchInState('halftime');
    const logAt361Sec = (command: Command) => getEventTimes(applyCommands(match, [[361, command]]));
    expect(getRefusalReason(match, [361, OPP_GOAL_COMMAND])).toBe('halfNotStarted');
    expect(logAt361Sec({ type: 'batch', commands: [{ type: 'start' }, OPP_GOAL_COMMAND] })).toEqual(
      [['oppGoal', 2, 0]],
    );
    expect(
      logAt361Sec({ type: 'logEvent', details: { type: 'oppGoal' }, isInPreviousHalf: true }),
    ).toEqual([['oppGoal', 1, 300]]);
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

  it('deletes a goal after full-time', () => {
    const editedMatch = applyCommands(match, [
      [900, { type: 'endHalf' }],
      [910, deleteCommand],
    ]);
    expect(formatScore(replayMatch(editedMatch, toEpochMs(910)))).toBe('0–1');
    expect(getPlayerState(editedMatch, 'p7', 910).counts.goal).toBe(0);
  });

  it('drops the fields of the previous type when the type changes', () => {
    const {
      events: [event],
    } = applyAcceptedCommand(match, [700, createEditCommand(match, 'e1', { type: 'oppGoal' })]);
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
  ])('refuses %s', (_, earlierCommands, command, expectedReason) => {
    const editedMatch = applyCommands(
      match,
      earlierCommands.map((earlierCommand) => [700, earlierCommand]),
    );
    expect(getRefusalReason(editedMatch, [700, command])).toBe(expectedReason);
  });
});

describe('proposeRedCard', () => {
  const getCandidateId = (match: Match, command: Command) =>
    proposeRedCard(match, applyAcceptedCommand(match, [900, command]))?.playerId ?? null;

  it.each<[CountedEventType[], CountedEventType, string | null]>([
    [['twoMin'], 'twoMin', null],
    [['twoMin', 'twoMin'], 'twoMin', 'p7'],
    [['twoMin', 'twoMin', 'twoMin'], 'twoMin', 'p7'],
    [['twoMin', 'twoMin', 'twoMin'], 'yellow', null],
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

  it('is timed at the last suspension when an earlier suspension is added', () => {
    const draft = { type: 'twoMin', playerId: 'p7', half: 1, clockSec: 5 } as const;
    const result = applyAcceptedCommand(match, [900, { type: 'addEvent', draft }]);
    expect(proposeRedCard(match, result)).toEqual({ ...draft, type: 'red', clockSec: 400 });
  });

  it("gives null when a player's only suspension is deleted", () => {
    const suspendedMatch = createStartedMatch([[10, createLogCommand('twoMin', 'p7')]]);
    expect(getCandidateId(suspendedMatch, { type: 'deleteEvent', eventId: 'e1' })).toBeNull();
  });

  it('leaves a plain suspension when the red card is declined', () => {
    expect(getPlayerState(match, 'p6', 900)).toMatchObject({
      isSentOff: false,
      suspensionRemainingSec: 70,
      counts: { twoMin: 3, red: 0 },
    });
  });
});

describe('validation', () => {
  const match = createStartedMatch([
    [100, createLogCommand('red', 'p2')],
    [100, createLogCommand('twoMin', 'p8')],
    [250, OPP_GOAL_COMMAND],
    [300, { type: 'endHalf' }],
  ]);
  const createSub = (inId: string, outId: string) =>
    ({ type: 'sub', slotId: 'field2', inId, outId }) as const;

  // prettier-ignore
  it.each<[string, EventDetails, number, number, string | null]>([
    ['a second red card', { type: 'red', playerId: 'p2' }, 1, 200, 'playerSentOff'],
    ['a second red card before the first', { type: 'red', playerId: 'p2' }, 1, 50, 'playerSentOff'],
    ['a shot 60 s after a red card', { type: 'goal', playerId: 'p2' }, 1, 160, null],
    ['a shot 61 s after a red card', { type: 'goal', playerId: 'p2' }, 1, 161, 'playerSentOff'],
    ['a shot by a suspended player', { type: 'miss', playerId: 'p8' }, 1, 150, null],
    ['a suspended substitute', createSub('p8', 'p3'), 1, 219, 'playerSuspended'],
    ['a substitute who is on court', createSub('p4', 'p3'), 1, 200, 'playerAlreadyOnCourt'],
    ['an outgoing player on the bench', createSub('p9', 'p10'), 1, 200, 'playerNotOnCourt'],
    ['a substitution in the break', createSub('p9', 'p3'), 2, 0, null],
    ['a goal in the unplayed half', { type: 'goal', playerId: 'p7' }, 2, 0, 'halfNotStarted'],
  ])('treats %s alike, added or edited', (_, details, half, clockSec, expectedReason) => {
    const draft = { ...details, half, clockSec };
    expect(getRefusalReason(match, [310, { type: 'addEvent', draft }])).toBe(expectedReason);
    expect(getRefusalReason(match, [310, { type: 'editEvent', eventId: 'e3', draft }])).toBe(expectedReason);
  });
});

test.each([
  ['e1', 'timeout'],
  ['e2', 'paused'],
])('deleting %s during the timeout e2 gives state %s', (eventId, state) => {
  const match = createStartedMatch([
    [100, { type: 'callTimeout' }],
    [100, { type: 'resume' }],
    [200, { type: 'callTimeout' }],
    [210, { type: 'deleteEvent', eventId }],
  ]);
  expect(match).toMatchObject({ state, clockSec: 200 });
});
