import { isDeepStrictEqual } from 'node:util';

import type { DayEdit, Fill } from '@bellpack/domain/calendar/calendarInputs';
import { filterDaysByRange } from '@bellpack/domain/calendar/openDays';
import { planDayEdit } from '@bellpack/domain/calendar/planDayEdit';
import { planFill } from '@bellpack/domain/calendar/planFill';
import { type CalendarDay, calendarDaySchema } from '@bellpack/domain/models/calendar';
import { UNBOUNDED_DATE_RANGE } from '@bellpack/domain/schedule/courseDateRanges';
import type { DateRange } from '@bellpack/domain/time/calendarDate';
import { and, between, eq } from 'drizzle-orm';

import type { SchoolContext } from '../../context';
import { isAnyOf } from '../../db/queries';
import { calendarDays } from '../../db/schema/schools';
import { ApiError } from '../../http/apiError';
import { calendarMessages } from '../../messages/calendar';
import { commonMessages } from '../../messages/common';
import { runAdminTransaction } from '../schools/adminTransaction';
import { refreshSchoolHolidays } from '../schools/refreshHolidays';
import { assertKnownDayType } from './dayTypes';
import { loadSchoolCalendar, type SchoolCalendar } from './loadSchoolCalendar';
import { recordScheduleChange } from './recordScheduleChange';

export function getAdminCalendar(context: SchoolContext): Promise<SchoolCalendar> {
  return loadSchoolCalendar(context, UNBOUNDED_DATE_RANGE);
}

/** Returns the whole calendar. Throws `version_conflict` unless its days in `range` equal `expectedDays`. */
export async function loadUnchangedCalendar(
  context: SchoolContext,
  range: DateRange,
  expectedDays: CalendarDay[],
): Promise<SchoolCalendar> {
  const calendar = await getAdminCalendar(context);
  const storedDays = filterDaysByRange(calendar.calendarDays, range).map((row) =>
    calendarDaySchema.parse(row),
  );
  if (!isDeepStrictEqual(storedDays, expectedDays))
    throw new ApiError('version_conflict', commonMessages.versionConflict);
  return calendar;
}

function assertKnownReferences(
  { school, bellSchedules }: SchoolCalendar,
  { dayType, bellScheduleId }: CalendarDay,
): void {
  if (dayType !== null) assertKnownDayType(school, dayType);
  if (bellScheduleId !== null && !bellSchedules.some(({ id }) => id === bellScheduleId)) {
    throw new ApiError('not_found', commonMessages.notFound);
  }
}

function assertValidPlan(calendar: SchoolCalendar, days: CalendarDay[]): void {
  if (days.length === 0) throw new ApiError('invalid_state', calendarMessages.noDaysToChange);
  for (const day of days) assertKnownReferences(calendar, day);
}

/** Replaces the rows that have the dates of `days`, which must not be empty. */
export async function replaceCalendarDays(
  { db, schoolId }: SchoolContext,
  days: CalendarDay[],
): Promise<void> {
  const dates = days.map(({ date }) => date);
  await db
    .delete(calendarDays)
    .where(and(eq(calendarDays.schoolId, schoolId), isAnyOf(calendarDays.date, dates)));
  await db.insert(calendarDays).values(days.map((day) => ({ ...day, schoolId })));
}

export function editCalendarDays(
  context: SchoolContext,
  edit: DayEdit,
  expectedDays: CalendarDay[],
): Promise<void> {
  return runAdminTransaction(context, async (transaction) => {
    const calendar = await loadUnchangedCalendar(transaction, edit, expectedDays);
    const days = planDayEdit(calendar, edit);
    assertValidPlan(calendar, days);
    await replaceCalendarDays(transaction, days);
    await recordScheduleChange(
      transaction,
      edit.noSchool ? calendarMessages.markedNoSchool(edit) : calendarMessages.edited(edit),
    );
  });
}

export function fillCalendar(context: SchoolContext, fill: Fill, expectedDays: CalendarDay[]): Promise<void> {
  return runAdminTransaction(context, async (transaction) => {
    const calendar = await loadUnchangedCalendar(transaction, fill, expectedDays);
    const days = planFill(calendar, fill);
    assertValidPlan(calendar, days);
    await replaceCalendarDays(transaction, days);
    await recordScheduleChange(transaction, calendarMessages.filled(fill));
  });
}

export function clearCalendarDays(
  context: SchoolContext,
  range: DateRange,
  expectedDays: CalendarDay[],
): Promise<void> {
  return runAdminTransaction(context, async (transaction) => {
    const { db, schoolId } = transaction;
    await loadUnchangedCalendar(transaction, range, expectedDays);
    await db
      .delete(calendarDays)
      .where(
        and(
          eq(calendarDays.schoolId, schoolId),
          eq(calendarDays.source, 'admin'),
          between(calendarDays.date, range.startsOn, range.endsOn),
        ),
      );
    await refreshSchoolHolidays(transaction, schoolId);
    await recordScheduleChange(transaction, calendarMessages.cleared(range));
  });
}
