import { type Backup, parseBackup, serializeBackup } from '@/domain/backup/backup';
import type { Match } from '@/domain/match/match';
import { createMatchFile } from '@/domain/merge/matchFile';
import { mergeBackup } from '@/domain/merge/mergeBackup';
import { DEFAULT_CHOICES, type DeviceData, type MergeOptions } from '@/domain/merge/mergeTypes';
import type { Player } from '@/domain/squad/player';
import { createTeam } from '@/domain/teams/team';

import { BASE_MS, createPlayerFixtures } from './matchFixtures';
import { createBackupFixture } from './memoryStorage';

/** Throws unless parseBackup accepts text. */
export function parseValidBackup(text: string): Backup {
  const result = parseBackup(text);
  if (!result.ok) throw new Error(`parseBackup refused the file: ${result.reason}`);
  return result.value;
}

/** Returns data as another device reads it from a file. */
export const roundTripBackup = (data: Partial<Backup>) =>
  parseValidBackup(serializeBackup(createBackupFixture(data)));

export function mergeFile(
  device: DeviceData,
  file: Partial<Backup>,
  options?: Partial<MergeOptions>,
) {
  return mergeBackup(device, roundTripBackup(file), {
    ...DEFAULT_CHOICES,
    nowMs: BASE_MS,
    defaultTeamName: 'My team',
    ...options,
  });
}

export function createSentFile(
  { teams, players }: DeviceData,
  match: Match,
  nowMs = BASE_MS,
): Backup {
  const squad = players.filter(({ teamId }) => teamId === match.teamId);
  return createMatchFile(
    match,
    teams.find(({ id }) => id === match.teamId)!,
    squad,
    nowMs,
  );
}

/** Returns a device on which players were typed in separately, under its own ids and team. */
export function createOtherDevice(
  players: Player[] = createPlayerFixtures(),
  teamName = '',
): Backup {
  return createBackupFixture({
    teams: [createTeam('other', teamName)],
    players: players.map((player) => ({ ...player, id: `other-${player.id}`, teamId: 'other' })),
  });
}
