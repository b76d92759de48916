import {
  createMatchInState,
  createStartedMatch,
  OPP_GOAL_COMMAND,
  type TimedCommand,
  toEpochMs,
} from '@test/matchFixtures';

import { createRange } from '../math';
import {
  getClockPhase,
  getElapsedSec,
  getHalfStartSec,
  getTickDelayMs,
  getTimeoutRemainingSec,
  isOvertimeExcessive,
  limitOvertime,
  shouldOfferTrim,
} from './clock';
import type { Match } from './match';

describe('getElapsedSec', () => {
  it('counts a forward jump of device time, which a locked phone also causes', () => {
    expect(getElapsedSec(createStartedMatch(), toEpochMs(7200.999))).toBe(7200);
  });

  it('never falls below clockSec', () => {
    const match = createStartedMatch([
      [100, { type: 'stop' }],
      [200, { type: 'resume' }],
    ]);
    expect(getElapsedSec(match, toEpochMs(150))).toBe(100);
  });

  it('never falls below the latest event of the current half', () => {
    const match = createStartedMatch([
      [900, OPP_GOAL_COMMAND],
      [1200, { type: 'endHalf' }],
      [1500, { type: 'start' }],
      [1540, OPP_GOAL_COMMAND],
    ]);
    expect(getElapsedSec(match, toEpochMs(0))).toBe(40);
  });
});

test('getHalfStartSec sums the earlier halves', () => {
  const match = createMatchInState('halftime');
  expect([1, 2].map((half) => getHalfStartSec(match, half))).toEqual([0, 300]);
});

describe('overtime in a 20:00 half', () => {
  it.each([
    [1199, 'running', false, false],
    [1200, 'overtime', false, false],
    [1260, 'overtime', false, false],
    [1261, 'overtime', true, false],
    [1421, 'overtime', true, false],
    [1800, 'overtime', true, false],
    [1801, 'overtime', true, true],
  ])('at %i s: phase %s, trim offered %s, forgotten %s', (offsetSec, ...expected) => {
    const match = createStartedMatch();
    const nowMs = toEpochMs(offsetSec);
    expect([
      getClockPhase(match, nowMs),
      shouldOfferTrim(match, nowMs),
      isOvertimeExcessive(match, nowMs),
    ]).toEqual(expected);
  });

  it.each([
    ['stop', true],
    ['callTimeout', true],
    ['endHalf', false],
    ['endMatch', false],
  ] as const)('after %s at 40:00 both offers are %s', (type, expected) => {
    const match = createStartedMatch([[2400, { type }]]);
    expect(shouldOfferTrim(match, toEpochMs(2500))).toBe(expected);
    expect(isOvertimeExcessive(match, toEpochMs(2500))).toBe(expected);
  });
});

test.each([
  [-10, 60, 'timeout'],
  [0.999, 60, 'timeout'],
  [59.999, 1, 'timeout'],
  [60, 0, 'timeoutExpired'],
  [900, 0, 'timeoutExpired'],
])(
  '%d s into a timeout %i s remain and the clock stays stopped',
  (delaySec, remainingSec, phase) => {
    const match = createMatchInState('timeout');
    const nowMs = toEpochMs(300 + delaySec);
    expect(getTimeoutRemainingSec(match, nowMs)).toBe(remainingSec);
    expect(getClockPhase(match, nowMs)).toBe(phase);
    expect(getElapsedSec(match, nowMs)).toBe(300);
  },
);

describe('getTickDelayMs', () => {
  /** Returns nowMs at each of 60 chained timers that fire latencyMs late. */
  function getTickTimes(match: Match, startSec: number, latencyMs: number): number[] {
    let nowMs = toEpochMs(startSec);
    return createRange(60).map(() => (nowMs += getTickDelayMs(match, nowMs) + latencyMs));
  }

  describe.each([0, 17, 999])('with timers %i ms late', (latencyMs) => {
    it('shows each second of the clock once', () => {
      const match = createStartedMatch([
        [0.437, { type: 'stop' }],
        [5.123, { type: 'resume' }],
      ]);
      const readings = getTickTimes(match, 5.2, latencyMs).map((nowMs) =>
        getElapsedSec(match, nowMs),
      );
      expect(readings).toEqual(createRange(60));
    });

    it('shows each second of a timeout once', () => {
      const match = createStartedMatch([[10.437, { type: 'callTimeout' }]]);
      const readings = getTickTimes(match, 10.5, latencyMs).map((nowMs) =>
        getTimeoutRemainingSec(match, nowMs),
      );
      expect(readings).toEqual(createRange(60).map((tickCount) => 60 - tickCount));
    });
  });

  it.each(['setup', 'paused', 'timeout', 'halftime', 'finished'] as const)(
    'is Infinity after a minute in state %s',
    (state) => {
      expect(getTickDelayMs(createMatchInState(state), toEpochMs(360))).toBe(Infinity);
    },
  );
});

test.each<[string, number, TimedCommand[]]>([
  ['its length', 1200, []],
  ['its last event', 1300, [[1300, OPP_GOAL_COMMAND]]],
  ['the time that the coach kept', 2000, [[2000, { type: 'confirmOvertime' }]]],
])('a half left running overnight counts up to %s, %i s', (_, expectedSec, commands) => {
  const nowMs = toEpochMs(99_600);
  expect(getElapsedSec(limitOvertime(createStartedMatch(commands), nowMs), nowMs)).toBe(
    expectedSec,
  );
});
