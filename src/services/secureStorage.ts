import * as SecureStore from 'expo-secure-store';

export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

/** Some iOS versions reject a value over 2,048 bytes, and a code point takes at most 4. */
const CHUNK_PATTERN = /[\s\S]{1,500}/gu;
/** A backup restored to another device must not carry a session with it. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** SecureStore allows only these characters in a key; Firebase's keys have others. */
function getIndexKey(key: string): string {
  return key.replace(/[^\w.-]/g, '_');
}

async function readChunkKeys(key: string): Promise<string[]> {
  const index = await SecureStore.getItemAsync(getIndexKey(key), OPTIONS);
  return index ? index.split(',') : [];
}

async function deleteChunks(chunkKeys: string[]): Promise<void> {
  await Promise.all(chunkKeys.map((chunkKey) => SecureStore.deleteItemAsync(chunkKey, OPTIONS)));
}

/**
 * The keychain or keystore. A value is stored as chunks and an index of their keys. The index is
 * written last, so a power cut during a write leaves the previous value.
 */
export const secureStorage: KeyValueStorage = {
  getItem: async (key) => {
    const chunkKeys = await readChunkKeys(key);
    const chunks = await Promise.all(
      chunkKeys.map((chunkKey) => SecureStore.getItemAsync(chunkKey, OPTIONS)),
    );
    return chunks.length === 0 || chunks.includes(null) ? null : chunks.join('');
  },

  setItem: async (key, value) => {
    const previousKeys = await readChunkKeys(key);
    const slot = previousKeys[0]?.endsWith('.a0') ? 'b' : 'a';
    const chunkKeys = await Promise.all(
      (value.match(CHUNK_PATTERN) ?? []).map(async (chunk, index) => {
        const chunkKey = `${getIndexKey(key)}.${slot}${index}`;
        await SecureStore.setItemAsync(chunkKey, chunk, OPTIONS);
        return chunkKey;
      }),
    );
    await SecureStore.setItemAsync(getIndexKey(key), chunkKeys.join(','), OPTIONS);
    await deleteChunks(previousKeys);
  },

  removeItem: async (key) => {
    const chunkKeys = await readChunkKeys(key);
    await SecureStore.deleteItemAsync(getIndexKey(key), OPTIONS);
    await deleteChunks(chunkKeys);
  },
};
