import { memo, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '@/context/LocaleProvider';
import { getCardFontSizes } from '@/domain/board/cardText';
import type { Size } from '@/domain/board/geometry';
import { findPlayerState } from '@/domain/match/replay';
import type { MatchPlayer } from '@/domain/match/setup';
import { DEFICIT_MARK_SEC } from '@/domain/rotation/fairShare';
import type { RotationView } from '@/domain/rotation/rotationView';
import { formatPlayer } from '@/domain/squad/player';
import { countGoals } from '@/domain/stats/statLine';
import { formatDuration } from '@/domain/time';
import { type MatchProps, useReplayValue } from '@/hooks/useMatch';
import { useRotationValue } from '@/hooks/useRotation';
import { joinParts } from '@/locales/formatters';
import { colors } from '@/theme';

import { CardFace, CardText } from '../court/CardFace';
import { layout } from '../ui/layout';
import { Tappable } from '../ui/Tappable';
import { CardMarks, type CardStatus } from './CardMarks';
import { Countdown } from './Countdown';

/** Every prop is a primitive or has a constant identity, so that memo skips unchanged cards. */
export interface CardContentProps extends MatchProps, MatchPlayer, Size {
  shortName: string;
  position: 'goalkeeper' | 'onCourt' | 'bench';
  onTouchStart(playerId: string): void;
  onPress(playerId: string): void;
}

function getCardStatus(view: RotationView, playerId: string): CardStatus {
  const player = findPlayerState(view.replay, playerId);
  const yellowCard = player?.counts.yellow ? 'yellow' : null;
  const deficitSec = view.deficitsSec.get(playerId) ?? 0;
  return {
    goalCount: player ? countGoals(player) : 0,
    penaltyCard: player?.isSentOff ? 'red' : yellowCard,
    suspensionCount: player?.counts.twoMin ?? 0,
    suspensionMinutes: view.match.suspensionSec / 60,
    isSuspended: !!player?.suspensionRemainingSec,
    direction: view.directions.get(playerId) ?? null,
    owedMinutes: deficitSec >= DEFICIT_MARK_SEC ? Math.floor(deficitSec / 60) : 0,
  };
}

/** Renders a bare string, so that a tick re-renders no text view. */
function CourtTime({ matchId, playerId }: MatchProps & { playerId: string }) {
  const courtSec = useReplayValue(matchId, (replay) => findPlayerState(replay, playerId)?.courtSec);
  return formatDuration(courtSec ?? 0);
}

const CardButton = memo(function CardButton({
  matchId,
  playerId,
  shirtNumber,
  name,
  shortName,
  position,
  width,
  height,
  statusJson,
  onTouchStart,
  onPress,
}: CardContentProps & { statusJson: string }) {
  const { t } = useLocale();
  const status: CardStatus = JSON.parse(statusJson);
  const { goalCount, penaltyCard, suspensionCount, isSuspended, direction, owedMinutes } = status;
  const fontSize = getCardFontSizes(width, height).detail;
  const isGoalkeeper = position === 'goalkeeper';
  const label = joinParts(
    formatPlayer({ shirtNumber, name }),
    t(isGoalkeeper ? 'match.goalkeeper' : `live.${position}`),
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
      onTouchStart={() => onTouchStart(playerId)}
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
        <CardText testID={`court-time-${shirtNumber}`} fontSize={fontSize}>
          <CourtTime matchId={matchId} playerId={playerId} />
        </CardText>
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
      <CardMarks shirtNumber={shirtNumber} fontSize={fontSize} status={status} />
    </Tappable>
  );
});

/** The marks render in the background, so that they do not delay the score and the toast. */
export function CardContent(props: CardContentProps) {
  const { matchId, playerId } = props;
  const json = useRotationValue(matchId, (view) => JSON.stringify(getCardStatus(view, playerId)));
  return <CardButton {...props} statusJson={useDeferredValue(json)} />;
}

const styles = StyleSheet.create({ sentOff: { borderWidth: 2, borderColor: colors.redCard } });
