/** The amber mark appears from this deficit. */
export const DEFICIT_MARK_SEC = 180;

/** A player's times in one match, or their sum over the matches of one day. */
export interface PlayingTime {
  playerId: string;
  courtSec: number;
  /** The part of courtSec spent in the goalkeeper slot. */
  goalkeeperSec: number;
  /** The match time for which the player was present, not suspended and not sent off. */
  eligibleSec: number;
}

export interface FairTime extends PlayingTime {
  /** Not rounded, so that the deficits add up to zero. */
  fairShareSec: number;
}

/** Returns the rate at which the fair shares of times add up to their court time. */
export function getShareRate(times: readonly PlayingTime[]): number {
  let rate = Infinity;
  // Each pass fixes the players whose time in goal exceeds their share, which lowers the rate.
  for (;;) {
    let sharedSec = 0;
    let eligibleSec = 0;
    for (const time of times) {
      sharedSec += time.courtSec;
      if (time.goalkeeperSec > rate * time.eligibleSec) sharedSec -= time.goalkeeperSec;
      else eligibleSec += time.eligibleSec;
    }
    const nextRate = eligibleSec === 0 ? 0 : sharedSec / eligibleSec;
    if (nextRate >= rate) return rate;
    rate = nextRate;
  }
}

export function getFairShareSec(time: PlayingTime, rate: number): number {
  return Math.max(time.goalkeeperSec, rate * time.eligibleSec);
}

/** Returns the time that a player is owed; negative when they are over their share. */
export function getDeficitSec(time: Pick<FairTime, 'fairShareSec' | 'courtSec'>): number {
  return time.fairShareSec - time.courtSec;
}

/** Adds up times by playerId. */
export function sumTimes(times: readonly (PlayingTime & Partial<FairTime>)[]) {
  const totals = new Map<string, FairTime>();
  for (const { playerId, courtSec, goalkeeperSec, eligibleSec, fairShareSec = 0 } of times) {
    const total = totals.get(playerId);
    if (total) {
      total.courtSec += courtSec;
      total.goalkeeperSec += goalkeeperSec;
      total.eligibleSec += eligibleSec;
      total.fairShareSec += fairShareSec;
    } else {
      totals.set(playerId, { playerId, courtSec, goalkeeperSec, eligibleSec, fairShareSec });
    }
  }
  return totals;
}

/** Adds up times by playerId and computes the fair shares once, from those totals. */
export function sumFairTimes(times: readonly PlayingTime[]): Map<string, FairTime> {
  const totals = sumTimes(times);
  const rate = getShareRate([...totals.values()]);
  totals.forEach((total) => (total.fairShareSec = getFairShareSec(total, rate)));
  return totals;
}
