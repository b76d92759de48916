import { z } from 'zod';

import { type SlotId, slotIdSchema } from '../formations/formation';
import {
  EVENT_TYPES,
  type EventDetails,
  type EventDraft,
  type EventType,
  getEventPlayerId,
  type MatchEvent,
} from '../match/events';
import type { Lineup, Match } from '../match/match';
import { getLineupAt } from '../match/replay';
import {
  createTimeField,
  type DescribeError,
  type FormErrorCode,
  type TimeText,
  toTimeText,
} from './fields';

/** Holds the fields of every event type, so that changing the type keeps what was chosen. */
export interface EventFormValues {
  type: EventType;
  half: number;
  time: TimeText;
  /** The incoming player of a sub; empty when nobody is chosen. */
  playerId: string;
  slotId: SlotId;
  otherSlotId: SlotId;
}

export function getEventValues(draft: EventDraft): EventFormValues {
  return {
    type: draft.type,
    half: draft.half,
    time: toTimeText(draft.clockSec),
    playerId: getEventPlayerId(draft) ?? '',
    slotId: 'slotId' in draft ? draft.slotId : 'field1',
    otherSlotId: 'otherSlotId' in draft ? draft.otherSlotId : 'goalkeeper',
  };
}

function getEventDetails(
  { type, playerId, slotId, otherSlotId }: Omit<EventFormValues, 'time'>,
  lineup: Lineup,
): EventDetails | Extract<FormErrorCode, 'playerMissing' | 'slotsEqual'> {
  switch (type) {
    case 'oppGoal':
    case 'timeout':
      return { type };
    case 'goal':
    case 'sevenGoal':
      return { type, playerId: playerId || null };
    case 'sub': {
      const outId = lineup[slotId] ?? null;
      return playerId || outId ? { type, slotId, inId: playerId || null, outId } : 'playerMissing';
    }
    case 'slotSwap':
      return slotId === otherSlotId ? 'slotsEqual' : { type, slotId, otherSlotId };
    default:
      return playerId ? { type, playerId } : 'playerMissing';
  }
}

/** editedEvent is undefined for a new event. */
export function createEventFormSchema(
  match: Match,
  editedEvent: MatchEvent | undefined,
  describeError: DescribeError,
): z.ZodType<EventDraft, EventFormValues> {
  return z
    .object({
      type: z.enum(EVENT_TYPES),
      half: z.int(),
      time: createTimeField(describeError),
      playerId: z.string(),
      slotId: slotIdSchema,
      otherSlotId: slotIdSchema,
    })
    .transform((values, context) => {
      const time = { half: values.half, clockSec: values.time };
      const details = getEventDetails(values, getLineupAt(match, time, editedEvent));
      if (typeof details !== 'string') return { ...details, ...time };
      const path = [details === 'slotsEqual' ? 'otherSlotId' : 'playerId'];
      context.addIssue({ code: 'custom', path, message: describeError(details) });
      return z.NEVER;
    });
}
