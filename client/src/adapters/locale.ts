import type { Weekday } from '@bellpack/domain/time/calendarDate';
import { getCalendars, getLocales } from 'expo-localization';
import { AppState } from 'react-native';

export interface LocaleSettings {
  /** In the user's order of preference. */
  languageTags: string[];
  timezone: string;
  uses24HourClock: boolean;
  firstWeekday: Weekday;
}

export interface LocaleAdapter {
  getSettings(): LocaleSettings;
}

/** expo-localization numbers the weekdays from Sunday, which is 1. */
function convertToIsoWeekday(sundayBasedWeekday: number): Weekday {
  return sundayBasedWeekday === 1 ? 7 : sundayBasedWeekday - 1;
}

function readSettings(): LocaleSettings {
  const [calendar] = getCalendars();
  return {
    languageTags: getLocales().map((locale) => locale.languageTag),
    timezone: calendar.timeZone ?? 'UTC',
    uses24HourClock: calendar.uses24hourClock ?? false,
    firstWeekday: convertToIsoWeekday(calendar.firstWeekday ?? 1),
  };
}

// Each row that formats a time reads the settings on every render, and the native calls block. The user
// leaves the app to change a setting.
let cachedSettings: LocaleSettings | null = null;
AppState.addEventListener('change', () => {
  cachedSettings = null;
});

export const nativeLocale: LocaleAdapter = { getSettings: () => (cachedSettings ??= readSettings()) };
