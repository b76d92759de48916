import type { Format, SlotId } from '../formations/formation';
import {
  createEventCounts,
  type EventCounts,
  getEventPlayerId,
  isGoalType,
  type MatchEvent,
} from './events';
import { findSlotId } from './lineup';
import type { Lineup, Match, RosterEntry } from './match';

const SUSPENSION_SEC = 120;

/** Why an event is impossible at its position in the match. */
export type EventConflict =
  | 'saveByFieldPlayer'
  | 'playerSuspended'
  | 'playerSentOff'
  | 'playerAbsent'
  | 'playerAlreadyPresent'
  | 'playerAlreadyOnCourt';

export interface PlayerState extends RosterEntry {
  slotId: SlotId | null;
  isAvailable: boolean;
  isSentOff: boolean;
  courtSec: number;
  benchSec: number;
  /** The part of courtSec spent in the goalkeeper slot. */
  goalkeeperSec: number;
  evenShareSec: number;
  suspensionRemainingSec: number;
  /** What remains of the team's two minutes for this player's last twoMin or red. */
  teamPenaltyRemainingSec: number;
  counts: EventCounts;
}

/** The mutable accumulator of one replay. */
export interface ReplayState {
  format: Format;
  matchSec: number;
  ownScore: number;
  oppScore: number;
  evenShareSec: number;
  lineup: Lineup;
  /** The last occupant of each empty slot. */
  vacatedBy: Lineup;
  players: Map<string, PlayerState>;
}

export interface EventOutcome {
  /** The event's subject: the incoming player of a sub, the first player of a slotSwap. */
  playerId: string | null;
  /** The outgoing player of a sub or the second player of a slotSwap, as found by replay. */
  outId: string | null;
  conflict: EventConflict | null;
}

/** True for a substitute whose first event is an arrival, as when one is added afterwards. */
function isAbsentAtStart(match: Match, playerId: string): boolean {
  const firstEvent = match.events.find((event) => getEventPlayerId(event) === playerId);
  return firstEvent?.type === 'playerArrival' && !findSlotId(match.startingLineup, playerId);
}

export function createReplayState(match: Match): ReplayState {
  const players = new Map<string, PlayerState>();
  for (const { playerId, shirtNumber, name, isLateArrival } of match.roster) {
    players.set(playerId, {
      playerId,
      shirtNumber,
      name,
      isLateArrival,
      slotId: findSlotId(match.startingLineup, playerId),
      isAvailable: !isLateArrival && !isAbsentAtStart(match, playerId),
      isSentOff: false,
      courtSec: 0,
      benchSec: 0,
      goalkeeperSec: 0,
      evenShareSec: 0,
      suspensionRemainingSec: 0,
      teamPenaltyRemainingSec: 0,
      counts: createEventCounts(),
    });
  }
  return {
    format: match.format,
    matchSec: 0,
    ownScore: 0,
    oppScore: 0,
    evenShareSec: 0,
    lineup: { ...match.startingLineup },
    vacatedBy: {},
    players,
  };
}

export function isInFieldRotation(player: PlayerState): boolean {
  return player.isAvailable && !player.isSentOff && player.slotId !== 'goalkeeper';
}

/** Credits the time up to matchSec to every player. */
export function advanceReplay(state: ReplayState, matchSec: number): void {
  const deltaSec = matchSec - state.matchSec;
  if (deltaSec <= 0) return;
  let rotationCount = 0;
  state.players.forEach((player) => {
    if (isInFieldRotation(player)) rotationCount += 1;
  });
  const shareSec = deltaSec * Math.min(1, state.format / rotationCount);
  state.matchSec = matchSec;
  state.evenShareSec += shareSec;
  state.players.forEach((player) => {
    if (player.slotId) player.courtSec += deltaSec;
    else if (player.isAvailable) player.benchSec += deltaSec;
    if (player.slotId === 'goalkeeper') player.goalkeeperSec += deltaSec;
    if (isInFieldRotation(player)) player.evenShareSec += shareSec;
    player.suspensionRemainingSec = Math.max(0, player.suspensionRemainingSec - deltaSec);
    player.teamPenaltyRemainingSec = Math.max(0, player.teamPenaltyRemainingSec - deltaSec);
  });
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

function getParticipationConflict(player: PlayerState): EventConflict | null {
  if (!player.isAvailable) return 'playerAbsent';
  return player.isSentOff ? 'playerSentOff' : null;
}

/** Returns why player cannot come on from the bench, or null if they can. */
export function getEntryConflict(player: PlayerState): EventConflict | null {
  if (player.slotId) return 'playerAlreadyOnCourt';
  const isSuspended = player.suspensionRemainingSec > 0;
  return getParticipationConflict(player) ?? (isSuspended ? 'playerSuspended' : null);
}

function applySubstitution(state: ReplayState, slotId: SlotId, inId: string | null): EventOutcome {
  const incoming = inId === null ? null : getPlayer(state, inId);
  const conflict = incoming && getEntryConflict(incoming);
  const outId = vacateSlot(state, slotId);
  if (incoming && !getParticipationConflict(incoming)) {
    vacateSlot(state, incoming.slotId);
    // A later suspension must not show in a slot that the player left before this one.
    const previousSlotId = findSlotId(state.vacatedBy, incoming.playerId);
    if (previousSlotId) delete state.vacatedBy[previousSlotId];
    occupySlot(state, slotId, inId);
  }
  return { playerId: inId, outId: outId === inId ? null : outId, conflict };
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
  return { playerId: firstId ?? secondId, outId: firstId && secondId, conflict: null };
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
    player.isAvailable = isArrival;
    vacateSlot(state, player.slotId);
    return null;
  }
  const isFieldSave = type === 'save' && player.slotId !== 'goalkeeper';
  const conflict = isFieldSave ? 'saveByFieldPlayer' : getParticipationConflict(player);
  player.counts[type] += 1;
  if (type === 'twoMin') player.suspensionRemainingSec = SUSPENSION_SEC;
  if (type === 'twoMin' || type === 'red') player.teamPenaltyRemainingSec = SUSPENSION_SEC;
  if (type === 'red') {
    player.isSentOff = true;
    vacateSlot(state, player.slotId);
  }
  return conflict;
}

export function applyEvent(state: ReplayState, event: MatchEvent): EventOutcome {
  if (event.type === 'sub') return applySubstitution(state, event.slotId, event.inId);
  if (event.type === 'slotSwap') return applySlotSwap(state, event.slotId, event.otherSlotId);
  if (event.type === 'oppGoal') state.oppScore += 1;
  if (isGoalType(event.type)) state.ownScore += 1;
  if (!('playerId' in event) || event.playerId === null) {
    return { playerId: null, outId: null, conflict: null };
  }
  const conflict = applyPlayerEvent(state, event.type, getPlayer(state, event.playerId));
  return { playerId: event.playerId, outId: null, conflict };
}
