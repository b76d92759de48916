import { getElapsedSec, getHalfDurationSec } from './clock';
import { acceptCommand, type Acceptance, type CommandResult, refuseCommand } from './commandResult';
import {
  type CountedEventType,
  type EventDraft,
  eventSchema,
  type EventTime,
  getEventPlayerId,
  type MatchEvent,
  sortEvents,
} from './events';
import { assertPlayerId, assertSlotId, type Match } from './match';
import { getLineupAt } from './replay';

export type LiveEventDetails =
  | { type: CountedEventType; playerId: string }
  | { type: 'goal'; playerId: null }
  | { type: 'oppGoal' };

export type EventCommand =
  /** Stamps the event with the clock. */
  | { type: 'logEvent'; details: LiveEventDetails }
  | { type: 'addEvent'; draft: EventDraft }
  | { type: 'editEvent'; eventId: string; draft: EventDraft }
  | { type: 'deleteEvent'; eventId: string }
  /** Reverses deleteEvent. */
  | { type: 'restoreEvent'; event: MatchEvent };

function assertReferences(match: Match, event: MatchEvent): void {
  const playerId = getEventPlayerId(event);
  if (playerId !== null) assertPlayerId(match, playerId);
  if ('slotId' in event) assertSlotId(match, event.slotId);
  if ('otherSlotId' in event) assertSlotId(match, event.otherSlotId);
}

function upsertEvent(match: Match, event: MatchEvent): Acceptance {
  assertReferences(match, event);
  const events = sortEvents([...match.events.filter(({ id }) => id !== event.id), event]);
  const nextSequence = Math.max(match.nextSequence, event.sequence + 1);
  return acceptCommand({ ...match, events, nextSequence }, event);
}

function createEvent(match: Match, draft: EventDraft): MatchEvent {
  return { ...draft, id: `e${match.nextSequence}`, sequence: match.nextSequence };
}

export function insertEvent(match: Match, draft: EventDraft): Acceptance {
  return upsertEvent(match, createEvent(match, draft));
}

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

function isWithinHalf(match: Match, { half, clockSec }: EventTime, nowMs: number): boolean {
  return (
    Number.isInteger(half) &&
    half >= 1 &&
    half <= match.currentHalf &&
    Number.isInteger(clockSec) &&
    clockSec >= 0 &&
    clockSec <= getHalfDurationSec(match, half, nowMs)
  );
}

function saveEvent(match: Match, event: MatchEvent, nowMs: number): CommandResult {
  if (!isWithinHalf(match, event, nowMs)) return refuseCommand('timeOutsideHalf');
  if (event.type === 'save' && getLineupAt(match, event, event).goalkeeper !== event.playerId) {
    return refuseCommand('saveByFieldPlayer', event.playerId);
  }
  // Parsing drops the fields of another type that a draft copied from the edited event.
  return upsertEvent(match, eventSchema.parse(event));
}

function restoreEvent(match: Match, event: MatchEvent, nowMs: number): CommandResult {
  if (findEvent(match, event.id)) return refuseCommand('notApplicable');
  if (!isWithinHalf(match, event, nowMs)) return refuseCommand('timeOutsideHalf');
  // Undoing a clock command since the deletion can have given the sequence to another event.
  const isSequenceTaken = match.events.some(({ sequence }) => sequence === event.sequence);
  return upsertEvent(match, isSequenceTaken ? { ...event, sequence: match.nextSequence } : event);
}

export function applyEventCommand(
  match: Match,
  command: EventCommand,
  nowMs: number,
): CommandResult {
  if (match.state === 'setup') return refuseCommand('matchNotStarted');
  switch (command.type) {
    case 'logEvent': {
      if (match.state === 'finished') return refuseCommand('notApplicable');
      const { details } = command;
      if (
        details.type === 'red' &&
        match.events.some((event) => event.type === 'red' && event.playerId === details.playerId)
      )
        return refuseCommand('playerSentOff', details.playerId);
      const draft = { ...details, ...getLastPlayedTime(match, nowMs) };
      return saveEvent(match, createEvent(match, draft), nowMs);
    }
    case 'addEvent':
      return saveEvent(match, createEvent(match, command.draft), nowMs);
    case 'restoreEvent':
      return restoreEvent(match, command.event, nowMs);
    case 'editEvent':
    case 'deleteEvent': {
      const event = findEvent(match, command.eventId);
      if (!event) return refuseCommand('notApplicable');
      if (command.type === 'editEvent') {
        const { id, sequence } = event;
        return saveEvent(match, { ...command.draft, id, sequence }, nowMs);
      }
      const events = match.events.filter((candidate) => candidate !== event);
      return acceptCommand({ ...match, events }, event);
    }
  }
}

/** Returns the player whom result gave a third or later twoMin and who has no red card. */
export function getRedCardCandidateId(previousMatch: Match, result: Acceptance): string | null {
  if (result.event?.type !== 'twoMin') return null;
  const { playerId } = result.event;
  const countEvents = (match: Match, type: CountedEventType) =>
    match.events.filter((event) => event.type === type && event.playerId === playerId).length;
  const suspensionCount = countEvents(result.match, 'twoMin');
  const isCandidate =
    suspensionCount >= 3 &&
    suspensionCount > countEvents(previousMatch, 'twoMin') &&
    countEvents(result.match, 'red') === 0;
  return isCandidate ? playerId : null;
}
