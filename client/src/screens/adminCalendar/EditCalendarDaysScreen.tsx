import { calendarEndpoints } from '@bellpack/domain/api/calendar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QuerySnapshot } from '../../components/feedback/QuerySnapshot';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { useFormatters } from '../../formatting/useFormatters';
import { useApiQuery } from '../../hooks/useApiQuery';
import type { AdminScreenProps } from '../../routes/navigation';
import { DateRangeForm } from './DateRangeForm';
import { DayForm } from './DayForm';

export function EditCalendarDaysScreen({ route }: AdminScreenProps<'EditCalendarDays'>): ReactElement {
  const { t } = useTranslation('adminCalendar');
  const { formatLongDate } = useFormatters();
  const query = useApiQuery(calendarEndpoints.getAdminCalendar, {});
  const { mode, date } = route.params;
  return (
    <>
      <ScreenHeader title={mode === 'day' ? formatLongDate(date) : t(`days.titles.${mode}`)} />
      <QuerySnapshot query={query}>
        {(calendar) =>
          mode === 'day' ? (
            <DayForm calendar={calendar} date={date} />
          ) : (
            <DateRangeForm calendar={calendar} firstDate={date} isBreak={mode === 'break'} />
          )
        }
      </QuerySnapshot>
    </>
  );
}
