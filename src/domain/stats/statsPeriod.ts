import type { Match } from '../match/match';
import type { Team } from '../teams/team';
import { getSeasonStartDate } from '../time';

/** Inclusive YYYY-MM-DD bounds. */
export interface DateRange {
  from?: string;
  to?: string;
}

/** Returns the first day of the team's "fromDate" period, whether or not that is selected. */
export function getStatsFromDate(team: Team, today: string): string {
  return team.statsFromDate ?? getSeasonStartDate(today);
}

export function getStatsRange(team: Team, today: string): DateRange {
  if (team.statsPeriod === 'today') return { from: today, to: today };
  return team.statsPeriod === 'fromDate' ? { from: getStatsFromDate(team, today) } : {};
}

/** Returns the started matches within range; a match in setup counts nowhere. */
export function selectCountedMatches(matches: readonly Match[], range: DateRange = {}): Match[] {
  return matches.filter(
    ({ state, date }) =>
      state !== 'setup' && date >= (range.from ?? date) && date <= (range.to ?? date),
  );
}
