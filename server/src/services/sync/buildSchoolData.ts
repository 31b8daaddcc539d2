import type { SchoolData } from '@bellpack/domain/models/syncData';
import { addCalendarDays, type CalendarDate, type DateRange } from '@bellpack/domain/time/calendarDate';

import type { MemberContext } from '../../context';
import { listInbox } from '../announcements/listInbox';
import { listCalendarDays, loadSchoolCalendar } from '../calendar/loadSchoolCalendar';
import { listActiveClubs } from '../clubs/listActiveClubs';
import { listVisibleEvents } from '../events/listVisibleEvents';

const PAST_DAY_COUNT = 45;
const CALENDAR_FUTURE_DAY_COUNT = 370;
const EVENT_FUTURE_DAY_COUNT = 120;

/** The result must depend only on the school, the member's roles and `today`, because members share it. */
export async function buildSchoolData(context: MemberContext, today: CalendarDate): Promise<SchoolData> {
  const startsOn = addCalendarDays(today, -PAST_DAY_COUNT);
  const calendarWindow = { startsOn, endsOn: addCalendarDays(today, CALENDAR_FUTURE_DAY_COUNT) };
  const eventWindow = { startsOn, endsOn: addCalendarDays(today, EVENT_FUTURE_DAY_COUNT) };
  const inbox = await listInbox(context, 0);
  return {
    ...(await loadSchoolCalendar(context, calendarWindow)),
    calendarWindow,
    eventWindow,
    events: await listVisibleEvents(context, eventWindow),
    clubs: await listActiveClubs(context),
    announcements: inbox.items,
    hasOlderAnnouncements: inbox.nextOffset !== null,
  };
}

/** Serves dates outside the windows of the school data. */
export async function getCalendarRange(
  context: MemberContext,
  range: DateRange,
): Promise<Pick<SchoolData, 'calendarDays' | 'events'>> {
  return {
    calendarDays: await listCalendarDays(context, range),
    events: await listVisibleEvents(context, range),
  };
}
