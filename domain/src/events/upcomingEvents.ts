import type { SchoolEvent } from '../models/event';
import { getEventDateRange } from '../schedule/eventDates';
import { type CalendarDate, countDaysBetween, listDatesInRange } from '../time/calendarDate';
import { getLocalDate } from '../time/timezone';

const MAX_LISTED_DATE_COUNT = 7;

interface EventDay {
  date: CalendarDate;
  events: SchoolEvent[];
}

export function hasEventEnded(event: SchoolEvent, now: Date, timezone: string): boolean {
  return event.allDay ? event.endsOn < getLocalDate(now, timezone) : new Date(event.endsAt) <= now;
}

/** An event with more than MAX_LISTED_DATE_COUNT remaining dates is listed only on the first. */
function listUpcomingDates(event: SchoolEvent, today: CalendarDate, timezone: string): CalendarDate[] {
  const { startsOn, endsOn } = getEventDateRange(event, timezone);
  const firstDate = startsOn > today ? startsOn : today;
  if (countDaysBetween(firstDate, endsOn) >= MAX_LISTED_DATE_COUNT) return [firstDate];
  return listDatesInRange({ startsOn: firstDate, endsOn });
}

/** Groups the events that have not ended by school-local date. Each day keeps the order of `events`. */
export function groupUpcomingEvents(events: readonly SchoolEvent[], now: Date, timezone: string): EventDay[] {
  const today = getLocalDate(now, timezone);
  const eventsByDate = new Map<CalendarDate, SchoolEvent[]>();
  for (const event of events) {
    if (hasEventEnded(event, now, timezone)) continue;
    for (const date of listUpcomingDates(event, today, timezone)) {
      eventsByDate.set(date, [...(eventsByDate.get(date) ?? []), event]);
    }
  }
  return [...eventsByDate]
    .map(([date, dayEvents]) => ({ date, events: dayEvents }))
    .sort((first, second) => countDaysBetween(second.date, first.date));
}
