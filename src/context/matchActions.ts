import type { i18n as I18n } from 'i18next';

import { getElapsedSec } from '@/domain/match/clock';
import type { Acceptance, CommandResult, Refusal } from '@/domain/match/commandResult';
import { applyCommand, type Command } from '@/domain/match/commands';
import type { Match } from '@/domain/match/match';
import {
  findUndoTransaction,
  type LoggedMatch,
  needsUndoConfirmation,
  recordTransaction,
  redoTransaction,
  type Transaction,
  undoTransaction,
} from '@/domain/match/undo';
import { joinParts } from '@/locales/formatters';
import { describeRefusal } from '@/locales/matchLabels';
import { describeCorrectionEffects, describeTransaction } from '@/locales/stepLabels';
import { playHaptic } from '@/services/haptics';

import type { DataStore } from './dataStore';
import { selectLoggedMatch, selectMatch } from './selectors';
import type { Ticker } from './ticker';
import type { Toast, ToastStore } from './toastStore';

/** Returns true if it has shown refusal itself, such as beside a form field. */
export type RefusalHandler = (refusal: Refusal, message: string) => boolean;

const STOP_AND_RESUME_TYPES: Command['type'][] = ['stop', 'callTimeout', 'resume'];

/** The one path by which the coach's actions change a match. */
export function createMatchActions(
  data: DataStore,
  ticker: Ticker,
  toasts: ToastStore,
  { t }: I18n,
) {
  const getLoggedMatch = (matchId: string) => selectLoggedMatch(data.getState(), matchId);
  // The step of the latest runCommand; null if that command changed nothing.
  let latestStep: Transaction | null = null;
  const undoQuestionListeners = new Set<(transaction: Transaction) => void>();

  // A restore, a merge or a deleted team changes a match without a command.
  let previousLogs = data.getState().undoLogs;
  data.subscribe(() => {
    const { undoLogs } = data.getState();
    const matchId = toasts.getState()?.matchId;
    if (matchId && undoLogs[matchId] !== previousLogs[matchId]) toasts.retireToasts();
    previousLogs = undoLogs;
  });

  function commitMatch({ match, log }: LoggedMatch): void {
    toasts.retireToasts();
    data.setMatch(match.id, match, log);
  }

  function reportRefusal(message: string, matchId?: string): void {
    playHaptic('refused');
    toasts.showToast({ message, matchId, isError: true });
  }

  function commitCommand(matchId: string, command: Command): CommandResult {
    const appliedAtMs = ticker.syncTime();
    const { match: before, log } = getLoggedMatch(matchId);
    const result = applyCommand(before, command, appliedAtMs);
    latestStep = null;
    if (!result.ok || result.match === before) return result;
    latestStep = { command, before, after: result.match, events: result.events, appliedAtMs };
    commitMatch({ match: result.match, log: recordTransaction(log, latestStep) });
    return result;
  }

  /** Returns null after a refusal, which is shown in a toast unless handleRefusal shows it. */
  function runCommand(
    matchId: string,
    command: Command,
    handleRefusal?: RefusalHandler,
  ): Acceptance | null {
    const toast = toasts.getCurrentToast();
    const result = data.batchUpdates(() => commitCommand(matchId, command));
    if (!result.ok) {
      const message = describeRefusal(t, getLoggedMatch(matchId).match, result);
      if (!handleRefusal?.(result, message) && message) reportRefusal(message, matchId);
      return null;
    }
    if (!latestStep) return result;
    const isActionValid =
      toast?.matchId === matchId &&
      toast.action?.isClockIndependent &&
      STOP_AND_RESUME_TYPES.includes(command.type);
    // Its Undo is dropped, because the step that it names is no longer the latest.
    if (isActionValid) toasts.showToast({ ...toast, onUndo: undefined });
    return result;
  }

  /** Follows runCommand with a toast whose Undo reverses it. message defaults to the step's name. */
  function showUndoToast(matchId: string, toast: Partial<Toast> = {}): void {
    if (!latestStep) return;
    const message = toast.message ?? describeTransaction(t, latestStep);
    toasts.showToast({ ...toast, message, matchId, onUndo: () => undoStep(matchId) });
  }

  /** As showUndoToast, after a correction: always if isTyped, otherwise only if it had effects. */
  function showCorrectionToast(matchId: string, isTyped = false): void {
    if (!latestStep) return;
    const effects = describeCorrectionEffects(t, latestStep);
    if (!effects && !isTyped) return;
    showUndoToast(matchId, { message: joinParts(describeTransaction(t, latestStep), effects) });
  }

  /** Redo is the only button, so that repeated taps on it never reach an Undo. */
  function showRedoToast(matchId: string, message: string): void {
    const canRedo = getLoggedMatch(matchId).log.undone.length > 0;
    const action = { label: t('live.redo'), onPress: () => redoStep(matchId) };
    toasts.showToast({ message, matchId, action: canRedo ? action : undefined });
  }

  /** A step that needs confirmation is passed to subscribeToUndoQuestions until isConfirmed. */
  function undoStep(matchId: string, isConfirmed = false): void {
    const nowMs = ticker.syncTime();
    const loggedMatch = getLoggedMatch(matchId);
    const transaction = findUndoTransaction(loggedMatch, nowMs);
    if (!transaction) return showRedoToast(matchId, t('live.nothingToUndo'));
    if (!isConfirmed && needsUndoConfirmation(transaction, nowMs)) {
      return [...undoQuestionListeners].at(-1)?.(transaction);
    }
    const message = t('live.undone', { action: describeTransaction(t, transaction) });
    commitMatch(undoTransaction(loggedMatch.log, transaction));
    playHaptic('accepted');
    showRedoToast(matchId, message);
  }

  function redoStep(matchId: string): void {
    ticker.syncTime();
    const { log } = getLoggedMatch(matchId);
    const transaction = log.undone.at(-1);
    if (!transaction) return;
    const message = t('live.redone', { action: describeTransaction(t, transaction) });
    commitMatch(redoTransaction(log, transaction));
    playHaptic('accepted');
    showRedoToast(matchId, message);
  }

  return {
    getMatch: (matchId: string): Match => selectMatch(data.getState(), matchId),
    addMatch: (match: Match) => data.setMatch(match.id, match),
    deleteMatch(matchId: string): void {
      toasts.retireToasts();
      data.setMatch(matchId, null);
    },
    /** Returns the clock's reading at the device's time, for an event handler. */
    readClockSec(matchId: string): number {
      const nowMs = ticker.syncTime();
      return getElapsedSec(getLoggedMatch(matchId).match, nowMs);
    },
    /** Hides the toast of any other match, whose buttons would seem to act on matchId. */
    retireOtherToasts(matchId: string): void {
      if ((toasts.getState()?.matchId ?? matchId) !== matchId) toasts.retireToasts();
    },
    /** The latest listener asks the question. Returns the function that unsubscribes. */
    subscribeToUndoQuestions(listener: (transaction: Transaction) => void): () => void {
      undoQuestionListeners.add(listener);
      return () => void undoQuestionListeners.delete(listener);
    },
    runCommand,
    reportRefusal,
    showUndoToast,
    showCorrectionToast,
    undoStep,
    redoStep,
  };
}
