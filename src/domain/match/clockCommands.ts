import { getElapsedMs, getElapsedSec, getRawElapsedMs, IN_HALF_STATES, isLastHalf } from './clock';
import { acceptCommand, type CommandResult, refuseCommand } from './commandResult';
import { insertEvent } from './eventCommands';
import { type EventTime, isLineupType, type MatchEvent, moveEvents } from './events';
import type { Match, MatchState } from './match';

export type ClockCommand =
  | { type: 'start' | 'stop' | 'resume' | 'callTimeout' | 'returnToPreviousHalf' | 'reopen' }
  /** isTrimmed ends a half that ran over at halfLengthSec. endHalf in the last half finishes. */
  | { type: 'endHalf' | 'endMatch'; isTrimmed?: boolean }
  | { type: 'adjustClock'; deltaSec: number }
  | { type: 'setHalfDuration'; half: number; durationSec: number };

const SOURCE_STATES: Record<ClockCommand['type'], MatchState[]> = {
  start: ['setup', 'halftime'],
  stop: ['running'],
  resume: ['paused', 'timeout'],
  callTimeout: ['running', 'paused'],
  adjustClock: IN_HALF_STATES,
  endHalf: IN_HALF_STATES,
  endMatch: [...IN_HALF_STATES, 'halftime'],
  returnToPreviousHalf: ['halftime'],
  reopen: ['finished'],
  setHalfDuration: [...IN_HALF_STATES, 'halftime', 'finished'],
};

export function isClockCommand(command: { type: string }): command is ClockCommand {
  return command.type in SOURCE_STATES;
}

export function isClockCommandAllowed(type: ClockCommand['type'], state: MatchState): boolean {
  return SOURCE_STATES[type].includes(state);
}

function setClock(match: Match, state: MatchState, elapsedMs: number, nowMs: number): Match {
  return {
    ...match,
    state,
    clockSec: Math.floor(elapsedMs / 1000),
    clockRemainderMs: elapsedMs % 1000,
    clockStartedAt: state === 'running' ? nowMs : null,
    timeoutStartedAt: state === 'timeout' ? (match.timeoutStartedAt ?? nowMs) : null,
  };
}

/** Moves the events from end up to and including lastHalf back to end, in their order. */
function clampEvents(events: MatchEvent[], end: EventTime, lastHalf = end.half): MatchEvent[] {
  const isAtOrAfterEnd = ({ half, clockSec }: MatchEvent) =>
    half === end.half ? clockSec >= end.clockSec : half > end.half && half <= lastHalf;
  return moveEvents(events, isAtOrAfterEnd, end);
}

function setElapsedMs(match: Match, elapsedMs: number, nowMs: number): Match {
  const nextMatch = setClock(match, match.state, elapsedMs, nowMs);
  const end = { half: match.currentHalf, clockSec: nextMatch.clockSec };
  return { ...nextMatch, events: clampEvents(match.events, end) };
}

function closeHalf(match: Match, isFinal: boolean, isTrimmed: boolean, nowMs: number): Match {
  const durationSec = Math.min(
    getElapsedSec(match, nowMs),
    isTrimmed ? match.halfLengthSec : Infinity,
  );
  const closedMatch = {
    ...setElapsedMs(match, durationSec * 1000, nowMs),
    halfDurationsSec: [...match.halfDurationsSec, durationSec],
  };
  return isFinal
    ? setClock(closedMatch, 'finished', durationSec * 1000, nowMs)
    : setClock({ ...closedMatch, currentHalf: match.currentHalf + 1 }, 'halftime', 0, nowMs);
}

/** Reopens the last finished half. Changes made during half-time move to its end. */
function reopenHalf(match: Match, nowMs: number): Match {
  const end = { half: match.halfDurationsSec.length, clockSec: match.halfDurationsSec.at(-1)! };
  const reopenedMatch = {
    ...match,
    currentHalf: end.half,
    halfDurationsSec: match.halfDurationsSec.slice(0, -1),
    events: clampEvents(match.events, end, match.currentHalf),
  };
  return setClock(reopenedMatch, 'paused', end.clockSec * 1000, nowMs);
}

function finishAtHalftime(match: Match, nowMs: number): Match {
  const events = match.events.filter(
    (event) => event.half < match.currentHalf || !isLineupType(event.type),
  );
  return closeHalf(reopenHalf({ ...match, events }, nowMs), true, false, nowMs);
}

function setHalfDuration(match: Match, half: number, durationSec: number): CommandResult {
  if (match.halfDurationsSec[half - 1] === undefined) return refuseCommand('notApplicable');
  if (!Number.isSafeInteger(durationSec) || durationSec < 0) {
    return refuseCommand('timeOutsideHalf');
  }
  return acceptCommand({
    ...match,
    // The clock of a finished match shows the duration of its last half.
    clockSec: half === match.currentHalf ? durationSec : match.clockSec,
    halfDurationsSec: match.halfDurationsSec.map((currentSec, halfIndex) =>
      halfIndex === half - 1 ? durationSec : currentSec,
    ),
    events: clampEvents(match.events, { half, clockSec: durationSec }),
  });
}

export function applyClockCommand(
  match: Match,
  command: ClockCommand,
  nowMs: number,
): CommandResult {
  if (!isClockCommandAllowed(command.type, match.state)) return refuseCommand('notApplicable');
  const elapsedMs = getElapsedMs(match, nowMs);
  switch (command.type) {
    case 'start':
    case 'resume': {
      const startedMatch = { ...match, startedAt: match.startedAt ?? nowMs };
      return acceptCommand(setClock(startedMatch, 'running', elapsedMs, nowMs));
    }
    case 'stop':
      return acceptCommand(setClock(match, 'paused', elapsedMs, nowMs));
    case 'callTimeout': {
      const stoppedMatch = setClock(match, 'timeout', elapsedMs, nowMs);
      const { currentHalf: half, clockSec } = stoppedMatch;
      return insertEvent(stoppedMatch, { type: 'timeout', half, clockSec });
    }
    case 'adjustClock':
      if (!Number.isSafeInteger(command.deltaSec)) return refuseCommand('notApplicable');
      return acceptCommand(
        setElapsedMs(match, Math.max(0, elapsedMs + command.deltaSec * 1000), nowMs),
      );
    case 'endHalf':
    case 'endMatch': {
      if (match.state === 'halftime') return acceptCommand(finishAtHalftime(match, nowMs));
      const isFinal = command.type === 'endMatch' || isLastHalf(match);
      return acceptCommand(closeHalf(match, isFinal, command.isTrimmed ?? false, nowMs));
    }
    case 'returnToPreviousHalf':
    case 'reopen':
      return acceptCommand(reopenHalf(match, nowMs));
    case 'setHalfDuration':
      return setHalfDuration(match, command.half, command.durationSec);
  }
}

/**
 * Re-anchors a counting clock after the device's time moved backwards, so that it continues
 * from its reading at previousNowMs. Returns match itself when no correction is needed.
 */
export function resyncClock(match: Match, previousNowMs: number, nowMs: number): Match {
  const latestNowMs = Math.max(previousNowMs, nowMs);
  if (match.timeoutStartedAt !== null) {
    const timeoutStartedAt = nowMs - Math.max(0, latestNowMs - match.timeoutStartedAt);
    return timeoutStartedAt === match.timeoutStartedAt ? match : { ...match, timeoutStartedAt };
  }
  const elapsedMs = getElapsedMs(match, latestNowMs);
  const isBehind = match.state === 'running' && getRawElapsedMs(match, nowMs) < elapsedMs;
  return isBehind ? setClock(match, 'running', elapsedMs, nowMs) : match;
}
