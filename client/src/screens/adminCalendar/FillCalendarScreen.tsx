import { calendarEndpoints } from '@bellpack/domain/api/calendar';
import type { ReactElement } from 'react';

import { QuerySnapshot } from '../../components/feedback/QuerySnapshot';
import { useApiQuery } from '../../hooks/useApiQuery';
import { FillForm } from './FillForm';

export function FillCalendarScreen(): ReactElement {
  const query = useApiQuery(calendarEndpoints.getAdminCalendar, {});
  return (
    <QuerySnapshot query={query}>
      {(calendar) => <FillForm calendar={calendar} dayTypes={(query.data ?? calendar).school.dayTypes} />}
    </QuerySnapshot>
  );
}
