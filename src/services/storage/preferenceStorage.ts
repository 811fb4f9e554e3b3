import { z } from 'zod';

import { createSerialQueue } from '../serialQueue';
import { getUserKeyPrefix, type KeyValueStorage } from './keyValueStorage';
import { readVersionedValue, writeVersionedValue } from './versionedValue';

const valuesSchema = z.record(z.string(), z.unknown()).catch({});

export interface PreferenceStorage {
  /** Unreadable preferences load as empty, because each one has a default. */
  read(): Promise<Record<string, unknown>>;
  /** Resolves to whether `values` were saved. */
  write(values: Record<string, unknown>): Promise<boolean>;
}

export function createPreferenceStorage(
  storage: KeyValueStorage,
  userId: string,
): PreferenceStorage {
  const key = `${getUserKeyPrefix(userId)}preferences`;
  const enqueue = createSerialQueue();
  return {
    read: async () => valuesSchema.parse(await readVersionedValue(storage, key).catch(() => null)),
    write: (values) =>
      enqueue(() => writeVersionedValue(storage, key, values)).then(
        () => true,
        () => false,
      ),
  };
}
