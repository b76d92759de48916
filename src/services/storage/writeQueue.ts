import type { KeyValueStorage } from '../services';

const RETRY_INTERVAL_MS = 3000;

interface KeyState {
  /** null removes the key. */
  value: string | null;
  version: number;
  isStored: boolean;
  hasFailed: boolean;
  inFlightCount: number;
  storedCallbacks: (() => void)[];
  retryTimer?: ReturnType<typeof setInterval>;
}

export interface WriteQueue {
  /**
   * Starts the write at once and repeats it until it succeeds. A null value removes key.
   * onStored runs once value, or a later value of key, is stored.
   */
  writeValue(key: string, value: string | null, onStored?: () => void): void;
  hasPendingWrites(): boolean;
}

/** onFailureChange reports whether any key's write was rejected or exceeded RETRY_INTERVAL_MS. */
export function createWriteQueue(
  storage: KeyValueStorage,
  onFailureChange?: (hasFailure: boolean) => void,
): WriteQueue {
  const states = new Map<string, KeyState>();

  function setFailed(state: KeyState, hasFailed: boolean): void {
    if (state.hasFailed === hasFailed) return;
    state.hasFailed = hasFailed;
    onFailureChange?.([...states.values()].some((candidate) => candidate.hasFailed));
  }

  async function attemptWrite(key: string, state: KeyState): Promise<void> {
    const { value, version } = state;
    state.isStored = false;
    state.inFlightCount += 1;
    state.retryTimer ??= setInterval(() => {
      setFailed(state, true);
      void attemptWrite(key, state);
    }, RETRY_INTERVAL_MS);
    try {
      await (value === null ? storage.multiRemove([key]) : storage.setItem(key, value));
      if (version === state.version) {
        clearInterval(state.retryTimer);
        state.retryTimer = undefined;
        state.isStored = true;
        setFailed(state, false);
        for (const onStored of state.storedCallbacks.splice(0)) onStored();
      }
    } catch (error) {
      if (!state.hasFailed) console.error(error);
      if (!state.isStored) setFailed(state, true);
    }
    // An older write that settles after the newest may have replaced it, even if it was rejected.
    if (version !== state.version && state.isStored) void attemptWrite(key, state);
    state.inFlightCount -= 1;
    if (state.isStored && state.inFlightCount === 0) states.delete(key);
  }

  return {
    writeValue(key, value, onStored) {
      const state: KeyState = states.get(key) ?? {
        value,
        version: 0,
        isStored: false,
        hasFailed: false,
        inFlightCount: 0,
        storedCallbacks: [],
      };
      if (onStored) state.storedCallbacks.push(onStored);
      state.value = value;
      state.version += 1;
      states.set(key, state);
      void attemptWrite(key, state);
    },
    hasPendingWrites: () => [...states.values()].some((state) => !state.isStored),
  };
}
