import { type ReactNode, useEffect, useState } from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useActions } from '@/context/appContext';
import { useLocale } from '@/context/LocaleProvider';
import { useIsCompactHeight } from '@/hooks/useLayoutSize';
import { colors, sizes, spacing } from '@/theme';

import { AppText } from './AppText';
import { IconButton } from './Button';
import { Confirmation } from './Confirmation';
import { FormScrollView } from './FormScrollView';
import { XIcon } from './icons';
import { layout } from './layout';
import { Backdrop, useIsPreloaded } from './OverlayHost';

export interface SheetProps {
  title: string;
  caption?: ReactNode;
  leading?: ReactNode;
  action?: ReactNode;
  /** A dialog is centred; a sheet is at the bottom edge. */
  isDialog?: boolean;
  /** Closing asks first, and a tap outside the sheet only closes the keyboard. */
  hasUnsavedInput?: boolean;
  children: ReactNode;
}

/** A component of its own, so that showing a preloaded sheet does not re-render the sheet. */
function Announcement({ text }: { text: string }) {
  const isPreloaded = useIsPreloaded();
  useEffect(() => {
    if (!isPreloaded) AccessibilityInfo.announceForAccessibility(text);
  }, [text, isPreloaded]);
  return null;
}

export function Sheet({
  title,
  caption,
  leading,
  action,
  isDialog,
  hasUnsavedInput,
  children,
}: SheetProps) {
  const { t } = useLocale();
  const { closeOverlay } = useActions();
  const insets = useSafeAreaInsets();
  const [isCompact, handleLayout] = useIsCompactHeight();
  const [isCloseRequested, setIsCloseRequested] = useState(false);
  const heading = isCloseRequested ? t('controls.discardTitle') : title;

  function requestClose(): void {
    if (!hasUnsavedInput) return closeOverlay();
    Keyboard.dismiss();
    setIsCloseRequested(!isCloseRequested);
  }

  return (
    <Backdrop
      onRequestClose={requestClose}
      onPress={hasUnsavedInput ? Keyboard.dismiss : closeOverlay}
    >
      <View
        onLayout={handleLayout}
        style={[
          styles.area,
          { marginTop: insets.top + spacing.small },
          isDialog && styles.dialogArea,
        ]}
      >
        <View
          role="dialog"
          aria-label={heading}
          style={[layout.box, styles.sheet, !isDialog && { paddingBottom: insets.bottom }]}
        >
          <View style={[styles.header, isCompact && layout.hidden]}>
            {leading}
            <View style={[layout.fill, !!leading && styles.afterLeading]}>
              <AppText role="heading" variant="heading" numberOfLines={2}>
                {heading}
              </AppText>
              {!!caption && !isCloseRequested && <AppText variant="caption">{caption}</AppText>}
            </View>
            {!isCloseRequested && action}
            <IconButton
              testID="close-sheet"
              icon={XIcon}
              label={t('common.close')}
              onPress={requestClose}
            />
          </View>
          {/* The form stays mounted behind the question, so that its input is kept. */}
          <FormScrollView
            alwaysBounceVertical={false}
            style={isCloseRequested && layout.hidden}
            contentContainerStyle={styles.content}
          >
            {children}
          </FormScrollView>
          {isCloseRequested && (
            <View style={styles.content}>
              <Confirmation
                message={t('controls.discardMessage')}
                confirmLabel={t('controls.discard')}
                cancelLabel={t('controls.keepEditing')}
                isDestructive
                onConfirm={closeOverlay}
                onCancel={() => setIsCloseRequested(false)}
              />
            </View>
          )}
        </View>
      </View>
      <Announcement text={heading} />
    </Backdrop>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  dialogArea: { justifyContent: 'center', padding: spacing.page },
  sheet: { width: '100%', maxWidth: sizes.maxSheetWidth, maxHeight: '100%' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.page,
    paddingRight: spacing.tiny,
    paddingVertical: 6,
    borderBottomWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.headerSurface,
  },
  afterLeading: { marginLeft: spacing.panel },
  content: { gap: spacing.panel, padding: spacing.page },
});
