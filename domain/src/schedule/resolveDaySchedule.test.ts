import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  calendarDateArbitrary,
  PROPERTY_TEST_OPTIONS,
  schoolSnapshotArbitrary,
} from '../testing/arbitraries';
import {
  buildBellSchedule,
  buildCalendarDay,
  buildCourse,
  buildCourseMeeting,
  buildPeriod,
  buildPersonalEntry,
  buildSchoolSnapshot,
  buildTerm,
} from '../testing/builders';
import { describeClasses, resolveSnapshotDay } from '../testing/resolveSnapshotDay';

const MONDAY = '2027-01-11';
const TUESDAY = '2027-01-12';
const SUNDAY = '2027-01-17';

describe('generated entries', () => {
  it("shows a meeting at its period's times only on its day type", () => {
    const school = buildSchoolSnapshot({
      calendarDays: [buildCalendarDay({ date: TUESDAY, dayType: 'B day' })],
      courses: [buildCourse({ meetings: [buildCourseMeeting({ dayType: 'A day', periodLabel: '2' })] })],
    });

    expect(describeClasses(school, MONDAY)).toEqual(['Biology 10:00-10:50']);
    expect(describeClasses(school, TUESDAY)).toEqual([]);
  });

  it('shows a meeting without a day type on every day type', () => {
    const calendarDays = [buildCalendarDay({ date: TUESDAY, dayType: 'B day' })];
    const school = buildSchoolSnapshot({ calendarDays, courses: [buildCourse()] });

    expect(describeClasses(school, TUESDAY)).toEqual(['Biology 10:00-10:50']);
  });

  it('keeps a class in period 1 after period 0 is inserted', () => {
    const periods = [buildPeriod('0', '07:00', '07:50'), buildPeriod('1', '08:00', '08:50')];
    const school = buildSchoolSnapshot({
      bellSchedules: [buildBellSchedule({ periods })],
      courses: [buildCourse({ title: 'Math', meetings: [buildCourseMeeting({ periodLabel: '1' })] })],
    });

    expect(describeClasses(school, MONDAY)).toEqual(['Math 08:00-08:50']);
  });

  it('shows no class if the day omits its period', () => {
    const courses = [buildCourse({ meetings: [buildCourseMeeting({ periodLabel: '4' })] })];

    expect(describeClasses(buildSchoolSnapshot({ courses }), MONDAY)).toEqual([]);
  });

  it("shows the courses of the viewed date's term", () => {
    const fall = buildTerm({ endsOn: '2027-01-22' });
    const spring = buildTerm({ startsOn: '2027-01-25' });
    const school = buildSchoolSnapshot({
      terms: [fall, spring],
      courses: [
        buildCourse({ title: 'Art', termIds: [fall.id] }),
        buildCourse({ title: 'Health', termIds: [spring.id] }),
      ],
    });

    expect(describeClasses(school, '2027-01-22')).toEqual(['Art 10:00-10:50']);
    expect(describeClasses(school, '2027-01-25')).toEqual(['Health 10:00-10:50']);
  });

  it("limits a course to the enrollment's dates", () => {
    const courses = [buildCourse({ enrollmentStartsOn: TUESDAY, enrollmentEndsOn: TUESDAY })];
    const school = buildSchoolSnapshot({ courses });

    const classCounts = [MONDAY, TUESDAY, '2027-01-13'].map((date) => describeClasses(school, date).length);

    expect(classCounts).toEqual([0, 1, 0]);
  });

  it('lists the periods without a class as free', () => {
    const { freePeriods } = resolveSnapshotDay(buildSchoolSnapshot({ courses: [buildCourse()] }), MONDAY);

    expect(freePeriods.map(({ label }) => label)).toEqual(['1', '3']);
  });
});

describe('period groups', () => {
  function buildLunchSchool(periodGroup: string | null) {
    const periods = [
      buildPeriod('Lunch', '11:30', '12:00', 'Lunch A'),
      buildPeriod('6', '11:30', '12:20', 'Lunch B'),
      buildPeriod('6', '12:05', '13:45', 'Lunch A'),
      buildPeriod('Lunch', '12:20', '12:50', 'Lunch B'),
      buildPeriod('6', '12:55', '13:45', 'Lunch B'),
    ];
    return buildSchoolSnapshot({
      bellSchedules: [buildBellSchedule({ periods })],
      courses: [buildCourse({ periodGroup, meetings: [buildCourseMeeting({ periodLabel: '6' })] })],
    });
  }

  it("uses the times of the course's group", () => {
    expect(describeClasses(buildLunchSchool('Lunch A'), MONDAY)).toEqual(['Biology 12:05-13:45']);
  });

  it('shows both parts of a class that lunch splits', () => {
    expect(describeClasses(buildLunchSchool('Lunch B'), MONDAY)).toEqual([
      'Biology 11:30-12:20',
      'Biology 12:55-13:45',
    ]);
  });

  it("shows only the lunch of the user's group", () => {
    const { freePeriods } = resolveSnapshotDay(buildLunchSchool('Lunch A'), MONDAY);

    expect(freePeriods).toEqual([buildPeriod('Lunch', '11:30', '12:00', 'Lunch A')]);
  });

  it('spans every group, unconfirmed, for a course without a group', () => {
    const { classes } = resolveSnapshotDay(buildLunchSchool(null), MONDAY);

    expect(classes).toMatchObject([{ start: '11:30', end: '13:45', isTimeConfirmed: false }]);
  });
});

describe('personal entries', () => {
  it('shows an entry with weekday 7 on Sunday', () => {
    const entries = [buildPersonalEntry({ days: { kind: 'weekdays', weekdays: [7] } })];

    expect(describeClasses(buildSchoolSnapshot({ entries }), SUNDAY)).toEqual(['Piano 16:00-17:00']);
  });

  it('hides an entry for every school day on a closed day', () => {
    const school = buildSchoolSnapshot({
      calendarDays: [buildCalendarDay({ date: MONDAY, noSchool: true })],
      entries: [buildPersonalEntry({ days: { kind: 'everySchoolDay' } })],
    });

    expect(describeClasses(school, MONDAY)).toEqual([]);
  });

  it("follows the day's bells if the entry has a period", () => {
    const lateStart = buildBellSchedule({ periods: [buildPeriod('1', '11:00', '11:30')] });
    const school = buildSchoolSnapshot({
      bellSchedules: [buildBellSchedule(), lateStart],
      calendarDays: [buildCalendarDay({ date: MONDAY, bellScheduleId: lateStart.id })],
      entries: [
        buildPersonalEntry({
          timing: { kind: 'period', periodLabel: '1', periodGroup: null, savedTimes: [] },
        }),
      ],
    });

    expect(describeClasses(school, MONDAY)).toEqual(['Piano 11:00-11:30']);
  });
});

describe('for any school and date', () => {
  it('sorts classes by start', () => {
    const property = fc.property(schoolSnapshotArbitrary, calendarDateArbitrary, (school, date) => {
      const startTimes = resolveSnapshotDay(school, date).classes.map(({ start }) => start);

      expect(startTimes).toEqual([...startTimes].sort());
    });

    fc.assert(property, PROPERTY_TEST_OPTIONS);
  });

  it('shows no course unless the school is open', () => {
    const property = fc.property(schoolSnapshotArbitrary, calendarDateArbitrary, (school, date) => {
      const { status, classes } = resolveSnapshotDay(school, date);
      fc.pre(status !== 'open');

      expect(classes.filter(({ entry }) => entry.courseId !== null)).toEqual([]);
    });

    fc.assert(property, PROPERTY_TEST_OPTIONS);
  });
});
