import { StyleSheet, View } from 'react-native';

import { type ColorName, colors, type TextVariant } from '@/theme';

import { AppText } from './AppText';
import { layout } from './layout';

const SIZES = {
  small: { side: 28, variant: 'smallLabel' },
  medium: { side: 38, variant: 'heading' },
  large: { side: 60, variant: 'title' },
} satisfies Record<string, { side: number; variant: TextVariant }>;

interface BadgeProps {
  value: string | number;
  size?: keyof typeof SIZES;
  color?: ColorName;
}

/** A square that holds a shirt number or a result letter. */
export function Badge({ value, size = 'medium', color = 'accent' }: BadgeProps) {
  const { side, variant } = SIZES[size];
  return (
    <View style={[layout.box, layout.centered, styles.badge, { width: side, height: side }]}>
      <AppText variant={variant} color={color} maxFontSizeMultiplier={1}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ badge: { backgroundColor: colors.headerSurface } });
