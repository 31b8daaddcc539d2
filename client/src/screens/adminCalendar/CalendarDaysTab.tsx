import { calendarEndpoints } from '@bellpack/domain/api/calendar';
import { isDateInRange } from '@bellpack/domain/time/calendarDate';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/buttons/Button';
import { getMonthRange } from '../../components/calendar/monthDates';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Screen } from '../../components/layout/Screen';
import { ListRow } from '../../components/lists/ListRow';
import { ListSection } from '../../components/lists/ListSection';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useSchoolToday } from '../../hooks/useSchoolToday';
import { useAdminNavigation } from '../../routes/navigation';
import { SchoolMonthGrid } from './SchoolMonthGrid';

export function CalendarDaysTab(): ReactElement {
  const { t } = useTranslation('adminCalendar');
  const { navigate } = useAdminNavigation();
  const today = useSchoolToday();
  const [month, setMonth] = useState(today);
  const query = useApiQuery(calendarEndpoints.getAdminCalendar, {});
  const rangeStart = isDateInRange(today, getMonthRange(month)) ? today : month;

  return (
    <QueryContent query={query}>
      {(calendar) => (
        <Screen onRefresh={query.refetch}>
          <SchoolMonthGrid
            calendar={calendar}
            month={month}
            onMonthChange={setMonth}
            selectedDate={today}
            onSelectDate={(date) => navigate('EditCalendarDays', { mode: 'day', date })}
          />
          <ListSection title={t('planYear')}>
            <ListRow
              icon="calendar-sync-outline"
              title={t('fill.title')}
              onPress={() => navigate('FillCalendar')}
            />
            <ListRow
              icon="beach"
              title={t('days.titles.break')}
              onPress={() => navigate('EditCalendarDays', { mode: 'break', date: rangeStart })}
            />
            <ListRow
              icon="file-import-outline"
              title={t('import')}
              onPress={() => navigate('Import', { kind: 'calendar' })}
            />
          </ListSection>
          <Button label={t('closure.open')} onPress={() => navigate('CloseSchool')} />
          <ListSection title={t('moreTools')}>
            <ListRow
              icon="calendar-edit-outline"
              title={t('days.titles.range')}
              onPress={() => navigate('EditCalendarDays', { mode: 'range', date: rangeStart })}
            />
            <ListRow
              icon="calendar-range-outline"
              title={t('terms.title')}
              onPress={() => navigate('Terms')}
            />
            <ListRow icon="tag-outline" title={t('dayTypes.title')} onPress={() => navigate('DayTypes')} />
            <ListRow icon="flag-outline" title={t('holidays.title')} onPress={() => navigate('Holidays')} />
          </ListSection>
        </Screen>
      )}
    </QueryContent>
  );
}
