import { acceptCommand, type CommandResult, type Refusal, refuseCommand } from './commandResult';
import { getClockTime, insertEvent } from './eventCommands';
import { type EventTime, getEventPlayerId, type MatchEvent } from './events';
import { MAX_ROSTER_SIZE } from './limits';
import { findSlotId, moveInLineup } from './lineup';
import { findRosterEntry, type Match, type RosterEntry, rosterEntrySchema } from './match';
import { findPlayerState } from './replay';
import { getCachedReplay } from './replayCache';
import { findIdsAbsentAtStart } from './replayState';
import { findShirtNumberConflict, type MatchPlayer } from './setup';
import { hasPlayerThrow } from './shootout';

export type RosterCommand =
  /** Adds a late arrival to the roster, or brings back a player who left. time defaults to now. */
  | { type: 'logArrival'; player: MatchPlayer; time?: EventTime }
  | { type: 'logDeparture'; playerId: string }
  /** Makes a player absent from the start. replacementId takes a starter's slot. */
  | { type: 'markAbsent'; playerId: string; replacementId?: string }
  | { type: 'setShirtNumber'; playerId: string; shirtNumber: number };

/** Being taken off is no event of the player's own: a coach does that to a missing starter. */
export function canMarkAbsent(match: Match, playerId: string): boolean {
  return (
    findRosterEntry(match, playerId)?.isLateArrival === false &&
    match.events.every((event) => getEventPlayerId(event) !== playerId) &&
    !hasPlayerThrow(match.shootout, playerId)
  );
}

/** Returns the players who were on the bench from the start, and so can replace a starter. */
export function getStartingSubstitutes(match: Match): RosterEntry[] {
  const absentIds = findIdsAbsentAtStart(match);
  return match.roster.filter(
    ({ playerId }) => !absentIds.includes(playerId) && !findSlotId(match.startingLineup, playerId),
  );
}

function saveRosterEntry(match: Match, entry: RosterEntry): Match {
  const roster = findRosterEntry(match, entry.playerId)
    ? match.roster.map((other) => (other.playerId === entry.playerId ? entry : other))
    : [...match.roster, entry];
  return { ...match, roster };
}

function checkRosterEntry(match: Match, entry: RosterEntry, nowMs: number): Refusal | null {
  if (!rosterEntrySchema.safeParse(entry).success) return refuseCommand('notApplicable');
  const conflict = findShirtNumberConflict(getCachedReplay(match, nowMs).players, entry);
  return conflict ? refuseCommand('shirtNumberTaken', conflict.playerId) : null;
}

function markAbsent(match: Match, playerId: string, replacementId?: string): CommandResult {
  if (!canMarkAbsent(match, playerId)) return refuseCommand('playerHasEvents', playerId);
  const slotId = findSlotId(match.startingLineup, playerId);
  const starterId = (slotId && replacementId) ?? null;
  if (starterId && !getStartingSubstitutes(match).some((entry) => entry.playerId === starterId)) {
    return refuseCommand('playerAlreadyOnCourt', starterId);
  }
  const entry = { ...findRosterEntry(match, playerId)!, isLateArrival: true };
  // The substitution that took the absent player off now takes off whoever started instead.
  function replaceOutgoingPlayer(event: MatchEvent): MatchEvent | MatchEvent[] {
    if (event.type !== 'sub' || event.outId !== playerId) return event;
    return event.inId === starterId ? [] : { ...event, outId: starterId };
  }
  return acceptCommand({
    ...saveRosterEntry(match, entry),
    startingLineup: starterId
      ? moveInLineup(match.startingLineup, starterId, slotId)
      : moveInLineup(match.startingLineup, playerId, null),
    events: match.events.flatMap(replaceOutgoingPlayer),
    breakEvents: match.breakEvents?.flatMap(replaceOutgoingPlayer) ?? null,
  });
}

function logArrival(
  match: Match,
  { player: { playerId, shirtNumber, name }, time }: Extract<RosterCommand, { type: 'logArrival' }>,
  nowMs: number,
): CommandResult {
  if (match.state === 'finished' && !time) return refuseCommand('notApplicable');
  const player = findPlayerState(getCachedReplay(match, nowMs), playerId);
  if (player?.isAvailable) return refuseCommand('playerAlreadyPresent', playerId);
  const draft = {
    type: 'playerArrival',
    playerId,
    ...(time ?? getClockTime(match, nowMs)),
  } as const;
  if (player) return insertEvent(match, draft, nowMs);
  const entry = { playerId, shirtNumber, name, isLateArrival: match.state !== 'setup' };
  const nextMatch = saveRosterEntry(match, entry);
  if (nextMatch.roster.length > MAX_ROSTER_SIZE) return refuseCommand('matchFull');
  return (
    checkRosterEntry(match, entry, nowMs) ??
    (entry.isLateArrival ? insertEvent(nextMatch, draft, nowMs) : acceptCommand(nextMatch))
  );
}

export function applyRosterCommand(
  match: Match,
  command: RosterCommand,
  nowMs: number,
): CommandResult {
  if (command.type === 'logArrival') return logArrival(match, command, nowMs);
  const { playerId } = command;
  const previousEntry = findRosterEntry(match, playerId);
  if (!previousEntry) return refuseCommand('notApplicable');
  switch (command.type) {
    case 'markAbsent':
      return markAbsent(match, playerId, command.replacementId);
    case 'setShirtNumber': {
      if (command.shirtNumber === previousEntry.shirtNumber) return refuseCommand('notApplicable');
      const entry = { ...previousEntry, shirtNumber: command.shirtNumber };
      return checkRosterEntry(match, entry, nowMs) ?? acceptCommand(saveRosterEntry(match, entry));
    }
    case 'logDeparture': {
      if (match.state === 'setup') return refuseCommand('matchNotStarted');
      if (match.state === 'finished') return refuseCommand('notApplicable');
      const time = getClockTime(match, nowMs);
      return insertEvent(match, { type: 'playerDeparture', playerId, ...time }, nowMs);
    }
  }
}
