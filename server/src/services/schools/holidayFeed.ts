import { addCalendarDays, type CalendarDate } from '@bellpack/domain/time/calendarDate';
import Holidays from 'date-holidays';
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

/** Returns region names by region code. */
export function getHolidayRegions(countryCode: string): Record<string, string> {
  return new Holidays().getStates(countryCode) ?? {};
}

/** date-holidays accepts an unknown region and returns the country's holidays, so this checks the codes. */
export function assertKnownHolidayRegion({ countryCode, regionCode }: HolidayRegion): void {
  if (!Object.hasOwn(new Holidays().getCountries(), countryCode)) {
    throw new ApiError('validation_failed', holidayMessages.unknownCountry(countryCode), 'countryCode');
  }
  if (regionCode !== null && !Object.hasOwn(getHolidayRegions(countryCode), regionCode)) {
    throw new ApiError(
      'validation_failed',
      holidayMessages.unknownRegion(regionCode, countryCode),
      'regionCode',
    );
  }
}

/** Returns one item for each whole date of the public and school holidays of `years`. A half day is omitted. */
export function listHolidays({ countryCode, regionCode }: HolidayRegion, years: number[]): Holiday[] {
  const feed = new Holidays(
    { country: countryCode, state: regionCode ?? undefined },
    { types: ['public', 'school'] },
  );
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
