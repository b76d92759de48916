import { type MatchEvent, sortEvents } from '../match/events';
import { findSlotId } from '../match/lineup';
import type { Match } from '../match/match';

type EventFields = Pick<Match, 'events' | 'nextSequence'>;

/**
 * Rewrites version 1's substitutions, which followed slotId and ignored outId, so that they give
 * the same lineups now. This is version 1's lineup replay, and must not follow later rule changes.
 */
export function migrateEvents(
  match: EventFields & Pick<Match, 'roster' | 'startingLineup'>,
): EventFields {
  const sourceEvents = sortEvents(match.events);
  const lineup = { ...match.startingLineup };
  const absentIds = new Set(
    match.roster.flatMap((entry) => (entry.isLateArrival ? entry.playerId : [])),
  );
  const sentOffIds = new Set<string>();
  const splitSequences: number[] = [];

  function vacateSlot(playerId: string): void {
    const slotId = findSlotId(lineup, playerId);
    if (slotId) lineup[slotId] = undefined;
  }

  function migrateEvent(event: MatchEvent): MatchEvent[] {
    if (event.type === 'slotSwap') {
      const { slotId, otherSlotId } = event;
      [lineup[slotId], lineup[otherSlotId]] = [lineup[otherSlotId], lineup[slotId]];
    } else if (event.type === 'playerArrival') {
      absentIds.delete(event.playerId);
    } else if (event.type === 'playerDeparture' || event.type === 'red') {
      (event.type === 'red' ? sentOffIds : absentIds).add(event.playerId);
      vacateSlot(event.playerId);
    }
    if (event.type !== 'sub') return [event];

    const { id, sequence, half, clockSec, slotId, inId } = event;
    const outId = lineup[slotId] ?? null;
    const previousSlotId = inId && findSlotId(lineup, inId);
    if (previousSlotId === slotId) return [{ ...event, outId: null }];
    lineup[slotId] = inId && !absentIds.has(inId) && !sentOffIds.has(inId) ? inId : undefined;
    if (!previousSlotId) return [{ ...event, outId }];

    // Version 1 moved an inId who was already on court, and took the occupant of slotId off.
    lineup[previousSlotId] = undefined;
    const swap: MatchEvent = {
      id,
      sequence,
      half,
      clockSec,
      type: 'slotSwap',
      slotId: previousSlotId,
      otherSlotId: slotId,
    };
    if (!outId) return [swap];
    splitSequences.push(sequence);
    return [
      { ...event, inId: null, outId, groupId: id },
      { ...swap, id: `${id}-swap`, groupId: id },
    ];
  }

  // Each added event takes the sequence after its source's, and all higher ones move up.
  const events = sourceEvents.map(migrateEvent).flatMap((parts) =>
    parts.map((event, partIndex) => {
      const offset = partIndex + splitSequences.filter((split) => split < event.sequence).length;
      return offset === 0 ? event : { ...event, sequence: event.sequence + offset };
    }),
  );
  return { events, nextSequence: match.nextSequence + splitSequences.length };
}
