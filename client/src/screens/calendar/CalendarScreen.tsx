import { getEventDateRange } from '@bellpack/domain/schedule/eventDates';
import { resolveSchoolDay } from '@bellpack/domain/schedule/resolveSchoolDay';
import { type CalendarDate, isDateInRange } from '@bellpack/domain/time/calendarDate';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/buttons/IconButton';
import { MissingDatesNotice } from '../../components/calendar/MissingDatesNotice';
import { getMonthRange } from '../../components/calendar/monthDates';
import { MonthGrid } from '../../components/calendar/MonthGrid';
import type { DayAppearance } from '../../components/calendar/MonthGridDay';
import { useDayAppearance } from '../../components/calendar/useDayAppearance';
import { SyncFooter } from '../../components/feedback/SyncFooter';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { useCalendarRange } from '../../hooks/useCalendarRange';
import { useRefresh } from '../../hooks/useRefresh';
import { useSchoolToday } from '../../hooks/useSchoolToday';
import { SelectedDayDetails } from './SelectedDayDetails';

export function CalendarScreen(): ReactElement {
  const { t } = useTranslation('calendar');
  const handleRefresh = useRefresh();
  const today = useSchoolToday();
  const [selectedDate, setSelectedDate] = useState(today);
  const { schoolData, missingDatesQuery } = useCalendarRange(getMonthRange(selectedDate), {
    needsEvents: true,
  });
  const { school, calendarWindow, events } = schoolData;
  const getSchoolDayAppearance = useDayAppearance(school);
  const eventRanges = events.map((event) => getEventDateRange(event, school.timezone));

  function getDayAppearance(date: CalendarDate): DayAppearance {
    if (!isDateInRange(date, calendarWindow)) return { description: t('missingDates.day') };

    const appearance = getSchoolDayAppearance(resolveSchoolDay(schoolData, date));
    const eventCount = eventRanges.filter((range) => isDateInRange(date, range)).length;
    if (eventCount === 0) return appearance;
    return {
      ...appearance,
      hasMarker: true,
      description: `${appearance.description}, ${t('eventCount', { count: eventCount })}`,
    };
  }

  function handleMonthChange(monthStart: CalendarDate): void {
    setSelectedDate(isDateInRange(today, getMonthRange(monthStart)) ? today : monthStart);
  }

  return (
    <Screen onRefresh={handleRefresh}>
      <ScreenHeader>
        {selectedDate !== today && (
          <IconButton
            icon="calendar-today"
            accessibilityLabel={t('goToToday')}
            onPress={() => setSelectedDate(today)}
          />
        )}
      </ScreenHeader>
      <MonthGrid
        month={selectedDate}
        onMonthChange={handleMonthChange}
        today={today}
        selectedDate={selectedDate}
        onSelectDate={setSelectedDate}
        getDayAppearance={getDayAppearance}
      />
      {missingDatesQuery && <MissingDatesNotice query={missingDatesQuery} />}
      {isDateInRange(selectedDate, calendarWindow) && (
        <SelectedDayDetails schoolData={schoolData} date={selectedDate} />
      )}
      <SyncFooter />
    </Screen>
  );
}
