import { getElapsedSec } from './clock';
import type { Match } from './match';
import { type MatchReplay, replayMatch } from './replay';

let cached: { match: Match; elapsedSec: number; replay: MatchReplay } | undefined;

/** replayMatch, memoised for the latest match and clock second: one tick has many readers. */
export function getCachedReplay(match: Match, nowMs: number): MatchReplay {
  const elapsedSec = getElapsedSec(match, nowMs);
  if (cached?.match !== match || cached.elapsedSec !== elapsedSec) {
    cached = { match, elapsedSec, replay: replayMatch(match, nowMs) };
  }
  return cached.replay;
}
