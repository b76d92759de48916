import { applyCommand, type Command } from '@/domain/match/commands';
import {
  findUndoTransaction,
  type LoggedMatch,
  recordTransaction,
  redoTransaction,
  undoTransaction,
} from '@/domain/match/undo';

export type Action = Command | 'undo' | 'redo';

/** Runs action as the app's dispatcher does. Returns state itself if action has no effect. */
export function dispatchAction(state: LoggedMatch, action: Action, nowMs: number): LoggedMatch {
  const { match: before, log } = state;
  if (action === 'undo') {
    const transaction = findUndoTransaction(state, nowMs);
    return transaction ? undoTransaction(log, transaction) : state;
  }
  if (action === 'redo') {
    const transaction = log.undone.at(-1);
    return transaction ? redoTransaction(log, transaction) : state;
  }
  const result = applyCommand(before, action, nowMs);
  if (!result.ok) return state;
  const { match: after, events } = result;
  const transaction = { command: action, before, after, events, appliedAtMs: nowMs };
  const nextLog = recordTransaction(log, transaction);
  return nextLog === log ? state : { match: after, log: nextLog };
}
