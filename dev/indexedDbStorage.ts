import { delMany, get, keys, set } from 'idb-keyval';

import type { KeyValueStorage } from '@/services/services';

export const indexedDbStorage: KeyValueStorage = {
  getAllKeys: () => keys<string>(),
  getItem: async (key) => (await get<string>(key)) ?? null,
  setItem: (key, value) => set(key, value),
  multiRemove: (removedKeys) => delMany([...removedKeys]),
};
