import { z } from 'zod/v3';

import {
  formatSchema,
  getSlotIds,
  hasSlotsOfFormat,
  type SlotId,
  slotIdSchema,
  slotSchema,
} from '../formations/formation';
import { createLiteralSchema } from '../literalSchema';
import { rotationSchema } from '../rotation/rotationSettings';
import { idSchema } from '../ids';
import { MAX_NAME_LENGTH, nameSchema, shirtNumberSchema } from '../squad/player';
import { eventSchema, getEventPlayerIds, sortEvents } from './events';
import {
  clockSecSchema,
  halfLengthSchema,
  halfSchema,
  MAX_EVENT_COUNT,
  MAX_HALVES,
  MAX_PERIOD_COUNT,
  MAX_ROSTER_SIZE,
  sequenceSchema,
  timestampSchema,
} from './limits';
import { shootoutSchema } from './shootout';

export const SUSPENSION_LENGTHS_SEC = [120, 60] as const;
export const MATCH_STATES = [
  'setup',
  'running',
  'paused',
  'timeout',
  'halftime',
  'finished',
] as const;

export const rosterEntrySchema = z.object({
  playerId: idSchema,
  shirtNumber: shirtNumberSchema,
  name: nameSchema,
  // A late arrival is absent until their first playerArrival event.
  isLateArrival: z.boolean(),
});

const lineupSchema = z.record(slotIdSchema, idSchema);

// A correction that shortened half to clockSec. laterDeltaSec is the sum of the corrections since.
const clockCutSchema = z.object({
  half: halfSchema,
  clockSec: clockSecSchema,
  laterDeltaSec: z.number().int().safe(),
  updatedAt: timestampSchema,
});

const matchFieldsSchema = z.object({
  id: idSchema,
  teamId: idSchema,
  opponent: z.string().max(MAX_NAME_LENGTH),
  date: z.string().date(),
  // True while date follows today, which it does until Start unless the coach chose it.
  isDateAutomatic: z.boolean(),
  // A local HH:mm.
  startTime: z
    .string()
    .regex(/^([01]\d|2[0-3]):[0-5]\d$/)
    .nullable(),
  createdAt: timestampSchema,
  startedAt: timestampSchema.nullable(),
  format: formatSchema,
  // halves and halfLengthSec are the setup's, without extra time.
  halves: z.number().int().min(1).max(MAX_HALVES),
  halfLengthSec: halfLengthSchema,
  // One length per half, followed by one per period of extra time.
  halfLengthsSec: z.array(halfLengthSchema).max(MAX_PERIOD_COUNT),
  // The half with which each added extra time begins.
  extraTimeStarts: z.array(halfSchema).max(MAX_PERIOD_COUNT).optional(),
  suspensionSec: createLiteralSchema(SUSPENSION_LENGTHS_SEC),
  isScoreKept: z.boolean(),
  rotation: rotationSchema,
  formationId: idSchema,
  formationName: z.string().max(MAX_NAME_LENGTH),
  slots: z.array(slotSchema),
  roster: z.array(rosterEntrySchema).max(MAX_ROSTER_SIZE),
  startingLineup: lineupSchema,
  // Before Start: the players who left another match of that day, the lineup that had them,
  // and the goalkeeper chosen in place of one.
  dayDepartures: z
    .object({
      playerIds: z.array(idSchema),
      lineup: lineupSchema,
      goalkeeperId: idSchema.optional(),
    })
    .nullable(),
  state: z.enum(MATCH_STATES),
  currentHalf: halfSchema,
  clockSec: clockSecSchema,
  clockRemainderMs: z.number().min(0).lt(1000),
  // clockStartedAt is null unless state is "running".
  clockStartedAt: timestampSchema.nullable(),
  // timeoutStartedAt is null unless state is "timeout".
  timeoutStartedAt: timestampSchema.nullable(),
  wasPausedAtTimeout: z.boolean(),
  // When the last finished half was ended.
  halfEndedAt: timestampSchema.nullable(),
  // The time of the current half that the coach has confirmed as played.
  confirmedClockSec: clockSecSchema,
  // One duration per finished half.
  halfDurationsSec: z.array(clockSecSchema),
  clockCuts: z.array(clockCutSchema),
  // Always sorted by (half, clockSec, sequence).
  events: z.array(eventSchema).max(MAX_EVENT_COUNT).transform(sortEvents),
  // The events of the break in which a finished match was ended; otherwise null.
  breakEvents: z.array(eventSchema).max(MAX_EVENT_COUNT).nullable(),
  nextSequence: sequenceSchema,
  // A shoot-out is in progress while state is "paused".
  shootout: shootoutSchema.nullable(),
});

export type Match = z.infer<typeof matchFieldsSchema>;
export type MatchState = Match['state'];
export type RosterEntry = z.infer<typeof rosterEntrySchema>;
/** Maps each occupied slot to a playerId; an empty slot has no key. */
export type Lineup = Partial<Record<SlotId, string>>;

function hasConsistentClock(match: Match): boolean {
  const finishedHalfCount = match.currentHalf - (match.state === 'finished' ? 0 : 1);
  return (
    Math.max(match.currentHalf, match.halves) <= match.halfLengthsSec.length &&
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
    new Set(match.events.map((event) => event.id)).size === match.events.length &&
    !match.shootout?.throws.some(({ playerId }) => playerId && !playerIds.has(playerId)) &&
    match.events
      .concat(match.breakEvents ?? [])
      .every(
        (event) =>
          event.sequence < match.nextSequence &&
          getEventPlayerIds(event).every((playerId) => playerIds.has(playerId)) &&
          (!('slotId' in event) || slotIds.includes(event.slotId)) &&
          (!('otherSlotId' in event) || slotIds.includes(event.otherSlotId)),
      )
  );
}

export const matchSchema = matchFieldsSchema
  .refine(hasSlotsOfFormat, 'slots do not match format')
  .refine(hasConsistentClock, 'state, currentHalf, halfDurationsSec and event times disagree')
  .refine(hasValidReferences, 'a playerId, slotId, event id or sequence is unknown or duplicated');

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
