import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import type { Rect } from '@/domain/board/geometry';

import { CardContent, type CardContentProps } from './CardContent';
import { type DragController, useCardDrag } from './useCardDrag';

/** React Compiler does not memoise the elements of a list, so memo skips the unchanged cards. */
export const LineupCard = memo(function LineupCard({
  left,
  top,
  controller,
  ...props
}: CardContentProps & Rect & { controller: DragController }) {
  const { playerId, width, height } = props;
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
          <CardContent {...props} />
        </Animated.View>
      </Animated.View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({ card: { position: 'absolute', left: 0, top: 0 } });
