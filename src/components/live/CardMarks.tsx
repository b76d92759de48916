import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type TextStyle } from 'react-native';

import { type ColorName, colors } from '@/theme';

import { AppText } from '../ui/AppText';

export interface CardStatus {
  goalCount: number;
  penaltyCard: 'yellow' | 'red' | null;
  suspensionCount: number;
  suspensionMinutes: number;
  isSuspended: boolean;
  direction: 'on' | 'off' | null;
  /** The whole minutes that the amber mark shows, or 0 for no mark. */
  owedMinutes: number;
}

interface CardMarksProps {
  shirtNumber: number;
  fontSize: number;
  status: CardStatus;
}

/** Draws at most one mark in each corner of a card, so that none covers the name. */
export function CardMarks({ shirtNumber, fontSize, status }: CardMarksProps) {
  const { goalCount, penaltyCard, suspensionCount, suspensionMinutes, direction, owedMinutes } =
    status;
  const side = fontSize + 2;
  const markSize = {
    minWidth: side,
    height: side,
    lineHeight: side,
    fontSize: Math.max(9, Math.round(fontSize * 0.8)),
  };
  const suspensions =
    suspensionCount > 1 ? `×${suspensionCount}` : suspensionCount > 0 && `${suspensionMinutes}′`;

  const renderMark = (
    name: string,
    text: ReactNode,
    style: StyleProp<TextStyle>,
    background: ColorName,
  ) => (
    <AppText
      testID={`${name}-${shirtNumber}`}
      variant="title"
      color={background === 'warningSurface' ? 'warning' : 'background'}
      allowFontScaling={false}
      style={[styles.mark, markSize, style, { backgroundColor: colors[background] }]}
    >
      {text}
    </AppText>
  );

  return (
    <>
      {direction === 'on' && renderMark('change-on', '↑', styles.topLeft, 'accent')}
      {direction === 'off' && renderMark('change-off', '↓', styles.topLeft, 'textPrimary')}
      {owedMinutes > 0 && renderMark('owed', `−${owedMinutes}′`, styles.topRight, 'warning')}
      {goalCount > 0 &&
        renderMark(
          'goals',
          goalCount,
          owedMinutes > 0 ? styles.bottomRight : styles.topRight,
          'accent',
        )}
      {penaltyCard
        ? renderMark(
            `${penaltyCard}-card`,
            suspensions,
            [styles.bottomLeft, { minWidth: side * 0.72 }],
            `${penaltyCard}Card`,
          )
        : suspensions &&
          renderMark('suspensions', suspensions, styles.bottomLeft, 'warningSurface')}
    </>
  );
}

const styles = StyleSheet.create({
  mark: {
    position: 'absolute',
    paddingHorizontal: 1,
    textAlign: 'center',
    fontVariant: ['proportional-nums'],
  },
  topLeft: { left: -2, top: -3 },
  topRight: { right: -2, top: -3 },
  bottomLeft: { left: -3, bottom: 0, letterSpacing: -0.8 },
  bottomRight: { right: -2, bottom: 0 },
});
