import { type SchoolEvent, schoolEventSchema } from '@bellpack/domain/models/event';
import { addCalendarDays, type DateRange } from '@bellpack/domain/time/calendarDate';
import { convertToInstant } from '@bellpack/domain/time/timezone';
import { and, arrayOverlaps, eq, gte, lt, lte, or } from 'drizzle-orm';

import type { MemberContext } from '../../context';
import { events } from '../../db/schema/events';

export function convertRowToEvent(row: typeof events.$inferSelect): SchoolEvent {
  return schoolEventSchema.parse({
    ...row,
    startsAt: row.startsAt?.toISOString(),
    endsAt: row.endsAt?.toISOString(),
  });
}

/** Returns `schoolEvents` by start, with an all-day event starting at midnight in `timezone`. */
export function sortEvents(schoolEvents: SchoolEvent[], timezone: string): SchoolEvent[] {
  const getStartMilliseconds = (event: SchoolEvent): number =>
    event.allDay ? convertToInstant(event.startsOn, '00:00', timezone).getTime() : Date.parse(event.startsAt);
  return schoolEvents.toSorted((first, second) => getStartMilliseconds(first) - getStartMilliseconds(second));
}

/** Returns the events for the member's roles that overlap `range`, sorted by start. */
export async function listVisibleEvents(
  { db, schoolId, roles, timezone }: MemberContext,
  range: DateRange,
): Promise<SchoolEvent[]> {
  const rangeStart = convertToInstant(range.startsOn, '00:00', timezone);
  const rangeEnd = convertToInstant(addCalendarDays(range.endsOn, 1), '00:00', timezone);
  const isInRange = or(
    and(gte(events.endsOn, range.startsOn), lte(events.startsOn, range.endsOn)),
    and(gte(events.endsAt, rangeStart), lt(events.startsAt, rangeEnd)),
  );
  const rows = await db
    .select()
    .from(events)
    .where(and(eq(events.schoolId, schoolId), arrayOverlaps(events.audienceRoles, roles), isInRange))
    .orderBy(events.title, events.id);
  return sortEvents(rows.map(convertRowToEvent), timezone);
}
