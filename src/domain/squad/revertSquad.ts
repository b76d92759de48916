import { getSlotIds } from '../formations/formation';
import { findSlotId } from '../match/lineup';
import { findRosterEntry, type Lineup, type Match, type RosterEntry } from '../match/match';
import type { Player } from './player';
import { findFreeShirtNumber, findPlayerByShirtNumber } from './shirtNumbers';
import { getPlayerChanges, type PlayerChange, syncRoster } from './syncRoster';

/**
 * Reverts in players the change from before to after. A field that has changed since stays, and
 * so does an added player who is in a started match.
 */
export function revertPlayers(
  players: readonly Player[],
  before: readonly Player[],
  after: readonly Player[],
  matches: readonly Match[],
): Player[] {
  const removedIds = new Set(after.map(({ id }) => id));
  for (const { id } of before) removedIds.delete(id);
  for (const { state, roster } of matches) {
    if (state !== 'setup') for (const { playerId } of roster) removedIds.delete(playerId);
  }
  const changes = getPlayerChanges(before, after);
  const keptPlayers = players.filter(({ id }) => !removedIds.has(id));
  const result = keptPlayers.map((current) => {
    const change = changes.find(({ player }) => player.id === current.id);
    if (!change) return current;
    const revertField = <Key extends keyof Player>(key: Key) =>
      (current[key] === change.player[key] ? change.previous : current)[key];
    return {
      ...current,
      shirtNumber: revertField('shirtNumber'),
      name: revertField('name'),
      deleted: revertField('deleted'),
    };
  });

  // A number that a teammate has taken since is not reclaimed.
  keptPlayers.forEach((current, index) => {
    const player = result[index]!;
    if (player === current || player.deleted) return;
    const teammates = result.filter((other) => other !== player && other.teamId === player.teamId);
    const previousIds = before.flatMap((other) =>
      findPlayerByShirtNumber([other], player.shirtNumber) ? other.id : [],
    );
    const candidates = teammates.filter(({ id }) => !previousIds.includes(id));
    if (!findPlayerByShirtNumber(candidates, player.shirtNumber)) return;
    const shirtNumber = findFreeShirtNumber(teammates, current.shirtNumber);
    result[index] = shirtNumber ? { ...player, shirtNumber } : current;
  });
  return result;
}

/** Inserts entry of originalMatch at its index, and into its slot if that is still empty. */
function restoreEntry(match: Match, originalMatch: Match, entry: RosterEntry): Match {
  const shirtNumber = findFreeShirtNumber(match.roster, entry.shirtNumber);
  if (match.state !== 'setup' || !shirtNumber || findRosterEntry(match, entry.playerId)) {
    return match;
  }
  const roster = [...match.roster];
  roster.splice(originalMatch.roster.indexOf(entry), 0, { ...entry, shirtNumber });

  function restoreSlot(lineup: Lineup, originalLineup: Lineup = {}): Lineup {
    const slotId = findSlotId(originalLineup, entry.playerId);
    const hasSlot = slotId && getSlotIds(match.format).includes(slotId);
    return hasSlot ? { [slotId]: entry.playerId, ...lineup } : lineup;
  }

  return {
    ...match,
    roster,
    startingLineup: restoreSlot(match.startingLineup, originalMatch.startingLineup),
    dayDepartures: match.dayDepartures && {
      ...match.dayDepartures,
      lineup: restoreSlot(match.dayDepartures.lineup, originalMatch.dayDepartures?.lineup),
    },
  };
}

/**
 * As syncRoster, for the changes that revertPlayers made. originalMatch is match as it was before
 * the reverted change, if it existed; its entries are the values to restore.
 */
export function revertRoster(
  match: Match,
  changes: readonly PlayerChange[],
  originalMatch: Match | undefined,
): Match {
  if (!originalMatch) return syncRoster(match, changes);
  const rosterChanges = changes.map(({ previous, player }) => {
    const entry = findRosterEntry(originalMatch, player.id);
    if (!entry) return { previous, player };
    const { name } = player.name === previous.name ? player : entry;
    const { shirtNumber } = player.shirtNumber === previous.shirtNumber ? player : entry;
    return { previous, player: { ...player, name, shirtNumber, deleted: false } };
  });
  const restoredIds = changes.flatMap(({ previous, player }) =>
    previous.deleted && !player.deleted ? player.id : [],
  );
  return originalMatch.roster
    .filter(({ playerId }) => restoredIds.includes(playerId))
    .reduce(
      (result, entry) => restoreEntry(result, originalMatch, entry),
      syncRoster(match, rosterChanges),
    );
}
