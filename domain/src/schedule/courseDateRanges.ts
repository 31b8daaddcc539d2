import type { Course } from '../models/course';
import type { Term } from '../models/school';
import {
  type DateRange,
  intersectDateRanges,
  MAX_CALENDAR_DATE,
  MIN_CALENDAR_DATE,
} from '../time/calendarDate';

export const UNBOUNDED_DATE_RANGE: DateRange = { startsOn: MIN_CALENDAR_DATE, endsOn: MAX_CALENDAR_DATE };

/** Returns the dates that are within both the course's terms and the enrollment's dates. */
export function listCourseDateRanges(course: Course, terms: readonly Term[]): DateRange[] {
  const enrollmentRange = {
    startsOn: course.enrollmentStartsOn ?? MIN_CALENDAR_DATE,
    endsOn: course.enrollmentEndsOn ?? MAX_CALENDAR_DATE,
  };
  if (course.termIds.length === 0) return [enrollmentRange];
  return terms
    .filter((term) => course.termIds.includes(term.id))
    .flatMap((term) => intersectDateRanges(term, enrollmentRange) ?? []);
}

export function doDateRangeListsOverlap(first: readonly DateRange[], second: readonly DateRange[]): boolean {
  return first.some((firstRange) =>
    second.some((secondRange) => intersectDateRanges(firstRange, secondRange)),
  );
}
