import { useMemo } from 'react';

import { useData, useDataStore } from '@/context/appContext';
import { selectMatch, selectTeamMatches } from '@/context/selectors';
import type { Match } from '@/domain/match/match';
import type { MatchReplay } from '@/domain/match/replay';
import { getCachedReplay } from '@/domain/match/replayCache';

export interface MatchProps {
  matchId: string;
}

/** Re-renders on a command, not on a tick. */
export function useMatch(matchId: string): Match {
  return useData((state) => selectMatch(state, matchId));
}

/** Re-renders only when the primitive that select returns changes, by a command or a tick. */
export function useMatchValue<T>(matchId: string, select: (match: Match, nowMs: number) => T): T {
  return useData((state) => select(selectMatch(state, matchId), state.nowMs));
}

/** As useMatchValue, for a value derived by replay. */
export function useReplayValue<T>(matchId: string, select: (replay: MatchReplay) => T): T {
  return useMatchValue(matchId, (match, nowMs) => select(getCachedReplay(match, nowMs)));
}

/** Returns the replay as of the last change to match; its times do not advance with ticks. */
export function useReplay(match: Match): MatchReplay {
  const store = useDataStore();
  return useMemo(() => getCachedReplay(match, store.getState().nowMs), [match, store]);
}

/** Returns the team's loaded matches, newest first. teamId defaults to the current team's. */
export function useMatches(teamId?: string): Match[] {
  return useData((state) => selectTeamMatches(state, teamId));
}
