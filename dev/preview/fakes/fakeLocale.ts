import type { LocaleAdapter, LocaleSettings } from '@bellpack/client/src/adapters/locale';

interface FakeLocale extends LocaleAdapter {
  updateSettings(patch: Partial<LocaleSettings>): void;
}

export function createFakeLocale(initialSettings: LocaleSettings): FakeLocale {
  let settings = initialSettings;
  return {
    getSettings: () => settings,
    updateSettings(patch) {
      settings = { ...settings, ...patch };
    },
  };
}
