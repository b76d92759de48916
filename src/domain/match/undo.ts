import { getSlotIds } from '../formations/formation';
import { type ClockCommand, isClockCommand } from './clockCommands';
import type { Command } from './commands';
import type { MatchEvent } from './events';
import { filterLineup } from './lineup';
import type { LineupCommand } from './lineupCommands';
import type { Match } from './match';
import { getFormationFields, getMatchFormation } from './setup';

export const CLOCK_UNDO_WINDOW_MS = 15_000;
const MAX_HISTORY_LENGTH = 30;

/**
 * A command that the event list does not record. Events need no entry: the one with the highest
 * sequence is the latest, so they stay undoable after a restart.
 */
export interface UndoEntry {
  command: ClockCommand | LineupCommand;
  before: Match;
  after: Match;
  appliedAtMs: number;
}

export type UndoHistory = readonly UndoEntry[];
export type UndoStep = { kind: 'event'; event: MatchEvent } | { kind: 'command'; entry: UndoEntry };

function removeClockEntries(history: UndoHistory): UndoHistory {
  return history.filter((entry) => !isClockCommand(entry.command));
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
    case 'deleteEvent':
    case 'setShirtNumber':
      return history;
    // A clock entry restores its snapshot of the events, which would revert these edits.
    case 'addEvent':
    case 'editEvent':
    case 'restoreEvent':
      return removeClockEntries(history);
    case 'updateSetup':
      return [];
    default:
      if (command.type === 'movePlayer' && change.before.state !== 'setup') return history;
      return [...history, { command, ...change }].slice(-MAX_HISTORY_LENGTH);
  }
}

function isUndoable({ command, appliedAtMs }: UndoEntry, match: Match, nowMs: number): boolean {
  if (isClockCommand(command)) {
    return nowMs >= appliedAtMs && nowMs - appliedAtMs <= CLOCK_UNDO_WINDOW_MS;
  }
  return command.type !== 'movePlayer' || match.state === 'setup';
}

export function findUndoStep(match: Match, history: UndoHistory, nowMs: number): UndoStep | null {
  // A device time that moved backwards can fall in the window of an older clock entry, whose
  // snapshot would discard the clock commands after it.
  const latestClockEntry = history.filter(({ command }) => isClockCommand(command)).at(-1);
  const entry = history
    .filter((candidate) => candidate === latestClockEntry || !isClockCommand(candidate.command))
    .filter((candidate) => isUndoable(candidate, match, nowMs))
    .at(-1);
  const event = match.events.reduce<MatchEvent | null>(
    (latest, candidate) => (latest && latest.sequence > candidate.sequence ? latest : candidate),
    null,
  );
  if (entry && (!event || event.sequence < entry.after.nextSequence)) {
    return { kind: 'command', entry };
  }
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
  if (step.kind === 'command') {
    return {
      match: revertEntry(match, step.entry),
      history: history.filter((entry) => entry !== step.entry),
    };
  }
  const events = match.events.filter((event) => event.id !== step.event.id);
  return { match: { ...match, events }, history };
}
