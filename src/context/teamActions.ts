import { createTeam, type Team } from '@/domain/teams/team';
import { formatLocalDate } from '@/domain/time';
import { createId } from '@/services/createId';

import type { DataStore } from './dataStore';
import { selectTeam, selectTeamMatches } from './selectors';
import { createSquadActions } from './squadActions';

export function createTeamActions(data: DataStore) {
  const { applySquadChanges } = createSquadActions(data);

  function updateTeam(teamId: string, changes: Partial<Omit<Team, 'id'>>): void {
    data.setCollection(
      'teams',
      data.getState().teams.map((team) => (team.id === teamId ? { ...team, ...changes } : team)),
    );
  }

  return {
    updateTeam,

    /** The new team becomes the current one. */
    addTeam(name: string): void {
      const team = createTeam(createId(), name);
      data.setCollection('teams', [...data.getState().teams, team]);
      data.updateSettings({ currentTeamId: team.id });
    },

    /** Keeps the only team. Rejects, with nothing deleted, if the history cannot be loaded. */
    async deleteTeam(teamId: string): Promise<void> {
      await data.loadAllData();
      const state = data.getState();
      const teams = state.teams.filter(({ id }) => id !== teamId);
      const players = state.players.filter((player) => player.teamId !== teamId);
      if (teams.length === 0) return;
      // teams is written last, so that an interrupted deletion can be repeated.
      data.deleteMatches(selectTeamMatches(state, teamId).map(({ id }) => id));
      data.setCollection('players', players);
      data.setCollection('teams', teams);
      if (state.settings.currentTeamId === teamId) data.updateSettings({ currentTeamId: null });
    },

    /** Starts the current team's Stats period today. Returns the function that undoes it. */
    startNewSeason(leavingIds: readonly string[]): () => void {
      const { id: teamId, statsPeriod, statsFromDate } = selectTeam(data.getState());
      const updates = leavingIds.map((id) => ({ id, deleted: true }));
      const { undo } = applySquadChanges({ updates });
      updateTeam(teamId, { statsPeriod: 'fromDate', statsFromDate: formatLocalDate(Date.now()) });
      return () => {
        undo();
        updateTeam(teamId, { statsPeriod, statsFromDate });
      };
    },
  };
}
