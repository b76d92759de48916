import { applyCommand, type Command } from '@/domain/match/commands';
import type { Match } from '@/domain/match/match';
import { applyUndoStep, findUndoStep, recordCommand, type UndoHistory } from '@/domain/match/undo';

export interface UndoState {
  match: Match;
  history: UndoHistory;
}

/** Applies command and records it in the history. Returns state itself if command is refused. */
export function dispatchCommand(state: UndoState, command: Command, nowMs: number): UndoState {
  const result = applyCommand(state.match, command, nowMs);
  if (!result.ok) return state;
  const change = { command, before: state.match, after: result.match, appliedAtMs: nowMs };
  return { match: result.match, history: recordCommand(state.history, change) };
}

/** Returns state itself if there is nothing to undo. */
export function dispatchUndo(state: UndoState, nowMs: number): UndoState {
  const step = findUndoStep(state.match, state.history, nowMs);
  return step ? applyUndoStep(state.match, state.history, step) : state;
}
