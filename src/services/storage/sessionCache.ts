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
  const read = (key: string) => readVersionedValue(storage, key).catch(() => null);
  const write = (key: string, data: unknown) =>
    writeVersionedValue(storage, key, data).catch(() => undefined);
  const getWorkspaceIdKey = (userId: string) => `${getUserKeyPrefix(userId)}activeWorkspace`;

  return {
    readUser: async (): Promise<SessionUser | undefined> =>
      userSchema.safeParse(await read(USER_KEY)).data,
    writeUser: (user: SessionUser | null) => write(USER_KEY, user),
    readWorkspaceId: async (userId: string) =>
      z.string().safeParse(await read(getWorkspaceIdKey(userId))).data,
    writeWorkspaceId: (userId: string, workspaceId: string) =>
      write(getWorkspaceIdKey(userId), workspaceId),
  };
}
