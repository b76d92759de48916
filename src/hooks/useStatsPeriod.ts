import { useLocale } from '@/context/LocaleProvider';
import { getStatsFromDate, getStatsRange } from '@/domain/stats/statsPeriod';

import { useTeam } from './useTeam';

/** Returns the period that the team's Stats, player cards and win record count. */
export function useStatsPeriod(teamId?: string) {
  const { t, today, formatShortDate } = useLocale();
  const team = useTeam(teamId);
  const fromDate = getStatsFromDate(team, today);
  const labels = {
    all: t('stats.allMatches'),
    today: t('common.today'),
    fromDate: t('stats.sinceDate', { date: formatShortDate(fromDate) }),
  };
  return {
    period: team.statsPeriod,
    range: getStatsRange(team, today),
    label: labels[team.statsPeriod],
    labels,
    fromDate,
  };
}
