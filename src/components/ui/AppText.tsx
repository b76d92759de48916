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
  // Inter's tabular figures also widen the hyphen, so hyphenated text uses them only for a time.
  const isHyphenated = typeof props.children === 'string' && /^[^:]*-[^:]*$/.test(props.children);
  return (
    <Text
      maxFontSizeMultiplier={fontScaleLimits.flowing}
      lineBreakStrategyIOS="hangul-word"
      {...props}
      style={[styles.base, !isHyphenated && styles.tabular, styles[variant], colorStyle, style]}
    />
  );
}

const styles = StyleSheet.create({
  ...textVariants,
  base: { includeFontPadding: false },
  tabular: { fontVariant: ['tabular-nums'] },
});

const colorStyles = StyleSheet.create(
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);
