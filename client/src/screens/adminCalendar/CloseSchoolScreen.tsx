import { calendarEndpoints } from '@bellpack/domain/api/calendar';
import type { ReactElement } from 'react';

import { QuerySnapshot } from '../../components/feedback/QuerySnapshot';
import { useApiQuery } from '../../hooks/useApiQuery';
import { ClosureForm } from './ClosureForm';

export function CloseSchoolScreen(): ReactElement {
  const query = useApiQuery(calendarEndpoints.getAdminCalendar, {});
  return <QuerySnapshot query={query}>{(calendar) => <ClosureForm calendar={calendar} />}</QuerySnapshot>;
}
