import { StyleSheet, View } from 'react-native';

import { useActions } from '@/context/appContext';
import { useLocale } from '@/context/LocaleProvider';
import { getLastPlayedTime } from '@/domain/match/eventCommands';
import type { CountedEventType } from '@/domain/match/events';
import { findPlayerState, getLineupAt } from '@/domain/match/replay';
import { formatPlayer } from '@/domain/squad/player';
import { countGoals } from '@/domain/stats/statLine';
import { formatClock } from '@/domain/time';
import { type MatchProps, useMatch, useMatchValue, useReplay } from '@/hooks/useMatch';
import { joinParts } from '@/locales/formatters';
import { colors, fontScaleLimits, spacing } from '@/theme';

import { EventIcon } from '../match/EventIcon';
import { ShirtNumberSheet } from '../match/ShirtNumberSheet';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { IconButton } from '../ui/Button';
import { EllipsisVerticalIcon, ShirtIcon, UserMinusIcon } from '../ui/icons';
import { layout } from '../ui/layout';
import { MenuSheet } from '../ui/MenuSheet';
import { useCloseAndRun } from '../ui/OverlayHost';
import { Sheet } from '../ui/Sheet';
import { Tappable } from '../ui/Tappable';
import { SubstituteSheet } from './LineupSheets';
import { useLiveCommands } from './useLiveCommands';

type ActionType = CountedEventType | 'sub';

const UPPER_ROWS: ActionType[] = ['twoMin', 'yellow', 'red', 'sevenGoal', 'sevenMiss', 'miss'];
// The last action is the most frequent one, and is nearest to the thumb.
const FIELD_PLAYER_ROW: ActionType[] = ['sub', 'goal'];
const GOALKEEPER_ROW: ActionType[] = ['sub', 'goal', 'save'];

/** The time with which an event logged now is stamped. */
function EventTime({ matchId }: MatchProps) {
  const { t } = useLocale();
  return useMatchValue(matchId, (match, nowMs) => {
    const { half, clockSec } = getLastPlayedTime(match, nowMs);
    return joinParts(t('match.half', { half }), formatClock(clockSec));
  });
}

export function EventSheet({ matchId, playerId }: MatchProps & { playerId: string }) {
  const { t } = useLocale();
  const { getData, openOverlay } = useActions();
  const { runLiveCommand } = useLiveCommands(matchId);
  const closeAndRun = useCloseAndRun();
  const match = useMatch(matchId);
  const replay = useReplay(match);
  const player = findPlayerState(replay, playerId);
  if (!player) return null;
  const isStarted = match.state !== 'setup';
  // At half-time a save is stamped at the end of the half just played.
  const lineup =
    match.state === 'halftime'
      ? getLineupAt(match, getLastPlayedTime(match, getData().nowMs))
      : replay.lineup;
  const lastRow = lineup.goalkeeper === playerId ? GOALKEEPER_ROW : FIELD_PLAYER_ROW;

  function runAction(type: ActionType): void {
    if (type === 'sub') openOverlay(<SubstituteSheet matchId={matchId} playerId={playerId} />);
    else runLiveCommand({ type: 'logEvent', details: { type, playerId } });
  }

  const openShirtNumberSheet = () =>
    openOverlay(
      <ShirtNumberSheet
        player={player}
        players={replay.players}
        onSave={(shirtNumber) => runLiveCommand({ type: 'setShirtNumber', playerId, shirtNumber })}
      />,
    );

  const openPlayerMenu = () =>
    openOverlay(
      <MenuSheet
        title={formatPlayer(player)}
        items={[
          {
            testID: 'change-number',
            icon: ShirtIcon,
            title: t('match.changeNumber'),
            onPress: openShirtNumberSheet,
          },
          isStarted && {
            testID: 'event-playerDeparture',
            icon: UserMinusIcon,
            title: t('live.leavesMatch'),
            onPress: () => runLiveCommand({ type: 'logDeparture', playerId }),
          },
        ]}
      />,
    );

  function renderAction(type: ActionType) {
    const label =
      type === 'sub'
        ? t('live.substitute')
        : t(type === 'yellow' || type === 'red' ? `live.${type}` : `events.${type}`);
    const isMain = type === lastRow.at(-1);
    const isWide = isMain && lastRow === FIELD_PLAYER_ROW;
    return (
      <Tappable
        key={type}
        testID={`event-${type}`}
        label={label}
        onPress={() => closeAndRun(() => runAction(type))}
        style={[
          layout.box,
          layout.centered,
          styles.action,
          isMain && styles.mainAction,
          isWide && styles.wideAction,
        ]}
      >
        <EventIcon type={type} />
        <AppText
          variant={isWide ? 'metric' : 'label'}
          color={isMain ? 'accent' : 'textPrimary'}
          maxFontSizeMultiplier={fontScaleLimits.fixed}
          style={layout.centeredText}
        >
          {label}
        </AppText>
      </Tappable>
    );
  }

  return (
    <Sheet
      title={player.name}
      caption={
        isStarted ? (
          <>
            <EventTime matchId={matchId} /> · {t('common.goalCount', { count: countGoals(player) })}
          </>
        ) : (
          t('refusals.matchNotStarted')
        )
      }
      leading={<Badge value={player.shirtNumber} />}
      action={
        <IconButton
          testID="player-menu"
          icon={EllipsisVerticalIcon}
          label={t('common.more')}
          onPress={openPlayerMenu}
        />
      }
    >
      <View style={styles.actions}>{[...UPPER_ROWS, ...lastRow].map(renderAction)}</View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 7 },
  action: {
    width: '32%',
    minHeight: 68,
    gap: 6,
    paddingVertical: spacing.tiny,
    paddingHorizontal: 2,
  },
  mainAction: { backgroundColor: colors.accentSurface, borderColor: colors.accent },
  wideAction: { width: '66%', flexDirection: 'row' },
});
