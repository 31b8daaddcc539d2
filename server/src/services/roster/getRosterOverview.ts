import type { RosterOverview } from '@bellpack/domain/api/roster';
import { and, eq } from 'drizzle-orm';

import type { SchoolContext } from '../../context';
import { courses } from '../../db/schema/courses';
import { memberships } from '../../db/schema/memberships';
import { rosterEntries } from '../../db/schema/roster';
import { listProblemGroups } from '../courses/listProblemGroups';

export async function getRosterOverview(context: SchoolContext): Promise<RosterOverview> {
  const { db, schoolId } = context;
  const problemGroups = await listProblemGroups(context);
  const isActiveEntry = and(eq(rosterEntries.schoolId, schoolId), rosterEntries.active);
  return {
    courseCount: await db.$count(courses, eq(courses.schoolId, schoolId)),
    problemCourseCount: new Set(problemGroups.flatMap(({ courseIds }) => courseIds)).size,
    studentCount: await db.$count(rosterEntries, and(isActiveEntry, eq(rosterEntries.role, 'student'))),
    teacherCount: await db.$count(rosterEntries, and(isActiveEntry, eq(rosterEntries.role, 'teacher'))),
    memberCount: await db.$count(
      memberships,
      and(eq(memberships.schoolId, schoolId), eq(memberships.status, 'active')),
    ),
  };
}
