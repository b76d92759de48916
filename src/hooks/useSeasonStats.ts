import { useMemo } from 'react';

import { useData } from '@/context/appContext';
import { type DateRange, getSeasonStats, selectCountedMatches } from '@/domain/stats/seasonStats';

import { useMatches } from './useMatch';

export function useSeasonStats({ from, to }: DateRange = {}) {
  const players = useData((state) => state.players);
  const matches = useMatches();
  // Time affects the totals only while a clock runs.
  const nowMs = useData((state) =>
    state.unfinishedIds.some((id) => state.matches.get(id)?.state === 'running') ? state.nowMs : 0,
  );
  return useMemo(() => {
    const countedMatches = selectCountedMatches(matches, { from, to });
    return {
      matchCount: countedMatches.length,
      rows: getSeasonStats(players, countedMatches, nowMs),
    };
  }, [players, matches, from, to, nowMs]);
}
