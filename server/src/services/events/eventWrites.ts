import type { EventUpdate } from '@bellpack/domain/api/events';
import type { EventInput } from '@bellpack/domain/events/eventInput';
import { convertToInstant, isSupportedInstant } from '@bellpack/domain/time/timezone';
import { eq } from 'drizzle-orm';

import type { SchoolContext } from '../../context';
import { assertVersion, requireRow } from '../../db/queries';
import { events } from '../../db/schema/events';
import { ApiError } from '../../http/apiError';
import { eventMessages } from '../../messages/events';
import { recordScheduleChange } from '../calendar/recordScheduleChange';
import { recordAuditLog, runAdminTransaction } from '../schools/adminTransaction';
import { getEvent } from './eventQueries';

type EventValues = Omit<typeof events.$inferInsert, 'schoolId'>;

function assertSupportedInstant(instant: Date, fieldName: keyof EventInput): void {
  if (!isSupportedInstant(instant)) {
    throw new ApiError('validation_failed', eventMessages.unsupportedDate, fieldName);
  }
}

function buildEventValues(
  { startsOn, endsOn, start, end, ...content }: EventInput,
  timezone: string,
): EventValues {
  if (content.allDay) return { ...content, startsOn, endsOn, startsAt: null, endsAt: null };

  const startsAt = convertToInstant(startsOn, start, timezone);
  const endsAt = convertToInstant(endsOn, end, timezone);
  assertSupportedInstant(startsAt, 'startsOn');
  assertSupportedInstant(endsAt, 'endsOn');
  // A `start` that DST skips moves forward, possibly past `end`.
  if (endsAt < startsAt) throw new ApiError('validation_failed', eventMessages.skippedStartTime, 'start');
  return { ...content, startsOn: null, endsOn: null, startsAt, endsAt };
}

export function createEvent(context: SchoolContext, input: EventInput): Promise<{ id: string }> {
  return runAdminTransaction(context, async (transaction) => {
    const rows = await transaction.db
      .insert(events)
      .values({ ...buildEventValues(input, context.timezone), schoolId: context.schoolId })
      .returning({ id: events.id });
    await recordAuditLog(transaction, eventMessages.created(input.title));
    return requireRow(rows);
  });
}

export function updateEvent(
  context: SchoolContext,
  eventId: string,
  { version, ...input }: EventUpdate,
): Promise<void> {
  return runAdminTransaction(context, async (transaction) => {
    assertVersion(await getEvent(transaction, eventId), version);
    await transaction.db
      .update(events)
      .set({ ...buildEventValues(input, context.timezone), version: version + 1 })
      .where(eq(events.id, eventId));
    await recordScheduleChange(transaction, eventMessages.updated(input.title));
  });
}

export function deleteEvent(context: SchoolContext, eventId: string): Promise<void> {
  return runAdminTransaction(context, async (transaction) => {
    const { event } = await getEvent(transaction, eventId);
    await transaction.db.delete(events).where(eq(events.id, eventId));
    await recordScheduleChange(transaction, eventMessages.deleted(event.title));
  });
}
