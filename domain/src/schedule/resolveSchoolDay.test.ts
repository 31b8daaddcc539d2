import { afterEach, describe, expect, it, vi } from 'vitest';

import {
  buildBellSchedule,
  buildCalendarDay,
  buildSchoolSnapshot,
  buildTerm,
  type SchoolSnapshotOverrides,
} from '../testing/builders';
import { listDatesInRange } from '../time/calendarDate';
import { resolveSchoolDay } from './resolveSchoolDay';

const MONDAY = '2027-01-11';
const SATURDAY = '2027-01-16';

function resolveDay(date: string, overrides: SchoolSnapshotOverrides = {}) {
  return resolveSchoolDay(buildSchoolSnapshot(overrides).schoolData, date);
}

afterEach(() => vi.unstubAllEnvs());

describe('resolveSchoolDay', () => {
  it('gives a weekday without a CalendarDay the default day type and bell schedule', () => {
    expect(resolveDay(MONDAY)).toMatchObject({
      status: 'open',
      dayType: 'A day',
      bellSchedule: { name: 'Regular' },
    });
  });

  it('has no school on a weekend without a CalendarDay', () => {
    expect(resolveDay(SATURDAY)).toMatchObject({ status: 'weekend', dayType: null, bellSchedule: null });
  });

  it('takes the day type and bell schedule of a CalendarDay', () => {
    const lateStart = buildBellSchedule({ name: 'Late start' });
    const calendarDays = [buildCalendarDay({ date: MONDAY, dayType: 'B day', bellScheduleId: lateStart.id })];

    const day = resolveDay(MONDAY, { bellSchedules: [buildBellSchedule(), lateStart], calendarDays });

    expect(day).toMatchObject({ dayType: 'B day', bellSchedule: { name: 'Late start' } });
  });

  it('closes a noSchool day and keeps its note', () => {
    const calendarDays = [buildCalendarDay({ date: MONDAY, noSchool: true, note: 'Snow day' })];

    expect(resolveDay(MONDAY, { calendarDays })).toMatchObject({
      status: 'closed',
      bellSchedule: null,
      note: 'Snow day',
    });
  });

  it('opens a Saturday that has a CalendarDay', () => {
    expect(resolveDay(SATURDAY, { calendarDays: [buildCalendarDay({ date: SATURDAY })] }).status).toBe(
      'open',
    );
  });

  it('has no school outside every term', () => {
    expect(resolveDay('2027-07-12', { terms: [buildTerm({ endsOn: '2027-06-11' })] }).status).toBe(
      'outOfTerm',
    );
  });

  it('is open on the last day of a term', () => {
    expect(resolveDay(MONDAY, { terms: [buildTerm({ endsOn: MONDAY })] }).status).toBe('open');
  });

  it('opens a date outside every term that has a CalendarDay', () => {
    const terms = [buildTerm({ endsOn: '2026-12-18' })];

    expect(resolveDay(MONDAY, { terms, calendarDays: [buildCalendarDay({ date: MONDAY })] }).status).toBe(
      'open',
    );
  });

  it('is open without bells if the school has no bell schedule', () => {
    expect(resolveDay(MONDAY, { bellSchedules: [] })).toMatchObject({ status: 'open', bellSchedule: null });
  });

  it.each(['Pacific/Pago_Pago', 'America/New_York', 'Pacific/Kiritimati'])(
    'closes the last date of a break on a phone in %s',
    (phoneTimezone) => {
      vi.stubEnv('TZ', phoneTimezone);
      const breakDates = listDatesInRange({ startsOn: '2026-12-21', endsOn: '2027-01-01' });
      const calendarDays = breakDates.map((date) => buildCalendarDay({ date, noSchool: true }));

      const statuses = ['2027-01-01', '2027-01-02', '2027-01-04'].map(
        (date) => resolveDay(date, { calendarDays }).status,
      );

      expect(statuses).toEqual(['closed', 'weekend', 'open']);
    },
  );
});
