import { useEffect, useSyncExternalStore } from 'react';

import { useDataStore, useRotationStore } from '@/context/appContext';
import { selectMatch } from '@/context/selectors';
import { getCachedReplay } from '@/domain/match/replayCache';
import type { PlayerState } from '@/domain/match/replayState';
import { DEFICIT_MARK_SEC } from '@/domain/rotation/fairShare';
import { getOwedOrder } from '@/domain/rotation/liveFairness';
import { getRotationView, type RotationView } from '@/domain/rotation/rotationView';

import { useReplayValue } from './useMatch';

/** Returns a function that reads the current view, for an event handler. */
export function useGetRotationView(matchId: string): () => RotationView {
  const data = useDataStore();
  const rotation = useRotationStore();
  return () => {
    const state = data.getState();
    const match = selectMatch(state, matchId);
    const proposal = rotation.getState();
    return getRotationView(
      match,
      getCachedReplay(match, state.nowMs),
      rotation.getContext(match),
      proposal?.match.id === matchId ? proposal : null,
    );
  };
}

/** Keeps a plan for the match from now on. */
export function useRotationPlanning(matchId: string): void {
  const { observeMatch } = useRotationStore();
  useEffect(() => observeMatch(matchId), [observeMatch, matchId]);
}

/** Re-renders only when the value that select returns changes, by a command, a tick or a plan. */
export function useRotationValue<T>(matchId: string, select: (view: RotationView) => T): T {
  const data = useDataStore();
  const rotation = useRotationStore();
  const getView = useGetRotationView(matchId);
  function subscribe(listener: () => void) {
    const unsubscribers = [data.subscribe(listener), rotation.subscribe(listener)];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }
  return useSyncExternalStore(subscribe, () => select(getView()));
}

export function useChangeDirection(matchId: string, playerId: string): 'on' | 'off' | null {
  return useRotationValue(matchId, (view) => view.directions.get(playerId) ?? null);
}

/** Returns the whole minutes that the amber mark shows, or 0 for no mark. */
export function useOwedMinutes(matchId: string, playerId: string): number {
  return useRotationValue(matchId, ({ deficitsSec }) => {
    const deficitSec = deficitsSec.get(playerId) ?? 0;
    return deficitSec >= DEFICIT_MARK_SEC ? Math.floor(deficitSec / 60) : 0;
  });
}

export function useFairShareSec(matchId: string): number {
  return useReplayValue(matchId, (replay) => Math.round(replay.fairShareSec));
}

/** Returns a function that gives the present players, most owed first. */
export function useGetOwedOrder(matchId: string): () => PlayerState[] {
  const getView = useGetRotationView(matchId);
  return () => {
    const { match, replay, context } = getView();
    return getOwedOrder(match, replay, context);
  };
}
