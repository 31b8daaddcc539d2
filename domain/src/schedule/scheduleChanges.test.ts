import { describe, expect, it } from 'vitest';

import {
  buildCourse,
  buildCourseMeeting,
  buildEntryOverride,
  buildPersonalData,
  buildPersonalEntry,
} from '../testing/builders';
import { countScheduleChanges } from './scheduleChanges';

const meetings = [buildCourseMeeting(), buildCourseMeeting()];
const courses = [buildCourse({ meetings })];
const roomOverrides = meetings.map((meeting) => buildEntryOverride(meeting, { fields: { room: 'Lab 9' } }));

describe('countScheduleChanges', () => {
  it('counts a course with two edited meetings once', () => {
    expect(
      countScheduleChanges(buildPersonalData({ courses, entries: roomOverrides })).editedCourseCount,
    ).toBe(1);
  });

  it('does not count a course that the member has left', () => {
    expect(countScheduleChanges(buildPersonalData({ entries: roomOverrides })).editedCourseCount).toBe(0);
  });

  it('counts hidden courses and personal entries separately', () => {
    const entries = [buildEntryOverride(meetings[0]!, { deleted: true }), buildPersonalEntry()];

    expect(countScheduleChanges(buildPersonalData({ courses, entries }))).toEqual({
      editedCourseCount: 0,
      hiddenCourseCount: 1,
      personalEntryCount: 1,
    });
  });
});
