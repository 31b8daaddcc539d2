import { type Language, selectLanguage } from '@bellpack/domain/localization/localizedText';
import { shallow } from 'zustand/vanilla/shallow';

import type { Adapters } from '../adapters/adapters';
import { type Preferences, writePreferences } from '../storage/preferenceStorage';
import type { AppStore } from './store/appStore';

export interface PreferenceService {
  switchSchool(schoolId: string): void;
  /** Returns the app's language, with `system` resolved from the device's settings. */
  getLanguage(): Language;
}

/** Copies the user's theme and language to the device's preferences, so that they also apply when signed out. */
export function createPreferenceService(
  { keyValueStore, locale }: Adapters,
  store: AppStore,
): PreferenceService {
  function updatePreferences(patch: Partial<Preferences>): void {
    const preferences = { ...store.getState().preferences, ...patch };
    if (shallow(preferences, store.getState().preferences)) return;
    store.updateState({ preferences });
    void writePreferences(keyValueStore, preferences);
  }

  store.subscribe(({ account }) => {
    if (account) updatePreferences({ theme: account.user.theme, language: account.user.language });
  });

  return {
    switchSchool: (schoolId) => updatePreferences({ activeSchoolId: schoolId }),
    getLanguage() {
      const { language } = store.getState().preferences;
      return language === 'system' ? selectLanguage(locale.getSettings().languageTags) : language;
    },
  };
}
