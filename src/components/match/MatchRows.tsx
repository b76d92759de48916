import { StyleSheet, View } from 'react-native';

import { useLocale } from '@/context/LocaleProvider';
import { getFormatLabel } from '@/domain/formations/formation';
import { getClockPhase, getElapsedSec, isHalfInProgress } from '@/domain/match/clock';
import type { Match } from '@/domain/match/match';
import { formatScore, type Score } from '@/domain/match/replay';
import { getMatchResult } from '@/domain/stats/matchSummary';
import { formatClock } from '@/domain/time';
import { type MatchProps, useMatchValue } from '@/hooks/useMatch';
import { joinParts, NO_VALUE } from '@/locales/formatters';
import { colors, sizes, spacing } from '@/theme';

import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { ChevronRightIcon } from '../ui/icons';
import { layout } from '../ui/layout';
import { ListRow } from '../ui/ListRow';
import { Tappable } from '../ui/Tappable';
import { getOpponentLabel } from '@/locales/matchLabels';

interface MatchRowProps {
  match: Match;
  score: Score;
  onPress(): void;
  onLongPress(): void;
}

function ClockStatus({ matchId }: MatchProps) {
  const { t } = useLocale();
  const status = useMatchValue(matchId, (match, nowMs) =>
    joinParts(
      t(`phases.${getClockPhase(match, nowMs)}`),
      isHalfInProgress(match) &&
        joinParts(
          t('match.half', { half: match.currentHalf }),
          formatClock(getElapsedSec(match, nowMs)),
        ),
    ),
  );
  return (
    <AppText variant="smallLabel" color="accent" style={layout.shrink}>
      {status}
    </AppText>
  );
}

export function UnfinishedMatchCard({ match, score, ...pressProps }: MatchRowProps) {
  const { t, formatDate } = useLocale();
  const isStarted = match.state !== 'setup';
  const title = getOpponentLabel(t, match);
  const caption = joinParts(formatDate(match.date), getFormatLabel(match.format));
  return (
    <Tappable
      testID="match-row"
      label={joinParts(t(`phases.${match.state}`), title, caption, isStarted && formatScore(score))}
      style={[layout.box, layout.row, layout.panelPadding, isStarted && styles.started]}
      {...pressProps}
    >
      <View style={styles.details}>
        <View style={layout.row}>
          {match.state === 'running' && <View style={styles.liveDot} />}
          <ClockStatus matchId={match.id} />
        </View>
        <AppText variant="heading">{title}</AppText>
        <AppText variant="caption">{caption}</AppText>
      </View>
      {isStarted && <AppText variant="title">{formatScore(score)}</AppText>}
      <ChevronRightIcon size={sizes.icon} color={colors.textPrimary} />
    </Tappable>
  );
}

export function PlayedMatchRow({ match, score, ...pressProps }: MatchRowProps) {
  const { t, formatDate } = useLocale();
  const result = getMatchResult(match, score);
  const title = getOpponentLabel(t, match);
  const caption = joinParts(formatDate(match.date), getFormatLabel(match.format));
  const scoreText = result ? formatScore(score) : t('matches.noScore');
  return (
    <ListRow
      testID="match-row"
      title={title}
      caption={caption}
      label={joinParts(title, caption, result && t(`matches.${result}`), scoreText)}
      leading={
        <Badge
          size="small"
          value={result ? t(`matches.${result}Short`) : NO_VALUE}
          color={result === 'won' ? 'accent' : 'textPrimary'}
        />
      }
      trailing={<AppText variant={result ? 'heading' : 'caption'}>{scoreText}</AppText>}
      {...pressProps}
    />
  );
}

const styles = StyleSheet.create({
  started: { backgroundColor: colors.accentSurface, borderColor: colors.accent },
  details: { flex: 1, gap: 2 },
  liveDot: {
    width: spacing.small,
    height: spacing.small,
    borderRadius: spacing.tiny,
    backgroundColor: colors.accent,
  },
});
