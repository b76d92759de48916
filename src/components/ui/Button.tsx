import { StyleSheet } from 'react-native';

import { type ColorName, colors, fontScaleLimits, sizes, spacing } from '@/theme';

import { AppText } from './AppText';
import type { IconComponent } from './icons';
import { layout } from './layout';
import { Tappable, type TappableProps } from './Tappable';

const CONTENT_COLORS = {
  primary: 'accent',
  solid: 'background',
  secondary: 'textPrimary',
  opponent: 'opponent',
  danger: 'errorText',
  link: 'accent',
} satisfies Record<string, ColorName>;

export type ButtonVariant = keyof typeof CONTENT_COLORS;

export interface ButtonProps extends Omit<TappableProps, 'children' | 'onPress'> {
  variant?: ButtonVariant;
  icon?: IconComponent;
  /** For a layout that cannot grow: less padding, and a lower limit on the system text size. */
  isCompact?: boolean;
  onPress(): void;
}

export function Button({
  variant = 'secondary',
  icon: Icon,
  isCompact,
  style,
  onPress,
  ...props
}: ButtonProps) {
  const color = CONTENT_COLORS[variant];
  return (
    <Tappable
      {...props}
      onPress={() => onPress()}
      style={[layout.box, styles.button, styles[variant], isCompact && styles.compact, style]}
    >
      {Icon && (
        <Icon size={isCompact ? sizes.smallIcon : 18} color={colors[color]} style={styles.icon} />
      )}
      <AppText
        variant="label"
        color={color}
        maxFontSizeMultiplier={fontScaleLimits[isCompact ? 'fixed' : 'flowing']}
        style={[layout.shrink, layout.centeredText]}
      >
        {props.label}
      </AppText>
    </Tappable>
  );
}

interface IconButtonProps extends Omit<ButtonProps, 'variant' | 'isCompact'> {
  icon: IconComponent;
  color?: ColorName;
}

export function IconButton({
  icon: Icon,
  color = 'textPrimary',
  style,
  onPress,
  ...props
}: IconButtonProps) {
  return (
    <Tappable
      {...props}
      onPress={() => onPress()}
      style={[layout.centered, styles.iconButton, style]}
    >
      <Icon size={sizes.icon} color={colors[color]} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.small,
    paddingVertical: spacing.tiny,
  },
  compact: {
    minHeight: sizes.touchTarget,
    gap: spacing.tiny,
    paddingHorizontal: spacing.tiny,
    paddingVertical: 0,
  },
  icon: { flexShrink: 0 },
  primary: { backgroundColor: colors.accentSurface, borderColor: colors.accent },
  solid: { backgroundColor: colors.accent, borderColor: colors.accent },
  secondary: {},
  opponent: { borderColor: colors.opponent },
  danger: { backgroundColor: colors.errorSurface, borderColor: colors.errorText },
  link: { minHeight: sizes.touchTarget, backgroundColor: colors.transparent, borderWidth: 0 },
  iconButton: { width: sizes.touchTarget, minHeight: sizes.touchTarget },
});
