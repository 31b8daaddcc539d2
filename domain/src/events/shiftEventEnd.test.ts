import { describe, expect, it } from 'vitest';

import { shiftEventEnd } from './shiftEventEnd';

const TIMING = { startsOn: '2027-01-12', start: '18:00', endsOn: '2027-01-12', end: '19:30' };

describe('shiftEventEnd', () => {
  it('moves the end date with the start date', () => {
    expect(shiftEventEnd(TIMING, { date: '2027-03-14', time: '18:00' })).toEqual({
      date: '2027-03-14',
      time: '19:30',
    });
  });

  it('moves the end past midnight', () => {
    expect(shiftEventEnd(TIMING, { date: '2027-01-12', time: '23:00' })).toEqual({
      date: '2027-01-13',
      time: '00:30',
    });
  });

  it('keeps an end that precedes the previous start', () => {
    const timing = { ...TIMING, end: '10:00' };

    expect(shiftEventEnd(timing, { date: '2027-01-12', time: '09:00' }).time).toBe('10:00');
  });
});
