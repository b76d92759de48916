import { getHalfDurationSec } from './clock';
import { type Refusal, refuseCommand } from './commandResult';
import {
  type EventTime,
  getEventPlayerIds,
  isLineupType,
  isPresenceType,
  type MatchEvent,
} from './events';
import { assertPlayerId, assertSlotId, type Match } from './match';
import { replayUntil } from './replay';
import { applyEvent } from './replayEvents';
import { findPlayerEvents } from './sanctions';

function isWithinHalf(match: Match, { half, clockSec }: EventTime, nowMs: number): boolean {
  return (
    Number.isInteger(half) &&
    half >= 1 &&
    half <= match.currentHalf &&
    Number.isInteger(clockSec) &&
    clockSec >= 0 &&
    clockSec <= getHalfDurationSec(match, half, nowMs)
  );
}

/**
 * Checks an event that is logged, added or edited. match already holds event. The clock is read
 * from previousMatch, because an event in the future would raise that of match.
 */
export function validateEvent(
  previousMatch: Match,
  match: Match,
  event: MatchEvent,
  nowMs: number,
): Refusal | null {
  const playerIds = getEventPlayerIds(event);
  for (const playerId of playerIds) assertPlayerId(match, playerId);
  if ('slotId' in event) assertSlotId(match, event.slotId);
  if ('otherSlotId' in event) assertSlotId(match, event.otherSlotId);
  if (!isWithinHalf(previousMatch, event, nowMs)) return refuseCommand('timeOutsideHalf');
  const isInUnplayedHalf = match.state === 'halftime' && event.half === match.currentHalf;
  if (isInUnplayedHalf && !isLineupType(event.type) && !isPresenceType(event.type)) {
    return refuseCommand('halfNotStarted');
  }
  // A second red card is refused even before the first, where replay would flag only the other.
  if (event.type === 'red' && findPlayerEvents(match, 'red', event.playerId).length > 1) {
    return refuseCommand('playerSentOff', event.playerId);
  }
  if (playerIds.length === 0) return null;
  const { conflict, conflictPlayerId } = applyEvent(replayUntil(match, event, event), event);
  // The incoming player can enter an occupied slot; replay flags the occupant who goes off.
  return conflict && conflict !== 'slotOccupied' ? refuseCommand(conflict, conflictPlayerId) : null;
}
