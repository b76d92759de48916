import type { SlotId } from '../formations/formation';
import type { FairTime } from '../rotation/fairShare';
import { createEventCounts, type EventCounts, getEventPlayerId } from './events';
import { findSlotId } from './lineup';
import type { Lineup, Match, RosterEntry } from './match';

/** Why an event is impossible at its position in the match. */
export type EventConflict =
  | 'saveByFieldPlayer'
  | 'playerSuspended'
  | 'playerSentOff'
  | 'playerAbsent'
  | 'playerAlreadyPresent'
  | 'playerAlreadyOnCourt'
  | 'playerNotOnCourt'
  | 'slotOccupied';

/** fairShareSec is that of this match alone. */
export interface PlayerState extends RosterEntry, FairTime {
  slotId: SlotId | null;
  isAvailable: boolean;
  isSentOff: boolean;
  benchSec: number;
  /** The bench time since the player last played. */
  waitSec: number;
  /** The court time since the player last had bench time. */
  turnSec: number;
  suspensionRemainingSec: number;
  /** What remains of the team's two minutes for this player's last twoMin or red. */
  teamPenaltyRemainingSec: number;
  /** Opposition goals while the player was in goal. */
  concededCount: number;
  counts: EventCounts;
}

/** The mutable accumulator of one replay. */
export interface ReplayState {
  suspensionSec: number;
  matchSec: number;
  /** The match time up to which the players' times are credited. */
  creditedSec: number;
  ownScore: number;
  oppScore: number;
  lineup: Lineup;
  /** The last occupant of each empty slot. */
  vacatedBy: Lineup;
  players: Map<string, PlayerState>;
  /** The match time of each sent-off player's red card. */
  redCardsSec: Map<string, number>;
  /** The match time at which each suspension of the opposition ends. */
  oppSuspensionEndsSec: number[];
}

/**
 * Returns the late arrivals of the roster, and the substitutes whose first event is an arrival, as
 * when one is added afterwards.
 */
export function findIdsAbsentAtStart({ events, roster, startingLineup }: Match): string[] {
  return events
    .filter((event) => event.type === 'playerArrival')
    .flatMap((arrival) => {
      const playerId = getEventPlayerId(arrival)!;
      const isFirst = events.find((event) => getEventPlayerId(event) === playerId) === arrival;
      return isFirst && !findSlotId(startingLineup, playerId) ? playerId : [];
    })
    .concat(roster.flatMap((entry) => (entry.isLateArrival ? entry.playerId : [])));
}

export function createReplayState(match: Match): ReplayState {
  const absentIds = findIdsAbsentAtStart(match);
  const players = new Map<string, PlayerState>();
  for (const { playerId, shirtNumber, name } of match.roster) {
    const isLateArrival = absentIds.includes(playerId);
    players.set(playerId, {
      playerId,
      shirtNumber,
      name,
      isLateArrival,
      slotId: null,
      isAvailable: !isLateArrival,
      isSentOff: false,
      courtSec: 0,
      benchSec: 0,
      goalkeeperSec: 0,
      eligibleSec: 0,
      fairShareSec: 0,
      waitSec: 0,
      turnSec: 0,
      suspensionRemainingSec: 0,
      teamPenaltyRemainingSec: 0,
      concededCount: 0,
      counts: createEventCounts(),
    });
  }
  for (const [slotId, playerId] of Object.entries(match.startingLineup)) {
    players.get(playerId)!.slotId = slotId as SlotId;
  }
  return {
    suspensionSec: match.suspensionSec,
    matchSec: 0,
    creditedSec: 0,
    ownScore: 0,
    oppScore: 0,
    lineup: { ...match.startingLineup },
    vacatedBy: {},
    players,
    redCardsSec: new Map(),
    oppSuspensionEndsSec: [],
  };
}

export function copyReplayState(state: ReplayState): ReplayState {
  const players = new Map<string, PlayerState>();
  state.players.forEach((player, playerId) =>
    players.set(playerId, { ...player, counts: { ...player.counts } }),
  );
  return {
    ...state,
    players,
    lineup: { ...state.lineup },
    vacatedBy: { ...state.vacatedBy },
    redCardsSec: new Map(state.redCardsSec),
    oppSuspensionEndsSec: [...state.oppSuspensionEndsSec],
  };
}

/** Credits the time up to state.matchSec to every player. Suspended seconds are bench time. */
export function creditTime(state: ReplayState): void {
  const deltaSec = state.matchSec - state.creditedSec;
  if (deltaSec <= 0) return;
  state.creditedSec = state.matchSec;
  state.players.forEach((player) => {
    const suspendedSec = Math.min(deltaSec, player.suspensionRemainingSec);
    player.suspensionRemainingSec -= suspendedSec;
    player.teamPenaltyRemainingSec = Math.max(0, player.teamPenaltyRemainingSec - deltaSec);
    if (!player.isAvailable) return;
    const eligibleSec = player.isSentOff ? 0 : deltaSec - suspendedSec;
    const playedSec = player.slotId ? eligibleSec : 0;
    player.eligibleSec += eligibleSec;
    player.courtSec += playedSec;
    player.benchSec += deltaSec - playedSec;
    if (player.slotId === 'goalkeeper') player.goalkeeperSec += playedSec;
    player.waitSec = playedSec > 0 ? 0 : player.waitSec + deltaSec;
    player.turnSec = playedSec < deltaSec ? playedSec : player.turnSec + deltaSec;
  });
}

export function getParticipationConflict(player: PlayerState): EventConflict | null {
  if (!player.isAvailable) return 'playerAbsent';
  return player.isSentOff ? 'playerSentOff' : null;
}

/** Returns why player cannot come on from the bench, or null if they can. */
export function getEntryConflict(player: PlayerState): EventConflict | null {
  if (player.slotId) return 'playerAlreadyOnCourt';
  const isSuspended = player.suspensionRemainingSec > 0;
  return getParticipationConflict(player) ?? (isSuspended ? 'playerSuspended' : null);
}
