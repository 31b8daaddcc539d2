import { expect, it } from 'vitest';

import { parseDate } from './dates';

it.each([
  '2027-01-31',
  '2027/1/31',
  '20270131',
  '1/31/2027',
  '01-31-27',
  'Jan 31, 2027',
  'Sunday, January 31st 2027',
  '31-Jan-27',
  '31 de enero de 2027',
  '2027-01-31T00:00:00.000Z',
  '1/31/2027 12:00:00 AM',
  '46418',
])('reads %s', (text) => {
  expect(parseDate(text, 'month-first')).toBe('2027-01-31');
});

it('reads the day first if that is the order', () => {
  expect(parseDate('03.04.2027', 'day-first')).toBe('2027-04-03');
});

it.each(['2027-02-30', '1/31', 'Jan 2027', '1/4/2027 - 1/8/2027', 'TBD', '1/31/202'])(
  'rejects %s',
  (text) => {
    expect(parseDate(text, 'month-first')).toBeUndefined();
  },
);
