import { bellScheduleEndpoints } from '@bellpack/domain/api/bellSchedules';
import { calendarEndpoints } from '@bellpack/domain/api/calendar';
import type { DateRange } from '@bellpack/domain/time/calendarDate';

import { bellSchedules, terms } from '../../db/schema/schools';
import { createDayType } from '../../services/calendar/dayTypes';
import { getSchool, listCalendarDays } from '../../services/calendar/loadSchoolCalendar';
import { ADMINS, defineCase, generateName } from './routeCase';
import type { RouteFixture } from './routeFixture';

const SCHOOL_DATE = '2027-01-14';
const SCHOOL_WEEK: DateRange = { startsOn: '2027-01-25', endsOn: '2027-01-29' };
const PERIODS = [
  { label: 'Period 1', start: '08:00', end: '09:00', periodGroup: null },
  { label: 'Lunch', start: '11:00', end: '11:30', periodGroup: 'Lunch A' },
];
const TERM_INPUT = { name: 'Summer', startsOn: '2027-07-05', endsOn: '2027-07-30' };

async function buildWeekRequest({ context }: RouteFixture, fields: object = {}) {
  return { body: { ...SCHOOL_WEEK, ...fields, expectedDays: await listCalendarDays(context, SCHOOL_WEEK) } };
}

async function buildClosureRequest({ context }: RouteFixture, change: object) {
  return {
    body: {
      date: SCHOOL_DATE,
      change,
      note: 'Snow',
      announcement: { title: 'Snow', body: 'The roads are icy.' },
      expectedDays: await listCalendarDays(context, { startsOn: SCHOOL_DATE, endsOn: SCHOOL_DATE }),
    },
  };
}

export const calendarCases = [
  defineCase(bellScheduleEndpoints.listBellSchedules, ADMINS),
  defineCase(bellScheduleEndpoints.createBellSchedule, ADMINS, () => ({
    body: { name: generateName(), periods: PERIODS },
  })),
  defineCase(bellScheduleEndpoints.updateBellSchedule, ADMINS, async ({ params, getVersion }) => ({
    body: {
      name: 'Assembly',
      periods: PERIODS,
      version: await getVersion(bellSchedules.id, params.bellScheduleId),
    },
  })),
  defineCase(bellScheduleEndpoints.setDefaultBellSchedule, ADMINS),
  defineCase(bellScheduleEndpoints.deleteBellSchedule, ADMINS),

  defineCase(calendarEndpoints.getAdminCalendar, ADMINS),
  defineCase(calendarEndpoints.listFeedHolidays, ADMINS),
  defineCase(calendarEndpoints.editCalendarDays, ADMINS, (fixture) =>
    buildWeekRequest(fixture, {
      noSchool: false,
      dayType: 'A day',
      bellScheduleId: fixture.params.bellScheduleId,
    }),
  ),
  defineCase(calendarEndpoints.clearCalendarDays, ADMINS, (fixture) => buildWeekRequest(fixture)),
  defineCase(calendarEndpoints.fillCalendar, ADMINS, (fixture) =>
    buildWeekRequest(fixture, {
      kind: 'rotation',
      steps: [
        { dayType: 'A day', bellScheduleId: null },
        { dayType: 'B day', bellScheduleId: fixture.params.bellScheduleId },
      ],
      firstStepIndex: 0,
      replacesSpecialBells: true,
      replacesOtherDayTypes: true,
    }),
  ),
  defineCase(
    calendarEndpoints.closeOrDelaySchool,
    ADMINS,
    (fixture) => buildClosureRequest(fixture, { kind: 'close', shiftsRotation: true }),
    { variant: 'close' },
  ),
  defineCase(
    calendarEndpoints.closeOrDelaySchool,
    ADMINS,
    (fixture) =>
      buildClosureRequest(fixture, {
        kind: 'delay',
        bellScheduleId: fixture.params.bellScheduleId,
        delayMinutes: 60,
      }),
    { variant: 'delay' },
  ),

  defineCase(calendarEndpoints.listTerms, ADMINS),
  defineCase(calendarEndpoints.createTerm, ADMINS, () => ({ body: TERM_INPUT })),
  defineCase(calendarEndpoints.updateTerm, ADMINS, async ({ params, getVersion }) => ({
    body: { ...TERM_INPUT, version: await getVersion(terms.id, params.termId) },
  })),
  defineCase(calendarEndpoints.deleteTerm, ADMINS, async ({ insertRecord }) => ({
    params: { termId: await insertRecord(terms, TERM_INPUT) },
  })),

  defineCase(calendarEndpoints.createDayType, ADMINS, () => ({
    body: { name: generateName(), isDefault: false },
  })),
  defineCase(calendarEndpoints.updateDayType, ADMINS, async ({ context }) => ({
    query: { dayType: (await getSchool(context)).defaultDayType },
    body: { name: generateName(), isDefault: true },
  })),
  defineCase(calendarEndpoints.deleteDayType, ADMINS, async ({ context }) => {
    const name = 'Unused day';
    if (!(await getSchool(context)).dayTypes.includes(name))
      await createDayType(context, { name, isDefault: false });
    return { query: { dayType: name } };
  }),
];
