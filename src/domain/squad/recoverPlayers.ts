import { compareMatches, type Match } from '../match/match';
import { getActivePlayers, type Player } from './player';

/**
 * Returns the players whom the rosters of matches name and players lacks, under their original
 * ids so that their history continues. Of two with one number, the less recent is deleted.
 */
export function recoverPlayers(players: readonly Player[], matches: readonly Match[]): Player[] {
  const knownIds = new Set(players.map((player) => player.id));
  const takenNumbers = new Set(getActivePlayers(players).map((player) => player.shirtNumber));
  const recoveredPlayers: Player[] = [];
  for (const match of [...matches].sort(compareMatches)) {
    const createdAt = new Date(match.createdAt).toISOString();
    for (const { playerId: id, shirtNumber, name } of match.roster) {
      if (knownIds.has(id)) continue;
      const deleted = takenNumbers.has(shirtNumber);
      recoveredPlayers.push({ id, teamId: match.teamId, shirtNumber, name, deleted, createdAt });
      knownIds.add(id);
      takenNumbers.add(shirtNumber);
    }
  }
  return recoveredPlayers;
}
