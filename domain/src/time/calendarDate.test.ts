import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  calendarDateArbitrary,
  dateRangeArbitrary,
  PROPERTY_TEST_OPTIONS,
  weekdayArbitrary,
} from '../testing/arbitraries';
import {
  addCalendarDays,
  calendarDateSchema,
  countDaysBetween,
  getWeekday,
  getWeekStart,
  intersectDateRanges,
  isDateInRange,
  listDatesInRange,
} from './calendarDate';

describe('calendarDateSchema', () => {
  it('accepts a leap day', () => {
    expect(calendarDateSchema.safeParse('2028-02-29').success).toBe(true);
  });

  it.each(['2027-02-29', '2027-1-5', '0001-01-01', '2027-01-05T00:00'])('rejects %s', (text) => {
    expect(calendarDateSchema.safeParse(text).success).toBe(false);
  });
});

describe('addCalendarDays', () => {
  it.each([
    ['2026-12-31', 1, '2027-01-01'],
    ['2028-02-28', 1, '2028-02-29'],
    ['2027-03-01', -1, '2027-02-28'],
  ])('moves %s by %i to %s', (date, dayCount, expectedDate) => {
    expect(addCalendarDays(date, dayCount)).toBe(expectedDate);
  });

  it('is the inverse of countDaysBetween', () => {
    const property = fc.property(
      calendarDateArbitrary,
      fc.integer({ min: -5000, max: 5000 }),
      (date, dayCount) => {
        expect(countDaysBetween(date, addCalendarDays(date, dayCount))).toBe(dayCount);
      },
    );

    fc.assert(property, PROPERTY_TEST_OPTIONS);
  });
});

describe('getWeekday', () => {
  it('numbers Monday 1 and Sunday 7', () => {
    expect(['2027-01-11', '2027-01-17'].map(getWeekday)).toEqual([1, 7]);
  });
});

describe('getWeekStart', () => {
  it('returns the latest firstWeekday that is not after the date', () => {
    const property = fc.property(calendarDateArbitrary, weekdayArbitrary, (date, firstWeekday) => {
      const weekStart = getWeekStart(date, firstWeekday);

      expect(getWeekday(weekStart)).toBe(firstWeekday);
      expect([0, 1, 2, 3, 4, 5, 6]).toContain(countDaysBetween(weekStart, date));
    });

    fc.assert(property, PROPERTY_TEST_OPTIONS);
  });
});

describe('listDatesInRange', () => {
  it('includes both bounds', () => {
    expect(listDatesInRange({ startsOn: '2026-12-31', endsOn: '2027-01-01' })).toEqual([
      '2026-12-31',
      '2027-01-01',
    ]);
  });

  it('returns no date for a reversed range', () => {
    expect(listDatesInRange({ startsOn: '2027-01-05', endsOn: '2027-01-01' })).toEqual([]);
  });
});

describe('intersectDateRanges', () => {
  it('contains exactly the dates that are in both ranges', () => {
    const property = fc.property(dateRangeArbitrary, dateRangeArbitrary, (first, second) => {
      const expectedDates = listDatesInRange(first).filter((date) => isDateInRange(date, second));

      const intersection = intersectDateRanges(first, second);

      expect(intersection ? listDatesInRange(intersection) : []).toEqual(expectedDates);
    });

    fc.assert(property, PROPERTY_TEST_OPTIONS);
  });
});
