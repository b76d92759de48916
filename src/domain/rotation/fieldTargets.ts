import type { PlayerState } from '../match/replayState';
import { clamp, sumValues } from '../math';
import { getShareRate, type PlayingTime } from './fairShare';
import { getPlannedGoalkeeperSec, type RemainingHalf } from './remainingHalves';
import { MIN_BLOCK_SEC } from './search/blocks';

/** A plan can miss a minimum by about this much. */
const HALF_SHARE_MARGIN_SEC = 20;

interface TimeAllocation {
  /** The eligible time at full-time. */
  eligibleSec: number;
  /** The court time so far, with the planned time in goal. */
  courtSec: number;
  minSec: number;
  maxSec: number;
}

/** Divides totalSec so that, within its bounds, every allocation ends on one rate of its eligibleSec. */
function divideTime(allocations: readonly TimeAllocation[], totalSec: number): number[] {
  const getPartsSec = (rate: number) =>
    allocations.map((allocation) =>
      clamp(
        rate * allocation.eligibleSec - allocation.courtSec,
        allocation.minSec,
        allocation.maxSec,
      ),
    );
  let rate = 0.5;
  for (let step = 0.25; step > 1e-5; step /= 2) {
    rate += sumValues(getPartsSec(rate)) < totalSec ? step : -step;
  }
  return getPartsSec(rate);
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
function needsFieldTurn(player: PlayerState, halves: readonly RemainingHalf[]): boolean {
  return (
    hasGoalkeeperTime(player, halves) &&
    player.courtSec === player.goalkeeperSec &&
    halves.some((half) => half.goalkeeperId !== player.playerId)
  );
}

/** Returns for each of players the field time that would end their day on its fair share, and the least that they must get. */
export function getFieldTargets(
  players: readonly PlayerState[],
  halves: readonly RemainingHalf[],
  fieldSec: number,
  dayTimes: readonly PlayingTime[],
): { targetSec: number; minSec: number }[] {
  const remainingSec = halves.at(-1)!.endSec - halves[0]!.startSec;
  // Which player has the court time does not affect the rate, so fieldSec is spread evenly.
  const finalTimes = players.map((player) => {
    const { playerId } = player;
    const plannedSec = getPlannedGoalkeeperSec(halves, playerId);
    const eligibleSec = Math.max(0, remainingSec - player.suspensionRemainingSec);
    return {
      playerId,
      plannedSec,
      maxSec: Math.max(0, eligibleSec - plannedSec),
      eligibleSec: player.eligibleSec + eligibleSec,
      goalkeeperSec: player.goalkeeperSec + plannedSec,
      courtSec: player.courtSec + plannedSec + fieldSec / players.length,
    };
  });
  const matchRate = getShareRate(finalTimes);
  const allocations = players.map((player, index): TimeAllocation => {
    const { eligibleSec, plannedSec, maxSec } = finalTimes[index]!;
    const courtSec = player.courtSec + plannedSec;
    const earlier = dayTimes.find(({ playerId }) => playerId === player.playerId);
    // Earlier matches never cut a player below half of this match's share.
    const halfShareSec = earlier
      ? Math.ceil((matchRate * eligibleSec) / 2) + HALF_SHARE_MARGIN_SEC
      : 0;
    const turnSec = needsFieldTurn(player, halves) ? MIN_BLOCK_SEC : 0;
    return {
      eligibleSec: eligibleSec + (earlier?.eligibleSec ?? 0),
      courtSec: courtSec + (earlier?.courtSec ?? 0),
      minSec: Math.min(Math.max(turnSec, halfShareSec - courtSec), maxSec),
      maxSec,
    };
  });
  return divideTime(allocations, fieldSec).map((targetSec, index) => ({
    targetSec,
    minSec: allocations[index]!.minSec,
  }));
}
