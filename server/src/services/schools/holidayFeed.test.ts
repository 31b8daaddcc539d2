import { expect, it } from 'vitest';

import { assertKnownHolidayRegion, listHolidays } from './holidayFeed';

/** `month` is formatted `yyyy-MM`. */
function listHolidayDates(countryCode, month) {
  return listHolidays({ countryCode, regionCode: null }, [2027])
    .map(({ date }) => date)
    .filter((date) => date.startsWith(month));
}

it('omits observances', () => {
  expect(listHolidayDates('US', '2027-02')).toEqual(['2027-02-15']);
});

it('lists each date of a multi-day holiday', () => {
  expect(listHolidayDates('KR', '2027-09')).toEqual(['2027-09-14', '2027-09-15', '2027-09-16']);
});

it('uses the local date in a country east of UTC', () => {
  expect(listHolidayDates('JP', '2027-01')).toEqual(['2027-01-01', '2027-01-11']);
});

it('lists only the whole dates of a holiday that lasts three and a half days', () => {
  expect(listHolidayDates('TR', '2027-03')).toEqual(['2027-03-09', '2027-03-10', '2027-03-11']);
});

it('omits a holiday that starts in the afternoon', () => {
  expect(listHolidayDates('IS', '2027-12')).not.toContain('2027-12-24');
});

it('lists a holiday on the date when DST starts', () => {
  expect(listHolidayDates('AL', '2027-03')).toContain('2027-03-28');
});

it.each([
  { countryCode: 'ZZ', regionCode: null },
  { countryCode: 'US', regionCode: 'ZZ' },
])('refuses country $countryCode with region $regionCode', (region) => {
  expect(() => assertKnownHolidayRegion(region)).toThrow('“ZZ” is not a known');
});
