import type { CourseProblemGroup } from '@bellpack/domain/api/courses';
import {
  type CourseProblem,
  findCourseProblem,
  isSameProblem,
} from '@bellpack/domain/schedule/courseProblems';
import { eq, sql } from 'drizzle-orm';

import type { SchoolContext } from '../../context';
import { courseMeetings, courses } from '../../db/schema/courses';
import { getCourseOptions } from './getCourseOptions';

/** Returns the school's course problems, sorted by label. A course with several meetings can be in several groups. */
export async function listProblemGroups(context: SchoolContext): Promise<CourseProblemGroup[]> {
  const options = await getCourseOptions(context);
  // Thousands of courses share a few dozen combinations, so each combination is checked once.
  const combinations = await context.db
    .select({
      periodLabel: courseMeetings.periodLabel,
      dayType: courseMeetings.dayType,
      periodGroup: courses.periodGroup,
      courseIds: sql<string[]>`json_agg(${courses.id})`,
    })
    .from(courses)
    .leftJoin(courseMeetings, eq(courseMeetings.courseId, courses.id))
    .where(eq(courses.schoolId, context.schoolId))
    .groupBy(courseMeetings.periodLabel, courseMeetings.dayType, courses.periodGroup);

  const groupsByKey = new Map<string, CourseProblemGroup>();
  for (const { periodLabel, dayType, periodGroup, courseIds } of combinations) {
    const meetings = periodLabel === null ? [] : [{ periodLabel, dayType }];
    const problem = findCourseProblem(options, { meetings, periodGroup });
    if (!problem) continue;
    const key = `${problem.kind}:${problem.label}`;
    const previousIds = groupsByKey.get(key)?.courseIds ?? [];
    groupsByKey.set(key, { ...problem, courseIds: [...new Set([...previousIds, ...courseIds])] });
  }
  const collator = new Intl.Collator(context.language, { numeric: true });
  return [...groupsByKey.values()].sort((first, second) => collator.compare(first.label, second.label));
}

export async function listProblemCourseIds(
  context: SchoolContext,
  problem: CourseProblem,
): Promise<string[]> {
  const groups = await listProblemGroups(context);
  return groups.find((group) => isSameProblem(group, problem))?.courseIds ?? [];
}
