import { isDeepEqual } from '../equality';
import { getElapsedMs, getHalfDurationSec, getOvertimeSec, setClock } from '../match/clock';
import type { MatchEvent } from '../match/events';
import type { Match } from '../match/match';
import { remapPlayerIds } from './remapPlayerIds';

export const isStarted = ({ state }: Match) => state !== 'setup';

/** A value in memory can have undefined properties, which its copy in a file lacks. */
function isJsonEqual(left: object, right: object): boolean {
  const normalize = (value: object): unknown => JSON.parse(JSON.stringify(value));
  return isDeepEqual(left, right) || isDeepEqual(normalize(left), normalize(right));
}

/** Stops match at its time at savedAtMs, if its running half would be over at nowMs. */
export function stopExpiredClock(match: Match, savedAtMs: number, nowMs: number): Match {
  if (match.state !== 'running' || getOvertimeSec(match, nowMs) < 0) return match;
  return setClock(match, 'paused', getElapsedMs(match, savedAtMs), nowMs);
}

/** Omits what follows the squad, the calendar or the board, and so is no edit of the match. */
function getComparedFields(match: Match) {
  return {
    ...match,
    teamId: null,
    slots: null,
    clockCuts: null,
    dayDepartures: null,
    date: match.isDateAutomatic ? null : match.date,
    rotation: isStarted(match) ? null : match.rotation,
    roster: match.roster.map((entry) => ({ ...entry, name: null })),
  };
}

/** Event lists that were found equal, since the preview repeats the merge at every choice. */
const equalEvents = new WeakMap<MatchEvent[], MatchEvent[]>();

export function isSameCopy(left: Match, right: Match): boolean {
  const events = equalEvents.get(right.events) ?? right.events;
  const isSame = isJsonEqual(getComparedFields(left), getComparedFields({ ...right, events }));
  if (isSame) equalEvents.set(right.events, left.events);
  return isSame;
}

/** Further play can name the scorer of event, or move it by a clock correction. */
function isEventKept(event: MatchEvent, laterEvent: MatchEvent | undefined): boolean {
  if (!laterEvent) return false;
  const hasNoScorer = 'playerId' in event && event.playerId === null;
  const getFields = ({ originalClockSec, ...fields }: MatchEvent) => ({
    ...fields,
    sequence: 0,
    clockSec: originalClockSec ?? fields.clockSec,
    ...(hasNoScorer && { playerId: null }),
  });
  return isJsonEqual(getFields(event), getFields(laterEvent));
}

/** True if later, a copy saved at savedAtMs, holds all the play of earlier and more. */
export function isContinuation(earlier: Match, later: Match, savedAtMs: number): boolean {
  const { currentHalf, clockStartedAt, halfDurationsSec, state } = earlier;
  const laterEvents = new Map(later.events.map((event) => [event.id, event]));
  const addedCount = later.events.length - earlier.events.length;
  const throws = earlier.shootout?.throws ?? [];
  const laterThrows = later.shootout?.throws ?? [];
  const hasAllPlay =
    earlier.startedAt === later.startedAt &&
    (clockStartedAt ?? 0) <= savedAtMs &&
    isJsonEqual(earlier.startingLineup, later.startingLineup) &&
    isDeepEqual(halfDurationsSec, later.halfDurationsSec.slice(0, halfDurationsSec.length)) &&
    getHalfDurationSec(earlier, currentHalf, 0) <=
      getHalfDurationSec(later, currentHalf, savedAtMs) &&
    isDeepEqual(throws, laterThrows.slice(0, throws.length)) &&
    earlier.events.every((event) => isEventKept(event, laterEvents.get(event.id))) &&
    // An extra event with a lower sequence is one that earlier has deleted.
    later.events.filter(({ sequence }) => sequence >= earlier.nextSequence).length === addedCount;
  const hasClockAdvanced =
    state !== 'running' && (later.clockSec > earlier.clockSec || later.state === 'running');
  return (
    hasAllPlay &&
    (addedCount > 0 ||
      later.halfDurationsSec.length > halfDurationsSec.length ||
      laterThrows.length > throws.length ||
      (hasClockAdvanced && later.clockSec >= earlier.clockSec))
  );
}

/** Makes copies from two devices comparable, whose ids for one player may differ. */
function indexPlayers(match: Match): Match {
  return remapPlayerIds(
    match,
    new Map(match.roster.map(({ playerId }, index) => [playerId, String(index)])),
  );
}

/** Returns the started matches of which fileMatches has neither an equal nor a continued copy. */
export function findReplacedMatches(
  matches: readonly Match[],
  fileMatches: readonly Match[],
  savedAtMs: number,
): Match[] {
  const copies = new Map(fileMatches.map((match) => [match.id, match]));
  return matches.filter(isStarted).filter((match) => {
    const copy = copies.get(match.id);
    if (!copy) return true;
    if (isSameCopy(match, copy)) return false;
    const [earlier, later] = [indexPlayers(match), indexPlayers(copy)];
    return !isSameCopy(earlier, later) && !isContinuation(earlier, later, savedAtMs);
  });
}

/** True if copy got as far as match and has most of its events, so that it differs by corrections. */
function hasPlayOf(match: Match, copy: Match): boolean {
  const getKey = ({ id, type, half, clockSec }: MatchEvent) => `${id} ${type} ${half} ${clockSec}`;
  const eventKeys = new Set(copy.events.map(getKey));
  return (
    copy.startedAt === match.startedAt &&
    copy.nextSequence >= match.nextSequence &&
    copy.halfDurationsSec.length >= match.halfDurationsSec.length &&
    match.events.filter((event) => eventKeys.has(getKey(event))).length * 2 >= match.events.length
  );
}

/** Returns the started keptMatches whose play is in none of remainingMatches. */
export function findDroppedMatches(
  keptMatches: readonly Match[],
  remainingMatches: readonly Match[],
): Match[] {
  const copies = new Map<string, Match[]>();
  for (const match of remainingMatches)
    copies.set(match.id, [...(copies.get(match.id) ?? []), match]);
  return keptMatches.filter(
    (kept) => isStarted(kept) && !copies.get(kept.id)?.some((copy) => hasPlayOf(kept, copy)),
  );
}
