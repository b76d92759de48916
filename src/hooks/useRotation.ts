import { useEffect, useMemo, useSyncExternalStore } from 'react';

import { useDataStore, useRotationStore } from '@/context/appContext';
import { selectMatch } from '@/context/selectors';
import { getCachedReplay } from '@/domain/match/replayCache';
import type { PlayerState } from '@/domain/match/replayState';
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

/** React reads a snapshot several times for each update. */
function memoizeSelector<T>(select: (view: RotationView) => T): (view: RotationView) => T {
  let cached: { view: RotationView; value: T } | undefined;
  return (view) => {
    if (cached?.view !== view) cached = { view, value: select(view) };
    return cached.value;
  };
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
  const selectValue = useMemo(() => memoizeSelector(select), [select]);
  return useSyncExternalStore(subscribe, () => selectValue(getView()));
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
