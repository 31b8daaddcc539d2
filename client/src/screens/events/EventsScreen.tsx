import { groupUpcomingEvents } from '@bellpack/domain/events/upcomingEvents';
import type { SchoolEvent } from '@bellpack/domain/models/event';
import { addCalendarDays, type CalendarDate } from '@bellpack/domain/time/calendarDate';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/buttons/Button';
import { Banner } from '../../components/feedback/Banner';
import { EmptyState } from '../../components/feedback/EmptyState';
import { SyncFooter } from '../../components/feedback/SyncFooter';
import { TimezoneBanner } from '../../components/feedback/TimezoneBanner';
import { GroupedList } from '../../components/lists/GroupedList';
import { ListRow } from '../../components/lists/ListRow';
import { Text } from '../../components/text/Text';
import { joinDetails } from '../../formatting/joinDetails';
import { useFormatters } from '../../formatting/useFormatters';
import { useActiveSchool } from '../../hooks/useActiveSchool';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useNow } from '../../hooks/useNow';
import { useSchoolToday } from '../../hooks/useSchoolToday';
import { useAppNavigation } from '../../routes/navigation';
import { useEventFormatters } from './useEventFormatters';
import { useListedEvents } from './useListedEvents';

export function EventsScreen(): ReactElement {
  const { t } = useTranslation('events');
  const navigation = useAppNavigation();
  const { formatFullDate, formatRelativeDate, formatRoom } = useFormatters();
  const { formatDay, formatTimesOnDate } = useEventFormatters();
  const getErrorMessage = useErrorMessage();
  const { timezone } = useActiveSchool().schoolData.school;
  const now = useNow('minute');
  const today = useSchoolToday();
  const listing = useListedEvents();

  const sections = groupUpcomingEvents(listing.events, now, timezone).map(({ date, events }) => ({
    title: date <= addCalendarDays(today, 1) ? formatRelativeDate(date, today) : formatDay(date),
    items: events.map((event) => ({ event, date })),
  }));

  function renderEvent({ event, date }: { event: SchoolEvent; date: CalendarDate }): ReactElement {
    return (
      <ListRow
        icon="calendar-star"
        title={event.title}
        subtitle={joinDetails(formatTimesOnDate(event, date), formatRoom(event.location))}
        onPress={() => navigation.navigate('EventDetail', { eventId: event.id, date })}
      />
    );
  }

  const footer = (
    <>
      <Text variant="secondary" className="text-center">
        {t('list.shownThrough', { date: formatFullDate(listing.lastDate) })}
      </Text>
      {listing.laterError && <Banner tone="error" message={getErrorMessage(listing.laterError)} />}
      {!listing.hasLoadedLater && (
        <Button
          variant="secondary"
          label={t('list.showLater')}
          isLoading={listing.isLoadingLater}
          onPress={listing.loadLaterEvents}
        />
      )}
      <SyncFooter />
    </>
  );

  return (
    <GroupedList
      sections={sections}
      getItemKey={({ event }) => event.id}
      renderItem={renderEvent}
      header={<TimezoneBanner />}
      footer={footer}
      emptyState={
        <EmptyState icon="calendar-star" title={t('list.emptyTitle')} message={t('list.emptyMessage')} />
      }
      onRefresh={listing.refreshEvents}
    />
  );
}
