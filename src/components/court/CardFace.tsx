import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { PlayerIdentity } from '@/domain/squad/player';
import { colors, gradients, sizes } from '@/theme';

import { AppText, type AppTextProps } from '../ui/AppText';
import { layout } from '../ui/layout';

/** Text on a card is sized by the card, whose size the system text setting cannot change. */
export function CardText({
  fontSize,
  ...props
}: Omit<AppTextProps, 'style'> & { fontSize: number }) {
  return (
    <AppText
      numberOfLines={1}
      allowFontScaling={false}
      {...props}
      style={[layout.centeredText, { fontSize, lineHeight: Math.round(fontSize * 1.2) }]}
    />
  );
}

export function getDetailFontSize(cardWidth: number): number {
  return Math.round(5.5 + cardWidth * 0.1);
}

interface CardFaceProps extends PlayerIdentity {
  width: number;
  isGoalkeeper: boolean;
  children?: ReactNode;
}

export function CardFace({ shirtNumber, name, width, isGoalkeeper, children }: CardFaceProps) {
  return (
    <LinearGradient
      colors={gradients.glass}
      style={[styles.card, isGoalkeeper && styles.goalkeeper]}
    >
      <CardText
        variant="title"
        color={isGoalkeeper ? 'goalkeeperText' : 'textPrimary'}
        fontSize={Math.round(width * 0.36)}
      >
        {shirtNumber}
      </CardText>
      <CardText fontSize={getDetailFontSize(width)}>{name}</CardText>
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: 1,
    borderWidth: sizes.border,
    borderColor: colors.inputBorder,
  },
  goalkeeper: { borderColor: colors.goalkeeper },
});
