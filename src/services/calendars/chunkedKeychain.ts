import type { KeyValueStorage } from '../storage/keyValueStorage';

/** A keychain cannot list its keys, and a key must match `[\w.-]+`. */
export type Keychain = Omit<KeyValueStorage, 'getAllKeys'>;

/** A keychain value over about 2 KB can fail, and Microsoft's tokens have no length limit. */
const CHUNK_LENGTH = 1800;
const SLOTS = ['a', 'b'] as const;

/**
 * Returns a keychain for ASCII values of any length. A value is written to the unused one of two
 * slots before its key points there, so an interrupted write leaves the previous value readable.
 */
export function createChunkedKeychain(keychain: Keychain): Keychain {
  async function readChunks(slotKey: string): Promise<string[]> {
    const chunks: string[] = [];
    for (;;) {
      const chunk = await keychain.getItem(`${slotKey}.${chunks.length}`);
      if (chunk === null) return chunks;
      chunks.push(chunk);
    }
  }

  /** Removes the last chunk first, so that `readChunks` finds what an interruption leaves. */
  async function removeChunks(slotKey: string): Promise<void> {
    const chunkCount = (await readChunks(slotKey)).length;
    for (let index = chunkCount - 1; index >= 0; index -= 1) {
      await keychain.removeItem(`${slotKey}.${index}`);
    }
  }

  return {
    async getItem(key) {
      const slot = await keychain.getItem(key);
      return slot === null ? null : (await readChunks(`${key}.${slot}`)).join('');
    },
    async setItem(key, value) {
      const isFirstSlotUsed = (await keychain.getItem(key)) === SLOTS[0];
      const [usedSlot, freeSlot] = isFirstSlotUsed ? SLOTS : [SLOTS[1], SLOTS[0]];
      await removeChunks(`${key}.${freeSlot}`);
      for (let index = 0; index * CHUNK_LENGTH < value.length; index += 1) {
        const chunk = value.slice(index * CHUNK_LENGTH, (index + 1) * CHUNK_LENGTH);
        await keychain.setItem(`${key}.${freeSlot}.${index}`, chunk);
      }
      await keychain.setItem(key, freeSlot);
      await removeChunks(`${key}.${usedSlot}`);
    },
    async removeItem(key) {
      await keychain.removeItem(key);
      for (const slot of SLOTS) await removeChunks(`${key}.${slot}`);
    },
  };
}
