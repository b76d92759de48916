import { applyClockCommand, type ClockCommand } from './clockCommands';
import { type CommandResult, validateResult } from './commandResult';
import { applyEventCommand, type EventCommand } from './eventCommands';
import { applyLineupCommand, type LineupCommand } from './lineupCommands';
import type { Match } from './match';
import { applyRosterCommand, type RosterCommand } from './rosterCommands';
import { type SetupCommand, updateSetup } from './setup';

export type Command = ClockCommand | EventCommand | LineupCommand | RosterCommand | SetupCommand;

/** Returns the next match record or a typed refusal. match is never mutated. */
export function applyCommand(match: Match, command: Command, nowMs: number): CommandResult {
  switch (command.type) {
    case 'logEvent':
    case 'addEvent':
    case 'editEvent':
    case 'deleteEvent':
    case 'restoreEvent':
      return applyEventCommand(match, command, nowMs);
    case 'movePlayer':
      return applyLineupCommand(match, command, nowMs);
    case 'moveSlot':
    case 'setFormation':
      return validateResult(applyLineupCommand(match, command, nowMs));
    case 'logArrival':
    case 'logDeparture':
    case 'setShirtNumber':
      return validateResult(applyRosterCommand(match, command, nowMs));
    case 'updateSetup':
      return validateResult(updateSetup(match, command.setup));
    default:
      return applyClockCommand(match, command, nowMs);
  }
}
