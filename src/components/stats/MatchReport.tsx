import { StyleSheet, View } from 'react-native';

import { useLocale } from '@/context/LocaleProvider';
import { needsReview } from '@/domain/reports/timelineRows';
import { formatPlayer } from '@/domain/squad/player';
import { getMatchResult } from '@/domain/stats/matchSummary';
import { getSeasonStats } from '@/domain/stats/seasonStats';
import { formatDuration } from '@/domain/time';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useMountedRows } from '@/hooks/useIncrementalCount';
import { joinParts } from '@/locales/formatters';
import { colors, sizes } from '@/theme';

import { PlayingTimeRow } from '../charts/PlayingTimeRow';
import { AppText } from '../ui/AppText';
import { Deferred } from '../ui/Deferred';
import { ChevronRightIcon, TriangleAlertIcon } from '../ui/icons';
import { layout } from '../ui/layout';
import { Panel, PanelHeader } from '../ui/Panel';
import { Tappable } from '../ui/Tappable';
import { type ColumnKey, omitEmptyColumns } from './columns';
import { MatchResultPanel, type ReportProps } from './MatchResultPanel';
import { StatTable } from './StatTable';

/** Lower bounds for the heights of the screen's parts. */
const SURROUNDING_HEIGHT = 290;
const SCORE_HEIGHT = 170;
const MIN_ROW_HEIGHT = 28;

// prettier-ignore
const COLUMN_KEYS: ColumnKey[] = [
  'goals', 'sevens', 'misses', 'saves', 'conceded', 'saveRatio', 'twoMin', 'yellow', 'red',
  'court', 'bench',
];

function ReviewNotice({ match, replay }: ReportProps) {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const entries = replay.entries.filter(needsReview);
  if (entries.length === 0) return null;
  const flaggedCount = entries.filter((entry) => entry.conflict).length;
  const noScorerCount = entries.length - flaggedCount;
  const label = joinParts(
    flaggedCount > 0 && t('summary.flaggedCount', { count: flaggedCount }),
    noScorerCount > 0 && t('summary.noScorerCount', { count: noScorerCount }),
  );
  return (
    <Tappable
      testID="review-events"
      label={label}
      onPress={() => navigation.navigate('Timeline', { matchId: match.id, isReview: true })}
      style={[layout.box, layout.row, layout.panelPadding, styles.notice]}
    >
      <TriangleAlertIcon size={sizes.icon} color={colors.warning} />
      <AppText variant="label" style={layout.fill}>
        {label}
      </AppText>
      <ChevronRightIcon size={sizes.icon} color={colors.textPrimary} />
    </Tappable>
  );
}

function PlayerTable({ match }: Pick<ReportProps, 'match'>) {
  const { t } = useLocale();
  // The totals of a finished match do not depend on nowMs.
  const rows = getSeasonStats([], [match], 0);
  const columnKeys = match.isScoreKept ? COLUMN_KEYS : omitEmptyColumns(COLUMN_KEYS, rows);
  return (
    <View>
      <PanelHeader
        title={t('summary.players')}
        caption={columnKeys.includes('goals') ? t('stats.goalsHint') : ''}
      />
      <StatTable rows={rows} columnKeys={columnKeys} rowTestId="summary-row" />
    </View>
  );
}

function PlayingTimePanel({ match, replay }: ReportProps) {
  const { t } = useLocale();
  const players = useMountedRows(
    [...replay.players].sort((left, right) => right.courtSec - left.courtSec),
    SURROUNDING_HEIGHT + (getMatchResult(match, replay) ? SCORE_HEIGHT : 0),
    MIN_ROW_HEIGHT,
  );
  return (
    <Panel
      title={t('summary.playingTime')}
      caption={`| ${t('summary.fairShare', { time: formatDuration(replay.fairShareSec) })}`}
    >
      {players.map((player) => (
        <PlayingTimeRow
          key={player.playerId}
          testID={`playing-time-${player.shirtNumber}`}
          title={formatPlayer(player)}
          time={player}
          scaleSec={replay.matchSec}
        />
      ))}
    </Panel>
  );
}

/** Everything on Summary above the timeline. */
export function MatchReport({ match, replay }: ReportProps) {
  return (
    <View style={layout.sections}>
      <ReviewNotice match={match} replay={replay} />
      <MatchResultPanel match={match} replay={replay} />
      <PlayingTimePanel match={match} replay={replay} />
      <Deferred>
        <PlayerTable match={match} />
      </Deferred>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { borderColor: colors.warning, backgroundColor: colors.warningSurface },
});
