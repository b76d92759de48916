import { getSlotIds, type SlotId } from '../formations/formation';
import { createRange } from '../math';
import { sortByShirtNumber } from '../squad/player';
import { getHalfDurationSec } from './clock';
import { compareEvents, type EventTime, type MatchEvent } from './events';
import type { Lineup, Match } from './match';
import {
  advanceReplay,
  applyEvent,
  createReplayState,
  type EventOutcome,
  type PlayerState,
  type ReplayState,
} from './replayState';

export interface Score {
  ownScore: number;
  oppScore: number;
}

/** An event with what replay found at it, and the score after it. */
export interface TimelineEntry extends EventOutcome, Score {
  event: MatchEvent;
  matchSec: number;
}

export interface MatchReplay extends Score {
  /** Clock time played, over all halves. */
  matchSec: number;
  /** The cumulative score at the end of each half, the current one included. */
  halfScores: Score[];
  /** The even share of a player who was in the field rotation throughout. */
  evenShareSec: number;
  lineup: Lineup;
  /** The countdown of each empty slot that a suspended or sent-off player left. */
  slotPenaltiesSec: Partial<Record<SlotId, number>>;
  /** Sorted by shirt number. */
  players: PlayerState[];
  entries: TimelineEntry[];
}

function getSlotPenaltiesSec(state: ReplayState): MatchReplay['slotPenaltiesSec'] {
  return Object.fromEntries(
    getSlotIds(state.format).flatMap((slotId) => {
      const playerId = state.vacatedBy[slotId];
      const remainingSec = playerId && state.players.get(playerId)?.teamPenaltyRemainingSec;
      return remainingSec ? [[slotId, remainingSec]] : [];
    }),
  );
}

/** Derives the score, lineup, playing time and suspensions at nowMs from the match record. */
export function replayMatch(match: Match, nowMs: number): MatchReplay {
  const state = createReplayState(match);
  const entries: TimelineEntry[] = [];
  const halfScores = createRange(match.currentHalf).map((half) => {
    const halfStartSec = state.matchSec;
    for (const event of match.events) {
      if (event.half !== half) continue;
      advanceReplay(state, halfStartSec + event.clockSec);
      const { playerId, outId, conflict } = applyEvent(state, event);
      const { matchSec, ownScore, oppScore } = state;
      entries.push({ event, playerId, outId, conflict, matchSec, ownScore, oppScore });
    }
    advanceReplay(state, halfStartSec + getHalfDurationSec(match, half, nowMs));
    return { ownScore: state.ownScore, oppScore: state.oppScore };
  });
  // A late arrival whom no event mentions, as after undoing the arrival, took no part.
  const players = [...state.players.values()].filter(
    ({ isLateArrival, playerId }) =>
      !isLateArrival || entries.some((entry) => entry.playerId === playerId),
  );
  for (const player of players) player.evenShareSec = Math.round(player.evenShareSec);
  return {
    matchSec: state.matchSec,
    ownScore: state.ownScore,
    oppScore: state.oppScore,
    halfScores,
    evenShareSec: Math.round(state.evenShareSec),
    lineup: state.lineup,
    slotPenaltiesSec: getSlotPenaltiesSec(state),
    players: sortByShirtNumber(players),
    entries,
  };
}

export function findPlayerState(
  replay: Pick<MatchReplay, 'players'>,
  playerId: string | null | undefined,
): PlayerState | undefined {
  return replay.players.find((player) => player.playerId === playerId);
}

/** Returns the lineup that a new event at time, or editedEvent moved to time, would meet. */
export function getLineupAt(match: Match, time: EventTime, editedEvent?: MatchEvent): Lineup {
  const position = { ...time, sequence: editedEvent?.sequence ?? match.nextSequence };
  const state = createReplayState(match);
  for (const event of match.events) {
    if (event.id !== editedEvent?.id && compareEvents(event, position) < 0) {
      applyEvent(state, event);
    }
  }
  return state.lineup;
}

export function formatScore({ ownScore, oppScore }: Score): string {
  return `${ownScore}–${oppScore}`;
}
