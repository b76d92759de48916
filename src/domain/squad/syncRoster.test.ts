import {
  applyCommands,
  createMatchFixture,
  createMatchInState,
  createPlayerFixtures,
} from '@test/matchFixtures';

import { formatPlayer, type Player } from './player';
import { findRosterEntry, matchSchema } from '../match/match';
import { syncRoster } from './syncRoster';

function createChange(shirtNumber: number, fields: Partial<Player>) {
  const previous = createPlayerFixtures()[shirtNumber - 1]!;
  return { previous, player: { ...previous, ...fields } };
}

test.each([
  ['setup', 17, '17 Samuel'],
  ['setup', 8, '7 Samuel'],
  ['halftime', 17, '7 Samuel'],
  ['finished', 17, '7 Sam'],
] as const)(
  'in state %s, an edit of 7 Sam to %i Samuel gives %s',
  (state, shirtNumber, expected) => {
    const match = syncRoster(createMatchInState(state), [
      createChange(7, { shirtNumber, name: 'Samuel' }),
    ]);
    expect(formatPlayer(findRosterEntry(match, 'p7')!)).toBe(expected);
  },
);

test('a deleted player leaves the roster and the starting lineup before Start', () => {
  const match = matchSchema.parse(
    syncRoster(createMatchFixture(), [createChange(7, { deleted: true })]),
  );
  expect(match.roster.map(({ shirtNumber }) => shirtNumber)).toEqual([1, 2, 3, 4, 5, 6, 8, 9, 10]);
  expect(Object.values(match.startingLineup)).toEqual(['p1', 'p2', 'p3', 'p4', 'p5', 'p6']);
});

test.each([
  ['a deletion after Start', createMatchInState('running'), { deleted: true }],
  ['a player outside the roster', createMatchFixture({ playerCount: 6 }), { name: 'Samuel' }],
  [
    'a number that was set for this match',
    applyCommands(createMatchFixture(), [
      [0, { type: 'setShirtNumber', playerId: 'p7', shirtNumber: 27 }],
    ]),
    { shirtNumber: 17 },
  ],
])('syncRoster returns match itself for %s', (_, match, changes) => {
  expect(syncRoster(match, [createChange(7, changes)])).toBe(match);
});

test.each([
  ['an exchange', [2, 1, 3], [2, 1, 3]],
  ['a cycle', [2, 3, 1], [2, 3, 1]],
  ['a chain that ends at a taken number', [2, 3, 4], [1, 2, 3]],
])('syncRoster handles %s', (_, shirtNumbers, expectedNumbers) => {
  const changes = shirtNumbers.map((shirtNumber, index) =>
    createChange(index + 1, { shirtNumber }),
  );
  const { roster } = syncRoster(createMatchFixture(), changes);
  expect(roster.slice(0, 3).map(({ shirtNumber }) => shirtNumber)).toEqual(expectedNumbers);
});
