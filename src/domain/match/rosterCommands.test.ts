import {
  applyCommands,
  createArrivalCommand,
  createEditCommand,
  createLogCommand,
  createMatchInState,
  createMoveCommand,
  createStartedMatch,
  getEventTimes,
  getPlayerState,
  getPlayerTimes,
  getRefusalReason,
  toEpochMs,
} from '@test/matchFixtures';

import { applyCommand, type Command } from './commands';
import { type Match, MATCH_STATES } from './match';
import { findPlayerState, replayMatch } from './replay';

const DEPARTURE_COMMAND: Command = { type: 'logDeparture', playerId: 'p2' };

test('a late arrival has no time before arriving', () => {
  const match = createStartedMatch([
    [300, createArrivalCommand(11)],
    [400, createMoveCommand('p11', 'field1')],
  ]);
  expect(getPlayerTimes(match, ['p11'], 450)).toEqual([[50, 100]]);
});

test('a departure empties the slot and stops both times until the player returns', () => {
  const match = createStartedMatch([[100, DEPARTURE_COMMAND]]);
  expect(replayMatch(match, toEpochMs(400)).lineup.field1).toBeUndefined();
  expect(getPlayerTimes(match, ['p2'], 400)).toEqual([[100, 0]]);
  const laterMatch = applyCommands(match, [[400, createArrivalCommand(2)]]);
  expect(getPlayerTimes(laterMatch, ['p2'], 450)).toEqual([[100, 50]]);
  expect(laterMatch.roster).toEqual(match.roster);
});

test('arrivals and departures at half-time are stamped 0:00 of the next half', () => {
  const match = applyCommands(createMatchInState('halftime'), [
    [310, createArrivalCommand(11)],
    [320, DEPARTURE_COMMAND],
  ]);
  expect(getEventTimes(match)).toEqual([
    ['playerArrival', 2, 0],
    ['playerDeparture', 2, 0],
  ]);
});

test('deleting a late arrival removes the player, who can arrive again', () => {
  const match = createStartedMatch([
    [100, createArrivalCommand(11)],
    [110, { type: 'deleteEvent', eventId: 'e1' }],
  ]);
  expect(replayMatch(match, toEpochMs(200)).players).toHaveLength(10);
  const laterMatch = applyCommands(match, [[200, createArrivalCommand(11)]]);
  expect(laterMatch.roster).toHaveLength(11);
  expect(getPlayerTimes(laterMatch, ['p11'], 230)).toEqual([[0, 30]]);
});

test('setShirtNumber keeps the slot and time of the player', () => {
  const match = createStartedMatch([
    [100, { type: 'setShirtNumber', playerId: 'p2', shirtNumber: 33 }],
  ]);
  expect(getPlayerState(match, 'p2', 150)).toMatchObject({
    shirtNumber: 33,
    slotId: 'field1',
    courtSec: 150,
  });
});

test.each<[Command, string, string]>([
  [createArrivalCommand(7), 'playerAlreadyPresent', 'p7'],
  [DEPARTURE_COMMAND, 'playerAbsent', 'p2'],
  [{ type: 'setShirtNumber', playerId: 'p3', shirtNumber: 7 }, 'shirtNumberTaken', 'p7'],
  [
    { type: 'logArrival', player: { playerId: 'p11', shirtNumber: 2, name: 'Kim' } },
    'shirtNumberTaken',
    'p2',
  ],
])('%j is refused with %s', (command, reason, playerId) => {
  const match = createStartedMatch([[100, DEPARTURE_COMMAND]]);
  expect(applyCommand(match, command, toEpochMs(200))).toEqual({ ok: false, reason, playerId });
});

test('an arrival added after full-time starts the bench time of a selected or unselected player', () => {
  const time = { half: 1, clockSec: 400 };
  const match = createStartedMatch([
    [600, { type: 'endMatch' }],
    [700, { type: 'addEvent', draft: { type: 'playerArrival', playerId: 'p8', ...time } }],
    [700, { ...createArrivalCommand(11), time } as Command],
  ]);
  expect(getPlayerTimes(match, ['p8', 'p11', 'p9'], 700)).toEqual([
    [0, 200],
    [0, 200],
    [0, 600],
  ]);
});

describe('a player who is not here yet', () => {
  const ABSENT_COMMAND: Command = { type: 'markAbsent', playerId: 'p9' };
  const findPlayer = (match: Match, playerId = 'p9') =>
    findPlayerState(replayMatch(match, toEpochMs(900)), playerId);

  it.each(MATCH_STATES)('is no player of the match in state %s', (state) => {
    expect(
      findPlayer(applyCommands(createMatchInState(state), [[310, ABSENT_COMMAND]])),
    ).toBeUndefined();
  });

  it('has bench time from the arrival', () => {
    const match = createStartedMatch([
      [100, ABSENT_COMMAND],
      [400, createArrivalCommand(9)],
    ]);
    expect(getPlayerTimes(match, ['p9'], 500)).toEqual([[0, 100]]);
  });

  it('cannot have an event of their own', () => {
    const match = createStartedMatch([[50, createLogCommand('goal', 'p9')]]);
    expect(getRefusalReason(match, [100, ABSENT_COMMAND])).toBe('playerHasEvents');
  });

  it.each([
    ['p8', [500, 0, 0, 500]],
    ['p9', [440, 60, 60, 440]],
    [undefined, [440, 60, 0, 500]],
  ])('was replaced at the start by %s, and p8 came on at 1:00', (replacementId, expectedTimes) => {
    const match = createStartedMatch([
      [60, createMoveCommand('p8', 'field1')],
      [100, { type: 'markAbsent', playerId: 'p2', replacementId }],
    ]);
    expect(findPlayer(match, 'p2')).toBeUndefined();
    expect(getPlayerTimes(match, ['p8', 'p9'], 500).flat()).toEqual(expectedTimes);
    expect(replayMatch(match, toEpochMs(500)).entries.filter((entry) => entry.conflict)).toEqual(
      [],
    );
  });

  it('never came if the match ends in the break of the arrival, until it is reopened', () => {
    const match = applyCommands(createMatchInState('halftime'), [
      [310, ABSENT_COMMAND],
      [320, createArrivalCommand(9)],
      [330, { type: 'endMatch' }],
    ]);
    expect(findPlayer(match)).toBeUndefined();
    expect(findPlayer(applyCommands(match, [[340, { type: 'reopen' }]]))?.isAvailable).toBe(true);
  });

  it("never came once the arrival is another player's, which flags the substitution", () => {
    const match = createStartedMatch([
      [10, ABSENT_COMMAND],
      [100, createArrivalCommand(9)],
      [200, createMoveCommand('p9', 'field1')],
    ]);
    const editedMatch = applyCommands(match, [
      [300, createEditCommand(match, 'e1', { playerId: 'p10' })],
    ]);
    expect(findPlayer(editedMatch)).toBeUndefined();
    expect(replayMatch(editedMatch, toEpochMs(300)).entries[1]?.conflict).toBe('playerAbsent');
  });
});
