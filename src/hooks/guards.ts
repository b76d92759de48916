// The guards that make a double tap act once. Only isDoubleTap depends on the time; an action that
// changes some state is guarded by that state, so that it can be retried at once after a refusal.
import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';

import { useActions } from '@/context/appContext';
import type { ReadableStore } from '@/context/store';

export const DOUBLE_TAP_INTERVAL_MS = 300;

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
 * Returns a function that runs action unless an earlier one is still pending, and shows
 * errorMessage if it rejects. The share sheet and the document picker reject a second request.
 */
export function useExclusiveAction() {
  const { showToast } = useActions();
  const isPending = useRef(false);
  return async (action: () => Promise<unknown>, errorMessage: string): Promise<void> => {
    if (isPending.current) return;
    isPending.current = true;
    await action().catch((error: unknown) => {
      console.error(error);
      showToast({ message: errorMessage, isError: true });
    });
    isPending.current = false;
  };
}
