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
  removeAllCredentials(): Promise<void>;
}

/** All credentials share one key, because a keychain cannot list its keys at sign-out. */
const KEYCHAIN_KEY = 'calendars';

export function createCredentialStore(deviceKeychain: Keychain): CredentialStore {
  const keychain = createChunkedKeychain(deviceKeychain);
  const enqueue = createSerialQueue();

  async function readValues(): Promise<Record<string, string>> {
    return JSON.parse((await keychain.getItem(KEYCHAIN_KEY)) || '{}');
  }

  function getCredential(userId: string, connectionId: string): Credential {
    const valueKey = `${userId}/${connectionId}`;

    function updateValue(getNewValue: (value: string | undefined) => string | undefined) {
      return enqueue(async () => {
        const values = await readValues();
        const newValue = getNewValue(values[valueKey]);
        if (newValue === values[valueKey]) return;
        // JSON omits an undefined value.
        const json = JSON.stringify({ ...values, [valueKey]: newValue });
        if (json === '{}') await keychain.removeItem(KEYCHAIN_KEY);
        else await keychain.setItem(KEYCHAIN_KEY, json);
      });
    }

    return {
      read: async () => (await enqueue(readValues))[valueKey] ?? null,
      write: (value) => updateValue(() => value),
      replace: (oldValue, newValue) =>
        updateValue((value) => (value === oldValue ? newValue : value)),
      remove: () => updateValue(() => undefined),
    };
  }

  return {
    getCredential,
    removeAllCredentials: () => enqueue(() => keychain.removeItem(KEYCHAIN_KEY)),
  };
}
