import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';

// Storage can be corrupt, full or purged by the system. Everything here can be loaded again from
// the server, so a failure is logged and treated as a miss.

const KEY_PREFIX = 'rafters/cache/v1/';

function logFailure(error: unknown): undefined {
  console.warn('Device cache operation failed', error);
}

export async function readCache<Value>(
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | undefined> {
  try {
    const json = await AsyncStorage.getItem(KEY_PREFIX + key);
    return json === null ? undefined : schema.parse(JSON.parse(json));
  } catch (error) {
    return logFailure(error);
  }
}

export async function writeCache(key: string, value: unknown): Promise<void> {
  await AsyncStorage.setItem(KEY_PREFIX + key, JSON.stringify(value)).catch(logFailure);
}

/** Removes the entries whose key satisfies `shouldRemove`; all of them by default. */
export async function clearCache(
  shouldRemove: (key: string) => boolean = () => true,
): Promise<void> {
  try {
    const storageKeys = await AsyncStorage.getAllKeys();
    await AsyncStorage.multiRemove(
      storageKeys.filter(
        (key) => key.startsWith(KEY_PREFIX) && shouldRemove(key.slice(KEY_PREFIX.length)),
      ),
    );
  } catch (error) {
    logFailure(error);
  }
}
