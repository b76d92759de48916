import {
  BASE_MS,
  createArrivalCommand,
  createMatchFixture,
  createMoveCommand,
  createPlayerFixtures,
  createStartedMatch,
} from '@test/matchFixtures';

import { formatPlayer } from '../squad/player';
import {
  getMainGoalkeeperId,
  getReusablePlayers,
  proposeLineup,
  proposeNextTeam,
} from './proposals';
import { toMatchPlayer } from './setup';

// courtSec: p1 600 (in goal), p2 100, p3 50 (departed), p4 600, p5 500, p6 550, p7 0 (arrived).
const MATCH = createStartedMatch(
  [
    [50, { type: 'logDeparture', playerId: 'p3' }],
    [50, createMoveCommand('p6', 'field2')],
    [100, createMoveCommand('p5', 'field1')],
    [200, createArrivalCommand(7)],
    [600, { type: 'endMatch' }],
  ],
  { format: 3, playerCount: 6 },
);

test('getReusablePlayers omits deleted players and takes the current numbers', () => {
  const squad = createPlayerFixtures().map((player) => ({
    ...player,
    deleted: player.id === 'p4',
    shirtNumber: player.id === 'p2' ? 22 : player.shirtNumber,
  }));
  expect(getReusablePlayers(MATCH, squad, BASE_MS).map(formatPlayer).join(', ')).toBe(
    '1 Ada, 3 Cleo, 5 Emil, 6 Finn, 7 Sam, 22 Ben',
  );
});

describe('getMainGoalkeeperId with p5 starting in goal', () => {
  const options = { startingLineup: { goalkeeper: 'p5' } };

  it.each([
    [299, 'p1'],
    [300, 'p5'],
  ])('after a change to p1 at %i s of 600 is %s', (offsetSec, expectedId) => {
    const match = createStartedMatch(
      [
        [offsetSec, createMoveCommand('p1', 'goalkeeper')],
        [600, { type: 'endMatch' }],
      ],
      options,
    );
    expect(getMainGoalkeeperId(match, BASE_MS)).toBe(expectedId);
  });

  it('is p5 before Start', () => {
    expect(getMainGoalkeeperId(createMatchFixture(options), BASE_MS)).toBe('p5');
  });
});

test.each([
  [{}, 'p3', ['p3', 'p1', 'p2', 'p4']],
  [{}, 'p9', ['p1', 'p2', 'p3', 'p4']],
  [{ goalkeeper: 'p2' }, 'p3', ['p2', 'p1', 'p3', 'p4']],
  [{ field3: 'p3' }, 'p3', ['p1', 'p2', 'p4', 'p3']],
])('proposeLineup fills %j, with goalkeeperId %s, to %j', (lineup, goalkeeperId, expectedIds) => {
  const players = createPlayerFixtures(5).map(toMatchPlayer);
  const [goalkeeper, field1, field2, field3] = expectedIds;
  expect(proposeLineup(lineup, 3, players, goalkeeperId)).toEqual({
    goalkeeper,
    field1,
    field2,
    field3,
  });
});

test.each([
  ['p10', 7, { goalkeeper: 'p1', field1: 'p7', field2: 'p2', field3: 'p5' }],
  ['p1', 6, { goalkeeper: 'p7', field1: 'p2', field2: 'p5', field3: 'p6' }],
])(
  'proposeNextTeam with %s deleted starts those who stayed and played least',
  (deletedId, expectedCount, expectedLineup) => {
    const squad = createPlayerFixtures().map((player) => ({
      ...player,
      deleted: player.id === deletedId,
    }));
    const { players, startingLineup } = proposeNextTeam(MATCH, squad, BASE_MS);
    expect([players.length, startingLineup]).toEqual([expectedCount, expectedLineup]);
  },
);
