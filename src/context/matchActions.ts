import type { CommandResult } from '@/domain/match/commandResult';
import { applyCommand, type Command } from '@/domain/match/commands';
import type { Match } from '@/domain/match/match';
import { createMatch, type MatchSetup } from '@/domain/match/setup';
import { applyUndoStep, findUndoStep, recordCommand, type UndoStep } from '@/domain/match/undo';

import { type DataStore, selectMatch } from './dataStore';
import type { Ticker } from './ticker';

export function createMatchActions(data: DataStore, ticker: Ticker) {
  const getMatch = (matchId: string): Match => selectMatch(data.getState(), matchId);
  const getHistory = (matchId: string) => data.getState().undoHistories[matchId] ?? [];

  function findLastStep(matchId: string): UndoStep | null {
    const nowMs = ticker.syncTime();
    return findUndoStep(getMatch(matchId), getHistory(matchId), nowMs);
  }

  function undoStep(matchId: string, step: UndoStep): void {
    const { match, history } = applyUndoStep(getMatch(matchId), getHistory(matchId), step);
    data.setMatch(matchId, match, history);
  }

  return {
    getMatch,

    addMatch(matchId: string, setup: MatchSetup): void {
      data.setMatch(matchId, createMatch(matchId, setup, ticker.syncTime()));
      data.updateSettings({ lastMatchId: matchId });
    },

    deleteMatch: (matchId: string) => data.setMatch(matchId, null),

    runCommand(matchId: string, command: Command): CommandResult {
      const appliedAtMs = ticker.syncTime();
      const before = getMatch(matchId);
      const result = applyCommand(before, command, appliedAtMs);
      if (result.ok) {
        const change = { command, before, after: result.match, appliedAtMs };
        data.setMatch(matchId, result.match, recordCommand(getHistory(matchId), change));
      }
      return result;
    },

    findLastStep,
    undoStep,

    /** Undoes the last step only if it is a command of commandType. Returns whether it was. */
    undoCommand(matchId: string, commandType: Command['type']): boolean {
      const step = findLastStep(matchId);
      const isMatching = step?.kind === 'command' && step.entry.command.type === commandType;
      if (isMatching) undoStep(matchId, step);
      return isMatching;
    },
  };
}
