import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  calendarDateArbitrary,
  instantArbitrary,
  PROPERTY_TEST_OPTIONS,
  timezoneArbitrary,
  wallClockTimeArbitrary,
} from '../testing/arbitraries';
import { convertToInstant, convertToLocalDateTime, getUtcOffsetMinutes, timezoneSchema } from './timezone';

describe('convertToInstant', () => {
  it.each([
    ['daylight time', '2026-10-30', '10:00', '2026-10-30T14:00Z'],
    ['standard time', '2026-11-02', '10:00', '2026-11-02T15:00Z'],
    ['a skipped time, which moves forward', '2027-03-14', '02:30', '2027-03-14T07:30Z'],
    ['a repeated time, which takes the first occurrence', '2026-11-01', '01:30', '2026-11-01T05:30Z'],
  ])('converts %s', (_, date, time, expectedInstant) => {
    expect(convertToInstant(date, time, 'America/New_York')).toEqual(new Date(expectedInstant));
  });

  it('throws for an unknown timezone', () => {
    expect(() => convertToInstant('2027-01-11', '10:00', 'Mars/Olympus')).toThrow(/received "Mars\/Olympus"/);
  });

  it('is inverted by convertToLocalDateTime outside the hour that DST skips', () => {
    const timeArbitrary = wallClockTimeArbitrary.filter((time) => !time.startsWith('02:'));
    const property = fc.property(
      calendarDateArbitrary,
      timeArbitrary,
      timezoneArbitrary,
      (date, time, timezone) => {
        expect(convertToLocalDateTime(convertToInstant(date, time, timezone), timezone)).toEqual({
          date,
          time,
        });
      },
    );

    fc.assert(property, PROPERTY_TEST_OPTIONS);
  });
});

describe('convertToLocalDateTime', () => {
  it("agrees with Node's Intl", () => {
    const property = fc.property(instantArbitrary, timezoneArbitrary, (instant, timezone) => {
      const expectedText = instant.toLocaleString('sv-SE', { timeZone: timezone }).slice(0, 16);

      const { date, time } = convertToLocalDateTime(instant, timezone);

      expect(`${date} ${time}`).toBe(expectedText);
    });

    fc.assert(property, PROPERTY_TEST_OPTIONS);
  });
});

describe('getUtcOffsetMinutes', () => {
  it.each([
    ['America/Los_Angeles', -420],
    ['UTC', 0],
    ['Asia/Kathmandu', 345],
  ])('returns the minutes east of UTC for %s', (timezone, expectedOffset) => {
    expect(getUtcOffsetMinutes(new Date('2026-09-14T17:15Z'), timezone)).toBe(expectedOffset);
  });
});

describe('timezoneSchema', () => {
  it('rejects a name that is not in the IANA database', () => {
    expect(timezoneSchema.safeParse('Eastern').success).toBe(false);
  });
});
