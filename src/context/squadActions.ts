import { findRosterEntry, type Match } from '@/domain/match/match';
import type { Player, PlayerIdentity, PlayerUpdate } from '@/domain/squad/player';
import { recoverPlayers } from '@/domain/squad/recoverPlayers';
import { revertPlayers, revertRoster } from '@/domain/squad/revertSquad';
import { getPlayerChanges, syncRoster } from '@/domain/squad/syncRoster';
import { renameInMatch } from '@/domain/stats/matchSummary';
import { createId } from '@/services/createId';

import type { DataStore } from './dataStore';
import { selectTeam } from './selectors';

export interface SquadChanges {
  /** The team that additions join; defaults to the current one. */
  teamId?: string;
  additions?: readonly PlayerIdentity[];
  updates?: readonly PlayerUpdate[];
}

export function createSquadActions(data: DataStore) {
  function savePlayers(players: Player[], updateRoster: typeof syncRoster): void {
    const state = data.getState();
    const changes = getPlayerChanges(state.players, players);
    data.setCollection('players', players);
    data.transformMatches(state.unfinishedIds, (match) => updateRoster(match, changes));
  }

  function transformMatches(transform: (match: Match) => Match): void {
    data.transformMatches(data.getState().matches.keys(), transform);
  }

  /** Applies all changes in one write. undo reverts them, and keeps any later change. */
  function applySquadChanges({ teamId, additions = [], updates = [] }: SquadChanges) {
    const before = data.getState();
    const addedPlayers = additions.map(({ shirtNumber, name }): Player => ({
      id: createId(),
      teamId: selectTeam(before, teamId).id,
      shirtNumber,
      name,
      deleted: false,
      createdAt: new Date(Date.now()).toISOString(),
    }));
    const savedPlayers = before.players
      .map((player) => {
        const update = updates.find(({ id }) => id === player.id);
        return update ? { ...player, ...update } : player;
      })
      .concat(addedPlayers);
    savePlayers(savedPlayers, syncRoster);

    function undo(): void {
      const { players, matches } = data.getState();
      savePlayers(
        revertPlayers(players, before.players, savedPlayers, [...matches.values()]),
        (match, changes) => revertRoster(match, changes, before.matches.get(match.id)),
      );
    }

    return { addedPlayers, undo };
  }

  return {
    applySquadChanges,

    /** Writes name into every roster that has playerId. Resolves to the function that undoes it. */
    async renameInPastMatches(playerId: string, name: string): Promise<() => void> {
      await data.loadAllData();
      const { matches } = data.getState();
      transformMatches((match) => renameInMatch(match, playerId, name));
      return () =>
        transformMatches((match) => {
          const entry = findRosterEntry(matches.get(match.id) ?? match, playerId);
          return entry ? renameInMatch(match, playerId, entry.name) : match;
        });
    },

    /** Adds the players who are in a match roster but missing from the squad. */
    rebuildSquad(): Player[] {
      const { players, matches } = data.getState();
      const recoveredPlayers = recoverPlayers(players, [...matches.values()]);
      data.setCollection('players', [...players, ...recoveredPlayers]);
      return recoveredPlayers;
    },
  };
}
