import { StyleSheet, Text, type TextProps } from 'react-native';

import { type ColorName, colors, fontScaleLimits, type TextVariant, textVariants } from '@/theme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  /** Defaults to textSecondary for a caption, and to textPrimary otherwise. */
  color?: ColorName;
}

export function AppText({ variant = 'body', color, style, ...props }: AppTextProps) {
  const colorStyle =
    colorStyles[color ?? (variant === 'caption' ? 'textSecondary' : 'textPrimary')];
  return (
    <Text
      maxFontSizeMultiplier={fontScaleLimits.flowing}
      {...props}
      style={[styles.base, styles[variant], colorStyle, style]}
    />
  );
}

const styles = StyleSheet.create({
  ...textVariants,
  base: { fontVariant: ['tabular-nums'], includeFontPadding: false },
});

const colorStyles = StyleSheet.create(
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);
