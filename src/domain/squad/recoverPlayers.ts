import { compareMatches, type Match } from '../match/match';
import type { Player } from './player';
import { findPlayerByShirtNumber } from './shirtNumbers';

/**
 * Returns the players whom the rosters of matches name and players lacks, under their original
 * ids so that their history continues. Of two teammates with one number, the less recent is
 * deleted.
 */
export function recoverPlayers(players: readonly Player[], matches: readonly Match[]): Player[] {
  const knownIds = new Set(players.map((player) => player.id));
  const recoveredPlayers: Player[] = [];
  for (const match of [...matches].sort(compareMatches)) {
    const createdAt = new Date(match.createdAt).toISOString();
    for (const { playerId: id, shirtNumber, name } of match.roster) {
      if (knownIds.has(id)) continue;
      const squad = [...players, ...recoveredPlayers].filter(
        ({ teamId }) => teamId === match.teamId,
      );
      const deleted = !!findPlayerByShirtNumber(squad, shirtNumber);
      recoveredPlayers.push({ id, teamId: match.teamId, shirtNumber, name, deleted, createdAt });
      knownIds.add(id);
    }
  }
  return recoveredPlayers;
}
