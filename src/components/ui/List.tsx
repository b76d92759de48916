import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

import { layout } from './layout';

/** Drops a layout event that arrives after its row was removed, for which FlashList throws. */
function ListCell({ index, onLayout, ...props }: ViewProps & { index: number }) {
  const currentIndex = useRef<number>(undefined);
  useLayoutEffect(() => {
    currentIndex.current = index;
    return () => void (currentIndex.current = undefined);
  }, [index]);
  return (
    <View {...props} onLayout={(event) => currentIndex.current === index && onLayout?.(event)} />
  );
}

// By default FlashList scrolls past a row that is added at the top.
const CONTENT_POSITION = { disabled: true };
// By default FlashList mounts two rows per layout pass until the screen is filled.
const OVERRIDE_PROPS = { initialDrawBatchSize: 6 };

export function List<Item>(props: FlashListProps<Item>) {
  return (
    <FlashList
      CellRendererComponent={ListCell}
      contentContainerStyle={layout.pagePadding}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={CONTENT_POSITION}
      overrideProps={OVERRIDE_PROPS}
      {...props}
    />
  );
}
