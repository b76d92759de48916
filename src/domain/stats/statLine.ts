import { COUNTED_EVENT_TYPES, createEventCounts, type EventCounts } from '../match/events';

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

export function sumStatLines(lines: readonly StatLine[]): StatLine {
  const total = { courtSec: 0, benchSec: 0, goalkeeperSec: 0, counts: createEventCounts() };
  for (const line of lines) {
    total.courtSec += line.courtSec;
    total.benchSec += line.benchSec;
    total.goalkeeperSec += line.goalkeeperSec;
    for (const type of COUNTED_EVENT_TYPES) total.counts[type] += line.counts[type];
  }
  return total;
}
