import { isDeepEqual } from '../equality';
import { rotationSchema, type RotationSettings } from '../rotation/rotationSettings';
import { applyClockCommand, type ClockCommand } from './clockCommands';
import {
  acceptCommand,
  applyInSequence,
  type CommandResult,
  refuseCommand,
  validateResult,
} from './commandResult';
import { applyEventCommand, type EventCommand } from './eventCommands';
import { applyLineupCommand, type LineupCommand } from './lineupCommands';
import type { Match } from './match';
import { applyRosterCommand, type RosterCommand } from './rosterCommands';
import { type SetupCommand, updateSetup } from './setup';
import { applyShootoutCommand, type ShootoutCommand } from './shootoutCommands';

export type Command =
  | ClockCommand
  | EventCommand
  | LineupCommand
  | RosterCommand
  | SetupCommand
  | ShootoutCommand
  | { type: 'setRotation'; changes: Partial<RotationSettings> }
  /** Applies all of commands or none, as one undo step. */
  | { type: 'batch'; commands: Command[] };

/**
 * Returns the next match record or a typed refusal. match is never mutated, and is itself the
 * result of an accepted command that changes nothing, such as saving an untouched form.
 */
export function applyCommand(match: Match, command: Command, nowMs: number): CommandResult {
  const result = routeCommand(match, command, nowMs);
  return result.ok && isDeepEqual(result.match, match) ? acceptCommand(match) : result;
}

function routeCommand(match: Match, command: Command, nowMs: number): CommandResult {
  switch (command.type) {
    case 'logEvent':
    case 'addEvent':
    case 'editEvent':
    case 'deleteEvent':
    case 'retimeEvents':
    case 'deleteEvents':
      return applyEventCommand(match, command, nowMs);
    case 'movePlayer':
    case 'movePlayers':
    case 'moveSlot':
    case 'setFormation':
      return applyLineupCommand(match, command, nowMs);
    case 'logArrival':
    case 'logDeparture':
    case 'markAbsent':
    case 'setShirtNumber':
      return applyRosterCommand(match, command, nowMs);
    case 'logThrow':
    case 'editThrow':
    case 'deleteThrow':
    case 'setFirstSide':
    case 'removeShootout':
      return applyShootoutCommand(match, command);
    case 'updateSetup':
      return validateResult(updateSetup(match, command.setup, nowMs));
    case 'setRotation': {
      const rotation = { ...match.rotation, ...command.changes };
      const isValid = rotationSchema.safeParse(rotation).success;
      return isValid ? acceptCommand({ ...match, rotation }) : refuseCommand('notApplicable');
    }
    case 'batch':
      return applyInSequence(match, command.commands, (current, part) =>
        applyCommand(current, part, nowMs),
      );
    default:
      return applyClockCommand(match, command, nowMs);
  }
}
