import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { useLocale } from '@/context/LocaleProvider';
import type { Rect } from '@/domain/board/geometry';
import { DEFICIT_MARK_SEC, getDeficitSec } from '@/domain/rotation/fairShare';
import { findPlayerState } from '@/domain/match/replay';
import type { PlayerState } from '@/domain/match/replayState';
import type { MatchPlayer } from '@/domain/match/setup';
import { formatPlayer } from '@/domain/squad/player';
import { formatDuration } from '@/domain/time';
import { type MatchProps, useReplayValue } from '@/hooks/useMatch';
import { joinParts } from '@/locales/formatters';
import { colors } from '@/theme';

import { CardFace, CardText, getDetailFontSize } from '../court/CardFace';
import { EventIcon } from '../match/EventIcon';
import { ArrowDownIcon } from '../ui/icons';
import { layout } from '../ui/layout';
import { Tappable } from '../ui/Tappable';
import { Countdown } from './Countdown';
import { type DragController, useCardDrag } from './useCardDrag';

/** Every prop is a primitive or has a constant identity, so that memo skips unchanged cards. */
interface CardContentProps extends MatchProps, MatchPlayer {
  width: number;
  position: 'goalkeeper' | 'field' | 'bench';
  goalCount: number;
  penaltyCard: 'yellow' | 'red' | null;
  onPress(playerId: string): void;
}

function usePlayerValue<T>(matchId: string, playerId: string, select: (player: PlayerState) => T) {
  return useReplayValue(matchId, (replay) => {
    const player = findPlayerState(replay, playerId);
    return player && select(player);
  });
}

function CourtTime({
  matchId,
  playerId,
  shirtNumber,
  width,
  isMarked,
}: CardContentProps & { isMarked?: boolean }) {
  const courtSec = usePlayerValue(matchId, playerId, (player) => player.courtSec);
  return (
    <CardText
      testID={`court-time-${shirtNumber}`}
      color={isMarked ? 'warning' : 'textPrimary'}
      fontSize={getDetailFontSize(width)}
    >
      {formatDuration(courtSec ?? 0)}
    </CardText>
  );
}

const CardContent = memo(function CardContent(props: CardContentProps) {
  const { t } = useLocale();
  const { matchId, playerId, shirtNumber, name, width, position, goalCount, penaltyCard, onPress } =
    props;
  const isSuspended = usePlayerValue(
    matchId,
    playerId,
    (player) => player.suspensionRemainingSec > 0,
  );
  const isMarked = usePlayerValue(
    matchId,
    playerId,
    (player) => !player.slotId && !player.isSentOff && getDeficitSec(player) >= DEFICIT_MARK_SEC,
  );
  const fontSize = getDetailFontSize(width);
  const label = joinParts(
    formatPlayer(props),
    t(
      position === 'goalkeeper'
        ? 'match.goalkeeper'
        : `live.${position === 'field' ? 'onCourt' : 'bench'}`,
    ),
    goalCount > 0 && t('common.goalCount', { count: goalCount }),
    penaltyCard && t(`events.${penaltyCard}`),
    isSuspended && t('events.twoMin'),
    isMarked && t('match.belowShare'),
  );
  return (
    <Tappable
      testID={`lineup-card-${shirtNumber}`}
      label={label}
      onPress={() => onPress(playerId)}
      style={layout.fill}
    >
      <CardFace
        shirtNumber={shirtNumber}
        name={name}
        width={width}
        isGoalkeeper={position === 'goalkeeper'}
      >
        <View style={[layout.centered, styles.time]}>
          {isMarked && <ArrowDownIcon size={fontSize} strokeWidth={3} color={colors.warning} />}
          <CourtTime {...props} isMarked={isMarked} />
        </View>
      </CardFace>
      {isSuspended && (
        <Countdown
          matchId={matchId}
          cardWidth={width}
          testID={`suspension-${shirtNumber}`}
          selectRemainingSec={(replay) => findPlayerState(replay, playerId)?.suspensionRemainingSec}
        />
      )}
      {penaltyCard === 'red' && <View style={[StyleSheet.absoluteFill, styles.sentOff]} />}
      {penaltyCard && (
        <View testID={`${penaltyCard}-card-${shirtNumber}`} style={styles.penaltyCard}>
          <EventIcon type={penaltyCard} size={fontSize + 3} />
        </View>
      )}
      {goalCount > 0 && (
        <View
          style={[layout.centered, styles.goals, { minWidth: fontSize + 4, height: fontSize + 4 }]}
        >
          <CardText
            testID={`goals-${shirtNumber}`}
            variant="title"
            color="background"
            fontSize={fontSize - 1}
          >
            {goalCount}
          </CardText>
        </View>
      )}
    </Tappable>
  );
});

export const LineupCard = memo(function LineupCard({
  left,
  top,
  height,
  controller,
  ...props
}: CardContentProps & Rect & { controller: DragController }) {
  const { width } = props;
  const { gesture, layerStyle, cardStyle } = useCardDrag(
    props.playerId,
    { left, top, width, height },
    controller,
  );
  // The gesture's view spans the board, and only the card in it takes touches. A browser reports
  // no position for a move across that view's edge, which a fast drag would cross on a card.
  return (
    <GestureDetector gesture={gesture}>
      <Animated.View pointerEvents="box-none" style={[StyleSheet.absoluteFill, layerStyle]}>
        <Animated.View style={[styles.card, { width, height }, cardStyle]}>
          <CardContent {...props} />
        </Animated.View>
      </Animated.View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  card: { position: 'absolute', left: 0, top: 0 },
  time: { flexDirection: 'row' },
  sentOff: { borderWidth: 2, borderColor: colors.redCard },
  penaltyCard: { position: 'absolute', left: 2, top: -3 },
  goals: {
    position: 'absolute',
    right: -2,
    top: -3,
    paddingHorizontal: 1,
    backgroundColor: colors.accent,
  },
});
