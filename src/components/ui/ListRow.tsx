import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { joinParts } from '@/locales/formatters';
import { type ColorName, colors, sizes, spacing } from '@/theme';

import { AppText } from './AppText';
import type { IconComponent } from './icons';
import { layout } from './layout';
import { Tappable } from './Tappable';

export interface ListRowProps {
  title: string;
  caption?: string;
  /** Replaces the accessibility label made of title and caption. */
  label?: string;
  color?: ColorName;
  icon?: IconComponent;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Buttons beside the row's own touch target. */
  actions?: ReactNode;
  testID?: string;
  onPress?(): void;
  onLongPress?(): void;
}

/** A row that attaches to the PanelHeader or row above it. */
export function ListRow({
  title,
  caption,
  label,
  color,
  icon: Icon,
  leading,
  trailing,
  actions,
  ...pressProps
}: ListRowProps) {
  const content = (
    <>
      {Icon && <Icon size={sizes.icon} color={colors[color ?? 'accent']} />}
      {leading}
      <View style={layout.fill}>
        <AppText variant="panelTitle" color={color}>
          {title}
        </AppText>
        {!!caption && <AppText variant="caption">{caption}</AppText>}
      </View>
      {trailing}
    </>
  );
  return (
    <View style={[layout.box, layout.attached, styles.row]}>
      {pressProps.onPress ? (
        <Tappable label={label ?? joinParts(title, caption)} style={styles.content} {...pressProps}>
          {content}
        </Tappable>
      ) : (
        <View testID={pressProps.testID} style={styles.content}>
          {content}
        </View>
      )}
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  content: {
    flex: 1,
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.panel,
    paddingHorizontal: spacing.panel,
    paddingVertical: spacing.small,
  },
});
