import { describe, expect, it } from 'vitest';

import {
  buildAllDayEvent,
  buildBellSchedule,
  buildCalendarDay,
  buildClub,
  buildClubMeeting,
  buildCourse,
  buildCourseMeeting,
  buildEntryOverride,
  buildPeriod,
  buildPersonalEntry,
  buildSchoolSnapshot,
  buildTerm,
  buildTimedEvent,
  createTestId,
  type SchoolSnapshotOverrides,
} from '../testing/builders';
import { listSchoolReminders } from './schoolReminders';

const TUESDAY = '2027-01-12';
const SATURDAY = '2027-01-16';
const meeting = buildCourseMeeting();
const courses = [buildCourse({ meetings: [meeting] })];

function listReminders(date: string, overrides: SchoolSnapshotOverrides) {
  return listSchoolReminders(buildSchoolSnapshot(overrides), { startsOn: date, endsOn: date });
}

describe('class reminders', () => {
  it('default to one reminder 5 minutes before the start', () => {
    expect(listReminders(TUESDAY, { courses })).toMatchObject([
      {
        kind: 'class_start',
        fireAt: new Date('2027-01-12T09:55-05:00'),
        title: 'Biology',
        location: '214',
        time: '10:00',
        data: { type: 'class', entryId: meeting.id, date: TUESDAY },
      },
    ]);
  });

  it('are not planned for a date that the cached calendar does not cover', () => {
    const calendarWindow = { startsOn: '2026-01-01', endsOn: '2027-01-11' };

    expect(listReminders(TUESDAY, { courses, calendarWindow })).toEqual([]);
  });

  it("subtract the entry's lead from the end", () => {
    const entries = [
      buildEntryOverride(meeting, { fields: { remindStart: false, remindEnd: true, leadMinutes: 2 } }),
    ];

    expect(listReminders(TUESDAY, { courses, entries })).toMatchObject([
      { kind: 'class_end', fireAt: new Date('2027-01-12T10:48-05:00'), time: '10:50' },
    ]);
  });

  it.each([
    ['2026-10-30', '2026-10-30T13:55Z'],
    ['2026-11-02', '2026-11-02T14:55Z'],
  ])('use the UTC offset of %s around the end of DST', (date, expectedInstant) => {
    expect(listReminders(date, { courses })).toMatchObject([{ fireAt: new Date(expectedInstant) }]);
  });

  it('skip a period that a half day omits', () => {
    const halfDay = buildBellSchedule({ periods: [buildPeriod('1', '09:00', '09:30')] });
    const calendarDays = [buildCalendarDay({ date: TUESDAY, bellScheduleId: halfDay.id })];

    expect(
      listReminders(TUESDAY, { courses, calendarDays, bellSchedules: [buildBellSchedule(), halfDay] }),
    ).toEqual([]);
  });

  it('skip a customized course that the student left', () => {
    const entries = [buildEntryOverride(meeting, { fields: { room: 'Lab 9' }, isCustomized: true })];

    const reminders = listReminders(TUESDAY, { courses: [buildCourse({ title: 'Chemistry' })], entries });

    expect(reminders).toMatchObject([{ title: 'Chemistry' }]);
  });

  it("skip the classes of a parent's child", () => {
    const linkedStudents = [{ rosterEntryId: createTestId(), name: 'Maya', grade: 10, courses }];

    expect(listReminders(TUESDAY, { membership: { roles: ['parent'] }, linkedStudents })).toEqual([]);
  });
});

describe('club reminders', () => {
  const club = buildClub();

  it('fire 10 minutes before a meeting of a joined club', () => {
    const clubMemberships = [{ clubId: club.id, remind: true }];

    expect(listReminders(TUESDAY, { clubs: [club, buildClub()], clubMemberships })).toMatchObject([
      { kind: 'club', fireAt: new Date('2027-01-12T15:30-05:00'), data: { clubId: club.id } },
    ]);
  });

  it('skip a club whose reminder is off', () => {
    expect(
      listReminders(TUESDAY, { clubs: [club], clubMemberships: [{ clubId: club.id, remind: false }] }),
    ).toEqual([]);
  });
});

describe('event reminders', () => {
  it('skip an event that the user did not select', () => {
    expect(listReminders(TUESDAY, { events: [buildTimedEvent()] })).toEqual([]);
  });

  it('fire 30 minutes before a timed event', () => {
    const event = buildTimedEvent();

    expect(listReminders(TUESDAY, { events: [event], reminderEventIds: [event.id] })).toMatchObject([
      { kind: 'event', fireAt: new Date('2027-01-12T18:30-05:00'), time: '19:00' },
    ]);
  });

  it('fire once for an all-day event, at 07:00 on its first date', () => {
    const event = buildAllDayEvent({ startsOn: TUESDAY, endsOn: SATURDAY });
    const school = buildSchoolSnapshot({ events: [event], reminderEventIds: [event.id] });

    const reminders = listSchoolReminders(school, { startsOn: TUESDAY, endsOn: SATURDAY });

    expect(reminders).toMatchObject([{ fireAt: new Date('2027-01-12T07:00-05:00'), time: null }]);
  });
});

describe('suppression', () => {
  function listSaturdayKinds(overrides: SchoolSnapshotOverrides) {
    const club = buildClub({ meetings: [buildClubMeeting({ weekday: 6 })] });
    const event = buildAllDayEvent({ startsOn: SATURDAY, endsOn: SATURDAY });
    const reminders = listReminders(SATURDAY, {
      entries: [buildPersonalEntry({ days: { kind: 'weekdays', weekdays: [6] }, remindEnd: true })],
      clubs: [club],
      clubMemberships: [{ clubId: club.id, remind: true }],
      events: [event],
      reminderEventIds: [event.id],
      ...overrides,
    });
    return reminders.map(({ kind }) => kind).sort();
  }

  it('suppresses no kind on an ordinary weekend', () => {
    expect(listSaturdayKinds({})).toEqual(['class_end', 'class_start', 'club', 'event']);
  });

  it('suppresses every kind on a noSchool day', () => {
    expect(
      listSaturdayKinds({ calendarDays: [buildCalendarDay({ date: SATURDAY, noSchool: true })] }),
    ).toEqual([]);
  });

  it('suppresses class and club reminders outside every term', () => {
    expect(listSaturdayKinds({ terms: [buildTerm({ endsOn: '2026-12-18' })] })).toEqual(['event']);
  });
});
