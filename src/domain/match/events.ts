import { z } from 'zod/v3';

import { slotIdSchema } from '../formations/formation';
import { idSchema } from '../ids';
import { clockSecSchema, halfSchema, sequenceSchema } from './limits';

const GOAL_TYPES = ['goal', 'sevenGoal'] as const;
const NON_GOAL_TYPES = ['sevenMiss', 'miss', 'save', 'twoMin', 'yellow', 'red'] as const;
const PRESENCE_TYPES = ['playerArrival', 'playerDeparture'] as const;
const TEAM_TYPES = ['oppGoal', 'oppTwoMin', 'timeout'] as const;

/** The event types that are counted per player. */
export const COUNTED_EVENT_TYPES = [...GOAL_TYPES, ...NON_GOAL_TYPES] as const;
export const EVENT_TYPES = [
  ...COUNTED_EVENT_TYPES,
  ...TEAM_TYPES,
  'sub',
  'slotSwap',
  ...PRESENCE_TYPES,
] as const;

const baseSchema = z.object({
  id: idSchema,
  sequence: sequenceSchema,
  half: halfSchema,
  clockSec: clockSecSchema,
  // Present while a clock correction holds the event before its own time.
  originalClockSec: clockSecSchema.optional(),
  // Shared by the events of one command.
  groupId: idSchema.optional(),
});

export const eventSchema = z.discriminatedUnion('type', [
  // playerId is null until the scorer is chosen.
  baseSchema.extend({ type: z.enum(GOAL_TYPES), playerId: idSchema.nullable() }),
  baseSchema.extend({ type: z.enum(NON_GOAL_TYPES), playerId: idSchema }),
  baseSchema.extend({ type: z.enum(PRESENCE_TYPES), playerId: idSchema }),
  baseSchema.extend({ type: z.enum(TEAM_TYPES) }),
  // inId takes the slot that outId holds at that time, or else slotId.
  baseSchema.extend({
    type: z.literal('sub'),
    slotId: slotIdSchema,
    inId: idSchema.nullable(),
    outId: idSchema.nullable(),
  }),
  baseSchema.extend({
    type: z.literal('slotSwap'),
    slotId: slotIdSchema,
    otherSlotId: slotIdSchema,
  }),
]);

export type MatchEvent = z.infer<typeof eventSchema>;
export type EventType = MatchEvent['type'];
export type CountedEventType = (typeof COUNTED_EVENT_TYPES)[number];
export type EventCounts = Record<CountedEventType, number>;
export type EventTime = Pick<MatchEvent, 'half' | 'clockSec'>;

type OmitBase<T> = T extends unknown ? Omit<T, keyof z.infer<typeof baseSchema>> : never;
/** The type-specific fields of an event. */
export type EventDetails = OmitBase<MatchEvent>;
export type EventDraft = EventDetails & EventTime;

/** Consecutive substitutions with no groupId, at most this far apart, are one change. */
export const CHANGE_GAP_SEC = 20;

export function isGoalType(type: EventType): type is (typeof GOAL_TYPES)[number] {
  return type === 'goal' || type === 'sevenGoal';
}

export function isShotType(type: EventType): boolean {
  return isGoalType(type) || type === 'miss' || type === 'sevenMiss';
}

export function isLineupType(type: EventType): type is 'sub' | 'slotSwap' {
  return type === 'sub' || type === 'slotSwap';
}

export function isPresenceType(type: EventType): type is (typeof PRESENCE_TYPES)[number] {
  return type === 'playerArrival' || type === 'playerDeparture';
}

/** True for the types that have no fields of their own. */
export function isTeamType(type: EventType): type is (typeof TEAM_TYPES)[number] {
  return TEAM_TYPES.some((teamType) => teamType === type);
}

export function createEventCounts(): EventCounts {
  return { goal: 0, sevenGoal: 0, sevenMiss: 0, miss: 0, save: 0, twoMin: 0, yellow: 0, red: 0 };
}

export function getEventPlayerId(event: EventDetails): string | null {
  if (event.type === 'sub') return event.inId;
  return 'playerId' in event ? event.playerId : null;
}

/** Returns every player whom event names. */
export function getEventPlayerIds(event: EventDetails): string[] {
  return [getEventPlayerId(event), event.type === 'sub' ? event.outId : null].filter(
    (playerId) => playerId !== null,
  );
}

type EventOrder = EventTime & Pick<MatchEvent, 'sequence'>;

export function compareEvents(left: EventOrder, right: EventOrder): number {
  return left.half - right.half || left.clockSec - right.clockSec || left.sequence - right.sequence;
}

export function sortEvents(events: readonly MatchEvent[]): MatchEvent[] {
  return [...events].sort(compareEvents);
}

/**
 * Applies moveEvent to the selected events. Their sequence numbers are redistributed among them, so
 * that they keep their order once their times are equal.
 */
export function moveEvents(
  events: readonly MatchEvent[],
  isSelected: (event: MatchEvent) => boolean,
  moveEvent: (event: MatchEvent) => MatchEvent,
): MatchEvent[] {
  const sequences = events
    .filter(isSelected)
    .map((event) => event.sequence)
    .sort((left, right) => right - left);
  return events.map((event) =>
    isSelected(event) ? { ...moveEvent(event), sequence: sequences.pop()! } : event,
  );
}
