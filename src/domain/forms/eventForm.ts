import { z } from 'zod/v3';

import { type SlotId, slotIdSchema } from '../formations/formation';
import { getHalfDurationSec } from '../match/clock';
import { type Refusal, refuseCommand } from '../match/commandResult';
import { applyCommand, type Command } from '../match/commands';
import {
  EVENT_TYPES,
  type EventDetails,
  type EventDraft,
  type EventType,
  getEventPlayerId,
  isGoalType,
  isTeamType,
  type MatchEvent,
} from '../match/events';
import { findSlotId } from '../match/lineup';
import { findRosterEntry, type Lineup, type Match } from '../match/match';
import { getLineupAt } from '../match/replay';
import type { MatchPlayer } from '../match/setup';
import { createTimeField, type DescribeError, type TimeText, toTimeText } from './fields';

const selectionSchema = z.object({ playerId: z.string().nullable(), slotId: slotIdSchema });

/** A player, who stays chosen when the time changes, or with a null playerId an empty slot. */
export type CourtSelection = z.infer<typeof selectionSchema>;

/** Holds the fields of every event type, so that changing the type keeps what was chosen. */
export interface EventFormValues {
  type: EventType;
  half: number;
  time: TimeText;
  /** The incoming player of a sub; empty when nobody is chosen. */
  playerId: string;
  /** The outgoing player of a sub, or the first player of a slotSwap. */
  selection: CourtSelection;
  otherSelection: CourtSelection;
}

export interface EventFormContext {
  match: Match;
  describeError: DescribeError;
  describeRefusal(refusal: Refusal): string;
  describeHalfEnd(durationSec: number): string;
  getNowMs(): number;
}

type FieldError = [field: keyof EventFormValues, message: string];

/** editedEvent is undefined for a new event. */
export function getEventValues(
  match: Match,
  draft: EventDraft,
  editedEvent?: MatchEvent,
): EventFormValues {
  const lineup = getLineupAt(match, draft, editedEvent);
  const selectSlot = (slotId: SlotId) => ({ playerId: lineup[slotId] ?? null, slotId });
  const selection = selectSlot('slotId' in draft ? draft.slotId : 'field1');
  return {
    type: draft.type,
    half: draft.half,
    time: toTimeText(draft.clockSec),
    playerId: getEventPlayerId(draft) ?? '',
    selection: draft.type === 'sub' ? { ...selection, playerId: draft.outId } : selection,
    otherSelection: selectSlot('otherSlotId' in draft ? draft.otherSlotId : 'goalkeeper'),
  };
}

/** Returns null if the selected player is not in lineup. */
export function findSelectedSlotId({ playerId, slotId }: CourtSelection, lineup: Lineup) {
  return playerId ? findSlotId(lineup, playerId) : slotId;
}

function getEventDetails(
  { describeError, describeRefusal }: EventFormContext,
  { type, playerId, selection, otherSelection }: Omit<EventFormValues, 'time'>,
  lineup: Lineup,
): EventDetails | FieldError {
  const missingPlayerError: FieldError = ['playerId', describeError('playerMissing')];
  const slotId = findSelectedSlotId(selection, lineup);
  if (isTeamType(type)) return { type };
  if (isGoalType(type)) return { type, playerId: playerId || null };
  if (type === 'sub') {
    const outId = selection.playerId;
    if (!playerId && !outId) return missingPlayerError;
    return { type, slotId: slotId ?? selection.slotId, inId: playerId || null, outId };
  }
  if (type !== 'slotSwap') return playerId ? { type, playerId } : missingPlayerError;
  // A slotSwap stores slots, so its players must resolve to slots before it can be validated.
  const otherSlotId = findSelectedSlotId(otherSelection, lineup);
  if (!slotId || !otherSlotId) {
    const refusal = refuseCommand(
      'playerNotOnCourt',
      (slotId ? otherSelection : selection).playerId,
    );
    return [slotId ? 'otherSelection' : 'selection', describeRefusal(refusal)];
  }
  if (slotId === otherSlotId) return ['otherSelection', describeError('slotsEqual')];
  return { type, slotId, otherSlotId };
}

/** Applies command without saving it, and assigns a refusal to the field that can resolve it. */
function findCommandError(
  { match, describeHalfEnd, describeRefusal, getNowMs }: EventFormContext,
  command: Command,
  half: number,
): FieldError | null {
  const nowMs = getNowMs();
  const result = applyCommand(match, command, nowMs);
  if (result.ok) return null;
  if (result.reason === 'timeOutsideHalf') {
    return ['time', describeHalfEnd(getHalfDurationSec(match, half, nowMs))];
  }
  const playerField = result.reason === 'playerNotOnCourt' ? 'selection' : 'playerId';
  return [result.playerId ? playerField : 'time', describeRefusal(result)];
}

function reportError(issues: z.RefinementCtx, [field, message]: FieldError): never {
  issues.addIssue({ code: 'custom', path: [field], message });
  return z.NEVER;
}

/** absentPlayers take no part in the match yet; an arrival is the one event they can be given. */
export function createEventFormSchema(
  context: EventFormContext,
  editedEvent: MatchEvent | undefined,
  absentPlayers: readonly MatchPlayer[],
): z.ZodType<Command, z.ZodTypeDef, EventFormValues> {
  const { match } = context;
  return z
    .object({
      type: z.enum(EVENT_TYPES),
      half: z.number().int().safe(),
      time: createTimeField(context.describeError),
      playerId: z.string(),
      selection: selectionSchema,
      otherSelection: selectionSchema,
    })
    .transform((values, issues) => {
      const time = { half: values.half, clockSec: values.time };
      const isNewArrival = values.type === 'playerArrival' && !editedEvent;
      const player =
        isNewArrival && absentPlayers.find(({ playerId }) => playerId === values.playerId);
      const playerId = player || findRosterEntry(match, values.playerId) ? values.playerId : '';
      const lineup = getLineupAt(match, time, editedEvent);
      const details = getEventDetails(context, { ...values, playerId }, lineup);
      if (Array.isArray(details)) return reportError(issues, details);
      const draft = { ...details, ...time };
      let command: Command = { type: 'addEvent', draft };
      if (editedEvent) command = { type: 'editEvent', eventId: editedEvent.id, draft };
      if (player) command = { type: 'logArrival', player, time };
      const error = findCommandError(context, command, time.half);
      return error ? reportError(issues, error) : command;
    });
}

/** Moves events, which share one time, to another time of their half. */
export function createRetimeFormSchema(context: EventFormContext, events: readonly MatchEvent[]) {
  return z.object({ time: createTimeField(context.describeError) }).transform((values, issues) => {
    const time = { half: events[0]!.half, clockSec: values.time };
    const command: Command = { type: 'retimeEvents', eventIds: events.map(({ id }) => id), time };
    const error = findCommandError(context, command, time.half);
    return error ? reportError(issues, ['time', error[1]]) : command;
  });
}
