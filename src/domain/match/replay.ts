import { getSlotIds, type SlotId } from '../formations/formation';
import { createRange } from '../math';
import { getFairShareSec, getShareRate } from '../rotation/fairShare';
import { sortByShirtNumber } from '../squad/player';
import { getHalfDurationSec, getHalfStartSec } from './clock';
import { compareEvents, type EventTime, type MatchEvent } from './events';
import type { Lineup, Match } from './match';
import { applyEvent, type EventOutcome } from './replayEvents';
import { createReplayState, creditTime, type PlayerState, type ReplayState } from './replayState';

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
  /** This match's fair share for a field player who was eligible throughout. */
  fairShareSec: number;
  /** The countdown of each running suspension of the opposition, shortest first. */
  oppSuspensionsSec: number[];
  lineup: Lineup;
  /** The countdown of each empty slot that a suspended or sent-off player left. */
  slotPenaltiesSec: Partial<Record<SlotId, number>>;
  /** Sorted by shirt number. */
  players: PlayerState[];
  entries: TimelineEntry[];
}

function getSlotPenaltiesSec(match: Match, state: ReplayState): MatchReplay['slotPenaltiesSec'] {
  return Object.fromEntries(
    getSlotIds(match.format).flatMap((slotId) => {
      const playerId = state.vacatedBy[slotId];
      const remainingSec = playerId && state.players.get(playerId)?.teamPenaltyRemainingSec;
      return remainingSec ? [[slotId, remainingSec]] : [];
    }),
  );
}

/** False for a late arrival who never came, or came only once play was over. */
function hasAttended(match: Match, player: PlayerState): boolean {
  return (
    !player.isLateArrival ||
    player.courtSec + player.benchSec > 0 ||
    (player.isAvailable && (match.state !== 'finished' || player.slotId !== null)) ||
    Object.values(player.counts).some(Boolean) ||
    !!match.shootout?.throws.some((attempt) => attempt.playerId === player.playerId)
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
      state.matchSec = halfStartSec + event.clockSec;
      const { playerId, outId, conflict, conflictPlayerId } = applyEvent(state, event);
      const { matchSec, ownScore, oppScore } = state;
      entries.push({
        event,
        playerId,
        outId,
        conflict,
        conflictPlayerId,
        matchSec,
        ownScore,
        oppScore,
      });
    }
    state.matchSec = halfStartSec + getHalfDurationSec(match, half, nowMs);
    return { ownScore: state.ownScore, oppScore: state.oppScore };
  });
  creditTime(state);
  const players = [...state.players.values()].filter((player) => hasAttended(match, player));
  const shareRate = getShareRate(players);
  for (const player of players) player.fairShareSec = getFairShareSec(player, shareRate);
  return {
    matchSec: state.matchSec,
    ownScore: state.ownScore,
    oppScore: state.oppScore,
    halfScores,
    fairShareSec: shareRate * state.matchSec,
    oppSuspensionsSec: state.oppSuspensionEndsSec
      .map((endSec) => endSec - state.matchSec)
      .filter((remainingSec) => remainingSec > 0),
    lineup: state.lineup,
    slotPenaltiesSec: getSlotPenaltiesSec(match, state),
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

/** Returns the state that a new event at time, or editedEvent moved to time, is applied to. */
export function replayUntil(match: Match, time: EventTime, editedEvent?: MatchEvent): ReplayState {
  const position = { ...time, sequence: editedEvent?.sequence ?? match.nextSequence };
  const halfStartsSec = createRange(time.half).map((half) => getHalfStartSec(match, half));
  const state = createReplayState(match);
  for (const event of match.events) {
    if (compareEvents(event, position) >= 0) break;
    state.matchSec = halfStartsSec[event.half - 1]! + event.clockSec;
    if (event.id !== editedEvent?.id) applyEvent(state, event);
  }
  state.matchSec = halfStartsSec.at(-1)! + time.clockSec;
  creditTime(state);
  return state;
}

export function getLineupAt(match: Match, time: EventTime, editedEvent?: MatchEvent): Lineup {
  return replayUntil(match, time, editedEvent).lineup;
}

export function formatScore({ ownScore, oppScore }: Score): string {
  return `${ownScore}–${oppScore}`;
}
