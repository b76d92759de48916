import { type ReactNode, useContext, useEffect, useRef } from 'react';
import { AccessibilityInfo, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { colors, fontScaleLimits, sizes, spacing } from '@/theme';

import { AppText } from './AppText';
import { FormScrollContext } from './FormScrollView';
import { type IconComponent, TriangleAlertIcon } from './icons';
import { layout } from './layout';

export interface FieldProps {
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** A label above an input. Fields in one row align at the bottom when a label wraps. */
export function Field({ label, style, children }: FieldProps & { children: ReactNode }) {
  return (
    <View style={[styles.field, style]}>
      <AppText variant="caption" maxFontSizeMultiplier={fontScaleLimits.fixed}>
        {label}
      </AppText>
      {children}
    </View>
  );
}

interface FieldValueProps {
  text: string;
  icon: IconComponent;
  isPressed?: boolean;
}

/** The face of a field whose value is chosen in a picker. */
export function FieldValue({ text, icon: Icon, isPressed }: FieldValueProps) {
  return (
    <View style={[fieldStyles.input, layout.row, styles.value, isPressed && styles.pressed]}>
      <AppText
        variant="input"
        numberOfLines={1}
        maxFontSizeMultiplier={fontScaleLimits.fixed}
        style={layout.fill}
      >
        {text}
      </AppText>
      <Icon size={sizes.smallIcon} color={colors.textPrimary} />
    </View>
  );
}

export function FormError({ message }: { message: string | undefined }) {
  const formScroll = useContext(FormScrollContext);
  const view = useRef<View>(null);
  useEffect(() => formScroll?.scrollIntoView(view.current), [formScroll, message]);
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  if (!message) return null;
  return (
    <View ref={view} role="alert" style={layout.row}>
      <TriangleAlertIcon size={sizes.smallIcon} color={colors.errorText} />
      <AppText testID="form-error" color="errorText" style={layout.fill}>
        {message}
      </AppText>
    </View>
  );
}

export const fieldStyles = StyleSheet.create({
  input: {
    minHeight: sizes.control,
    paddingHorizontal: spacing.panel,
    borderWidth: sizes.border,
    borderColor: colors.inputBorder,
    backgroundColor: colors.inputSurface,
  },
  shirtNumber: { width: 88 },
});

const styles = StyleSheet.create({
  field: { gap: spacing.tiny, justifyContent: 'flex-end' },
  value: { gap: spacing.tiny, paddingRight: spacing.small },
  pressed: { backgroundColor: colors.pressedSurface },
});
