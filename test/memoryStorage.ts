import type { Backup } from '@/domain/backup/backup';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { createTeam } from '@/domain/teams/team';
import type { KeyValueStorage } from '@/services/services';
import { getHeadKey } from '@/services/storage/keys';
import { restoreDataset } from '@/services/storage/restore';

import { BASE_MS, createPlayerFixtures, TEAM_ID } from './matchFixtures';

export type StorageEntries = Record<string, string>;

/** Returns a storage that reads and mutates entries. */
export function createMemoryStorage(entries: StorageEntries = {}): KeyValueStorage {
  return {
    getAllKeys: async () => Object.keys(entries),
    getItem: async (key) => entries[key] ?? null,
    setItem: async (key, value) => void (entries[key] = value),
    multiRemove: async (keys) => keys.forEach((key) => delete entries[key]),
  };
}

export function createBackupFixture(fields: Partial<Backup> = {}): Backup {
  return {
    kind: 'backup',
    createdAt: new Date(BASE_MS).toISOString(),
    teams: [createTeam(TEAM_ID)],
    players: createPlayerFixtures(),
    formations: [],
    settings: DEFAULT_SETTINGS,
    matches: [],
    unreadableRecords: [],
    ...fields,
  };
}

/** Returns the entries of an installation that holds fields and has never been restored. */
export async function createStorageEntries(fields: Partial<Backup> = {}): Promise<StorageEntries> {
  const entries: StorageEntries = {};
  await restoreDataset(createMemoryStorage(entries), createBackupFixture(fields));
  delete entries[getHeadKey({ revision: 1, datasetId: 1, previousDatasetId: 0 })];
  return Object.fromEntries(
    Object.entries(entries).map(([key, value]) => [
      key.replace('sevenline:1:', 'sevenline:0:'),
      value,
    ]),
  );
}
