import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '@/context/LocaleProvider';
import { getCardFontSizes } from '@/domain/board/cardText';
import type { Size } from '@/domain/board/geometry';
import type { SlotId } from '@/domain/formations/formation';
import { findPlayerState } from '@/domain/match/replay';
import type { PlayerState } from '@/domain/match/replayState';
import type { MatchPlayer } from '@/domain/match/setup';
import { formatPlayer } from '@/domain/squad/player';
import { countGoals } from '@/domain/stats/statLine';
import { formatDuration } from '@/domain/time';
import { type MatchProps, useReplayValue } from '@/hooks/useMatch';
import { useChangeDirection, useOwedMinutes } from '@/hooks/useRotation';
import { joinParts } from '@/locales/formatters';
import { colors } from '@/theme';

import { CardFace, CardText } from '../court/CardFace';
import { layout } from '../ui/layout';
import { Tappable } from '../ui/Tappable';
import { CardMarks, type CardStatus } from './CardMarks';
import { Countdown } from './Countdown';
import { useReplaySelection } from './useReplaySelection';

/** Every prop is a primitive or has a constant identity, so that memo skips unchanged cards. */
export interface CardContentProps extends MatchProps, MatchPlayer, Size {
  shortName: string;
  /** Undefined on the bench. */
  slotId: SlotId | undefined;
  onPress(playerId: string): void;
}

function getCardStatus(player: PlayerState | undefined): CardStatus {
  const yellowCard = player?.counts.yellow ? 'yellow' : null;
  return {
    goalCount: player ? countGoals(player) : 0,
    penaltyCard: player?.isSentOff ? 'red' : yellowCard,
    suspensionCount: player?.counts.twoMin ?? 0,
    isSuspended: !!player?.suspensionRemainingSec,
  };
}

function CourtTime({
  matchId,
  playerId,
  ...props
}: MatchProps & { playerId: string; testID: string; fontSize: number }) {
  const courtSec = useReplayValue(matchId, (replay) => findPlayerState(replay, playerId)?.courtSec);
  return <CardText {...props}>{formatDuration(courtSec ?? 0)}</CardText>;
}

export const CardContent = memo(function CardContent({
  matchId,
  playerId,
  shirtNumber,
  name,
  shortName,
  slotId,
  width,
  height,
  onPress,
}: CardContentProps) {
  const { t } = useLocale();
  const status = useReplaySelection(matchId, (replay) =>
    getCardStatus(findPlayerState(replay, playerId)),
  );
  const direction = useChangeDirection(matchId, playerId);
  const owedMinutes = useOwedMinutes(matchId, playerId);
  const { goalCount, penaltyCard, suspensionCount, isSuspended } = status;
  const fontSize = getCardFontSizes(width, height).detail;
  const isGoalkeeper = slotId === 'goalkeeper';
  const label = joinParts(
    formatPlayer({ shirtNumber, name }),
    t(isGoalkeeper ? 'match.goalkeeper' : `live.${slotId ? 'onCourt' : 'bench'}`),
    goalCount > 0 && t('common.goalCount', { count: goalCount }),
    penaltyCard && t(`events.${penaltyCard}`),
    isSuspended && t('board.suspended'),
    suspensionCount > 0 && t('board.suspensionCount', { count: suspensionCount }),
    owedMinutes > 0 && t('rotation.owed', { time: formatDuration(owedMinutes * 60) }),
    direction && t(direction === 'on' ? 'board.comesOnNext' : 'board.goesOffNext'),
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
        name={shortName}
        nameTestID={`card-name-${shirtNumber}`}
        width={width}
        height={height}
        isGoalkeeper={isGoalkeeper}
        isHighlighted={direction === 'on'}
      >
        <CourtTime
          matchId={matchId}
          playerId={playerId}
          testID={`court-time-${shirtNumber}`}
          fontSize={fontSize}
        />
      </CardFace>
      {isSuspended && (
        <Countdown
          matchId={matchId}
          fontSize={fontSize}
          testID={`suspension-${shirtNumber}`}
          selectRemainingSec={(replay) => findPlayerState(replay, playerId)?.suspensionRemainingSec}
        />
      )}
      {penaltyCard === 'red' && <View style={[StyleSheet.absoluteFill, styles.sentOff]} />}
      <CardMarks
        matchId={matchId}
        shirtNumber={shirtNumber}
        fontSize={fontSize}
        status={status}
        direction={direction}
        owedMinutes={owedMinutes}
      />
    </Tappable>
  );
});

const styles = StyleSheet.create({ sentOff: { borderWidth: 2, borderColor: colors.redCard } });
