import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, sizes } from '@/theme';

import { AppText } from '../ui/AppText';
import { TriangleAlertIcon } from '../ui/icons';
import { layout } from '../ui/layout';

interface StorageWarningProps {
  testID: string;
  title: string;
  children: ReactNode;
}

export function StorageWarning({ testID, title, children }: StorageWarningProps) {
  return (
    <View testID={testID} style={[layout.box, layout.panelPadding, layout.stack, styles.warning]}>
      <View style={layout.row}>
        <TriangleAlertIcon size={sizes.icon} color={colors.warning} />
        <AppText role="heading" variant="panelTitle" style={layout.fill}>
          {title}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  warning: { borderColor: colors.warning, backgroundColor: colors.warningSurface },
});
