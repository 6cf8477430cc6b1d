import type { KeyValueStorage } from './key-value-storage';

/** Everything that the phone stores about a user. A key that is not listed cannot be written. */
const USER_STORAGE_KEYS = ['queryCache', 'chatOutbox'];

export interface UserStorage extends KeyValueStorage {
  /** Deletes the user's data and ignores later writes, such as a throttled save. */
  close(): Promise<void>;
}

export function createUserStorage(storage: KeyValueStorage, userId: string): UserStorage {
  let isClosed = false;

  function getStorageKey(key: string): string {
    if (!USER_STORAGE_KEYS.includes(key)) {
      throw new Error(`The key "${key}" is not in USER_STORAGE_KEYS.`);
    }
    return `user.${userId}.${key}`;
  }

  return {
    getItem: (key) => storage.getItem(getStorageKey(key)),
    removeItem: (key) => storage.removeItem(getStorageKey(key)),
    async setItem(key, value) {
      if (!isClosed) await storage.setItem(getStorageKey(key), value);
    },
    async close() {
      isClosed = true;
      await Promise.all(USER_STORAGE_KEYS.map((key) => storage.removeItem(getStorageKey(key))));
    },
  };
}
