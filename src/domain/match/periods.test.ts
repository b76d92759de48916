import {
  applyCommands,
  createLogCommand,
  createSetupCommand,
  createStartedMatch,
  getPlayerTimes,
  getRefusalReason,
  type TimedCommand,
  toEpochMs,
} from '@test/matchFixtures';

import type { Command } from './commands';
import { getPeriod, hasExtraTime } from './periods';
import { formatScore, replayMatch } from './replay';
import { getShootoutScore } from './shootout';

const EXTRA_TIME: Command = { type: 'addExtraTime', periodCount: 2, lengthSec: 180 };
// 2 x 20 and 2 x 3 without breaks, with a suspension from 39:30.
const COMMANDS: TimedCommand[] = [
  [1200, { type: 'endHalf' }],
  [1200, { type: 'start' }],
  [2370, createLogCommand('twoMin', 'p2')],
  [2400, EXTRA_TIME],
  [2400, { type: 'start' }],
  [2580, { type: 'endHalf' }],
  [2580, { type: 'start' }],
];

describe('extra time', () => {
  it('counts like any other time, and suspensions carry into it', () => {
    const match = createStartedMatch([...COMMANDS, [2760, { type: 'endHalf' }]]);
    expect(match).toMatchObject({ state: 'finished', halves: 2, halfLengthSec: 1200 });
    expect(getPlayerTimes(match, ['p1', 'p2'], 9000).flat()).toEqual([2760, 0, 2640, 120]);
    expect(getPeriod(match, 4)).toEqual({ kind: 'extraTime', number: 2 });
  });

  it.each<[string, TimedCommand[], number]>([
    ['its first period cancels it', COMMANDS.slice(0, 4), 2],
    ['its second period keeps it', COMMANDS, 4],
    ['a second extra time cancels only that', [...COMMANDS, [2760, EXTRA_TIME]], 4],
  ])('going back from %s', (_, commands, expectedCount) => {
    const match = createStartedMatch([...commands, [2770, { type: 'returnToPreviousHalf' }]]);
    expect(match.halfLengthsSec).toHaveLength(expectedCount);
  });

  it('was not played if the match ends in the break before it', () => {
    const match = createStartedMatch([...COMMANDS.slice(0, 4), [2410, { type: 'endMatch' }]]);
    expect(hasExtraTime(match)).toBe(false);
    expect(hasExtraTime(applyCommands(match, [[2420, { type: 'reopen' }]]))).toBe(true);
  });

  it('follows only the last half, and fixes the number of halves', () => {
    expect(getRefusalReason(createStartedMatch(), [60, EXTRA_TIME])).toBe('notApplicable');
    expect(
      getRefusalReason(createStartedMatch(COMMANDS), [2600, createSetupCommand({ halves: 4 })]),
    ).toBe('halvesFixedByExtraTime');
  });
});

describe('a shoot-out', () => {
  const levelMatch = createStartedMatch([[1200, { type: 'startShootout' }]], { halves: 1 });
  const match = applyCommands(levelMatch, [
    ...[true, true, true, true, true, false].map((isGoal): TimedCommand => [
      1300,
      { type: 'logThrow', isGoal, playerId: 'p7' },
    ]),
    [1400, { type: 'endMatch' }],
  ]);

  it('has its own tally, and changes no score, total or time', () => {
    expect(formatScore(getShootoutScore(match.shootout!))).toBe('3–2');
    expect(replayMatch(match, toEpochMs(1500))).toEqual(replayMatch(levelMatch, toEpochMs(1200)));
  });

  it.each<[Command, string]>([
    [{ type: 'editThrow', throwIndex: 5, isGoal: true, playerId: null }, '3–3'],
    [{ type: 'deleteThrow', throwIndex: 0 }, '2–2'],
  ])('is corrected after the match by %j', (command, expectedScore) => {
    const { shootout } = applyCommands(match, [[1500, command]]);
    expect(formatScore(getShootoutScore(shootout!))).toBe(expectedScore);
  });

  it('is dropped if the match ends before a throw', () => {
    expect(applyCommands(levelMatch, [[1300, { type: 'endMatch' }]]).shootout).toBeNull();
  });
});
