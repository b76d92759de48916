import { useRef } from 'react';
import {
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { isDoubleTap } from '@/hooks/guards';
import { colors } from '@/theme';

export interface TappableProps extends Omit<PressableProps, 'style' | 'accessibilityLabel'> {
  /** The accessibility label. */
  label: string;
  /** For a repeatable action whose control stays in place. Not for a form's Save. */
  ignoresDoubleTap?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: it has a role and a label, and shows that it is pressed. */
export function Tappable({ label, ignoresDoubleTap, style, onPress, ...props }: TappableProps) {
  const pressedAtMs = useRef(-Infinity);

  function handlePress(event: GestureResponderEvent): void {
    if (ignoresDoubleTap && isDoubleTap(pressedAtMs.current)) return;
    pressedAtMs.current = Date.now();
    onPress?.(event);
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      {...props}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { backgroundColor: colors.pressedSurface },
  disabled: { opacity: 0.4 },
});
