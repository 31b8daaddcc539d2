import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import type { EntryTiming } from '../models/scheduleEntry';
import {
  calendarDateArbitrary,
  PROPERTY_TEST_OPTIONS,
  schoolSnapshotArbitrary,
} from '../testing/arbitraries';
import {
  buildBellSchedule,
  buildCourse,
  buildCourseMeeting,
  buildEntryOverride,
  buildPeriod,
  buildSchoolSnapshot,
  type SchoolSnapshotOverrides,
} from '../testing/builders';
import { describeClasses, listSnapshotEntries, resolveSnapshotDay } from '../testing/resolveSnapshotDay';
import { capturePeriodTiming } from './matchPeriods';

const MONDAY = '2027-01-11';
const meeting = buildCourseMeeting({ periodLabel: '2' });
const biology = buildCourse({ meetings: [meeting] });
const regular = buildBellSchedule();
const lateStart = buildBellSchedule({ periods: [buildPeriod('2', '11:30', '12:00')] });
const changedRegular = { ...regular, periods: [buildPeriod('2', '10:15', '11:05')] };
const capturedTiming = capturePeriodTiming([regular, lateStart], { periodLabel: '2', periodGroup: null });

function buildCustomizedSchool(overrides: SchoolSnapshotOverrides, timing: EntryTiming = capturedTiming) {
  const entries = [buildEntryOverride(meeting, { fields: { room: 'Lab 9', timing }, isCustomized: true })];
  return buildSchoolSnapshot({ courses: [biology], entries, ...overrides });
}

describe('listEffectiveEntries', () => {
  it('takes the fields that an override lacks from the course', () => {
    const school = buildCustomizedSchool({ courses: [{ ...biology, title: 'AP Biology', room: '300' }] });

    expect(listSnapshotEntries(school)).toMatchObject([{ title: 'AP Biology', room: 'Lab 9' }]);
  });

  it('keeps a deleted meeting hidden after it moves to another period', () => {
    const school = buildSchoolSnapshot({
      courses: [{ ...biology, meetings: [{ ...meeting, periodLabel: '3' }] }],
      entries: [buildEntryOverride(meeting, { deleted: true })],
    });

    expect(listSnapshotEntries(school)).toEqual([]);
  });

  it('drops a customized course that the student no longer attends', () => {
    const school = buildCustomizedSchool({ courses: [buildCourse({ title: 'Chemistry' })] });

    expect(listSnapshotEntries(school)).toMatchObject([{ title: 'Chemistry' }]);
  });

  it("reuses an ended course's color for a ninth course in the next semester", () => {
    const courses = [
      buildCourse({ title: 'Spring', enrollmentStartsOn: '2027-01-25' }),
      buildCourse({ title: 'Fall', enrollmentEndsOn: '2027-01-22' }),
      ...Array.from({ length: 7 }, () => buildCourse()),
    ];

    const entries = listSnapshotEntries(buildSchoolSnapshot({ courses }));

    const colorsByTitle = new Map(entries.map(({ title, color }) => [title, color]));
    expect(colorsByTitle.get('Spring')).toBe(colorsByTitle.get('Fall'));
  });

  it('gives up to eight concurrent courses different colors', () => {
    const property = fc.property(fc.uniqueArray(fc.uuid(), { maxLength: 8 }), (courseIds) => {
      const school = buildSchoolSnapshot({ courses: courseIds.map((id) => buildCourse({ id })) });

      const colors = new Set(listSnapshotEntries(school).map(({ color }) => color));

      expect(colors.size).toBe(courseIds.length);
    });

    fc.assert(property, PROPERTY_TEST_OPTIONS);
  });
});

describe("a customized entry's times", () => {
  it('stay the same after the bells change', () => {
    const school = buildCustomizedSchool({ bellSchedules: [changedRegular] });

    expect(describeClasses(school, MONDAY)).toEqual(['Biology 10:00-10:50']);
  });

  it("come with the school's times if those differ", () => {
    const { classes } = resolveSnapshotDay(
      buildCustomizedSchool({ bellSchedules: [changedRegular] }),
      MONDAY,
    );

    expect(classes).toMatchObject([{ differingSchoolTimes: [{ start: '10:15', end: '11:05' }] }]);
  });

  it("come without the school's times if those are equal", () => {
    const { classes } = resolveSnapshotDay(buildCustomizedSchool({ bellSchedules: [regular] }), MONDAY);

    expect(classes).toMatchObject([{ differingSchoolTimes: null }]);
  });

  it('are the saved late-start times on a late-start day', () => {
    const changedLateStart = { ...lateStart, periods: [buildPeriod('2', '12:00', '12:30')] };
    const school = buildCustomizedSchool({ bellSchedules: [changedLateStart] });

    expect(describeClasses(school, MONDAY)).toEqual(['Biology 11:30-12:00']);
  });

  it('follow a bell schedule that was created after the edit', () => {
    const assembly = buildBellSchedule({ periods: [buildPeriod('2', '09:30', '10:00')] });

    expect(describeClasses(buildCustomizedSchool({ bellSchedules: [assembly] }), MONDAY)).toEqual([
      'Biology 09:30-10:00',
    ]);
  });

  it('do not restore a period that the bell schedule no longer has', () => {
    const school = buildCustomizedSchool({ bellSchedules: [{ ...regular, periods: [] }] });

    expect(describeClasses(school, MONDAY)).toEqual([]);
  });

  it('ignore the bells if they are a custom start and end', () => {
    const school = buildCustomizedSchool(
      { bellSchedules: [lateStart] },
      { kind: 'custom', start: '07:00', end: '07:45' },
    );

    expect(describeClasses(school, MONDAY)).toEqual(['Biology 07:00-07:45']);
  });

  it("equal the school's times on every date until the bells change", () => {
    const property = fc.property(schoolSnapshotArbitrary, calendarDateArbitrary, (school, date) => {
      const { schoolData, personalData } = school;
      const overrides = personalData.courses.flatMap(({ meetings, periodGroup }) =>
        meetings.map((courseMeeting) => {
          const timing = capturePeriodTiming(schoolData.bellSchedules, { ...courseMeeting, periodGroup });
          return buildEntryOverride(courseMeeting, { fields: { timing }, isCustomized: true });
        }),
      );
      const entries = [...personalData.entries, ...overrides];

      const classes = describeClasses({ ...school, personalData: { ...personalData, entries } }, date);

      expect(classes).toEqual(describeClasses(school, date));
    });

    fc.assert(property, PROPERTY_TEST_OPTIONS);
  });
});
