import type { z } from 'zod';

import type { KeyValueStore } from '../adapters/keyValueStore';
import { createJsonTextSchema } from './jsonText';
import { catchStorageFailure } from './storageError';

/** Resolves to null if the item is missing, unreadable or does not match `valueSchema`. */
export async function readJsonItem<Value>(
  store: KeyValueStore,
  key: string,
  valueSchema: z.ZodType<Value>,
): Promise<Value | null> {
  const text = await catchStorageFailure(store.getItem(key));
  return createJsonTextSchema(valueSchema).safeParse(text).data ?? null;
}

/** Logs a failed write instead of rejecting. */
export async function writeJsonItem(store: KeyValueStore, key: string, value: unknown): Promise<void> {
  await catchStorageFailure(store.setItem(key, JSON.stringify(value)));
}
