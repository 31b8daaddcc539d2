import { hasEventEnded } from '@bellpack/domain/events/upcomingEvents';
import type { SchoolData } from '@bellpack/domain/models/syncData';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/feedback/Banner';
import { EmptyScreen } from '../../components/feedback/EmptyScreen';
import { SyncFooter } from '../../components/feedback/SyncFooter';
import { TimezoneBanner } from '../../components/feedback/TimezoneBanner';
import { Screen } from '../../components/layout/Screen';
import type { RefreshHandler } from '../../components/layout/useRefreshControl';
import { ListRow } from '../../components/lists/ListRow';
import { ListSection } from '../../components/lists/ListSection';
import { Text } from '../../components/text/Text';
import { useEventFormatters } from '../../formatting/useEventFormatters';
import { useFormatters } from '../../formatting/useFormatters';
import { useActiveSchool } from '../../hooks/useActiveSchool';
import { useNow } from '../../hooks/useNow';
import { AddToCalendarButton } from './AddToCalendarButton';
import { EventReminderSection } from './EventReminderSection';

interface EventDetailsProps {
  eventId: string;
  /** The cached calendar, or a range loaded from the API. */
  calendar: Pick<SchoolData, 'events' | 'calendarDays'>;
  onRefresh: RefreshHandler;
}

export function EventDetails({ eventId, calendar, onRefresh }: EventDetailsProps): ReactElement {
  const { t } = useTranslation('events');
  const { formatAudience, formatRoom } = useFormatters();
  const { formatEventDates, formatEventTimes } = useEventFormatters();
  const { timezone } = useActiveSchool().schoolData.school;
  const now = useNow('minute');

  const event = calendar.events.find(({ id }) => id === eventId);
  if (!event) {
    return (
      <EmptyScreen
        icon="calendar-remove-outline"
        title={t('detail.missingTitle')}
        message={t('detail.missingMessage')}
        onRefresh={onRefresh}
      />
    );
  }

  return (
    <Screen onRefresh={onRefresh}>
      <TimezoneBanner />
      <Text variant="title">{event.title}</Text>
      <ListSection>
        <ListRow icon="clock-outline" title={formatEventDates(event)} subtitle={formatEventTimes(event)} />
        {event.location !== '' && <ListRow icon="map-marker-outline" title={formatRoom(event.location)} />}
        <ListRow
          icon="account-multiple-outline"
          title={formatAudience(event.audienceRoles)}
          subtitle={t('detail.audience')}
        />
      </ListSection>
      <EventReminderSection event={event} calendarDays={calendar.calendarDays} />
      {hasEventEnded(event, now, timezone) ? (
        <Banner message={t('detail.ended')} />
      ) : (
        <AddToCalendarButton event={event} />
      )}
      {event.description !== '' && (
        <ListSection title={t('detail.about')}>
          <Text selectable className="p-4">
            {event.description}
          </Text>
        </ListSection>
      )}
      <SyncFooter />
    </Screen>
  );
}
