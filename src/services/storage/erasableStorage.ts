import type { KeyValueStorage } from './keyValueStorage';

export interface ErasableStorage extends KeyValueStorage {
  /** Removes every key under `keyPrefix`, and discards later writes there from work still in flight. */
  erasePrefix(keyPrefix: string): Promise<void>;
}

export function createErasableStorage(storage: KeyValueStorage): ErasableStorage {
  const erasedPrefixes: string[] = [];
  const runningWrites = new Set<Promise<void>>();

  return {
    getAllKeys: () => storage.getAllKeys(),
    getItem: (key) => storage.getItem(key),
    removeItem: (key) => storage.removeItem(key),
    async setItem(key, value) {
      if (erasedPrefixes.some((prefix) => key.startsWith(prefix))) return;
      const write = storage.setItem(key, value);
      runningWrites.add(write);
      await write.finally(() => runningWrites.delete(write));
    },
    async erasePrefix(keyPrefix) {
      erasedPrefixes.push(keyPrefix);
      await Promise.allSettled([...runningWrites]);
      const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
      await Promise.all(keys.map((key) => storage.removeItem(key)));
    },
  };
}
