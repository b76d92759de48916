import { memo, useDeferredValue } from 'react';
import { StyleSheet } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import type { Rect } from '@/domain/board/geometry';

import { CardContent, type CardContentProps } from './CardContent';
import { type DragController, useCardDrag } from './useCardDrag';

interface LineupCardProps extends CardContentProps, Rect {
  controller: DragController;
}

/** React Compiler does not memoise the elements of a list, so memo skips the unchanged cards. */
export const LineupCard = memo(function LineupCard(props: LineupCardProps) {
  const { playerId, left, top, controller } = props;
  // A card starts to move at once, and its new size renders in the background during the move.
  const width = useDeferredValue(props.width);
  const height = useDeferredValue(props.height);
  const position = useDeferredValue(props.position);
  const { gesture, layerStyle, cardStyle } = useCardDrag(
    playerId,
    { left, top, width, height },
    controller,
  );
  // The gesture's view spans the board, and only the card in it takes touches. A browser reports
  // no position for a move across that view's edge, which a fast drag would cross on a card.
  return (
    <GestureDetector gesture={gesture}>
      <Animated.View pointerEvents="box-none" style={[StyleSheet.absoluteFill, layerStyle]}>
        <Animated.View style={[styles.card, { width, height }, cardStyle]}>
          <CardContent
            matchId={props.matchId}
            playerId={playerId}
            shirtNumber={props.shirtNumber}
            name={props.name}
            shortName={props.shortName}
            position={position}
            width={width}
            height={height}
            onTouchStart={props.onTouchStart}
            onPress={props.onPress}
          />
        </Animated.View>
      </Animated.View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({ card: { position: 'absolute', left: 0, top: 0 } });
