import { useSyncExternalStore } from 'react';

/** State held outside React, so that a change re-renders only the components that select it. */
export interface ReadableStore<State> {
  getState(): State;
  subscribe(listener: () => void): () => void;
}

export interface Store<State> extends ReadableStore<State> {
  setState(state: State): void;
  /** Runs action, and notifies the listeners of its updates once, when it ends. */
  batchUpdates<Result>(action: () => Result): Result;
}

export function createStore<State>(initialState: State): Store<State> {
  let state = initialState;
  const listeners = new Set<() => void>();
  let notifiedState = state;
  let batchDepth = 0;

  function notifyListeners(): void {
    if (batchDepth > 0 || state === notifiedState) return;
    notifiedState = state;
    listeners.forEach((listener) => listener());
  }

  return {
    getState: () => state,
    setState(nextState) {
      state = nextState;
      notifyListeners();
    },
    batchUpdates(action) {
      batchDepth += 1;
      try {
        return action();
      } finally {
        batchDepth -= 1;
        notifyListeners();
      }
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

export function useStoreState<State>(store: ReadableStore<State>): State {
  return useSyncExternalStore(store.subscribe, store.getState);
}
