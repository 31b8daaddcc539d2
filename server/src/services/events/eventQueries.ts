import type { AdminEvent, EventQuery } from '@bellpack/domain/api/events';
import type { Page } from '@bellpack/domain/api/paging';
import type { SchoolEvent } from '@bellpack/domain/models/event';
import { getLocalDate, getUtcOffsetMinutes } from '@bellpack/domain/time/timezone';
import { and, desc, eq, gt, gte, lt, lte, or, sql } from 'drizzle-orm';

import type { SchoolContext } from '../../context';
import { buildSearchCondition, fetchPage, requireRow } from '../../db/queries';
import { events } from '../../db/schema/events';
import { convertRowToEvent } from './listVisibleEvents';

export async function listEvents(
  { db, clock, schoolId, timezone }: SchoolContext,
  { timeframe, search, offset }: EventQuery,
): Promise<Page<SchoolEvent>> {
  const now = clock.getNow();
  const today = getLocalDate(now, timezone);
  const isUpcoming = timeframe === 'upcoming';
  const isInTimeframe = isUpcoming
    ? or(gte(events.endsOn, today), gt(events.endsAt, now))
    : or(lt(events.endsOn, today), lte(events.endsAt, now));
  // The current UTC offset is exact enough for a sort key, and PostgreSQL may not know the name in `timezone`.
  const utcOffset = sql`make_interval(mins => ${getUtcOffsetMinutes(now, timezone)})`;
  const localStart = sql`coalesce(${events.startsOn}::timestamp, ${events.startsAt} at time zone 'UTC' + ${utcOffset})`;

  const query = db
    .select()
    .from(events)
    .where(
      and(
        eq(events.schoolId, schoolId),
        isInTimeframe,
        buildSearchCondition(search, [events.title, events.location]),
      ),
    )
    .orderBy(isUpcoming ? localStart : desc(localStart), events.title, events.id);
  const { items, nextOffset } = await fetchPage(query, offset);
  return { items: items.map(convertRowToEvent), nextOffset };
}

export async function getEvent({ db, schoolId }: SchoolContext, eventId: string): Promise<AdminEvent> {
  const rows = await db
    .select()
    .from(events)
    .where(and(eq(events.id, eventId), eq(events.schoolId, schoolId)));
  const row = requireRow(rows);
  return { event: convertRowToEvent(row), version: row.version, isImported: row.externalId !== null };
}
