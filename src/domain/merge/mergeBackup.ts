import type { Backup } from '../backup/backup';
import { isDeepEqual } from '../equality';
import { type Formation, MAX_FORMATION_NAME_LENGTH } from '../formations/formation';
import { getFormations } from '../formations/presets';
import { stopExpiredClock } from './matchCopies';
import { mergeMatches } from './mergeMatches';
import { mergeTeams } from './mergeTeams';
import type { DeviceData, MergeOptions } from './mergeTypes';
import { mergeUnreadableRecords } from './mergeUnreadable';
import { getUniqueName } from './uniqueName';

export type MergeResult = ReturnType<typeof mergeBackup>;

function getAddedFormations(device: DeviceData, file: Backup): Formation[] {
  const addedFormations: Formation[] = [];
  for (const formation of file.formations) {
    const isKnown = device.formations.some(
      ({ id, name, slots }) =>
        id === formation.id || (name === formation.name && isDeepEqual(slots, formation.slots)),
    );
    if (isKnown) continue;
    const takenNames = getFormations(formation.format, [
      ...device.formations,
      ...addedFormations,
    ]).map(({ name }) => name);
    const name = getUniqueName(formation.name, takenNames, MAX_FORMATION_NAME_LENGTH);
    addedFormations.push({ ...formation, name });
  }
  return addedFormations;
}

/** Adds the contents of file to device. Returns the merged data, and what was added and changed. */
export function mergeBackup(device: DeviceData, file: Backup, options: MergeOptions) {
  const { teams, assignments, usedTeams } = mergeTeams(device, file, options);
  const { matches, ...changes } = mergeMatches(device, file, assignments, options);
  const addedFormations = getAddedFormations(device, file);
  const isDeviceEmpty = usedTeams.length === 0;

  const settings = { ...device.settings };
  const currentTeam =
    device.teams.find(({ id }) => id === settings.currentTeamId) ?? device.teams[0]!;
  const fileCurrent =
    assignments.find(({ fileTeam }) => fileTeam.id === file.settings.currentTeamId) ??
    assignments[0];
  const showsFileTeam = file.kind === 'match' || !usedTeams.includes(currentTeam);
  if (fileCurrent && showsFileTeam && fileCurrent.team.id !== currentTeam.id) {
    settings.currentTeamId = fileCurrent.team.id;
  }
  // Only then does the file hold everything that is on the device.
  if (isDeviceEmpty && file.kind === 'backup') settings.lastBackupAt = file.createdAt;

  const data: DeviceData = {
    teams,
    players: [...device.players, ...changes.addedPlayers.map(({ player }) => player)],
    formations: [...device.formations, ...addedFormations],
    settings,
    matches,
    unreadableRecords: mergeUnreadableRecords(
      device.unreadableRecords,
      file.unreadableRecords,
      matches,
      isDeviceEmpty,
    ),
  };
  // A change of settings alone is no reason to give up the previous restore's kept data.
  const hasChanges = !isDeepEqual({ ...device, ...data, settings: device.settings }, device);
  return { data, hasChanges, assignments, addedFormations, ...changes };
}

/** Returns the data that Replace everything stores. */
export function getReplacementData(file: Backup, nowMs: number): Backup {
  const savedAtMs = Date.parse(file.createdAt);
  return {
    ...file,
    matches: file.matches.map((match) => stopExpiredClock(match, savedAtMs, nowMs)),
  };
}
