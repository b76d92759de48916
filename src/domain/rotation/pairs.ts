import type { SlotId } from '../formations/formation';
import { findSlotId, moveInLineup } from '../match/lineup';
import type { Lineup } from '../match/match';
import { findPlayerState, type MatchReplay } from '../match/replay';
import { getParticipationConflict } from '../match/replayState';
import type { Pair } from './rotationSettings';

/** Returns the time until an empty slot may be filled. */
export function getVacancySec({ slotPenaltiesSec, players }: MatchReplay, slotId: SlotId): number {
  // A penalty that is shown in no slot, such as a substitute's, is served by any empty slot.
  const shownSec = Object.values(slotPenaltiesSec);
  const otherPenaltiesSec = players.flatMap(({ slotId: playerSlotId, teamPenaltyRemainingSec }) =>
    playerSlotId || shownSec.includes(teamPenaltyRemainingSec) ? [] : teamPenaltyRemainingSec,
  );
  return Math.max(slotPenaltiesSec[slotId] ?? 0, ...otherPenaltiesSec);
}

export function applyPairs(lineup: Lineup, pairs: readonly Pair[]): Lineup {
  return pairs.reduce((result, { inId, slotId }) => moveInLineup(result, inId, slotId), lineup);
}

/** Returns those of pairs that can be made delaySec from now, in order, each with its real slot. */
export function resolvePairs(replay: MatchReplay, pairs: readonly Pair[], delaySec = 0): Pair[] {
  let { lineup } = replay;
  function canMove(playerId: string): boolean {
    const player = findPlayerState(replay, playerId);
    return (
      !!player && !getParticipationConflict(player) && player.suspensionRemainingSec <= delaySec
    );
  }
  return pairs.flatMap((pair) => {
    const { inId, outId } = pair;
    const isGoal = pair.slotId === 'goalkeeper';
    const slotId = outId === null || isGoal ? pair.slotId : findSlotId(lineup, outId);
    const isPossible =
      slotId &&
      (slotId === 'goalkeeper') === isGoal &&
      (lineup[slotId] ?? null) === outId &&
      // Only a new goalkeeper may come from another slot.
      (isGoal || !findSlotId(lineup, inId)) &&
      canMove(inId) &&
      (outId === null
        ? findSlotId(lineup, inId) || getVacancySec(replay, slotId) <= delaySec
        : canMove(outId));
    if (!isPossible) return [];
    lineup = moveInLineup(lineup, inId, slotId);
    return { inId, outId, slotId };
  });
}

/** Returns the pairs that turn lineup into one with goalkeeperId in goal and fieldIds on court. */
export function getPairs(
  lineup: Lineup,
  goalkeeperId: string | undefined,
  fieldIds: readonly string[],
  fieldSlotIds: readonly SlotId[],
): Pair[] {
  const pairs: Pair[] =
    goalkeeperId && goalkeeperId !== lineup.goalkeeper
      ? [{ inId: goalkeeperId, outId: lineup.goalkeeper ?? null, slotId: 'goalkeeper' }]
      : [];
  const nextLineup = applyPairs(lineup, pairs);
  const incomingIds = fieldIds.filter((playerId) => !findSlotId(nextLineup, playerId));
  for (const slotId of fieldSlotIds) {
    const outId = nextLineup[slotId] ?? null;
    const inId = outId && fieldIds.includes(outId) ? undefined : incomingIds.shift();
    if (inId) pairs.push({ inId, outId, slotId });
  }
  return pairs;
}

/** Puts nextId where previousId is. A pair that already has nextId gets previousId. */
export function replaceInPairs(pairs: readonly Pair[], previousId: string, nextId: string): Pair[] {
  const swapId = (id: string) => ({ [previousId]: nextId, [nextId]: previousId })[id] ?? id;
  return pairs.map(({ inId, outId, slotId }) => ({
    inId: swapId(inId),
    outId: outId && swapId(outId),
    slotId,
  }));
}
