import type { AdminCalendar } from '@bellpack/domain/api/calendar';
import { resolveSchoolDay } from '@bellpack/domain/schedule/resolveSchoolDay';
import type { CalendarDate } from '@bellpack/domain/time/calendarDate';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MonthGrid } from '../../components/calendar/MonthGrid';
import type { DayAppearance } from '../../components/calendar/MonthGridDay';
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
  const { t } = useTranslation('adminCalendar');
  const today = useSchoolToday();

  function getDayAppearance(date: CalendarDate): DayAppearance {
    const { status, dayType, bellSchedule, note } = resolveSchoolDay(calendar, date);
    const hasMarker = bellSchedule !== null && bellSchedule.id !== calendar.school.defaultBellScheduleId;
    return {
      caption: status === 'closed' ? t('dayOff') : dayType?.slice(0, 1),
      isCaptionHighlighted: status === 'closed',
      isFilled: status === 'open',
      hasMarker,
      description: [dayType ?? t('noSchool'), hasMarker && bellSchedule.name, note]
        .filter(Boolean)
        .join(', '),
    };
  }

  return <MonthGrid {...gridProps} today={today} getDayAppearance={getDayAppearance} />;
}
