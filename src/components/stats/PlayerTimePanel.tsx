import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '@/context/LocaleProvider';
import type { Appearance } from '@/domain/stats/seasonStats';
import { getMarkedDeficitSec } from '@/domain/stats/statLine';
import { formatDuration } from '@/domain/time';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { PlayerCardData } from '@/hooks/useSeasonStats';
import { getOpponentLabel } from '@/locales/matchLabels';
import { spacing } from '@/theme';

import { PlayingTimeRow } from '../charts/PlayingTimeRow';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { layout } from '../ui/layout';
import { Panel, PanelHeader } from '../ui/Panel';

const INITIAL_ROW_COUNT = 4;
const PAGE_ROW_COUNT = 15;

function AppearanceRow({ match, line, scaleSec }: Appearance & { scaleSec: number }) {
  const { t, formatDate } = useLocale();
  const navigation = useAppNavigation();
  const routeName = match.state === 'finished' ? 'Summary' : 'LiveMatch';
  return (
    <PlayingTimeRow
      testID="player-match-row"
      title={getOpponentLabel(t, match)}
      caption={formatDate(match.date)}
      time={line}
      scaleSec={scaleSec}
      onPress={() => navigation.navigate(routeName, { matchId: match.id })}
    />
  );
}

/** A player's minutes against the period's fair share, and one row per match, newest first. */
export function PlayerTimePanel({
  stats,
  fairShareSec,
}: Pick<PlayerCardData, 'stats' | 'fairShareSec'>) {
  const { t } = useLocale();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const { appearances, courtSec } = stats;
  if (appearances.length === 0) {
    return (
      <Panel title={t('summary.playingTime')}>
        <AppText color="textSecondary">{t('stats.emptyPeriodTitle')}</AppText>
      </Panel>
    );
  }
  const deficitSec = getMarkedDeficitSec({ courtSec, fairShareSec });
  // A single remaining row takes no more room than the button would.
  const hasMore = appearances.length > rowCount + 1;
  const rows = hasMore ? appearances.slice(0, rowCount) : appearances;
  const scaleSec = Math.max(...rows.map(({ line }) => line.courtSec + line.benchSec));
  return (
    <View>
      <PanelHeader title={t('summary.playingTime')} caption={`| ${t('playerCard.fairShare')}`} />
      <View accessible style={[layout.box, layout.attached, layout.panelPadding, styles.total]}>
        <AppText testID="played-minutes" variant="title">
          {t('playerCard.minutes', { minutes: Math.round(courtSec / 60) })}
        </AppText>
        <AppText testID="fair-minutes" color="textSecondary" style={styles.fairShare}>
          {t('playerCard.fairMinutes', { minutes: Math.round(fairShareSec / 60) })}
        </AppText>
        {deficitSec > 0 && (
          <AppText testID="total-deficit" variant="smallLabel" color="warning">
            {t('summary.owed', { time: formatDuration(deficitSec) })}
          </AppText>
        )}
      </View>
      {rows.map((appearance) => (
        <AppearanceRow key={appearance.match.id} {...appearance} scaleSec={scaleSec} />
      ))}
      {hasMore && (
        <Button
          testID="show-more-matches"
          isCompact
          label={t('playerCard.showMore')}
          onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
          style={layout.attached}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  total: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.small,
  },
  fairShare: { flexGrow: 1, flexShrink: 1 },
});
