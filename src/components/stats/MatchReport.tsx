import { memo, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '@/context/LocaleProvider';
import { getFormatLabel } from '@/domain/formations/formation';
import type { Match } from '@/domain/match/match';
import { formatScore, type MatchReplay } from '@/domain/match/replay';
import { formatPlayer } from '@/domain/squad/player';
import { getMatchResult } from '@/domain/stats/matchSummary';
import { formatDuration } from '@/domain/time';
import { joinParts } from '@/locales/formatters';

import { PlayingTimeRow } from '../charts/PlayingTimeRow';
import { ScoreFlowChart } from '../charts/ScoreFlowChart';
import { getMatchTitle } from '@/locales/matchLabels';
import { AppText } from '../ui/AppText';
import { layout } from '../ui/layout';
import { Panel, PanelHeader } from '../ui/Panel';
import type { ColumnKey } from './columns';
import { StatTable } from './StatTable';

// prettier-ignore
const COLUMN_KEYS: ColumnKey[] = [
  'goals', 'sevens', 'misses', 'saves', 'twoMin', 'yellow', 'red', 'court', 'bench',
];

interface ReportProps {
  match: Match;
  replay: MatchReplay;
}

function Result({ match, replay }: ReportProps) {
  const { t } = useLocale();
  const breakScores = replay.halfScores.slice(0, -1).map(formatScore);
  return (
    <>
      <AppText testID="final-score" variant="display" style={styles.score}>
        <AppText variant="display" color="accent">
          {replay.ownScore}
        </AppText>
        –
        <AppText variant="display" color="opponent">
          {replay.oppScore}
        </AppText>
      </AppText>
      {breakScores.length > 0 && (
        <AppText testID="half-time-score" variant="caption">
          {t('summary.halfTimeScore', { score: joinParts(...breakScores) })}
        </AppText>
      )}
      <ScoreFlowChart match={match} replay={replay} />
    </>
  );
}

function PlayerTable({ replay }: Pick<ReportProps, 'replay'>) {
  const { t } = useLocale();
  // The table starts outside the viewport, so it follows the screen's first frame.
  const players = useDeferredValue<MatchReplay['players'] | null>(replay.players, null);
  return (
    <View>
      <PanelHeader title={t('summary.players')} />
      {players && <StatTable rows={players} columnKeys={COLUMN_KEYS} rowTestId="summary-row" />}
    </View>
  );
}

/** Everything on Summary above the timeline. A match with no goals leads with playing time. */
export const MatchReport = memo(function MatchReport({ match, replay }: ReportProps) {
  const { t, formatDate } = useLocale();
  const hasScore = getMatchResult(match, replay) !== null;
  const playersByTime = [...replay.players].sort((left, right) => right.courtSec - left.courtSec);
  return (
    <View style={layout.sections}>
      <View style={[layout.box, layout.panelPadding, layout.centered]}>
        <AppText variant={hasScore ? 'caption' : 'label'} style={layout.centeredText}>
          {joinParts(getMatchTitle(t, match), formatDate(match.date), getFormatLabel(match.format))}
        </AppText>
        {hasScore && <Result match={match} replay={replay} />}
      </View>
      <Panel
        title={t('summary.playingTime')}
        caption={`| ${t('match.evenShare', { time: formatDuration(replay.fairShareSec) })}`}
      >
        {playersByTime.map((player) => (
          <PlayingTimeRow
            key={player.playerId}
            label={formatPlayer(player)}
            player={player}
            scaleSec={replay.matchSec}
          />
        ))}
      </Panel>
      <PlayerTable replay={replay} />
    </View>
  );
});

const styles = StyleSheet.create({ score: { letterSpacing: 2 } });
