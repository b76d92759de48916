import type { Match } from '../match/match';
import { summarizeMatch } from '../stats/matchSummary';
import { getSeasonStartDate } from '../time';
import {
  type FairTime,
  getDeficitSec,
  type PlayingTime,
  sumFairTimes,
  sumTimes,
} from './fairShare';

/** Returns each player's time in each started match of date. */
export function getDayTimes(matches: readonly Match[], date: string, nowMs: number): PlayingTime[] {
  return matches.flatMap((match) =>
    match.date === date && match.state !== 'setup' ? summarizeMatch(match, nowMs).players : [],
  );
}

/** matches are one team's, here and below. The result is keyed by playerId. */
export function getDayFairTimes(matches: readonly Match[], date: string, nowMs: number) {
  return sumFairTimes(getDayTimes(matches, date, nowMs));
}

/** Returns the sums over the days of matches; each day's shares are computed from its totals. */
export function getPeriodFairTimes(
  matches: readonly Match[],
  nowMs: number,
): Map<string, FairTime> {
  const timesByDate = new Map<string, (readonly FairTime[])[]>();
  for (const match of matches) {
    if (match.state === 'setup') continue;
    const { players } = summarizeMatch(match, nowMs);
    timesByDate.set(match.date, [...(timesByDate.get(match.date) ?? []), players]);
  }
  // The shares of a day's only match are already the day's.
  return sumTimes(
    [...timesByDate.values()].flatMap((times) =>
      times.length === 1 ? times[0]! : [...sumFairTimes(times.flat()).values()],
    ),
  );
}

/** Returns the fair times of the season that includes date, up to the day before it. */
export function getSeasonFairTimes(matches: readonly Match[], date: string, nowMs: number) {
  const startDate = getSeasonStartDate(date);
  const seasonMatches = matches.filter((match) => match.date >= startDate && match.date < date);
  return getPeriodFairTimes(seasonMatches, nowMs);
}

/** Returns whole seconds, so that equal deficits compare as equal. */
export function findDeficitSec(times: ReadonlyMap<string, FairTime>, playerId: string): number {
  const time = times.get(playerId);
  return time ? Math.round(getDeficitSec(time)) : 0;
}

/** Sorts players for a match on date: most owed that day first, then most owed over the season. */
export function sortByOwed<Item extends { playerId: string }>(
  players: readonly Item[],
  matches: readonly Match[],
  date: string,
  nowMs: number,
): Item[] {
  const dayTimes = getDayFairTimes(matches, date, nowMs);
  const seasonTimes = getSeasonFairTimes(matches, date, nowMs);
  return [...players].sort(
    ({ playerId: leftId }, { playerId: rightId }) =>
      findDeficitSec(dayTimes, rightId) - findDeficitSec(dayTimes, leftId) ||
      findDeficitSec(seasonTimes, rightId) - findDeficitSec(seasonTimes, leftId),
  );
}
