import {
  BASE_MS,
  createMatchFixture,
  createMoveCommand,
  createPlayerFixtures,
  createStartedMatch,
} from '@test/matchFixtures';

import { getDefaultFormation } from '../formations/presets';
import { getNewMatchRotation, getNewMatchValues, restoreDraft } from './matchDefaults';
import { getMatchValues } from './matchForm';

const CONTEXT = { squad: createPlayerFixtures(), matches: [], formations: [], nowMs: BASE_MS };
const CUSTOM_FORMATION = { ...getDefaultFormation(5), id: 'f1', name: 'Wide', preset: false };
const DRAFT = {
  previousMatchId: undefined,
  values: getMatchValues(createMatchFixture({ playerCount: 3 })),
  today: '2025-03-14',
  squad: CONTEXT.squad,
};

test("a team's first match is 6+1 over 2 × 20 minutes, today", () => {
  expect(getNewMatchValues(CONTEXT)).toMatchObject({
    date: '2025-03-15',
    formation: { format: 6 },
    halves: 2,
    halfLengthMin: '20',
  });
});

test('a new match takes the settings of the last one, but not its date, time or named keepers', () => {
  const settings = {
    formation: CUSTOM_FORMATION,
    halves: 3,
    suspensionSec: 60,
    isScoreKept: false,
  } as const;
  const match = createMatchFixture({
    ...settings,
    halfLengthSec: 750,
    date: '2025-03-22',
    startTime: '09:30',
  });
  match.rotation = { ...match.rotation, interval: 180, excludedIds: ['p2'], goalkeeperIds: ['p3'] };
  const context = { ...CONTEXT, matches: [match], formations: [CUSTOM_FORMATION] };
  expect(getNewMatchValues(context)).toMatchObject({
    ...settings,
    halfLengthMin: '12.5',
    opponent: '',
    date: '2025-03-15',
    startTime: '',
  });
  expect(getNewMatchRotation(context)).toEqual({ ...match.rotation, goalkeeperIds: [] });
  expect(getNewMatchValues({ ...context, formations: [] }).formation.name).toBe('5-0');
});

test('Next match omits the keeper who went home, and starts her replacement and the most owed', () => {
  const previousMatch = createStartedMatch(
    [
      [500, { type: 'logDeparture', playerId: 'p1' }],
      [500, createMoveCommand('p6', 'goalkeeper')],
      [600, { type: 'endMatch' }],
    ],
    { format: 3, playerCount: 6 },
  );
  const values = getNewMatchValues({ ...CONTEXT, matches: [previousMatch], previousMatch });
  expect(values.players.map((player) => player.shirtNumber)).toEqual([2, 3, 4, 5, 6]);
  expect(values.startingLineup).toMatchObject({ goalkeeper: 'p6', field1: 'p5' });
});

test.each([
  ['2025-03-14', '2025-03-15'],
  ['2025-03-08', '2025-03-08'],
  ['2025-03-22', '2025-03-22'],
])('the date %s of a draft left on 14 March is %s on the next day', (date, expectedDate) => {
  expect(restoreDraft({ ...DRAFT, values: { ...DRAFT.values, date } }, CONTEXT).date).toBe(
    expectedDate,
  );
});

test('a draft takes new shirt numbers, except one that was set for this match', () => {
  const players = DRAFT.values.players.map((player) =>
    player.playerId === 'p3' ? { ...player, shirtNumber: 77 } : player,
  );
  const squad = CONTEXT.squad.map((player) => ({
    ...player,
    shirtNumber: player.shirtNumber + 20,
  }));
  const values = restoreDraft(
    { ...DRAFT, values: { ...DRAFT.values, players } },
    { ...CONTEXT, squad },
  );
  expect(values.players.map((player) => player.shirtNumber)).toEqual([21, 22, 77]);
});
