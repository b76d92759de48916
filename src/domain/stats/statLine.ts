import { createEventCounts, type EventCounts } from '../match/events';
import { DEFICIT_MARK_SEC, type FairTime, getDeficitSec } from '../rotation/fairShare';

/** A player's figures for one match or the sum over several. */
export interface StatLine {
  courtSec: number;
  benchSec: number;
  goalkeeperSec: number;
  counts: EventCounts;
}

/** A ratio is null when its denominator is 0. */
export function getRatio(numerator: number, denominator: number): number | null {
  return denominator === 0 ? null : numerator / denominator;
}

export function countGoals({ counts }: StatLine): number {
  return counts.goal + counts.sevenGoal;
}

export function countSevenThrows({ counts }: StatLine): number {
  return counts.sevenGoal + counts.sevenMiss;
}

export function countShots(line: StatLine): number {
  return line.counts.goal + line.counts.miss + countSevenThrows(line);
}

export function getShootingRatio(line: StatLine): number | null {
  return getRatio(countGoals(line), countShots(line));
}

export function getSevenConversion(line: StatLine): number | null {
  return getRatio(line.counts.sevenGoal, countSevenThrows(line));
}

/** Returns court time as a share of the time for which the player was available. */
export function getCourtShare({ courtSec, benchSec }: StatLine): number | null {
  return getRatio(courtSec, courtSec + benchSec);
}

/** Returns the deficit in whole seconds, or 0 if that is below DEFICIT_MARK_SEC. */
export function getMarkedDeficitSec(time: Pick<FairTime, 'courtSec' | 'fairShareSec'>): number {
  const deficitSec = Math.round(getDeficitSec(time));
  return deficitSec >= DEFICIT_MARK_SEC ? deficitSec : 0;
}

/** Names each count, because a loop over the types takes several times as long without a JIT. */
export function sumStatLines(lines: readonly StatLine[]): StatLine {
  const totalCounts = createEventCounts();
  const total = { courtSec: 0, benchSec: 0, goalkeeperSec: 0, counts: totalCounts };
  for (const { courtSec, benchSec, goalkeeperSec, counts } of lines) {
    total.courtSec += courtSec;
    total.benchSec += benchSec;
    total.goalkeeperSec += goalkeeperSec;
    totalCounts.goal += counts.goal;
    totalCounts.sevenGoal += counts.sevenGoal;
    totalCounts.sevenMiss += counts.sevenMiss;
    totalCounts.miss += counts.miss;
    totalCounts.save += counts.save;
    totalCounts.twoMin += counts.twoMin;
    totalCounts.yellow += counts.yellow;
    totalCounts.red += counts.red;
  }
  return total;
}
