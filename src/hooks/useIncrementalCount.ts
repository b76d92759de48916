import { startTransition, useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';

export const BATCH_ROW_COUNT = 4;

/** Counts from 0 to totalCount, batchSize per background render, so that no commit is long. */
export function useIncrementalCount(totalCount: number, batchSize: number): number {
  const [count, setCount] = useState(0);
  useEffect(() => {
    if (count < totalCount) startTransition(() => setCount(count + batchSize));
  }, [count, totalCount, batchSize]);
  return count;
}

/** Returns how many rows the window can show at most. Both heights are lower bounds. */
export function useVisibleRowCount(surroundingHeight: number, rowHeight: number): number {
  return Math.max(0, Math.ceil((useWindowDimensions().height - surroundingHeight) / rowHeight));
}

/** Returns the rows within the window for the first frame, and adds the others in batches. */
export function useMountedRows<Row>(
  rows: readonly Row[],
  surroundingHeight: number,
  rowHeight: number,
): Row[] {
  const visibleCount = useVisibleRowCount(surroundingHeight, rowHeight);
  const addedCount = useIncrementalCount(rows.length - visibleCount, BATCH_ROW_COUNT);
  return rows.slice(0, visibleCount + addedCount);
}
