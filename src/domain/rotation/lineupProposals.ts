import { getSlotIds, type SlotId } from '../formations/formation';
import { findSlotId } from '../match/lineup';
import type { Lineup, Match } from '../match/match';
import { findPlayerState, type MatchReplay } from '../match/replay';
import type { PlayerState } from '../match/replayState';
import { applyPairs, getVacancySec } from './pairs';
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

/** Returns the suspended substitute who was taken off from the goal. */
function findSuspendedGoalkeeper({ entries }: MatchReplay, players: readonly PlayerState[]) {
  return players.find(({ playerId, slotId, suspensionRemainingSec }) => {
    if (slotId || suspensionRemainingSec === 0) return false;
    const event = entries.filter((entry) => entry.outId === playerId).at(-1)?.event;
    return event?.type === 'sub' && event.slotId === 'goalkeeper';
  });
}

/**
 * Gives each empty slot of lineup to the most owed substitute, from the time it may be filled. While
 * the goal may not be filled a field player keeps it, and a suspended goalkeeper then takes it back.
 */
export function proposeRefills(
  match: Match,
  replay: MatchReplay,
  initialLineup: Lineup,
  players: readonly PlayerState[],
): Refill[] {
  const refills: Refill[] = [];
  let lineup = initialLineup;
  function addRefill(inId: string, slotId: SlotId, delaySec: number): void {
    const pair = { inId, outId: lineup[slotId] ?? null, slotId };
    refills.push({ pair, delaySec });
    lineup = applyPairs(lineup, [pair]);
  }

  /** Prefers a player who is not suspended, and for the goal one who is a goalkeeper. */
  function findPlayer(slotId: SlotId, isOnCourt: boolean): PlayerState | undefined {
    const getRank = ({ playerId, goalkeeperSec, suspensionRemainingSec }: PlayerState) =>
      suspensionRemainingSec -
      Number(
        slotId === 'goalkeeper' &&
          (goalkeeperSec > 0 || match.rotation.goalkeeperIds.includes(playerId)),
      ) /
        2;
    return players
      .filter(
        (player) =>
          !!player.slotId === isOnCourt && !!findSlotId(lineup, player.playerId) === isOnCourt,
      )
      .sort((left, right) => getRank(left) - getRank(right))[0];
  }

  const goalVacancySec = lineup.goalkeeper ? 0 : getVacancySec(replay, 'goalkeeper');
  const isLineupReal = lineup === replay.lineup && match.state !== 'halftime';
  const fieldPlayer =
    isLineupReal && goalVacancySec > 0 ? findPlayer('goalkeeper', true) : undefined;
  if (fieldPlayer?.suspensionRemainingSec === 0) addRefill(fieldPlayer.playerId, 'goalkeeper', 0);
  const goalkeeper = isLineupReal && findSuspendedGoalkeeper(replay, players);
  const returnSec = goalkeeper
    ? Math.max(
        goalVacancySec,
        goalkeeper.suspensionRemainingSec,
        findPlayerState(replay, lineup.goalkeeper)?.suspensionRemainingSec ?? 0,
      )
    : 0;
  let replacedGoalkeeperId = goalkeeper && lineup.goalkeeper;
  if (goalkeeper) addRefill(goalkeeper.playerId, 'goalkeeper', returnSec);
  for (const slotId of getSlotIds(match.format)) {
    // A slot that a fixed change has yet to empty is planned for after that change.
    if (lineup[slotId] || (replay.lineup[slotId] && !isLineupReal)) continue;
    const vacancySec =
      slotId === fieldPlayer?.slotId ? goalVacancySec : getVacancySec(replay, slotId);
    const player = findPlayer(slotId, false);
    if (replacedGoalkeeperId)
      addRefill(replacedGoalkeeperId, slotId, Math.max(vacancySec, returnSec));
    else if (player)
      addRefill(player.playerId, slotId, Math.max(vacancySec, player.suspensionRemainingSec));
    replacedGoalkeeperId = undefined;
  }
  return refills;
}
