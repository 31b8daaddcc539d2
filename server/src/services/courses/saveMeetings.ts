import type { CourseInput, MeetingInput } from '@bellpack/domain/api/courses';
import type { CourseMeeting } from '@bellpack/domain/models/course';
import { findMeetingProblem, type MeetingOptions } from '@bellpack/domain/schedule/courseProblems';
import { and, eq, not } from 'drizzle-orm';

import type { ServiceContext } from '../../context';
import { isAnyOf, requireRow } from '../../db/queries';
import { courseMeetings } from '../../db/schema/courses';
import { ApiError } from '../../http/apiError';
import { courseMessages } from '../../messages/courses';

/**
 * Throws unless each meeting of `input` has a known period, day type and group. An unknown value that
 * is already in `storedMeetings` is accepted, so an imported course can be edited before it is scheduled.
 */
export function assertMeetingsAreValid(
  options: MeetingOptions,
  input: CourseInput,
  storedMeetings: CourseMeeting[],
): void {
  for (const [index, meeting] of input.meetings.entries()) {
    const storedMeeting =
      meeting.id === null ? null : requireRow(storedMeetings.filter(({ id }) => id === meeting.id));
    const problem = findMeetingProblem(options, meeting, input.periodGroup);
    if (problem?.kind === 'missingPeriodGroup') {
      throw new ApiError(
        'validation_failed',
        courseMessages.missingPeriodGroup(problem.label),
        'periodGroup',
      );
    }
    if (problem?.kind === 'unknownPeriod' && problem.label !== storedMeeting?.periodLabel) {
      throw new ApiError(
        'validation_failed',
        courseMessages.unknownPeriod(problem.label),
        `meetings.${index}.periodLabel`,
      );
    }
    if (problem?.kind === 'unknownDayType' && problem.label !== storedMeeting?.dayType) {
      throw new ApiError(
        'validation_failed',
        courseMessages.unknownDayType(problem.label),
        `meetings.${index}.dayType`,
      );
    }
  }
}

/** Updates the meetings that have an id in place, so the students' overrides of them survive. */
export async function saveMeetings(
  { db }: ServiceContext,
  courseId: string,
  meetings: MeetingInput[],
): Promise<void> {
  const keptIds = meetings.flatMap(({ id }) => id ?? []);
  await db
    .delete(courseMeetings)
    .where(and(eq(courseMeetings.courseId, courseId), not(isAnyOf(courseMeetings.id, keptIds))));
  for (const { id, ...slot } of meetings) {
    if (id === null) await db.insert(courseMeetings).values({ ...slot, courseId });
    else await db.update(courseMeetings).set(slot).where(eq(courseMeetings.id, id));
  }
}
