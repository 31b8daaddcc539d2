import type { Course } from '@bellpack/domain/models/course';
import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import type { ServiceContext } from '../../context';
import { requireRow } from '../../db/queries';
import { meetingsSubquery } from './courseQueries';

/** Selects the courses that an active roster entry is enrolled in or teaches, sorted by title. */
export function buildAttendedCoursesSubquery(rosterEntryId: string | SQLWrapper): SQL<Course[]> {
  const courseRows = sql`
    with attendance as (
      select course_id, starts_on, ends_on from enrollments where roster_entry_id = ${rosterEntryId}
      union all
      select course_id, null, null from course_teachers where roster_entry_id = ${rosterEntryId}
    )
    select
      courses.id,
      courses.title,
      courses.room,
      courses.period_group as "periodGroup",
      attendance.starts_on as "enrollmentStartsOn",
      attendance.ends_on as "enrollmentEndsOn",
      array(select term_id from course_terms where course_id = courses.id order by term_id) as "termIds",
      array(
        select name from course_teachers join roster_entries on roster_entries.id = roster_entry_id
        where course_id = courses.id and active order by name
      ) as "teacherNames",
      ${meetingsSubquery} as meetings
    from attendance join courses on courses.id = attendance.course_id
    where (select active from roster_entries where id = ${rosterEntryId})
    order by courses.title, courses.id`;
  return sql`(select coalesce(json_agg(course), '[]') from (${courseRows}) as course)`;
}

export async function listAttendedCourses({ db }: ServiceContext, rosterEntryId: string): Promise<Course[]> {
  const { rows } = await db.execute<{ courses: Course[] }>(
    sql`select ${buildAttendedCoursesSubquery(rosterEntryId)} as courses`,
  );
  return requireRow(rows).courses;
}
