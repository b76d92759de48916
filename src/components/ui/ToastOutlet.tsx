import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useActions, useStores } from '@/context/appContext';
import { useLocale } from '@/context/LocaleProvider';
import { runIfCurrent } from '@/hooks/guards';
import { useStableCallback } from '@/hooks/useStableCallback';
import { colors, fontScaleLimits, sizes, spacing } from '@/theme';

import { AppText } from './AppText';
import { Button, IconButton } from './Button';
import { TriangleAlertIcon, UndoIcon } from './icons';
import { layout } from './layout';

const MAX_LARGE_TEXT_LENGTH = 30;

interface ToastButtonsProps {
  actionLabel: string | undefined;
  hasUndo: boolean;
  onPress(isUndo: boolean): void;
}

function ToastButtons({ actionLabel, hasUndo, onPress }: ToastButtonsProps) {
  const { t } = useLocale();
  const undoProps = { testID: 'toast-undo', label: t('common.undo'), onPress: () => onPress(true) };
  if (!actionLabel)
    return hasUndo && <Button variant="link" isCompact style={styles.button} {...undoProps} />;
  return (
    <>
      <Button
        testID="toast-action"
        variant="link"
        isCompact
        label={actionLabel}
        onPress={() => onPress(false)}
        style={styles.button}
      />
      {hasUndo && <IconButton icon={UndoIcon} color="accent" {...undoProps} />}
    </>
  );
}

/** Shows the toast while its screen is focused. Only its buttons take touches. */
export function ToastOutlet({ style }: { style: StyleProp<ViewStyle> }) {
  const { toasts } = useStores();
  const { pressToast } = useActions();
  const isFocused = useIsFocused();
  const toast = useSyncExternalStore(toasts.subscribe, () =>
    isFocused ? toasts.getState() : null,
  );
  const handlePress = useStableCallback((isUndo: boolean) =>
    runIfCurrent(toasts, toast, () => {
      pressToast();
      if (isUndo) toast?.onUndo?.();
      else toast?.action?.onPress();
    }),
  );
  if (!toast) return null;
  const { message, isError, action, onUndo, announcement } = toast;

  return (
    <View testID="toast" role="alert" style={[styles.toast, isError && styles.error, style]}>
      <View style={styles.row}>
        <View style={[layout.row, layout.fill, layout.pointerEventsNone, styles.message]}>
          {isError && <TriangleAlertIcon size={sizes.smallIcon} color={colors.errorText} />}
          <AppText
            variant={message.length > MAX_LARGE_TEXT_LENGTH ? 'smallLabel' : 'label'}
            numberOfLines={action || onUndo ? 2 : undefined}
            maxFontSizeMultiplier={fontScaleLimits.fixed}
            style={layout.fill}
          >
            {message}
          </AppText>
        </View>
        <ToastButtons actionLabel={action?.label} hasUndo={!!onUndo} onPress={handlePress} />
      </View>
      {!!announcement && (
        <AppText
          variant="smallLabel"
          color="warning"
          maxFontSizeMultiplier={fontScaleLimits.fixed}
          style={[layout.pointerEventsNone, styles.message]}
        >
          {announcement}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    borderWidth: sizes.border,
    borderColor: colors.inputBorder,
    backgroundColor: colors.headerSurface,
    pointerEvents: 'box-none',
  },
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  error: { borderColor: colors.errorText, backgroundColor: colors.errorSurface },
  message: {
    paddingLeft: spacing.panel,
    paddingRight: spacing.tiny,
    paddingVertical: spacing.tiny,
  },
  button: { maxWidth: '42%', paddingHorizontal: 10 },
});
