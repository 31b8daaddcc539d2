import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import type { SchoolSnapshot } from '../models/syncData';
import { instantArbitrary, PROPERTY_TEST_OPTIONS, schoolSnapshotArbitrary } from '../testing/arbitraries';
import {
  buildBellSchedule,
  buildCalendarDay,
  buildCourse,
  buildCourseMeeting,
  buildPeriod,
  buildPersonalEntry,
  buildSchoolSnapshot,
  buildTerm,
  type SchoolSnapshotOverrides,
} from '../testing/builders';
import { listSnapshotEntries } from '../testing/resolveSnapshotDay';
import type { AgendaItem } from './dayAgenda';
import { type DayState, resolveDayState } from './dayState';

const math = buildCourse({ title: 'Math', meetings: [buildCourseMeeting({ periodLabel: '1' })] });
const art = buildCourse({ title: 'Art', meetings: [buildCourseMeeting({ periodLabel: '3' })] });

function resolveSnapshotState(snapshot: SchoolSnapshot, now: Date) {
  return resolveDayState(snapshot.schoolData, listSnapshotEntries(snapshot), now);
}

/** By default, Math is from 09:00 to 09:50 and Art from 11:00 to 11:50 in New York. */
function resolveStateAt(instant: string, overrides: SchoolSnapshotOverrides = {}) {
  return resolveSnapshotState(buildSchoolSnapshot({ courses: [math, art], ...overrides }), new Date(instant));
}

function getItemTitle(item: AgendaItem) {
  return item.kind === 'class' ? item.entry.title : item.label;
}

describe('resolveDayState', () => {
  it.each([
    ['08:59', 'beforeSchool', 'Math', '2027-01-11T09:00-05:00'],
    ['09:00', 'inClass', 'Math', '2027-01-11T09:50-05:00'],
    ['10:10', 'inPeriod', '2', '2027-01-11T10:50-05:00'],
    ['10:50', 'betweenClasses', 'Art', '2027-01-11T11:00-05:00'],
    ['11:50', 'afterSchool', 'Math', '2027-01-12T09:00-05:00'],
  ])('at %s is %s, with a countdown for "%s"', (time, expectedPhase, expectedTitle, expectedTarget) => {
    const { phase, countdown } = resolveStateAt(`2027-01-11T${time}-05:00`);

    expect(phase).toBe(expectedPhase);
    expect(getItemTitle(countdown!.item)).toBe(expectedTitle);
    expect(countdown!.targetAt).toEqual(new Date(expectedTarget));
  });

  it("keeps today's day type after the last bell", () => {
    const calendarDays = [buildCalendarDay({ date: '2027-01-12', dayType: 'B day' })];

    const state = resolveStateAt('2027-01-11T15:10-05:00', { calendarDays });

    expect(state).toMatchObject({ today: { dayType: 'A day' }, nextSchoolDay: { dayType: 'B day' } });
  });

  it('has classes on the last day of a term', () => {
    const terms = [buildTerm({ endsOn: '2027-01-22' })];

    expect(resolveStateAt('2027-01-22T09:10-05:00', { terms }).phase).toBe('inClass');
  });

  it('finds the next school day across a summer break', () => {
    const terms = [buildTerm(), buildTerm({ startsOn: '2027-08-23', endsOn: '2028-06-09' })];

    const state = resolveStateAt('2027-06-14T09:10-04:00', { terms });

    expect(state).toMatchObject({ phase: 'noClasses', countdown: { date: '2027-08-23' } });
  });

  it('assumes no school day beyond the calendar window', () => {
    const calendarWindow = { startsOn: '2027-01-01', endsOn: '2027-01-11' };

    expect(resolveStateAt('2027-01-11T15:10-05:00', { calendarWindow }).countdown).toBeNull();
  });

  it('targets the real instant across the end of DST', () => {
    const { countdown } = resolveStateAt('2026-10-31T09:00-04:00');

    expect(countdown?.targetAt).toEqual(new Date('2026-11-02T14:00Z'));
  });

  it('counts down to a personal entry on a weekend', () => {
    const entries = [buildPersonalEntry({ days: { kind: 'weekdays', weekdays: [6] } })];

    const { countdown } = resolveStateAt('2027-01-16T09:00-05:00', { entries });

    expect(getItemTitle(countdown!.item)).toBe('Piano');
  });

  it('selects the later of two overlapping classes and keeps the other listed', () => {
    const entries = [buildPersonalEntry({ timing: { kind: 'custom', start: '11:10', end: '11:30' } })];

    const { countdown, remainingItems } = resolveStateAt('2027-01-11T11:15-05:00', { entries });

    expect([countdown!.item, ...remainingItems].map(getItemTitle)).toEqual(['Piano', 'Art']);
  });

  it.each([
    ['Lunch A', 'Lunch'],
    ['Lunch B', 'Biology'],
  ])('puts group %s in %s at 11:40', (periodGroup, expectedTitle) => {
    const periods = [
      buildPeriod('1', '09:00', '09:50'),
      buildPeriod('Lunch', '11:30', '12:00', 'Lunch A'),
      buildPeriod('6', '11:30', '12:20', 'Lunch B'),
      buildPeriod('6', '12:05', '13:45', 'Lunch A'),
      buildPeriod('6', '12:55', '13:45', 'Lunch B'),
    ];
    const biology = buildCourse({ periodGroup, meetings: [buildCourseMeeting({ periodLabel: '6' })] });

    const { countdown } = resolveStateAt('2027-01-11T11:40-05:00', {
      bellSchedules: [buildBellSchedule({ periods })],
      courses: [math, biology],
    });

    expect([getItemTitle(countdown!.item), countdown!.target]).toEqual([expectedTitle, 'end']);
  });
});

describe('resolveDayState, for any school and instant', () => {
  function assertForAnyState(assertState: (state: DayState, now: Date, snapshot: SchoolSnapshot) => void) {
    fc.assert(
      fc.property(schoolSnapshotArbitrary, instantArbitrary, (snapshot, now) => {
        assertState(resolveSnapshotState(snapshot, now), now, snapshot);
      }),
      PROPERTY_TEST_OPTIONS,
    );
  }

  it('has a countdown interval that contains the instant', () => {
    assertForAnyState(({ countdown }, now) => {
      fc.pre(countdown !== null);
      expect(countdown.targetAt.getTime()).toBeGreaterThan(now.getTime());
      expect((countdown.originAt ?? now).getTime()).toBeLessThanOrEqual(now.getTime());
    });
  });

  it('selects only an open, later date as the next school day', () => {
    assertForAnyState(({ today, nextSchoolDay }) => {
      fc.pre(nextSchoolDay !== null);
      expect([nextSchoolDay.status, nextSchoolDay.date > today.date]).toEqual(['open', true]);
    });
  });

  it('is constant within a minute', () => {
    assertForAnyState((state, now, snapshot) => {
      const minuteStart = new Date(`${now.toISOString().slice(0, 16)}Z`);

      expect(resolveSnapshotState(snapshot, minuteStart)).toEqual(state);
    });
  });
});
