import { getHalfStartSec } from '../match/clock';
import { findSlotId } from '../match/lineup';
import type { Match } from '../match/match';
import { getHalfLengthSec } from '../match/periods';
import type { MatchReplay } from '../match/replay';
import { getLiveDeficitsSec } from './liveFairness';
import { applyPairs } from './pairs';
import { getProposedPairs, type Proposal } from './proposal';
import type { RotationContext } from './rotationContext';
import type { Change, Pair } from './rotationSettings';
import { getSwapBackPairs } from './swapBack';

/** What Live Match shows of the rotation at one clock second. */
export interface RotationView {
  match: Match;
  replay: MatchReplay;
  context: RotationContext;
  proposal: Proposal | null;
  nextChange: Change | undefined;
  /** What Change, or Swap back, would do now. */
  pairs: Pair[];
  deficitsSec: ReadonlyMap<string, number>;
  directions: ReadonlyMap<string, 'on' | 'off'>;
}

let cachedView: RotationView | undefined;

/** Memoised for the latest arguments: one tick has many readers. */
export function getRotationView(
  match: Match,
  replay: MatchReplay,
  context: RotationContext,
  proposal: Proposal | null,
): RotationView {
  if (
    cachedView?.replay === replay &&
    cachedView.context === context &&
    cachedView.proposal === proposal
  )
    return cachedView;
  // A change that is still open when the half's time is up waits for the break.
  const isTimeUp =
    replay.matchSec >= getHalfStartSec(match, match.currentHalf) + getHalfLengthSec(match);
  const proposedPairs = proposal && !isTimeUp ? getProposedPairs(proposal, match, replay) : [];
  const nextLineup = applyPairs(replay.lineup, proposedPairs);
  const directions = new Map<string, 'on' | 'off'>();
  for (const { inId, outId } of proposedPairs) {
    if (!findSlotId(replay.lineup, inId)) directions.set(inId, 'on');
    if (outId && !findSlotId(nextLineup, outId)) directions.set(outId, 'off');
  }
  cachedView = {
    match,
    replay,
    context,
    proposal,
    directions,
    nextChange: proposal?.changes.find(({ half }) => !isTimeUp || half > match.currentHalf),
    pairs: match.rotation.interval === 'off' ? getSwapBackPairs(replay) : proposedPairs,
    deficitsSec: getLiveDeficitsSec(match, replay, context),
  };
  return cachedView;
}
