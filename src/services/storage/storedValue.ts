import { z } from 'zod';

import type { KeyValueStorage } from '@/models/storage';

/** Written with every value. A change to any stored shape raises it and adds a migration. */
const STORAGE_FORMAT_VERSION = 1;

export interface StoredValue<Value> {
  /** Null if the key is absent or its content does not match the schema; the content is kept. */
  readValue: () => Value | null;
  writeValue: (value: Value) => void;
  removeValue: () => void;
}

/** One key of the phone's storage, holding JSON of the form `{formatVersion, value}`. */
export function createStoredValue<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<Value>,
): StoredValue<Value> {
  const envelopeSchema = z.object({
    formatVersion: z.literal(STORAGE_FORMAT_VERSION),
    value: z.unknown(),
  });
  return {
    readValue: () => {
      const json = storage.getString(key);
      if (json === undefined) return null;
      try {
        return schema.parse(envelopeSchema.parse(JSON.parse(json)).value);
      } catch (error) {
        console.warn(`Storage key "${key}" does not match its schema.`, error);
        return null;
      }
    },
    writeValue: (value) =>
      storage.set(key, JSON.stringify({ formatVersion: STORAGE_FORMAT_VERSION, value })),
    removeValue: () => void storage.remove(key),
  };
}
