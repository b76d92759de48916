import { StyleSheet, View } from 'react-native';

import { HistoryStatus } from '@/components/app/HistoryStatus';
import { type ColumnKey, COLUMNS, omitEmptyColumns } from '@/components/stats/columns';
import { PeriodSelector } from '@/components/stats/PeriodSelector';
import { StatTable } from '@/components/stats/StatTable';
import { TeamPicker } from '@/components/teams/TeamPicker';
import { AppText } from '@/components/ui/AppText';
import { DateField } from '@/components/ui/DateField';
import { EmptyState } from '@/components/ui/EmptyState';
import { ChartColumnIcon } from '@/components/ui/icons';
import { layout } from '@/components/ui/layout';
import { Screen } from '@/components/ui/Screen';
import { useActions, useData } from '@/context/appContext';
import { useLocale } from '@/context/LocaleProvider';
import { useMatches } from '@/hooks/useMatch';
import { useSeasonStats } from '@/hooks/useSeasonStats';
import { useStatsPeriod } from '@/hooks/useStatsPeriod';
import { useTeam } from '@/hooks/useTeam';
import { spacing } from '@/theme';

const COLUMN_KEYS = Object.keys(COLUMNS) as ColumnKey[];

function PeriodStats({ teamId }: { teamId: string }) {
  const { t } = useLocale();
  const { updateTeam } = useActions();
  const { period, fromDate } = useStatsPeriod();
  const { rows, matches } = useSeasonStats();
  const unreadableCount = useData((state) => state.unreadableRecords.length);
  const isScoreKept = matches.some((match) => match.isScoreKept);
  const columnKeys = isScoreKept ? COLUMN_KEYS : omitEmptyColumns(COLUMN_KEYS, rows);
  return (
    <View style={[layout.fill, layout.pagePadding, layout.stack]}>
      <PeriodSelector />
      {period === 'fromDate' && (
        <DateField
          label={t('stats.fromDate')}
          date={fromDate}
          onChange={(statsFromDate) => updateTeam(teamId, { statsFromDate })}
        />
      )}
      <View style={styles.captions}>
        <AppText testID="stats-match-count" variant="smallLabel">
          {t('common.matchCount', { count: matches.length })}
        </AppText>
        {columnKeys.includes('goals') && (
          <AppText variant="caption">{t('stats.goalsHint')}</AppText>
        )}
      </View>
      {unreadableCount > 0 && (
        <AppText variant="caption" color="warning">
          {t('storage.unreadableCount', { count: unreadableCount })}
        </AppText>
      )}
      {matches.length === 0 ? (
        <EmptyState
          icon={ChartColumnIcon}
          title={t('stats.emptyPeriodTitle')}
          message={t('stats.emptyPeriodMessage')}
        />
      ) : (
        <StatTable rows={rows} columnKeys={columnKeys} rowTestId="stats-row" isScrollable />
      )}
    </View>
  );
}

export function StatsScreen() {
  const { t } = useLocale();
  const teamId = useTeam().id;
  const isHistoryLoaded = useData((state) => state.isHistoryLoaded);
  const hasStartedMatch = useMatches().some((match) => match.state !== 'setup');
  const content = hasStartedMatch ? (
    <PeriodStats key={teamId} teamId={teamId} />
  ) : (
    <EmptyState
      icon={ChartColumnIcon}
      title={t('stats.emptyTitle')}
      message={t('stats.emptyMessage')}
    />
  );
  return (
    <Screen isTab title={t('tabs.stats')} actions={<TeamPicker />}>
      {isHistoryLoaded ? content : <HistoryStatus />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  captions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.panel,
  },
});
