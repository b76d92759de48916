import { getAlerts, type MatchAlert } from './alerts';
import type { Match } from './match';
import { replayMatch } from './replay';
import { getCachedReplay } from './replayCache';

/** Returns the signed seconds by which a correction moved each event that it moved. */
export function getEventShiftsSec(before: Match, after: Match): number[] {
  const previousTimesSec = new Map(before.events.map(({ id, clockSec }) => [id, clockSec]));
  return after.events
    .map(({ id, clockSec }) => clockSec - previousTimesSec.get(id)!)
    .filter((shiftSec) => shiftSec !== 0);
}

/** A typed time that moves an event by more than a minute asks first. */
export function needsShiftConfirmation(shiftsSec: readonly number[]): boolean {
  return shiftsSec.some((shiftSec) => Math.abs(shiftSec) > 60);
}

/** Returns one alert for each suspension that a correction ended. */
export function getEndedSuspensions(before: Match, after: Match, nowMs: number): MatchAlert[] {
  if (after.state === 'finished') return [];
  const previous = replayMatch(before, nowMs);
  const replay = getCachedReplay(after, nowMs);
  // A suspension whose event moved forward with the clock is still running.
  return getAlerts(after, { nowMs, replay: previous }, { nowMs, replay }).filter((alert) =>
    'playerId' in alert
      ? replay.players.some(
          (player) => player.playerId === alert.playerId && player.teamPenaltyRemainingSec === 0,
        )
      : replay.oppSuspensionsSec.length < previous.oppSuspensionsSec.length,
  );
}
