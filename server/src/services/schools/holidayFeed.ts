import { addCalendarDays, type CalendarDate } from '@bellpack/domain/time/calendarDate';
import type Holidays from 'date-holidays';
import { differenceInHours } from 'date-fns/differenceInHours';

import { ApiError } from '../../http/apiError';
import { holidayMessages } from '../../messages/holidays';

const HOURS_PER_DAY = 24;
// A date on which DST starts is this much shorter.
const DST_SHIFT_HOURS = 1;

export interface HolidayRegion {
  countryCode: string;
  regionCode: string | null;
}

export interface Holiday {
  date: CalendarDate;
  name: string;
}

/** date-holidays is slow to load, and few requests and commands need it. */
async function createFeed(): Promise<Holidays> {
  const { default: HolidayFeed } = await import('date-holidays');
  return new HolidayFeed();
}

/** Returns region names by region code. */
export async function getHolidayRegions(countryCode: string): Promise<Record<string, string>> {
  return (await createFeed()).getStates(countryCode) ?? {};
}

/** date-holidays accepts an unknown region and returns the country's holidays, so this checks the codes. */
export async function assertKnownHolidayRegion({ countryCode, regionCode }: HolidayRegion): Promise<void> {
  if (!Object.hasOwn((await createFeed()).getCountries(), countryCode)) {
    throw new ApiError('validation_failed', holidayMessages.unknownCountry(countryCode), 'countryCode');
  }
  if (regionCode !== null && !Object.hasOwn(await getHolidayRegions(countryCode), regionCode)) {
    throw new ApiError(
      'validation_failed',
      holidayMessages.unknownRegion(regionCode, countryCode),
      'regionCode',
    );
  }
}

/** Returns one item for each whole date of the public and school holidays of `years`. A half day is omitted. */
export async function listHolidays(
  { countryCode, regionCode }: HolidayRegion,
  years: number[],
): Promise<Holiday[]> {
  const feed = await createFeed();
  feed.init({ country: countryCode, state: regionCode ?? undefined }, { types: ['public', 'school'] });
  const namesByDate = new Map<CalendarDate, string>();
  for (const holiday of years.flatMap((year) => feed.getHolidays(year))) {
    const durationHours = differenceInHours(holiday.end, holiday.start);
    const dayCount = Math.floor((durationHours + DST_SHIFT_HOURS) / HOURS_PER_DAY);
    for (let dayOffset = 0; dayOffset < dayCount; dayOffset += 1) {
      namesByDate.set(addCalendarDays(holiday.date.slice(0, 10), dayOffset), holiday.name);
    }
  }
  return [...namesByDate].map(([date, name]) => ({ date, name }));
}
