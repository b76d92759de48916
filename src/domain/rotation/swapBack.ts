import { CHANGE_GAP_SEC } from '../match/events';
import type { MatchReplay } from '../match/replay';
import { resolvePairs } from './pairs';
import type { Pair } from './rotationSettings';

/** Returns the pairs that reverse the latest change. */
export function getSwapBackPairs(replay: MatchReplay): Pair[] {
  const entries = replay.entries
    .filter(({ event, playerId, outId }) => event.type === 'sub' && playerId && outId)
    .reverse();
  const pairs: Pair[] = [];
  for (const [index, { event, playerId, outId, matchSec }] of entries.entries()) {
    const later = entries[index - 1];
    const isRepeat = pairs.some((pair) => pair.inId === playerId || pair.outId === outId);
    if (
      later &&
      (isRepeat ||
        later.event.groupId !== event.groupId ||
        later.matchSec - matchSec > CHANGE_GAP_SEC)
    )
      break;
    if (event.type === 'sub')
      pairs.unshift({ inId: outId!, outId: playerId, slotId: event.slotId });
  }
  return resolvePairs(replay, pairs);
}
