import { getSlotIds, type SlotId } from '../formations/formation';
import { createRange } from '../math';
import { getFairShareSec, getShareRate } from '../rotation/fairShare';
import { sortByShirtNumber } from '../squad/player';
import { getHalfDurationSec, getHalfStartSec } from './clock';
import { compareEvents, type EventTime, type MatchEvent } from './events';
import type { Lineup, Match } from './match';
import {
  createCheckpoint,
  resumeCheckpoint,
  type Score,
  type TimelineEntry,
} from './replayCheckpoint';
import { applyEvent } from './replayEvents';
import { creditTime, type PlayerState, type ReplayState } from './replayState';
import { hasPlayerThrow } from './shootout';

export type { Score, TimelineEntry };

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
    hasPlayerThrow(match.shootout, player.playerId)
  );
}

/** Returns the number of events, which are sorted, before the first for which isBefore is false. */
function countEvents({ events }: Match, isBefore: (event: MatchEvent) => boolean): number {
  let lowIndex = 0;
  let highIndex = events.length;
  while (lowIndex < highIndex) {
    const index = (lowIndex + highIndex) >> 1;
    if (isBefore(events[index]!)) lowIndex = index + 1;
    else highIndex = index;
  }
  return lowIndex;
}

/** Derives the score, lineup, playing time and suspensions at nowMs from the match record. */
export function replayMatch(
  match: Match,
  nowMs: number,
  getCheckpoint = createCheckpoint,
): MatchReplay {
  const { currentHalf } = match;
  const eventCounts = createRange(currentHalf).map((half) =>
    countEvents(match, (event) => event.half <= half),
  );
  const { state, entries } = getCheckpoint(match, eventCounts.at(-1)!);
  const halfScores = eventCounts.map((eventCount) => {
    const { ownScore = 0, oppScore = 0 } = entries[eventCount - 1] ?? {};
    return { ownScore, oppScore };
  });
  state.matchSec =
    getHalfStartSec(match, currentHalf) + getHalfDurationSec(match, currentHalf, nowMs);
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
  const eventCount = countEvents(match, (event) => compareEvents(event, position) < 0);
  // An event that is being validated is already at position.
  const isMoved = editedEvent && match.events[eventCount] !== editedEvent;
  const editedIndex = isMoved ? match.events.findIndex(({ id }) => id === editedEvent.id) : -1;
  const skippedIndex = editedIndex < 0 ? eventCount : Math.min(editedIndex, eventCount);
  const { state } = resumeCheckpoint(match, skippedIndex);
  for (const event of match.events.slice(skippedIndex + 1, eventCount)) {
    state.matchSec = getHalfStartSec(match, event.half) + event.clockSec;
    applyEvent(state, event);
  }
  state.matchSec = getHalfStartSec(match, time.half) + time.clockSec;
  creditTime(state);
  return state;
}

export function getLineupAt(match: Match, time: EventTime, editedEvent?: MatchEvent): Lineup {
  return replayUntil(match, time, editedEvent).lineup;
}

export function formatScore({ ownScore, oppScore }: Score): string {
  return `${ownScore}–${oppScore}`;
}
