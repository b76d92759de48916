import type { Formation, SlotId } from '../formations/formation';
import { clamp } from '../math';
import { acceptCommand, type CommandResult, refuseCommand } from './commandResult';
import { getClockTime, insertEvent } from './eventCommands';
import type { EventDetails } from './events';
import { moveInLineup } from './lineup';
import { assertSlotId, type Match } from './match';
import { findPlayerState } from './replay';
import { getCachedReplay } from './replayCache';
import { getEntryConflict } from './replayState';
import { getFormationFields } from './setup';

export type LineupCommand =
  /** Substitutes or swaps, depending on where the player is. slotId null is the bench. */
  | { type: 'movePlayer'; playerId: string; slotId: SlotId | null }
  | { type: 'moveSlot'; slotId: SlotId; x: number; y: number }
  | { type: 'setFormation'; formation: Formation };

function movePlayer(
  match: Match,
  playerId: string,
  slotId: SlotId | null,
  nowMs: number,
): CommandResult {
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
    insertEvent(match, { ...details, ...getClockTime(match, nowMs) });
  if (slotId === null) {
    return logChange({ type: 'sub', slotId: player.slotId!, inId: null, outId: playerId });
  }
  if (player.slotId) {
    return logChange({ type: 'slotSwap', slotId: player.slotId, otherSlotId: slotId });
  }
  const conflict = getEntryConflict(player);
  if (conflict) return refuseCommand(conflict, playerId);
  return logChange({ type: 'sub', slotId, inId: playerId, outId: replay.lineup[slotId] ?? null });
}

export function applyLineupCommand(
  match: Match,
  command: LineupCommand,
  nowMs: number,
): CommandResult {
  if (match.state === 'finished') return refuseCommand('notApplicable');
  switch (command.type) {
    case 'movePlayer':
      return movePlayer(match, command.playerId, command.slotId, nowMs);
    case 'moveSlot': {
      assertSlotId(match, command.slotId);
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
