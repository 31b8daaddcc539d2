import type { SchoolSettings, SchoolSettingsInput } from '@bellpack/domain/api/schools';
import { convertToInstant, convertToLocalDateTime, isSupportedInstant } from '@bellpack/domain/time/timezone';
import { and, eq, gte } from 'drizzle-orm';

import type { SchoolContext } from '../../context';
import { buildBulkUpdate } from '../../db/bulkStatements';
import { assertVersion } from '../../db/queries';
import { events } from '../../db/schema/events';
import { schools } from '../../db/schema/schools';
import { schoolSettingsMessages } from '../../messages/schoolSettings';
import { moveAnnouncementsToTimezone } from '../announcements/manageAnnouncements';
import { getSchool } from '../calendar/loadSchoolCalendar';
import { recordScheduleChange } from '../calendar/recordScheduleChange';
import { encodeImage } from '../images/encodeImage';
import { replaceImage } from '../images/replaceImage';
import { recordAuditLog, runAdminTransaction } from './adminTransaction';
import { assertKnownHolidayRegion, getHolidayRegions } from './holidayFeed';
import { refreshSchoolHolidays } from './refreshHolidays';

export async function getSchoolSettings(context: SchoolContext): Promise<SchoolSettings> {
  const school = await getSchool(context);
  const regions = Object.entries(await getHolidayRegions(school.countryCode))
    .map(([code, name]) => ({ code, name }))
    .sort((first, second) => first.name.localeCompare(second.name, context.language));
  return { ...school, regions };
}

/** Gives upcoming timed events the same wall-clock start and duration in `newTimezone`, as bells have. */
async function moveEventsToTimezone(
  { db, clock, schoolId }: SchoolContext,
  oldTimezone: string,
  newTimezone: string,
): Promise<void> {
  const upcomingEvents = await db
    .select()
    .from(events)
    .where(and(eq(events.schoolId, schoolId), gte(events.endsAt, clock.getNow())));
  const movedEvents = upcomingEvents.flatMap((event) => {
    if (!event.startsAt || !event.endsAt) return [];
    const { date, time } = convertToLocalDateTime(event.startsAt, oldTimezone);
    const startsAt = convertToInstant(date, time, newTimezone);
    const endsAt = new Date(startsAt.getTime() + event.endsAt.getTime() - event.startsAt.getTime());
    return isSupportedInstant(startsAt) && isSupportedInstant(endsAt)
      ? { id: event.id, startsAt, endsAt }
      : [];
  });
  if (movedEvents.length > 0) await db.execute(buildBulkUpdate(events, movedEvents, ['id']));
}

export function updateSchoolSettings(context: SchoolContext, input: SchoolSettingsInput): Promise<void> {
  return runAdminTransaction(context, async (transaction) => {
    const school = await getSchool(transaction);
    assertVersion(school, input.version);
    await assertKnownHolidayRegion({ countryCode: school.countryCode, regionCode: input.regionCode });

    await transaction.db
      .update(schools)
      .set({ ...input, version: input.version + 1 })
      .where(eq(schools.id, school.id));
    if (input.regionCode !== school.regionCode) await refreshSchoolHolidays(transaction, school.id);
    if (input.timezone !== school.timezone) {
      await moveEventsToTimezone(transaction, school.timezone, input.timezone);
      await moveAnnouncementsToTimezone(transaction, school.timezone, input.timezone);
    }
    await recordScheduleChange(transaction, schoolSettingsMessages.updated);
  });
}

/** A null `upload` deletes the logo. */
export async function setSchoolLogo(context: SchoolContext, upload: Uint8Array | null): Promise<void> {
  const logo = upload && (await encodeImage(upload, 'logo'));
  await runAdminTransaction(context, async (transaction) => {
    await replaceImage(transaction, 'logoSchoolId', transaction.schoolId, logo);
    await recordAuditLog(
      transaction,
      logo ? schoolSettingsMessages.logoChanged : schoolSettingsMessages.logoDeleted,
    );
  });
}
