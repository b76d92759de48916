import type { Formation } from '@/domain/formations/formation';
import { syncRoster } from '@/domain/squad/syncRoster';
import type { Player, PlayerIdentity } from '@/domain/squad/player';
import { recoverPlayers } from '@/domain/squad/recoverPlayers';
import { createId } from '@/services/createId';

import type { DataStore } from './dataStore';
import { selectTeam } from './selectors';

export interface SquadChanges {
  /** The team that additions join; defaults to the current one. */
  teamId?: string;
  additions?: readonly PlayerIdentity[];
  updates?: readonly (Pick<Player, 'id'> & Partial<PlayerIdentity & Pick<Player, 'deleted'>>)[];
}

export function createSquadActions(data: DataStore) {
  function appendPlayers(players: Player[]): Player[] {
    data.setCollection('players', [...data.getState().players, ...players]);
    return players;
  }

  function savePlayers(players: Player[]): void {
    const { players: previousPlayers, unfinishedIds } = data.getState();
    data.setCollection('players', players);
    for (const previous of previousPlayers) {
      const player = players.find(({ id }) => id === previous.id) ?? { ...previous, deleted: true };
      if (player === previous) continue;
      for (const matchId of unfinishedIds) {
        data.transformMatch(matchId, (match) => syncRoster(match, previous, player));
      }
    }
  }

  /** Applies all changes in one write. */
  function applySquadChanges({ teamId, additions = [], updates = [] }: SquadChanges) {
    const state = data.getState();
    const addedPlayers = additions.map(({ shirtNumber, name }): Player => ({
      id: createId(),
      teamId: teamId ?? selectTeam(state).id,
      shirtNumber,
      name,
      deleted: false,
      createdAt: new Date(Date.now()).toISOString(),
    }));
    const updatedPlayers = state.players.map((player) => {
      const update = updates.find(({ id }) => id === player.id);
      return update ? { ...player, ...update } : player;
    });
    savePlayers([...updatedPlayers, ...addedPlayers]);
    return { addedPlayers, undo: () => savePlayers(state.players) };
  }

  return {
    applySquadChanges,
    addPlayers: (additions: readonly PlayerIdentity[]) =>
      applySquadChanges({ additions }).addedPlayers,

    /** Adds the players who are in a match roster but missing from the squad. */
    rebuildSquad(): Player[] {
      const { players, matches } = data.getState();
      return appendPlayers(recoverPlayers(players, [...matches.values()]));
    },
  };
}

export function createFormationActions(data: DataStore) {
  const getOtherFormations = (formationId: string) =>
    data.getState().formations.filter(({ id }) => id !== formationId);

  return {
    /** Adds formation, or replaces the one with its id. */
    saveFormation(formation: Formation): void {
      const formations = [...getOtherFormations(formation.id), formation];
      data.setCollection(
        'formations',
        formations.sort((left, right) => (left.id < right.id ? -1 : 1)),
      );
    },

    deleteFormation: (formationId: string) =>
      data.setCollection('formations', getOtherFormations(formationId)),
  };
}
