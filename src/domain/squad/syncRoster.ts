import type { Player } from './player';
import { moveInLineup } from '../match/lineup';
import { findRosterEntry, type Match } from '../match/match';

/**
 * Carries an edit of a squad player into an unfinished match. A started match takes the name
 * only. A number that was set for this match, or is taken in it, stays.
 */
export function syncRoster(match: Match, previousPlayer: Player, player: Player): Match {
  const entry = findRosterEntry(match, player.id);
  if (!entry || match.state === 'finished') return match;
  if (player.deleted && match.state === 'setup') {
    return {
      ...match,
      roster: match.roster.filter((candidate) => candidate !== entry),
      startingLineup: moveInLineup(match.startingLineup, player.id, null),
    };
  }
  const isRenumbered =
    match.state === 'setup' &&
    entry.shirtNumber === previousPlayer.shirtNumber &&
    match.roster.every(({ shirtNumber }) => shirtNumber !== player.shirtNumber);
  if (!isRenumbered && entry.name === player.name) return match;
  const { shirtNumber } = isRenumbered ? player : entry;
  const roster = match.roster.map((candidate) =>
    candidate === entry ? { ...entry, shirtNumber, name: player.name } : candidate,
  );
  return { ...match, roster };
}
