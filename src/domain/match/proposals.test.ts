import {
  BASE_MS,
  createMatchFixture,
  createMatchInState,
  createMoveCommand,
  createPlayerFixtures,
  createSetupFixture,
  createStartedMatch,
} from '@test/matchFixtures';

import { formatPlayer } from '../squad/player';
import {
  findLastSquadMatch,
  getMainGoalkeeperId,
  getReusablePlayers,
  proposeLineup,
} from './proposals';

const TODAY = '2025-03-15';
const NEXT_WEEK = '2025-03-22';
// p3 goes home and p6 never comes.
const MATCH = createStartedMatch(
  [
    [10, { type: 'markAbsent', playerId: 'p6' }],
    [50, { type: 'logDeparture', playerId: 'p3' }],
    [600, { type: 'endMatch' }],
  ],
  { format: 3, playerCount: 6 },
);

test.each([
  [TODAY, '1 Ada, 5 Emil, 6 Finn, 22 Ben'],
  [NEXT_WEEK, '1 Ada, 3 Cleo, 5 Emil, 6 Finn, 22 Ben'],
])('getReusablePlayers for %s, with p4 deleted and p2 renumbered, is %s', (date, expectedText) => {
  const squad = createPlayerFixtures().map((player) => ({
    ...player,
    deleted: player.id === 'p4',
    shirtNumber: player.id === 'p2' ? 22 : player.shirtNumber,
  }));
  const players = getReusablePlayers(MATCH, date, { squad, matches: [MATCH], nowMs: BASE_MS });
  expect(players.map(formatPlayer).join(', ')).toBe(expectedText);
});

test("a player left out of the day's last match is back next week", () => {
  const squad = createPlayerFixtures(5);
  const players = squad.filter(({ id }) => id !== 'p3');
  const lastMatch = createMatchInState('finished', { id: 'm2', format: 3, players });
  const history = { squad, matches: [lastMatch, MATCH], nowMs: BASE_MS };
  expect(getReusablePlayers(lastMatch, TODAY, history)).toHaveLength(4);
  expect(getReusablePlayers(lastMatch, NEXT_WEEK, history)).toHaveLength(5);
});

test('the last squad is the last played one, or else the last prepared one', () => {
  const preparedMatch = createMatchFixture({ id: 'm2', date: NEXT_WEEK });
  expect(findLastSquadMatch([preparedMatch, MATCH])).toBe(MATCH);
  expect(findLastSquadMatch([preparedMatch])).toBe(preparedMatch);
});

test.each([
  [299, ['p1', 'p5'], 'p1'],
  [300, ['p1', 'p5'], 'p5'],
  [500, ['p1', 'p2'], 'p1'],
  [500, ['p2'], undefined],
])(
  'with p1 in goal for p5 from %i s of 600, the main goalkeeper of %j is %s',
  (offsetSec, candidateIds, expectedId) => {
    const match = createStartedMatch(
      [
        [offsetSec, createMoveCommand('p1', 'goalkeeper')],
        [600, { type: 'endMatch' }],
      ],
      { startingLineup: { goalkeeper: 'p5' } },
    );
    expect(getMainGoalkeeperId(match, BASE_MS, candidateIds)).toBe(expectedId);
  },
);

test.each([
  [{}, ['p1', 'p5', 'p2', 'p4']],
  [{ goalkeeper: 'p5' }, ['p5', 'p1', 'p2', 'p4']],
  [{ field3: 'p3' }, ['p1', 'p5', 'p2', 'p3']],
])('proposeLineup fills %j to %j', (startingLineup, [goalkeeper, field1, field2, field3]) => {
  const setup = createSetupFixture({ format: 3, playerCount: 5, startingLineup });
  const lineup = proposeLineup(setup, { squad: [], matches: [MATCH], nowMs: BASE_MS });
  expect(lineup).toEqual({ goalkeeper, field1, field2, field3 });
});
