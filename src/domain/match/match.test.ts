import {
  createLogCommand,
  createMatchFixture,
  createStartedMatch,
  toEpochMs,
} from '@test/matchFixtures';

import { compareMatches, matchSchema } from './match';

describe('matchSchema', () => {
  const match = createStartedMatch(
    [
      [10, createLogCommand('goal', 'p2')],
      [20, createLogCommand('miss', 'p2')],
      [300, { type: 'endHalf' }],
    ],
    { format: 4 },
  );
  const changeEvent = (changes: object) => ({ events: [{ ...match.events[0], ...changes }] });

  it('sorts the events that it reads', () => {
    expect(matchSchema.parse({ ...match, events: [...match.events].reverse() })).toEqual(match);
  });

  it.each([
    ['a date with a time', { date: '2025-03-15T10:00:00Z' }],
    ['slots of another format', { format: 5 }],
    ['a currentHalf without a length', { halves: 1, halfLengthsSec: [1200] }],
    ['a missing half duration', { halfDurationsSec: [] }],
    ['a running clock without clockStartedAt', { state: 'running' }],
    ['a duplicate roster entry', { roster: [...match.roster, match.roster[0]] }],
    ['a starter in two slots', { startingLineup: { field1: 'p2', field2: 'p2' } }],
    ['a starter outside the format', { startingLineup: { field6: 'p2' } }],
    ['a reused sequence', { nextSequence: 2 }],
    ['an event after the end of its half', changeEvent({ clockSec: 301 })],
    ['an event in a future half', changeEvent({ half: 3 })],
    ['an event of an unknown player', changeEvent({ playerId: 'p99' })],
    ['a miss without a player', changeEvent({ type: 'miss', playerId: null })],
  ])('rejects %s', (_, changes) => {
    expect(matchSchema.safeParse({ ...match, ...changes }).success).toBe(false);
  });
});

test('compareMatches sorts newest first by date, then by start', () => {
  const matches = [
    { ...createMatchFixture({ id: 'previousDay', date: '2025-03-14' }), startedAt: toEpochMs(900) },
    { ...createMatchFixture({ id: 'first' }), createdAt: toEpochMs(50), startedAt: toEpochMs(100) },
    { ...createMatchFixture({ id: 'second' }), startedAt: toEpochMs(200) },
    createMatchFixture({ id: 'nextDay', date: '2025-03-16' }),
  ];
  expect(matches.sort(compareMatches).map(({ id }) => id)).toEqual([
    'nextDay',
    'second',
    'first',
    'previousDay',
  ]);
});
