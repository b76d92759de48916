import { AccessibilityInfo } from 'react-native';

import { createStore } from './store';

const SHORT_DURATION_MS = 4000;
const LONG_DURATION_MS = 7000;

export interface ToastAction {
  label: string;
  /** The action is offered again after Stop, Timeout or Resume. */
  isClockIndependent?: boolean;
  onPress(): void;
}

export interface Toast {
  message: string;
  isError?: boolean;
  /** The match whose next change outdates the toast. */
  matchId?: string;
  action?: ToastAction;
  onUndo?(): void;
  /** Set by the store: the announcements shown below message. */
  announcement?: string;
}

type Announcement = Pick<Toast, 'message' | 'isError'>;

export type ToastStore = ReturnType<typeof createToastStore>;

/**
 * Holds the one visible toast. A new toast replaces the previous one, whereas an announcement is
 * shown for its whole duration, below whichever toast is current.
 */
export function createToastStore() {
  const store = createStore<Toast | null>(null);
  const pressedToast = createStore<Toast | null>(null);
  let currentToast: Toast | null = null;
  const announcements: Announcement[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;

  function publishToast(): void {
    if (announcements.length === 0) return store.setState(currentToast);
    const text = announcements.map(({ message }) => message).join('\n');
    const isError = announcements.concat(currentToast ?? []).some((part) => part.isError);
    store.setState(
      currentToast ? { ...currentToast, isError, announcement: text } : { message: text, isError },
    );
  }

  function hideToast(): void {
    clearTimeout(timer);
    currentToast = null;
    publishToast();
  }

  return {
    ...store,
    hideToast,
    /** Returns the toast without the announcements. */
    getCurrentToast: () => currentToast,
    showToast(toast: Toast): void {
      clearTimeout(timer);
      const isLong = toast.isError || toast.action || toast.onUndo;
      timer = setTimeout(hideToast, isLong ? LONG_DURATION_MS : SHORT_DURATION_MS);
      currentToast = toast;
      publishToast();
      AccessibilityInfo.announceForAccessibility(toast.message);
    },
    /** For a message that no tap of the coach caused, and that no tap may remove. */
    showAnnouncement(announcement: Announcement): void {
      setTimeout(() => {
        announcements.shift();
        publishToast();
      }, LONG_DURATION_MS);
      announcements.push(announcement);
      publishToast();
      AccessibilityInfo.announceForAccessibility(
        announcements.map(({ message }) => message).join('\n'),
      );
    },
    /** The toast whose button was pressed last. */
    pressedToast,
    /** Hides a toast that a change of the data has outdated: one with a button or a matchId. */
    retireToasts(): void {
      if (currentToast?.matchId || currentToast?.action || currentToast?.onUndo) hideToast();
    },
    /** Hides the toast because one of its buttons was pressed. */
    pressToast(): void {
      pressedToast.setState(store.getState());
      hideToast();
    },
  };
}
