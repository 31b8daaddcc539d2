import type { SchoolEvent } from '@bellpack/domain/models/event';
import type { CalendarDate } from '@bellpack/domain/time/calendarDate';
import type { ReactElement } from 'react';

import { joinDetails } from '../../formatting/joinDetails';
import { useEventFormatters } from '../../formatting/useEventFormatters';
import { useFormatters } from '../../formatting/useFormatters';
import { useAppNavigation } from '../../routes/navigation';
import { ListRow } from '../lists/ListRow';

export function DayEventRow({ event, date }: { event: SchoolEvent; date: CalendarDate }): ReactElement {
  const navigation = useAppNavigation();
  const { formatRoom } = useFormatters();
  const { formatTimesOnDate } = useEventFormatters();

  return (
    <ListRow
      icon="calendar-star"
      title={event.title}
      subtitle={joinDetails(formatTimesOnDate(event, date), formatRoom(event.location))}
      onPress={() => navigation.navigate('EventDetail', { eventId: event.id, date })}
    />
  );
}
