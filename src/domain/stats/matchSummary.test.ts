import { createMatchInState, toEpochMs } from '@test/matchFixtures';

import { countResults, summarizeMatch } from './matchSummary';

describe('summarizeMatch', () => {
  it('follows a running clock', () => {
    const match = createMatchInState('running');
    expect(summarizeMatch(match, toEpochMs(400)).players[0]?.courtSec).toBe(400);
    expect(summarizeMatch(match, toEpochMs(500)).players[0]?.courtSec).toBe(500);
  });

  it('memoises the summary of a stopped match', () => {
    const match = createMatchInState('finished');
    const summary = summarizeMatch(match, toEpochMs(400));
    expect(summary.players[0]?.courtSec).toBe(300);
    expect(summarizeMatch(match, toEpochMs(500))).toBe(summary);
  });
});

test('countResults gives a match without goals no result', () => {
  const scores = [
    { ownScore: 3, oppScore: 2 },
    { ownScore: 1, oppScore: 0 },
    { ownScore: 2, oppScore: 2 },
    { ownScore: 0, oppScore: 1 },
    { ownScore: 0, oppScore: 0 },
  ];
  expect(countResults(scores)).toEqual({ won: 2, drawn: 1, lost: 1 });
});
