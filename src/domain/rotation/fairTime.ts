import { getDeficitSec } from './fairShare';
import type { PlayerState } from '../match/replayState';

/** Sorts by deficit, descending, with sent-off players last. */
export function sortByLeastPlayed(players: readonly PlayerState[]): PlayerState[] {
  return [...players].sort(
    (left, right) =>
      Number(left.isSentOff) - Number(right.isSentOff) ||
      getDeficitSec(right) - getDeficitSec(left) ||
      left.shirtNumber - right.shirtNumber,
  );
}

export function getBenchPlayers(players: readonly PlayerState[]): PlayerState[] {
  return sortByLeastPlayed(players.filter((player) => player.isAvailable && !player.slotId));
}

export function getLeastPlayed(players: readonly PlayerState[], count: number): PlayerState[] {
  return sortByLeastPlayed(
    players.filter((player) => player.isAvailable && !player.isSentOff),
  ).slice(0, count);
}
