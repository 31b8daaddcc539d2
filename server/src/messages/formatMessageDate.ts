import type { Language } from '@bellpack/domain/localization/localizedText';
import type { CalendarDate, DateRange } from '@bellpack/domain/time/calendarDate';

export function formatMessageDate(date: CalendarDate, language: Language): string {
  return new Intl.DateTimeFormat(language, { dateStyle: 'medium', timeZone: 'UTC' }).format(new Date(date));
}

export function formatMessageDateRange({ startsOn, endsOn }: DateRange, language: Language): string {
  const startText = formatMessageDate(startsOn, language);
  return startsOn === endsOn ? startText : `${startText} – ${formatMessageDate(endsOn, language)}`;
}
