import { StyleSheet, View } from 'react-native';

import { useData } from '@/context/appContext';
import { useLocale } from '@/context/LocaleProvider';
import { getFormatLabel } from '@/domain/formations/formation';
import { formatHalfLength } from '@/domain/forms/fields';
import {
  getClockPhase,
  getElapsedSec,
  isHalfInProgress,
  isOvertimeExcessive,
} from '@/domain/match/clock';
import type { Match } from '@/domain/match/match';
import { formatResult, getMatchResult, summarizeMatch } from '@/domain/stats/matchSummary';
import { formatClock } from '@/domain/time';
import { type MatchProps, useMatchValue, useReplay } from '@/hooks/useMatch';
import { useTeam } from '@/hooks/useTeam';
import { joinParts, NO_VALUE } from '@/locales/formatters';
import { getHalfLabel, getOpponentLabel, getPhaseLabel, getTeamLabel } from '@/locales/matchLabels';
import { colors, fontScaleLimits, sizes, spacing } from '@/theme';

import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { CalendarDaysIcon, ChevronRightIcon, TriangleAlertIcon } from '../ui/icons';
import { layout } from '../ui/layout';
import { ListRow } from '../ui/ListRow';
import { Tappable } from '../ui/Tappable';

interface MatchRowProps {
  match: Match;
  onPress(): void;
  onLongPress(): void;
}

function ClockStatus({ matchId }: MatchProps) {
  const { t } = useLocale();
  const status = useMatchValue(matchId, (match, nowMs) =>
    joinParts(
      getPhaseLabel(t, match, getClockPhase(match, nowMs)),
      isHalfInProgress(match) &&
        !match.shootout &&
        joinParts(
          getHalfLabel(t, match, match.currentHalf),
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

export function LiveMatchCard({ match, ...pressProps }: MatchRowProps) {
  const { t, formatDate } = useLocale();
  const team = useTeam(match.teamId);
  const hasMultipleTeams = useData((state) => state.teams.length > 1);
  const isOverrun = useMatchValue(match.id, isOvertimeExcessive);
  const replay = useReplay(match);
  const scoreText = match.isScoreKept && formatResult(match, replay);
  const warning = isOverrun && t('matches.clockLeftRunning');
  const title = getOpponentLabel(t, match);
  const caption = joinParts(
    hasMultipleTeams && getTeamLabel(t, team),
    formatDate(match.date),
    getFormatLabel(match.format),
  );
  return (
    <Tappable
      testID="match-row"
      label={joinParts(getPhaseLabel(t, match, match.state), title, caption, scoreText, warning)}
      style={[layout.box, layout.stack, layout.panelPadding, styles.liveCard]}
      {...pressProps}
    >
      <View style={layout.row}>
        <View style={styles.details}>
          <View style={layout.row}>
            {match.state === 'running' && <View style={styles.liveDot} />}
            <ClockStatus matchId={match.id} />
          </View>
          <AppText variant="heading">{title}</AppText>
          <AppText variant="caption">{caption}</AppText>
        </View>
        {!!scoreText && <AppText variant="title">{scoreText}</AppText>}
        <ChevronRightIcon size={sizes.icon} color={colors.textPrimary} />
      </View>
      {!!warning && (
        <View testID="overrun-warning" style={layout.row}>
          <TriangleAlertIcon size={sizes.smallIcon} color={colors.warning} />
          <AppText variant="caption" color="warning" style={layout.fill}>
            {warning}
          </AppText>
        </View>
      )}
    </Tappable>
  );
}

export function PreparedMatchRow({ match, ...pressProps }: MatchRowProps) {
  const { t, today, language, formatDate } = useLocale();
  const isPast = match.date < today;
  const title = getOpponentLabel(t, match);
  const format = getFormatLabel(match.format);
  const caption = isPast
    ? joinParts(formatDate(match.date), format, t('matches.notPlayed'))
    : joinParts(
        format,
        t('matches.length', {
          halves: match.halves,
          minutes: formatHalfLength(match.halfLengthSec, language),
        }),
        t('common.playerCount', {
          count: match.roster.filter((entry) => !entry.isLateArrival).length,
        }),
      );
  return (
    <ListRow
      testID="match-row"
      title={title}
      caption={caption}
      label={joinParts(match.startTime, title, caption, !isPast && formatDate(match.date))}
      leading={
        <View style={styles.leading}>
          {match.startTime && !isPast ? (
            <AppText variant="label" maxFontSizeMultiplier={fontScaleLimits.fixed}>
              {match.startTime}
            </AppText>
          ) : (
            <CalendarDaysIcon size={sizes.icon} color={colors.textSecondary} style={styles.icon} />
          )}
        </View>
      }
      trailing={<ChevronRightIcon size={sizes.icon} color={colors.textPrimary} />}
      {...pressProps}
    />
  );
}

export function PlayedMatchRow({ match, ...pressProps }: MatchRowProps) {
  const { t, today, formatDate } = useLocale();
  const score = useData((state) => summarizeMatch(match, state.nowMs));
  const result = getMatchResult(match, score);
  const title = getOpponentLabel(t, match);
  const caption = joinParts(
    (match.date >= today && match.startTime) || formatDate(match.date),
    getFormatLabel(match.format),
  );
  const scoreText = result ? formatResult(match, score) : t('matches.noScore');
  return (
    <ListRow
      testID="match-row"
      title={title}
      caption={caption}
      label={joinParts(title, caption, result && t(`matches.${result}`), scoreText)}
      leading={
        <View style={styles.leading}>
          <Badge
            size="small"
            value={result ? t(`matches.${result}Short`) : NO_VALUE}
            color={result === 'won' ? 'accent' : 'textPrimary'}
          />
        </View>
      }
      trailing={<AppText variant={result ? 'heading' : 'caption'}>{scoreText}</AppText>}
      {...pressProps}
    />
  );
}

const styles = StyleSheet.create({
  liveCard: { backgroundColor: colors.accentSurface, borderColor: colors.accent },
  details: { flex: 1, gap: 2 },
  leading: { minWidth: sizes.touchTarget },
  icon: { marginLeft: spacing.tiny },
  liveDot: {
    width: spacing.small,
    height: spacing.small,
    borderRadius: spacing.tiny,
    backgroundColor: colors.accent,
  },
});
