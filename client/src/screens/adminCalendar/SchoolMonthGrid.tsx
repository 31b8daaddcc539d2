import type { AdminCalendar } from '@bellpack/domain/api/calendar';
import { resolveSchoolDay } from '@bellpack/domain/schedule/resolveSchoolDay';
import type { CalendarDate } from '@bellpack/domain/time/calendarDate';
import { getSpecialBellSchedule } from '@bellpack/domain/today/specialBellSchedule';
import type { ReactElement } from 'react';

import { MonthGrid } from '../../components/calendar/MonthGrid';
import type { DayAppearance } from '../../components/calendar/MonthGridDay';
import { useDayAppearance } from '../../components/calendar/useDayAppearance';
import { useSchoolToday } from '../../hooks/useSchoolToday';

interface SchoolMonthGridProps {
  calendar: AdminCalendar;
  month: CalendarDate;
  onMonthChange: (month: CalendarDate) => void;
  selectedDate: CalendarDate;
  onSelectDate: (date: CalendarDate) => void;
}

/** A month of `calendar`, with a marker on each date that has special bells. */
export function SchoolMonthGrid({ calendar, ...gridProps }: SchoolMonthGridProps): ReactElement {
  const today = useSchoolToday();
  const getSchoolDayAppearance = useDayAppearance(calendar.school);

  function getDayAppearance(date: CalendarDate): DayAppearance {
    const day = resolveSchoolDay(calendar, date);
    return {
      ...getSchoolDayAppearance(day),
      hasMarker: Boolean(getSpecialBellSchedule(day, calendar.school)),
    };
  }

  return <MonthGrid {...gridProps} today={today} getDayAppearance={getDayAppearance} />;
}
