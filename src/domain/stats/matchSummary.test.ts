import {
  createLogCommand,
  createMatchInState,
  createStartedMatch,
  toEpochMs,
} from '@test/matchFixtures';

import type { Shootout } from '../match/shootout';
import {
  countResults,
  formatResult,
  getMatchResult,
  renameInMatch,
  summarizeMatch,
} from './matchSummary';

describe('summarizeMatch', () => {
  it('equals a new replay after renameInMatch, without making one', () => {
    const match = createMatchInState('finished');
    const [firstPlayer] = summarizeMatch(match, 0).players;
    const renamedMatch = renameInMatch(match, 'p7', 'Samuel');
    const summary = summarizeMatch(renamedMatch, 0);
    expect(summary).toEqual(summarizeMatch({ ...renamedMatch }, 0));
    expect(summary.players.map(({ name }) => name)).toContain('Samuel');
    expect(summary.players[0]).toBe(firstPlayer);
  });

  it('follows a running clock', () => {
    const match = createMatchInState('running');
    expect(summarizeMatch(match, toEpochMs(400)).players[0]?.courtSec).toBe(400);
    expect(summarizeMatch(match, toEpochMs(500)).players[0]?.courtSec).toBe(500);
  });

  it('counts a clock left running overnight up to the half length or the last event', () => {
    const getCourtSec = (goalSec: number) =>
      summarizeMatch(
        createStartedMatch([[goalSec, createLogCommand('goal', 'p7')]]),
        toEpochMs(99_600),
      ).players[0]?.courtSec;
    expect([getCourtSec(60), getCourtSec(1290)]).toEqual([1200, 1290]);
  });

  it('memoises the summary of a stopped match', () => {
    const match = createMatchInState('finished');
    const summary = summarizeMatch(match, toEpochMs(400));
    expect(summary.players[0]?.courtSec).toBe(300);
    expect(summarizeMatch(match, toEpochMs(500))).toBe(summary);
  });
});

function createShootout(ownScore: number, oppScore: number): Shootout {
  const throws = [0, 1, 2].flatMap((index) => [
    { side: 'own' as const, isGoal: index < ownScore, playerId: null },
    { side: 'opponent' as const, isGoal: index < oppScore, playerId: null },
  ]);
  return { firstSide: 'own', throws };
}

test.each([
  ['3–2', 'won', 3, 2, null],
  ['2–2', 'drawn', 2, 2, null],
  ['0–0', null, 0, 0, null],
  ['1–1 (3–2)', 'won', 1, 1, createShootout(3, 2)],
  ['0–0 (1–2)', 'lost', 0, 0, createShootout(1, 2)],
  ['1–1 (0–0)', 'drawn', 1, 1, createShootout(0, 0)],
  ['0–1', 'lost', 0, 1, createShootout(3, 2)],
  ['1–1', 'drawn', 1, 1, { firstSide: 'own' as const, throws: [] }],
])('%s has the result %s', (expectedText, expectedResult, ownScore, oppScore, shootout) => {
  const score = { ownScore, oppScore };
  expect(formatResult({ isScoreKept: true, shootout }, score)).toBe(expectedText);
  expect(getMatchResult({ isScoreKept: true, shootout }, score)).toBe(expectedResult);
  expect(getMatchResult({ isScoreKept: false, shootout }, score)).toBeNull();
});

test('countResults skips unfinished matches and those without a result', () => {
  const goal = createLogCommand('goal', 'p7');
  const matches = [
    createStartedMatch([
      [60, goal],
      [90, { type: 'endMatch' }],
    ]),
    createStartedMatch([[60, goal]]),
    createMatchInState('finished'),
  ];
  expect(countResults(matches, toEpochMs(400))).toEqual({ won: 1, drawn: 0, lost: 0 });
});
