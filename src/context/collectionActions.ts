import type { Formation } from '@/domain/formations/formation';
import { syncRoster } from '@/domain/match/syncRoster';
import type { Player, PlayerIdentity } from '@/domain/squad/player';
import { recoverPlayers } from '@/domain/squad/recoverPlayers';
import { createId } from '@/services/createId';

import { type DataStore, selectUnfinishedMatches } from './dataStore';

export function createSquadActions(data: DataStore) {
  function appendPlayers(players: Player[]): Player[] {
    data.setCollection('players', [...data.getState().players, ...players]);
    return players;
  }

  return {
    addPlayers: (identities: readonly PlayerIdentity[]) =>
      appendPlayers(
        identities.map(({ shirtNumber, name }) => ({
          id: createId(),
          shirtNumber,
          name,
          deleted: false,
          createdAt: new Date(Date.now()).toISOString(),
        })),
      ),

    updatePlayer(previousPlayer: Player, changes: Partial<Omit<Player, 'id'>>): void {
      const state = data.getState();
      const player = { ...previousPlayer, ...changes };
      data.setCollection(
        'players',
        state.players.map((candidate) => (candidate.id === player.id ? player : candidate)),
      );
      for (const match of selectUnfinishedMatches(state)) {
        const syncedMatch = syncRoster(match, previousPlayer, player);
        if (syncedMatch !== match) data.setMatch(match.id, syncedMatch);
      }
    },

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
