import { createSerialQueue } from '../serialQueue';
import { createChunkedKeychain, type Keychain } from './chunkedKeychain';

/** What lets this device sync one connection: a refresh token, or a marker for iPhone calendars. */
export interface Credential {
  read(): Promise<string | null>;
  write(value: string): Promise<void>;
  /** Does nothing unless `oldValue` is still stored, so that a late refresh cannot undo a sign-out. */
  replace(oldValue: string, newValue: string): Promise<void>;
  remove(): Promise<void>;
}

export interface CredentialStore {
  getCredential(userId: string, connectionId: string): Credential;
  /** Removes the credentials of `userId` in every workspace. */
  removeUserCredentials(userId: string): Promise<void>;
}

/** A user's credentials share one key, because a keychain cannot list its keys at sign-out. */
function getUserKey(userId: string): string {
  return `calendars.${userId}`;
}

export function createCredentialStore(deviceKeychain: Keychain): CredentialStore {
  const keychain = createChunkedKeychain(deviceKeychain);
  const enqueue = createSerialQueue();

  function getCredential(userId: string, connectionId: string): Credential {
    const key = getUserKey(userId);

    async function readValues(): Promise<Record<string, string>> {
      return JSON.parse((await keychain.getItem(key)) || '{}');
    }

    function updateValue(getNewValue: (value: string | undefined) => string | undefined) {
      return enqueue(async () => {
        const values = await readValues();
        const newValue = getNewValue(values[connectionId]);
        if (newValue === values[connectionId]) return;
        // JSON omits an undefined value.
        const json = JSON.stringify({ ...values, [connectionId]: newValue });
        await (json === '{}' ? keychain.removeItem(key) : keychain.setItem(key, json));
      });
    }

    return {
      read: async () => (await enqueue(readValues))[connectionId] ?? null,
      write: (value) => updateValue(() => value),
      replace: (oldValue, newValue) =>
        updateValue((value) => (value === oldValue ? newValue : value)),
      remove: () => updateValue(() => undefined),
    };
  }

  return {
    getCredential,
    removeUserCredentials: (userId) => enqueue(() => keychain.removeItem(getUserKey(userId))),
  };
}
