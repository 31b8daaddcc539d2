import type { AdminCalendar } from '@bellpack/domain/api/calendar';
import type { Fill } from '@bellpack/domain/calendar/calendarInputs';
import { listOpenDays } from '@bellpack/domain/calendar/openDays';
import { planFill } from '@bellpack/domain/calendar/planFill';
import { resolveSchoolDay } from '@bellpack/domain/schedule/resolveSchoolDay';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/feedback/Banner';
import { ListRow } from '../../components/lists/ListRow';
import { ListSection } from '../../components/lists/ListSection';
import { Text } from '../../components/text/Text';
import { joinDetails } from '../../formatting/joinDetails';
import { useFormatters } from '../../formatting/useFormatters';
import { SchoolMonthGrid } from './SchoolMonthGrid';

/** Shows `calendar` as it will be after `fill`. */
export function FillPreview({ calendar, fill }: { calendar: AdminCalendar; fill: Fill }): ReactElement {
  const { t } = useTranslation('adminCalendar');
  const { formatDayNote, formatLongDate } = useFormatters();
  const [month, setMonth] = useState(fill.startsOn);
  const [selectedDate, setSelectedDate] = useState(fill.startsOn);

  const filledDays = planFill(calendar, fill);
  const filledDates = new Set(filledDays.map(({ date }) => date));
  const otherDays = calendar.calendarDays.filter(({ date }) => !filledDates.has(date));
  const filledCalendar = { ...calendar, calendarDays: [...filledDays, ...otherDays] };
  const skippedDayCount = listOpenDays(calendar, fill).length - filledDays.length;
  const { dayType, bellSchedule, note } = resolveSchoolDay(filledCalendar, selectedDate);

  return (
    <>
      <Text color="muted" className="-mt-3">
        {t('fill.filledCount', { count: filledDays.length })}
      </Text>
      {skippedDayCount > 0 && <Banner message={t('fill.skippedCount', { count: skippedDayCount })} />}
      <SchoolMonthGrid
        calendar={filledCalendar}
        month={month}
        onMonthChange={setMonth}
        selectedDate={selectedDate}
        onSelectDate={setSelectedDate}
      />
      <ListSection>
        <ListRow
          title={formatLongDate(selectedDate)}
          subtitle={joinDetails(dayType ?? t('noSchool'), bellSchedule?.name, note && formatDayNote(note))}
        />
      </ListSection>
    </>
  );
}
