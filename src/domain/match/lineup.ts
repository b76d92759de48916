import type { SlotId } from '../formations/formation';
import type { Lineup } from './match';

export function findSlotId(lineup: Lineup, playerId: string): SlotId | null {
  return (Object.keys(lineup) as SlotId[]).find((slotId) => lineup[slotId] === playerId) ?? null;
}

/**
 * Puts playerId in slotId, or on the bench when slotId is null. The slot's occupant goes to
 * where playerId came from.
 */
export function moveInLineup(lineup: Lineup, playerId: string, slotId: SlotId | null): Lineup {
  const nextLineup = { ...lineup };
  const sourceSlotId = findSlotId(lineup, playerId);
  const occupantId = slotId && lineup[slotId];
  if (sourceSlotId && occupantId) nextLineup[sourceSlotId] = occupantId;
  else if (sourceSlotId) delete nextLineup[sourceSlotId];
  if (slotId) nextLineup[slotId] = playerId;
  return nextLineup;
}

/** Keeps the assignments whose slot is in slotIds and whose player is in playerIds. */
export function filterLineup(
  lineup: Lineup,
  slotIds: readonly SlotId[],
  playerIds: readonly string[],
): Lineup {
  return Object.fromEntries(
    slotIds.flatMap((slotId) => {
      const playerId = lineup[slotId];
      return playerId && playerIds.includes(playerId) ? [[slotId, playerId]] : [];
    }),
  );
}

/** Assigns the unassigned candidateIds, in order, to the empty slots of slotIds. */
export function fillLineup(
  lineup: Lineup,
  slotIds: readonly SlotId[],
  candidateIds: readonly string[],
): Lineup {
  const unassignedIds = candidateIds.filter((playerId) => !findSlotId(lineup, playerId));
  const nextLineup = { ...lineup };
  for (const slotId of slotIds) {
    const playerId = nextLineup[slotId] ?? unassignedIds.shift();
    if (playerId) nextLineup[slotId] = playerId;
  }
  return nextLineup;
}
