import type { Match } from '../match/match';
import { getDayTimes, getSeasonFairTimes } from './dayFairness';
import { type FairTime, type PlayingTime, sumTimes } from './fairShare';

/** What the team's other matches contribute to the rotation of one match. */
export interface RotationContext {
  /** The totals of the day's other matches. */
  dayTimes: readonly PlayingTime[];
  seasonTimes: ReadonlyMap<string, FairTime>;
}

export function getRotationContext(
  match: Match,
  teamMatches: readonly Match[],
  nowMs: number,
): RotationContext {
  const otherMatches = teamMatches.filter(({ id }) => id !== match.id);
  return {
    dayTimes: [...sumTimes(getDayTimes(otherMatches, match.date, nowMs)).values()],
    seasonTimes: getSeasonFairTimes(otherMatches, match.date, nowMs),
  };
}
