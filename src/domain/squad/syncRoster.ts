import { isDeepEqual } from '../equality';
import { moveInLineup } from '../match/lineup';
import { findRosterEntry, type Lineup, type Match } from '../match/match';
import type { Player } from './player';
import { findPlayerByShirtNumber } from './shirtNumbers';

export interface PlayerChange {
  previous: Player;
  player: Player;
}

/** A player whom players lacks counts as deleted. Additions are omitted. */
export function getPlayerChanges(
  previousPlayers: readonly Player[],
  players: readonly Player[],
): PlayerChange[] {
  const playersById = new Map(players.map((player) => [player.id, player]));
  return previousPlayers.flatMap((previous) => {
    const player = playersById.get(previous.id) ?? { ...previous, deleted: true };
    return player === previous ? [] : { previous, player };
  });
}

/** Returns match itself unless its roster has playerId under another name. */
export function renameInRoster(match: Match, playerId: string, name: string): Match {
  const entry = findRosterEntry(match, playerId);
  if (!entry || entry.name === name) return match;
  const roster = match.roster.map((other) => (other === entry ? { ...entry, name } : other));
  return { ...match, roster };
}

export function hasOtherPastName(matches: readonly Match[], playerId: string, name: string) {
  return matches.some(
    (match) => match.state === 'finished' && renameInRoster(match, playerId, name) !== match,
  );
}

function removeFromRoster(match: Match, playerId: string): Match {
  const { roster, startingLineup, dayDepartures } = match;
  const removeFromLineup = (lineup: Lineup) => moveInLineup(lineup, playerId, null);
  return {
    ...match,
    roster: roster.filter((entry) => entry.playerId !== playerId),
    startingLineup: removeFromLineup(startingLineup),
    dayDepartures: dayDepartures && {
      ...dayDepartures,
      lineup: removeFromLineup(dayDepartures.lineup),
    },
  };
}

function renumberRoster(match: Match, changes: readonly PlayerChange[]): Match {
  const roster = match.roster.map((entry) => {
    const change = changes.find(({ player }) => player.id === entry.playerId);
    return change?.previous.shirtNumber === entry.shirtNumber
      ? { ...entry, shirtNumber: change.player.shirtNumber }
      : entry;
  });
  const validChanges = changes.filter(({ player }) => {
    const otherEntries = roster.filter(({ playerId }) => playerId !== player.id);
    return !findPlayerByShirtNumber(otherEntries, player.shirtNumber);
  });
  // An entry that keeps its number may block another change in turn.
  return validChanges.length < changes.length
    ? renumberRoster(match, validChanges)
    : { ...match, roster };
}

/**
 * Carries simultaneous edits of squad players into an unfinished match. A started match takes the
 * names only. A number that was set for this match, or is taken in it, stays. Returns match itself
 * when nothing changes.
 */
export function syncRoster(match: Match, changes: readonly PlayerChange[]): Match {
  if (match.state === 'finished') return match;
  const isPrepared = match.state === 'setup';
  let result = match;
  for (const { previous, player } of changes) {
    const isRemoved = isPrepared && player.deleted && !previous.deleted;
    if (isRemoved) result = removeFromRoster(result, player.id);
    if (player.name !== previous.name) result = renameInRoster(result, player.id, player.name);
  }
  if (isPrepared) result = renumberRoster(result, changes);
  return isDeepEqual(result, match) ? match : result;
}
