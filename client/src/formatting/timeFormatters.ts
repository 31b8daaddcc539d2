import type { Language } from '@bellpack/domain/localization/localizedText';
import {
  convertMinutesToTime,
  type TimeRange,
  type WallClockTime,
} from '@bellpack/domain/time/wallClockTime';

const MERIDIEMS: Record<Language, { am: string; pm: string }> = {
  en: { am: 'AM', pm: 'PM' },
  es: { am: 'a.m.', pm: 'p.m.' },
};

export interface TimeFormatters {
  /** "1:45 PM" or "13:45" */
  formatTime: (time: WallClockTime) => string;
  /** "1:45" or "13:45" */
  formatShortTime: (time: WallClockTime) => string;
  /** "12:15 – 1:45 PM" or "11:35 AM – 12:10 PM" */
  formatTimeRange: (range: TimeRange) => string;
  /** "8 AM" or "08:00" */
  formatHour: (hourOfDay: number) => string;
}

export function createTimeFormatters(language: Language, uses24HourClock: boolean): TimeFormatters {
  function getMeridiem(time: WallClockTime): string {
    return MERIDIEMS[language][time < '12:00' ? 'am' : 'pm'];
  }

  function formatShortTime(time: WallClockTime): string {
    return uses24HourClock ? time : `${Number(time.slice(0, 2)) % 12 || 12}${time.slice(2)}`;
  }

  function formatTime(time: WallClockTime): string {
    return uses24HourClock ? time : `${formatShortTime(time)} ${getMeridiem(time)}`;
  }

  function formatTimeRange({ start, end }: TimeRange): string {
    const startText = getMeridiem(start) === getMeridiem(end) ? formatShortTime(start) : formatTime(start);
    return `${startText} – ${formatTime(end)}`;
  }

  function formatHour(hourOfDay: number): string {
    const time = convertMinutesToTime((hourOfDay % 24) * 60);
    return uses24HourClock ? time : formatTime(time).replace(':00', '');
  }

  return { formatTime, formatShortTime, formatTimeRange, formatHour };
}
