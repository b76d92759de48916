import { getLastPlayedTime } from '../match/eventCommands';
import { validateEvent } from '../match/eventValidation';
import type { Match } from '../match/match';

/** True if a save by playerId would be accepted at nowMs. */
export function canLogSave(match: Match, playerId: string, nowMs: number): boolean {
  const event = { type: 'save', playerId, id: '', sequence: match.nextSequence } as const;
  return (
    validateEvent(match, match, { ...event, ...getLastPlayedTime(match, nowMs) }, nowMs) === null
  );
}
