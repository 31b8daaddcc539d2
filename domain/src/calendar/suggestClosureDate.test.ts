import { expect, it } from 'vitest';

import { buildCalendarSource } from '../testing/calendarSources';
import { suggestClosureDate } from './suggestClosureDate';

it('suggests the same day before its first bell', () => {
  expect(suggestClosureDate(buildCalendarSource(), { date: '2027-01-15', time: '05:30' })).toBe('2027-01-15');
});

it('suggests Monday on a Friday evening', () => {
  expect(suggestClosureDate(buildCalendarSource(), { date: '2027-01-15', time: '20:00' })).toBe('2027-01-18');
});
