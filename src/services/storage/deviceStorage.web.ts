import { del, get, keys, set } from 'idb-keyval';

import type { KeyValueStorage } from './keyValueStorage';

/** IndexedDB, because AsyncStorage on the web is localStorage, which holds only 5 MiB. */
export const deviceStorage: KeyValueStorage = {
  getAllKeys: () => keys<string>(),
  getItem: async (key) => (await get<string>(key)) ?? null,
  setItem: (key, value) => set(key, value),
  removeItem: (key) => del(key),
};
