import type { Language, LocalizedText } from '@bellpack/domain/localization/localizedText';
import {
  addCalendarDays,
  type CalendarDate,
  countDaysBetween,
  type DateRange,
  type Weekday,
} from '@bellpack/domain/time/calendarDate';
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { parseISO } from 'date-fns/parseISO';

import { getTranslator } from '../locales/i18n';

const LOCALES = { en: enUS, es };
const REFERENCE_MONDAY: CalendarDate = '2024-01-01';

const PATTERNS = {
  longDate: { en: 'EEEE, MMM d', es: 'EEEE, d MMM' },
  weekdayDate: { en: 'EEE, MMM d', es: 'EEE, d MMM' },
  shortDate: { en: 'MMM d', es: 'd MMM' },
  fullDate: { en: 'MMM d, yyyy', es: 'd MMM yyyy' },
  month: { en: 'MMMM yyyy', es: "MMMM 'de' yyyy" },
  sameMonthRangeStart: { en: 'MMM d', es: 'd' },
  sameMonthRangeEnd: { en: 'd', es: 'd MMM' },
  longWeekday: { en: 'EEEE', es: 'EEEE' },
  shortWeekday: { en: 'EEE', es: 'EEE' },
  narrowWeekday: { en: 'EEEEE', es: 'EEEEE' },
} satisfies Record<string, LocalizedText>;

export interface DateFormatters {
  /** "Tuesday, Jan 12" */
  formatLongDate: (date: CalendarDate) => string;
  /** "Tue, Jan 12" */
  formatWeekdayDate: (date: CalendarDate) => string;
  /** "Jan 12" */
  formatShortDate: (date: CalendarDate) => string;
  /** "Jan 12, 2027" */
  formatFullDate: (date: CalendarDate) => string;
  /** "Today", "Tomorrow", "Yesterday" or "Tue, Jan 12" */
  formatRelativeDate: (date: CalendarDate, today: CalendarDate) => string;
  /** "Jan 11 – 15" */
  formatDateRange: (range: DateRange) => string;
  /** "January 2027" */
  formatMonth: (date: CalendarDate) => string;
  /** "Monday" (the default), "Mon" or "M" */
  formatWeekday: (weekday: Weekday, width?: 'long' | 'short' | 'narrow') => string;
}

export function createDateFormatters(language: Language): DateFormatters {
  const t = getTranslator(language);

  function formatDate(date: CalendarDate, patternName: keyof typeof PATTERNS): string {
    const text = format(parseISO(date), PATTERNS[patternName][language], { locale: LOCALES[language] });
    return text.charAt(0).toUpperCase() + text.slice(1);
  }

  function formatRelativeDate(date: CalendarDate, today: CalendarDate): string {
    const dayOffset = countDaysBetween(today, date);
    if (dayOffset === 0) return t('dates.today');
    if (dayOffset === 1) return t('dates.tomorrow');
    if (dayOffset === -1) return t('dates.yesterday');
    return formatDate(date, 'weekdayDate');
  }

  function formatDateRange({ startsOn, endsOn }: DateRange): string {
    if (startsOn === endsOn) return formatDate(startsOn, 'shortDate');
    if (startsOn.slice(0, 7) === endsOn.slice(0, 7)) {
      return `${formatDate(startsOn, 'sameMonthRangeStart')} – ${formatDate(endsOn, 'sameMonthRangeEnd')}`;
    }
    const patternName = startsOn.slice(0, 4) === endsOn.slice(0, 4) ? 'shortDate' : 'fullDate';
    return `${formatDate(startsOn, patternName)} – ${formatDate(endsOn, patternName)}`;
  }

  return {
    formatLongDate: (date) => formatDate(date, 'longDate'),
    formatWeekdayDate: (date) => formatDate(date, 'weekdayDate'),
    formatShortDate: (date) => formatDate(date, 'shortDate'),
    formatFullDate: (date) => formatDate(date, 'fullDate'),
    formatRelativeDate,
    formatDateRange,
    formatMonth: (date) => formatDate(date, 'month'),
    formatWeekday: (weekday, width = 'long') =>
      formatDate(addCalendarDays(REFERENCE_MONDAY, weekday - 1), `${width}Weekday`),
  };
}
