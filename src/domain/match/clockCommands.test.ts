import {
  applyCommands,
  createLogCommand,
  createMatchFixture,
  createMatchInState,
  createMoveCommand,
  createStartedMatch,
  getEventTimes,
  getPlayerTimes,
  OPP_GOAL_COMMAND,
  type TimedCommand,
  toEpochMs,
} from '@test/matchFixtures';

import { createRange } from '../math';
import { getElapsedMs, getElapsedSec, getTimeoutRemainingSec } from './clock';
import { type ClockCommand, resyncClock } from './clockCommands';
import { applyCommand } from './commands';
import { type Match, MATCH_STATES, type MatchState } from './match';
import { replayMatch } from './replay';

describe('clock transitions', () => {
  const COMMANDS: ClockCommand[] = [
    { type: 'start' },
    { type: 'stop' },
    { type: 'callTimeout' },
    { type: 'resume' },
    { type: 'endHalf' },
    { type: 'endMatch' },
    { type: 'returnToPreviousHalf' },
    { type: 'reopen' },
    { type: 'adjustClock', deltaSec: 60 },
    { type: 'setHalfDuration', half: 1, durationSec: 400 },
  ];

  /** Earlier halves last 600 s. A half that has started reads 300 s at offsetSec 5300. */
  function createSourceMatch(state: MatchState, half: number, halves: number): Match {
    const commands = createRange(half - 1).flatMap((earlierHalf): TimedCommand[] => [
      [earlierHalf * 1000, { type: 'start' }],
      [earlierHalf * 1000 + 600, { type: 'endHalf' }],
    ]);
    if (state !== 'setup' && state !== 'halftime') commands.push([5000, { type: 'start' }]);
    if (state === 'paused') commands.push([5300, { type: 'stop' }]);
    if (state === 'timeout') commands.push([5300, { type: 'callTimeout' }]);
    if (state === 'finished') commands.push([5300, { type: 'endMatch' }]);
    return applyCommands(createMatchFixture({ halves }), commands);
  }

  /** Maps each accepted command to [state, currentHalf, elapsedSec]. */
  function getExpectedTransitions(state: MatchState, half: number, halves: number) {
    const inHalfTransitions = {
      endHalf: half === halves ? ['finished', half, 300] : ['halftime', half + 1, 0],
      endMatch: ['finished', half, 300],
      adjustClock: [state, half, 360],
      ...(half > 1 && {
        setHalfDuration: [state, half, 300],
        returnToPreviousHalf: [state, half - 1, 900],
      }),
    };
    const callTimeout = ['timeout', half, 300];
    const resume = ['running', half, 300];
    return {
      setup: { start: ['running', 1, 0] },
      running: { ...inHalfTransitions, callTimeout, stop: ['paused', half, 300] },
      paused: { ...inHalfTransitions, callTimeout, resume },
      timeout: { ...inHalfTransitions, resume },
      halftime: {
        start: ['running', half, 0],
        endMatch: ['finished', half - 1, 600],
        returnToPreviousHalf: ['paused', half - 1, 600],
        setHalfDuration: ['halftime', half, 0],
      },
      finished: {
        reopen: ['paused', half, 300],
        setHalfDuration: ['finished', half, half === 1 ? 400 : 300],
      },
    }[state];
  }

  const sources = createRange(4)
    .flatMap((halves) => createRange(halves).map((half) => ({ half, halves })))
    .flatMap((source) => MATCH_STATES.map((state) => ({ ...source, state })))
    .filter(({ state, half }) => state !== (half === 1 ? 'halftime' : 'setup'));

  it.each(sources)('from $state in half $half of $halves', ({ state, half, halves }) => {
    const match = createSourceMatch(state, half, halves);
    const nowMs = toEpochMs(5300);
    const transitions = COMMANDS.map((command) => {
      const result = applyCommand(match, command, nowMs);
      if (!result.ok) return [command.type, result.reason];
      const { state: nextState, currentHalf } = result.match;
      return [command.type, [nextState, currentHalf, getElapsedSec(result.match, nowMs)]];
    });
    expect(Object.fromEntries(transitions)).toEqual({
      ...Object.fromEntries(COMMANDS.map(({ type }) => [type, 'notApplicable'])),
      ...getExpectedTransitions(state, half, halves),
    });
    expect(match).toEqual(createSourceMatch(state, half, halves));
  });
});

describe('stop, timeout and resume', () => {
  it('loses no time in 100 stop and resume cycles', () => {
    const match = createStartedMatch(
      createRange(100).flatMap((cycle): TimedCommand[] => [
        [(cycle - 1) * 10 + 1.337, { type: 'stop' }],
        [cycle * 10, { type: 'resume' }],
      ]),
    );
    expect(getElapsedMs(match, toEpochMs(1000))).toBe(133_700);
    expect(match.startedAt).toBe(toEpochMs(0));
  });

  it('logs a timeout at a whole second and resumes from the same millisecond', () => {
    const match = createStartedMatch([[90.75, { type: 'callTimeout' }]]);
    expect(getEventTimes(match)).toEqual([['timeout', 1, 90]]);
    expect(getElapsedMs(match, toEpochMs(500))).toBe(90_750);
    const resumedMatch = applyCommands(match, [[500, { type: 'resume' }]]);
    expect(getElapsedMs(resumedMatch, toEpochMs(501))).toBe(91_750);
    expect(resumedMatch.timeoutStartedAt).toBeNull();
  });
});

describe('adjustClock', () => {
  // p2 is on court throughout; p8 replaced p3 at 2:40.
  // prettier-ignore
  it.each([
    [[], 180, [[180, 0], [160, 20], [20, 160]]],
    [[60], 240, [[240, 0], [160, 80], [80, 160]]],
    [[-60], 120, [[120, 0], [120, 0], [0, 120]]],
    [[-60, 60], 180, [[180, 0], [160, 20], [20, 160]]],
  ])('by %j s at 3:00 gives %i s and shifts playing time', (deltasSec, expectedSec, expectedTimes) => {
    const match = createStartedMatch([
      [160, createMoveCommand('p8', 'field2')],
      ...deltasSec.map((deltaSec): TimedCommand => [180, { type: 'adjustClock', deltaSec }]),
    ]);
    expect(getElapsedSec(match, toEpochMs(180))).toBe(expectedSec);
    expect(getPlayerTimes(match, ['p2', 'p3', 'p8'], 180)).toEqual(expectedTimes);
  });

  it('takes off 25 s at 0:25 and leaves the earlier half unchanged', () => {
    const match = createStartedMatch([
      [1190, OPP_GOAL_COMMAND],
      [1200, { type: 'endHalf' }],
      [1500, { type: 'start' }],
      [1510, createLogCommand('goal', 'p7')],
      [1525, { type: 'adjustClock', deltaSec: -60 }],
    ]);
    expect(getElapsedMs(match, toEpochMs(1525))).toBe(0);
    expect(getPlayerTimes(match, ['p2', 'p8'], 1525)).toEqual([
      [1200, 0],
      [0, 1200],
    ]);
    expect(getEventTimes(match)).toEqual([
      ['oppGoal', 1, 1190],
      ['goal', 2, 0],
    ]);
  });

  it('moves later events back in clock order, whatever their order of logging', () => {
    const match = createStartedMatch([
      [100, createLogCommand('miss', 'p7')],
      [170, createLogCommand('goal', 'p7')],
      [175, { type: 'addEvent', draft: { type: 'oppGoal', half: 1, clockSec: 150 } }],
      [176, { type: 'addEvent', draft: { type: 'timeout', half: 1, clockSec: 120 } }],
      [180, { type: 'adjustClock', deltaSec: -60 }],
    ]);
    expect(getEventTimes(match)).toEqual([
      ['miss', 1, 100],
      ['timeout', 1, 120],
      ['oppGoal', 1, 120],
      ['goal', 1, 120],
    ]);
    expect(match.events.map((event) => event.sequence)).toEqual([1, 2, 3, 4]);
  });

  it('does not restart the countdown of a timeout', () => {
    const match = applyCommands(createMatchInState('timeout'), [
      [320, { type: 'adjustClock', deltaSec: 60 }],
    ]);
    expect(getTimeoutRemainingSec(match, toEpochMs(320))).toBe(40);
  });
});

describe('ending and reopening', () => {
  it.each([
    ['endHalf', 1421, true, 1200],
    ['endHalf', 1421, false, 1421],
    ['endMatch', 1421, true, 1200],
    ['endHalf', 900, true, 900],
  ] as const)('%s at %i s with isTrimmed %s lasts %i s', (type, endSec, isTrimmed, expectedSec) => {
    const match = createStartedMatch([
      [endSec, OPP_GOAL_COMMAND],
      [endSec, { type, isTrimmed }],
    ]);
    expect(match.halfDurationsSec).toEqual([expectedSec]);
    expect(getEventTimes(match)).toEqual([['oppGoal', 1, expectedSec]]);
    expect(getPlayerTimes(match, ['p2'], 9000)).toEqual([[expectedSec, 0]]);
  });

  const halftimeMatch = createStartedMatch([
    [1210, { type: 'endHalf' }],
    [1220, createMoveCommand('p8', 'field1')],
    [1230, createLogCommand('goal', 'p2')],
  ]);

  it('counts no unplayed half when the match ends at half-time', () => {
    const match = applyCommands(halftimeMatch, [[1300, { type: 'endMatch' }]]);
    expect(getEventTimes(match)).toEqual([['goal', 1, 1210]]);
    expect(replayMatch(match, toEpochMs(9000))).toMatchObject({
      matchSec: 1210,
      halfScores: [{ ownScore: 1, oppScore: 0 }],
    });
  });

  it('reopens at half-time, with the lineup changes of the break', () => {
    const match = applyCommands(halftimeMatch, [
      [1300, { type: 'endMatch' }],
      [1400, { type: 'reopen' }],
    ]);
    expect(match).toMatchObject({ state: 'halftime', currentHalf: 2 });
    expect(getEventTimes(match)).toEqual(getEventTimes(halftimeMatch));
  });

  it('adds a half that was started by mistake to the end of the one before', () => {
    const match = createStartedMatch([
      [480, { type: 'endHalf' }],
      [500, { type: 'start' }],
      [530, createLogCommand('goal', 'p7')],
      [560, { type: 'returnToPreviousHalf' }],
    ]);
    expect(match).toMatchObject({ state: 'running', currentHalf: 1, clockSec: 540 });
    expect(getEventTimes(match)).toEqual([['goal', 1, 510]]);
  });

  it('keeps half-time lineup changes, at the end of the reopened half', () => {
    const match = applyCommands(halftimeMatch, [
      [1300, { type: 'returnToPreviousHalf' }],
      [1400, { type: 'resume' }],
    ]);
    expect(getEventTimes(match)).toEqual([
      ['goal', 1, 1210],
      ['sub', 1, 1210],
    ]);
    expect(getPlayerTimes(match, ['p8'], 1430)).toEqual([[30, 1210]]);
  });

  it('continues a reopened match from where it ended', () => {
    const match = applyCommands(halftimeMatch, [
      [2000, { type: 'start' }],
      [3000, { type: 'endHalf' }],
      [5000, { type: 'reopen' }],
      [6000, { type: 'resume' }],
      [6200, { type: 'endHalf' }],
    ]);
    expect(match).toMatchObject({ state: 'finished', halfDurationsSec: [1210, 1200] });
  });
});

describe('setHalfDuration', () => {
  const finishedMatch = createStartedMatch([
    [1400, OPP_GOAL_COMMAND],
    [1500, { type: 'endHalf' }],
    [2000, { type: 'start' }],
    [3300, createLogCommand('goal', 'p7')],
    [3400, { type: 'endHalf' }],
  ]);

  it.each([
    [1, 1200, [1200, 1300], 2600, 1400],
    [1, 1600, [1400, 1300], 3000, 1400],
    [2, 1200, [1400, 1200], 2700, 1200],
    [2, 1450, [1400, 1300], 2950, 1450],
  ])('sets half %i to %i s', (half, durationSec, eventTimesSec, courtSec, elapsedSec) => {
    const match = applyCommands(finishedMatch, [
      [4000, { type: 'setHalfDuration', half, durationSec }],
    ]);
    expect(match.events.map((event) => event.clockSec)).toEqual(eventTimesSec);
    expect(getPlayerTimes(match, ['p2'], 4000)).toEqual([[courtSec, 0]]);
    expect(getElapsedSec(match, toEpochMs(4000))).toBe(elapsedSec);
  });

  it.each([
    [0, 600, 'notApplicable'],
    [3, 600, 'notApplicable'],
    [1, -1, 'timeOutsideHalf'],
    [1, 0.5, 'timeOutsideHalf'],
    [1, 1e20, 'timeOutsideHalf'],
  ])('refuses half %d with durationSec %d', (half, durationSec, reason) => {
    const command = { type: 'setHalfDuration', half, durationSec } as const;
    expect(applyCommand(finishedMatch, command, toEpochMs(4000))).toMatchObject({ reason });
  });
});

describe('resyncClock', () => {
  const runningMatch = createStartedMatch([[100, OPP_GOAL_COMMAND]]);

  it.each([
    ['by 1 s', 200.4, 199.4, 200_400],
    ['by an hour', 200.4, -3400, 200_400],
    ['while the app was closed', -3400, -3400, 100_000],
  ])('keeps counting after device time moved back %s', (_, previousSec, nowSec, expectedMs) => {
    const match = resyncClock(runningMatch, toEpochMs(previousSec), toEpochMs(nowSec));
    expect(getElapsedMs(match, toEpochMs(nowSec + 5))).toBe(expectedMs + 5000);
  });

  it('keeps the countdown of a timeout after device time moved back', () => {
    const match = resyncClock(createMatchInState('timeout'), toEpochMs(320), toEpochMs(-3000));
    expect(getTimeoutRemainingSec(match, toEpochMs(-2995))).toBe(35);
    expect(getElapsedSec(match, toEpochMs(-2995))).toBe(300);
  });

  it.each(MATCH_STATES)('returns the same %s match when device time moves forwards', (state) => {
    const match = createMatchInState(state);
    expect(resyncClock(match, toEpochMs(310), toEpochMs(3910))).toBe(match);
  });

  it.each(['setup', 'paused', 'halftime', 'finished'] as const)(
    'returns the same %s match when device time moves back',
    (state) => {
      const match = createMatchInState(state);
      expect(resyncClock(match, toEpochMs(310), toEpochMs(-3000))).toBe(match);
    },
  );
});
