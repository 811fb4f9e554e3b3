import { z } from 'zod';

import { createSerialQueue } from '../serialQueue';
import { getUserKeyPrefix, type KeyValueStorage } from './keyValueStorage';
import { readVersionedValue, writeVersionedValue } from './versionedValue';

const valuesSchema = z.record(z.string(), z.unknown()).catch({});

export interface PreferenceStorage {
  /** Unreadable preferences load as empty, because each one has a default. */
  read(): Promise<Record<string, unknown>>;
  /**
   * Merges `values` into the stored ones, which the caller lacks after a failed `read`. Resolves to
   * whether they were saved.
   */
  write(values: Record<string, unknown>): Promise<boolean>;
}

export function createPreferenceStorage(
  storage: KeyValueStorage,
  userId: string,
): PreferenceStorage {
  const key = `${getUserKeyPrefix(userId)}preferences`;
  const enqueue = createSerialQueue();

  /** Rejects when the storage fails. Text that is not JSON holds nothing to keep. */
  async function readValues(): Promise<Record<string, unknown>> {
    try {
      return valuesSchema.parse(await readVersionedValue(storage, key));
    } catch (error) {
      if (error instanceof SyntaxError) return {};
      throw error;
    }
  }

  async function mergeValues(values: Record<string, unknown>): Promise<void> {
    await writeVersionedValue(storage, key, { ...(await readValues()), ...values });
  }

  return {
    read: () => readValues().catch(() => ({})),
    write: (values) =>
      enqueue(() => mergeValues(values)).then(
        () => true,
        () => false,
      ),
  };
}
