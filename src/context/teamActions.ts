import type { Team } from '@/domain/teams/team';

import type { DataStore } from './dataStore';

export function createTeamActions(data: DataStore) {
  return {
    updateTeam: (teamId: string, changes: Partial<Omit<Team, 'id'>>) =>
      data.setCollection(
        'teams',
        data.getState().teams.map((team) => (team.id === teamId ? { ...team, ...changes } : team)),
      ),
  };
}
