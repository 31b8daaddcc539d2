import type { CourseOptions } from '@bellpack/domain/api/courses';
import { eq, sql } from 'drizzle-orm';

import type { SchoolContext } from '../../context';
import { bellSchedules, terms } from '../../db/schema/schools';
import { getSchool } from '../calendar/loadSchoolCalendar';

export async function getCourseOptions(context: SchoolContext): Promise<CourseOptions> {
  const { db, schoolId } = context;
  const { dayTypes, defaultBellScheduleId } = await getSchool(context);
  return {
    dayTypes,
    terms: await db
      .select()
      .from(terms)
      .where(eq(terms.schoolId, schoolId))
      .orderBy(terms.startsOn, terms.name),
    bellSchedules: await db
      .select()
      .from(bellSchedules)
      .where(eq(bellSchedules.schoolId, schoolId))
      .orderBy(sql`${bellSchedules.id} is distinct from ${defaultBellScheduleId}`, bellSchedules.name),
  };
}
