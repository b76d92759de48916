import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useData } from '@/context/appContext';
import { useLocale } from '@/context/LocaleProvider';
import { colors, fontScaleLimits, sizes, spacing } from '@/theme';

import { AppText } from './AppText';
import { IconButton } from './Button';
import { ChevronLeftIcon, TriangleAlertIcon } from './icons';
import { layout } from './layout';

export interface HeaderProps {
  title: string;
  /** A tab has a large title and no back button. */
  isTab?: boolean;
  actions?: ReactNode;
}

function NotSavedMark() {
  const { t } = useLocale();
  const hasWriteFailure = useData((state) => state.hasWriteFailure);
  if (!hasWriteFailure) return null;
  return (
    <View testID="not-saved" style={styles.mark}>
      <TriangleAlertIcon size={12} color={colors.background} />
      <AppText variant="smallLabel" color="background" numberOfLines={1} maxFontSizeMultiplier={1}>
        {t('storage.notSaved')}
      </AppText>
    </View>
  );
}

export function Header({ title, isTab, actions }: HeaderProps) {
  const { t } = useLocale();
  const navigation = useNavigation();
  return (
    <View style={[styles.header, isTab && styles.tabHeader]}>
      {!isTab && (
        <IconButton
          testID="header-back"
          icon={ChevronLeftIcon}
          label={t('common.back')}
          onPress={navigation.goBack}
        />
      )}
      <View style={layout.fill}>
        <AppText
          role="heading"
          variant={isTab ? 'title' : 'heading'}
          numberOfLines={1}
          maxFontSizeMultiplier={fontScaleLimits.fixed}
        >
          {title}
        </AppText>
        <NotSavedMark />
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    height: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.tiny,
  },
  tabHeader: { height: sizes.tabHeader, paddingHorizontal: spacing.page },
  mark: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tiny,
    paddingHorizontal: spacing.tiny,
    backgroundColor: colors.errorText,
  },
});
