import type { Match } from '../match/match';
import { type MatchReplay, replayMatch, type Score } from '../match/replay';

export type MatchSummary = Pick<MatchReplay, 'ownScore' | 'oppScore' | 'players'>;
export type MatchResult = 'won' | 'drawn' | 'lost';

const summaryCache = new WeakMap<Match, MatchSummary>();

/** Returns the totals of replayMatch, memoised per match record unless its clock is running. */
export function summarizeMatch(match: Match, nowMs: number): MatchSummary {
  const cachedSummary = summaryCache.get(match);
  if (cachedSummary) return cachedSummary;
  const { ownScore, oppScore, players } = replayMatch(match, nowMs);
  const summary = { ownScore, oppScore, players };
  if (match.state !== 'running') summaryCache.set(match, summary);
  return summary;
}

/** Returns null for a match with no goals logged: the youngest teams keep no score. */
export function getMatchResult({ ownScore, oppScore }: Score): MatchResult | null {
  if (ownScore === oppScore) return ownScore === 0 ? null : 'drawn';
  return ownScore > oppScore ? 'won' : 'lost';
}

export function countResults(scores: readonly Score[]): Record<MatchResult, number> {
  const resultCounts = { won: 0, drawn: 0, lost: 0 };
  for (const score of scores) {
    const result = getMatchResult(score);
    if (result) resultCounts[result] += 1;
  }
  return resultCounts;
}
