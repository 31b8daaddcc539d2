import { languagePreferenceSchema, themeSchema } from '@bellpack/domain/models/user';
import { z } from 'zod';

import type { KeyValueStore } from '../adapters/keyValueStore';
import { createJsonTextSchema } from './jsonText';
import { catchStorageFailure } from './storageError';

const PREFERENCES_KEY = 'bellpack.preferences';

const preferencesSchema = z.object({
  theme: themeSchema,
  language: languagePreferenceSchema,
  activeSchoolId: z.string().nullable(),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES: Preferences = { theme: 'system', language: 'system', activeSchoolId: null };

export async function readPreferences(keyValueStore: KeyValueStore): Promise<Preferences> {
  const text = await catchStorageFailure(keyValueStore.getItem(PREFERENCES_KEY));
  return createJsonTextSchema(preferencesSchema).catch(DEFAULT_PREFERENCES).parse(text);
}

export async function writePreferences(
  keyValueStore: KeyValueStore,
  preferences: Preferences,
): Promise<void> {
  await catchStorageFailure(keyValueStore.setItem(PREFERENCES_KEY, JSON.stringify(preferences)));
}
