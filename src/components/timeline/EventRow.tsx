import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useActions } from '@/context/appContext';
import { useLocale } from '@/context/LocaleProvider';
import { isGoalType, type MatchEvent } from '@/domain/match/events';
import { findRosterEntry, type Match } from '@/domain/match/match';
import { formatScore, type TimelineEntry } from '@/domain/match/replay';
import { formatClock } from '@/domain/time';
import { joinParts } from '@/locales/formatters';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { type ColorName, colors, fontScaleLimits, sizes, spacing } from '@/theme';

import { EventIcon } from '../match/EventIcon';
import { describePlayers, describeRefusal } from '@/locales/matchLabels';
import { ScorerSheet } from '../match/ScorerSheet';
import { AppText } from '../ui/AppText';
import { ChevronDownIcon, ChevronUpIcon, TriangleAlertIcon } from '../ui/icons';
import { layout } from '../ui/layout';
import { Tappable, type TappableProps } from '../ui/Tappable';

interface RowFrameProps extends Omit<TappableProps, 'label' | 'children'> {
  event: MatchEvent;
  title: string;
  titleColor?: ColorName;
  caption: string;
  warning?: string | null;
  children: ReactNode;
}

function RowFrame({
  event,
  title,
  titleColor,
  caption,
  warning,
  children,
  style,
  ...props
}: RowFrameProps) {
  const time = formatClock(event.clockSec);
  return (
    <Tappable
      label={joinParts(time, title, caption, warning)}
      style={[layout.box, layout.attached, styles.row, style]}
      {...props}
    >
      <View style={[layout.centered, styles.time]}>
        <AppText variant="smallLabel" maxFontSizeMultiplier={fontScaleLimits.fixed}>
          {time}
        </AppText>
      </View>
      <View style={[layout.centered, styles.icon]}>
        <EventIcon type={event.type} size={18} />
      </View>
      <View style={styles.texts}>
        <AppText variant="label" color={titleColor}>
          {title}
        </AppText>
        {!!caption && <AppText variant="caption">{caption}</AppText>}
        {!!warning && (
          <AppText testID="event-conflict" variant="caption" color="warning">
            {warning}
          </AppText>
        )}
      </View>
      {!!warning && <TriangleAlertIcon size={sizes.smallIcon} color={colors.warning} />}
      {children}
    </Tappable>
  );
}

interface EventRowProps {
  match: Match;
  entry: TimelineEntry;
  isNested?: boolean;
}

export function EventRow({ match, entry, isNested }: EventRowProps) {
  const { t } = useLocale();
  const { openOverlay } = useActions();
  const navigation = useAppNavigation();
  const { event, playerId, conflict } = entry;
  const isScorerMissing = isGoalType(event.type) && playerId === null;
  const players = event.type === 'oppGoal' ? match.opponent : describePlayers(t, match, entry);
  const texts = [
    isScorerMissing ? t('match.chooseScorer') : players,
    t(`events.${event.type}`),
  ].filter(Boolean);
  const [title = '', caption = ''] = event.type === 'sub' ? texts.reverse() : texts;
  const params = { matchId: match.id, eventId: event.id };
  return (
    <RowFrame
      testID={`timeline-${event.type}`}
      event={event}
      title={title}
      titleColor={isScorerMissing ? 'warning' : undefined}
      caption={caption}
      warning={conflict && describeRefusal(t, match, { reason: conflict, playerId })}
      onPress={() =>
        isScorerMissing
          ? openOverlay(<ScorerSheet {...params} />)
          : navigation.navigate('EventEditor', params)
      }
      style={isNested && styles.nested}
    >
      {(isGoalType(event.type) || event.type === 'oppGoal') && (
        <AppText variant="label">{formatScore(entry)}</AppText>
      )}
    </RowFrame>
  );
}

interface GroupRowProps {
  match: Match;
  entries: TimelineEntry[];
  isExpanded: boolean;
  onPress(): void;
}

export function SubstitutionGroupRow({ match, entries, isExpanded, onPress }: GroupRowProps) {
  const { t } = useLocale();
  const listNames = (key: 'playerId' | 'outId') =>
    entries.flatMap((entry) => findRosterEntry(match, entry[key])?.name ?? []).join(', ');
  const incomingNames = listNames('playerId');
  const Icon = isExpanded ? ChevronUpIcon : ChevronDownIcon;
  return (
    <RowFrame
      testID="timeline-group"
      aria-expanded={isExpanded}
      event={entries[0]!.event}
      title={t('timeline.substitutionCount', { count: entries.length })}
      caption={
        incomingNames
          ? t('match.playerOn', { player: incomingNames })
          : t('match.playerOff', { player: listNames('outId') })
      }
      onPress={onPress}
    >
      <Icon size={sizes.smallIcon} color={colors.textPrimary} />
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tiny,
    paddingRight: spacing.panel,
  },
  nested: { backgroundColor: colors.inputSurface },
  time: {
    width: 58,
    alignSelf: 'stretch',
    borderRightWidth: sizes.border,
    borderColor: colors.border,
  },
  icon: { width: 32 },
  texts: { flex: 1, paddingVertical: spacing.small },
});
