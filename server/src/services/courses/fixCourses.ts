import type { CourseFix } from '@bellpack/domain/api/courses';
import type { LocalizedText } from '@bellpack/domain/localization/localizedText';
import {
  listSchoolPeriodGroups,
  listSchoolPeriodLabels,
  type MeetingOptions,
  type MeetingSlot,
} from '@bellpack/domain/schedule/courseProblems';
import { and, eq, type SQL, sql } from 'drizzle-orm';

import type { SchoolContext } from '../../context';
import { isAnyOf } from '../../db/queries';
import { courseMeetings, courses } from '../../db/schema/courses';
import { ApiError } from '../../http/apiError';
import { commonMessages } from '../../messages/common';
import { courseMessages } from '../../messages/courses';
import { recordAuditLog, runAdminTransaction } from '../schools/adminTransaction';
import { assertSchoolRowsExist } from '../schools/schoolRows';
import { getCourseOptions } from './getCourseOptions';
import { listProblemCourseIds } from './listProblemGroups';

function assertFixIsValid({ bellSchedules, dayTypes }: MeetingOptions, fix: CourseFix): void {
  if ('periodLabel' in fix && !listSchoolPeriodLabels(bellSchedules).includes(fix.periodLabel)) {
    throw new ApiError('validation_failed', courseMessages.unknownPeriod(fix.periodLabel), 'fix.periodLabel');
  }
  if ('dayType' in fix && fix.dayType !== null && !dayTypes.includes(fix.dayType)) {
    throw new ApiError('validation_failed', courseMessages.unknownDayType(fix.dayType), 'fix.dayType');
  }
  if ('periodGroup' in fix && !listSchoolPeriodGroups(bellSchedules, [fix.label]).includes(fix.periodGroup)) {
    throw new ApiError('validation_failed', courseMessages.missingPeriodGroup(fix.label), 'fix.periodGroup');
  }
}

/** Throws `version_conflict` if another admin has already corrected one of the courses. */
async function assertCoursesHaveProblem(
  context: SchoolContext,
  courseIds: string[],
  fix: CourseFix,
): Promise<void> {
  await assertSchoolRowsExist(context, courses, courseIds);

  const problemCourseIds = new Set(await listProblemCourseIds(context, fix));
  if (!courseIds.every((courseId) => problemCourseIds.has(courseId))) {
    throw new ApiError('version_conflict', commonMessages.versionConflict);
  }
}

async function addMeetings({ db }: SchoolContext, courseIds: string[], slot: MeetingSlot): Promise<void> {
  await db.execute(sql`
    insert into course_meetings (course_id, day_type, period_label)
    select unnest(${sql.param(courseIds)}::uuid[]), ${slot.dayType}, ${slot.periodLabel}`);
}

/** Updates the meetings that match `condition`, then deletes each one that another meeting of its course covers. */
async function moveMeetings(
  { db }: SchoolContext,
  courseIds: string[],
  condition: SQL,
  change: Partial<MeetingSlot>,
): Promise<void> {
  const movedMeetings = await db
    .update(courseMeetings)
    .set(change)
    .where(and(isAnyOf(courseMeetings.courseId, courseIds), condition))
    .returning({ id: courseMeetings.id });
  const movedIds = movedMeetings.map(({ id }) => id);
  await db.execute(sql`
    delete from course_meetings redundant using course_meetings kept
    where redundant.course_id = any(${sql.param(courseIds)})
      and kept.course_id = redundant.course_id
      and kept.period_label = redundant.period_label
      and (
        (kept.day_type is null and redundant.day_type is not null)
        or (
          kept.day_type is not distinct from redundant.day_type
          and redundant.id = any(${sql.param(movedIds)})
          and kept.id <> all(${sql.param(movedIds)})
        )
      )`);
}

/** Returns the description for the audit log. */
async function applyFix(context: SchoolContext, courseIds: string[], fix: CourseFix): Promise<LocalizedText> {
  switch (fix.kind) {
    case 'noMeeting':
      await addMeetings(context, courseIds, fix);
      return courseMessages.periodSet(courseIds.length, fix.periodLabel);
    case 'unknownPeriod':
      await moveMeetings(context, courseIds, eq(courseMeetings.periodLabel, fix.label), {
        periodLabel: fix.periodLabel,
      });
      return courseMessages.periodSet(courseIds.length, fix.periodLabel);
    case 'unknownDayType':
      await moveMeetings(context, courseIds, eq(courseMeetings.dayType, fix.label), { dayType: fix.dayType });
      return courseMessages.dayTypeReplaced(courseIds.length, fix.label);
    case 'missingPeriodGroup':
      await context.db
        .update(courses)
        .set({ periodGroup: fix.periodGroup })
        .where(isAnyOf(courses.id, courseIds));
      return courseMessages.periodGroupSet(courseIds.length, fix.periodGroup);
  }
}

export function fixCourses(
  context: SchoolContext,
  requestedCourseIds: string[],
  fix: CourseFix,
): Promise<void> {
  const courseIds = [...new Set(requestedCourseIds)];
  return runAdminTransaction(context, async (transaction) => {
    await assertCoursesHaveProblem(transaction, courseIds, fix);
    assertFixIsValid(await getCourseOptions(transaction), fix);
    const description = await applyFix(transaction, courseIds, fix);
    await transaction.db
      .update(courses)
      .set({ version: sql`${courses.version} + 1` })
      .where(isAnyOf(courses.id, courseIds));
    await recordAuditLog(transaction, description);
  });
}
