import { syncEndpoints } from '@bellpack/domain/api/sync';
import { isDateInRange } from '@bellpack/domain/time/calendarDate';
import type { ReactElement } from 'react';

import { QueryContent } from '../../components/feedback/QueryContent';
import { useActiveSchool } from '../../hooks/useActiveSchool';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useRefresh } from '../../hooks/useRefresh';
import type { AppScreenProps } from '../../routes/navigation';
import { EventDetails } from './EventDetails';

export function EventDetailScreen({ route }: AppScreenProps<'EventDetail'>): ReactElement {
  const { eventId, date } = route.params;
  const { schoolData } = useActiveSchool();
  const handleRefresh = useRefresh();
  const isCached = schoolData.events.some(({ id }) => id === eventId);
  const isOutsideCache = !isCached && date !== undefined && !isDateInRange(date, schoolData.eventWindow);
  const query = useApiQuery(
    syncEndpoints.getCalendarRange,
    isOutsideCache ? { query: { startsOn: date, endsOn: date } } : null,
  );

  if (!isOutsideCache) {
    return <EventDetails eventId={eventId} calendar={schoolData} onRefresh={handleRefresh} />;
  }
  return (
    <QueryContent query={query}>
      {(calendar) => <EventDetails eventId={eventId} calendar={calendar} onRefresh={query.refetch} />}
    </QueryContent>
  );
}
