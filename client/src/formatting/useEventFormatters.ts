import type { SchoolEvent } from '@bellpack/domain/models/event';
import { getEventDateRange } from '@bellpack/domain/schedule/eventDates';
import { type CalendarDate, countDaysBetween, getWeekday } from '@bellpack/domain/time/calendarDate';
import { convertToLocalDateTime, type LocalDateTime } from '@bellpack/domain/time/timezone';
import { useTranslation } from 'react-i18next';

import { useActiveSchool } from '../hooks/useActiveSchool';
import { useSchoolToday } from '../hooks/useSchoolToday';
import { joinDetails } from './joinDetails';
import { useFormatters } from './useFormatters';

/** A date outside the current year includes its year. */
interface EventFormatters {
  /** "Tuesday, Jan 12" */
  formatDay: (date: CalendarDate) => string;
  /** "Tuesday, Jan 12" or "Tue, Jan 19 – Thu, Jan 21" */
  formatEventDates: (event: SchoolEvent) => string;
  /** "All day", "7:00 – 8:30 PM" or, across dates, "Fri 6:00 PM – Sun 2:00 PM" */
  formatEventTimes: (event: SchoolEvent) => string;
  /** The part of `event` on `date`, such as "From 6:00 PM · Day 1 of 3". */
  formatTimesOnDate: (event: SchoolEvent, date: CalendarDate) => string;
}

export function useEventFormatters(): EventFormatters {
  const { t } = useTranslation(['events', 'common']);
  const { formatFullDate, formatLongDate, formatTime, formatTimeRange, formatWeekday, formatWeekdayDate } =
    useFormatters();
  const { timezone } = useActiveSchool().schoolData.school;
  const currentYear = useSchoolToday().slice(0, 4);

  function getLocalDateTime(instant: string): LocalDateTime {
    return convertToLocalDateTime(new Date(instant), timezone);
  }

  function formatWeekdayTime({ date, time }: LocalDateTime): string {
    return `${formatWeekday(getWeekday(date), 'short')} ${formatTime(time)}`;
  }

  function formatDay(date: CalendarDate): string {
    if (date.startsWith(currentYear)) return formatLongDate(date);
    return `${formatWeekday(getWeekday(date))}, ${formatFullDate(date)}`;
  }

  function formatEventDates(event: SchoolEvent): string {
    const { startsOn, endsOn } = getEventDateRange(event, timezone);
    if (startsOn === endsOn) return formatDay(startsOn);
    const isInCurrentYear = startsOn.startsWith(currentYear) && endsOn.startsWith(currentYear);
    const formatDate = isInCurrentYear ? formatWeekdayDate : formatFullDate;
    return `${formatDate(startsOn)} – ${formatDate(endsOn)}`;
  }

  function formatEventTimes(event: SchoolEvent): string {
    if (event.allDay) return t('common:dates.allDay');
    const { startsOn, endsOn } = getEventDateRange(event, timezone);
    const start = getLocalDateTime(event.startsAt);
    const end = getLocalDateTime(event.endsAt);
    if (startsOn !== endsOn) return `${formatWeekdayTime(start)} – ${formatWeekdayTime(end)}`;
    if (event.startsAt === event.endsAt) return formatTime(start.time);
    return formatTimeRange({ start: start.time, end: end.time });
  }

  function formatPartialTimes(event: SchoolEvent, date: CalendarDate): string {
    if (event.allDay) return t('common:dates.allDay');
    const start = getLocalDateTime(event.startsAt);
    const end = getLocalDateTime(event.endsAt);
    if (date === start.date) return t('timing.from', { time: formatTime(start.time) });
    if (date === end.date) return t('timing.until', { time: formatTime(end.time) });
    return t('common:dates.allDay');
  }

  function formatTimesOnDate(event: SchoolEvent, date: CalendarDate): string {
    const { startsOn, endsOn } = getEventDateRange(event, timezone);
    if (startsOn === endsOn) return formatEventTimes(event);
    const dayNumber = countDaysBetween(startsOn, date) + 1;
    const dayCount = countDaysBetween(startsOn, endsOn) + 1;
    return joinDetails(formatPartialTimes(event, date), t('timing.dayOfEvent', { dayNumber, dayCount }));
  }

  return { formatDay, formatEventDates, formatEventTimes, formatTimesOnDate };
}
