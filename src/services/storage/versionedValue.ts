import type { KeyValueStorage } from './keyValueStorage';

const STORAGE_FORMAT_VERSION = 1;

/** Returns the data at `key`, or null when absent. Throws on invalid JSON or another version. */
export async function readVersionedValue(storage: KeyValueStorage, key: string): Promise<unknown> {
  const text = await storage.getItem(key);
  if (text === null) return null;
  const { version, data } = JSON.parse(text) as { version?: unknown; data?: unknown };
  if (version !== STORAGE_FORMAT_VERSION) {
    throw new Error(
      `${key} has format version ${String(version)}, expected ${STORAGE_FORMAT_VERSION}`,
    );
  }
  return data;
}

export function writeVersionedValue(
  storage: KeyValueStorage,
  key: string,
  data: unknown,
): Promise<void> {
  return storage.setItem(key, JSON.stringify({ version: STORAGE_FORMAT_VERSION, data }));
}
