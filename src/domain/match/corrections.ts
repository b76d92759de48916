import { type MatchEvent, moveEvents } from './events';
import type { Match } from './match';

/** A cut that no longer moves an event is dropped by a correction this much later. */
const CUT_RETENTION_MS = 15_000;

type ClockCut = Match['clockCuts'][number];

const getOriginalSec = (event: MatchEvent) => event.originalClockSec ?? event.clockSec;
const getLimitSec = (cut: ClockCut) => cut.clockSec + Math.max(0, cut.laterDeltaSec);

/**
 * Moves the events of half after a correction by deltaSec that ends the half at endSec. Each
 * shortening is kept as a cut, which limits the event times until later corrections cancel it.
 */
export function correctEventTimes(
  match: Match,
  { half, deltaSec, endSec }: Record<'half' | 'deltaSec' | 'endSec', number>,
  nowMs: number,
): Match {
  const latestSec = match.events.reduce(
    (latest, event) => (event.half === half ? Math.max(latest, getOriginalSec(event)) : latest),
    0,
  );
  let cuts = match.clockCuts
    .filter((cut) => cut.half === half)
    .filter((cut) => getLimitSec(cut) < latestSec || nowMs - cut.updatedAt <= CUT_RETENTION_MS)
    .map((cut) => ({ ...cut, laterDeltaSec: cut.laterDeltaSec + deltaSec, updatedAt: nowMs }));
  let limitSec = Math.min(latestSec, ...cuts.map(getLimitSec));
  if (endSec < limitSec) {
    limitSec = endSec;
    // An earlier cut that can never be the lower limit again is dropped.
    cuts = cuts.filter((cut) => cut.clockSec + Math.min(0, cut.laterDeltaSec) < endSec);
    cuts.push({ half, clockSec: endSec, laterDeltaSec: 0, updatedAt: nowMs });
  }
  const clockCuts = [...match.clockCuts.filter((cut) => cut.half !== half), ...cuts];
  if (cuts.length === 0) return { ...match, clockCuts };
  const events = moveEvents(
    match.events,
    (event) => event.half === half && ('originalClockSec' in event || event.clockSec >= limitSec),
    ({ originalClockSec, ...event }) => {
      const originalSec = originalClockSec ?? event.clockSec;
      return originalSec > limitSec
        ? { ...event, clockSec: limitSec, originalClockSec: originalSec }
        : { ...event, clockSec: originalSec };
    },
  );
  return { ...match, clockCuts, events };
}

/** Returns a copy of event without originalClockSec. */
export function commitEventTime(event: MatchEvent): MatchEvent {
  const { originalClockSec: _originalClockSec, ...committedEvent } = event;
  return committedEvent;
}

/** Makes the current event times of half final, so that no later correction moves them forward. */
export function commitCorrections(match: Match, half: number): Match {
  if (match.clockCuts.every((cut) => cut.half !== half)) return match;
  return {
    ...match,
    clockCuts: match.clockCuts.filter((cut) => cut.half !== half),
    events: match.events.map((event) => (event.half === half ? commitEventTime(event) : event)),
  };
}
