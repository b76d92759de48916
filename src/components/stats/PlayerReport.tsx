import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { View } from 'react-native';

import { useLocale } from '@/context/LocaleProvider';
import { type Appearance, getGoalsPerMatch, type PlayerStats } from '@/domain/stats/seasonStats';
import { countGoals, countSevenThrows, countShots, getCourtShare } from '@/domain/stats/statLine';
import { formatDuration } from '@/domain/time';
import { joinParts } from '@/locales/formatters';
import { gradients } from '@/theme';

import { FORM_MATCH_COUNT, FormChart } from '../charts/FormChart';
import { PlayingTimeRow } from '../charts/PlayingTimeRow';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Grid } from '../ui/Grid';
import { layout } from '../ui/layout';
import { Panel } from '../ui/Panel';
import { type ColumnKey, formatCell } from './columns';
import { Metric, RatioMetric } from './Metrics';

const TOTAL_KEYS: ColumnKey[] = ['bench', 'misses', 'saves', 'twoMin', 'yellow', 'red'];
const INITIAL_MATCH_COUNT = 10;

function MatchCharts({ stats: { appearances, courtSec } }: { stats: PlayerStats }) {
  const { t, formatDate } = useLocale();
  const [visibleCount, setVisibleCount] = useState(INITIAL_MATCH_COUNT);
  if (appearances.length === 0) {
    return (
      <Panel title={t('playerCard.form')}>
        <AppText color="textSecondary">{t('playerCard.noMatches')}</AppText>
      </Panel>
    );
  }
  const getLabel = ({ match }: Appearance) => match.opponent || formatDate(match.date);
  const formAppearances = appearances.slice(0, FORM_MATCH_COUNT).reverse();
  const visibleAppearances = appearances.slice(0, visibleCount);
  const scaleSec = Math.max(...visibleAppearances.map(({ line }) => line.courtSec + line.benchSec));
  return (
    <>
      <Panel title={t('playerCard.form')} caption={t('playerCard.formCaption')}>
        <FormChart
          columns={formAppearances.map((appearance) => ({
            label: getLabel(appearance),
            value: countGoals(appearance.line),
          }))}
        />
      </Panel>
      <Panel
        title={t('playerCard.courtTimePerMatch')}
        caption={t('playerCard.average', { time: formatDuration(courtSec / appearances.length) })}
      >
        {visibleAppearances.map((appearance) => (
          <PlayingTimeRow
            key={appearance.match.id}
            label={getLabel(appearance)}
            player={appearance.line}
            scaleSec={scaleSec}
          />
        ))}
        <AppText variant="caption">{t('playerCard.markerHint')}</AppText>
        {visibleCount < appearances.length && (
          <Button
            testID="show-more-matches"
            label={t('playerCard.showMore')}
            onPress={() => setVisibleCount(2 * visibleCount)}
          />
        )}
      </Panel>
    </>
  );
}

export function PlayerReport({ stats }: { stats: PlayerStats }) {
  const formatters = useLocale();
  const { t, formatPercent, formatDecimal, formatTotalTime } = formatters;
  const courtShare = getCourtShare(stats);
  return (
    <>
      <LinearGradient
        colors={gradients.hero}
        start={[0, 0]}
        end={[1, 0]}
        style={[layout.box, layout.row, layout.sections, layout.panelPadding]}
      >
        <Badge size="large" value={stats.shirtNumber} />
        <View style={layout.fill}>
          <AppText role="heading" variant="title">
            {stats.name}
          </AppText>
          <AppText variant="caption">
            {joinParts(
              stats.isFormer && t('stats.formerPlayer'),
              t('common.matchCount', { count: stats.appearances.length }),
              courtShare !== null &&
                t('playerCard.courtShare', { percent: formatPercent(courtShare) }),
            )}
          </AppText>
        </View>
      </LinearGradient>
      <View style={layout.columns}>
        <Metric isTile testID="total-goals" label={t('columns.goals')} value={countGoals(stats)} />
        <Metric
          isTile
          testID="goals-per-match"
          label={t('playerCard.goalsPerMatch')}
          value={formatDecimal(getGoalsPerMatch(stats))}
        />
        <Metric
          isTile
          testID="total-court"
          label={t('playerCard.courtTime')}
          value={formatTotalTime(stats.courtSec)}
        />
      </View>
      <Panel title={t('playerCard.shots')}>
        <RatioMetric
          testID="shooting-ratio"
          label={t('playerCard.shootingRatio')}
          part={countGoals(stats)}
          total={countShots(stats)}
        />
        <RatioMetric
          testID="seven-conversion"
          label={t('playerCard.sevenConversion')}
          part={stats.counts.sevenGoal}
          total={countSevenThrows(stats)}
        />
      </Panel>
      <MatchCharts stats={stats} />
      <Panel title={t('playerCard.totals')}>
        <Grid columnCount={3}>
          {stats.goalkeeperSec > 0 && (
            <Metric
              testID="total-in-goal"
              label={t('playerCard.timeInGoal')}
              value={formatTotalTime(stats.goalkeeperSec)}
            />
          )}
          {TOTAL_KEYS.map((key) => (
            <Metric
              key={key}
              testID={`total-${key}`}
              label={t(`columns.${key}`)}
              value={formatCell(key, stats, formatters)}
            />
          ))}
        </Grid>
      </Panel>
    </>
  );
}
