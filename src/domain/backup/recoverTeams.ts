import { createTeam, type Team } from '../teams/team';

/** Adds an unnamed team for each unknown teamId in records. Returns teams itself if there is none. */
export function recoverTeams(teams: Team[], records: readonly { teamId: string }[]): Team[] {
  const missingIds = new Set(records.map((record) => record.teamId));
  for (const team of teams) missingIds.delete(team.id);
  if (missingIds.size === 0) return teams;
  return [...teams, ...[...missingIds].sort().map((teamId) => createTeam(teamId))];
}
