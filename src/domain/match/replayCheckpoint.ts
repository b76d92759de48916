import { createRange } from '../math';
import { getHalfStartSec } from './clock';
import type { MatchEvent } from './events';
import type { Match } from './match';
import { applyEvent, type EventOutcome } from './replayEvents';
import { copyReplayState, createReplayState, type ReplayState } from './replayState';

export interface Score {
  ownScore: number;
  oppScore: number;
}

/** An event with what replay found at it, and the score after it. */
export interface TimelineEntry extends EventOutcome, Score {
  event: MatchEvent;
  matchSec: number;
}

/** The state after the first entries.length events of match. */
interface Checkpoint {
  match: Match;
  state: ReplayState;
  entries: TimelineEntry[];
}

/** The fields of a match, besides its events, on which a checkpoint depends. */
const INPUT_FIELDS = ['roster', 'startingLineup', 'suspensionSec', 'halfDurationsSec'] as const;

let latestCheckpoint: Checkpoint | undefined;

/** Applies the first eventCount events of match, or those of them after start, which it mutates. */
export function createCheckpoint(match: Match, eventCount: number, start?: Checkpoint): Checkpoint {
  const state = start?.state ?? createReplayState(match);
  const entries = start?.entries.slice() ?? [];
  const halfStartsSec = createRange(match.currentHalf).map((half) => getHalfStartSec(match, half));
  for (const event of match.events.slice(entries.length, eventCount)) {
    state.matchSec = halfStartsSec[event.half - 1]! + event.clockSec;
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
  return { match, state, entries };
}

function canResume({ match: previous, entries }: Checkpoint, match: Match, eventCount: number) {
  if (entries.length > eventCount) return false;
  if (INPUT_FIELDS.some((field) => previous[field] !== match[field])) return false;
  if (previous.events === match.events) return true;
  // A later arrival can make its player absent from the start.
  const hasLaterArrival = ({ events }: Match) =>
    events.slice(entries.length).some((event) => event.type === 'playerArrival');
  return (
    ![previous, match].some(hasLaterArrival) &&
    entries.every((entry, index) => entry.event === match.events[index])
  );
}

/** As createCheckpoint, but applies only the events added since the last call where it can. */
export function resumeCheckpoint(match: Match, eventCount: number): Checkpoint {
  const previous = latestCheckpoint;
  // An event that throws must not leave a partly mutated checkpoint.
  latestCheckpoint = undefined;
  const start = previous && canResume(previous, match, eventCount) ? previous : undefined;
  latestCheckpoint = createCheckpoint(match, eventCount, start);
  return { ...latestCheckpoint, state: copyReplayState(latestCheckpoint.state) };
}
