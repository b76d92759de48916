import type { Match } from '../match/match';
import { findDeficitSec, getDayFairTimes } from '../rotation/dayFairness';

/** Sorts after every HH:mm. */
const NO_START_TIME = '24:00';

export function isInProgress({ state }: Match): boolean {
  return state !== 'setup' && state !== 'finished';
}

/** Orders matches soonest first. Within a day: as they were played, then by start time. */
export function compareSchedule(left: Match, right: Match): number {
  const [leftKey, rightKey] = [left, right].map(({ date, state, startTime }) =>
    state === 'setup' ? date + (startTime ?? NO_START_TIME) : date,
  );
  if (leftKey !== rightKey) return leftKey! < rightKey! ? -1 : 1;
  return (left.startedAt ?? left.createdAt) - (right.startedAt ?? right.createdAt);
}

/** matches are one team's, here and below. */
export function findNextPreparedMatch(matches: readonly Match[], date: string): Match | undefined {
  return matches
    .filter((match) => match.state === 'setup' && match.date === date)
    .sort(compareSchedule)[0];
}

export interface ScheduleDay {
  date: string;
  matches: Match[];
}

/**
 * Splits matches, which are newest first, into the days from today on and the earlier matches.
 * Matches in progress are in neither.
 */
export function groupSchedule(matches: readonly Match[], today: string) {
  const listedMatches = matches.filter((match) => !isInProgress(match));
  const days: ScheduleDay[] = [];
  for (const match of listedMatches.filter(({ date }) => date >= today).sort(compareSchedule)) {
    if (days.at(-1)?.date !== match.date) days.push({ date: match.date, matches: [] });
    days.at(-1)!.matches.push(match);
  }
  return { days, pastMatches: listedMatches.filter(({ date }) => date < today) };
}

/** Maps each player who left on date, and has not been back since, to the match that they left. */
export function getDayDepartures(matches: readonly Match[], date: string): Map<string, Match> {
  const departures = new Map<string, Match>();
  const startedMatches = matches.filter((match) => match.date === date && match.state !== 'setup');
  for (const match of startedMatches.sort(compareSchedule)) {
    for (const entry of match.roster) if (!entry.isLateArrival) departures.delete(entry.playerId);
    for (const event of match.events.concat(match.breakEvents ?? [])) {
      if (event.type === 'playerDeparture') departures.set(event.playerId, match);
      if (event.type === 'playerArrival') departures.delete(event.playerId);
    }
  }
  return departures;
}

/** Returns the players who are owed time on date and are still there, most owed first. */
export function getOwedPlayerIds(matches: readonly Match[], date: string, nowMs: number): string[] {
  const times = getDayFairTimes(matches, date, nowMs);
  const departures = getDayDepartures(matches, date);
  return [...times.keys()]
    .filter((playerId) => findDeficitSec(times, playerId) > 0 && !departures.has(playerId))
    .sort((leftId, rightId) => findDeficitSec(times, rightId) - findDeficitSec(times, leftId));
}
