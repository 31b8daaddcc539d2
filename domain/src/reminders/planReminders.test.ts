import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import type { SchoolSnapshot } from '../models/syncData';
import { instantArbitrary, PROPERTY_TEST_OPTIONS, schoolSnapshotArbitrary } from '../testing/arbitraries';
import {
  buildClub,
  buildClubMeeting,
  buildCourse,
  buildPersonalEntry,
  buildSchoolSnapshot,
} from '../testing/builders';
import { planReminders, type ReminderPlan } from './planReminders';
import { listSchoolReminders } from './schoolReminders';

const MONDAY_MORNING = new Date('2027-01-11T07:00-05:00');

/** Each course has 10 reminders in the 14 days after MONDAY_MORNING. */
function buildSchoolWithCourses(courseCount: number) {
  return buildSchoolSnapshot({ courses: Array.from({ length: courseCount }, () => buildCourse()) });
}

describe('planReminders', () => {
  it('covers the next 14 days', () => {
    const { reminders } = planReminders([buildSchoolWithCourses(1)], MONDAY_MORNING);

    expect([reminders[0]?.date, reminders.at(-1)?.date]).toEqual(['2027-01-11', '2027-01-22']);
  });

  it('includes a reminder in the window for a class on the date after the window', () => {
    const entry = buildPersonalEntry({
      timing: { kind: 'custom', start: '00:10', end: '01:00' },
      leadMinutes: 30,
    });

    const { reminders } = planReminders(
      [buildSchoolSnapshot({ entries: [entry] })],
      new Date('2027-01-10T23:50-05:00'),
    );

    expect(reminders.map(({ date }) => date)).toEqual(['2027-01-18', '2027-01-25']);
  });

  it('keeps the same identifiers when it runs again', () => {
    const schools = [buildSchoolWithCourses(1)];

    const laterPlan = planReminders(schools, new Date('2027-01-11T09:54-05:00'));

    expect(laterPlan).toEqual(planReminders(schools, new Date('2027-01-11T09:50-05:00')));
  });

  it.each(['09:55', '09:56'])('omits the 09:55 reminder at %s', (time) => {
    const { reminders } = planReminders([buildSchoolWithCourses(1)], new Date(`2027-01-11T${time}-05:00`));

    expect(reminders[0]?.date).toBe('2027-01-12');
  });

  it('orders the reminders of schools in different timezones by instant', () => {
    const westSchool = buildSchoolSnapshot({
      school: { name: 'West', timezone: 'America/Los_Angeles' },
      courses: [buildCourse()],
    });
    const eastSchool = buildSchoolSnapshot({ school: { name: 'East' }, courses: [buildCourse()] });

    const { reminders } = planReminders([westSchool, eastSchool], MONDAY_MORNING);

    expect(reminders.slice(0, 3).map(({ school }) => school.name)).toEqual(['East', 'West', 'East']);
  });

  it('omits disabled kinds', () => {
    const school = buildSchoolSnapshot({ entries: [buildPersonalEntry({ remindEnd: true })] });

    const { reminders } = planReminders([school], MONDAY_MORNING, { disabledKinds: ['class_start'] });

    expect(reminders.map(({ kind }) => kind)).toEqual(['class_end', 'class_end']);
  });

  it('plans one reminder for a club meeting that is listed twice', () => {
    const club = buildClub({ meetings: [buildClubMeeting(), buildClubMeeting()] });
    const school = buildSchoolSnapshot({
      clubs: [club],
      clubMemberships: [{ clubId: club.id, remind: true }],
    });

    const { reminders } = planReminders([school], MONDAY_MORNING);

    expect(reminders.map(({ date }) => date)).toEqual(['2027-01-12', '2027-01-19']);
  });

  it('has no notice if exactly 60 reminders fit', () => {
    const plan = planReminders([buildSchoolWithCourses(6)], MONDAY_MORNING);

    expect(plan.reminders).toHaveLength(60);
    expect(plan.refillNoticeAt).toBeNull();
  });

  it('uses the last slot of a truncated plan for a notice one minute after the last reminder', () => {
    const plan = planReminders([buildSchoolWithCourses(7)], MONDAY_MORNING);

    expect(plan.reminders).toHaveLength(59);
    expect(plan.refillNoticeAt).toEqual(new Date('2027-01-21T09:56-05:00'));
  });

  it('leaves the reserved slots unused', () => {
    const plan = planReminders([buildSchoolWithCourses(7)], MONDAY_MORNING, { reservedSlotCount: 1 });

    expect(plan.reminders).toHaveLength(58);
  });
});

describe('for any schools and instant, the plan', () => {
  function assertForAnyPlan(assertPlan: (plan: ReminderPlan, now: Date, schools: SchoolSnapshot[]) => void) {
    const schoolsArbitrary = fc.array(schoolSnapshotArbitrary, { minLength: 1, maxLength: 3 });
    const property = fc.property(schoolsArbitrary, instantArbitrary, (schools, now) => {
      assertPlan(planReminders(schools, now), now, schools);
    });
    fc.assert(property, PROPERTY_TEST_OPTIONS);
  }

  it('has at most 60 notifications', () => {
    assertForAnyPlan(({ reminders, refillNoticeAt }) => {
      expect(reminders.length + (refillNoticeAt ? 1 : 0)).toBeLessThanOrEqual(60);
    });
  });

  it('is sorted nearest first', () => {
    assertForAnyPlan(({ reminders }) => {
      const fireTimes = reminders.map(({ fireAt }) => fireAt.getTime());

      expect(fireTimes).toEqual([...fireTimes].sort((first, second) => first - second));
    });
  });

  it('omits no reminder that is nearer than its last one', () => {
    assertForAnyPlan(({ reminders }, now, schools) => {
      const lastFireAt = reminders.at(-1)?.fireAt ?? now;
      const expectedIdentifiers = schools
        .flatMap((school) => listSchoolReminders(school, { startsOn: '2026-09-19', endsOn: '2026-12-03' }))
        .filter(({ fireAt }) => now < fireAt && fireAt < lastFireAt)
        .map(({ identifier }) => identifier);

      expect(reminders.map(({ identifier }) => identifier)).toEqual(
        expect.arrayContaining(expectedIdentifiers),
      );
    });
  });

  it('has no reminder in the past', () => {
    assertForAnyPlan(({ reminders }, now) => {
      expect(reminders.filter(({ fireAt }) => fireAt <= now)).toEqual([]);
    });
  });

  it('has no reminder for a noSchool day', () => {
    assertForAnyPlan(({ reminders }, _, schools) => {
      const closedDayKeys = schools.flatMap(({ schoolData }) =>
        schoolData.calendarDays
          .filter((day) => day.noSchool)
          .map((day) => `${schoolData.school.id} ${day.date}`),
      );

      expect(reminders.filter(({ school, date }) => closedDayKeys.includes(`${school.id} ${date}`))).toEqual(
        [],
      );
    });
  });

  it('has no reminder twice', () => {
    assertForAnyPlan(({ reminders }) => {
      expect(new Set(reminders.map(({ identifier }) => identifier)).size).toBe(reminders.length);
    });
  });
});
