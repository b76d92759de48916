import { getClockPhase } from './clock';
import type { Match } from './match';
import type { MatchReplay } from './replay';

export type MatchAlert =
  | { type: 'halfLengthReached' | 'timeoutEnded' | 'oppSuspensionEnded' }
  | { type: 'suspensionEnded'; playerId: string };

export interface MatchSample {
  nowMs: number;
  replay: MatchReplay;
}

/** Returns the deadlines of an unchanged match that passed between two samples. */
export function getAlerts(match: Match, previous: MatchSample, current: MatchSample): MatchAlert[] {
  const alerts: MatchAlert[] = [];
  const phase = getClockPhase(match, current.nowMs);
  if (phase !== getClockPhase(match, previous.nowMs)) {
    if (phase === 'overtime') alerts.push({ type: 'halfLengthReached' });
    if (phase === 'timeoutExpired') alerts.push({ type: 'timeoutEnded' });
  }
  const deltaSec = current.replay.matchSec - previous.replay.matchSec;
  for (const { playerId, teamPenaltyRemainingSec } of previous.replay.players) {
    if (teamPenaltyRemainingSec > 0 && teamPenaltyRemainingSec <= deltaSec) {
      alerts.push({ type: 'suspensionEnded', playerId });
    }
  }
  for (const remainingSec of previous.replay.oppSuspensionsSec) {
    if (remainingSec <= deltaSec) alerts.push({ type: 'oppSuspensionEnded' });
  }
  return alerts;
}
