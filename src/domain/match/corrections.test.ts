import {
  applyCommands,
  createLogCommand,
  createMoveCommand,
  createStartedMatch,
  getPlayerState,
  OPP_GOAL_COMMAND,
  type TimedCommand,
} from '@test/matchFixtures';

import { createRange } from '../math';
import type { Command } from './commands';
import { type Match, matchSchema } from './match';

const createCorrection = (deltaSec: number): Command => ({ type: 'adjustClock', deltaSec });
const getTimesSec = (match: Match) => match.events.map((event) => event.clockSec);
const reloadMatch = (match: Match) => matchSchema.parse(JSON.parse(JSON.stringify(match)));

const MATCH = createStartedMatch([
  [300, createMoveCommand('p8', 'field1')],
  [600, createMoveCommand('p9', 'field1')],
  [840, createMoveCommand('p10', 'field1')],
]);

test('−1 min and +1 min restore a substitution and a suspension', () => {
  const match = createStartedMatch([
    [600, createMoveCommand('p8', 'field1')],
    [600, createLogCommand('twoMin', 'p3')],
    [610, createCorrection(-60)],
    [610, createCorrection(60)],
  ]);
  expect(getPlayerState(match, 'p2', 610).courtSec).toBe(600);
  expect(getPlayerState(match, 'p3', 610).suspensionRemainingSec).toBe(110);
});

describe('with the clock set from 15:00 to 1:30', () => {
  const match = reloadMatch(applyCommands(MATCH, [[900, createCorrection(-810)]]));

  it.each<[string, TimedCommand[], number[]]>([
    ['the events are at 1:30', [], [90, 90, 90]],
    ['15:30 restores their times', [[920, createCorrection(820)]], [300, 600, 840]],
    ['+10 min acts as the sum, −3:30', [[920, createCorrection(600)]], [300, 600, 690]],
    [
      'a logged event makes the times final',
      [
        [910, OPP_GOAL_COMMAND],
        [920, createCorrection(820)],
      ],
      [90, 90, 90, 100],
    ],
  ])('%s', (_, commands, expectedTimesSec) => {
    expect(getTimesSec(applyCommands(match, commands))).toEqual(expectedTimesSec);
  });
});

test('a finished half saved as 2:00 and a day later as 20:00 keeps every time', () => {
  const command = { type: 'setHalfDuration', half: 1, durationSec: 120 } as const;
  const match = reloadMatch(
    applyCommands(MATCH, [
      [1200, { type: 'endMatch' }],
      [1300, command],
    ]),
  );
  expect(getTimesSec(match)).toEqual([120, 120, 120]);
  expect(applyCommands(match, [[90_000, { ...command, durationSec: 1200 }]]).events).toEqual(
    MATCH.events,
  );
});

test('repeated corrections do not accumulate in the record', () => {
  const match = applyCommands(
    MATCH,
    createRange(200).map((count) => [900, createCorrection((count - 1) % 20 < 10 ? -60 : 60)]),
  );
  expect(match.clockCuts).toHaveLength(1);
  expect(match.events).toEqual(MATCH.events);
});
