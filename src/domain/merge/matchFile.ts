import type { Backup } from '../backup/backup';
import { findRosterEntry, type Match } from '../match/match';
import { getCsvFileName } from '../reports/matchCsv';
import { DEFAULT_SETTINGS } from '../settings';
import { getNameKey, type Player } from '../squad/player';
import { recoverPlayers } from '../squad/recoverPlayers';
import { createTeam, type Team } from '../teams/team';

/** Returns the file of Send match. squad holds the players of team. */
export function createMatchFile(
  match: Match,
  team: Team,
  squad: readonly Player[],
  nowMs: number,
): Backup {
  // A teammate with the same name is included, or the receiver could pair the two by name.
  const nameKeys = squad.flatMap(({ id, name }) =>
    findRosterEntry(match, id) ? getNameKey(name) : [],
  );
  const players = squad.filter(({ name }) => nameKeys.includes(getNameKey(name)));
  return {
    kind: 'match',
    createdAt: new Date(nowMs).toISOString(),
    teams: [createTeam(team.id, team.name)],
    players: [...players, ...recoverPlayers(players, [match])],
    formations: [],
    settings: DEFAULT_SETTINGS,
    // The receiver lacks the match that a player left, and would otherwise mark them present again.
    matches: [{ ...match, dayDepartures: null }],
    unreadableRecords: [],
  };
}

export function getMatchFileName(match: Match): string {
  return `sevenline-match-${getCsvFileName(match).replace(/csv$/, 'json')}`;
}
