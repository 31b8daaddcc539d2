import { expect, it } from 'vitest';

import { assertKnownHolidayRegion, listHolidays } from './holidayFeed';

/** `month` is formatted `yyyy-MM`. */
async function listHolidayDates(countryCode, month) {
  const holidays = await listHolidays({ countryCode, regionCode: null }, [2027]);
  return holidays.map(({ date }) => date).filter((date) => date.startsWith(month));
}

it('omits observances', async () => {
  expect(await listHolidayDates('US', '2027-02')).toEqual(['2027-02-15']);
});

it('lists each date of a multi-day holiday', async () => {
  expect(await listHolidayDates('KR', '2027-09')).toEqual(['2027-09-14', '2027-09-15', '2027-09-16']);
});

it('uses the local date in a country east of UTC', async () => {
  expect(await listHolidayDates('JP', '2027-01')).toEqual(['2027-01-01', '2027-01-11']);
});

it('lists only the whole dates of a holiday that lasts three and a half days', async () => {
  expect(await listHolidayDates('TR', '2027-03')).toEqual(['2027-03-09', '2027-03-10', '2027-03-11']);
});

it('omits a holiday that starts in the afternoon', async () => {
  expect(await listHolidayDates('IS', '2027-12')).not.toContain('2027-12-24');
});

it('lists a holiday on the date when DST starts', async () => {
  expect(await listHolidayDates('AL', '2027-03')).toContain('2027-03-28');
});

it.each([
  { countryCode: 'ZZ', regionCode: null },
  { countryCode: 'US', regionCode: 'ZZ' },
])('refuses country $countryCode with region $regionCode', async (region) => {
  await expect(assertKnownHolidayRegion(region)).rejects.toThrow('“ZZ” is not a known');
});
