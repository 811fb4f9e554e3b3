import { z } from 'zod';

import type { SessionUser } from '../authentication';
import { getUserKeyPrefix, type KeyValueStorage } from './keyValueStorage';
import { readVersionedValue, writeVersionedValue } from './versionedValue';

const USER_KEY = 'daystint/session';
const userSchema = z.object({ id: z.string(), email: z.string() });

/**
 * Remembers the signed-in user and their workspace, so that a launch never waits for the network.
 * A failed read or write is a cache miss: Firebase Authentication still reports the user.
 */
export function createSessionCache(storage: KeyValueStorage) {
  const readValue = (key: string) => readVersionedValue(storage, key).catch(() => null);
  const writeValue = (key: string, data: unknown) =>
    writeVersionedValue(storage, key, data).catch(() => undefined);
  const getWorkspaceIdKey = (userId: string) => `${getUserKeyPrefix(userId)}activeWorkspace`;

  return {
    readUser: async (): Promise<SessionUser | undefined> =>
      userSchema.safeParse(await readValue(USER_KEY)).data,
    writeUser: (user: SessionUser | null) => writeValue(USER_KEY, user),
    readWorkspaceId: async (userId: string) =>
      z.string().safeParse(await readValue(getWorkspaceIdKey(userId))).data,
    writeWorkspaceId: (userId: string, workspaceId: string) =>
      writeValue(getWorkspaceIdKey(userId), workspaceId),
  };
}
