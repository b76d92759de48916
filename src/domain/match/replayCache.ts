import { getElapsedSec } from './clock';
import type { Match } from './match';
import { type MatchReplay, replayMatch } from './replay';
import { resumeCheckpoint } from './replayCheckpoint';

let cached: { match: Match; nowMs: number; elapsedSec: number; replay: MatchReplay } | undefined;

/** replayMatch, memoised for the latest match and clock second: one tick has many readers. */
export function getCachedReplay(match: Match, nowMs: number): MatchReplay {
  if (cached?.match === match && cached.nowMs === nowMs) return cached.replay;
  const elapsedSec = getElapsedSec(match, nowMs);
  const replay =
    cached?.match === match && cached.elapsedSec === elapsedSec
      ? cached.replay
      : replayMatch(match, nowMs, resumeCheckpoint);
  cached = { match, nowMs, elapsedSec, replay };
  return replay;
}
