import { expect, it } from 'vitest';

import { buildCalendarDay, buildCourse, buildCourseMeeting, buildSchoolSnapshot } from '../testing/builders';
import { describeClasses } from '../testing/resolveSnapshotDay';

const MONDAY = '2027-01-11';
const TUESDAY = '2027-01-12';

it.each([
  ['Monday', MONDAY, 'A day', 1],
  ['lunes', MONDAY, 'A day', 1],
  ['Monday', TUESDAY, 'A day', 0],
  ['Monday', TUESDAY, 'Monday', 1],
  ['Monday', MONDAY, 'Friday', 0],
])(
  'gives a %s meeting on %s with day type %s %i occurrences',
  (meetingDayType, date, dayType, expectedCount) => {
    const school = buildSchoolSnapshot({
      calendarDays: [buildCalendarDay({ date, dayType })],
      courses: [buildCourse({ meetings: [buildCourseMeeting({ dayType: meetingDayType })] })],
    });

    expect(describeClasses(school, date)).toHaveLength(expectedCount);
  },
);
