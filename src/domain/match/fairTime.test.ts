import {
  createArrivalCommand,
  createLogCommand,
  createMoveCommand,
  createStartedMatch,
  getPlayerState,
  type TimedCommand,
  toEpochMs,
} from '@test/matchFixtures';

import { formatDuration } from '../time';
import {
  type BenchOrder,
  getBenchPlayers,
  getLeastPlayed,
  isBelowEvenShare,
  reconcileBenchOrder,
} from './fairTime';
import { replayMatch } from './replay';

describe('evenShareSec', () => {
  it('is 26:40 for ten players, one in goal throughout, in 6+1 over 40:00', () => {
    const match = createStartedMatch([
      [1200, { type: 'endHalf' }],
      [1800, { type: 'start' }],
      [3000, { type: 'endHalf' }],
    ]);
    const { evenShareSec, players } = replayMatch(match, toEpochMs(4000));
    expect(formatDuration(evenShareSec)).toBe('26:40');
    expect(players.map((player) => player.evenShareSec)).toEqual([0, ...Array(9).fill(1600)]);
  });

  // The first 600 s give each of the nine field players 400 s.
  it.each<[string, TimedCommand, Record<string, number>]>([
    ['a late arrival', [600, createArrivalCommand(11)], { p3: 760, p11: 360 }],
    ['a departure', [600, { type: 'logDeparture', playerId: 'p2' }], { p2: 400, p3: 850 }],
    ['a red card', [600, createLogCommand('red', 'p2')], { p2: 400, p3: 850 }],
    ['a suspension', [600, createLogCommand('twoMin', 'p2')], { p2: 800, p3: 800 }],
    ['a new goalkeeper', [600, createMoveCommand('p2', 'goalkeeper')], { p1: 400, p2: 400 }],
  ])('at 20:00 after %s at 10:00', (_, command, expectedShares) => {
    const { players } = replayMatch(createStartedMatch([command]), toEpochMs(1200));
    const shares = players.map((player) => [player.playerId, player.evenShareSec]);
    expect(Object.fromEntries(shares)).toMatchObject(expectedShares);
  });

  it('is at most the match time when there are fewer players than slots', () => {
    const match = createStartedMatch([], { playerCount: 5 });
    expect(getPlayerState(match, 'p2', 600).evenShareSec).toBe(600);
  });
});

test.each([
  [700, 0, 1000, true],
  [701, 0, 1000, false],
  [0, 0, 59, false],
  [0, 0, 60, true],
  [1000, 400, 1000, true],
  [1000, 1000, 0, false],
])(
  'isBelowEvenShare: %i s on court, %i s in goal, share %i s',
  (courtSec, goalkeeperSec, evenShareSec, expected) => {
    const player = getPlayerState(createStartedMatch(), 'p2', 0);
    expect(isBelowEvenShare({ ...player, courtSec, goalkeeperSec, evenShareSec })).toBe(expected);
  },
);

describe('ordering by court time', () => {
  const match = createStartedMatch([
    [5, createLogCommand('red', 'p3')],
    [10, { type: 'logDeparture', playerId: 'p4' }],
    [90, createMoveCommand('p8', 'goalkeeper')],
  ]);
  const { players } = replayMatch(match, toEpochMs(100));

  it('lists the bench by time, then number, with sent-off players last', () => {
    expect(getBenchPlayers(players).map((player) => player.shirtNumber)).toEqual([9, 10, 1, 3]);
  });

  it('takes the least played from the field rotation only', () => {
    expect(getLeastPlayed(players, 4).map((player) => player.shirtNumber)).toEqual([9, 10, 1, 2]);
  });
});

describe('reconcileBenchOrder', () => {
  it.each<[string, BenchOrder, string[], BenchOrder]>([
    [
      'gives an outgoing card the incoming index',
      ['a', 'b', 'c'],
      ['a', 'c', 'x'],
      ['a', 'x', 'c'],
    ],
    ['leaves a gap', ['a', 'b', 'c'], ['c', 'a'], ['a', null, 'c']],
    ['fills the first gap', [null, 'b', null], ['b', 'x'], ['x', 'b', null]],
    ['prefers the vacated index to a gap', [null, 'b', 'c'], ['b', 'x'], [null, 'b', 'x']],
    ['appends when there is no gap', ['a'], ['x', 'y', 'a'], ['a', 'x', 'y']],
  ])('%s', (_, order, benchIds, expectedOrder) => {
    expect(reconcileBenchOrder(order, benchIds)).toEqual(expectedOrder);
  });

  it('returns order itself when only the sorting of benchIds differs', () => {
    const order = ['a', null, 'b'];
    expect(reconcileBenchOrder(order, ['b', 'a'])).toBe(order);
  });
});
