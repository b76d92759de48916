import { createRange } from '../math';
import { MAX_SHIRT_NUMBER, MIN_SHIRT_NUMBER } from './player';

/** A player of one squad or of one match. A deleted player's number is free. */
interface NumberedPlayer {
  shirtNumber: number;
  deleted?: boolean;
}

export function findPlayerByShirtNumber<T extends NumberedPlayer>(
  players: readonly T[],
  shirtNumber: number | null,
): T | undefined {
  return players.find((player) => player.shirtNumber === shirtNumber && !player.deleted);
}

/** Returns preferredNumber if it is free, otherwise the lowest free number, if any. */
export function findFreeShirtNumber(
  players: readonly NumberedPlayer[],
  preferredNumber = MIN_SHIRT_NUMBER,
): number | undefined {
  const takenNumbers = new Set(players.map((player) => !player.deleted && player.shirtNumber));
  return [preferredNumber, ...createRange(MAX_SHIRT_NUMBER)].find(
    (shirtNumber) => !takenNumbers.has(shirtNumber),
  );
}

/** players are the active players of one squad. */
export function getDuplicateShirtNumbers(players: readonly NumberedPlayer[]): number[] {
  return players.flatMap((player) =>
    findPlayerByShirtNumber(players, player.shirtNumber) === player ? [] : player.shirtNumber,
  );
}

/** Returns the number for a restored formerPlayer. Other former players' numbers are used last. */
export function findRestoredShirtNumber(
  squad: readonly NumberedPlayer[],
  formerPlayer: NumberedPlayer,
): number | undefined {
  const freeNumber = findFreeShirtNumber(squad, formerPlayer.shirtNumber);
  if (freeNumber === formerPlayer.shirtNumber) return freeNumber;
  return findFreeShirtNumber(squad.map(({ shirtNumber }) => ({ shirtNumber }))) ?? freeNumber;
}
