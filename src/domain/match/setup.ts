import { isDeepEqual } from '../equality';
import type { Formation } from '../formations/formation';
import { createRange } from '../math';
import { DEFAULT_ROTATION } from '../rotation/rotationSettings';
import type { Player } from '../squad/player';
import { findPlayerByShirtNumber } from '../squad/shirtNumbers';
import { formatLocalDate } from '../time';
import { getHalfDurationSec } from './clock';
import { acceptCommand, type CommandResult, refuseCommand } from './commandResult';
import { findSlotId } from './lineup';
import { findRosterEntry, type Lineup, type Match, type RosterEntry } from './match';

export type MatchPlayer = Omit<RosterEntry, 'isLateArrival'>;

/** The part of the setup that can be edited after Start. */
export type MatchDetails = Pick<
  Match,
  'opponent' | 'date' | 'startTime' | 'halves' | 'halfLengthSec' | 'suspensionSec' | 'isScoreKept'
>;

export interface MatchSetup extends MatchDetails {
  formation: Formation;
  players: MatchPlayer[];
  startingLineup: Lineup;
}

/** After Start only the MatchDetails are taken from setup. */
export interface SetupCommand {
  type: 'updateSetup';
  setup: MatchSetup;
}

export function toMatchPlayer({ id, shirtNumber, name }: Player): MatchPlayer {
  return { playerId: id, shirtNumber, name };
}

/** Returns another of players who has the same shirtNumber. */
export function findShirtNumberConflict(
  players: readonly MatchPlayer[],
  { playerId, shirtNumber }: Omit<MatchPlayer, 'name'>,
): MatchPlayer | undefined {
  const otherPlayers = players.filter((other) => other.playerId !== playerId);
  return findPlayerByShirtNumber(otherPlayers, shirtNumber);
}

export function getFormationFields({ id, name, format, slots }: Formation) {
  return { formationId: id, formationName: name, format, slots };
}

/** Returns the match's own copy of its formation, with any slots that were moved. */
export function getMatchFormation(match: Match): Formation {
  const { formationId: id, formationName: name, format, slots } = match;
  return { id, name, format, slots, preset: false };
}

export function getMatchDetails(source: MatchDetails): MatchDetails {
  const { opponent, date, startTime, halves, halfLengthSec, suspensionSec, isScoreKept } = source;
  return { opponent, date, startTime, halves, halfLengthSec, suspensionSec, isScoreKept };
}

export function createMatch(id: string, teamId: string, setup: MatchSetup, nowMs: number): Match {
  return {
    id,
    teamId,
    ...getMatchDetails(setup),
    isDateAutomatic: setup.date === formatLocalDate(nowMs),
    createdAt: nowMs,
    startedAt: null,
    halfLengthsSec: createRange(setup.halves).map(() => setup.halfLengthSec),
    rotation: DEFAULT_ROTATION,
    ...getFormationFields(setup.formation),
    roster: setup.players.map(({ playerId, shirtNumber, name }) => ({
      playerId,
      shirtNumber,
      name,
      isLateArrival: false,
    })),
    startingLineup: setup.startingLineup,
    dayDepartures: null,
    state: 'setup',
    currentHalf: 1,
    clockSec: 0,
    clockRemainderMs: 0,
    clockStartedAt: null,
    timeoutStartedAt: null,
    wasPausedAtTimeout: false,
    halfEndedAt: null,
    confirmedClockSec: 0,
    halfDurationsSec: [],
    clockCuts: [],
    events: [],
    breakEvents: null,
    nextSequence: 1,
    shootout: null,
  };
}

/** Moves an automatic date to today. Returns match itself when nothing changes. */
export function syncMatchDate(match: Match, today: string): Match {
  return match.isDateAutomatic && match.date !== today ? { ...match, date: today } : match;
}

/** The lineup to restore is dropped once the coach has changed the starters or removed one. */
function updateDayDepartures({ dayDepartures, startingLineup }: Match, nextMatch: Match) {
  if (!dayDepartures) return null;
  const isRestorable =
    isDeepEqual(startingLineup, nextMatch.startingLineup) &&
    Object.entries(dayDepartures.lineup).every(
      ([slotId, playerId]) =>
        findRosterEntry(nextMatch, playerId) &&
        nextMatch.slots.some((slot) => slot.slotId === slotId),
    );
  return isRestorable ? dayDepartures : { ...dayDepartures, lineup: nextMatch.startingLineup };
}

function replaceSetup(match: Match, setup: MatchSetup, nowMs: number): Match {
  const nextMatch = createMatch(match.id, match.teamId, setup, match.createdAt);
  const isStillAbsent = (playerId: string) =>
    !!findRosterEntry(match, playerId)?.isLateArrival &&
    !findSlotId(setup.startingLineup, playerId);
  return {
    ...nextMatch,
    // Choosing today again on the day of creation returns to the default date.
    isDateAutomatic:
      setup.date === match.date
        ? match.isDateAutomatic
        : nextMatch.isDateAutomatic && setup.date === formatLocalDate(nowMs),
    rotation: match.rotation,
    dayDepartures: updateDayDepartures(match, nextMatch),
    roster: nextMatch.roster.map((entry) => ({
      ...entry,
      isLateArrival: isStillAbsent(entry.playerId),
    })),
  };
}

export function updateSetup(match: Match, setup: MatchSetup, nowMs: number): CommandResult {
  if (match.state === 'setup') return acceptCommand(replaceSetup(match, setup, nowMs));
  const { halves, halfLengthSec } = setup;
  if (halves !== match.halves) {
    const isExtended = match.halfLengthsSec.length > match.halves || match.shootout;
    if (isExtended) return refuseCommand('halvesFixedByExtraTime');
    if (halves < match.currentHalf) return refuseCommand('halvesBelowCurrent');
  }
  // A half that is already longer than the new length keeps the length it was played under.
  const regularLengthsSec = createRange(halves).map((half) =>
    half <= match.currentHalf && getHalfDurationSec(match, half, nowMs) > halfLengthSec
      ? Math.max(halfLengthSec, match.halfLengthsSec[half - 1]!)
      : halfLengthSec,
  );
  const halfLengthsSec = [...regularLengthsSec, ...match.halfLengthsSec.slice(match.halves)];
  return acceptCommand({ ...match, ...getMatchDetails(setup), halfLengthsSec });
}
