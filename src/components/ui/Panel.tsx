import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, sizes, spacing } from '@/theme';

import { AppText } from './AppText';
import { layout } from './layout';

interface PanelHeaderProps {
  title: string;
  caption?: string;
  action?: ReactNode;
}

/** A title band. In a virtualised list, rows styled layout.attached complete the panel. */
export function PanelHeader({ title, caption, action }: PanelHeaderProps) {
  return (
    <View style={[layout.box, styles.header]}>
      <View style={styles.titles}>
        <AppText role="heading" variant="panelTitle">
          {title}
        </AppText>
        {!!caption && <AppText variant="caption">{caption}</AppText>}
      </View>
      {action}
    </View>
  );
}

interface PanelProps extends PanelHeaderProps {
  children: ReactNode;
}

export function Panel({ children, ...headerProps }: PanelProps) {
  return (
    <View>
      <PanelHeader {...headerProps} />
      <View style={[layout.box, layout.attached, layout.panelPadding, layout.stack]}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.headerSurface,
  },
  titles: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.panel,
    paddingHorizontal: spacing.panel,
    paddingVertical: spacing.small,
  },
});
