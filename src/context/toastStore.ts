import { AccessibilityInfo } from 'react-native';

import { createStore } from './store';

const SHORT_DURATION_MS = 4000;
const LONG_DURATION_MS = 7000;

export interface ToastAction {
  label: string;
  onPress(): void;
}

export interface Toast {
  message: string;
  isError?: boolean;
  action?: ToastAction;
  onUndo?(): void;
}

export type ToastStore = ReturnType<typeof createToastStore>;

/** Holds the one visible toast; a new toast replaces it. */
export function createToastStore() {
  const store = createStore<Toast | null>(null);
  let timer: ReturnType<typeof setTimeout> | undefined;

  function hideToast(): void {
    clearTimeout(timer);
    store.setState(null);
  }

  function showToast(toast: Toast): void {
    clearTimeout(timer);
    const isLong = toast.isError || toast.action || toast.onUndo;
    timer = setTimeout(hideToast, isLong ? LONG_DURATION_MS : SHORT_DURATION_MS);
    store.setState(toast);
    AccessibilityInfo.announceForAccessibility(toast.message);
  }

  const pressedToast = createStore<Toast | null>(null);

  return {
    ...store,
    showToast,
    hideToast,
    /** The toast whose button was pressed last. */
    pressedToast,
    /** Hides a toast whose buttons a change of the data has outdated. */
    retireToasts: hideToast,
    /** Hides the toast because one of its buttons was pressed. */
    pressToast(): void {
      pressedToast.setState(store.getState());
      hideToast();
    },
  };
}
