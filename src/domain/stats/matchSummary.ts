import { getElapsedSec, limitOvertime } from '../match/clock';
import type { Match } from '../match/match';
import { formatScore, type MatchReplay, replayMatch, type Score } from '../match/replay';
import { getShootoutScore } from '../match/shootout';
import { renameInRoster } from '../squad/syncRoster';

export type MatchSummary = Score & Pick<MatchReplay, 'players'> & { hasSaves: boolean };
export type MatchResult = 'won' | 'drawn' | 'lost';
type ResultFields = Pick<Match, 'isScoreKept' | 'shootout'>;

const summaryCache = new WeakMap<Match, { elapsedSec: number; summary: MatchSummary }>();

/** Returns the totals of limitOvertime(match), memoised per match record and clock second. */
export function summarizeMatch(match: Match, nowMs: number): MatchSummary {
  const cached = summaryCache.get(match);
  if (cached && match.state !== 'running') return cached.summary;
  const countedMatch = limitOvertime(match, nowMs);
  const elapsedSec = getElapsedSec(countedMatch, nowMs);
  if (cached?.elapsedSec === elapsedSec) return cached.summary;
  const { ownScore, oppScore, players } = replayMatch(countedMatch, nowMs);
  const hasSaves = players.some(({ counts }) => counts.save > 0);
  const summary = { ownScore, oppScore, players, hasSaves };
  summaryCache.set(match, { elapsedSec, summary });
  return summary;
}

/** Applies renameInRoster, and carries the memoised summary over, which saves a replay. */
export function renameInMatch(match: Match, playerId: string, name: string): Match {
  const renamedMatch = renameInRoster(match, playerId, name);
  const cached = summaryCache.get(match);
  if (cached && renamedMatch !== match) {
    const players = cached.summary.players.map((player) =>
      player.playerId === playerId ? { ...player, name } : player,
    );
    summaryCache.set(renamedMatch, { ...cached, summary: { ...cached.summary, players } });
  }
  return renamedMatch;
}

/** Returns the shoot-out's tally if it counts: it has a throw, and score is kept and level. */
export function getTieBreakScore(match: ResultFields, score: Score): Score | null {
  const isLevel = match.isScoreKept && score.ownScore === score.oppScore;
  return isLevel && match.shootout?.throws.length ? getShootoutScore(match.shootout) : null;
}

/** Returns null if the match keeps no score, or has neither a goal nor a shoot-out. */
export function getMatchResult(match: ResultFields, score: Score): MatchResult | null {
  const tieBreakScore = getTieBreakScore(match, score);
  const { ownScore, oppScore } = tieBreakScore ?? score;
  if (!match.isScoreKept || (!tieBreakScore && ownScore + oppScore === 0)) return null;
  if (ownScore === oppScore) return 'drawn';
  return ownScore > oppScore ? 'won' : 'lost';
}

/** Gives "9–6", or "1–1 (3–2)" after a shoot-out. */
export function formatResult(match: ResultFields, score: Score): string {
  const tieBreakScore = getTieBreakScore(match, score);
  return formatScore(score) + (tieBreakScore ? ` (${formatScore(tieBreakScore)})` : '');
}

/** Counts the finished matches only. */
export function countResults(
  matches: readonly Match[],
  nowMs: number,
): Record<MatchResult, number> {
  const resultCounts = { won: 0, drawn: 0, lost: 0 };
  for (const match of matches) {
    if (match.state !== 'finished') continue;
    const result = getMatchResult(match, summarizeMatch(match, nowMs));
    if (result) resultCounts[result] += 1;
  }
  return resultCounts;
}
