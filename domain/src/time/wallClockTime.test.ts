import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { PROPERTY_TEST_OPTIONS } from '../testing/arbitraries';
import {
  compareTimeRanges,
  convertMinutesToTime,
  convertTimeToMinutes,
  doTimeRangesOverlap,
  isEndAfterStart,
  wallClockTimeSchema,
} from './wallClockTime';

describe('wallClockTimeSchema', () => {
  it.each(['24:00', '9:00', '10:60', '10:00:00'])('rejects %s', (text) => {
    expect(wallClockTimeSchema.safeParse(text).success).toBe(false);
  });
});

describe('convertMinutesToTime', () => {
  it('is inverted by convertTimeToMinutes', () => {
    const property = fc.property(fc.nat(1439), (minuteOfDay) => {
      expect(convertTimeToMinutes(convertMinutesToTime(minuteOfDay))).toBe(minuteOfDay);
    });

    fc.assert(property, PROPERTY_TEST_OPTIONS);
  });
});

describe('isEndAfterStart', () => {
  it('rejects an empty range', () => {
    expect(isEndAfterStart({ start: '10:00', end: '10:00' })).toBe(false);
  });
});

describe('doTimeRangesOverlap', () => {
  it.each([
    ['10:49', true],
    ['10:50', false],
  ])('compares an end of 10:50 with a start of %s', (start, isOverlapExpected) => {
    expect(doTimeRangesOverlap({ start: '10:00', end: '10:50' }, { start, end: '11:30' })).toBe(
      isOverlapExpected,
    );
  });
});

describe('compareTimeRanges', () => {
  it('orders by start, then end', () => {
    const first = { start: '09:00', end: '12:00' };
    const second = { start: '10:00', end: '10:30' };
    const third = { start: '10:00', end: '11:00' };

    expect([third, second, first].sort(compareTimeRanges)).toEqual([first, second, third]);
  });
});
