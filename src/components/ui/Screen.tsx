import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsCompactHeight } from '@/hooks/useLayoutSize';
import { colors, sizes, spacing } from '@/theme';

import { FormScrollView } from './FormScrollView';
import { Header, type HeaderProps } from './Header';
import { layout } from './layout';
import { ToastOutlet } from './ToastOutlet';

interface ScreenProps extends HeaderProps {
  children: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** The content takes the whole width and renders its own ToastOutlet. */
  isFullBleed?: boolean;
}

/**
 * The frame of every screen: header, safe areas, keyboard avoidance and the toast. The header and
 * footer are hidden while the keyboard leaves no room for a field between them.
 */
export function Screen({ children, footer, isFullBleed, ...headerProps }: ScreenProps) {
  const insets = useSafeAreaInsets();
  const [isCompact, handleLayout] = useIsCompactHeight();
  const sideInsets = { paddingLeft: insets.left, paddingRight: insets.right };
  const bottomInset = headerProps.isTab ? 0 : insets.bottom;
  const widthStyle = !isFullBleed && layout.page;
  return (
    // Android draws edge to edge and does not resize the window, so both platforms need padding.
    <KeyboardAvoidingView
      behavior="padding"
      enabled={!isFullBleed && !headerProps.isTab}
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}
    >
      <View onLayout={handleLayout} style={layout.fill}>
        <View style={[styles.header, sideInsets, { paddingTop: insets.top }]}>
          <View style={[widthStyle, isCompact && layout.hidden]}>
            <Header {...headerProps} />
          </View>
        </View>
        <View style={[layout.fill, sideInsets, !footer && { paddingBottom: bottomInset }]}>
          <View style={[layout.fill, widthStyle]}>
            {children}
            {!isFullBleed && <ToastOutlet style={styles.toast} />}
          </View>
        </View>
        {footer && (
          <View style={[styles.footer, sideInsets, { paddingBottom: bottomInset }]}>
            <View style={[layout.page, styles.footerContent, isCompact && layout.hidden]}>
              {footer}
            </View>
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

/** isReadOnly content has no control, so the view itself takes the focus for keyboard scrolling. */
export function ScrollContent({
  children,
  isReadOnly,
}: {
  children: ReactNode;
  isReadOnly?: boolean;
}) {
  return (
    <FormScrollView
      tabIndex={isReadOnly ? 0 : undefined}
      contentContainerStyle={[layout.pagePadding, layout.sections]}
    >
      {children}
    </FormScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    backgroundColor: colors.headerSurface,
    borderBottomWidth: sizes.border,
    borderColor: colors.border,
  },
  footer: {
    backgroundColor: colors.headerSurface,
    borderTopWidth: sizes.border,
    borderColor: colors.border,
  },
  footerContent: { gap: spacing.small, paddingHorizontal: spacing.page, paddingVertical: 10 },
  toast: { position: 'absolute', left: spacing.page, right: spacing.page, bottom: spacing.small },
});
