import type { PlayerState } from '../match/replayState';
import { clamp, sumValues } from '../math';
import type { PlayingTime } from './fairShare';
import { getPlannedGoalkeeperSec, type RemainingHalf } from './remainingHalves';
import { MIN_BLOCK_SEC } from './blocks';

/** A plan can miss a target by about this much. */
const HALF_SHARE_MARGIN_SEC = 45;

interface Claim {
  /** The eligible time at full-time. */
  eligibleSec: number;
  /** The court time so far, with the planned time in goal. */
  courtSec: number;
  minSec: number;
  maxSec: number;
}

/** Divides totalSec so that, within its bounds, every claim ends on one rate of its eligibleSec. */
function divideTime(claims: readonly Claim[], totalSec: number) {
  const getPartsSec = (rate: number) =>
    claims.map((claim) =>
      clamp(rate * claim.eligibleSec - claim.courtSec, claim.minSec, claim.maxSec),
    );
  let rate = 0.5;
  for (let step = 0.25; step > 1e-5; step /= 2) {
    rate += sumValues(getPartsSec(rate)) < totalSec ? step : -step;
  }
  return { rate, partsSec: getPartsSec(rate) };
}

/** True for the goalkeeper of a half, whether played or planned. */
export function hasGoalkeeperTime(player: PlayerState, halves: readonly RemainingHalf[]): boolean {
  const { originSec, endSec } = halves[0]!;
  return (
    player.goalkeeperSec >= (endSec - originSec) / 2 ||
    halves.some((half) => half.goalkeeperId === player.playerId)
  );
}

/** True for a goalkeeper who has not been a field player yet, and has a half in which to be one. */
export function needsFieldTurn(player: PlayerState, halves: readonly RemainingHalf[]): boolean {
  return (
    hasGoalkeeperTime(player, halves) &&
    player.courtSec === player.goalkeeperSec &&
    halves.some((half) => half.goalkeeperId !== player.playerId)
  );
}

/** Returns for each of players the field time that would end their day on its fair share. */
export function getFieldTargetsSec(
  players: readonly PlayerState[],
  halves: readonly RemainingHalf[],
  fieldSec: number,
  dayTimes: readonly PlayingTime[],
): number[] {
  const remainingSec = halves.at(-1)!.endSec - halves[0]!.startSec;
  const matchClaims = players.map((player): Claim => {
    const goalkeeperSec = getPlannedGoalkeeperSec(halves, player.playerId);
    const eligibleSec = Math.max(0, remainingSec - player.suspensionRemainingSec);
    const maxSec = Math.max(0, eligibleSec - goalkeeperSec);
    return {
      eligibleSec: player.eligibleSec + eligibleSec,
      courtSec: player.courtSec + goalkeeperSec,
      minSec: needsFieldTurn(player, halves) ? Math.min(MIN_BLOCK_SEC, maxSec) : 0,
      maxSec,
    };
  });
  const { rate, partsSec } = divideTime(matchClaims, fieldSec);
  if (dayTimes.length === 0) return partsSec;
  const dayClaims = matchClaims.map((claim, index): Claim => {
    const earlier = dayTimes.find(({ playerId }) => playerId === players[index]!.playerId);
    // Earlier matches never cut a player below half of this match's share.
    const halfShareSec = (rate * claim.eligibleSec) / 2;
    return {
      eligibleSec: claim.eligibleSec + (earlier?.eligibleSec ?? 0),
      courtSec: claim.courtSec + (earlier?.courtSec ?? 0),
      minSec: clamp(
        halfShareSec + HALF_SHARE_MARGIN_SEC - claim.courtSec,
        claim.minSec,
        claim.maxSec,
      ),
      maxSec: claim.maxSec,
    };
  });
  return divideTime(dayClaims, fieldSec).partsSec;
}
