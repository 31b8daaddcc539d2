// fast-check generators. Their dates span both hemispheres' DST changes in late 2026.
import fc from 'fast-check';

import {
  entryColorSchema,
  type EntryDays,
  type EntryFields,
  type EntryTiming,
  MAX_LEAD_MINUTES,
} from '../models/scheduleEntry';
import type { SchoolSnapshot } from '../models/syncData';
import { addCalendarDays } from '../time/calendarDate';
import { MILLISECONDS_PER_MINUTE } from '../time/timezone';
import { compareTimeRanges, convertMinutesToTime } from '../time/wallClockTime';
import {
  buildAllDayEvent,
  buildBellSchedule,
  buildCalendarDay,
  buildClub,
  buildClubMeeting,
  buildCourse,
  buildCourseMeeting,
  buildPersonalEntry,
  buildSchoolSnapshot,
  buildTerm,
  buildTimedEvent,
} from './builders';

/** The second argument of `fc.assert`. */
export const PROPERTY_TEST_OPTIONS = { seed: 20_270_112, numRuns: 200 };

const FIRST_DATE = '2026-09-21';
const DATE_COUNT = 56;
const LAST_MINUTE_OF_DAY = 1439;

export const timezoneArbitrary = fc.constantFrom(
  'America/New_York',
  'America/Los_Angeles',
  'Europe/Madrid',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Auckland',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
);

export const calendarDateArbitrary = fc
  .nat(DATE_COUNT - 1)
  .map((dayOffset) => addCalendarDays(FIRST_DATE, dayOffset));

export const dateRangeArbitrary = fc
  .tuple(calendarDateArbitrary, fc.nat(40))
  .map(([startsOn, dayCount]) => ({ startsOn, endsOn: addCalendarDays(startsOn, dayCount) }));

export const instantArbitrary = fc.date({
  min: new Date(FIRST_DATE),
  max: new Date(addCalendarDays(FIRST_DATE, DATE_COUNT)),
  noInvalidDate: true,
});

export const wallClockTimeArbitrary = fc.nat(LAST_MINUTE_OF_DAY).map(convertMinutesToTime);

export const timeRangeArbitrary = fc
  .tuple(fc.nat(LAST_MINUTE_OF_DAY - 1), fc.integer({ min: 1, max: 120 }))
  .map(([startMinute, durationMinutes]) => ({
    start: convertMinutesToTime(startMinute),
    end: convertMinutesToTime(Math.min(startMinute + durationMinutes, LAST_MINUTE_OF_DAY)),
  }));

export const weekdayArbitrary = fc.integer({ min: 1, max: 7 });

const dayTypeArbitrary = fc.constantFrom('A day', 'B day');
const periodLabelArbitrary = fc.constantFrom('1', '2', '3', '4');
const periodGroupArbitrary = fc.constantFrom(null, null, 'Lunch A', 'Lunch B');

const periodArbitrary = fc
  .tuple(periodLabelArbitrary, periodGroupArbitrary, timeRangeArbitrary)
  .map(([label, periodGroup, timeRange]) => ({ label, periodGroup, ...timeRange }));

export const bellScheduleArbitrary = fc
  .array(periodArbitrary, { maxLength: 9 })
  .map((periods) => buildBellSchedule({ periods: [...periods].sort(compareTimeRanges) }));

const courseMeetingArbitrary = fc
  .record({ dayType: fc.option(dayTypeArbitrary, { freq: 2 }), periodLabel: periodLabelArbitrary })
  .map(buildCourseMeeting);

const courseArbitrary = fc
  .record({
    periodGroup: periodGroupArbitrary,
    enrollmentEndsOn: fc.option(calendarDateArbitrary, { freq: 2 }),
    meetings: fc.array(courseMeetingArbitrary, { minLength: 1, maxLength: 3 }),
  })
  .map(buildCourse);

const entryDaysArbitrary: fc.Arbitrary<EntryDays> = fc.oneof(
  fc.constant({ kind: 'everySchoolDay' }),
  fc.record({ kind: fc.constant('dayTypes'), dayTypes: fc.uniqueArray(dayTypeArbitrary, { minLength: 1 }) }),
  fc.record({ kind: fc.constant('weekdays'), weekdays: fc.uniqueArray(weekdayArbitrary, { minLength: 1 }) }),
);

const entryTimingArbitrary = fc.oneof(
  timeRangeArbitrary.map((timeRange): EntryTiming => ({ kind: 'custom', ...timeRange })),
  fc
    .record({ periodLabel: periodLabelArbitrary, periodGroup: periodGroupArbitrary })
    .map((reference): EntryTiming => ({ kind: 'period', ...reference, savedTimes: [] })),
);

const entryFieldArbitraries = {
  title: fc.constantFrom('Piano', 'Tutoring', 'Swim team'),
  room: fc.constantFrom('', '108', 'Gym'),
  teacherName: fc.constantFrom('', 'Mr. Lee'),
  color: fc.constantFrom(...entryColorSchema.options),
  days: entryDaysArbitrary,
  timing: entryTimingArbitrary,
  remindStart: fc.boolean(),
  remindEnd: fc.boolean(),
  leadMinutes: fc.nat(MAX_LEAD_MINUTES),
};

const entryFieldsArbitrary: fc.Arbitrary<EntryFields> = fc.record(entryFieldArbitraries);

export const entryPatchArbitrary: fc.Arbitrary<Partial<EntryFields>> = fc.record(entryFieldArbitraries, {
  requiredKeys: [],
});

const clubMeetingArbitrary = fc
  .tuple(weekdayArbitrary, timeRangeArbitrary)
  .map(([weekday, timeRange]) => buildClubMeeting({ weekday, ...timeRange }));

const clubArbitrary = fc
  .record({ meetings: fc.array(clubMeetingArbitrary, { maxLength: 3 }) })
  .map(buildClub);

const eventArbitrary = fc.oneof(
  dateRangeArbitrary.map(buildAllDayEvent),
  fc.tuple(instantArbitrary, fc.nat(3000)).map(([start, durationMinutes]) =>
    buildTimedEvent({
      startsAt: start.toISOString(),
      endsAt: new Date(start.getTime() + durationMinutes * MILLISECONDS_PER_MINUTE).toISOString(),
    }),
  ),
);

const calendarDayArbitrary = fc.record({
  date: calendarDateArbitrary,
  dayType: fc.option(dayTypeArbitrary),
  noSchool: fc.boolean(),
  bellScheduleIndex: fc.nat(3),
});

/** The member has joined every club and has asked for a reminder of every event. */
export const schoolSnapshotArbitrary: fc.Arbitrary<SchoolSnapshot> = fc
  .record({
    school: fc.record({ timezone: timezoneArbitrary }),
    terms: fc.array(dateRangeArbitrary.map(buildTerm), { maxLength: 2 }),
    bellSchedules: fc.array(bellScheduleArbitrary, { maxLength: 3 }),
    calendarDays: fc.uniqueArray(calendarDayArbitrary, {
      selector: ({ date }) => date,
      maxLength: 30,
      size: 'max',
    }),
    courses: fc.array(courseArbitrary, { maxLength: 8 }),
    entries: fc.array(entryFieldsArbitrary.map(buildPersonalEntry), { maxLength: 4 }),
    clubs: fc.array(clubArbitrary, { maxLength: 3 }),
    events: fc.array(eventArbitrary, { maxLength: 6 }),
  })
  .map(({ calendarDays, ...fields }) =>
    buildSchoolSnapshot({
      ...fields,
      calendarDays: calendarDays.map(({ bellScheduleIndex, ...day }) =>
        buildCalendarDay({ ...day, bellScheduleId: fields.bellSchedules[bellScheduleIndex]?.id ?? null }),
      ),
      clubMemberships: fields.clubs.map((club) => ({ clubId: club.id, remind: true })),
      reminderEventIds: fields.events.map((event) => event.id),
    }),
  );
