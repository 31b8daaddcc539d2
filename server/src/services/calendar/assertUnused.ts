import type { LocalizedText } from '@bellpack/domain/localization/localizedText';
import { and, count, eq, inArray, min, type SQL, type SQLWrapper } from 'drizzle-orm';

import type { SchoolContext } from '../../context';
import { requireRow } from '../../db/queries';
import { courses } from '../../db/schema/courses';
import { calendarDays } from '../../db/schema/schools';
import { ApiError } from '../../http/apiError';
import { usageMessages } from '../../messages/usages';

interface UsageCriteria {
  isDefault?: boolean;
  /** Matches the calendar days that use the record. */
  dayCondition?: SQL;
  /** Selects the ids of the courses that use the record. */
  courseIdQuery: SQLWrapper;
}

async function describeDayUsage(
  { db, schoolId }: SchoolContext,
  dayCondition: SQL,
): Promise<LocalizedText[]> {
  const { dayCount, firstDate } = requireRow(
    await db
      .select({ dayCount: count(), firstDate: min(calendarDays.date) })
      .from(calendarDays)
      .where(and(eq(calendarDays.schoolId, schoolId), dayCondition)),
  );
  return firstDate ? [usageMessages.calendarDays(dayCount, firstDate)] : [];
}

async function describeCourseUsage(
  { db, schoolId }: SchoolContext,
  courseIdQuery: SQLWrapper,
): Promise<LocalizedText[]> {
  const rows = await db
    .select({ title: courses.title })
    .from(courses)
    .where(and(eq(courses.schoolId, schoolId), inArray(courses.id, courseIdQuery)))
    .orderBy(courses.title);
  return rows.length > 0 ? [usageMessages.courses(rows.map(({ title }) => title))] : [];
}

/** Throws `in_use` with a message that lists what uses the record called `name`. */
export async function assertUnused(
  context: SchoolContext,
  name: string,
  { isDefault, dayCondition, courseIdQuery }: UsageCriteria,
): Promise<void> {
  const usages = [
    ...(isDefault ? [usageMessages.schoolDefault] : []),
    ...(dayCondition ? await describeDayUsage(context, dayCondition) : []),
    ...(await describeCourseUsage(context, courseIdQuery)),
  ];
  if (usages.length > 0) throw new ApiError('in_use', usageMessages.inUse(name, usages));
}
