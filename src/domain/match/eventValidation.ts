import { getHalfDurationSec } from './clock';
import { type Refusal, refuseCommand } from './commandResult';
import { type EventTime, getEventPlayerIds, type MatchEvent } from './events';
import { assertPlayerId, assertSlotId, type Match } from './match';
import { replayUntil } from './replay';
import { applyEvent } from './replayEvents';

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

/** Checks an event that is logged, added or edited. match already holds event. */
export function validateEvent(match: Match, event: MatchEvent, nowMs: number): Refusal | null {
  const playerIds = getEventPlayerIds(event);
  for (const playerId of playerIds) assertPlayerId(match, playerId);
  if ('slotId' in event) assertSlotId(match, event.slotId);
  if ('otherSlotId' in event) assertSlotId(match, event.otherSlotId);
  if (!isWithinHalf(match, event, nowMs)) return refuseCommand('timeOutsideHalf');
  if (playerIds.length === 0) return null;
  const { conflict, conflictPlayerId } = applyEvent(replayUntil(match, event, event), event);
  // The incoming player can enter an occupied slot; replay flags the occupant who goes off.
  return conflict && conflict !== 'slotOccupied' ? refuseCommand(conflict, conflictPlayerId) : null;
}
