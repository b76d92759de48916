import { compareMatches, type Match } from '@/domain/match/match';
import { EMPTY_UNDO_LOG, type LoggedMatch } from '@/domain/match/undo';
import type { Player } from '@/domain/squad/player';
import type { Team } from '@/domain/teams/team';

import type { DataState } from './dataStore';

/** Memoises select for the latest collection and teamId, as useData requires. */
function memoizeByTeam<Collection, Result>(
  select: (collection: Collection, teamId: string) => Result,
) {
  const results = new WeakMap<object, Map<string, Result>>();
  return (collection: Collection & object, teamId: string): Result => {
    const teamResults = results.get(collection) ?? new Map<string, Result>();
    results.set(collection, teamResults);
    if (!teamResults.has(teamId)) teamResults.set(teamId, select(collection, teamId));
    return teamResults.get(teamId)!;
  };
}

const getTeamPlayers = memoizeByTeam((players: DataState['players'], teamId) =>
  players.filter((player) => player.teamId === teamId),
);

const getTeamMatches = memoizeByTeam((matches: DataState['matches'], teamId) =>
  [...matches.values()].filter((match) => match.teamId === teamId).sort(compareMatches),
);

export function selectMatch({ matches }: DataState, matchId: string): Match {
  const match = matches.get(matchId);
  if (!match) throw new Error(`matchId "${matchId}" is not loaded`);
  return match;
}

export function selectLoggedMatch(state: DataState, matchId: string): LoggedMatch {
  return { match: selectMatch(state, matchId), log: state.undoLogs[matchId] ?? EMPTY_UNDO_LOG };
}

/** Returns the unfinished matches of every team. */
export function selectUnfinishedMatches(state: DataState): Match[] {
  return state.unfinishedIds.map((matchId) => selectMatch(state, matchId));
}

/** teamId defaults to the current team's, here and below. Open data has at least one team. */
export function selectTeam({ teams, settings }: DataState, teamId = settings.currentTeamId): Team {
  return teams.find((team) => team.id === teamId) ?? teams[0]!;
}

/** Includes former players. */
export function selectSquad(state: DataState, teamId = selectTeam(state).id): Player[] {
  return getTeamPlayers(state.players, teamId);
}

/** Returns the team's loaded matches, newest first. */
export function selectTeamMatches(state: DataState, teamId = selectTeam(state).id): Match[] {
  return getTeamMatches(state.matches, teamId);
}
