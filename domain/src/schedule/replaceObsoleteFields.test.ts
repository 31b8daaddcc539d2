import { describe, expect, it } from 'vitest';

import type { EntryFields } from '../models/scheduleEntry';
import {
  buildBellSchedule,
  buildCalendarDay,
  buildCourse,
  buildCourseMeeting,
  buildEntryOverride,
  buildPeriod,
  buildSchoolSnapshot,
  buildTerm,
  type SchoolSnapshotOverrides,
} from '../testing/builders';
import { describeClasses, resolveSnapshotDay } from '../testing/resolveSnapshotDay';
import { addCalendarDays, isWeekend } from '../time/calendarDate';
import { capturePeriodTiming } from './matchPeriods';

const MONDAY = '2027-01-11';
const LAST_FRIDAY = '2027-03-05';

function buildCustomizedSchool(
  meeting: ReturnType<typeof buildCourseMeeting>,
  fields: Partial<EntryFields>,
  overrides: SchoolSnapshotOverrides,
) {
  return buildSchoolSnapshot({
    courses: [buildCourse({ meetings: [meeting] })],
    entries: [buildEntryOverride(meeting, { fields, isCustomized: true })],
    terms: [buildTerm({ endsOn: LAST_FRIDAY })],
    ...overrides,
  });
}

describe('a class with a saved period', () => {
  const regular = buildBellSchedule();
  const timing = capturePeriodTiming([regular], { periodLabel: '2', periodGroup: null });
  const blocks = [buildPeriod('Block B', '10:30', '12:00')];
  const blockMeeting = buildCourseMeeting({ periodLabel: 'Block B' });

  describe('after its period is removed', () => {
    const school = buildCustomizedSchool(
      blockMeeting,
      { timing },
      { bellSchedules: [{ ...regular, periods: blocks }] },
    );

    it("takes the school's period", () => {
      expect(describeClasses(school, MONDAY)).toEqual(['Biology 10:30-12:00']);
    });

    it("leaves no free period in the school's period", () => {
      expect(resolveSnapshotDay(school, MONDAY).freePeriods).toEqual([]);
    });
  });

  it("takes the school's period on a later bell schedule that lacks its own", () => {
    const bellSchedules = [buildBellSchedule({ periods: blocks }), regular];

    const school = buildCustomizedSchool(blockMeeting, { timing }, { bellSchedules });

    expect(describeClasses(school, MONDAY)).toEqual(['Biology 10:30-12:00']);
  });

  it('appears once the admin corrects a period that matched no bells at the edit', () => {
    const unmatchedTiming = capturePeriodTiming([regular], { periodLabel: 'HR', periodGroup: null });

    const school = buildCustomizedSchool(
      buildCourseMeeting(),
      { timing: unmatchedTiming },
      { bellSchedules: [regular] },
    );

    expect(describeClasses(school, MONDAY)).toEqual(['Biology 10:00-10:50']);
  });

  it('does not meet on a half day that lacked the chosen period at the edit', () => {
    const halfDay = buildBellSchedule({ periods: regular.periods.slice(0, 2) });
    const movedTiming = capturePeriodTiming([halfDay, regular], { periodLabel: '3', periodGroup: null });

    const school = buildCustomizedSchool(
      buildCourseMeeting(),
      { timing: movedTiming },
      { bellSchedules: [halfDay, regular] },
    );

    expect(describeClasses(school, MONDAY)).toEqual([]);
  });
});

describe('a class that the user moved to A days', () => {
  function buildRotatingSchool(firstDayType: string, secondDayType: string) {
    const calendarDays = Array.from({ length: 54 }, (_, index) => addCalendarDays(MONDAY, index))
      .filter((date) => !isWeekend(date))
      .map((date, index) =>
        buildCalendarDay({ date, dayType: index % 2 === 0 ? firstDayType : secondDayType }),
      );
    const meeting = buildCourseMeeting({ dayType: secondDayType });
    return buildCustomizedSchool(
      meeting,
      { days: { kind: 'dayTypes', dayTypes: ['A day'] } },
      { calendarDays },
    );
  }

  it.each(['2027-01-12', LAST_FRIDAY])(
    "takes the school's days on %s after the rotation is replaced",
    (date) => {
      expect(describeClasses(buildRotatingSchool('Blue', 'Gold'), date)).toEqual(['Biology 10:00-10:50']);
    },
  );

  it.each(['2027-01-12', LAST_FRIDAY])('does not meet on the B day %s while A days are in use', (date) => {
    expect(describeClasses(buildRotatingSchool('A day', 'B day'), date)).toEqual([]);
  });
});
