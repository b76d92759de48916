import type { Formation, SlotId } from '../formations/formation';
import { clamp } from '../math';
import { acceptCommand, applyInSequence, type CommandResult, refuseCommand } from './commandResult';
import { getClockTime, insertEvent } from './eventCommands';
import type { EventDetails } from './events';
import { moveInLineup } from './lineup';
import { assertSlotId, type Match } from './match';
import { findPlayerState } from './replay';
import { getCachedReplay } from './replayCache';
import { getFormationFields } from './setup';

/** slotId null is the bench. */
export interface Move {
  playerId: string;
  slotId: SlotId | null;
}

export type LineupCommand =
  /** Substitutes or swaps, depending on where the player is. */
  | ({ type: 'movePlayer' } & Move)
  /** Makes all moves at one time, as one group of events. */
  | { type: 'movePlayers'; moves: Move[] }
  | { type: 'moveSlot'; slotId: SlotId; x: number; y: number }
  | { type: 'setFormation'; formation: Formation };

function movePlayer(match: Match, { playerId, slotId }: Move, nowMs: number): CommandResult {
  if (slotId) assertSlotId(match, slotId);
  const replay = getCachedReplay(match, nowMs);
  const player = findPlayerState(replay, playerId);
  if (!player) return refuseCommand('playerAbsent', playerId);
  if (player.slotId === slotId) return refuseCommand('notApplicable');
  if (match.state === 'setup') {
    const startingLineup = moveInLineup(match.startingLineup, playerId, slotId);
    return acceptCommand({ ...match, startingLineup });
  }
  const logChange = (details: EventDetails) =>
    insertEvent(match, { ...details, ...getClockTime(match, nowMs) }, nowMs);
  if (slotId === null) {
    return logChange({ type: 'sub', slotId: player.slotId!, inId: null, outId: playerId });
  }
  if (player.slotId) {
    return logChange({ type: 'slotSwap', slotId: player.slotId, otherSlotId: slotId });
  }
  return logChange({ type: 'sub', slotId, inId: playerId, outId: replay.lineup[slotId] ?? null });
}

function movePlayers(match: Match, moves: readonly Move[], nowMs: number): CommandResult {
  const result = applyInSequence(match, moves, (current, move) => movePlayer(current, move, nowMs));
  // The events are new objects, which no earlier record shares.
  if (result.ok) for (const event of result.events) event.groupId = result.events[0]!.id;
  return result;
}

export function applyLineupCommand(
  match: Match,
  command: LineupCommand,
  nowMs: number,
): CommandResult {
  if (match.state === 'finished') return refuseCommand('notApplicable');
  switch (command.type) {
    case 'movePlayer':
      return movePlayer(match, command, nowMs);
    case 'movePlayers':
      return movePlayers(match, command.moves, nowMs);
    case 'moveSlot': {
      assertSlotId(match, command.slotId);
      if (Number.isNaN(command.x + command.y)) return refuseCommand('notApplicable');
      const position = { x: clamp(command.x, 0, 1), y: clamp(command.y, 0, 1) };
      const slots = match.slots.map((slot) =>
        slot.slotId === command.slotId ? { ...slot, ...position } : slot,
      );
      return acceptCommand({ ...match, slots });
    }
    case 'setFormation':
      return command.formation.format === match.format
        ? acceptCommand({ ...match, ...getFormationFields(command.formation) })
        : refuseCommand('notApplicable');
  }
}
