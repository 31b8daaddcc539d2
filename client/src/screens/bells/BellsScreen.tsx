import { resolveSchoolDay } from '@bellpack/domain/schedule/resolveSchoolDay';
import type { ReactElement } from 'react';

import { BellList } from '../../components/agenda/BellList';
import { DateNavigator } from '../../components/calendar/DateNavigator';
import { DayHeading } from '../../components/calendar/DayHeading';
import { MissingDatesNotice } from '../../components/calendar/MissingDatesNotice';
import { SyncFooter } from '../../components/feedback/SyncFooter';
import { TimezoneBanner } from '../../components/feedback/TimezoneBanner';
import { Screen } from '../../components/layout/Screen';
import { useFormatters } from '../../formatting/useFormatters';
import { useCalendarRange } from '../../hooks/useCalendarRange';
import { useRefresh } from '../../hooks/useRefresh';
import { useSchoolToday } from '../../hooks/useSchoolToday';
import type { AppScreenProps } from '../../routes/navigation';

export function BellsScreen({ route, navigation }: AppScreenProps<'Bells'>): ReactElement {
  const { formatFullDate } = useFormatters();
  const handleRefresh = useRefresh();
  const today = useSchoolToday();
  const date = route.params?.date ?? today;
  const { schoolData, missingDatesQuery } = useCalendarRange({ startsOn: date, endsOn: date });
  const day = resolveSchoolDay(schoolData, date);

  return (
    <Screen onRefresh={handleRefresh}>
      <TimezoneBanner />
      <DateNavigator
        label={formatFullDate(date)}
        date={date}
        step="day"
        onDateChange={(selectedDate) => navigation.setParams({ date: selectedDate })}
        onReset={date === today ? undefined : () => navigation.setParams({ date: undefined })}
      />
      {missingDatesQuery ? (
        <MissingDatesNotice query={missingDatesQuery} />
      ) : (
        <>
          <DayHeading day={day} variant="title" />
          <BellList day={day} />
        </>
      )}
      <SyncFooter />
    </Screen>
  );
}
