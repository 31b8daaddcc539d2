import type { RecordSummary } from '@bellpack/domain/imports/importReport';
import type { ImportFile } from '@bellpack/domain/imports/importUpload';
import { roleSchema } from '@bellpack/domain/models/membership';
import { UNBOUNDED_DATE_RANGE } from '@bellpack/domain/schedule/courseDateRanges';
import { getLocalDate } from '@bellpack/domain/time/timezone';
import { and, eq, sql } from 'drizzle-orm';

import type { SchoolContext } from '../../context';
import { events } from '../../db/schema/events';
import { calendarDays } from '../../db/schema/schools';
import { NO_SCHOOL_OPTION } from '../../imports/calendar/closureText';
import { type ImportedCalendar, readCalendar } from '../../imports/calendar/readCalendar';
import type { ImportedEvent } from '../../imports/calendar/readIcsFiles';
import type { ImportContext } from '../../imports/importContext';
import { importMessages } from '../../messages/imports';
import { listCalendarDays } from '../calendar/loadSchoolCalendar';
import { combinePlans, type ImportPlan, summarizeChanges } from './importPlan';
import { planDayTypes } from './planDayTypes';
import { loadSchoolSetup } from './schoolSetup';
import { hasChangedFields, planDeletes, planInserts, planUpdates, syncPushStep } from './writeSteps';

type DayRow = typeof calendarDays.$inferSelect;
type EventRow = Omit<typeof events.$inferSelect, 'id' | 'schoolId' | 'audienceRoles' | 'version'>;

async function planDays(
  context: SchoolContext,
  { daysByDate }: ImportedCalendar,
  { problems }: ImportContext,
): Promise<ImportPlan> {
  const existingByDate = new Map(
    (await listCalendarDays(context, UNBOUNDED_DATE_RANGE)).map((day) => [day.date, day]),
  );
  const created: DayRow[] = [];
  const updated: DayRow[] = [];
  for (const [date, day] of [...daysByDate].sort(([first], [second]) => first.localeCompare(second))) {
    const existing = existingByDate.get(date);
    if (existing?.noSchool && !day.noSchool) {
      problems.addWarning({}, importMessages.reopenedDay(date, existing.note));
    }
    // A reopened holiday does not keep the holiday's note.
    const keptDay = existing?.noSchool === day.noSchool ? existing : undefined;
    const {
      dayType,
      noSchool,
      bellScheduleId = keptDay?.bellScheduleId ?? null,
      note = keptDay?.note ?? null,
    } = day;
    const row: DayRow = {
      schoolId: context.schoolId,
      date,
      dayType,
      noSchool,
      bellScheduleId,
      note,
      source: 'admin',
    };
    if (!existing) created.push(row);
    else if (hasChangedFields({ ...existing, schoolId: context.schoolId }, row)) updated.push(row);
  }

  const summarizeDay = ({ date, dayType, noSchool, note }: DayRow): RecordSummary => ({
    label: noSchool ? NO_SCHOOL_OPTION.label[context.language] : (dayType ?? ''),
    detail: note ?? undefined,
    startsOn: date,
  });
  return {
    changes: summarizeChanges('calendarDays', { created, updated }, summarizeDay),
    steps: [
      ...planInserts(calendarDays, created),
      ...planUpdates(calendarDays, ['schoolId', 'date'], updated),
      syncPushStep,
    ],
  };
}

function buildEventRow({ externalId, title, description, location, bounds }: ImportedEvent): EventRow {
  return {
    externalId,
    title,
    description,
    location,
    startsAt: null,
    endsAt: null,
    startsOn: null,
    endsOn: null,
    ...bounds,
  };
}

/** Removes only occurrences of the UIDs in the files, so events from other calendars stay. */
async function planEvents(
  { db, schoolId, timezone }: SchoolContext,
  calendar: ImportedCalendar,
): Promise<ImportPlan> {
  const isInImportedSeries = sql`split_part(${events.externalId}, '/', 1) = any(${sql.param(calendar.seriesIds)})`;
  const existingRows = await db
    .select()
    .from(events)
    .where(and(eq(events.schoolId, schoolId), isInImportedSeries));
  const unmatchedByExternalId = new Map(existingRows.map((row) => [row.externalId, row]));

  const created: EventRow[] = [];
  const updated: (EventRow & { id: string })[] = [];
  for (const row of calendar.events.map(buildEventRow)) {
    const existing = unmatchedByExternalId.get(row.externalId);
    unmatchedByExternalId.delete(row.externalId);
    if (!existing) created.push(row);
    else if (hasChangedFields(existing, row)) updated.push({ ...row, id: existing.id });
  }
  const removed = [...unmatchedByExternalId.values()];

  const summarizeEvent = ({ title, startsAt, startsOn, endsOn }: EventRow): RecordSummary => ({
    label: title,
    startsOn: startsAt ? getLocalDate(startsAt, timezone) : (startsOn ?? undefined),
    endsOn: endsOn ?? undefined,
  });
  return {
    changes: summarizeChanges('events', { created, updated, removed }, summarizeEvent),
    steps: [
      ...planDeletes(
        events,
        removed.map(({ id }) => ({ id })),
      ),
      ...planUpdates(events, ['id'], updated),
      ...planInserts(events, created, { schoolId, audienceRoles: roleSchema.options }),
    ],
  };
}

export async function planCalendarImport(
  context: SchoolContext,
  files: readonly ImportFile[],
  importContext: ImportContext,
): Promise<ImportPlan> {
  const { school, bellSchedules, today } = await loadSchoolSetup(context);
  const calendar = await readCalendar(files, { ...school, bellSchedules, today }, importContext);
  return combinePlans(
    planDayTypes(
      school,
      [...calendar.daysByDate.values()].map((day) => day.dayType),
    ),
    await planDays(context, calendar, importContext),
    await planEvents(context, calendar),
  );
}
