import { getElapsedMs, getElapsedSec, getTrimmedSec, setClock } from './clock';
import { commitCorrections, commitEventTime, correctEventTimes } from './corrections';
import { isLineupType, type MatchEvent, moveEvents } from './events';
import type { Match } from './match';
import { isLastHalf } from './periods';

export function correctClock(match: Match, elapsedMs: number, nowMs: number): Match {
  const endSec = Math.floor(elapsedMs / 1000);
  const deltaSec = endSec - getElapsedSec(match, nowMs);
  const confirmedClockSec = Math.min(match.confirmedClockSec, endSec);
  const nextMatch = setClock({ ...match, confirmedClockSec }, match.state, elapsedMs, nowMs);
  return correctEventTimes(nextMatch, { half: match.currentHalf, deltaSec, endSec }, nowMs);
}

/** Stops the clock on a whole second: the current one, or with isTrimmed the half's length. */
export function stopAtEnd(match: Match, isTrimmed: boolean | undefined, nowMs: number): Match {
  const durationSec = (isTrimmed ? getTrimmedSec : getElapsedSec)(match, nowMs);
  const trimmedMatch = isTrimmed ? correctClock(match, durationSec * 1000, nowMs) : match;
  return setClock(trimmedMatch, 'paused', durationSec * 1000, nowMs);
}

/** stoppedMatch is a result of stopAtEnd. */
export function closeHalf(stoppedMatch: Match, isFinal: boolean, nowMs: number): Match {
  const { clockSec, currentHalf, halfDurationsSec } = stoppedMatch;
  const match = {
    ...stoppedMatch,
    halfDurationsSec: [...halfDurationsSec, clockSec],
    halfEndedAt: nowMs,
    confirmedClockSec: 0,
  };
  return isFinal
    ? setClock(match, 'finished', clockSec * 1000, nowMs)
    : setClock({ ...match, currentHalf: currentHalf + 1 }, 'halftime', 0, nowMs);
}

/** Adds the current half's time and events to the end of the previous half. */
export function mergeIntoPreviousHalf(match: Match, nowMs: number): Match {
  const half = match.currentHalf - 1;
  const durationSec = match.halfDurationsSec.at(-1)!;
  const hasLaterEvents = match.events.at(-1)?.half === match.currentHalf;
  const { events, clockCuts } = commitCorrections(
    hasLaterEvents ? commitCorrections(match, half) : match,
    match.currentHalf,
  );
  const mergedMatch = {
    ...match,
    currentHalf: half,
    halfDurationsSec: match.halfDurationsSec.slice(0, -1),
    confirmedClockSec: durationSec,
    clockCuts,
    events: moveEvents(
      events,
      (event) => event.half > half || (event.half === half && event.clockSec === durationSec),
      (event) =>
        event.half > half ? { ...event, half, clockSec: durationSec + event.clockSec } : event,
    ),
  };
  const state = match.state === 'halftime' ? 'paused' : match.state;
  return setClock(mergedMatch, state, durationSec * 1000 + getElapsedMs(match, nowMs), nowMs);
}

/** The break's lineup changes are kept for reopenMatch; its other events move to the half's end. */
export function finishAtBreak(match: Match, nowMs: number): Match {
  const breakEvents = match.events.filter((event) => event.half === match.currentHalf);
  const events = match.events.filter(
    (event) => event.half < match.currentHalf || !isLineupType(event.type),
  );
  const finishedMatch = closeHalf(mergeIntoPreviousHalf({ ...match, events }, nowMs), true, nowMs);
  return { ...finishedMatch, breakEvents, halfEndedAt: match.halfEndedAt };
}

export function reopenMatch({ breakEvents, ...fields }: Match, nowMs: number): Match {
  const match = { ...fields, breakEvents: null };
  const { clockSec, currentHalf, nextSequence } = match;
  if (!breakEvents || isLastHalf(match)) {
    const halfDurationsSec = match.halfDurationsSec.slice(0, -1);
    return { ...match, state: 'paused', halfDurationsSec, confirmedClockSec: clockSec };
  }
  const findAtEnd = ({ id }: MatchEvent) =>
    match.events.filter(
      (event) => event.id === id && event.half === currentHalf && event.clockSec === clockSec,
    );
  const restoredEvents = breakEvents
    .flatMap((event) => (isLineupType(event.type) ? event : findAtEnd(event)))
    .map((event, eventIndex) => ({
      ...commitEventTime(event),
      half: currentHalf + 1,
      clockSec: 0,
      sequence: nextSequence + eventIndex,
    }));
  const reopenedMatch = {
    ...match,
    currentHalf: currentHalf + 1,
    nextSequence: nextSequence + restoredEvents.length,
    events: match.events
      .filter(({ id }) => restoredEvents.every((event) => event.id !== id))
      .concat(restoredEvents),
  };
  return setClock(reopenedMatch, 'halftime', 0, nowMs);
}
