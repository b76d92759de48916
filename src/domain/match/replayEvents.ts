import type { SlotId } from '../formations/formation';
import { isGoalType, isShotType, type MatchEvent } from './events';
import { findSlotId } from './lineup';
import {
  creditTime,
  type EventConflict,
  getEntryConflict,
  getParticipationConflict,
  type PlayerState,
  type ReplayState,
} from './replayState';

/** A shot logged this soon after the player's red card was taken before it. */
const LATE_SHOT_SEC = 60;

export interface EventOutcome {
  /** The event's subject: the incoming player of a sub, the first player of a slotSwap. */
  playerId: string | null;
  /** The outgoing player of a sub or the second player of a slotSwap, as found by replay. */
  outId: string | null;
  conflict: EventConflict | null;
  /** The player whom conflict is about. */
  conflictPlayerId: string | null;
}

function createOutcome(
  playerId: string | null,
  outId: string | null = null,
  conflict: EventConflict | null = null,
  conflictPlayerId = playerId,
): EventOutcome {
  return { playerId, outId, conflict, conflictPlayerId: conflict && conflictPlayerId };
}

function getPlayer(state: ReplayState, playerId: string): PlayerState {
  const player = state.players.get(playerId);
  if (!player) throw new Error(`playerId "${playerId}" is not in the roster`);
  return player;
}

/** Returns the playerId of the slot's previous occupant. */
function vacateSlot(state: ReplayState, slotId: SlotId | null): string | null {
  const occupantId = slotId && state.lineup[slotId];
  if (!occupantId) return null;
  getPlayer(state, occupantId).slotId = null;
  delete state.lineup[slotId];
  state.vacatedBy[slotId] = occupantId;
  return occupantId;
}

function occupySlot(state: ReplayState, slotId: SlotId, playerId: string | null): void {
  if (playerId === null) return;
  getPlayer(state, playerId).slotId = slotId;
  state.lineup[slotId] = playerId;
  delete state.vacatedBy[slotId];
}

function applySubstitution(
  state: ReplayState,
  { inId, outId, slotId }: Extract<MatchEvent, { type: 'sub' }>,
): EventOutcome {
  const incoming = inId === null ? null : getPlayer(state, inId);
  if (incoming?.slotId) return createOutcome(inId, outId, 'playerAlreadyOnCourt');
  const outgoingSlotId = outId === null ? null : getPlayer(state, outId).slotId;
  if (!incoming && !outgoingSlotId) {
    return createOutcome(null, outId, outId === null ? null : 'playerNotOnCourt', outId);
  }
  const entryConflict = incoming && getEntryConflict(incoming);
  const occupantId = vacateSlot(state, outgoingSlotId ?? slotId);
  if (incoming && !getParticipationConflict(incoming)) {
    // A later suspension must not show in a slot that the player left before this one.
    const previousSlotId = findSlotId(state.vacatedBy, incoming.playerId);
    if (previousSlotId) delete state.vacatedBy[previousSlotId];
    occupySlot(state, outgoingSlotId ?? slotId, inId);
  }
  if (entryConflict || occupantId === outId) return createOutcome(inId, occupantId, entryConflict);
  return outId === null
    ? createOutcome(inId, occupantId, 'slotOccupied', occupantId)
    : createOutcome(inId, occupantId, 'playerNotOnCourt', outId);
}

function applySlotSwap(state: ReplayState, slotId: SlotId, otherSlotId: SlotId): EventOutcome {
  // An empty slot's countdown moves with the vacancy.
  const vacatedBy = {
    ...state.vacatedBy,
    [slotId]: state.vacatedBy[otherSlotId],
    [otherSlotId]: state.vacatedBy[slotId],
  };
  const firstId = vacateSlot(state, slotId);
  const secondId = vacateSlot(state, otherSlotId);
  occupySlot(state, otherSlotId, firstId);
  occupySlot(state, slotId, secondId);
  state.vacatedBy = vacatedBy;
  return createOutcome(firstId ?? secondId, firstId && secondId);
}

type PlayerEvent = Extract<MatchEvent, { playerId: unknown }>;

function applyPlayerEvent(
  state: ReplayState,
  type: PlayerEvent['type'],
  player: PlayerState,
): EventConflict | null {
  if (type === 'playerArrival' || type === 'playerDeparture') {
    const isArrival = type === 'playerArrival';
    if (player.isAvailable === isArrival) {
      return isArrival ? 'playerAlreadyPresent' : 'playerAbsent';
    }
    creditTime(state);
    player.isAvailable = isArrival;
    vacateSlot(state, player.slotId);
    return null;
  }
  const isFieldSave = type === 'save' && player.slotId !== 'goalkeeper';
  const conflict = isFieldSave ? 'saveByFieldPlayer' : getParticipationConflict(player);
  player.counts[type] += 1;
  if (type === 'twoMin' || type === 'red') {
    creditTime(state);
    player.teamPenaltyRemainingSec = state.suspensionSec;
  }
  if (type === 'twoMin') player.suspensionRemainingSec = state.suspensionSec;
  if (type === 'red' && !player.isSentOff) {
    player.isSentOff = true;
    state.redCardsSec.set(player.playerId, state.matchSec);
    vacateSlot(state, player.slotId);
  }
  const isLateShot =
    conflict === 'playerSentOff' &&
    isShotType(type) &&
    state.matchSec - state.redCardsSec.get(player.playerId)! <= LATE_SHOT_SEC;
  return isLateShot ? null : conflict;
}

function applyOppGoal(state: ReplayState): void {
  state.oppScore += 1;
  if (!state.lineup.goalkeeper) return;
  const goalkeeper = getPlayer(state, state.lineup.goalkeeper);
  const isSuspended = goalkeeper.suspensionRemainingSec > state.matchSec - state.creditedSec;
  if (!isSuspended) goalkeeper.concededCount += 1;
}

/** Applies event at state.matchSec. Time is credited only before an event that changes who plays. */
export function applyEvent(state: ReplayState, event: MatchEvent): EventOutcome {
  switch (event.type) {
    case 'sub':
      creditTime(state);
      return applySubstitution(state, event);
    case 'slotSwap':
      creditTime(state);
      return applySlotSwap(state, event.slotId, event.otherSlotId);
    case 'oppGoal':
      applyOppGoal(state);
      return createOutcome(null);
    case 'oppTwoMin':
      state.oppSuspensionEndsSec.push(state.matchSec + state.suspensionSec);
      return createOutcome(null);
    case 'timeout':
      return createOutcome(null);
    default: {
      const { type, playerId } = event;
      if (isGoalType(type)) state.ownScore += 1;
      if (playerId === null) return createOutcome(null);
      return createOutcome(
        playerId,
        null,
        applyPlayerEvent(state, type, getPlayer(state, playerId)),
      );
    }
  }
}
