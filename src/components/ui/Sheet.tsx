import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useActions } from '@/context/appContext';
import { useLocale } from '@/context/LocaleProvider';
import { colors, sizes, spacing } from '@/theme';

import { AppText } from './AppText';
import { IconButton } from './Button';
import { XIcon } from './icons';
import { layout } from './layout';
import { Backdrop } from './OverlayHost';

export interface SheetProps {
  title: string;
  caption?: ReactNode;
  leading?: ReactNode;
  action?: ReactNode;
  /** A dialog is centred; a sheet is at the bottom edge. */
  isDialog?: boolean;
  hasUnsavedInput?: boolean;
  children: ReactNode;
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
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);
  return (
    <Backdrop hasUnsavedInput={hasUnsavedInput}>
      <View
        style={[
          styles.area,
          { marginTop: insets.top + spacing.small },
          isDialog && styles.dialogArea,
        ]}
      >
        <View
          role="dialog"
          aria-label={title}
          style={[layout.box, styles.sheet, !isDialog && { paddingBottom: insets.bottom }]}
        >
          <View style={styles.header}>
            {leading}
            <View style={[layout.fill, !!leading && styles.afterLeading]}>
              <AppText role="heading" variant="heading" numberOfLines={2}>
                {title}
              </AppText>
              {!!caption && <AppText variant="caption">{caption}</AppText>}
            </View>
            {action}
            <IconButton
              testID="close-sheet"
              icon={XIcon}
              label={t('common.close')}
              onPress={closeOverlay}
            />
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        </View>
      </View>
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
