import { syncEndpoints } from '@bellpack/domain/api/sync';
import type { SchoolData } from '@bellpack/domain/models/syncData';
import { type DateRange, isDateInRange } from '@bellpack/domain/time/calendarDate';
import type { UseQueryResult } from '@tanstack/react-query';

import { useActiveSchool } from './useActiveSchool';
import { useApiQuery } from './useApiQuery';

interface CalendarRange {
  /** Nothing is known about a date outside its `calendarWindow`. */
  schoolData: SchoolData;
  /** The pending or failed request for the dates that `schoolData` lacks. Null if it covers the range. */
  missingDatesQuery: UseQueryResult | null;
}

function containsRange(outerRange: DateRange, { startsOn, endsOn }: DateRange): boolean {
  return isDateInRange(startsOn, outerRange) && isDateInRange(endsOn, outerRange);
}

/** Returns the active school's data for `dateRange`, from the cache if it covers the range and from the API otherwise. */
export function useCalendarRange(dateRange: DateRange, { needsEvents = false } = {}): CalendarRange {
  const { schoolData } = useActiveSchool();
  const isCached =
    containsRange(schoolData.calendarWindow, dateRange) &&
    (!needsEvents || containsRange(schoolData.eventWindow, dateRange));
  const query = useApiQuery(syncEndpoints.getCalendarRange, isCached ? null : { query: dateRange });

  if (isCached) return { schoolData, missingDatesQuery: null };
  if (!query.data) return { schoolData, missingDatesQuery: query };
  return {
    schoolData: { ...schoolData, ...query.data, calendarWindow: dateRange, eventWindow: dateRange },
    missingDatesQuery: null,
  };
}
