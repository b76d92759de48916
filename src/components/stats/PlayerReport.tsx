import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';

import { useLocale } from '@/context/LocaleProvider';
import {
  countGoalkeeperTurns,
  countStarts,
  getGoalsPerMatch,
  getScoredAppearances,
  type PlayerStats,
} from '@/domain/stats/seasonStats';
import {
  countGoals,
  countSevenThrows,
  countShots,
  getSevenConversion,
  getShootingRatio,
} from '@/domain/stats/statLine';
import type { PlayerCardData } from '@/hooks/useSeasonStats';
import { joinParts } from '@/locales/formatters';
import { gradients } from '@/theme';

import { FORM_MATCH_COUNT, FormChart } from '../charts/FormChart';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Deferred } from '../ui/Deferred';
import { Grid } from '../ui/Grid';
import { layout } from '../ui/layout';
import { Panel } from '../ui/Panel';
import { type ColumnKey, createCellFormatters, omitEmptyColumns } from './columns';
import { Metric } from './Metrics';
import { PeriodSelector } from './PeriodSelector';
import { PlayerTimePanel } from './PlayerTimePanel';

const GOALKEEPER_KEYS: ColumnKey[] = ['saves', 'conceded', 'saveRatio'];
// prettier-ignore
const TOTAL_KEYS: ColumnKey[] = [
  'court', 'bench', 'share', 'twoMin', 'yellow', 'red', 'misses', 'saves',
];

function PlayerHeading({ stats }: { stats: PlayerStats }) {
  const { t } = useLocale();
  const matchCount = stats.appearances.length;
  const turnCount = countGoalkeeperTurns(stats);
  return (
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
        <AppText testID="player-appearances" variant="caption">
          {joinParts(
            stats.isFormer && t('stats.formerPlayer'),
            t('common.matchCount', { count: matchCount }),
            matchCount > 0 && t('playerCard.startCount', { count: countStarts(stats) }),
            turnCount > 0 && t('playerCard.goalkeeperTurnCount', { count: turnCount }),
          )}
        </AppText>
      </View>
    </LinearGradient>
  );
}

function ShootingReport({ stats }: { stats: PlayerStats }) {
  const { t, today, formatPercent, formatDecimal, formatShortDate } = useLocale();
  const formatRatio = (part: number, total: number) =>
    total > 0 ? t('playerCard.ratio', { part, total }) : '';
  const formColumns = getScoredAppearances(stats)
    .slice(0, FORM_MATCH_COUNT)
    .reverse()
    .map(({ match, line }) => ({
      label: match.date === today ? t('common.today') : formatShortDate(match.date),
      value: countGoals(line),
    }));
  return (
    <>
      <View style={layout.buttonRow}>
        <Metric isTile testID="total-goals" label={t('columns.goals')} value={countGoals(stats)} />
        <Metric
          isTile
          testID="goals-per-match"
          label={t('playerCard.goalsPerMatch')}
          value={formatDecimal(getGoalsPerMatch(stats))}
        />
        <Metric
          isTile
          testID="shooting-ratio"
          label={t('playerCard.shootingRatio')}
          value={formatPercent(getShootingRatio(stats))}
          caption={formatRatio(countGoals(stats), countShots(stats))}
        />
        <Metric
          isTile
          testID="seven-conversion"
          label={t('columns.sevens')}
          value={formatPercent(getSevenConversion(stats))}
          caption={formatRatio(stats.counts.sevenGoal, countSevenThrows(stats))}
        />
      </View>
      {formColumns.length > 0 && (
        <Panel title={t('playerCard.form')} caption={t('playerCard.formCaption')}>
          <FormChart columns={formColumns} />
        </Panel>
      )}
    </>
  );
}

function Totals({ stats, isScoreKept }: Pick<PlayerCardData, 'stats' | 'isScoreKept'>) {
  const formatters = useLocale();
  const { t } = formatters;
  const { formatTime, formatCell } = createCellFormatters([stats], formatters);
  const isGoalkeeper = stats.goalkeeperSec > 0 || stats.concededCount !== null;
  const areZerosShown = isScoreKept && stats.appearances.length > 0;
  const renderMetrics = (keys: ColumnKey[]) =>
    (areZerosShown ? keys : omitEmptyColumns(keys, [stats])).map((key) => (
      <Metric
        key={key}
        testID={`total-${key}`}
        label={t(`columns.${key}`)}
        value={formatCell(key, stats)}
      />
    ));
  return (
    <>
      {isGoalkeeper && (
        <Panel title={t('match.goalkeeper')}>
          <View style={layout.buttonRow}>
            <Metric
              testID="total-in-goal"
              label={t('playerCard.timeInGoal')}
              value={formatTime(stats.goalkeeperSec)}
            />
            {renderMetrics(GOALKEEPER_KEYS)}
          </View>
        </Panel>
      )}
      <Panel title={t('playerCard.totals')}>
        <Grid columnCount={3}>
          {renderMetrics(TOTAL_KEYS.filter((key) => !isGoalkeeper || key !== 'saves'))}
        </Grid>
      </Panel>
    </>
  );
}

export function PlayerReport({ teamId, stats, fairShareSec, isScoreKept }: PlayerCardData) {
  return (
    <>
      <PlayerHeading stats={stats} />
      <PeriodSelector teamId={teamId} />
      <PlayerTimePanel stats={stats} fairShareSec={fairShareSec} />
      {(isScoreKept || countShots(stats) > 0) && <ShootingReport stats={stats} />}
      <Deferred>
        <Totals stats={stats} isScoreKept={isScoreKept} />
      </Deferred>
    </>
  );
}
