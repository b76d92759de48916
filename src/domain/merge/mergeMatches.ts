import type { Backup } from '../backup/backup';
import { findRosterEntry, type Match } from '../match/match';
import type { Player } from '../squad/player';
import { isContinuation, isSameCopy, isStarted, stopExpiredClock } from './matchCopies';
import { assignShirtNumbers, pairPlayers } from './mergePlayers';
import type { TeamAssignment } from './mergeTeams';
import type { CopySource, DeviceData, MergeOptions } from './mergeTypes';
import { isMatchLocked } from './mergeUnreadable';
import { remapPlayerIds } from './remapPlayerIds';

/** Two different copies of a match, of which the coach chooses one. */
export interface MatchConflict extends Record<CopySource, Match> {
  selectedSource: CopySource;
}

/** Merges the matches and players of each of assignments into its team. */
export function mergeMatches(
  device: DeviceData,
  file: Backup,
  assignments: readonly TeamAssignment[],
  { copySources, nowMs }: MergeOptions,
) {
  const savedAtMs = Date.parse(file.createdAt);
  const matches = new Map(device.matches.map((match) => [match.id, match]));
  const newPlayers = new Map<string, Player>();
  const addedMatches: Match[] = [];
  /** Started matches that replace the device's prepared copy. */
  const updatedMatches: Match[] = [];
  const skippedMatches: Match[] = [];
  const conflicts: MatchConflict[] = [];

  /** Returns the copy that the merged data holds. */
  function selectCopy(deviceCopy: Match | undefined, savedCopy: Match): Match {
    const fileCopy = stopExpiredClock(savedCopy, savedAtMs, nowMs);
    if (!deviceCopy || (isStarted(fileCopy) && !isStarted(deviceCopy))) {
      (deviceCopy ? updatedMatches : addedMatches).push(fileCopy);
      return fileCopy;
    }
    // A prepared match is sent again in order to update it, whereas a backup's copy is just older.
    const isResent = file.kind === 'match' && !isStarted(deviceCopy);
    if (!isStarted(fileCopy) && !isResent) return deviceCopy;
    if (isSameCopy(deviceCopy, savedCopy) || isSameCopy(deviceCopy, fileCopy)) return deviceCopy;
    const isFileNewer = isResent || isContinuation(deviceCopy, savedCopy, savedAtMs);
    const selectedSource = copySources[fileCopy.id] ?? (isFileNewer ? 'file' : 'device');
    const conflict = { device: deviceCopy, file: fileCopy, selectedSource };
    conflicts.push(conflict);
    return conflict[selectedSource];
  }

  for (const { fileTeam, team } of assignments) {
    const isInTeam = ({ teamId }: { teamId: string }) => teamId === fileTeam.id;
    const source = {
      players: file.players.filter(isInTeam),
      matches: file.matches.filter(isInTeam),
    };
    const pairWithTeam = (teamId: string, reservedPlayers: Player[]) =>
      pairPlayers(device, source, teamId, new Set(reservedPlayers.map(({ id }) => id)));
    const teamPairing = pairWithTeam(team.id, device.players);
    const pairings = new Map([[team.id, teamPairing]]);
    for (const player of teamPairing.newPlayers) newPlayers.set(player.id, player);

    for (const match of source.matches) {
      if (isMatchLocked(device, match.id)) {
        skippedMatches.push(match);
        continue;
      }
      const deviceCopy = matches.get(match.id);
      // A match that the device has stays in its team, which then needs the match's players too.
      const teamId = deviceCopy?.teamId ?? team.id;
      const pairing =
        pairings.get(teamId) ?? pairWithTeam(teamId, [...device.players, ...file.players]);
      pairings.set(teamId, pairing);
      const copy = selectCopy(deviceCopy, { ...remapPlayerIds(match, pairing.playerIds), teamId });
      if (copy === deviceCopy) continue;
      matches.set(copy.id, copy);
      for (const player of pairing.newPlayers) {
        if (findRosterEntry(copy, player.id)) newPlayers.set(player.id, player);
      }
    }
  }

  return {
    matches: [...matches.values()],
    addedPlayers: assignShirtNumbers(device.players, [...newPlayers.values()]),
    addedMatches,
    updatedMatches,
    skippedMatches,
    conflicts,
  };
}
