import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import type { SchoolSnapshot } from '../models/syncData';
import {
  calendarDateArbitrary,
  PROPERTY_TEST_OPTIONS,
  schoolSnapshotArbitrary,
  weekdayArbitrary,
} from '../testing/arbitraries';
import {
  buildCalendarDay,
  buildClub,
  buildCourse,
  buildPersonalEntry,
  buildSchoolSnapshot,
} from '../testing/builders';
import { listSnapshotEntries } from '../testing/resolveSnapshotDay';
import { getWeekday } from '../time/calendarDate';
import { getInitialWeek, listWeekColumns, type WeekSource } from './weekColumns';

const WEEK = { startsOn: '2027-01-11', endsOn: '2027-01-17' };
const SATURDAY = '2027-01-16';
const sundayEntry = buildPersonalEntry({ days: { kind: 'weekdays', weekdays: [7] } });

function buildSource(snapshot: SchoolSnapshot = buildSchoolSnapshot()): WeekSource {
  return {
    schoolData: snapshot.schoolData,
    entries: listSnapshotEntries(snapshot),
    clubs: snapshot.schoolData.clubs,
  };
}

function listColumnWeekdays(snapshot: SchoolSnapshot) {
  return listWeekColumns(buildSource(snapshot), WEEK).map(({ date }) => getWeekday(date));
}

describe('listWeekColumns', () => {
  it('omits an unused weekend', () => {
    expect(listColumnWeekdays(buildSchoolSnapshot())).toEqual([1, 2, 3, 4, 5]);
  });

  it('adds Sunday for an entry with weekday 7', () => {
    expect(listColumnWeekdays(buildSchoolSnapshot({ entries: [sundayEntry] }))).toEqual([1, 2, 3, 4, 5, 7]);
  });

  it('adds a Saturday with school', () => {
    const snapshot = buildSchoolSnapshot({ calendarDays: [buildCalendarDay({ date: SATURDAY })] });

    expect(listColumnWeekdays(snapshot)).toEqual([1, 2, 3, 4, 5, 6]);
  });

  it('merges club meetings with the classes', () => {
    const source = buildSource(buildSchoolSnapshot({ courses: [buildCourse()], clubs: [buildClub()] }));

    const [, tuesday] = listWeekColumns(source, WEEK);

    expect(tuesday?.blocks.map(({ kind }) => kind)).toEqual(['class', 'club']);
  });

  it('resolves no day outside the calendar window', () => {
    const calendarWindow = { startsOn: '2027-01-12', endsOn: '2027-12-31' };
    const source = buildSource(buildSchoolSnapshot({ courses: [buildCourse()], calendarWindow }));

    const [monday] = listWeekColumns(source, WEEK);

    expect(monday).toEqual({ date: '2027-01-11', day: null, blocks: [] });
  });
});

describe('getInitialWeek', () => {
  it('is the current week on a Friday', () => {
    expect(getInitialWeek(buildSource(), '2027-01-15', 1)).toEqual(WEEK);
  });

  it.each([
    [1, '2027-01-18'],
    [6, '2027-01-16'],
    [7, '2027-01-17'],
  ])(
    'is the coming week on an unused Saturday if weeks start on weekday %i',
    (firstWeekday, expectedStart) => {
      expect(getInitialWeek(buildSource(), SATURDAY, firstWeekday).startsOn).toBe(expectedStart);
    },
  );

  it('is the current week on a Saturday before a Sunday entry', () => {
    const source = buildSource(buildSchoolSnapshot({ entries: [sundayEntry] }));

    expect(getInitialWeek(source, SATURDAY, 1)).toEqual(WEEK);
  });

  it('always has a column on or after today', () => {
    fc.assert(
      fc.property(
        schoolSnapshotArbitrary,
        calendarDateArbitrary,
        weekdayArbitrary,
        (snapshot, today, firstWeekday) => {
          const source = buildSource(snapshot);

          const columns = listWeekColumns(source, getInitialWeek(source, today, firstWeekday));

          expect(columns.some(({ date }) => date >= today)).toBe(true);
        },
      ),
      PROPERTY_TEST_OPTIONS,
    );
  });
});
