import { createMatchFixture } from '@test/matchFixtures';
import {
  createDelayGenerator,
  getChangeTimes,
  getSpreadSec,
  playCupDay,
  RotationSimulation,
  SQUAD_CASES,
} from '@test/rotationSimulation';

import { createRange } from '../math';
import { planRotation } from './planRotation';

const LATE_RUN_COUNT = process.env.FULL_TESTS ? 10 : 2;

describe.each([
  [2, 20, 60],
  [2, 10, 90],
  [2, 15, 90],
  [2, 25, 90],
  [3, 15, 90],
  [4, 10, 90],
])('%i x %i minutes in every format', (halves, minutes, maxSpreadSec) => {
  const halfLengthSec = minutes * 60;
  const simulateAllCases = (getDelaySec?: () => number) =>
    SQUAD_CASES.map((options) =>
      new RotationSimulation(createMatchFixture({ ...options, halves, halfLengthSec })).playMatch(
        getDelaySec,
      ),
    );

  it(`ends within ${maxSpreadSec} s, with changes 2:00 apart and from a break`, () => {
    for (const { match, replay } of simulateAllCases()) {
      expect(getSpreadSec(replay.players)).toBeLessThanOrEqual(maxSpreadSec);
      const times = getChangeTimes(match);
      if (minutes === 20) expect(times.length).toBeLessThanOrEqual(10);
      times.forEach(([half, clockSec], index) => {
        const previousSec = times[index - 1]?.[0] === half ? times[index - 1]![1] : 0;
        expect(Math.min(clockSec - previousSec, halfLengthSec - clockSec)).toBeGreaterThanOrEqual(
          120,
        );
      });
    }
  });

  it('ends within 2:00 in 95% of the runs whose changes are up to 30 s late', () => {
    const getDelaySec = createDelayGenerator(30);
    const runs = createRange(LATE_RUN_COUNT).flatMap(() => simulateAllCases(getDelaySec));
    const evenRuns = runs.filter(({ replay }) => getSpreadSec(replay.players) <= 120);
    expect(evenRuns.length / runs.length).toBeGreaterThanOrEqual(0.95);
  });
});

it('ends four matches of 1 x 15 within 2:30 over the day', () => {
  for (const options of SQUAD_CASES.filter(
    ({ format, playerCount }) => playerCount <= 2 * format + 1,
  )) {
    expect(getSpreadSec(playCupDay(options))).toBeLessThanOrEqual(150);
  }
});

it.each(['starter', 'substitute'])(
  'gives each keeper a field turn when a %s keeps half 2',
  (role) => {
    for (const options of SQUAD_CASES) {
      const goalkeeperIds = ['p1', `p${role === 'starter' ? 2 : options.playerCount}`];
      const { players } = new RotationSimulation(createMatchFixture(options))
        .runCommand({ type: 'setRotation', changes: { goalkeeperIds } })
        .playMatch().replay;
      expect(getSpreadSec(players)).toBeLessThanOrEqual(90);
      for (const keeper of players.filter(({ playerId }) => goalkeeperIds.includes(playerId))) {
        expect(keeper.goalkeeperSec).toBe(1200);
        expect(keeper.courtSec).toBeGreaterThanOrEqual(1320);
        expect(Math.abs(keeper.courtSec - keeper.fairShareSec)).toBeLessThanOrEqual(300);
      }
    }
  },
);

it("never cuts a player below half of the match's share for time owed to others", () => {
  for (const options of SQUAD_CASES) {
    const earlier = new RotationSimulation(
      createMatchFixture({ ...options, id: 'm0', halfLengthSec: 2400 }),
    )
      .runCommand({ type: 'setRotation', changes: { interval: 'off' } })
      .playMatch().match;
    for (const [halves, halfLengthSec] of [
      [2, 1200],
      [1, 900],
    ]) {
      const simulation = new RotationSimulation(
        createMatchFixture({ ...options, halves, halfLengthSec }),
        [earlier],
      );
      expect(simulation.pairs.map((pair) => pair.inId)).toContain(`p${options.format + 2}`);
      for (const { courtSec, fairShareSec } of simulation.playMatch().replay.players) {
        expect(courtSec).toBeGreaterThanOrEqual(fairShareSec / 2);
      }
    }
  }
});

it.each([
  [180, 12, 14],
  [240, 8, 10],
  [300, 6, 6],
  [420, 4, 4],
  [600, 2, 2],
  ['breaks', 0, 0],
] as const)('makes about one change per interval %s', (interval, minCount, maxCount) => {
  const { match, replay } = new RotationSimulation(createMatchFixture({ playerCount: 13 }))
    .runCommand({ type: 'setRotation', changes: { interval } })
    .playMatch();
  expect(getChangeTimes(match).length).toBeGreaterThanOrEqual(minCount);
  expect(getChangeTimes(match).length).toBeLessThanOrEqual(maxCount);
  expect(getSpreadSec(replay.players)).toBeLessThanOrEqual(30);
});

it('gives the same plan for the same input, and leaves that input unchanged', () => {
  const { match, replay, context } = new RotationSimulation(
    createMatchFixture({ playerCount: 14 }),
  );
  const inputJson = JSON.stringify([match, replay]);
  expect(planRotation(match, replay, context)).toEqual(planRotation(match, replay, context));
  expect(JSON.stringify([match, replay])).toBe(inputJson);
});
