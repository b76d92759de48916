import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/theme';

import { ListRow, type ListRowProps } from './ListRow';
import { useCloseAndRun } from './OverlayHost';
import { Sheet } from './Sheet';

export type MenuItem = Pick<
  ListRowProps,
  'title' | 'caption' | 'icon' | 'color' | 'testID' | 'onPress'
>;

/** A false item is omitted. */
export function MenuSheet({ title, items }: { title: string; items: (MenuItem | false)[] }) {
  const closeAndRun = useCloseAndRun();
  return (
    <Sheet title={title}>
      <View style={styles.items}>
        {items.map(
          (item) =>
            item && (
              <ListRow key={item.title} {...item} onPress={() => closeAndRun(item.onPress)} />
            ),
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  items: { marginVertical: -spacing.page, marginHorizontal: -spacing.page - sizes.border },
});
