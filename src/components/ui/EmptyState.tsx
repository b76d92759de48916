import { NavigationContext } from '@react-navigation/native';
import { type ReactNode, useContext, useSyncExternalStore } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';

import { useLocale } from '@/context/LocaleProvider';
import { colors, spacing } from '@/theme';

import { AppText } from './AppText';
import type { IconComponent } from './icons';
import { layout } from './layout';

interface EmptyStateProps {
  icon: IconComponent;
  title: string;
  message: string;
  children?: ReactNode;
}

export function EmptyState({ icon: Icon, title, message, children }: EmptyStateProps) {
  return (
    <ScrollView contentContainerStyle={[layout.centered, styles.container]}>
      <View style={[layout.box, layout.centered, styles.icon]}>
        <Icon size={32} strokeWidth={1.5} color={colors.accent} />
      </View>
      <AppText role="heading" variant="metric" style={layout.centeredText}>
        {title}
      </AppText>
      <AppText color="textSecondary" style={[layout.centeredText, styles.column]}>
        {message}
      </AppText>
      {children && <View style={[layout.stack, styles.column]}>{children}</View>}
    </ScrollView>
  );
}

/** Unlike useIsFocused, this also works outside the navigator. */
function useIsScreenCovered(): boolean {
  const navigation = useContext(NavigationContext);
  return useSyncExternalStore(
    (listener) => {
      const unsubscribeFocus = navigation?.addListener('focus', listener);
      const unsubscribeBlur = navigation?.addListener('blur', listener);
      return () => {
        unsubscribeFocus?.();
        unsubscribeBlur?.();
      };
    },
    () => navigation?.isFocused() === false,
  );
}

export function LoadingState({ message }: { message?: string }) {
  const { t } = useLocale();
  const isCovered = useIsScreenCovered();
  const text = message ?? t('common.loading');
  return (
    <View testID="loading" style={[layout.centered, styles.container]}>
      <ActivityIndicator animating={!isCovered} aria-label={text} color={colors.accent} />
      <AppText color="textSecondary">{text}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, gap: spacing.panel, padding: spacing.section },
  icon: {
    width: 72,
    height: 72,
    marginBottom: spacing.tiny,
    backgroundColor: colors.accentSurface,
  },
  column: { width: '100%', maxWidth: 300 },
});
