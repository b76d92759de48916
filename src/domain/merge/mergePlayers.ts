import type { Match } from '../match/match';
import { getNameKey, type Player } from '../squad/player';
import { recoverPlayers } from '../squad/recoverPlayers';
import { findPlayerByShirtNumber, findRestoredShirtNumber } from '../squad/shirtNumbers';
import type { DeviceData } from './mergeTypes';

const MAX_ID_LENGTH = 64;

type Candidate = Player & { nameKey: string };

const toCandidate = (player: Player): Candidate => ({
  ...player,
  nameKey: getNameKey(player.name),
});

/** Returns "<file id> <device id>" for the entries that two copies of a match have in common. */
function getRosterLinks(fileMatches: readonly Match[], deviceMatches: readonly Match[]) {
  const rosters = new Map(deviceMatches.map(({ id, roster }) => [id, roster]));
  const links = new Set<string>();
  for (const { id, roster } of fileMatches) {
    for (const { playerId, name, shirtNumber } of roster) {
      const entry = rosters
        .get(id)
        ?.find((other) => other.shirtNumber === shirtNumber && other.name === name);
      if (entry) links.add(`${playerId} ${entry.playerId}`);
    }
  }
  return links;
}

/**
 * Pairs the players of one team of a file, one to one, with those of the device's team teamId.
 * Returns the merged id of each, and the unpaired ones as new players of that team. A new player
 * whose id is in reservedIds gets an id derived from it, which a later merge recognises.
 */
export function pairPlayers(
  device: DeviceData,
  source: Pick<DeviceData, 'players' | 'matches'>,
  teamId: string,
  reservedIds: ReadonlySet<string>,
) {
  const deriveId = (id: string) => `${teamId}~${id}`.slice(-MAX_ID_LENGTH);
  const links = getRosterLinks(source.matches, device.matches);
  const hasSameName = (left: Candidate, right: Candidate) => left.nameKey === right.nameKey;
  const hasSameNumber = (left: Player, right: Player) => left.shirtNumber === right.shirtNumber;
  const isShortName = (left: Candidate, right: Candidate) =>
    right.nameKey.startsWith(`${left.nameKey} `);
  const rules: ((left: Candidate, right: Candidate) => boolean)[] = [
    (left, right) => left.id === right.id,
    (left, right) => deriveId(left.id) === right.id,
    (left, right) => links.has(`${left.id} ${right.id}`),
    (left, right) =>
      hasSameName(left, right) && hasSameNumber(left, right) && left.deleted === right.deleted,
    (left, right) => hasSameName(left, right) && left.deleted === right.deleted,
    hasSameName,
    (left, right) =>
      hasSameNumber(left, right) &&
      !left.deleted &&
      !right.deleted &&
      (isShortName(left, right) || isShortName(right, left)),
  ];

  // Players who are only in a roster are paired too, so that no roster gets one id twice.
  const filePlayers = [...source.players, ...recoverPlayers(source.players, source.matches)].map(
    toCandidate,
  );
  const unpairedPlayers = device.players
    .filter((player) => player.teamId === teamId)
    .map(toCandidate);
  const playerIds = new Map<string, string>();
  for (const isPair of rules) {
    for (const player of filePlayers) {
      if (playerIds.has(player.id)) continue;
      const index = unpairedPlayers.findIndex((candidate) => isPair(player, candidate));
      if (index >= 0) playerIds.set(player.id, unpairedPlayers.splice(index, 1)[0]!.id);
    }
  }

  const newPlayers: Player[] = [];
  for (const player of source.players) {
    if (playerIds.has(player.id)) continue;
    const id = reservedIds.has(player.id) ? deriveId(player.id) : player.id;
    playerIds.set(player.id, id);
    newPlayers.push({ ...player, id, teamId });
  }
  return { playerIds, newPlayers };
}

export interface AddedPlayer {
  player: Player;
  /** Differs from the player's shirtNumber if that was taken. */
  fileShirtNumber: number;
}

/** A taken number is replaced by a free one. With none left, the player becomes a former player. */
export function assignShirtNumbers(
  players: readonly Player[],
  newPlayers: readonly Player[],
): AddedPlayer[] {
  const numberedPlayers = [...players];
  const getSquad = ({ teamId }: Player) =>
    numberedPlayers.filter((other) => other.teamId === teamId);
  const conflictingPlayers = new Set<Player>();
  // Free numbers are claimed first, so that no replacement takes another new player's own.
  for (const player of newPlayers) {
    if (!player.deleted && findPlayerByShirtNumber(getSquad(player), player.shirtNumber))
      conflictingPlayers.add(player);
    else numberedPlayers.push(player);
  }
  return newPlayers.map((filePlayer) => {
    let player = filePlayer;
    if (conflictingPlayers.has(player)) {
      const shirtNumber = findRestoredShirtNumber(getSquad(player), player);
      player = shirtNumber ? { ...player, shirtNumber } : { ...player, deleted: true };
      numberedPlayers.push(player);
    }
    return { player, fileShirtNumber: filePlayer.shirtNumber };
  });
}
