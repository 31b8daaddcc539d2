import type { DayTypeInput } from '@bellpack/domain/calendar/calendarInputs';
import type { School } from '@bellpack/domain/models/school';
import { and, arrayContains, eq, isNotNull, sql } from 'drizzle-orm';

import type { SchoolContext } from '../../context';
import { courseMeetings } from '../../db/schema/courses';
import { scheduleEntries } from '../../db/schema/scheduleEntries';
import { calendarDays, schools } from '../../db/schema/schools';
import { ApiError } from '../../http/apiError';
import { dayTypeMessages } from '../../messages/calendar';
import { recordAuditLog, runAdminTransaction } from '../schools/adminTransaction';
import { assertUnused } from './assertUnused';
import { recordFormerName } from './formerNames';
import { getSchool } from './loadSchoolCalendar';
import { renameInCourseMeetings, updateScheduleEntries } from './nameReferences';
import { recordScheduleChange } from './recordScheduleChange';

const MAX_DAY_TYPE_COUNT = 100;

export function assertKnownDayType(school: School, dayType: string): void {
  if (!school.dayTypes.includes(dayType)) throw new ApiError('not_found', dayTypeMessages.unknown(dayType));
}

function assertUniqueName(otherDayTypes: string[], name: string): void {
  if (otherDayTypes.some((dayType) => dayType.toLowerCase() === name.toLowerCase())) {
    throw new ApiError('already_exists', dayTypeMessages.duplicateName, 'name');
  }
}

async function updateSchool(
  { db, schoolId }: SchoolContext,
  values: Partial<Pick<School, 'dayTypes' | 'defaultDayType'>>,
): Promise<void> {
  await db.update(schools).set(values).where(eq(schools.id, schoolId));
}

async function setDefaultDayType(context: SchoolContext, dayType: string): Promise<void> {
  await updateSchool(context, { defaultDayType: dayType });
  await recordScheduleChange(context, dayTypeMessages.madeDefault(dayType));
}

async function renameDayType(
  context: SchoolContext,
  school: School,
  oldName: string,
  newName: string,
): Promise<void> {
  const otherDayTypes = school.dayTypes.filter((dayType) => dayType !== oldName);
  assertUniqueName(otherDayTypes, newName);
  const replaceName = (dayType: string): string => (dayType === oldName ? newName : dayType);
  await updateSchool(context, {
    dayTypes: school.dayTypes.map(replaceName),
    defaultDayType: replaceName(school.defaultDayType),
  });
  await context.db
    .update(calendarDays)
    .set({ dayType: newName })
    .where(and(eq(calendarDays.schoolId, school.id), eq(calendarDays.dayType, oldName)));
  await renameInCourseMeetings(context, 'dayType', oldName, newName);
  await updateScheduleEntries(
    context,
    { dayTypes: sql`array_replace(${scheduleEntries.dayTypes}, ${oldName}, ${newName})` },
    arrayContains(scheduleEntries.dayTypes, [oldName]),
  );
  await recordFormerName(context, 'dayType', oldName, newName);
  await recordScheduleChange(context, dayTypeMessages.renamed(oldName, newName));
}

/**
 * An empty list would mean every school day. So an override that has no other day type follows its course
 * again, and such a personal entry is left for its owner to edit.
 */
async function removeFromScheduleEntries(context: SchoolContext, dayType: string): Promise<void> {
  const hasDayType = arrayContains(scheduleEntries.dayTypes, [dayType]);
  const otherDayTypes = sql`array_remove(${scheduleEntries.dayTypes}, ${dayType})`;
  await updateScheduleEntries(
    context,
    { dayTypes: otherDayTypes },
    hasDayType,
    sql`cardinality(${otherDayTypes}) > 0`,
  );
  await updateScheduleEntries(context, { dayTypes: null }, hasDayType, isNotNull(scheduleEntries.meetingId));
}

export function createDayType(context: SchoolContext, { name, isDefault }: DayTypeInput): Promise<void> {
  return runAdminTransaction(context, async (transaction) => {
    const { dayTypes } = await getSchool(transaction);
    assertUniqueName(dayTypes, name);
    if (dayTypes.length >= MAX_DAY_TYPE_COUNT) {
      throw new ApiError('invalid_state', dayTypeMessages.tooMany(MAX_DAY_TYPE_COUNT));
    }
    await updateSchool(transaction, { dayTypes: [...dayTypes, name] });
    await recordAuditLog(transaction, dayTypeMessages.created(name));
    if (isDefault) await setDefaultDayType(transaction, name);
  });
}

/** A school always has a default day type, so a false `isDefault` changes nothing. */
export function updateDayType(
  context: SchoolContext,
  dayType: string,
  { name, isDefault }: DayTypeInput,
): Promise<void> {
  return runAdminTransaction(context, async (transaction) => {
    const school = await getSchool(transaction);
    assertKnownDayType(school, dayType);
    if (name !== dayType) await renameDayType(transaction, school, dayType, name);
    if (isDefault && dayType !== school.defaultDayType) await setDefaultDayType(transaction, name);
  });
}

/** Members' own entries do not block the deletion, because an admin can neither see nor edit them. */
export function deleteDayType(context: SchoolContext, dayType: string): Promise<void> {
  return runAdminTransaction(context, async (transaction) => {
    const school = await getSchool(transaction);
    assertKnownDayType(school, dayType);
    await assertUnused(transaction, dayType, {
      isDefault: dayType === school.defaultDayType,
      dayCondition: eq(calendarDays.dayType, dayType),
      courseIdQuery: transaction.db
        .select({ id: courseMeetings.courseId })
        .from(courseMeetings)
        .where(eq(courseMeetings.dayType, dayType)),
    });
    await updateSchool(transaction, { dayTypes: school.dayTypes.filter((name) => name !== dayType) });
    await removeFromScheduleEntries(transaction, dayType);
    await recordScheduleChange(transaction, dayTypeMessages.deleted(dayType));
  });
}
