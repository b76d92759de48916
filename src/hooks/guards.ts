// The guards that make a double tap act once. Only isDoubleTap reads Date.now(); an action that
// changes some state is guarded by that state, so that it can be retried at once after a refusal.
import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';

import { useActions } from '@/context/appContext';
import type { ReadableStore } from '@/context/store';

export const DOUBLE_TAP_INTERVAL_MS = 300;
/** On iOS, Share.share does not settle when the chosen target is cancelled and closes the sheet. */
const PENDING_TIMEOUT_MS = 5000;

/** False when the device's time has moved backwards since previousTapAtMs. */
export function isDoubleTap(previousTapAtMs: number): boolean {
  const elapsedMs = Date.now() - previousTapAtMs;
  return elapsedMs >= 0 && elapsedMs < DOUBLE_TAP_INTERVAL_MS;
}

/** For an action that removes entry (an overlay or a toast) from store. */
export function runIfCurrent<Entry>(
  store: Pick<ReadableStore<Entry>, 'getState'>,
  entry: Entry | undefined,
  action: () => void,
): void {
  if (store.getState() === entry) action();
}

/** For an action that leaves the screen: the returned function runs it only while focused. */
export function useFocusGuard(): (action: () => void) => void {
  const navigation = useNavigation();
  return (action) => {
    if (navigation.isFocused()) action();
  };
}

/**
 * Returns a function that runs action and shows errorMessage if it rejects. A pending action blocks
 * others for up to PENDING_TIMEOUT_MS, since the share sheet and file picker reject a second request.
 */
export function useExclusiveAction() {
  const { showToast } = useActions();
  const pendingTimer = useRef<ReturnType<typeof setTimeout>>(null);
  return async (action: () => Promise<unknown>, errorMessage: string): Promise<void> => {
    if (pendingTimer.current !== null) return;
    const releaseLock = () => {
      clearTimeout(timer);
      if (pendingTimer.current === timer) pendingTimer.current = null;
    };
    const timer = setTimeout(releaseLock, PENDING_TIMEOUT_MS);
    pendingTimer.current = timer;
    await action().catch((error: unknown) => {
      console.error(error);
      showToast({ message: errorMessage, isError: true });
    });
    releaseLock();
  };
}
