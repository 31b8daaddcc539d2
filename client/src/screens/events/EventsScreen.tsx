import { groupUpcomingEvents } from '@bellpack/domain/events/upcomingEvents';
import { addCalendarDays } from '@bellpack/domain/time/calendarDate';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DayEventRow } from '../../components/agenda/DayEventRow';
import { Button } from '../../components/buttons/Button';
import { Banner } from '../../components/feedback/Banner';
import { EmptyState } from '../../components/feedback/EmptyState';
import { SyncFooter } from '../../components/feedback/SyncFooter';
import { TimezoneBanner } from '../../components/feedback/TimezoneBanner';
import { GroupedList } from '../../components/lists/GroupedList';
import { Text } from '../../components/text/Text';
import { useEventFormatters } from '../../formatting/useEventFormatters';
import { useFormatters } from '../../formatting/useFormatters';
import { useActiveSchool } from '../../hooks/useActiveSchool';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useNow } from '../../hooks/useNow';
import { useSchoolToday } from '../../hooks/useSchoolToday';
import { useListedEvents } from './useListedEvents';

export function EventsScreen(): ReactElement {
  const { t } = useTranslation('events');
  const { formatFullDate, formatRelativeDate } = useFormatters();
  const { formatDay } = useEventFormatters();
  const getErrorMessage = useErrorMessage();
  const { timezone } = useActiveSchool().schoolData.school;
  const now = useNow('minute');
  const today = useSchoolToday();
  const listing = useListedEvents();

  const sections = groupUpcomingEvents(listing.events, now, timezone).map(({ date, events }) => ({
    title: date <= addCalendarDays(today, 1) ? formatRelativeDate(date, today) : formatDay(date),
    items: events.map((event) => ({ event, date })),
  }));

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
      renderItem={({ event, date }) => <DayEventRow event={event} date={date} />}
      header={<TimezoneBanner />}
      footer={footer}
      emptyState={
        <EmptyState icon="calendar-star" title={t('list.emptyTitle')} message={t('list.emptyMessage')} />
      }
      onRefresh={listing.refreshEvents}
    />
  );
}
