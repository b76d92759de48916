import type { Acceptance } from './commandResult';
import type { CountedEventType, EventDraft } from './events';
import type { Match } from './match';

const RED_CARD_SUSPENSION_COUNT = 3;

export function findPlayerEvents(match: Match, type: CountedEventType, playerId: string) {
  return match.events.filter((event) => event.type === type && event.playerId === playerId);
}

/** Returns the red card to offer when result gave a player a third or later suspension. */
export function proposeRedCard(
  previousMatch: Match,
  { match, events: [event] }: Acceptance,
): (EventDraft & { playerId: string }) | null {
  if (event?.type !== 'twoMin') return null;
  const { playerId } = event;
  const suspensions = findPlayerEvents(match, 'twoMin', playerId);
  const isProposed =
    suspensions.length >= RED_CARD_SUSPENSION_COUNT &&
    suspensions.length > findPlayerEvents(previousMatch, 'twoMin', playerId).length &&
    findPlayerEvents(match, 'red', playerId).length === 0;
  if (!isProposed) return null;
  // After an edit, the player's last suspension need not be the edited one.
  const { half, clockSec } = suspensions.at(-1)!;
  return { type: 'red', playerId, half, clockSec };
}
