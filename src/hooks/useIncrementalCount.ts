import { startTransition, useEffect, useState } from 'react';

/** Counts from 0 to totalCount, batchSize per background render, so that no commit is long. */
export function useIncrementalCount(totalCount: number, batchSize: number): number {
  const [count, setCount] = useState(0);
  useEffect(() => {
    if (count < totalCount) startTransition(() => setCount(count + batchSize));
  }, [count, totalCount, batchSize]);
  return count;
}
