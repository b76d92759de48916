import { createDataStore } from '@/context/dataStore';
import { createFormationActions } from '@/context/formationActions';
import { createSquadActions } from '@/context/squadActions';
import { createTeamActions } from '@/context/teamActions';

import { createMemoryStorage, type StorageEntries } from './memoryStorage';

/** Returns a fully loaded data store over entries, with the actions that change collections. */
export async function loadActions(entries: StorageEntries, storage = createMemoryStorage(entries)) {
  const data = createDataStore(storage);
  await data.loadData();
  await data.waitForHistory();
  return {
    data,
    ...createSquadActions(data),
    ...createTeamActions(data),
    ...createFormationActions(data),
  };
}

export const loadState = async (entries: StorageEntries) =>
  (await loadActions(entries)).data.getState();
