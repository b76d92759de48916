import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useActions } from '@/context/appContext';
import { useLocale } from '@/context/LocaleProvider';
import { isGoalType, type MatchEvent } from '@/domain/match/events';
import type { Match } from '@/domain/match/match';
import { formatScore, type TimelineEntry } from '@/domain/match/replay';
import { formatClock } from '@/domain/time';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { getEventLabel, getGroupLabel } from '@/locales/eventLabels';
import { joinParts } from '@/locales/formatters';
import { describePlayers, describeRefusal } from '@/locales/matchLabels';
import { type ColorName, colors, fontScaleLimits, sizes, spacing } from '@/theme';

import { EventIcon } from '../match/EventIcon';
import { ScorerSheet } from '../match/ScorerSheet';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/Button';
import { ChevronDownIcon, ChevronUpIcon, PencilIcon, TriangleAlertIcon } from '../ui/icons';
import { layout } from '../ui/layout';
import { Tappable, type TappableProps } from '../ui/Tappable';
import { ChangeSheet } from './ChangeSheet';

export function describeConflict(t: TFunction, match: Match, entry: TimelineEntry): string | null {
  const { conflict: reason, conflictPlayerId: playerId } = entry;
  return reason && describeRefusal(t, match, { reason, playerId });
}

/** A long caption wraps between its parts, before it wraps within a name. */
function renderCaption(caption: string) {
  const parts = caption.split(/(?<= · )/).map((part, partIndex) => (
    <AppText key={partIndex} variant="caption" style={layout.shrink}>
      {part}
    </AppText>
  ));
  return parts.length > 1 ? <View style={styles.caption}>{parts}</View> : parts;
}

interface RowFrameProps extends Omit<TappableProps, 'label' | 'children'> {
  match: Match;
  event: MatchEvent;
  title: string;
  titleColor?: ColorName;
  caption: string;
  warning?: string | null;
  children: ReactNode;
}

function RowFrame({
  match,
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
      <AppText
        variant="smallLabel"
        maxFontSizeMultiplier={fontScaleLimits.fixed}
        style={styles.time}
      >
        {time}
      </AppText>
      <View style={[layout.centered, styles.icon]}>
        <EventIcon type={event.type} size={18} suspensionSec={match.suspensionSec} />
      </View>
      <View style={styles.texts}>
        <AppText variant="label" color={titleColor}>
          {title}
        </AppText>
        {!!caption && renderCaption(caption)}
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
  const { event, playerId } = entry;
  const isScorerMissing = isGoalType(event.type) && playerId === null;
  const players = event.type.startsWith('opp') ? match.opponent : describePlayers(t, match, entry);
  const texts = [
    isScorerMissing ? t('match.chooseScorer') : players,
    getEventLabel(t, match, event.type),
  ].filter(Boolean);
  const [title = '', caption = ''] = event.type === 'sub' ? texts.reverse() : texts;
  const params = { matchId: match.id, eventId: event.id };
  return (
    <RowFrame
      testID={`timeline-${event.type}`}
      match={match}
      event={event}
      title={title}
      titleColor={isScorerMissing ? 'warning' : undefined}
      caption={caption}
      warning={describeConflict(t, match, entry)}
      onPress={() =>
        isScorerMissing
          ? openOverlay(<ScorerSheet {...params} />)
          : navigation.navigate('EventEditor', params)
      }
      style={isNested && styles.nested}
    >
      {match.isScoreKept && (isGoalType(event.type) || event.type === 'oppGoal') && (
        <AppText variant="label">{formatScore(entry)}</AppText>
      )}
    </RowFrame>
  );
}

interface GroupRowProps {
  match: Match;
  entries: TimelineEntry[];
  shortNames: ReadonlyMap<string, string>;
  isExpanded: boolean;
  onPress(): void;
}

export function SubstitutionGroupRow({
  match,
  entries,
  shortNames,
  isExpanded,
  onPress,
}: GroupRowProps) {
  const { t } = useLocale();
  const { openOverlay } = useActions();
  const listNames = (key: 'playerId' | 'outId') =>
    entries
      .flatMap((entry) => (entry.event.type === 'sub' && shortNames.get(entry[key] ?? '')) || [])
      .join(', ');
  const incomingNames = listNames('playerId');
  const outgoingNames = listNames('outId');
  const events = entries.map(({ event }) => event);
  const Icon = isExpanded ? ChevronUpIcon : ChevronDownIcon;
  return (
    <View style={styles.group}>
      <RowFrame
        testID="timeline-group"
        aria-expanded={isExpanded}
        match={match}
        event={events[0]!}
        title={getGroupLabel(t, events)}
        caption={joinParts(
          incomingNames && t('match.playerOn', { player: incomingNames }),
          outgoingNames && t('match.playerOff', { player: outgoingNames }),
        )}
        onPress={onPress}
        style={layout.fill}
      >
        <Icon size={sizes.smallIcon} color={colors.textPrimary} />
      </RowFrame>
      {!!events[0]!.groupId && (
        <IconButton
          testID="edit-change"
          icon={PencilIcon}
          color="textSecondary"
          label={t('timeline.editChange')}
          onPress={() => openOverlay(<ChangeSheet matchId={match.id} events={events} />)}
          style={[layout.box, layout.attached, styles.groupAction]}
        />
      )}
    </View>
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
  group: { flexDirection: 'row' },
  groupAction: { borderLeftWidth: 0 },
  nested: { backgroundColor: colors.background },
  caption: { flexDirection: 'row', flexWrap: 'wrap' },
  time: { width: 57, marginRight: -spacing.tiny, textAlign: 'center' },
  icon: {
    width: 37,
    alignSelf: 'stretch',
    paddingLeft: spacing.tiny,
    borderLeftWidth: sizes.border,
    borderColor: colors.border,
  },
  texts: { flex: 1, paddingVertical: spacing.small },
});
