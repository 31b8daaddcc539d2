import type { SchoolEvent } from '@bellpack/domain/models/event';
import { convertToLocalDateTime } from '@bellpack/domain/time/timezone';
import { eq } from 'drizzle-orm';

import type { SchoolContext } from '../../context';
import { events } from '../../db/schema/events';
import { convertRowToEvent, sortEvents } from '../events/listVisibleEvents';

/** `start` and `end` are school-local: `2027-01-12T19:00`, or inclusive dates if the event is all-day. */
interface ExportedEvent extends Pick<SchoolEvent, 'title' | 'description' | 'location' | 'allDay'> {
  start: string;
  end: string;
}

function formatLocalDateTime(instant: string, timezone: string): string {
  const { date, time } = convertToLocalDateTime(new Date(instant), timezone);
  return `${date}T${time}`;
}

export async function exportEvents({ db, schoolId, timezone }: SchoolContext): Promise<ExportedEvent[]> {
  const rows = await db
    .select()
    .from(events)
    .where(eq(events.schoolId, schoolId))
    .orderBy(events.title, events.externalId);
  return sortEvents(rows.map(convertRowToEvent), timezone).map((event) => ({
    title: event.title,
    description: event.description,
    location: event.location,
    allDay: event.allDay,
    start: event.allDay ? event.startsOn : formatLocalDateTime(event.startsAt, timezone),
    end: event.allDay ? event.endsOn : formatLocalDateTime(event.endsAt, timezone),
  }));
}
