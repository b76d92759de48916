import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColumnKey, COLUMNS } from '@/components/stats/columns';
import { StatTable } from '@/components/stats/StatTable';
import { AppText } from '@/components/ui/AppText';
import { Choice } from '@/components/ui/Choice';
import { DateField } from '@/components/ui/DateField';
import { EmptyState, LoadingState } from '@/components/ui/EmptyState';
import { ChartColumnIcon } from '@/components/ui/icons';
import { layout } from '@/components/ui/layout';
import { Screen } from '@/components/ui/Screen';
import { useData } from '@/context/appContext';
import { useLocale } from '@/context/LocaleProvider';
import { getSeasonStartDate } from '@/domain/time';
import { useSeasonStats } from '@/hooks/useSeasonStats';
import { fontScaleLimits, spacing } from '@/theme';

const COLUMN_KEYS = Object.keys(COLUMNS) as ColumnKey[];

const PERIODS = [
  { period: 'all', labelKey: 'stats.allMatches' },
  { period: 'today', labelKey: 'common.today' },
  { period: 'fromDate', labelKey: 'stats.fromDate' },
] as const;

export function StatsScreen() {
  const { t, today } = useLocale();
  const isHistoryLoaded = useData((state) => state.isHistoryLoaded);
  const [selectedPeriod, setSelectedPeriod] = useState<(typeof PERIODS)[number]['period']>('all');
  const [fromDate, setFromDate] = useState(() => getSeasonStartDate(today));
  const dateRanges = { all: {}, today: { from: today, to: today }, fromDate: { from: fromDate } };
  const { rows, matchCount } = useSeasonStats(dateRanges[selectedPeriod]);

  if (!isHistoryLoaded || (selectedPeriod === 'all' && matchCount === 0)) {
    return (
      <Screen isTab title={t('tabs.stats')}>
        {isHistoryLoaded ? (
          <EmptyState
            icon={ChartColumnIcon}
            title={t('stats.emptyTitle')}
            message={t('stats.emptyMessage')}
          />
        ) : (
          <LoadingState />
        )}
      </Screen>
    );
  }

  return (
    <Screen
      isTab
      title={t('tabs.stats')}
      actions={
        <AppText testID="stats-match-count" variant="caption">
          {t('common.matchCount', { count: matchCount })}
        </AppText>
      }
    >
      <View style={[layout.fill, layout.pagePadding, layout.sections]}>
        <View role="radiogroup" style={styles.periods}>
          {PERIODS.map(({ period, labelKey }) => (
            <Choice
              key={period}
              testID={`period-${period}`}
              role="radio"
              label={t(labelKey)}
              isChecked={period === selectedPeriod}
              onPress={() => setSelectedPeriod(period)}
              style={[layout.centered, styles.period]}
            >
              <AppText
                variant="label"
                color={period === selectedPeriod ? 'accent' : 'textPrimary'}
                maxFontSizeMultiplier={fontScaleLimits.fixed}
                style={layout.centeredText}
              >
                {t(labelKey)}
              </AppText>
            </Choice>
          ))}
        </View>
        {selectedPeriod === 'fromDate' && (
          <DateField label={t('stats.fromDate')} date={fromDate} onChange={setFromDate} />
        )}
        {matchCount === 0 ? (
          <EmptyState
            icon={ChartColumnIcon}
            title={t('stats.emptyPeriodTitle')}
            message={t('stats.emptyPeriodMessage')}
          />
        ) : (
          <StatTable rows={rows} columnKeys={COLUMN_KEYS} rowTestId="stats-row" isScrollable />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  periods: { flexDirection: 'row' },
  period: { flex: 1, paddingHorizontal: spacing.tiny },
});
