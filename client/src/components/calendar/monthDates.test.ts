import { getMonthRange, getMonthStart, listMonthWeeks, listWeekdays } from './monthDates';

it('moves from the 31st to a shorter month', () => {
  expect(getMonthStart('2027-01-31', 1)).toBe('2027-02-01');
});

it('includes a leap day in the month range', () => {
  expect(getMonthRange('2028-02-10')).toEqual({ startsOn: '2028-02-01', endsOn: '2028-02-29' });
});

it.each([
  { firstWeekday: 7, firstDate: '2026-12-27', weekCount: 6 },
  { firstWeekday: 1, firstDate: '2026-12-28', weekCount: 5 },
])(
  'covers January 2027 with weeks that start on weekday $firstWeekday',
  ({ firstWeekday, firstDate, weekCount }) => {
    const weeks = listMonthWeeks('2027-01-12', firstWeekday);

    expect(weeks).toHaveLength(weekCount);
    expect(weeks[0]?.[0]).toBe(firstDate);
  },
);

it('lists the weekdays from firstWeekday', () => {
  expect(listWeekdays(7)).toEqual([7, 1, 2, 3, 4, 5, 6]);
});
