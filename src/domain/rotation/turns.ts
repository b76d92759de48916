import type { Match } from '../match/match';
import type { MatchReplay } from '../match/replay';
import { applyEvent } from '../match/replayEvents';
import { createReplayState, creditTime } from '../match/replayState';
import { applyPairs } from './pairs';
import { getRemainingHalves } from './remainingHalves';
import type { Change } from './rotationSettings';

/** An unbroken stretch on court, in match time. */
export interface Turn {
  startSec: number;
  endSec: number;
  isGoalkeeper: boolean;
  isPlanned: boolean;
}

/** Returns by playerId the turns played up to replay, followed by those that changes would give. */
export function getTurns(match: Match, replay: MatchReplay, changes: readonly Change[]) {
  const turnsById = new Map(match.roster.map(({ playerId }) => [playerId, [] as Turn[]]));
  const state = createReplayState(match);

  function advanceTurns(endSec: number, isPlanned: boolean): void {
    if (endSec <= state.matchSec) return;
    for (const [slotId, playerId] of Object.entries(state.lineup)) {
      const turns = turnsById.get(playerId)!;
      const last = turns.at(-1);
      const startSec = state.matchSec + state.players.get(playerId)!.suspensionRemainingSec;
      const isGoalkeeper = slotId === 'goalkeeper';
      if (
        last?.endSec === startSec &&
        last.isGoalkeeper === isGoalkeeper &&
        last.isPlanned === isPlanned
      )
        last.endSec = endSec;
      else if (startSec < endSec) turns.push({ startSec, endSec, isGoalkeeper, isPlanned });
    }
    state.matchSec = endSec;
    creditTime(state);
  }

  for (const { event, matchSec } of replay.entries) {
    advanceTurns(matchSec, false);
    applyEvent(state, event);
  }
  advanceTurns(replay.matchSec, false);
  const halves = getRemainingHalves(match, replay);
  for (const { half, clockSec, pairs } of changes) {
    advanceTurns(halves[half - match.currentHalf]!.originSec + clockSec, true);
    state.lineup = applyPairs(state.lineup, pairs);
  }
  advanceTurns(halves.at(-1)!.endSec, true);
  return { turnsById, totalSec: state.matchSec };
}
