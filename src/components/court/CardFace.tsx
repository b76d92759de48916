import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getCardFontSizes, getNameFontSize } from '@/domain/board/cardText';
import type { PlayerIdentity } from '@/domain/squad/player';
import { colors, gradients, sizes } from '@/theme';

import { AppText, type AppTextProps } from '../ui/AppText';
import { layout } from '../ui/layout';

const getLineHeight = (fontSize: number) => Math.round(fontSize * 1.2);

/** Text on a card is sized by the card, whose size the system text setting cannot change. */
export function CardText({
  fontSize,
  lineHeight,
  ...props
}: Omit<AppTextProps, 'style'> & { fontSize: number; lineHeight?: number }) {
  return (
    <AppText
      numberOfLines={1}
      allowFontScaling={false}
      {...props}
      style={[layout.centeredText, { fontSize, lineHeight: lineHeight ?? getLineHeight(fontSize) }]}
    />
  );
}

interface CardFaceProps extends PlayerIdentity {
  width: number;
  /** Defaults to width. */
  height?: number;
  isGoalkeeper: boolean;
  isHighlighted?: boolean;
  nameTestID?: string;
  children?: ReactNode;
}

export function CardFace({
  shirtNumber,
  name,
  width,
  height,
  isGoalkeeper,
  isHighlighted,
  nameTestID,
  children,
}: CardFaceProps) {
  const fontSizes = getCardFontSizes(width, height ?? width);
  const color = isGoalkeeper ? 'goalkeeperText' : 'textPrimary';
  return (
    <LinearGradient
      colors={gradients.glass}
      style={[styles.card, isGoalkeeper && styles.goalkeeper, isHighlighted && styles.highlighted]}
    >
      <CardText
        variant="title"
        color={color}
        fontSize={fontSizes.number}
        lineHeight={Math.floor(fontSizes.number * 1.07)}
      >
        {shirtNumber}
      </CardText>
      <CardText
        testID={nameTestID}
        variant="label"
        color={color}
        fontSize={getNameFontSize(name, width, fontSizes.name)}
        lineHeight={getLineHeight(fontSizes.name)}
      >
        {name}
      </CardText>
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    justifyContent: 'center',
    borderWidth: sizes.border,
    borderColor: colors.inputBorder,
  },
  goalkeeper: { borderColor: colors.goalkeeper },
  highlighted: { borderColor: colors.accent },
});
