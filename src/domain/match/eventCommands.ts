import {
  getElapsedMs,
  getElapsedSec,
  getHalfDurationSec,
  isHalfJustEnded,
  setClock,
} from './clock';
import { acceptCommand, type CommandResult, refuseCommand } from './commandResult';
import { commitCorrections, commitEventTime } from './corrections';
import {
  type CountedEventType,
  type EventDraft,
  eventSchema,
  type EventTime,
  isLineupType,
  type MatchEvent,
  sortEvents,
} from './events';
import { validateEvent } from './eventValidation';
import { MAX_EVENT_COUNT } from './limits';
import type { Match } from './match';

export type LiveEventDetails =
  | { type: CountedEventType; playerId: string }
  | { type: 'goal'; playerId: null }
  | { type: 'oppGoal' | 'oppTwoMin' };

export type EventCommand =
  /**
   * Stamps the event with the clock. More than a minute into a break it is refused, unless
   * isInPreviousHalf confirms that it belongs at the end of the half just played.
   */
  | { type: 'logEvent'; details: LiveEventDetails; isInPreviousHalf?: boolean }
  | { type: 'addEvent'; draft: EventDraft }
  | { type: 'editEvent'; eventId: string; draft: EventDraft }
  | { type: 'deleteEvent'; eventId: string }
  | { type: 'retimeEvents'; eventIds: string[]; time: EventTime }
  | { type: 'deleteEvents'; eventIds: string[] };

export function findEvent(match: Match, eventId: string | undefined): MatchEvent | undefined {
  return match.events.find((event) => event.id === eventId);
}

/** Returns the clock's position; at half-time that is 0:00 of the next half. */
export function getClockTime(match: Match, nowMs: number): EventTime {
  return { half: match.currentHalf, clockSec: getElapsedSec(match, nowMs) };
}

/** Returns the last moment of play; at half-time that is the end of the half just played. */
export function getLastPlayedTime(match: Match, nowMs: number): EventTime {
  const half = match.currentHalf - (match.state === 'halftime' ? 1 : 0);
  return { half, clockSec: getHalfDurationSec(match, half, nowMs) };
}

/** Adds savedEvents, or replaces those with their ids, if all of them are valid. */
function saveEvents(match: Match, savedEvents: MatchEvent[], nowMs: number): CommandResult {
  const savedIds = savedEvents.map((event) => event.id);
  const otherEvents = match.events.filter(({ id }) => !savedIds.includes(id));
  const nextMatch = { ...match, events: sortEvents([...otherEvents, ...savedEvents]) };
  for (const event of savedEvents) {
    const refusal = validateEvent(match, nextMatch, event, nowMs);
    if (refusal) return refusal;
  }
  return acceptCommand(nextMatch, savedEvents);
}

/** Drops the fields that draft copied from an event of another type, time or group. */
function createEvent(draft: EventDraft, id: string, sequence: number): MatchEvent {
  const { half, clockSec } = draft;
  const event = eventSchema.parse({ ...draft, id, sequence, half: 1, clockSec: 0 });
  delete event.groupId;
  delete event.originalClockSec;
  return { ...event, half, clockSec };
}

export function insertEvent(match: Match, draft: EventDraft, nowMs: number): CommandResult {
  const eventCount = match.events.length + (match.breakEvents?.length ?? 0);
  if (eventCount >= MAX_EVENT_COUNT) return refuseCommand('matchFull');
  const sequence = match.nextSequence;
  const nextMatch = { ...commitCorrections(match, draft.half), nextSequence: sequence + 1 };
  return saveEvents(nextMatch, [createEvent(draft, `e${sequence}`, sequence)], nowMs);
}

function editEvent(match: Match, previous: MatchEvent, draft: EventDraft, nowMs: number) {
  const event = createEvent(draft, previous.id, previous.sequence);
  if (event.half !== previous.half || event.clockSec !== previous.clockSec) {
    return saveEvents(commitCorrections(match, event.half), [event], nowMs);
  }
  if (previous.originalClockSec) event.originalClockSec = previous.originalClockSec;
  if (previous.groupId && isLineupType(event.type)) event.groupId = previous.groupId;
  return saveEvents(match, [event], nowMs);
}

function deleteEvents(match: Match, eventIds: readonly string[]): CommandResult {
  const deletedEvents = match.events.filter(({ id }) => eventIds.includes(id));
  if (deletedEvents.length === 0) return refuseCommand('notApplicable');
  const events = match.events.filter((event) => !deletedEvents.includes(event));
  return acceptCommand({ ...match, events }, deletedEvents);
}

export function applyEventCommand(
  match: Match,
  command: EventCommand,
  nowMs: number,
): CommandResult {
  if (match.state === 'setup') return refuseCommand('matchNotStarted');
  const result = changeEvents(match, command, nowMs);
  if (!result.ok || match.state !== 'timeout') return result;
  // Without its event the running timeout ends. The clock stays stopped until Resume.
  const timeoutId = match.events.filter((event) => event.type === 'timeout').at(-1)?.id;
  if (findEvent(result.match, timeoutId)?.type === 'timeout') return result;
  return { ...result, match: setClock(result.match, 'paused', getElapsedMs(match, nowMs), nowMs) };
}

function changeEvents(match: Match, command: EventCommand, nowMs: number): CommandResult {
  switch (command.type) {
    case 'logEvent': {
      if (match.state === 'finished') return refuseCommand('notApplicable');
      const isHalfUnknown = match.state === 'halftime' && !isHalfJustEnded(match, nowMs);
      if (isHalfUnknown && !command.isInPreviousHalf) return refuseCommand('halfNotStarted');
      return insertEvent(match, { ...command.details, ...getLastPlayedTime(match, nowMs) }, nowMs);
    }
    case 'addEvent':
      return insertEvent(match, command.draft, nowMs);
    case 'editEvent': {
      const event = findEvent(match, command.eventId);
      return event ? editEvent(match, event, command.draft, nowMs) : refuseCommand('notApplicable');
    }
    case 'retimeEvents': {
      const { half, clockSec } = command.time;
      const events = match.events
        .filter(({ id }) => command.eventIds.includes(id))
        .map((event) => ({ ...commitEventTime(event), half, clockSec }));
      if (events.length === 0) return refuseCommand('notApplicable');
      return saveEvents(commitCorrections(match, half), events, nowMs);
    }
    case 'deleteEvent':
      return deleteEvents(match, [command.eventId]);
    case 'deleteEvents':
      return deleteEvents(match, command.eventIds);
  }
}
