import { useEffect, useMemo, useRef, useState } from 'react';

import { type BenchOrder, reconcileBenchOrder } from '@/domain/board/benchOrder';
import { getBenchPlayers } from '@/domain/rotation/fairTime';
import type { MatchReplay } from '@/domain/match/replay';

import { useStableCallback } from './useStableCallback';

const SORT_DELAY_MS = 5000;

/** Sorts the bench, least played first, once SORT_DELAY_MS passes with no touch and no command. */
export function useBenchOrder(replay: MatchReplay) {
  const sortedIds = useMemo(
    () => getBenchPlayers(replay.players).map((player) => player.playerId),
    [replay],
  );
  const [previousOrder, setOrder] = useState<BenchOrder>(sortedIds);
  const order = reconcileBenchOrder(previousOrder, sortedIds);
  if (order !== previousOrder) setOrder(order);

  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const isTouched = useRef(false);
  const sortBench = useStableCallback(() => {
    if (order.join() !== sortedIds.join() || order.length !== sortedIds.length) setOrder(sortedIds);
  });
  const setIsTouched = useStableCallback((value: boolean) => {
    isTouched.current = value;
    clearTimeout(timer.current);
    if (!value) timer.current = setTimeout(sortBench, SORT_DELAY_MS);
  });

  useEffect(() => {
    setIsTouched(isTouched.current);
    return () => clearTimeout(timer.current);
  }, [sortedIds, setIsTouched]);

  return { order, setIsTouched };
}
