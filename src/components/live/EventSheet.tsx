import { useState } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { useActions } from '@/context/appContext';
import { useLocale } from '@/context/LocaleProvider';
import { canLogSave } from '@/domain/board/cardActions';
import { getLastPlayedTime } from '@/domain/match/eventCommands';
import type { CountedEventType } from '@/domain/match/events';
import { findPlayerState } from '@/domain/match/replay';
import { countGoals } from '@/domain/stats/statLine';
import { formatClock } from '@/domain/time';
import { type MatchProps, useMatch, useMatchValue, useReplay } from '@/hooks/useMatch';
import { getEventLabel } from '@/locales/eventLabels';
import { joinParts } from '@/locales/formatters';
import { getHalfLabel } from '@/locales/matchLabels';
import { type ColorName, colors, fontScaleLimits, spacing } from '@/theme';

import { EventIcon } from '../match/EventIcon';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { IconButton } from '../ui/Button';
import { EllipsisVerticalIcon } from '../ui/icons';
import { layout } from '../ui/layout';
import { useCloseAndRun, useOverlayTrigger } from '../ui/OverlayHost';
import { Sheet } from '../ui/Sheet';
import { Tappable } from '../ui/Tappable';
import { SubstituteSheet } from './LineupSheets';
import { PlayerMenu } from './PlayerMenu';
import { useLiveCommands } from './useLiveCommands';

type ActionType = CountedEventType | 'sub';

const SANCTION_TYPES: ActionType[] = ['twoMin', 'yellow', 'red'];
const OTHER_TYPES: ActionType[] = ['sevenGoal', 'sevenMiss', 'miss', 'sub'];
const LABEL_COLORS: Partial<Record<ActionType, ColorName>> = {
  twoMin: 'warning',
  sevenGoal: 'accent',
};

/** The time with which an event logged now is stamped, followed by detail. */
function EventTime({ matchId, detail }: MatchProps & { detail: string | false }) {
  const { t } = useLocale();
  return useMatchValue(matchId, (match, nowMs) => {
    const { half, clockSec } = getLastPlayedTime(match, nowMs);
    return joinParts(getHalfLabel(t, match, half), formatClock(clockSec), detail);
  });
}

/**
 * The sheet grows upwards and Save adds its row at the top, so every other action has the same
 * position for every player. The actions have no SVG icons, which cost more to mount than the rest.
 */
export function EventSheet({ matchId, playerId }: MatchProps & { playerId: string }) {
  const { t } = useLocale();
  const { getData } = useActions();
  const getTriggerProps = useOverlayTrigger();
  const { runLiveCommand } = useLiveCommands(matchId);
  const closeAndRun = useCloseAndRun();
  const match = useMatch(matchId);
  const player = findPlayerState(useReplay(match), playerId);
  const [hasSave] = useState(() => canLogSave(match, playerId, getData().nowMs));
  if (!player) return null;
  const { isScoreKept } = match;
  const substitution = getTriggerProps(<SubstituteSheet matchId={matchId} playerId={playerId} />);

  function runAction(type: ActionType): void {
    if (type === 'sub') substitution.onPress();
    else runLiveCommand({ type: 'logEvent', details: { type, playerId } });
  }

  function getActionLabel(type: ActionType): string {
    if (type === 'sub') return t('live.substitute');
    return type === 'yellow' || type === 'red' ? t(`live.${type}`) : getEventLabel(t, match, type);
  }

  function renderAction(type: ActionType, mainStyle?: ViewStyle) {
    const label = getActionLabel(type);
    return (
      <Tappable
        key={type}
        testID={`event-${type}`}
        label={label}
        onTouchStart={type === 'sub' ? substitution.onTouchStart : undefined}
        onPress={() => closeAndRun(() => runAction(type))}
        style={mainStyle ? [styles.action, styles.mainAction, mainStyle] : styles.action}
      >
        {(type === 'yellow' || type === 'red') && <EventIcon type={type} />}
        <AppText
          variant={mainStyle ? 'metric' : 'label'}
          color={mainStyle ? 'accent' : LABEL_COLORS[type]}
          maxFontSizeMultiplier={fontScaleLimits.fixed}
          style={styles.label}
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
        match.state === 'setup' ? (
          t('phases.setup')
        ) : (
          <EventTime
            matchId={matchId}
            detail={isScoreKept && t('common.goalCount', { count: countGoals(player) })}
          />
        )
      }
      leading={<Badge value={player.shirtNumber} />}
      action={
        <IconButton
          testID="player-menu"
          icon={EllipsisVerticalIcon}
          label={t('common.more')}
          {...getTriggerProps(<PlayerMenu matchId={matchId} playerId={playerId} />)}
        />
      }
    >
      <View style={styles.actions}>
        {isScoreKept
          ? hasSave && renderAction('save', styles.save)
          : renderAction('sub', styles.substitute)}
        {SANCTION_TYPES.concat(isScoreKept ? OTHER_TYPES : []).map((type) => renderAction(type))}
        {isScoreKept && renderAction('goal', styles.goal)}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 7 },
  action: {
    ...layout.box,
    ...layout.centered,
    width: '32%',
    minHeight: 54,
    flexDirection: 'row',
    gap: 6,
    paddingVertical: spacing.tiny,
    paddingHorizontal: 2,
  },
  label: { flexShrink: 1, textAlign: 'center' },
  mainAction: { backgroundColor: colors.accentSurface, borderColor: colors.accent },
  goal: { width: '66%', minHeight: 68 },
  save: { width: '100%' },
  substitute: { width: '100%', minHeight: 84 },
});
