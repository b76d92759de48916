import { z } from 'zod';

import {
  formatSchema,
  getSlotIds,
  hasSlotsOfFormat,
  type SlotId,
  slotIdSchema,
  slotSchema,
} from '../formations/formation';
import { idSchema, nameSchema, shirtNumberSchema } from '../squad/player';
import { eventSchema, getEventPlayerId, sortEvents } from './events';

export const MAX_HALVES = 4;
export const MAX_HALF_LENGTH_MIN = 40;
export const MATCH_STATES = [
  'setup',
  'running',
  'paused',
  'timeout',
  'halftime',
  'finished',
] as const;

const rosterEntrySchema = z.object({
  playerId: idSchema,
  shirtNumber: shirtNumberSchema,
  name: nameSchema,
  // A late arrival is absent until their first playerArrival event.
  isLateArrival: z.boolean(),
});

const matchFieldsSchema = z.object({
  id: idSchema,
  opponent: z.string(),
  date: z.iso.date(),
  // createdAt and startedAt are epoch milliseconds.
  createdAt: z.number(),
  startedAt: z.number().nullable(),
  format: formatSchema,
  halves: z.int().min(1).max(MAX_HALVES),
  halfLengthSec: z
    .int()
    .min(60)
    .max(MAX_HALF_LENGTH_MIN * 60),
  formationId: idSchema,
  formationName: z.string(),
  slots: z.array(slotSchema),
  roster: z.array(rosterEntrySchema),
  startingLineup: z.partialRecord(slotIdSchema, idSchema),
  state: z.enum(MATCH_STATES),
  currentHalf: z.int().min(1),
  clockSec: z.int().min(0),
  clockRemainderMs: z.number().min(0).lt(1000),
  // clockStartedAt is epoch milliseconds; null unless state is "running".
  clockStartedAt: z.number().nullable(),
  // timeoutStartedAt is epoch milliseconds; null unless state is "timeout".
  timeoutStartedAt: z.number().nullable(),
  // One duration per finished half.
  halfDurationsSec: z.array(z.int().min(0)),
  // Always sorted by (half, clockSec, sequence).
  events: z.array(eventSchema).overwrite(sortEvents),
  nextSequence: z.int().min(1),
});

export type Match = z.infer<typeof matchFieldsSchema>;
export type MatchState = Match['state'];
export type RosterEntry = z.infer<typeof rosterEntrySchema>;
/** Maps each occupied slot to a playerId; an empty slot has no key. */
export type Lineup = Partial<Record<SlotId, string>>;

function hasConsistentClock(match: Match): boolean {
  const finishedHalfCount = match.currentHalf - (match.state === 'finished' ? 0 : 1);
  return (
    match.currentHalf <= match.halves &&
    match.halfDurationsSec.length === finishedHalfCount &&
    (match.state !== 'halftime' || finishedHalfCount > 0) &&
    (match.state === 'running') === (match.clockStartedAt !== null) &&
    match.events.every(
      ({ half, clockSec }) =>
        half <= match.currentHalf && clockSec <= (match.halfDurationsSec[half - 1] ?? Infinity),
    )
  );
}

function hasValidReferences(match: Match): boolean {
  const playerIds = new Set(match.roster.map((entry) => entry.playerId));
  const slotIds = getSlotIds(match.format);
  const starterIds = new Set(slotIds.flatMap((slotId) => match.startingLineup[slotId] ?? []));
  return (
    playerIds.size === match.roster.length &&
    starterIds.size === Object.keys(match.startingLineup).length &&
    [...starterIds].every((playerId) => playerIds.has(playerId)) &&
    match.events.every((event) => {
      const playerId = getEventPlayerId(event);
      return (
        event.sequence < match.nextSequence &&
        (playerId === null || playerIds.has(playerId)) &&
        (!('slotId' in event) || slotIds.includes(event.slotId)) &&
        (!('otherSlotId' in event) || slotIds.includes(event.otherSlotId))
      );
    })
  );
}

export const matchSchema = matchFieldsSchema
  .refine(hasSlotsOfFormat, 'slots do not match format')
  .refine(hasConsistentClock, 'state, currentHalf, halfDurationsSec and event times disagree')
  .refine(hasValidReferences, 'a playerId, slotId or sequence is unknown or duplicated');

/** Orders matches newest first: by date, then by when they started. */
export function compareMatches(left: Match, right: Match): number {
  if (left.date !== right.date) return left.date < right.date ? 1 : -1;
  return (right.startedAt ?? right.createdAt) - (left.startedAt ?? left.createdAt);
}

export function getUnfinishedIds(matches: Iterable<Match>): string[] {
  return [...matches].flatMap((match) => (match.state === 'finished' ? [] : match.id)).sort();
}

export function findRosterEntry(match: Match, playerId: string | null): RosterEntry | undefined {
  return match.roster.find((entry) => entry.playerId === playerId);
}

export function assertPlayerId(match: Match, playerId: string): void {
  if (!findRosterEntry(match, playerId)) {
    throw new Error(`playerId "${playerId}" is not in the roster of match "${match.id}"`);
  }
}

export function assertSlotId(match: Match, slotId: SlotId): void {
  if (!getSlotIds(match.format).includes(slotId)) {
    throw new Error(`slotId "${slotId}" does not exist in format ${match.format}`);
  }
}
