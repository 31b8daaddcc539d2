import type { Language } from '@bellpack/domain/localization/localizedText';
import { convertToLocalDateTime, getLocalDate } from '@bellpack/domain/time/timezone';

import { createDateFormatters, type DateFormatters } from './dateFormatters';
import { createSchoolFormatters, type SchoolFormatters } from './schoolFormatters';
import { createTimeFormatters, type TimeFormatters } from './timeFormatters';

interface FormatSettings {
  language: Language;
  uses24HourClock: boolean;
  /** The timezone in which instants are shown. */
  timezone: string;
}

export interface Formatters extends TimeFormatters, DateFormatters, SchoolFormatters {
  /** "Jan 12, 2027, 7:52 AM" */
  formatInstant: (instant: Date | string) => string;
  /** "7:52 AM" on the date of `now`, "Jan 12, 7:52 AM" in its year, and otherwise as `formatInstant`. */
  formatRecentInstant: (instant: Date | string, now: Date) => string;
}

export function createFormatters({ language, uses24HourClock, timezone }: FormatSettings): Formatters {
  const timeFormatters = createTimeFormatters(language, uses24HourClock);
  const dateFormatters = createDateFormatters(language);

  function formatInstant(instant: Date | string): string {
    const { date, time } = convertToLocalDateTime(new Date(instant), timezone);
    return `${dateFormatters.formatFullDate(date)}, ${timeFormatters.formatTime(time)}`;
  }

  function formatRecentInstant(instant: Date | string, now: Date): string {
    const { date, time } = convertToLocalDateTime(new Date(instant), timezone);
    const today = getLocalDate(now, timezone);
    if (date === today) return timeFormatters.formatTime(time);
    if (date.slice(0, 4) !== today.slice(0, 4)) return formatInstant(instant);
    return `${dateFormatters.formatShortDate(date)}, ${timeFormatters.formatTime(time)}`;
  }

  return {
    ...timeFormatters,
    ...dateFormatters,
    ...createSchoolFormatters(language),
    formatInstant,
    formatRecentInstant,
  };
}
