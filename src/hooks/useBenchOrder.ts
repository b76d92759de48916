import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import { useDataStore } from '@/context/appContext';
import { type BenchOrder, reconcileBenchOrder } from '@/domain/board/benchOrder';

import { useGetOwedOrder } from './useRotation';
import { useStableCallback } from './useStableCallback';

const SORT_INTERVAL_MS = 5000;

/** Sorts the bench, most owed first, after every SORT_INTERVAL_MS with no touch and no command. */
export function useBenchOrder(matchId: string, benchIds: readonly string[]) {
  const store = useDataStore();
  const getOwedOrder = useGetOwedOrder(matchId);
  const getSortedIds = () =>
    getOwedOrder().flatMap(({ playerId, slotId }) => (slotId ? [] : playerId));
  const [previousOrder, setOrder] = useState<BenchOrder>(getSortedIds);
  const order = reconcileBenchOrder(previousOrder, benchIds);
  if (order !== previousOrder) setOrder(order);

  // timer is undefined while the screen is not focused.
  const timer = useRef<ReturnType<typeof setInterval>>(undefined);
  const isTouched = useRef(false);
  const sortBench = useStableCallback(() => {
    if (isTouched.current) return;
    const sortedIds = getSortedIds();
    if (JSON.stringify(order) !== JSON.stringify(sortedIds)) setOrder(sortedIds);
  });
  const restartSortTimer = useStableCallback(() => {
    if (timer.current === undefined) return;
    clearInterval(timer.current);
    timer.current = setInterval(sortBench, SORT_INTERVAL_MS);
  });
  const setIsTouched = useStableCallback((value: boolean) => {
    isTouched.current = value;
    restartSortTimer();
  });

  useFocusEffect(
    useCallback(() => {
      let previousMatch = store.getState().matches.get(matchId);
      const unsubscribe = store.subscribe(() => {
        const match = store.getState().matches.get(matchId);
        if (match !== previousMatch) restartSortTimer();
        previousMatch = match;
      });
      timer.current = setInterval(sortBench, SORT_INTERVAL_MS);
      return () => {
        unsubscribe();
        clearInterval(timer.current);
        timer.current = undefined;
      };
    }, [store, matchId, sortBench, restartSortTimer]),
  );

  return { order, setIsTouched, restartSortTimer };
}
