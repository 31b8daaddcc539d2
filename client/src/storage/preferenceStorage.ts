import { languagePreferenceSchema, themeSchema } from '@bellpack/domain/models/user';
import { z } from 'zod';

import type { KeyValueStore } from '../adapters/keyValueStore';
import { readJsonItem, writeJsonItem } from './jsonItem';

const PREFERENCES_KEY = 'bellpack.preferences';

const preferencesSchema = z.object({
  theme: themeSchema,
  language: languagePreferenceSchema,
  activeSchoolId: z.string().nullable(),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES: Preferences = { theme: 'system', language: 'system', activeSchoolId: null };

export async function readPreferences(keyValueStore: KeyValueStore): Promise<Preferences> {
  return (await readJsonItem(keyValueStore, PREFERENCES_KEY, preferencesSchema)) ?? DEFAULT_PREFERENCES;
}

export function writePreferences(keyValueStore: KeyValueStore, preferences: Preferences): Promise<void> {
  return writeJsonItem(keyValueStore, PREFERENCES_KEY, preferences);
}
