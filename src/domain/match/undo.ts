import { getSlotIds } from '../formations/formation';
import { type ClockCommand, isClockCommand } from './clockCommands';
import type { Command } from './commands';
import { applyEventCommand, type EventCommand, findEvent } from './eventCommands';
import type { MatchEvent } from './events';
import { filterLineup } from './lineup';
import type { LineupCommand } from './lineupCommands';
import type { Match } from './match';
import { getFormationFields, getMatchFormation } from './setup';

const CLOCK_UNDO_WINDOW_MS = 15_000;
const MAX_HISTORY_LENGTH = 30;

/**
 * A command that the event list does not record. Events need no entry: the one with the highest
 * sequence is the latest, so they stay undoable after a restart.
 */
export interface UndoEntry {
  command: ClockCommand | LineupCommand | Extract<EventCommand, { eventId: string }>;
  before: Match;
  after: Match;
  appliedAtMs: number;
}

export type UndoHistory = readonly UndoEntry[];
export type UndoStep =
  | { kind: 'event'; event: MatchEvent }
  | { kind: 'command'; entry: UndoEntry }
  /** An edit or deletion of an event. revertedMatch holds the event as it was. */
  | { kind: 'correction'; entry: UndoEntry; revertedMatch: Match };

function removeClockEntries(history: UndoHistory): UndoHistory {
  return history.filter((entry) => !isClockCommand(entry.command));
}

function appendEntry(history: UndoHistory, entry: UndoEntry): UndoHistory {
  return [...history, entry].slice(-MAX_HISTORY_LENGTH);
}

function removeEvent(match: Match, eventId: string): Match {
  return { ...match, events: match.events.filter(({ id }) => id !== eventId) };
}

/** Returns history after command turned before into after. */
export function recordCommand(
  history: UndoHistory,
  { command, ...change }: Omit<UndoEntry, 'command'> & { command: Command },
): UndoHistory {
  switch (command.type) {
    case 'logEvent':
    case 'logArrival':
    case 'logDeparture':
    case 'setShirtNumber':
      return history;
    // A clock entry restores its snapshot of the events, which would revert these edits.
    case 'addEvent':
    case 'restoreEvent':
      return removeClockEntries(history);
    case 'editEvent':
      return appendEntry(removeClockEntries(history), { command, ...change });
    case 'updateSetup':
      return [];
    default:
      if (command.type === 'movePlayer' && change.before.state !== 'setup') return history;
      return appendEntry(history, { command, ...change });
  }
}

/** Returns null if entry can no longer be undone. */
function getEntryStep(
  entry: UndoEntry,
  match: Match,
  nowMs: number,
): Exclude<UndoStep, { kind: 'event' }> | null {
  const { command, before, appliedAtMs } = entry;
  if ('eventId' in command) {
    const { eventId } = command;
    const isDeleted = !findEvent(match, eventId);
    if (isDeleted !== (command.type === 'deleteEvent')) return null;
    const event = findEvent(before, eventId)!;
    const result = applyEventCommand(
      removeEvent(match, eventId),
      { type: 'restoreEvent', event },
      nowMs,
    );
    return result.ok ? { kind: 'correction', entry, revertedMatch: result.match } : null;
  }
  const isUndoable = isClockCommand(command)
    ? nowMs >= appliedAtMs && nowMs - appliedAtMs <= CLOCK_UNDO_WINDOW_MS
    : command.type !== 'movePlayer' || match.state === 'setup';
  return isUndoable ? { kind: 'command', entry } : null;
}

export function findUndoStep(match: Match, history: UndoHistory, nowMs: number): UndoStep | null {
  // A device time that moved backwards can fall in the window of an older clock entry, whose
  // snapshot would discard the clock commands after it.
  const latestClockEntry = history.filter(({ command }) => isClockCommand(command)).at(-1);
  const step = history
    .filter((candidate) => candidate === latestClockEntry || !isClockCommand(candidate.command))
    .flatMap((candidate) => getEntryStep(candidate, match, nowMs) ?? [])
    .at(-1);
  const event = match.events.reduce<MatchEvent | null>(
    (latest, candidate) => (latest && latest.sequence > candidate.sequence ? latest : candidate),
    null,
  );
  if (step && (!event || event.sequence < step.entry.after.nextSequence)) return step;
  return event && { kind: 'event', event };
}

function revertEntry(match: Match, { command, before, after }: UndoEntry): Match {
  if (command.type === 'movePlayer') {
    // A starter in the snapshot may have left the roster since.
    const playerIds = match.roster.map((entry) => entry.playerId);
    const startingLineup = filterLineup(before.startingLineup, getSlotIds(match.format), playerIds);
    return { ...match, startingLineup };
  }
  if (!isClockCommand(command)) {
    return { ...match, ...getFormationFields(getMatchFormation(before)) };
  }
  const deletedIds = new Set(after.events.map((event) => event.id));
  for (const event of match.events) deletedIds.delete(event.id);
  // Every later step is already undone, except deletions and changes to the roster.
  return {
    ...before,
    events: before.events.filter((event) => !deletedIds.has(event.id)),
    roster: match.roster,
    nextSequence: match.nextSequence,
  };
}

export function applyUndoStep(
  match: Match,
  history: UndoHistory,
  step: UndoStep,
): { match: Match; history: UndoHistory } {
  if (step.kind === 'event') return { match: removeEvent(match, step.event.id), history };
  return {
    match: step.kind === 'correction' ? step.revertedMatch : revertEntry(match, step.entry),
    history: history.filter((entry) => entry !== step.entry),
  };
}
