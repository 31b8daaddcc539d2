import type { PersonalData } from '../models/syncData';

/** What "Reset to generated" undoes. Overrides of courses that the member has left are not counted. */
interface ScheduleChangeCounts {
  editedCourseCount: number;
  /** Courses with at least one deleted meeting. */
  hiddenCourseCount: number;
  personalEntryCount: number;
}

export function countScheduleChanges({ courses, entries }: PersonalData): ScheduleChangeCounts {
  function countOverriddenCourses(isDeleted: boolean): number {
    const meetingIds = entries
      .filter(({ deleted }) => deleted === isDeleted)
      .map(({ meetingId }) => meetingId);
    return courses.filter(({ meetings }) => meetings.some(({ id }) => meetingIds.includes(id))).length;
  }

  return {
    editedCourseCount: countOverriddenCourses(false),
    hiddenCourseCount: countOverriddenCourses(true),
    personalEntryCount: entries.filter(({ meetingId }) => meetingId === null).length,
  };
}
