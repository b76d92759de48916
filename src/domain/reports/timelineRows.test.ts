import {
  applyCommands,
  createLogCommand,
  createMoveCommand,
  createStartedMatch,
  toEpochMs,
} from '@test/matchFixtures';

import type { Match } from '../match/match';
import { replayMatch } from '../match/replay';
import { getTimelineRows } from './timelineRows';

// e2 and e3 are 20 s apart; e4 follows after 21 s.
const MATCH = createStartedMatch([
  [90, createLogCommand('goal', 'p7')],
  [100, createMoveCommand('p8', 'field1')],
  [120, createMoveCommand('p9', 'field2')],
  [141, createMoveCommand('p10', 'field3')],
  [150, { type: 'endHalf' }],
]);

function getRows(
  match: Match,
  order: 'newestFirst' | 'oldestFirst' = 'oldestFirst',
  expandedKeys: readonly string[] = [],
) {
  return getTimelineRows(match, replayMatch(match, toEpochMs(200)), { order, expandedKeys });
}

const formatKeys = (rows: { key: string }[]) => rows.map((row) => row.key).join(' ');

test.each([
  ['oldestFirst', [], 'half-1 e1 group-e2 e4 half-2 empty-2'],
  ['oldestFirst', ['group-e2'], 'half-1 e1 group-e2 e2 e3 e4 half-2 empty-2'],
  ['newestFirst', [], 'half-2 empty-2 half-1 e4 group-e2 e1'],
  ['newestFirst', ['group-e2'], 'half-2 empty-2 half-1 e4 group-e2 e3 e2 e1'],
] as const)('%s with expandedKeys %j', (order, expandedKeys, expectedKeys) => {
  expect(formatKeys(getRows(MATCH, order, expandedKeys))).toBe(expectedKeys);
});

test('rows carry the duration, the score and the nesting', () => {
  expect(getRows(MATCH, 'oldestFirst', ['group-e2'])).toMatchObject([
    { kind: 'half', half: 1, durationSec: 150, score: { ownScore: 1, oppScore: 0 } },
    { kind: 'event', isNested: false },
    { kind: 'group', isExpanded: true, entries: [{ playerId: 'p8' }, { playerId: 'p9' }] },
    { kind: 'event', isNested: true },
    { kind: 'event', isNested: true },
    { kind: 'event', isNested: false },
    { kind: 'half', half: 2, durationSec: null },
    { kind: 'empty' },
  ]);
});

test('a flagged substitution is not grouped', () => {
  const draft = { type: 'twoMin', playerId: 'p9', half: 1, clockSec: 50 } as const;
  const match = applyCommands(MATCH, [[160, { type: 'addEvent', draft }]]);
  expect(formatKeys(getRows(match))).toBe('half-1 e5 e1 e2 e3 e4 half-2 empty-2');
});

test('substitutions are not grouped across half-time', () => {
  const match = applyCommands(MATCH, [[160, createMoveCommand('p2', 'field4')]]);
  expect(formatKeys(getRows(match))).toBe('half-1 e1 group-e2 e4 half-2 e5');
});

describe('a Change', () => {
  const moves = [
    { playerId: 'p2', slotId: 'goalkeeper' },
    { playerId: 'p8', slotId: 'field1' },
  ] as const;
  const match = createStartedMatch([
    [100, { type: 'movePlayers', moves: [...moves] }],
    [105, createMoveCommand('p9', 'field2')],
  ]);

  it('is one row with its swap, apart from a substitution made by hand', () => {
    expect(formatKeys(getRows(match))).toBe('half-1 group-e1 e3');
  });

  it('shows a flagged event while collapsed', () => {
    const draft = { type: 'twoMin', playerId: 'p8', half: 1, clockSec: 50 } as const;
    const editedMatch = applyCommands(match, [[160, { type: 'addEvent', draft }]]);
    expect(formatKeys(getRows(editedMatch))).toBe('half-1 e4 group-e1 e2 e3');
  });
});

test('isReview keeps the flagged events and the goals without a scorer', () => {
  const match = applyCommands(MATCH, [
    [160, { type: 'addEvent', draft: { type: 'twoMin', playerId: 'p9', half: 1, clockSec: 50 } }],
    [160, { type: 'logEvent', details: { type: 'goal', playerId: null } }],
  ]);
  const options = { order: 'oldestFirst', isReview: true } as const;
  expect(formatKeys(getTimelineRows(match, replayMatch(match, toEpochMs(200)), options))).toBe(
    'half-1 e3 e6',
  );
});

test('a shoot-out is the newest row, with its tally', () => {
  const match = createStartedMatch(
    [
      [100, { type: 'startShootout' }],
      [110, { type: 'logThrow', isGoal: true, playerId: null }],
    ],
    { halves: 1 },
  );
  expect(getRows(match, 'newestFirst')[0]).toMatchObject({
    kind: 'shootout',
    score: { ownScore: 1, oppScore: 0 },
  });
});
