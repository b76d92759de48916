import { useIsFocused } from '@react-navigation/native';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useActions, useStores } from '@/context/appContext';
import { useLocale } from '@/context/LocaleProvider';
import { useStoreState } from '@/context/store';
import { runIfCurrent } from '@/hooks/guards';
import { colors, fontScaleLimits, sizes, spacing } from '@/theme';

import { AppText } from './AppText';
import { Button, IconButton } from './Button';
import { TriangleAlertIcon, UndoIcon } from './icons';
import { layout } from './layout';

const MAX_LARGE_TEXT_LENGTH = 30;

/** Shows the toast while its screen is focused. Only its buttons take touches. */
export function ToastOutlet({ style }: { style: StyleProp<ViewStyle> }) {
  const { t } = useLocale();
  const { toasts } = useStores();
  const { pressToast } = useActions();
  const toast = useStoreState(toasts);
  const isFocused = useIsFocused();
  if (!toast || !isFocused) return null;
  const { message, isError, action, onUndo, announcement } = toast;

  const closeAndRun = (callback: () => void) =>
    runIfCurrent(toasts, toast, () => {
      pressToast();
      callback();
    });

  const undoProps = onUndo && {
    testID: 'toast-undo',
    label: t('common.undo'),
    onPress: () => closeAndRun(onUndo),
  };
  return (
    <View testID="toast" role="alert" style={[styles.toast, isError && styles.error, style]}>
      <View style={styles.row}>
        {' '}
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
        {action && (
          <Button
            testID="toast-action"
            variant="link"
            isCompact
            label={action.label}
            onPress={() => closeAndRun(action.onPress)}
            style={styles.button}
          />
        )}
        {undoProps &&
          (action ? (
            <IconButton icon={UndoIcon} color="accent" {...undoProps} />
          ) : (
            <Button variant="link" isCompact style={styles.button} {...undoProps} />
          ))}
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
