import fc from 'fast-check';
import { expect, it } from 'vitest';

import { PROPERTY_TEST_OPTIONS, timeRangeArbitrary } from '../testing/arbitraries';
import { convertTimeToMinutes } from '../time/wallClockTime';
import { getHourRange } from './hourRange';

it('covers the core school hours for an empty week', () => {
  expect(getHourRange([])).toEqual({ startHour: 9, endHour: 15 });
});

it('rounds outward to full hours', () => {
  expect(getHourRange([{ start: '07:30', end: '23:59' }])).toEqual({ startHour: 7, endHour: 24 });
});

it('contains every time range', () => {
  fc.assert(
    fc.property(fc.array(timeRangeArbitrary), (timeRanges) => {
      const { startHour, endHour } = getHourRange(timeRanges);

      for (const { start, end } of timeRanges) {
        expect(convertTimeToMinutes(start)).toBeGreaterThanOrEqual(startHour * 60);
        expect(convertTimeToMinutes(end)).toBeLessThanOrEqual(endHour * 60);
      }
    }),
    PROPERTY_TEST_OPTIONS,
  );
});
