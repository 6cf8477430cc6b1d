import * as SecureStore from 'expo-secure-store';

import type { KeyValueStorage } from './key-value-storage';

// Some iOS releases refuse values over 2,048 bytes, and a code point takes up to 4.
const CHUNK_PATTERN = /[^]{1,500}/gu;

// The location task reads the session while the phone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** SecureStore accepts only `[\w.-]` in a key, and Firebase's keys contain `:` and `[`. */
function getChunkKey(key: string, version: number, index: number): string {
  return `${key.replace(/[^\w.-]/g, '_')}.${version}.${index}`;
}

/**
 * Android's keystore can fail to decrypt an entry on every launch. Firebase Auth never finishes
 * initializing if its storage rejects, so an unreadable chunk counts as missing.
 */
function readChunk(chunkKey: string): Promise<string | null> {
  return SecureStore.getItemAsync(chunkKey, OPTIONS).catch((error: unknown) => {
    console.error('Reading from secure storage failed.', error);
    return null;
  });
}

/**
 * Stores values in the keychain or keystore, in chunks. The list of a value's chunk keys goes in
 * `manifestStorage`, and is written last, so an interrupted write leaves the previous value. That
 * list is deleted with the app, so a reinstall starts signed out although keychain entries survive.
 */
export function createSecureStorage(manifestStorage: KeyValueStorage): KeyValueStorage {
  async function getChunkKeys(key: string): Promise<string[]> {
    return (await manifestStorage.getItem(key))?.split(',') ?? [];
  }

  async function deleteChunks(chunkKeys: string[]) {
    await Promise.all(chunkKeys.map((chunkKey) => SecureStore.deleteItemAsync(chunkKey, OPTIONS)));
  }

  return {
    async getItem(key) {
      const chunkKeys = await getChunkKeys(key);
      const chunks = await Promise.all(chunkKeys.map(readChunk));
      // A backup restored on another phone has the manifest without the chunks.
      return chunks.length === 0 || chunks.includes(null) ? null : chunks.join('');
    },

    async setItem(key, value) {
      const previousChunkKeys = await getChunkKeys(key);
      const version = previousChunkKeys.includes(getChunkKey(key, 0, 0)) ? 1 : 0;
      const chunkKeys = await Promise.all(
        (value.match(CHUNK_PATTERN) ?? ['']).map(async (chunk, index) => {
          const chunkKey = getChunkKey(key, version, index);
          await SecureStore.setItemAsync(chunkKey, chunk, OPTIONS);
          return chunkKey;
        }),
      );
      await manifestStorage.setItem(key, chunkKeys.join(','));
      await deleteChunks(previousChunkKeys);
    },

    async removeItem(key) {
      const chunkKeys = await getChunkKeys(key);
      await manifestStorage.removeItem(key);
      await deleteChunks(chunkKeys);
    },
  };
}
