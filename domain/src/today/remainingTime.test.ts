import { expect, it } from 'vitest';

import { formatRemainingTime, getElapsedFraction, getRemainingTime } from './remainingTime';

const NOW = new Date('2027-01-12T10:00:00Z');

it.each([
  ['2027-01-12T10:00:09Z', '0:09'],
  ['2027-01-12T10:23:41Z', '23:41'],
  ['2027-01-12T11:05:09Z', '1:05:09'],
  ['2027-01-14T10:05:00Z', '0:05:00'],
  ['2027-01-12T09:59:00Z', '0:00'],
])('formats the time from 10:00 until %s as %s', (target, expectedText) => {
  expect(formatRemainingTime(getRemainingTime(new Date(target), NOW))).toBe(expectedText);
});

it('separates full days from the hours', () => {
  expect(getRemainingTime(new Date('2027-01-14T13:00:00Z'), NOW)).toMatchObject({ days: 2, hours: 3 });
});

it('returns the elapsed fraction of an interval', () => {
  expect(getElapsedFraction(new Date('2027-01-12T09:45Z'), new Date('2027-01-12T10:45Z'), NOW)).toBe(0.25);
});
