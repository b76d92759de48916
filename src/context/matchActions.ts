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

    /** Returns the step that was undone, or null if there was none. */
    undoLastStep(matchId: string): UndoStep | null {
      const nowMs = ticker.syncTime();
      const step = findUndoStep(getMatch(matchId), getHistory(matchId), nowMs);
      if (step) {
        const { match, history } = applyUndoStep(getMatch(matchId), getHistory(matchId), step);
        data.setMatch(matchId, match, history);
      }
      return step;
    },
  };
}
