import type { i18n as I18n } from 'i18next';

import type { MatchAlert } from '@/domain/match/alerts';
import type { Match } from '@/domain/match/match';
import { describeAlert } from '@/locales/stepLabels';
import { playHaptic } from '@/services/haptics';

import type { ToastStore } from './toastStore';

/** Returns the ticker's onAlert: every deadline vibrates, and a suspension's end is announced. */
export function createAlertHandler(toasts: ToastStore, { t }: I18n) {
  return (alert: MatchAlert, match: Match): void => {
    playHaptic('deadline');
    const message = describeAlert(t, match, alert);
    if (message) toasts.showAnnouncement({ message });
  };
}
