import { getSlotIds } from '../formations/formation';
import { findSlotId } from '../match/lineup';
import type { Lineup, Match } from '../match/match';
import type { MatchReplay } from '../match/replay';
import type { PlayerState } from '../match/replayState';
import { getVacancySec } from './pairs';
import type { Pair } from './rotationSettings';

/** A substitute is offered a starter's slot when owed this much more. */
const STARTER_MARGIN_SEC = 60;

export interface Refill {
  pair: Pair;
  delaySec: number;
}

/** players are the rotation's, most owed first, here and below. */
export function proposeStarters(
  players: readonly PlayerState[],
  deficitsSec: Map<string, number>,
): Pair[] {
  const starters = players.filter(({ slotId }) => slotId && slotId !== 'goalkeeper');
  return players.flatMap(({ playerId: inId, slotId }) => {
    const starter = slotId ? undefined : starters.pop();
    const isOwedMore =
      starter && deficitsSec.get(inId)! - deficitsSec.get(starter.playerId)! >= STARTER_MARGIN_SEC;
    return isOwedMore ? { inId, outId: starter.playerId, slotId: starter.slotId! } : [];
  });
}

/** Gives each empty slot of lineup to the most owed substitute, from the time it may be filled. */
export function proposeRefills(
  match: Match,
  replay: MatchReplay,
  lineup: Lineup,
  players: readonly PlayerState[],
): Refill[] {
  const substitutes = players
    .filter(({ playerId, slotId }) => !slotId && !findSlotId(lineup, playerId))
    .sort((left, right) => left.suspensionRemainingSec - right.suspensionRemainingSec);
  return getSlotIds(match.format).flatMap((slotId) => {
    const goalkeeperIndex = substitutes.findIndex(
      ({ playerId, goalkeeperSec }) =>
        slotId === 'goalkeeper' &&
        (goalkeeperSec > 0 || match.rotation.goalkeeperIds.includes(playerId)),
    );
    const [player] = lineup[slotId] ? [] : substitutes.splice(Math.max(0, goalkeeperIndex), 1);
    if (!player) return [];
    const delaySec = Math.max(getVacancySec(replay, slotId), player.suspensionRemainingSec);
    return { pair: { inId: player.playerId, outId: null, slotId }, delaySec };
  });
}
