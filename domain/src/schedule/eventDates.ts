import type { SchoolEvent } from '../models/event';
import { type CalendarDate, type DateRange, isDateInRange } from '../time/calendarDate';
import { getLocalDate } from '../time/timezone';

/** Returns the dates in `timezone` that `event` occupies. An event that ends at midnight excludes the date that begins then. */
export function getEventDateRange(event: SchoolEvent, timezone: string): DateRange {
  if (event.allDay) return { startsOn: event.startsOn, endsOn: event.endsOn };
  const startMilliseconds = Date.parse(event.startsAt);
  const lastMilliseconds = Math.max(startMilliseconds, Date.parse(event.endsAt) - 1);
  return {
    startsOn: getLocalDate(new Date(startMilliseconds), timezone),
    endsOn: getLocalDate(new Date(lastMilliseconds), timezone),
  };
}

/** Returns the events that occupy `date`, in the order of `events`. */
export function filterEventsByDate(
  events: readonly SchoolEvent[],
  date: CalendarDate,
  timezone: string,
): SchoolEvent[] {
  return events.filter((event) => isDateInRange(date, getEventDateRange(event, timezone)));
}
