import type { z } from 'zod';

import type { KeyValueStorage } from './secureStorage';

export interface SavedValue<Value> {
  /** Resolves to null when the value is absent or unreadable. */
  read: () => Promise<Value | null>;
  /** Null removes the value. A failure is logged: the app runs on without it. */
  write: (value: Value | null) => Promise<void>;
}

/** One JSON value in `storage`. Writes are applied in the order of the calls. */
export function createSavedValue<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<Value>,
): SavedValue<Value> {
  let lastWrite = Promise.resolve();
  return {
    read: async () => {
      try {
        const json = await storage.getItem(key);
        return json === null ? null : schema.parse(JSON.parse(json));
      } catch (error) {
        console.warn(`Reading "${key}" failed`, error);
        return null;
      }
    },
    write: (value) => {
      lastWrite = lastWrite
        .then(() =>
          value === null ? storage.removeItem(key) : storage.setItem(key, JSON.stringify(value)),
        )
        .catch((error: unknown) => console.warn(`Writing "${key}" failed`, error));
      return lastWrite;
    },
  };
}
