import type { KeyValueStorage } from '../../src/services/storage/keyValueStorage';

export class FakeStorage implements KeyValueStorage {
  readonly values = new Map<string, string>();
  readonly readKeys: string[] = [];
  readonly writtenKeys: string[] = [];
  shouldFailWrite: (key: string) => boolean = () => false;

  async getAllKeys() {
    return [...this.values.keys()];
  }

  async getItem(key: string) {
    this.readKeys.push(key);
    return this.values.get(key) ?? null;
  }

  async setItem(key: string, value: string) {
    if (this.shouldFailWrite(key)) throw new Error(`Simulated write failure for key ${key}`);
    this.writtenKeys.push(key);
    this.values.set(key, value);
  }

  async removeItem(key: string) {
    this.values.delete(key);
  }
}
