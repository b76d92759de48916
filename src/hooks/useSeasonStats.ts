import { useState } from 'react';

import { useData, useDataStore } from '@/context/appContext';
import { findRosterEntry } from '@/domain/match/match';
import { getPeriodFairTimes } from '@/domain/rotation/dayFairness';
import { getPlayerStats, getSeasonStats } from '@/domain/stats/seasonStats';
import { selectCountedMatches } from '@/domain/stats/statsPeriod';

import { useMatches } from './useMatch';
import { useStatsPeriod } from './useStatsPeriod';
import { useSquad } from './useTeam';

/** A running clock moves the totals this often, so that a table is not redrawn every second. */
const REFRESH_INTERVAL_MS = 10_000;

function useSampledTime(): number {
  const store = useDataStore();
  const [sampledMs, setSampledMs] = useState(() => store.getState().nowMs);
  const nowMs = useData((state) =>
    Math.abs(state.nowMs - sampledMs) < REFRESH_INTERVAL_MS ? sampledMs : state.nowMs,
  );
  if (nowMs !== sampledMs) setSampledMs(nowMs);
  return nowMs;
}

/** Returns no matches until all are loaded, so that totals are not computed for each batch. */
function usePeriodMatches(teamId?: string) {
  const matches = useMatches(teamId);
  const { from, to } = useStatsPeriod(teamId).range;
  const isHistoryLoaded = useData((state) => state.isHistoryLoaded);
  return selectCountedMatches(isHistoryLoaded ? matches : [], { from, to });
}

/** Returns the current team's started matches and totals in its stats period. */
export function useSeasonStats() {
  const players = useSquad();
  const matches = usePeriodMatches();
  const nowMs = useSampledTime();
  return { matches, rows: getSeasonStats(players, matches, nowMs) };
}

/** Covers the stats period of the player's team. Null for a deleted player who played no match. */
export function usePlayerStats(playerId: string) {
  const player = useData((state) => state.players.find(({ id }) => id === playerId));
  const teamMatches = useMatches(player?.teamId);
  const matches = usePeriodMatches(player?.teamId);
  const nowMs = useSampledTime();
  const latestMatch = teamMatches.find(
    (match) => match.state !== 'setup' && findRosterEntry(match, playerId),
  );
  if (!latestMatch && (!player || player.deleted)) return null;
  return {
    teamId: player?.teamId,
    stats: getPlayerStats(
      playerId,
      player ?? findRosterEntry(latestMatch!, playerId)!,
      matches,
      nowMs,
    ),
    fairShareSec: getPeriodFairTimes(matches, nowMs).get(playerId)?.fairShareSec ?? 0,
    isScoreKept:
      matches.length > 0
        ? matches.some((match) => match.isScoreKept)
        : (latestMatch?.isScoreKept ?? true),
  };
}

export type PlayerCardData = NonNullable<ReturnType<typeof usePlayerStats>>;
