import type { i18n as I18n } from 'i18next';

import type { Acceptance, Refusal } from '@/domain/match/commandResult';
import { applyCommand, type Command } from '@/domain/match/commands';
import type { Match } from '@/domain/match/match';
import {
  findUndoTransaction,
  type LoggedMatch,
  recordTransaction,
  redoTransaction,
  type Transaction,
  undoTransaction,
} from '@/domain/match/undo';
import { describeRefusal, describeTransaction } from '@/locales/matchLabels';
import { playHaptic } from '@/services/haptics';

import type { DataStore } from './dataStore';
import { selectLoggedMatch, selectMatch } from './selectors';
import type { Ticker } from './ticker';
import type { Toast, ToastStore } from './toastStore';

/** Returns true if it has shown refusal itself, such as beside a form field. */
export type RefusalHandler = (refusal: Refusal, message: string) => boolean;

/** The one path by which the coach's actions change a match. */
export function createMatchActions(
  data: DataStore,
  ticker: Ticker,
  toasts: ToastStore,
  { t }: I18n,
) {
  const getLoggedMatch = (matchId: string) => selectLoggedMatch(data.getState(), matchId);

  function commitMatch({ match, log }: LoggedMatch): void {
    toasts.retireToasts();
    data.setMatch(match.id, match, log);
  }

  function reportRefusal(message: string): void {
    playHaptic('refused');
    toasts.showToast({ message, isError: true });
  }

  /** Returns null after a refusal, which is shown in a toast unless handleRefusal shows it. */
  function runCommand(
    matchId: string,
    command: Command,
    handleRefusal?: RefusalHandler,
  ): Acceptance | null {
    const appliedAtMs = ticker.syncTime();
    const { match: before, log } = getLoggedMatch(matchId);
    const result = applyCommand(before, command, appliedAtMs);
    if (!result.ok) {
      const message = describeRefusal(t, before, result);
      if (!handleRefusal?.(result, message) && message) reportRefusal(message);
      return null;
    }
    const transaction = {
      command,
      before,
      after: result.match,
      events: result.events,
      appliedAtMs,
    };
    commitMatch({ match: result.match, log: recordTransaction(log, transaction) });
    return result;
  }

  function findUndoStep(matchId: string): Transaction | null {
    const nowMs = ticker.syncTime();
    return findUndoTransaction(getLoggedMatch(matchId), nowMs);
  }

  /** Shows a toast whose Undo reverses the latest action. message defaults to that action's name. */
  function showUndoToast(matchId: string, toast: Partial<Toast> = {}): void {
    const message =
      toast.message ?? describeTransaction(t, getLoggedMatch(matchId).log.applied.at(-1)!);
    toasts.showToast({ ...toast, message, onUndo: () => undoStep(matchId) });
  }

  function getRedoAction(matchId: string): Toast['action'] {
    if (getLoggedMatch(matchId).log.undone.length === 0) return undefined;
    return { label: t('live.redo'), onPress: () => redoStep(matchId) };
  }

  function undoStep(matchId: string): void {
    const transaction = findUndoStep(matchId);
    if (!transaction) return toasts.showToast({ message: t('live.nothingToUndo') });
    const message = t('live.undone', { action: describeTransaction(t, transaction) });
    commitMatch(undoTransaction(getLoggedMatch(matchId).log, transaction));
    toasts.showToast({ message, action: getRedoAction(matchId) });
  }

  function redoStep(matchId: string): void {
    ticker.syncTime();
    const { log } = getLoggedMatch(matchId);
    const transaction = log.undone.at(-1);
    if (!transaction) return;
    commitMatch(redoTransaction(log, transaction));
    showUndoToast(matchId, { action: getRedoAction(matchId) });
  }

  return {
    getMatch: (matchId: string): Match => selectMatch(data.getState(), matchId),
    addMatch: (match: Match) => data.setMatch(match.id, match),
    deleteMatch(matchId: string): void {
      toasts.retireToasts();
      data.setMatch(matchId, null);
    },
    runCommand,
    reportRefusal,
    showUndoToast,
    findUndoStep,
    undoStep,
    redoStep,
  };
}
