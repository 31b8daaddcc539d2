import { listMemberClubs } from '@bellpack/domain/schedule/clubOccurrences';
import type { CalendarDate, DateRange } from '@bellpack/domain/time/calendarDate';
import {
  getInitialWeek,
  getWeekRange,
  listWeekColumns,
  type WeekColumn,
} from '@bellpack/domain/week/weekColumns';
import type { UseQueryResult } from '@tanstack/react-query';

import { useFirstWeekday } from '../../formatting/useFormatters';
import { useActiveSchool } from '../../hooks/useActiveSchool';
import { useCalendarRange } from '../../hooks/useCalendarRange';
import { useEffectiveEntries } from '../../hooks/useEffectiveEntries';
import { useSchoolToday } from '../../hooks/useSchoolToday';

interface Week {
  columns: WeekColumn[];
  /** From the first column to the last. */
  visibleRange: DateRange;
  isInitialWeek: boolean;
  missingDatesQuery: UseQueryResult | null;
}

/** Returns the week of `selectedDate`, or the initial week if it is null, for the user or a linked student. */
export function useWeek(selectedDate: CalendarDate | null, studentId?: string): Week {
  const school = useActiveSchool();
  const today = useSchoolToday();
  const firstWeekday = useFirstWeekday();
  const entries = useEffectiveEntries(studentId);
  const clubs = studentId ? [] : listMemberClubs(school);

  const initialWeek = getInitialWeek({ schoolData: school.schoolData, entries, clubs }, today, firstWeekday);
  const weekRange = selectedDate ? getWeekRange(selectedDate, firstWeekday) : initialWeek;
  const { schoolData, missingDatesQuery } = useCalendarRange(weekRange);
  const columns = listWeekColumns({ schoolData, entries, clubs }, weekRange);

  return {
    columns,
    visibleRange: {
      startsOn: columns[0]?.date ?? weekRange.startsOn,
      endsOn: columns.at(-1)?.date ?? weekRange.endsOn,
    },
    isInitialWeek: weekRange.startsOn === initialWeek.startsOn,
    missingDatesQuery,
  };
}
