import type { SchoolEvent } from '@bellpack/domain/models/event';
import type { CalendarDate } from '@bellpack/domain/time/calendarDate';
import { convertToLocalDateTime } from '@bellpack/domain/time/timezone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/lists/ListRow';
import { joinDetails } from '../../formatting/joinDetails';
import { useFormatters } from '../../formatting/useFormatters';
import { useActiveSchool } from '../../hooks/useActiveSchool';
import { useAppNavigation } from '../../routes/navigation';

export function DayEventRow({ event, date }: { event: SchoolEvent; date: CalendarDate }): ReactElement {
  const { t } = useTranslation(['today', 'common']);
  const navigation = useAppNavigation();
  const { formatTime } = useFormatters();
  const { timezone } = useActiveSchool().schoolData.school;

  function formatEventTime(): string {
    if (event.allDay) return t('common:dates.allDay');
    const start = convertToLocalDateTime(new Date(event.startsAt), timezone);
    if (start.date === date) return formatTime(start.time);
    const end = convertToLocalDateTime(new Date(event.endsAt), timezone);
    return end.date === date ? t('until', { time: formatTime(end.time) }) : t('common:dates.allDay');
  }

  return (
    <ListRow
      icon="calendar-star"
      title={event.title}
      subtitle={joinDetails(formatEventTime(), event.location)}
      onPress={() => navigation.navigate('EventDetail', { eventId: event.id, date })}
    />
  );
}
