import { getHalfStartSec } from '../match/clock';
import type { MatchEvent } from '../match/events';
import type { Match } from '../match/match';
import { findPlayerState, type MatchReplay } from '../match/replay';
import { getParticipationConflict } from '../match/replayState';
import { getVacancySec } from './pairs';

/** A half, or what remains of the current one. Its times are match time. */
export interface RemainingHalf {
  half: number;
  /** When its clock showed 0:00. */
  originSec: number;
  startSec: number;
  endSec: number;
  goalkeeperId: string | undefined;
}

/** True after a break until the coach makes a change; putting a player in goal by hand is none. */
export function isBreakChangePending({ events, currentHalf }: Match): boolean {
  const isChange = (event: MatchEvent) =>
    event.half === currentHalf &&
    (event.groupId || (event.type === 'sub' && event.slotId !== 'goalkeeper'));
  return currentHalf > 1 && !events.some(isChange);
}

function isGoalkeeperUnchanged({ events, currentHalf }: Match): boolean {
  const isGoalkeeperChange = (event: MatchEvent) =>
    event.half === currentHalf &&
    'slotId' in event &&
    (event.slotId === 'goalkeeper' ||
      (event.type === 'slotSwap' && event.otherSlotId === 'goalkeeper'));
  return currentHalf > 1 && !events.some(isGoalkeeperChange);
}

/** A named goalkeeper takes over at a break, if both they and the previous one may change then. */
export function getRemainingHalves(match: Match, replay: MatchReplay): RemainingHalf[] {
  let startSec = replay.matchSec;
  let goalkeeper = findPlayerState(replay, replay.lineup.goalkeeper);
  return match.halfLengthsSec.slice(match.currentHalf - 1).map((lengthSec, index) => {
    const half = match.currentHalf + index;
    const originSec = index === 0 ? getHalfStartSec(match, half) : startSec;
    const named = findPlayerState(replay, match.rotation.goalkeeperIds[half - 1]);
    if (named && !getParticipationConflict(named)) {
      const suspendedSec = Math.max(
        named.suspensionRemainingSec,
        goalkeeper?.suspensionRemainingSec ?? getVacancySec(replay, 'goalkeeper'),
      );
      const hasBreak = index > 0 || isGoalkeeperUnchanged(match);
      if (hasBreak && suspendedSec <= startSec - replay.matchSec) goalkeeper = named;
    }
    const endSec = Math.max(startSec, originSec + lengthSec);
    const remainingHalf = { half, originSec, startSec, endSec, goalkeeperId: goalkeeper?.playerId };
    startSec = endSec;
    return remainingHalf;
  });
}

export function getPlannedGoalkeeperSec(halves: readonly RemainingHalf[], playerId: string) {
  return halves.reduce(
    (total, half) => total + (half.goalkeeperId === playerId ? half.endSec - half.startSec : 0),
    0,
  );
}
