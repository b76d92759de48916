import { useMemo, useState } from 'react';

import { useData, useDataStore } from '@/context/appContext';
import { type DateRange, getSeasonStats, selectCountedMatches } from '@/domain/stats/seasonStats';

import { useMatches } from './useMatch';

/** A running clock moves the totals this often, so that a table is not redrawn every second. */
const REFRESH_INTERVAL_MS = 10_000;

export function useSeasonStats({ from, to }: DateRange = {}) {
  const players = useData((state) => state.players);
  const matches = useMatches();
  const store = useDataStore();
  const [sampledMs, setSampledMs] = useState(() => store.getState().nowMs);
  const nowMs = useData((state) =>
    Math.abs(state.nowMs - sampledMs) < REFRESH_INTERVAL_MS ? sampledMs : state.nowMs,
  );
  if (nowMs !== sampledMs) setSampledMs(nowMs);
  return useMemo(() => {
    const countedMatches = selectCountedMatches(matches, { from, to });
    return {
      matchCount: countedMatches.length,
      rows: getSeasonStats(players, countedMatches, nowMs),
    };
  }, [players, matches, from, to, nowMs]);
}
