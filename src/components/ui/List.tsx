import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useEffect, useLayoutEffect, useRef, useState } from 'react';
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
/** FlashList's default on phones. */
const DRAW_DISTANCE = 250;
const DRAW_DISTANCE_STEP = 50;
const STEP_ROW_COUNT = 2;
/** Enough steps of STEP_ROW_COUNT to fill a phone's window and DRAW_DISTANCE. */
const OFFSCREEN_STEP_COUNT = 12;

/**
 * Counts from 0 to totalCount, once per frame. It uses no transition, because FlashList changes its
 * state while rendering and does not restore it when React discards that render.
 */
function useFrameCount(totalCount: number): number {
  const [count, setCount] = useState(0);
  useEffect(() => {
    if (count >= totalCount) return;
    const requestId = requestAnimationFrame(() => setCount(count + 1));
    return () => cancelAnimationFrame(requestId);
  }, [count, totalCount]);
  return count;
}

/** Returns count as of the last commit, so that a deferred render gives FlashList no new row. */
function useCommittedCount(count: number): number {
  const [committedCount, setCommittedCount] = useState(count);
  // eslint-disable-next-line react-hooks/set-state-in-effect -- the render must be synchronous.
  useLayoutEffect(() => setCommittedCount(count), [count]);
  return committedCount;
}

interface ListProps<Item> extends FlashListProps<Item> {
  /** The header fills the window, so the first frame needs no row. */
  startsOffscreen?: boolean;
}

/** Mounts the rows outside the window in steps, where FlashList would mount all in one task. */
export function List<Item>({ data, startsOffscreen, ...props }: ListProps<Item>) {
  const stepCount = startsOffscreen ? OFFSCREEN_STEP_COUNT : DRAW_DISTANCE / DRAW_DISTANCE_STEP;
  const step = useFrameCount(data?.length ? stepCount : 0);
  const rowCount = data?.length ?? 0;
  const committedCount = useCommittedCount(rowCount);
  const maxCount = startsOffscreen && step < stepCount ? step * STEP_ROW_COUNT : committedCount;
  return (
    <FlashList
      data={maxCount < rowCount ? data?.slice(0, maxCount) : data}
      drawDistance={Math.min(step * DRAW_DISTANCE_STEP, DRAW_DISTANCE)}
      CellRendererComponent={ListCell}
      contentContainerStyle={layout.pagePadding}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={CONTENT_POSITION}
      overrideProps={OVERRIDE_PROPS}
      {...props}
    />
  );
}
